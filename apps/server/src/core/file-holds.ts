import { MINUTE_MS, SECOND_MS, timestampAfter } from './clock';
import type { Dependencies } from './dependencies';
import { messageOf } from './errors';
import type { Tx } from './transaction';

/** The hold of a process that was killed lapses after this long. */
const LEASE_MS = 5 * MINUTE_MS;
const RENEW_EVERY_MS = 30 * SECOND_MS;

/** From this commit on, every file that the database names stays in storage, even if its record is removed. */
export async function holdFiles(tx: Tx, id: string): Promise<void> {
  await tx.db.deleteFrom('fileHolds').where('heldUntil', '<=', tx.now.toISOString()).execute();
  await tx.db
    .insertInto('fileHolds')
    .values({ id, heldUntil: timestampAfter(tx.now, LEASE_MS) })
    .execute();
}

/** Renews a hold until `work` has ended, and then lets it go. */
export async function keepHolding<Result>(
  { db, clock, log }: Dependencies,
  id: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const warn = (error: unknown): void => log.warn(`Could not update a hold on files: ${messageOf(error)}`);
  const renewal = setInterval(() => {
    const heldUntil = timestampAfter(clock.now(), LEASE_MS);
    db.updateTable('fileHolds').set({ heldUntil }).where('id', '=', id).execute().catch(warn);
  }, RENEW_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(renewal);
    await db.deleteFrom('fileHolds').where('id', '=', id).execute().catch(warn);
  }
}

export async function areFilesHeld({ db, clock }: Dependencies): Promise<boolean> {
  const live = db.selectFrom('fileHolds').select('id').where('heldUntil', '>', clock.now().toISOString());
  return (await live.executeTakeFirst()) !== undefined;
}
