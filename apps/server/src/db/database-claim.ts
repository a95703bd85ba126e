import pg from 'pg';
import { connectionConfig } from './postgres-connection';

/** The first half of an advisory lock's key. Every server holds a shared one whose second half names its files. */
export const PRESENCE_LOCKS = 7_402_119;

/** In place of a file store, for a command that must be alone. It is -1, as `pg_locks` shows that. */
export const LONE_COMMAND = 2 ** 32 - 1;

export const OTHER_SERVERS = `select objid::bigint as "fileStore" from pg_locks
  where locktype = 'advisory' and classid = ${PRESENCE_LOCKS} and objsubid = 2 and pid <> pg_backend_pid()
  and database = (select oid from pg_database where datname = current_database())`;

/** Keeps servers from starting, and resolves to what lets them again. Null if anything else is there. */
export async function claimDatabase(url: string): Promise<(() => Promise<void>) | null> {
  const client = new pg.Client(connectionConfig(url)).on('error', () => {});
  await client.connect();
  let isAlone = false;
  try {
    await client.query(`select pg_advisory_lock_shared(${PRESENCE_LOCKS}, -1)`);
    isAlone = (await client.query(OTHER_SERVERS)).rows.length === 0;
    return isAlone ? () => client.end() : null;
  } finally {
    if (!isAlone) await client.end();
  }
}
