import { type ReactNode, useEffect, useState } from 'react';
import { refetchEverything } from '@/state/api';
import { type Entry, laneOf } from '@/state/outbox/entry';
import { useAppDispatch, useAppSelector, useOutbox } from '@/state/store';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Divided, Row } from '@/ui/layout';
import { SectionNote } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { UnsentRow } from './unsent-row';

const RETRY_EVERY_MS = 15_000;

/** Uploads and messages under way have rows of their own, so online only a refusal or a delayed change needs a word. */
function unsentWords(entries: readonly Entry[], isReachable: boolean, isServerFull: boolean): string | null {
  const failed = entries.filter((entry) => entry.refusal).length;
  if (failed > 0) return `${failed} could not be sent.`;
  if (isServerFull && entries.length > 0)
    return `Your firm’s server is out of space. ${entries.length} waiting to be sent.`;
  const waiting = entries.filter((entry) => !isReachable || laneOf(entry) === 'changes').length;
  return waiting > 0 ? `${waiting} waiting to be sent.` : null;
}

/** Says when the portal cannot be reached, and leads to whatever has not been sent. */
export function OfflineBanner(): ReactNode {
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const entries = useAppSelector((state) => state.outbox.entries);
  const isServerFull = useAppSelector((state) => state.outbox.isServerFull);
  const [isOpen, setIsOpen] = useState(false);
  const outbox = useOutbox();
  const dispatch = useAppDispatch();
  const colours = useColours();
  const unsent = unsentWords(entries, isReachable, isServerFull);
  const tone = entries.some((entry) => entry.refusal) ? 'bad' : 'warning';

  useEffect(() => {
    if (isReachable) return;
    const timer = setInterval(() => dispatch(refetchEverything), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [isReachable, dispatch]);

  function retry(): void {
    dispatch(refetchEverything);
    outbox.send();
  }

  return (
    <>
      {(!isReachable || unsent) && (
        <Row
          role="alert"
          gap={0}
          style={{ backgroundColor: colours[`${tone}Wash`], paddingLeft: 16, paddingRight: 4 }}
        >
          <Icon name={isReachable ? 'alert' : 'offline'} colour={tone} />
          <Text size="small" style={{ flex: 1, paddingVertical: 4, paddingLeft: 12 }}>
            {!isReachable && (
              <Text size="small" strong>
                {'Offline. '}
              </Text>
            )}
            {unsent ?? 'Showing what this device saved.'}
          </Text>
          {unsent && (
            <Button
              kind="plain"
              label="View"
              fullLabel="View what is not sent"
              onPress={() => setIsOpen(true)}
            />
          )}
          {(!isReachable || isServerFull) && <Button kind="plain" label="Retry" onPress={retry} />}
        </Row>
      )}
      {isOpen && (
        <Sheet title="Not sent yet" onClose={() => setIsOpen(false)} isFlush>
          <Divided items={entries}>{(entry) => <UnsentRow entry={entry} />}</Divided>
          <SectionNote>
            {entries.length > 0
              ? 'These are safe on this device. Queued ones are sent by themselves when the portal can take them.'
              : 'Nothing is waiting now.'}
          </SectionNote>
        </Sheet>
      )}
    </>
  );
}
