import type { ClientTask, OutputOf } from '@portal/contract';
import { type CalendarDate, leftToPayPence, payingAdvice, sumPence, taskName } from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { Card, Divided, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFirstThenAll } from '@/ui/use-first-then-all';
import { DoNow } from '../dashboard/do-now';
import { UnpaidFees } from '../invoices/list/unpaid-fees';
import { DueLeaf, StandingBadge } from '../obligations/standing';
import { ownName, useCurrentEntity } from '../switcher/current-entity';
import { useMyTasks } from './use-tax-payment';

const OTHERS_IN_VIEW = 6;

function Standing({ task, today }: { task: ClientTask; today: CalendarDate }): ReactNode {
  const { payment } = task;
  const leftPence = payment && leftToPayPence(payment);
  if (leftPence === 0) {
    return <Badge tone="good" icon="done" label={payment?.saidPaid ? 'You have paid' : 'Nothing to pay'} />;
  }
  if (!payment || !leftPence) return <StandingBadge obligation={task} today={today} />;
  return (
    <Text size="small" colour={task.status === 'overdue' ? 'bad' : undefined}>
      {payingAdvice(payment.days, today)}
    </Text>
  );
}

function Tasks({ tasks, today }: OutputOf<'listMyTasks'>): ReactNode {
  const { entities } = useCurrentEntity();
  const leftOf = ({ payment }: ClientTask): ReturnType<typeof leftToPayPence> =>
    payment && leftToPayPence(payment);
  const toPay = tasks.filter(leftOf);
  const others = useFirstThenAll(
    tasks.filter((task) => !leftOf(task)),
    OTHERS_IN_VIEW,
  );

  function row(task: ClientTask): ReactNode {
    const entity = entities.find(({ id }) => id === task.entityId);
    const leftPence = leftOf(task);
    return (
      <ListRow
        href={`/obligations/${task.id}`}
        title={taskName(task)}
        subtitle={[entity && ownName(entity), task.type !== 'other' && task.periodLabel]
          .filter(Boolean)
          .join(' · ')}
        leading={<DueLeaf obligation={leftPence === 0 ? { ...task, status: 'done' } : task} today={today} />}
      >
        <Row justify="space-between" wrap style={{ marginTop: 4 }}>
          <Standing task={task} today={today} />
          {leftPence ? (
            <Row style={{ marginLeft: 'auto' }}>
              <Money amount={leftPence} strong />
            </Row>
          ) : null}
        </Row>
      </ListRow>
    );
  }

  return (
    <>
      {toPay.length > 0 && (
        <Section title="To pay">
          <Divided items={toPay}>{row}</Divided>
          <Divider />
          <Row justify="space-between" padding={16}>
            <Text strong>Total so far</Text>
            <Money amount={sumPence(toPay.flatMap((task) => leftOf(task) ?? []))} strong />
          </Row>
        </Section>
      )}
      <UnpaidFees />
      {tasks.length === 0 && (
        <Card>
          <EmptyState
            icon="done"
            tone="good"
            title="No deadline is open"
            message="New ones will appear here."
          />
        </Card>
      )}
      {others.length > 0 && (
        <Section title={toPay.length > 0 ? 'Other deadlines' : 'Deadlines'}>
          <Divided items={others}>{row}</Divided>
        </Section>
      )}
    </>
  );
}

/** What a client must do and pay, for all their companies and Personal together. */
export function AllTasksScreen(): ReactNode {
  const tasks = useMyTasks();
  const entityId = useCurrentEntity().data?.id;
  return (
    <Screen title="Everything due" subtitle="For all your businesses and your own tax" maxWidth={820}>
      {entityId && <DoNow entityId={entityId} today={tasks.data?.today} arePaymentsListed />}
      <Loaded from={tasks}>{(data) => <Tasks {...data} />}</Loaded>
    </Screen>
  );
}
