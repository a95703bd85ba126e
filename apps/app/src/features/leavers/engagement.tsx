import type { Entity } from '@portal/contract';
import { AML_RETENTION_YEARS, formatDate, retentionEndsOn, safeName } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useWrite } from '@/state/requests';
import { useIsAdmin } from '@/state/store';
import { useAction, useToast } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { DownloadButton } from '../documents/download';

function ResumeButton({ entity }: { entity: Entity }): ReactNode {
  const resume = useWrite('resumeEngagement');
  const toast = useToast();
  const { run, isBusy } = useAction();

  async function resumeNow(): Promise<void> {
    await resume({ params: { entityId: entity.id } });
    toast('Resumed. Set up any repeating invoices again');
  }

  return <Button icon="undo" label="Resume engagement" isBusy={isBusy} onPress={() => run(resumeNow)} />;
}

/** At the top of a client's page, once their engagement has ended. */
export function EndedEngagement({ entity }: { entity: Entity }): ReactNode {
  const { endedOn, erasedOn, kind, clients } = entity;
  const mayResume = useIsAdmin() && (!erasedOn || (kind === 'personal' && clients.length > 0));
  if (!endedOn) return null;
  return (
    <Column gap={8}>
      {erasedOn ? (
        <Notice tone="muted" title={`Records deleted on ${formatDate(erasedOn)}`}>
          Invoices are kept for six years, and a person’s ID until the records of all their businesses have
          gone.
        </Notice>
      ) : (
        <Notice tone="muted" title={`Engagement ended on ${formatDate(endedOn)}`}>
          {`Deadlines, reminders and repeating invoices have stopped. The records are kept until ${formatDate(retentionEndsOn(endedOn))}, when an admin is asked to confirm their deletion.`}
        </Notice>
      )}
      <Row wrap gap={8}>
        {!erasedOn && (
          <DownloadButton
            kind="primary"
            label="Handover ZIP"
            route="getHandoverZip"
            input={{ params: { entityId: entity.id } }}
            fileName={`${safeName(`${entity.name} handover`)}.zip`}
          />
        )}
        {mayResume && <ResumeButton entity={entity} />}
      </Row>
    </Column>
  );
}

export function EndEngagement({ entity }: { entity: Entity }): ReactNode {
  const end = useWrite('endEngagement');
  const toast = useToast();
  const { run, isBusy } = useAction();
  const [isAsking, setIsAsking] = useState(false);
  if (!useIsAdmin() || entity.endedOn) return null;

  async function endNow(): Promise<void> {
    await end({ params: { entityId: entity.id } });
    toast('Engagement ended');
  }

  const others =
    entity.kind === 'personal'
      ? 'Their businesses are not affected.'
      : 'If its directors or owners are leaving too, end each one’s Personal engagement as well.';
  return (
    <Section title="Engagement">
      <Column padding={16} gap={12} align="flex-start">
        <Text size="small" colour="muted">
          When you no longer act for this client, end the engagement to stop their deadlines and hand over
          their papers.
        </Text>
        <Button icon="cancelled" label="End engagement" isBusy={isBusy} onPress={() => setIsAsking(true)} />
      </Column>
      {isAsking && (
        <Confirm
          title={`End the engagement with ${entity.name}?`}
          message={`Deadlines, reminders and repeating invoices stop, and the records are kept for ${AML_RETENTION_YEARS} years. What they owe stays owed. You can undo this.\n\n${others}`}
          confirmLabel="End engagement"
          onConfirm={() => run(endNow)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}
