import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openPortal } from '../testing/vitest';

test('nothing is kept from a database that comes back without its latest commits', async () => {
  const portal = await openPortal();
  const { db, cluster } = portal.deps;
  const { id: entityId } = await portal.addEntity();
  await portal.addObligation({ entityId, periodLabel: 'Lost' });
  const labels = async () => [
    (await portal.admin.call('getDashboard', { params: { entityId } })).obligations[0].periodLabel,
  ];
  expect(await labels()).toEqual(['Lost']);

  // On a standby that had fallen behind, another change has since taken the same revision.
  await db.transaction().execute(async (tx) => {
    await sql`set local session_replication_role = replica`.execute(tx);
    await tx.updateTable('obligations').set({ periodLabel: 'Standing' }).execute();
  });
  const returned = new Promise((resolve) => cluster.onReturn(resolve));
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where application_name = 'portal listener' and datname = current_database()`.execute(db);
  await returned;
  expect(await labels()).toEqual(['Standing']);
});
