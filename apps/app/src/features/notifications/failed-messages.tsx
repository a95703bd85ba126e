import { counted } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { Prompt } from '@/ui/prompt';
import { Sheet } from '@/ui/sheet';
import { MessageRow } from './message-row';

/** One line on Staff Home while any message has failed, and nothing otherwise. */
export function FailedMessages(): ReactNode {
  const { total = 0, items = [] } = useRead('listFailedMessages', {}).data ?? {};
  const dismiss = useWrite('dismissFailedMessages');
  const { run, isBusy } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  if (total === 0) return null;
  const close = (): void => setIsOpen(false);
  const dismissShown = (): Promise<void> =>
    run(() => dismiss({ body: { ids: items.map(({ id }) => id) } }).then(close));

  return (
    <>
      <Prompt
        icon="mail"
        tone="bad"
        label={`${counted(total, 'message')} could not be sent`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Messages not sent"
          onClose={close}
          isFlush
          footer={
            <Button
              label={total > items.length ? `Dismiss these ${items.length}` : 'Dismiss'}
              isBusy={isBusy}
              onPress={dismissShown}
            />
          }
        >
          <Divided items={items}>{(message) => <MessageRow message={message} onOpen={close} />}</Divided>
        </Sheet>
      )}
    </>
  );
}
