import { randomUUID } from 'node:crypto';
import { createReadStream, type Stats } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { PRIVATE_FOLDER, renameDurably, syncFolder } from '../core/durable-files';
import { ABANDONED_AFTER_MS, MissingFileError, type Storage, type StoredFile } from './storage';

const BUFFER_BYTES = 256 * 1024;

const SYNC_EVERY_BYTES = 8 * 1024 * 1024;
const oneSyncAtATime = pLimit(1);

/**
 * A large file is synced as it grows, one file at a time. Many synced whole and together would take every one of
 * Node's threads and fill the disk's queue, and a transaction that waits for either holds up every request.
 */
async function writeSynced(path: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
  const handle = await open(path, 'wx', 0o600);
  async function* paced(): AsyncIterable<Uint8Array> {
    let unsyncedBytes = 0;
    for await (const chunk of bytes) {
      yield chunk;
      unsyncedBytes += chunk.length;
      if (unsyncedBytes < SYNC_EVERY_BYTES) continue;
      await oneSyncAtATime(() => handle.datasync());
      unsyncedBytes = 0;
    }
  }
  await pipeline(paced(), handle.createWriteStream({ flush: true, highWaterMark: BUFFER_BYTES }));
}

function isMissing(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

function unlessMissing(error: unknown): undefined {
  if (!isMissing(error)) throw error;
}

function statOf(path: string): Promise<Stats | undefined> {
  return stat(path).catch(unlessMissing);
}

async function* filesUnder(folder: string, keyPrefix: string): AsyncIterable<StoredFile> {
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    const found = await statOf(join(folder, name));
    if (found?.isDirectory()) yield* filesUnder(join(folder, name), `${keyPrefix}${name}/`);
    else if (found) yield { key: keyPrefix + name, sizeBytes: found.size };
  }
}

/**
 * Keeps each file at `files/KEY` in the data folder. It is written in `incoming` and then renamed.
 * In a shared folder, what is staged may be another server's upload.
 */
export function diskStorage(dataDir: string, { isShared }: { isShared: boolean }): Storage {
  const incoming = join(dataDir, 'incoming');
  const pathOf = (key: string): string => join(dataDir, 'files', key);
  const namesInUse = new Set<string>();
  const durableFolders = new LRUCache<string, true>({ max: 1000 });

  async function makeFolderFor(key: string): Promise<void> {
    const folder = dirname(pathOf(key));
    const isNew = (await mkdir(folder, PRIVATE_FOLDER)) !== undefined;
    if (!isNew && durableFolders.has(folder)) return;
    const steps = ['files', ...key.split('/').slice(0, -1)];
    await Promise.all(steps.map((_, depth) => syncFolder(join(dataDir, ...steps.slice(0, depth)))));
    durableFolders.set(folder, true);
  }

  return {
    async stage(key, bytes) {
      const name = randomUUID();
      const path = join(incoming, name);
      async function discard(): Promise<void> {
        if (namesInUse.delete(name)) await rm(path, { force: true });
      }

      namesInUse.add(name);
      try {
        await mkdir(incoming, PRIVATE_FOLDER);
        await writeSynced(path, bytes);
        await makeFolderFor(key);
      } catch (error) {
        await discard();
        throw error;
      }
      return {
        discard,
        async publish() {
          renameDurably(path, pathOf(key));
          namesInUse.delete(name);
        },
      };
    },

    async *read(key) {
      try {
        yield* createReadStream(pathOf(key), { highWaterMark: BUFFER_BYTES });
      } catch (error) {
        throw isMissing(error) ? new MissingFileError(key) : error;
      }
    },

    list: () => filesUnder(join(dataDir, 'files'), ''),

    remove: (key) => rm(pathOf(key), { force: true }),

    async sweep() {
      await mkdir(incoming, PRIVATE_FOLDER);
      for (const name of await readdir(incoming)) {
        if (namesInUse.has(name)) continue;
        const path = join(incoming, name);
        const idleMs = Date.now() - ((await statOf(path))?.mtimeMs ?? 0);
        if (!isShared || idleMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
      }
    },
  };
}
