import {
  type CalendarDate,
  canMakeUpAccounts,
  DEADLINE_RULES,
  formatDate,
  lastFiling,
  RULES,
  usualConfirmationDate,
} from '@portal/domain';
import { requireEngaged } from '../../core/access';
import type { AuditEntry } from '../../core/audit';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { filingFactsOf } from './deadline-facts';
import { findRow, type ObligationRow, updateRow } from './rows';
import { syncSeries } from './series';
import { loadSeries, seriesRows } from './stored-series';

export interface ObligationChanges {
  periodLabel?: string;
  dueDate?: CalendarDate;
  note?: string;
  status?: 'pending' | 'done';
  confirmationDate?: CalendarDate;
}

type Entity = Row<'entities'>;

async function previousStatement(
  tx: Tx,
  entity: Entity,
  periodEnd: CalendarDate,
): Promise<CalendarDate | null> {
  const rule = 'confirmation_statement';
  const rows = seriesRows(await loadSeries(tx.db, entity.id), rule).filter(
    (row) => row.periodEnd < periodEnd,
  );
  // On a statement that was reopened, the entered fact may record this very filing or a later one.
  const entered = entity.lastConfirmationOn;
  const isEarlier = entered !== null && entered < periodEnd && !RULES[rule].settles(entered, periodEnd);
  const facts = { ...filingFactsOf(entity), lastConfirmationOn: isEarlier ? entered : null };
  return lastFiling({ rule, facts, rows });
}

async function statementDate(
  tx: Tx,
  entity: Entity,
  periodEnd: CalendarDate,
  chosen: CalendarDate | undefined,
): Promise<CalendarDate> {
  const date = chosen ?? usualConfirmationDate(periodEnd, tx.today);
  if (date > tx.today) throw fieldError('confirmationDate', 'A statement cannot be dated in the future.');
  if (date > periodEnd) {
    const message = `A statement is made up to the end of its review period, ${formatDate(periodEnd)}, or earlier. Give that date, not the day it was sent.`;
    throw fieldError('confirmationDate', message);
  }
  if (entity.incorporatedOn && date < entity.incorporatedOn) {
    throw fieldError('confirmationDate', 'A statement cannot be dated before the company was incorporated.');
  }
  const previous = await previousStatement(tx, entity, periodEnd);
  if (previous && date <= previous) {
    const message = `Choose a date after the previous statement, which was made up to ${formatDate(previous)}.`;
    throw fieldError('confirmationDate', message);
  }
  return date;
}

/** Only what really differs, so that saving an untouched form does not pin the rule's date or label. */
function editsOf(
  row: ObligationRow,
  { periodLabel, dueDate, note }: ObligationChanges,
): Partial<ObligationRow> {
  return {
    ...(periodLabel !== undefined && periodLabel !== row.periodLabel && { periodLabel, hasOwnLabel: 1 }),
    ...(dueDate !== undefined && dueDate !== row.dueDate && { dueDate, dateSource: 'staff' }),
    ...(note !== undefined && note !== row.note && { note }),
  };
}

/** After a row of a series was done, reopened or deleted. */
async function followRow(tx: Tx, entity: Entity, row: ObligationRow): Promise<void> {
  const filingRules = DEADLINE_RULES.filter((rule) => rule === row.rule);
  await syncSeries(tx, entity, { haveFactsChanged: false, filingRules });
}

export async function changeObligation(
  tx: Tx,
  entity: Entity,
  row: ObligationRow,
  changes: ObligationChanges,
): Promise<ObligationRow> {
  const edits = editsOf(row, changes);
  let action: AuditEntry['action'] = 'obligation.changed';

  if (changes.status === 'pending' && row.doneOn) {
    requireEngaged(entity);
    action = 'obligation.reopened';
    edits.doneOn = null;
    edits.madeUpTo = null;
  } else if (changes.status === 'done' && !row.doneOn) {
    if (row.rule === 'annual_accounts' && row.periodEnd && !canMakeUpAccounts(row.periodEnd, tx.today)) {
      const message = `This year does not end until ${formatDate(row.periodEnd)}, so its accounts cannot be filed yet. If it was shortened, change the year end first.`;
      throw fieldError('status', message);
    }
    action = 'obligation.done';
    edits.doneOn = tx.today;
  }
  const needsDate = changes.status === 'done' && (!row.doneOn || changes.confirmationDate);
  if (needsDate && row.rule === 'confirmation_statement' && row.periodEnd) {
    edits.madeUpTo = await statementDate(tx, entity, row.periodEnd, changes.confirmationDate);
  }

  if (Object.keys(edits).length === 0) return row;
  const updated = await updateRow(tx, entity, row, edits, action);
  if (!row.rule || !('doneOn' in edits || 'madeUpTo' in edits)) return updated;
  await followRow(tx, entity, row);
  // The series may have moved a reopened row, or withdrawn it because an earlier one is open.
  return (await findRow(tx.db, row.id)) ?? updated;
}

/** The row stays as a tombstone, so that its series never brings the period back. */
export async function deleteObligation(tx: Tx, entity: Entity, row: ObligationRow): Promise<void> {
  await updateRow(tx, entity, row, { deletedAt: tx.now.toISOString() }, 'obligation.deleted');
  if (row.rule) await followRow(tx, entity, row);
}
