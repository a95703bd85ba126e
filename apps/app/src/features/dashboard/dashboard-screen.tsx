import type { OutputOf } from '@portal/contract';
import { countByStatus, countByType, formatDate } from '@portal/domain';
import { memo, type ReactNode } from 'react';
import { Card, Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { useWidth } from '@/ui/theme';
import { PushOffer } from '../notifications/push-offer';
import { TaskLists } from '../obligations/task-lists';
import { useDashboard } from '../obligations/use-dashboard';
import { OnboardingBanner } from '../onboarding/onboarding-banner';
import { useCurrentEntity } from '../switcher/current-entity';
import { Bars } from './bars';
import { DoNow } from './do-now';
import { NextUp } from './next-up';
import { Ring } from './ring';

const Overview = memo(function Overview({ obligations, today }: OutputOf<'getDashboard'>): ReactNode {
  const { isWide } = useWidth();
  const counts = countByStatus(obligations);
  if (counts.total === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar"
          title="Your accountant hasn't added deadlines yet"
          message="There is nothing for you to do. Deadlines will appear here as soon as they are added."
        />
      </Card>
    );
  }
  return (
    <>
      <NextUp
        task={obligations.find(({ status }) => status !== 'done')}
        overdueCount={counts.overdue}
        today={today}
      />
      <PushOffer label="Get reminders on this phone" />
      <Card padding={isWide ? 24 : 16}>
        <Row wrap style={{ columnGap: 48, rowGap: 20 }}>
          <Column style={{ flexGrow: 1, flexBasis: 290, flexShrink: 1 }}>
            <Ring counts={counts} />
          </Column>
          <Column style={{ flexGrow: 3, flexBasis: 290, flexShrink: 1 }}>
            <Bars types={countByType(obligations)} />
          </Column>
        </Row>
      </Card>
      <TaskLists obligations={obligations} today={today} pathPrefix="/obligations/" isRoomy={isWide} />
    </>
  );
});

export const DashboardScreen = memo(function DashboardScreen(): ReactNode {
  const entity = useCurrentEntity();
  const entityId = entity.data?.id;
  const dashboard = useDashboard(entityId);
  return (
    <Screen title="Dashboard">
      <OnboardingBanner />
      {entityId && <DoNow entityId={entityId} today={dashboard.data?.today} />}
      <Loaded from={entity}>
        {({ endedOn }) =>
          endedOn ? (
            <Card>
              <EmptyState
                icon="calendar"
                title={`This engagement ended on ${formatDate(endedOn)}`}
                message="The firm no longer tracks its deadlines, so make sure that someone does. Your documents and invoices are still here."
              />
            </Card>
          ) : (
            <Loaded from={dashboard}>{(data) => <Overview key={entityId} {...data} />}</Loaded>
          )
        }
      </Loaded>
    </Screen>
  );
});
