import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openPortal } from '../testing/vitest';

async function readableIn(folder, texts) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  const files = await Promise.all(paths.map((path) => readFile(path)));
  expect(Buffer.concat(files).length).toBeGreaterThan(50_000);
  return texts.filter((text) => files.some((bytes) => bytes.includes(text)));
}

test('nothing in the data folder is readable, while running or after stopping', async () => {
  const portal = await openPortal();
  const client = await portal.addClient({ name: 'Wilhelmina Madeup' });
  const entity = await portal.addEntity({ name: 'Zebracorn Ltd', clientIds: [client.id] });
  await portal.addObligation({ entityId: entity.id, note: 'A confidential note' });
  const key = (await readFile(`${portal.dataDir}.key`, 'utf8')).trim();
  const texts = ['Wilhelmina', client.email, 'Zebracorn', 'confidential', 'SQLite format', 'obligations'];

  expect(await readableIn(portal.dataDir, [...texts, key, Buffer.from(key, 'hex')])).toEqual([]);
  await portal.stop();
  expect(await readableIn(portal.dataDir, texts)).toEqual([]);
});

test('only its owner can read the key or open the data folder', async () => {
  const { dataDir } = await openPortal();
  expect((await stat(`${dataDir}.key`)).mode & 0o777).toBe(0o600);
  expect((await stat(dataDir)).mode & 0o777).toBe(0o700);
});
