import { sql } from 'kysely';
import type { Clock } from '../core/clock';
import { type Expiring, type SharedMap, unlessExpired } from '../core/cluster';
import type { Keys } from '../core/keys';
import type { Database } from '../db/schema';

/** The first half of an advisory lock's key. The second is the entry's. */
const ENTRY_LOCKS = 7_402_121;

/**
 * `db` must have connections of its own, and not take the write lock: a wrong guess is counted from inside a
 * transaction that then rolls back, while others may be holding every other connection.
 */
export function postgresMap<Value extends Expiring>(
  { db, keys, clock }: { db: Database; keys: Keys; clock: Clock },
  name: string,
): SharedMap<Value> {
  const hashOf = (key: string): string => keys.hash('storedSecrets', JSON.stringify([name, key]));

  async function read(from: Database, keyHash: string): Promise<Value | undefined> {
    const row = await from
      .selectFrom('sharedState')
      .select('sealedValue')
      .where('keyHash', '=', keyHash)
      .executeTakeFirst();
    return unlessExpired<Value>(clock, row && JSON.parse(keys.unseal(keyHash, row.sealedValue)));
  }

  async function write(tx: Database, keyHash: string, value: Value): Promise<void> {
    const columns = {
      sealedValue: keys.seal('jobs', keyHash, JSON.stringify(value)),
      expiresAt: new Date(value.expiresAtMs).toISOString(),
    };
    await tx
      .insertInto('sharedState')
      .values({ keyHash, ...columns })
      .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(columns))
      .execute();
  }

  return {
    get: (key) => read(db, hashOf(key)),
    change: (key, next) =>
      db
        .transaction()
        .setIsolationLevel('read committed')
        .execute(async (tx) => {
          const keyHash = hashOf(key);
          // Nothing here is worth waiting for the disk.
          await sql`select set_config('synchronous_commit', 'off', true),
            pg_advisory_xact_lock(${ENTRY_LOCKS}, hashtext(${keyHash}))`.execute(tx);
          const before = await read(tx, keyHash);
          const after = next(before);
          if (after) await write(tx, keyHash, after);
          else if (before) await tx.deleteFrom('sharedState').where('keyHash', '=', keyHash).execute();
        }),
  };
}
