import type { Obligation } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { Button } from '@/ui/button';
import { Divided, Divider } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { NewThreadSheet } from './new-thread';
import { ThreadRow } from './thread-row';
import { useThreads } from './use-threads';

const AT_A_TIME = 5;

/** The threads about an entity, or about one of its obligations, and the way to start another. */
export function ThreadsSection({
  entityId,
  obligation,
}: {
  entityId: string;
  obligation?: Obligation;
}): ReactNode {
  const isForStaff = isStaff(useIdentity().role);
  const entity = useRead('getEntity', { params: { entityId } }).data;
  const { data, error, hasMore, loadMore } = useThreads({
    entityId,
    obligationId: obligation?.id,
    limit: AT_A_TIME,
  });
  const [isWriting, setIsWriting] = useState(false);
  const none = isForStaff
    ? 'No messages or internal notes yet.'
    : 'Unsure about something? Ask your accountant here.';
  const action = entity && !entity.endedOn && (
    <Button
      kind="plain"
      icon="message"
      label={isForStaff ? 'New message' : 'Ask a question'}
      onPress={() => setIsWriting(true)}
    />
  );
  return (
    <Section title="Messages" action={action}>
      {data?.length ? (
        <Divided items={data}>{(thread) => <ThreadRow thread={thread} />}</Divided>
      ) : (
        <SectionNote>
          {data ? none : error ? 'Earlier messages did not load.' : 'Loading messages…'}
        </SectionNote>
      )}
      {hasMore && (
        <>
          <Divider />
          <Button kind="plain" label="Show earlier threads" onPress={loadMore} />
        </>
      )}
      {isWriting && entity && (
        <NewThreadSheet entity={entity} obligation={obligation} onClose={() => setIsWriting(false)} />
      )}
    </Section>
  );
}
