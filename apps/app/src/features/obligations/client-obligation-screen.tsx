import { taskName } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { Attachments } from '../documents/attachments';
import { ObligationApprovals } from '../letters/approvals';
import { ThreadsSection } from '../messages/threads-section';
import { ObligationRequest } from '../requests/obligation-request';
import { ownName, useCurrentEntity } from '../switcher/current-entity';
import { useFollowEntity } from '../switcher/follow-entity';
import { PaymentCard } from '../tax-payments/payment-card';
import { ObligationFacts } from './obligation-facts';
import { useDashboard } from './use-dashboard';

export function ClientObligationScreen(): ReactNode {
  const { obligationId } = useLocalSearchParams<{ obligationId: string }>();
  const { data: current, entities } = useCurrentEntity();
  const fetched = useRead('getObligation', { params: { obligationId } });
  // The dashboard holds the same task, so it opens at once, and with no connection.
  const dashboard = useDashboard(current?.id).data;
  const listed = dashboard?.obligations.find(({ id }) => id === obligationId);
  const obligation =
    dashboard && listed ? { ...fetched, data: { ...listed, today: dashboard.today } } : fetched;
  const entity = entities.find(({ id }) => id === obligation.data?.entityId);
  useFollowEntity(entity?.id, '/dashboard');

  return (
    <Screen
      title={obligation.data ? taskName(obligation.data) : 'Task'}
      subtitle={entity && ownName(entity)}
      back={{ label: 'Dashboard', href: '/dashboard' }}
      maxWidth={720}
    >
      <Loaded from={obligation}>
        {(data) => (
          <>
            <PaymentCard obligation={data} />
            <ObligationRequest obligation={data} />
            <ObligationApprovals obligation={data} />
            <ObligationFacts obligation={data} today={data.today}>
              <Attachments obligation={data} />
            </ObligationFacts>
            <ThreadsSection entityId={data.entityId} obligation={data} />
            {data.status !== 'done' && (
              <Text size="small" colour="muted" selectable>
                {entity?.accountant
                  ? `${entity.accountant.name} will mark this as done.`
                  : 'Your accountant will mark this as done.'}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
