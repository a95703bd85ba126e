import type { Obligation } from '@portal/contract';
import { type CalendarDate, DUE_SOON_DAYS, daysBetween, formatDate, timeLeft } from '@portal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import { DateLeaf } from '@/ui/date-leaf';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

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

export function DueLeaf(props: StandingProps): ReactNode {
  return <DateLeaf date={props.obligation.dueDate} tone={standing(props).tone} />;
}
