import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../core/clock';
import { databaseEnv, openPortal } from '../../testing/vitest';
import { backUpTo } from './run-backup';
import { backupStatus } from './runs';
import { FILE_COLUMNS } from './stored-files';
import { place, practice, recordsOf } from './testing/backups';

const SUCCESS = { exitCode: 0, stderr: '' };

test('a backup holds nothing readable, and restores every row and file into an empty folder on either engine', async () => {
  const { portal, file, keyFile, client } = await practice();
  const before = await recordsOf(portal.deps);
  expect(await portal.runCli(['backup', file])).toMatchObject({
    ...SUCCESS,
    stdout: expect.stringContaining('2 files'),
  });
  for (const word of [client.email, 'documents', portal.deps.keys.masterKeyText]) {
    expect(readFileSync(file).includes(word)).toBe(false);
  }

  for (const env of [{}, await databaseEnv()]) {
    const target = await place(env);
    const restored = await target.run(['restore', file, '--key-file', keyFile]);
    expect(restored).toMatchObject(SUCCESS);
    expect(restored.stdout).not.toContain('What was there');
    expect(await target.run(['verify'])).toMatchObject({
      ...SUCCESS,
      stdout: expect.stringContaining('2 files'),
    });
    const deps = await target.open();
    expect(await recordsOf(deps)).toEqual(before);
    expect(await backupStatus(deps)).toMatchObject({ isRunning: false, lastFailure: null, lastSuccess: {} });
    await expect(deps.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
    await expect(deps.db.deleteFrom('firms').execute()).rejects.toThrow(/foreign key/i);
  }
});

test('a document removed during a backup is still in it, and leaves storage afterwards', async () => {
  const { portal, file, keyFile, document, pathOf } = await practice();
  const { storage } = portal.deps.files;
  const read = storage.read;
  let removal: Promise<unknown> | undefined;
  vi.spyOn(storage, 'read').mockImplementation(async function* (key) {
    removal ??= portal.admin
      .call('removeDocument', { params: { documentId: document.id } })
      .then(portal.catchUp);
    await removal;
    yield* read(key);
  });
  expect(await backUpTo(portal.deps, file)).toMatchObject({ fileCount: 2, lostFiles: [] });
  expect(portal.logged).toEqual([]);

  const target = await place();
  await target.run(['restore', file, '--key-file', keyFile]);
  expect(await target.run(['verify'])).toMatchObject({
    ...SUCCESS,
    stdout: expect.stringContaining('2 files'),
  });
  portal.clock.advance(MINUTE_MS);
  await portal.catchUp();
  expect(existsSync(pathOf(document))).toBe(false);
});

test('a lost or damaged file fails the backup, which still saves all the rest', async () => {
  const { portal, file, keyFile, entity, document, pathOf } = await practice();
  const other = await portal.addDocument({ entityId: entity.id });
  await portal.catchUp();
  rmSync(pathOf(document));
  writeFileSync(pathOf(other), 'rot');

  const { exitCode, stderr } = await portal.runCli(['backup', file]);
  expect(exitCode).toBe(1);
  for (const text of ['lacks 2 stored files', document.storageKey, other.storageKey])
    expect(stderr).toContain(text);
  expect(await backupStatus(portal.deps)).toMatchObject({
    lastSuccess: null,
    lastFailure: { problem: expect.stringContaining('lacks 2') },
  });
  expect(await (await place()).run(['restore', file, '--key-file', keyFile])).toMatchObject({
    stdout: expect.stringContaining('and 2 files'),
    stderr: expect.stringContaining(document.storageKey),
  });
});

test('a backup never overwrites, never goes in the data folder, and leaves nothing when it fails', async () => {
  const { portal, file, folder } = await practice();
  writeFileSync(file, 'precious');
  const refusal = (text: string) => ({ exitCode: 1, stderr: expect.stringContaining(text) });
  expect(await portal.runCli(['backup', file])).toMatchObject(refusal('already exists'));
  expect(await portal.runCli(['backup', join(portal.dataDir, 'x')])).toMatchObject(
    refusal('outside the data folder'),
  );
  for (const path of [folder, join(folder, 'new/')])
    expect(await portal.runCli(['backup', path])).toMatchObject(refusal('is a folder'));
  expect(await portal.runCli(['backup', join(file, 'x')])).toMatchObject(refusal('The backup failed'));

  vi.spyOn(portal.deps.files.storage, 'read').mockImplementation(() => {
    throw new Error('The store is down.');
  });
  await expect(backUpTo(portal.deps, join(folder, 'two'))).rejects.toThrow('The store is down');
  expect(readdirSync(folder)).toEqual(['one.backup']);
  expect(readFileSync(file, 'utf8')).toBe('precious');
  expect(await portal.deps.db.selectFrom('fileHolds').selectAll().execute()).toEqual([]);
});

test('every column that holds a file’s checksum is known to backups', async () => {
  const tables = await (await openPortal()).deps.db.introspection.getTables();
  const found = tables.flatMap(({ name, columns }) =>
    columns.filter((column) => /checksum/i.test(column.name)).map((column) => `${name}.${column.name}`),
  );
  expect(found.sort()).toEqual(FILE_COLUMNS.map(({ table, column }) => `${table}.${column}`).sort());
});
