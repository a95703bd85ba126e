import type { OutputOf } from '@portal/contract';
import { taskName } from '@portal/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useChange } from '@/state/outbox/use-change';
import { useRead } from '@/state/requests';
import { useAction } from '@/state/use-action';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Confirm } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Attachments } from '../documents/attachments';
import { ObligationApprovals } from '../letters/approvals';
import { ThreadsSection } from '../messages/threads-section';
import { ObligationRequest } from '../requests/obligation-request';
import { ProofOfChasing } from '../requests/review/proof-of-chasing';
import { PaymentCard } from '../tax-payments/payment-card';
import { StageSection } from '../work-list/stage-section';
import { about } from './about';
import { MarkDone } from './mark-done';
import { ObligationFacts } from './obligation-facts';
import { EditObligation } from './obligation-forms';

function Actions({
  obligation,
  backHref,
}: {
  obligation: OutputOf<'getObligation'>;
  backHref: string;
}): ReactNode {
  const update = useChange('updateObligation');
  const remove = useChange('deleteObligation');
  const { run, isBusy } = useAction();
  const [sheet, setSheet] = useState<'edit' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const params = { obligationId: obligation.id };

  async function reopen(): Promise<void> {
    await update(
      { params, body: { version: obligation.version, status: 'pending' } },
      about(obligation, 'Reopen', 'Reopened'),
    );
  }

  async function removeAndLeave(): Promise<void> {
    await remove({ params }, about(obligation, 'Delete', 'Deadline deleted'));
    router.dismissTo(backHref);
  }

  return (
    <Row wrap gap={8}>
      {obligation.status === 'done' ? (
        <Button icon="undo" label="Reopen" isBusy={isBusy} onPress={() => run(reopen)} />
      ) : (
        <MarkDone obligation={obligation} today={obligation.today} />
      )}
      <Button icon="edit" label="Edit" onPress={() => setSheet('edit')} />
      <Button icon="remove" label="Delete" onPress={() => setSheet('delete')} />
      {sheet === 'edit' && <EditObligation obligation={obligation} onClose={close} />}
      {sheet === 'delete' && (
        <Confirm
          title="Delete this deadline?"
          message={`The client will no longer see it, and it cannot be brought back.${obligation.rule ? ' The series carries on with the next period.' : ''}`}
          confirmLabel="Delete deadline"
          onConfirm={() => run(removeAndLeave)}
          onClose={close}
        />
      )}
    </Row>
  );
}

/** Back leads to the client's page, unless another place is given. */
export function StaffObligationScreen({ back }: { back?: { label: string; href: string } }): ReactNode {
  const { obligationId } = useLocalSearchParams<{ obligationId: string }>();
  const obligation = useRead('getObligation', { params: { obligationId } });
  const entityId = obligation.data?.entityId;
  const entity = useRead('getEntity', entityId ? { params: { entityId } } : null).data;
  const way = back ?? { label: 'Back', href: entityId ? `/staff/entities/${entityId}` : '/staff' };
  return (
    <Screen
      title={obligation.data ? taskName(obligation.data) : 'Deadline'}
      subtitle={entity?.name}
      back={way}
      actions={
        back &&
        entityId && <Button icon="business" label="Open client" href={`/staff/entities/${entityId}`} />
      }
      maxWidth={720}
    >
      <Loaded from={obligation}>
        {(data) => (
          <>
            <Actions obligation={data} backHref={way.href} />
            <StageSection obligation={data} />
            <PaymentCard obligation={data} isForStaff />
            <ObligationRequest obligation={data} />
            <ObligationApprovals obligation={data} />
            <ObligationFacts obligation={data} today={data.today} isForStaff>
              <Attachments obligation={data} />
            </ObligationFacts>
            <ThreadsSection entityId={data.entityId} obligation={data} />
            <ProofOfChasing obligationId={data.id} subject={`${entity?.name ?? ''} - ${taskName(data)}`} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
