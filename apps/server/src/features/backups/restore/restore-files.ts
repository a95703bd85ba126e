import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Storage } from '../../../ports/storage';
import { readArchive } from '../archive';
import { aFewAtOnce, readStored } from '../stored-files';
import type { CheckedArchive } from './check-archive';

export const ASIDE_PREFIX = 'before-restore-';

async function put(storage: Storage, key: string, bytes: Buffer): Promise<void> {
  const staged = await storage.stage(key, Readable.from([bytes]));
  await staged.publish().finally(staged.discard);
}

async function listInUse(storage: Storage): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of storage.list()) if (!key.startsWith(ASIDE_PREFIX)) keys.push(key);
  return keys;
}

async function countTrue(results: AsyncIterable<boolean>): Promise<number> {
  let count = 0;
  for await (const result of results) if (result) count += 1;
  return count;
}

/** A different file under the same key is first copied under `aside`. Resolves to how many were. */
export async function putFiles(archive: CheckedArchive, storage: Storage, aside: string): Promise<number> {
  const present = new Set(await listInUse(storage));
  return countTrue(
    aFewAtOnce(readArchive(archive.file, archive.master), async ({ head, body }) => {
      if (head.type !== 'file') return false;
      const there = present.has(head.key) ? await readStored(storage, head.key) : null;
      if (there?.bytes.equals(body)) return false;
      if (there) await put(storage, `${aside}/${head.key}`, there.bytes);
      await put(storage, head.key, body);
      return there !== null;
    }),
  );
}

/** A bucket cannot be renamed, so the files that the archive does not hold are moved one by one. */
export async function moveOthersAside(
  archive: CheckedArchive,
  storage: Storage,
  aside: string,
): Promise<number> {
  const others = (await listInUse(storage)).filter((key) => !archive.fileKeys.has(key));
  return countTrue(
    aFewAtOnce(others, async (key) => {
      await put(storage, `${aside}/${key}`, await buffer(storage.read(key)));
      await storage.remove(key);
      return true;
    }),
  );
}
