import type { Entity, Obligation } from '@portal/contract';
import { taskName } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { Divided } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section, SectionNote } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { DueLeaf } from '../obligations/standing';
import { useDashboard } from '../obligations/use-dashboard';
import { RequestRow } from './request-row';
import { SendRequest } from './send/send-request';
import { isClosedRequest } from './use-requests';

function ChooseDeadline({ entityId, onClose }: { entityId: string; onClose(): void }): ReactNode {
  const dashboard = useDashboard(entityId);
  const [chosen, setChosen] = useState<Obligation>();
  if (chosen) return <SendRequest obligations={[chosen]} onClose={onClose} />;
  return (
    <Sheet title="Which deadline are the records for?" onClose={onClose} isFlush>
      <Loaded from={dashboard}>
        {({ obligations, today }) => {
          const open = obligations.filter(({ status }) => status !== 'done');
          if (open.length === 0) return <SectionNote>No deadline is open. Add one first.</SectionNote>;
          return open.map((obligation) => (
            <ListRow
              key={obligation.id}
              title={taskName(obligation)}
              subtitle={obligation.type === 'other' ? undefined : obligation.periodLabel}
              leading={<DueLeaf obligation={obligation} today={today} />}
              onPress={() => setChosen(obligation)}
            />
          ));
        }}
      </Loaded>
    </Sheet>
  );
}

/** On a client's page for staff: what they have been asked for, and the way to ask. */
export function EntityRequests({ entity }: { entity: Entity }): ReactNode {
  const requests = useRead('listEntityRequests', { params: { entityId: entity.id } });
  const [isSending, setIsSending] = useState(false);
  if (entity.endedOn) return null;
  const ask = (
    <Button kind="plain" icon="checklist" label="Request records" onPress={() => setIsSending(true)} />
  );
  return (
    <Section title="Requests" action={ask}>
      <Loaded from={requests}>
        {({ items }) => {
          const current = items.filter((request) => !isClosedRequest(request));
          if (current.length === 0) return <SectionNote>No records are being asked for.</SectionNote>;
          return (
            <Divided items={current}>{(request) => <RequestRow request={request} namesDeadline />}</Divided>
          );
        }}
      </Loaded>
      {isSending && <ChooseDeadline entityId={entity.id} onClose={() => setIsSending(false)} />}
    </Section>
  );
}
