import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { openObligations } from './open-obligations';
import { type Owner, updateRow } from './rows';
import { syncSeries } from './series';

export async function stopObligations(tx: Tx, entity: Owner): Promise<void> {
  for (const row of await openObligations(tx.db).selectAll().where('entityId', '=', entity.id).execute()) {
    await updateRow(tx, entity, row, { deletedAt: tx.now.toISOString() }, 'obligation.stopped');
    await tx.db.insertInto('stoppedObligations').values({ obligationId: row.id }).execute();
  }
}

/** Brings back what `stopObligations` took, and follows any facts that changed in between. */
export async function resumeObligations(tx: Tx, entity: Row<'entities'>): Promise<void> {
  const rows = await tx.db
    .selectFrom('obligations')
    .selectAll()
    .where('entityId', '=', entity.id)
    .where('id', 'in', tx.db.selectFrom('stoppedObligations').select('obligationId'))
    .execute();
  for (const row of rows) {
    await updateRow(tx, entity, row, { deletedAt: null }, 'obligation.resumed');
    await tx.db.deleteFrom('stoppedObligations').where('obligationId', '=', row.id).execute();
  }
  await syncSeries(tx, entity, { haveFactsChanged: true });
}

/** Their letters and attachments must have gone first. */
export async function eraseObligations(tx: Tx, ...entityIds: string[]): Promise<void> {
  await tx.db.deleteFrom('obligations').where('entityId', 'in', entityIds).execute();
}
