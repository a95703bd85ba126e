import { randomUUID } from 'node:crypto';
import { compileOnce } from '../db/compile-once';
import type { Database, Row } from '../db/schema';
import { clientsOf } from './audience';
import { type ChasingEntry, logChasing } from './chasing-log';
import type { Dependencies } from './dependencies';
import { type Tx, transact } from './transaction';

export type MessageRow = Row<'messages'>;
export type Outcome = Pick<MessageRow, 'state' | 'problem'> &
  Partial<Pick<MessageRow, 'sealedTitle' | 'runAt' | 'ticketId'>> & {
    /** What the message adds to proofs of chasing, once it has gone or failed. */
    chasing?: ChasingEntry[];
  };

const selectLastSequence = compileOnce((db) =>
  db.selectFrom('messages').select((eb) => eb.fn.max('sequence').as('last')),
);

export async function nextMessageSequence(db: Database): Promise<number> {
  return ((await selectLastSequence(db))[0]?.last ?? 0) + 1;
}

/** Opens the log's row for a letter that the mail job carries. */
export async function logLetter(
  tx: Tx,
  reader: { id: string; firmId: string },
  subject: string,
): Promise<string> {
  const id = randomUUID();
  await tx.db
    .insertInto('messages')
    .values({
      id,
      sequence: await nextMessageSequence(tx.db),
      firmId: reader.firmId,
      userId: reader.id,
      channel: 'email',
      sealedTitle: tx.keys.seal('notifications', id, subject),
      state: 'waiting',
      isFlagged: 0,
      attempts: 0,
      createdAt: tx.now.toISOString(),
    })
    .execute();
  return id;
}

/**
 * Where a logged letter goes now. Null if its reader has left or is no longer a client of `entityId`,
 * or if it was written to an invitee's address that has since been corrected.
 */
export async function currentAddress(
  db: Database,
  id: string,
  { to, entityId }: { to: string; entityId?: string },
): Promise<string | null> {
  const reader = await db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.userId')
    .leftJoin('credentials', 'credentials.userId', 'users.id')
    .select(['users.id', 'email', 'credentials.userId as joinedId'])
    .where('messages.id', '=', id)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
  if (!reader || (reader.email !== to && !reader.joinedId)) return null;
  if (entityId && !(await clientsOf(db, entityId)).includes(reader.id)) return null;
  return reader.email;
}

/** A message that nobody needs any more leaves no trace. */
export async function dropMessage(db: Database, id: string): Promise<void> {
  await db.deleteFrom('messages').where('id', '=', id).execute();
}

/** A push receipt can undo "sent": the message then fails, or is sent and entered again. */
async function followInProofs(
  tx: Tx,
  messageId: string,
  { state, problem, chasing }: Outcome,
): Promise<void> {
  if (chasing) {
    if (state !== 'waiting')
      await logChasing(
        tx,
        chasing.map((entry) => ({ ...entry, messageId, problem })),
      );
  } else if (state === 'failed') {
    await tx.db.updateTable('chasingEvents').set({ problem }).where('messageId', '=', messageId).execute();
  } else if (state === 'waiting') {
    await tx.db.deleteFrom('chasingEvents').where('messageId', '=', messageId).execute();
  }
}

/** A failure is flagged to staff, unless it is only that someone has removed the app. */
export function recordOutcome(deps: Dependencies, id: string, outcome: Outcome): Promise<void> {
  const isFlagged = outcome.state === 'failed' && outcome.problem !== 'app_removed' ? 1 : 0;
  const { chasing: _, ...columns } = outcome;
  return transact(deps, null, async (tx) => {
    await followInProofs(tx, id, outcome);
    const row = await tx.db
      .updateTable('messages')
      .set({ runAt: null, ticketId: null, ...columns, isFlagged, triedAt: tx.now.toISOString() })
      .where('id', '=', id)
      .returning('firmId')
      .executeTakeFirst();
    // A morning's reminders would otherwise have every member of staff fetching again thousands of times.
    if (row && isFlagged) tx.notices.push({ event: { topic: 'notifications' }, staffOf: row.firmId });
  });
}
