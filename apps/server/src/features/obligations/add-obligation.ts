import {
  actionsFor,
  type CalendarDate,
  OBLIGATION_WORDING,
  type ObligationAction,
  type ObligationType,
} from '@portal/domain';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { insertRows, newRow, type ObligationRow, type Owner } from './rows';

export interface NewObligation {
  type: ObligationType;
  action?: ObligationAction;
  periodLabel: string;
  dueDate: CalendarDate;
  note?: string;
  /** Enters one that is already done. */
  doneOn?: CalendarDate | null;
}

/** Adds a deadline by hand. It belongs to no series. */
export async function addObligation(tx: Tx, entity: Owner, details: NewObligation): Promise<ObligationRow> {
  const { type, periodLabel, dueDate, note = '', doneOn = null } = details;
  const allowed = actionsFor(type);
  const action = details.action ?? allowed[0];
  if (!action || !allowed.includes(action)) {
    const { name } = OBLIGATION_WORDING[type];
    throw fieldError('action', `${name} is something to ${allowed.join(' or ')}, not to ${action}.`);
  }
  const byHand = { rule: null, periodEnd: null, dateSource: 'staff', hasOwnLabel: 1 } as const;
  const row = newRow(tx, entity.id, { ...byHand, type, action, periodLabel, dueDate, note, doneOn });
  await insertRows(tx, [{ row, firmId: entity.firmId }]);
  return row;
}
