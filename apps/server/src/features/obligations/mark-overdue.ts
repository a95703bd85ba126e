import type { CalendarDate } from '@portal/domain';
import { audit } from '../../core/audit';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { inSlices } from '../../core/slices';
import { transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { openObligations } from './open-obligations';

function newlyLate(db: Database, today: CalendarDate) {
  return openObligations(db).select('id').where('dueDate', '<', today).where('status', '=', 'pending');
}

/** Goes entity by entity, because an index by date would slow every import far more than it sped this up. */
async function findNewlyLate({ db, clock }: Dependencies): Promise<string[]> {
  const entities = await db.selectFrom('entities').select('id').orderBy('id').execute();
  const ids: string[] = [];
  for await (const entityIds of inSlices(entities.map(({ id }) => id))) {
    const late = await newlyLate(db, todayAt(clock.now())).where('entityId', 'in', entityIds).execute();
    for (const { id } of late) ids.push(id);
  }
  return ids;
}

/** Leaves `version` alone: midnight is no reason to refuse an edit that someone has open. */
export async function markOverdue(deps: Dependencies): Promise<void> {
  const found = await findNewlyLate(deps);
  for await (const ids of inSlices(found)) {
    await transact(deps, null, async (tx) => {
      const stillLate = newlyLate(tx.db, tx.today).where('id', 'in', ids);
      await tx.db
        .updateTable('obligations')
        .set({ status: 'overdue' })
        .where('id', 'in', stillLate)
        .execute();
      if (ids[0] === found[0]) await audit(tx, { action: 'obligations.marked_overdue', firmId: null });
    });
  }
  // Every open screen counts days from today, whether or not anything of its own fell due.
  await transact(deps, null, async (tx) => {
    tx.notices.push({ event: { topic: 'obligations' }, isForEveryone: true });
  });
}
