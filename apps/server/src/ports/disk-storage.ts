import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { LRUCache } from 'lru-cache';
import type { Storage } from './storage';

const BUFFER_BYTES = 256 * 1024;
const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/** A new name survives a power cut only once its folder is synced. Windows has no such call. */
async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function writeSynced(path: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
  const handle = await open(path, 'wx', 0o600);
  await pipeline(bytes, handle.createWriteStream({ flush: true, highWaterMark: BUFFER_BYTES }));
}

/** Keeps each file at `files/KEY` in the data folder. It is written in `incoming` and then renamed. */
export function diskStorage(dataDir: string): Storage {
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
          await rename(path, pathOf(key));
          namesInUse.delete(name);
          await syncFolder(dirname(pathOf(key)));
        },
      };
    },

    async *read(key) {
      yield* createReadStream(pathOf(key), { highWaterMark: BUFFER_BYTES });
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    async sweep() {
      await mkdir(incoming, PRIVATE_FOLDER);
      for (const name of await readdir(incoming)) {
        if (!namesInUse.has(name)) await rm(join(incoming, name), { force: true });
      }
    },
  };
}
