import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate, repeatAfter } from '@portal/domain';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { inSlices } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { issueInvoice } from './issue-invoice';
import { contentOf, type RepeatRow, selectRepeats } from './repeating-rows';

export function unlessEnded(date: CalendarDate, endsOn: CalendarDate | null): CalendarDate | null {
  return endsOn && date > endsOn ? null : date;
}

/**
 * Issues one invoice for each date that has come. One that is late is still dated today and gets its full
 * terms. `version` rises, so an edit made from an older `nextOn` cannot bring that date round again.
 */
export async function issueDueOf(tx: Tx, row: RepeatRow): Promise<void> {
  const entity = { id: row.entityId, firmId: row.firmId, name: row.entityName };
  const draft = { ...contentOf(tx.keys, row), dueDate: addDays(tx.today, row.paymentTermsDays) };
  let { nextOn, lastOn } = row;
  while (nextOn && nextOn <= tx.today) {
    await issueInvoice(tx, entity, randomUUID(), draft, { repeatingInvoiceId: row.id, repeatOn: nextOn });
    lastOn = nextOn;
    nextOn = unlessEnded(repeatAfter(nextOn, row.interval, row.repeatDay), row.endsOn);
  }
  if (lastOn === row.lastOn) return;
  await tx.db
    .updateTable('repeatingInvoices')
    .set({ nextOn, lastOn, version: row.version + 1 })
    .where('id', '=', row.id)
    .execute();
}

async function issueBatch(deps: Dependencies, tx: Tx, ids: string[]): Promise<void> {
  const rows = await selectRepeats(tx.db)
    .where('repeatingInvoices.id', 'in', ids)
    .orderBy('repeatingInvoices.id')
    .execute();
  for (const row of rows) {
    try {
      await issueDueOf(tx, row);
    } catch (error) {
      // A refusal comes before any write. The series waits with its reason on show, and holds up no other.
      if (!(error instanceof ApiError)) throw error;
      deps.log.warn(`Repeating invoice ${row.id} was not issued (${error.code}). Its page says why.`);
    }
  }
}

export async function issueDueRepeats(deps: Dependencies): Promise<void> {
  const due = await deps.db
    .selectFrom('repeatingInvoices')
    .select('id')
    .where('nextOn', '<=', todayAt(deps.clock.now()))
    .execute();
  for await (const ids of inSlices(due.map(({ id }) => id).sort())) {
    await transact(deps, null, (tx) => issueBatch(deps, tx, ids));
  }
}
