import { EventEmitter } from 'node:events';
import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { BackgroundTask } from '../core/background';
import { MINUTE_MS } from '../core/clock';
import type { Cluster } from '../core/cluster';
import type { Dependencies } from '../core/dependencies';
import { CommandError } from '../core/errors';
import { LONE_COMMAND, OTHER_SERVERS, PRESENCE_LOCKS } from '../db/database-claim';
import { openPool } from '../db/postgres';
import type { Database } from '../db/schema';
import { Envelopes } from './envelopes';
import { Lifeline } from './lifeline';
import { postgresMap } from './postgres-map';

/** The first half of an advisory lock's key. The second names the work. */
const WORK_LOCKS = 7_402_120;

const NOTIFY = "select pg_notify('portal', part) from unnest($1::text[]) as part";

/** `fileStore` is a 31-bit number that is the same for servers that see the same files. */
export async function joinPostgresCluster(
  deps: Dependencies,
  url: string,
  fileStore: number,
): Promise<Cluster> {
  const { keys, clock, log } = deps;
  const envelopes = new Envelopes(keys);
  const heard = new EventEmitter();
  const catchUps: (() => void)[] = [];
  let returnCount = 0;
  const lifeline = new Lifeline(url, log, {
    greeting: `listen portal; select pg_advisory_lock_shared(${PRESENCE_LOCKS}, ${fileStore})`,
    onNotification(payload) {
      try {
        const letter = envelopes.unpack(payload);
        if (letter) heard.emit(letter.channel, letter.message);
      } catch (error) {
        log.error('Hearing from another server', error);
      }
    },
    onReturn() {
      returnCount += 1;
      for (const catchUp of catchUps) catchUp();
    },
  });

  await lifeline.open();
  const others = await lifeline.query<{ fileStore: number }>(OTHER_SERVERS);
  if (others.some((other) => other.fileStore !== fileStore)) {
    await lifeline.close();
    if (others.some((other) => other.fileStore === LONE_COMMAND)) {
      throw new CommandError('A restore or a key rotation is running on this database. Wait for it to end.');
    }
    throw new CommandError(
      'Another server on this database keeps its files somewhere else. Give every server the same PORTAL_S3_BUCKET, or the same shared folder with --data.',
    );
  }

  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool: openPool(url, () => {}) }) });
  const tidying = new BackgroundTask('Deleting expired tickets and counts', MINUTE_MS, log, async () => {
    await db.deleteFrom('sharedState').where('expiresAt', '<=', clock.now().toISOString()).execute();
  });

  return {
    hadOthers: others.length > 0,
    map: (name) => postgresMap({ db, keys, clock }, name),
    channel: (channel) => ({
      async tell(message, transaction) {
        const values = [envelopes.pack({ channel, message })];
        if (transaction) await transaction.executeQuery(CompiledQuery.raw(NOTIFY, values));
        else await lifeline.query(NOTIFY, values);
      },
      listen: (hear) => void heard.on(channel, hear),
    }),
    onReturn: (catchUp) => void catchUps.push(catchUp),
    get returnCount() {
      return returnCount;
    },
    async exclusively(name, work) {
      const key = `${WORK_LOCKS}, hashtext($1)`;
      const [lock] = await lifeline.query(`select pg_try_advisory_lock(${key}) as "isMine"`, [name]);
      if (!lock?.isMine) return;
      try {
        await work();
      } finally {
        await lifeline.query(`select pg_advisory_unlock(${key})`, [name]);
      }
    },
    async leave() {
      await tidying.stop();
      await Promise.all([lifeline.close(), db.destroy()]);
    },
  };
}
