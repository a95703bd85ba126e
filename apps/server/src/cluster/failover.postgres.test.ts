import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openPortal } from '../testing/vitest';

test('nothing is kept from a database that comes back without its latest commits', async () => {
  const portal = await openPortal();
  const { db, cluster } = portal.deps;
  const { id: entityId } = await portal.addEntity();
  await portal.addObligation({ entityId, periodLabel: 'Lost' });
  const gone = await portal.addEntity();
  const shown = async () => [
    (await portal.admin.call('getDashboard', { params: { entityId } })).obligations[0].periodLabel,
    (await portal.admin.call('listWork')).items[0].periodLabel,
    (await portal.admin.call('countEntities')).all,
  ];
  expect(await shown()).toEqual(['Lost', 'Lost', 2]);

  // On a standby that had fallen behind, another change has since taken the same revision.
  await db.transaction().execute(async (tx) => {
    await sql`set local session_replication_role = replica`.execute(tx);
    await tx.updateTable('obligations').set({ periodLabel: 'Standing' }).execute();
    await tx.deleteFrom('entities').where('id', '=', gone.id).execute();
  });
  const returned = new Promise((resolve) => cluster.onReturn(resolve));
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'portal listener' and datname = current_database()`.execute(db);
  await returned;
  expect(await shown()).toEqual(['Standing', 'Standing', 1]);
});
