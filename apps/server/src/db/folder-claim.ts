import { join } from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { CommandError } from '../core/errors';

/**
 * Holds a data folder for one server, and returns what lets it go. The lock is SQLite's own, on an empty
 * file, so the system releases it however the process ends.
 */
export function claimDataFolder(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new CommandError(
      `A server is already running on ${dataDir}. Stop it first. To run several, use PostgreSQL (DATABASE_URL).`,
    );
  }
  return () => void lock.close();
}
