import type { Obligation } from '@portal/contract';
import { type CalendarDate, formatDate, taskName, timeLeft } from '@portal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** The one thing to look at first. */
export function NextUp({
  task,
  overdueCount,
  today,
}: {
  task: Obligation | undefined;
  overdueCount: number;
  today: CalendarDate;
}): ReactNode {
  if (!task) {
    return (
      <Notice tone="good" icon="done" title="You are up to date">
        New deadlines will appear here.
      </Notice>
    );
  }
  const isLate = task.status === 'overdue';
  const heading = overdueCount > 1 ? `${overdueCount} tasks are overdue. The oldest:` : 'This is overdue';
  return (
    <Touchable
      href={`/obligations/${task.id}`}
      ground="brand"
      hoverGround="brandRaised"
      box={{ flexDirection: 'row', alignItems: 'center', gap: 12, padding: 20, borderRadius: RADIUS.card }}
    >
      <Column flex={1} gap={4}>
        <Row gap={8}>
          <Icon name={isLate ? 'alert' : 'clock'} colour={isLate ? 'onBrandBad' : 'onBrandMuted'} size={16} />
          <Text size="small" strong colour={isLate ? 'onBrandBad' : 'onBrandMuted'}>
            {isLate ? heading : 'Next up'}
          </Text>
        </Row>
        <Text size="large" strong colour="onBrand">
          {taskName(task)}
        </Text>
        <Text size="small" colour="onBrandMuted">
          {`${timeLeft(task.dueDate, today)} · ${formatDate(task.dueDate)}`}
        </Text>
      </Column>
      <Icon name="forward" colour="onBrand" size={24} />
    </Touchable>
  );
}
