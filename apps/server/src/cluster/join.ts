import { createHash, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Cluster, clusterOfOne } from '../core/cluster';
import type { Dependencies } from '../core/dependencies';
import { PRIVATE_FOLDER } from '../core/durable-files';
import { CommandError, messageOf } from '../core/errors';
import { diskStorage } from '../ports/disk-storage';
import type { Storage } from '../ports/storage';

async function hasFiles(storage: Storage): Promise<boolean> {
  for await (const _file of storage.list()) return true;
  return false;
}

async function checkBucket({ files, settings: { dataDir } }: Dependencies): Promise<void> {
  const isInUse = await hasFiles(files.storage).catch((error: unknown) => {
    throw new CommandError(`${messageOf(error)} Check the PORTAL_S3_ settings.`, { cause: error });
  });
  if (isInUse || !(await hasFiles(diskStorage(dataDir, { isShared: true })))) return;
  throw new CommandError(
    `The bucket is empty, and the portal’s files are in ${dataDir}. Copy its “files” folder into the bucket first.`,
  );
}

/** A shared volume may be mounted at a different path on each machine, so it is known by a mark left in it. */
async function folderMark(dataDir: string): Promise<string> {
  const marks = join(dataDir, 'volume-id');
  await mkdir(marks, PRIVATE_FOLDER);
  const [mark] = await readdir(marks);
  if (mark) return mark;
  // Renaming fails once the folder has something in it, so of two servers at once only one leaves its mark.
  const draft = await mkdtemp(`${marks}-`);
  await mkdir(join(draft, randomUUID()));
  await rename(draft, marks).catch(() => rm(draft, { recursive: true }));
  return (await readdir(marks)).join();
}

/** Takes this server's place among those on its database, or refuses to if it would harm their data. */
export async function joinCluster(deps: Dependencies): Promise<Cluster> {
  const { databaseUrl, dataDir, s3 } = deps.settings;
  if (s3) await checkBucket(deps);
  if (!databaseUrl) {
    const release = (await import('../db/folder-claim')).claimDataFolder(dataDir);
    return { ...clusterOfOne(deps.clock), leave: async () => release() };
  }
  const place = s3 ? s3.bucket : await folderMark(dataDir);
  const fileStore = createHash('sha256').update(place).digest().readUInt32BE() >>> 1;
  return (await import('./postgres-cluster')).joinPostgresCluster(deps, databaseUrl, fileStore);
}
