import type { RegisterNews } from '@portal/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useList, useRead } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Divided, Row } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Sheet } from '@/ui/sheet';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';

function Item({ item, onLeave }: { item: RegisterNews; onLeave(): void }): ReactNode {
  const { id, entityId, entityName } = item;
  const changes = { Confirm: useChange('confirmRegisterNews'), Ignore: useChange('ignoreRegisterNews') };
  const { run, isBusy } = useAction();

  function answer(act: keyof typeof changes, done: string): void {
    const label = `${act} the news from Companies House: ${entityName}`;
    run(() => changes[act]({ params: { newsId: id } }, { entityId, label, done }));
  }

  function openClient(): void {
    onLeave();
    router.navigate(`/staff/entities/${entityId}`);
  }

  return (
    <Column padding={16} gap={8}>
      <Column>
        <Text strong>{entityName}</Text>
        <Text size="small" colour="muted" selectable>{`Company ${item.companyNumber}`}</Text>
      </Column>
      <Text size="small">{item.news.join('\n')}</Text>
      <Row wrap gap={8}>
        {item.canConfirm && (
          <Button
            icon="check"
            label="Confirm"
            fullLabel={`Confirm: ${entityName}`}
            isDisabled={isBusy}
            onPress={() => answer('Confirm', 'Confirmed')}
          />
        )}
        <Button
          kind="plain"
          label="Ignore"
          fullLabel={`Ignore: ${entityName}`}
          isDisabled={isBusy}
          onPress={() => answer('Ignore', 'Ignored')}
        />
        <Button kind="plain" label="Open" fullLabel={`Open ${entityName}`} onPress={openClient} />
      </Row>
    </Column>
  );
}

/** Lines on Staff Home for what Companies House says that the portal does not, and for a refused key. */
export function RegisterNewsToConfirm(): ReactNode {
  const { data: items = [], hasMore, loadMore } = useList('listRegisterNews', { query: {} });
  const link = useRead('getRegisterLink', useIsAdmin() ? {} : null).data;
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const count = `${hasMore ? 'Over ' : ''}${items.length} ${items.length === 1 ? 'update' : 'updates'}`;

  return (
    <>
      {link?.problem === 'key_refused' && (
        <Prompt icon="alert" tone="bad" label="Companies House is refusing the key" href="/staff/firm" />
      )}
      {items.length > 0 && (
        <Prompt
          icon="business"
          tone="accent"
          label={`${count} from Companies House`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          title="From Companies House"
          onClose={close}
          isFlush
          footer={hasMore && <Button label="Show more" onPress={loadMore} />}
        >
          {items.length > 0 ? (
            <Text size="small" colour="muted" style={{ paddingHorizontal: 16 }}>
              Confirming takes the register’s details, marks what was filed as done, and adds the next
              deadline.
            </Text>
          ) : (
            <EmptyState icon="done" tone="good" title="All dealt with" message="Nothing else is waiting." />
          )}
          <Divided items={items}>{(item) => <Item item={item} onLeave={close} />}</Divided>
        </Sheet>
      )}
    </>
  );
}
