import type { CalendarDate } from '../dates';
import type { DateSource, ObligationRule } from '../obligations';
import type { Task } from '../tasks';
import type { SeriesRow } from './series';

/** One of an entity's obligations, as planning sees it. */
export interface StoredDeadline extends Task, Omit<SeriesRow, 'periodEnd'> {
  /** Null, like the rule, for one added by hand. */
  periodEnd: CalendarDate | null;
  hasOwnLabel: boolean;
  /** Whether staff have said how much to pay, which is true of that period alone. */
  hasAmount: boolean;
}

/** A deadline that a rule calls for. */
export interface RuledDeadline extends Task {
  rule: ObligationRule;
  periodEnd: CalendarDate;
  dateSource: DateSource;
}

/** `adopt` takes a hand-added deadline into a series. `keep` leaves open one that the facts no longer call for. */
export type DeadlineStep =
  | { change: 'add'; deadline: RuledDeadline }
  | { change: 'move' | 'adopt'; row: StoredDeadline; deadline: RuledDeadline }
  | { change: 'settle'; row: StoredDeadline; madeUpTo: CalendarDate }
  | { change: 'withdraw' | 'keep'; row: StoredDeadline };

export const DEADLINE_CHANGES = ['move', 'withdraw', 'settle', 'add', 'adopt', 'keep'] as const;

export type RuledRow = StoredDeadline & { periodEnd: CalendarDate };

export function rowsOfRule(rows: readonly StoredDeadline[], rule: ObligationRule): RuledRow[] {
  return rows.filter((row): row is RuledRow => row.rule === rule && row.periodEnd !== null);
}
