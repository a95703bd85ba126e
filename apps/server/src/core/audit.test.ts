import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { openPortal } from '../testing/vitest';
import { findAuditBreak } from './audit-chain';

const readLog = ({ deps }) => deps.db.selectFrom('auditLog').selectAll().orderBy('sequence').execute();

async function dropProtection(db) {
  const triggers = inject('postgresUrl')
    ? ['"auditLog_change" on "auditLog"']
    : ['"auditLog_update"', '"auditLog_delete"'];
  for (const trigger of triggers) await sql.raw(`drop trigger ${trigger}`).execute(db);
}

test('a change is logged with who made it, by id and never by name', async () => {
  const portal = await openPortal();
  const me = await portal.admin.call('getMe');
  const body = { name: 'Priya Placeholder', email: 'priya@example.test', role: 'client' };
  const { person } = await portal.admin.call('invitePerson', { body });

  const log = await readLog(portal);
  expect(log).toContainEqual(
    expect.objectContaining({ action: 'person.added', actorId: me.id, subjectId: person.id }),
  );
  expect(JSON.stringify(log)).not.toMatch(/priya|example\.test/i);
});

test('the chain holds when many changes are made at once', async () => {
  const portal = await openPortal();
  await portal.admin.call('getMe');
  const before = (await readLog(portal)).length;

  await Promise.all(
    Array.from({ length: 30 }, (_, n) =>
      portal.admin.call('createEntity', { body: { name: `No ${n}`, kind: 'llp' } }),
    ),
  );

  expect(await readLog(portal)).toHaveLength(before + 30);
  expect(await findAuditBreak(portal.deps.db, portal.deps.keys)).toBeNull();
});

test('the database refuses to change or delete a row of the log', async () => {
  const { db } = (await openPortal()).deps;
  await expect(db.updateTable('auditLog').set({ action: 'x.y' }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});

test('a row that is altered or removed behind the portal’s back breaks the chain there', async () => {
  const portal = await openPortal();
  await portal.addClient();
  const { db, keys } = portal.deps;
  await dropProtection(db);

  await db.updateTable('auditLog').set({ actorId: 'someone-else' }).where('sequence', '=', 5).execute();
  expect(await findAuditBreak(db, keys)).toBe(5);
  await db.deleteFrom('auditLog').where('sequence', '=', 2).execute();
  expect(await findAuditBreak(db, keys)).toBe(3);
});

test('portal verify passes a whole log, and fails once its newest rows are cut off, even after more are written', async () => {
  const portal = await openPortal();
  await portal.addClient();
  const { db } = portal.deps;
  const count = (await readLog(portal)).length;
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining(`${count} rows`),
  });

  await dropProtection(db);
  await db.deleteFrom('auditLog').where('sequence', '=', count).execute();
  const failure = { exitCode: 1, stderr: expect.stringContaining(`row ${count}`) };
  expect(await portal.runCli(['verify'])).toMatchObject(failure);
  await db.updateTable('installation').set({ auditSeal: null }).execute();
  expect(await portal.runCli(['verify'])).toMatchObject(failure);
  await portal.addClient();
  expect((await portal.runCli(['verify'])).exitCode).toBe(1);
});

test('portal verify fails on an edited row, and on a log that was emptied and begun again', async () => {
  const portal = await openPortal();
  const { db } = portal.deps;
  await dropProtection(db);
  await db.updateTable('auditLog').set({ action: 'x.y' }).where('sequence', '=', 2).execute();
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('row 2'),
  });

  await db.deleteFrom('auditLog').execute();
  await db.updateTable('installation').set({ auditSeal: null }).execute();
  await portal.addClient();
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('row 1'),
  });
});

test('portal verify fails on a row put in before the first', async () => {
  const portal = await openPortal();
  const [first] = await readLog(portal);
  await portal.deps.db
    .insertInto('auditLog')
    .values({ ...first, sequence: 0, action: 'letter.signed' })
    .execute();
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('row 0'),
  });
});

test('a log from before seals still holds, and carries on', async () => {
  const portal = await openPortal();
  const { db, keys } = portal.deps;
  await dropProtection(db);
  let hash = '';
  for (const { sequence, at, firmId, actorId, action, subjectId, relatedId } of await readLog(portal)) {
    hash = keys.hash(
      'audit',
      JSON.stringify([hash, sequence, at, firmId, actorId, action, subjectId, relatedId]),
    );
    await db.updateTable('auditLog').set({ hash }).where('sequence', '=', sequence).execute();
  }
  await db.updateTable('installation').set({ auditSeal: null }).execute();
  expect(await findAuditBreak(db, keys)).toBeNull();
  await portal.addClient();
  expect(await findAuditBreak(db, keys)).toBeNull();
});
