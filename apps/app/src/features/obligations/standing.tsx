import type { Obligation } from '@portal/contract';
import {
  type CalendarDate,
  DUE_SOON_DAYS,
  dateParts,
  daysBetween,
  formatDate,
  MONTH_NAMES,
  timeLeft,
} from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { IconName } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, type Tone, useColours } from '@/ui/theme';

export interface StandingProps {
  obligation: Pick<Obligation, 'status' | 'dueDate'> & Partial<Pick<Obligation, 'doneOn'>>;
  today: CalendarDate;
}

function standing({ obligation, today }: StandingProps): { label: string; tone: Tone; icon: IconName } {
  const { status, dueDate, doneOn } = obligation;
  if (status === 'done')
    return { label: doneOn ? `Done ${formatDate(doneOn, today)}` : 'Done', tone: 'good', icon: 'done' };
  if (status === 'overdue') return { label: 'Overdue', tone: 'bad', icon: 'alert' };
  const isSoon = daysBetween(today, dueDate) <= DUE_SOON_DAYS;
  return {
    label: timeLeft(dueDate, today),
    tone: isSoon ? 'warning' : 'accent',
    icon: isSoon ? 'clock' : 'calendar',
  };
}

export function StandingBadge(props: StandingProps): ReactNode {
  return <Badge {...standing(props)} />;
}

/** The due date as a leaf from a desk calendar. */
export function DateLeaf(props: StandingProps): ReactNode {
  const { tone } = standing(props);
  const { day, month } = dateParts(props.obligation.dueDate);
  const leaf = {
    width: 48,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: useColours()[`${tone}Wash`],
  };
  return (
    <Column aria-hidden align="center" style={leaf}>
      <Text size="caption" strong colour={tone} allowFontScaling={false}>
        {MONTH_NAMES[month - 1]?.slice(0, 3)}
      </Text>
      <Text size="large" strong figure colour={tone} allowFontScaling={false} style={{ lineHeight: 22 }}>
        {day}
      </Text>
    </Column>
  );
}
