import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { practice } from './testing/backups';
import { checkFiles } from './verify';

test('verify names every file that is missing, altered, or another record’s', async () => {
  const { portal, entity, document, pathOf } = await practice();
  const [altered, swapped] = [
    await portal.addDocument({ entityId: entity.id }),
    await portal.addDocument({ entityId: entity.id }),
  ];
  await portal.catchUp();
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('6 files'),
  });

  rmSync(`${pathOf(document)}.thumbnail`);
  writeFileSync(pathOf(altered), 'x', { flag: 'a' });
  copyFileSync(pathOf(document), pathOf(swapped));
  const { db } = portal.deps;
  const contentChecksum = db.selectFrom('documents').select('contentChecksum').where('id', '=', document.id);
  await db.updateTable('documents').set({ contentChecksum }).where('id', '=', swapped.id).execute();

  const { exitCode, stdout, stderr } = await portal.runCli(['verify']);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`${document.storageKey}.thumbnail is missing`);
  expect(stderr).toContain(`${altered.storageKey} is damaged`);
  expect(stderr).toContain(`${swapped.storageKey} does not open`);
  expect(stderr).toContain('Found 3 problems');
  expect(stdout).toContain('The audit log is whole');
});

test('a document that is removed during the check is no problem', async () => {
  const { portal, document } = await practice();
  const { storage } = portal.deps.files;
  const { read } = storage;
  let removal: Promise<unknown> | undefined;
  vi.spyOn(storage, 'read').mockImplementation(async function* (key) {
    removal ??= portal.admin
      .call('removeDocument', { params: { documentId: document.id } })
      .then(portal.catchUp);
    await removal;
    yield* read(key);
  });
  expect(await checkFiles(portal.deps)).toEqual({ count: 2, problems: [] });
});

test('verify finds a row whose parent has gone', async () => {
  const { portal, client } = await practice();
  const { db, settings } = portal.deps;
  await db.connection().execute(async (connection) => {
    const unchecked = settings.databaseUrl
      ? 'set session_replication_role = replica'
      : 'pragma foreign_keys = off';
    await sql.raw(unchecked).execute(connection);
    await connection
      .updateTable('credentials')
      .set({ userId: 'nobody' })
      .where('userId', '=', client.id)
      .execute();
  });
  expect(await portal.runCli(['verify'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('a row of credentials refers to a missing row of users'),
  });
});
