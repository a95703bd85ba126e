import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { whileNoServerRuns } from '../../../cluster/alone';
import { newMasterKey, readMasterKey } from '../../../core/master-key';
import { openPortal } from '../../../testing/vitest';
import { contentsOf, place, practice, recordsOf } from '../testing/backups';
import { checkArchive } from './check-archive';
import { putFiles } from './restore-files';

const refusal = (text: string | RegExp) => ({ exitCode: 1, stdout: '', stderr: expect.stringMatching(text) });

test('a restore is refused beside a server, and otherwise moves the newer data aside whole', async () => {
  const { portal, file, entity, client, document, bytes, keyFile } = await practice();
  await portal.runCli(['backup', file]);
  const later = await portal.addDocument({ entityId: entity.id });
  await portal.catchUp();
  const newer = await recordsOf(portal.deps);
  expect(await portal.runCli(['restore', file])).toMatchObject(refusal('Stop it first'));
  expect(await recordsOf(portal.deps)).toEqual(newer);

  await portal.stop();
  const restored = await portal.runCli(['restore', file]);
  const aside = /before-restore-[\w-]+/.exec(restored.stdout)?.[0] ?? '';
  expect(restored).toMatchObject({ exitCode: 0, stderr: '' });
  // A second one in the same second keeps what the first set aside.
  expect((await portal.runCli(['restore', file])).stdout).toContain(`${aside}-2`);
  await portal.restart();
  const api = portal.as(client.email);
  expect(await api.call('getContent', { params: { documentId: document.id } })).toEqual(Buffer.from(bytes));
  expect(await api.refusal('getContent', { params: { documentId: later.id } })).toMatchObject({
    status: 404,
  });
  expect((await portal.addDocument({ entityId: entity.id })).uploadState).toBe('done');
  expect((await portal.runCli(['verify'])).exitCode).toBe(0);

  const { databaseUrl } = portal.deps.settings;
  const old = await place({
    PORTAL_KEY_FILE: keyFile,
    ...(databaseUrl && { DATABASE_URL: `${databaseUrl}?options=-csearch_path="${aside}"` }),
  });
  cpSync(join(portal.dataDir, aside), old.dataDir, { recursive: true });
  expect(await old.run(['verify'])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('4 files'),
  });
  expect(await recordsOf(await old.open())).toEqual(newer);
});

test('a wrong key, or any damage, is refused with nothing touched', async () => {
  const { portal, file, folder } = await practice();
  await portal.runCli(['backup', file]);
  const records = await recordsOf(portal.deps);
  await portal.stop();
  const before = contentsOf(join(portal.dataDir, '..'));

  const wrongKey = join(folder, 'wrong');
  writeFileSync(wrongKey, newMasterKey().text);
  expect(await portal.runCli(['restore', file, '--key-file', wrongKey])).toMatchObject(refusal('wrong one'));
  expect(await portal.runCli(['restore', join(folder, 'none')])).toMatchObject(refusal('Could not read'));

  const whole = readFileSync(file);
  const starts = [whole.indexOf('\n') + 1];
  for (let at = starts[0]; at < whole.length; at = starts.at(-1))
    starts.push(at + 4 + whole.readUInt32BE(at));
  const entry = (index: number) => whole.subarray(starts[index], starts[index + 1]);
  const flipped = (at: number) => Buffer.from(whole).fill(whole[at] ^ 0x10, at, at + 1);
  const damaged = [
    Buffer.alloc(0),
    Buffer.concat([whole, Buffer.from([0])]),
    Buffer.concat([whole.subarray(0, starts[1]), whole.subarray(starts[2])]),
    Buffer.concat([whole.subarray(0, starts[1]), entry(2), entry(1), whole.subarray(starts[3])]),
    ...[0, 30, whole.length - 1].map(flipped),
    ...starts
      .slice(0, -1)
      .flatMap((at) => [
        whole.subarray(0, at),
        whole.subarray(0, at + 9),
        flipped(at),
        flipped(at + 3),
        flipped(at + 9),
      ]),
  ];
  for (const bytes of damaged) {
    writeFileSync(file, bytes);
    expect(await portal.runCli(['restore', file])).toMatchObject(refusal('damaged'));
  }
  expect(contentsOf(join(portal.dataDir, '..'))).toEqual(before);
  await portal.restart();
  expect(await recordsOf(portal.deps)).toEqual(records);
});

