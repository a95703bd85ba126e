import type { BookableAccountant } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import type { ViewerTime } from '../use-server-now';
import { instantWords } from '../when';

interface AccountantChoiceProps {
  accountants: readonly BookableAccountant[];
  chosen: BookableAccountant;
  ownId: string | null;
  time: ViewerTime;
  onChange(id: string): void;
}

/** Who the consultation is with, and a way to see the others and when each is next free. */
export function AccountantChoice({
  accountants,
  chosen,
  ownId,
  time,
  onChange,
}: AccountantChoiceProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const avatar = (name: string): ReactNode => <Avatar name={name} isPerson />;
  const nextFree = ({ nextFreeAt }: BookableAccountant): string =>
    nextFreeAt ? `Next free ${instantWords(new Date(nextFreeAt), time)}` : 'No free times';

  return (
    <Card>
      <ListRow
        title={chosen.name}
        subtitle={chosen.id === ownId ? 'Your accountant' : nextFree(chosen)}
        leading={avatar(chosen.name)}
        action={
          accountants.length > 1 && (
            <Button
              kind="plain"
              label="Change"
              fullLabel="Change accountant"
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      {isOpen && (
        <Sheet title="Choose an accountant" onClose={() => setIsOpen(false)} isFlush>
          {accountants.map((accountant) => (
            <ListRow
              key={accountant.id}
              title={accountant.id === ownId ? `${accountant.name} (your accountant)` : accountant.name}
              subtitle={nextFree(accountant)}
              leading={avatar(accountant.name)}
              isCurrent={accountant === chosen}
              trailing={accountant === chosen && <Icon name="check" colour="accent" />}
              onPress={() => {
                setIsOpen(false);
                onChange(accountant.id);
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
