import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { nameStamp } from '../../core/durable-files';
import { place, practice } from './testing/backups';

const refusal = (text: string) => ({ exitCode: 1, stderr: expect.stringContaining(text) });
const keyIn = (file: string) => readFileSync(file, 'utf8').trim();

test('after a rotation only the new key opens the data, and an older backup restores with the old one', async () => {
  const { portal, file, keyFile, client, document, bytes } = await practice();
  const oldKey = keyIn(keyFile);
  const open = () => portal.as(client.email).call('getContent', { params: { documentId: document.id } });
  await open();
  await portal.runCli(['backup', file]);
  expect(await portal.runCli(['rotate-key'])).toMatchObject(refusal('Stop it first'));
  expect(keyIn(keyFile)).toBe(oldKey);

  await portal.stop();
  const { exitCode, stdout } = await portal.runCli(['rotate-key']);
  expect(exitCode).toBe(0);
  const oldKeyFile = /old key is in (\S+),/.exec(stdout)?.[1] ?? '';
  expect(keyIn(oldKeyFile)).toBe(oldKey);
  expect(stdout).not.toContain(keyIn(keyFile));
  const elsewhere = await place({ DATABASE_URL: portal.deps.settings.databaseUrl ?? '' });
  const verifyWith = (key: string) => elsewhere.run(['verify'], { PORTAL_KEY: key }, portal.dataDir);
  expect(await verifyWith(oldKey)).toMatchObject(refusal('wrong one'));
  await portal.restart();
  expect(await open()).toEqual(Buffer.from(bytes));

  await portal.stop();
  expect(await portal.runCli(['restore', file])).toMatchObject(refusal('--key-file'));
  expect((await portal.runCli(['restore', file, '--key-file', oldKeyFile])).exitCode).toBe(0);
  expect((await verifyWith(keyIn(keyFile))).exitCode).toBe(0);
  expect(await verifyWith(oldKey)).toMatchObject(refusal('wrong one'));
});

test('a key given by PORTAL_KEY is rotated into a file that must be new', async () => {
  const { portal, folder, file } = await practice({ env: { PORTAL_KEY: 'ab'.repeat(32) } });
  await portal.runCli(['backup', file]);
  await portal.stop();
  expect(await portal.runCli(['rotate-key'])).toMatchObject(refusal('--new-key-file'));
  expect(await portal.runCli(['rotate-key', '--new-key-file', file])).toMatchObject(
    refusal('already exists'),
  );
  expect(await portal.runCli(['rotate-key', '--new-key-file', join(folder, 'no/such')])).toMatchObject(
    refusal('not fully rotated'),
  );
  expect((await portal.runCli(['verify'])).exitCode).toBe(0);

  expect((await portal.runCli(['rotate-key', '--new-key-file', join(folder, 'new')])).exitCode).toBe(0);
  expect(await portal.runCli(['verify'])).toMatchObject(refusal('wrong one'));
  const env = { DATABASE_URL: portal.deps.settings.databaseUrl ?? '', PORTAL_KEY_FILE: join(folder, 'new') };
  expect((await (await place(env)).run(['verify'], {}, portal.dataDir)).exitCode).toBe(0);
});

test('where the key’s folder cannot be written, it says how to go on', async () => {
  const { portal, keyFile } = await practice();
  await portal.stop();
  // Permissions would not stop root.
  mkdirSync(`${keyFile}.until-${nameStamp(portal.deps.clock.now())}.new`);
  expect(await portal.runCli(['rotate-key'])).toMatchObject(refusal('--new-key-file'));
  expect((await portal.runCli(['verify'])).exitCode).toBe(0);
});