test('with no key at all, a restore makes neither a folder nor a new key', async () => {
  const { portal, file } = await practice();
  await portal.runCli(['backup', file]);
  const target = await place();
  expect(await target.run(['restore', file])).toMatchObject(refusal('master key is missing'));
  expect(readdirSync(target.folder)).toEqual([]);
});

test('an archive from a newer release is refused', async () => {
  const { portal, file, keyFile } = await practice();
  await portal.deps.db.insertInto('migrations').values({ name: '9999-future' }).execute();
  const { backUpTo } = await import('../run-backup');
  await backUpTo(portal.deps, file);
  const target = await place();
  expect(await target.run(['restore', file, '--key-file', keyFile])).toMatchObject(refusal('newer release'));
  expect(readdirSync(target.folder)).toEqual([]);
});

test('a restore that fails while loading leaves the present data in use', async () => {
  const { portal, file } = await practice();
  await sql`create table stray (id text)`.execute(portal.deps.db);
  await sql`insert into stray values ('x')`.execute(portal.deps.db);
  await portal.runCli(['backup', file]);
  const records = await recordsOf(portal.deps);
  await portal.stop();
  expect(await portal.runCli(['restore', file])).toMatchObject(refusal('The restore failed.*stray'));
  expect(readdirSync(portal.dataDir).join()).not.toContain('restor');
  await portal.restart();
  expect(await recordsOf(portal.deps)).toEqual(records);
});

test('a portal that was set up afresh keeps its own key, and takes a backup made under another', async () => {
  const { portal, file, keyFile, client, document, bytes } = await practice();
  await portal.runCli(['backup', file]);
  const fresh = await openPortal();
  const ownKey = readFileSync(fresh.deps.settings.keyFile, 'utf8');
  await fresh.stop();
  expect(await fresh.runCli(['restore', file])).toMatchObject(refusal('--key-file'));
  expect(await fresh.runCli(['restore', file, '--key-file', keyFile])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('not the one that you gave'),
  });
  await fresh.restart();
  expect(readFileSync(fresh.deps.settings.keyFile, 'utf8')).toBe(ownKey);
  expect(await fresh.as(client.email).call('getContent', { params: { documentId: document.id } })).toEqual(
    Buffer.from(bytes),
  );
});

test('on a new machine that was started but never set up, the saved key goes on opening new backups', async () => {
  const { portal, file, folder, keyFile } = await practice();
  await portal.runCli(['backup', file]);
  const started = await openPortal({ empty: true });
  await started.stop();
  expect((await started.runCli(['restore', file, '--key-file', keyFile])).exitCode).toBe(0);

  const later = join(folder, 'later.backup');
  expect((await started.runCli(['backup', later])).exitCode).toBe(0);
  const next = await place();
  expect(await next.run(['restore', later, '--key-file', keyFile])).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
});

test('no server starts during a restore, or after one that was cut short, until it is run again', async () => {
  const { portal, file } = await practice();
  await portal.runCli(['backup', file]);
  await portal.stop();
  await whileNoServerRuns(portal.deps.settings, async () => {
    expect(await portal.runCli(['serve', '--port', '0'])).toMatchObject(refusal('running'));
    expect(await portal.runCli(['restore', file])).toMatchObject(refusal('running'));
  });

  const mark = join(portal.dataDir, 'restore-unfinished');
  writeFileSync(mark, '');
  expect(await portal.runCli(['serve', '--port', '0'])).toMatchObject(refusal('has not finished'));
  expect((await portal.runCli(['restore', file])).exitCode).toBe(0);
  expect(existsSync(mark)).toBe(false);
});

test('in a store that is not swapped whole, a different file is kept aside', async () => {
  const { portal, file, keyFile, document, pathOf } = await practice();
  await portal.runCli(['backup', file]);
  writeFileSync(pathOf(document), 'another');
  const { storage } = portal.deps.files;
  expect(await putFiles(await checkArchive(file, readMasterKey(keyFile)), storage, 'aside')).toBe(1);
  expect(readFileSync(pathOf({ storageKey: `aside/${document.storageKey}` }), 'utf8')).toBe('another');
  expect((await portal.runCli(['verify'])).exitCode).toBe(0);
});
