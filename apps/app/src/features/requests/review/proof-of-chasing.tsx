import type { ChasingEvent } from '@portal/contract';
import { fileNameFor } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Column, Divided, Divider, Row } from '@/ui/layout';
import { Section, SectionNote } from '@/ui/section';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { DownloadButton } from '../../documents/download';
import { londonMoment } from '../../letters/wording';

const SHOWN_AT_FIRST = 3;

function EventRow({ event, isInFull }: { event: ChasingEvent; isInFull: boolean }): ReactNode {
  return (
    <Column gap={2} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
      <Text size="small">{event.summary}</Text>
      {event.details.length > 0 && (
        <Text size="caption" colour="muted" numberOfLines={isInFull ? undefined : 1}>
          {event.details.join(isInFull ? '\n' : ' · ')}
        </Text>
      )}
      <Row wrap gap={8}>
        {event.isFailure && <Badge tone="bad" icon="alert" label="Not delivered" />}
        <Text size="caption" colour="muted" figure>
          {londonMoment(event.at)}
        </Text>
      </Row>
    </Column>
  );
}

function Events({ events }: { events: ChasingEvent[] }): ReactNode {
  const [isInFull, setIsInFull] = useState(false);
  if (events.length === 0) {
    return <SectionNote>Requests, reminders, uploads and approvals will be listed here.</SectionNote>;
  }
  const latestFirst = events.map((event, index) => ({ id: String(index), event })).reverse();
  return (
    <>
      <Divided items={isInFull ? latestFirst : latestFirst.slice(0, SHOWN_AT_FIRST)}>
        {({ event }) => <EventRow event={event} isInFull={isInFull} />}
      </Divided>
      <Divider />
      <Button
        kind="plain"
        label={isInFull ? 'Show less' : 'Show the whole history'}
        onPress={() => setIsInFull(!isInFull)}
      />
    </>
  );
}

/** What has been asked, sent and approved for a deadline, and the sealed PDF of it. `subject` names the file. */
export function ProofOfChasing({
  obligationId,
  subject,
}: {
  obligationId: string;
  subject: string;
}): ReactNode {
  const input = { params: { obligationId } };
  const history = useRead('getChasingHistory', input);
  const download = (
    <DownloadButton
      kind="plain"
      label="Sealed PDF"
      fullLabel="Sealed PDF: download proof of chasing"
      route="downloadProofOfChasing"
      input={input}
      fileName={fileNameFor(`Proof of chasing - ${subject}`, 'application/pdf')}
    />
  );
  return (
    <Section title="Proof of chasing" action={Boolean(history.data?.items.length) && download}>
      <Loaded from={history}>{({ items }) => <Events events={items} />}</Loaded>
    </Section>
  );
}
