import type { User } from '@portal/contract';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProofSheet } from '../proof-sheet';

/** For an admin, about someone else who uses two-factor sign-in. Otherwise it takes no room. */
export function PersonTwoFactor({ person }: { person: Pick<User, 'id' | 'name'> }): ReactNode {
  const { role, userId } = useIdentity();
  const params = { userId: person.id };
  const isOn = useRead('getPersonTwoFactor', role === 'admin' && userId !== person.id ? { params } : null)
    .data?.isOn;
  const reset = useWrite('resetTwoFactor');
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);
  if (!isOn) return null;
  return (
    <Card>
      <ListRow
        title="Two-factor sign-in is on"
        subtitle="Reset it if they have lost their phone and recovery codes."
        action={
          <Button
            kind="plain"
            label="Reset"
            fullLabel="Reset two-factor sign-in"
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ProofSheet
          title="Reset two-factor sign-in?"
          message={`${person.name} will be signed out everywhere, and can then sign in without a code. First make sure that it is really them who is asking, such as by ringing a number that you already hold.`}
          submitLabel="Reset"
          onProof={async (body) => {
            await reset({ params, body });
            toast(`${person.name} can now sign in without a code`);
            setIsAsking(false);
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
