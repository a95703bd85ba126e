import { CommandError } from '../core/errors';
import type { Settings } from '../core/settings';

/** Refuses if a server, or another such command, is at work on this data, and keeps them off until `work` ends. */
export async function whileNoServerRuns<Result>(
  { dataDir, databaseUrl }: Settings,
  work: () => Promise<Result>,
): Promise<Result> {
  const { claimDataFolder } = await import('../db/folder-claim');
  let releaseFolder: () => void;
  try {
    releaseFolder = claimDataFolder(dataDir);
  } catch (error) {
    throw error instanceof CommandError ? inUse(dataDir) : error;
  }
  try {
    if (!databaseUrl) return await work();
    const releaseDatabase = await (await import('../db/database-claim')).claimDatabase(databaseUrl);
    if (!releaseDatabase) throw inUse('the database at DATABASE_URL');
    return await work().finally(releaseDatabase);
  } finally {
    releaseFolder();
  }
}

function inUse(place: string): CommandError {
  return new CommandError(`A server, a restore or a key rotation is running on ${place}. Stop it first.`);
}
