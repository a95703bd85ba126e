import { FAILED_MESSAGES_SHOWN, type OutputOf, type Page, type SentMessage } from '@portal/contract';
import { audit } from '../../core/audit';
import { DAY_MS, timestampAfter } from '../../core/clock';
import type { NightlyTask } from '../../core/jobs';
import { pageBySequence } from '../../core/paging';
import type { MessageRow } from '../../core/sent-log';
import { untilNoneLeft } from '../../core/slices';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';

const KEPT_MS = 730 * DAY_MS;

type Reader = Pick<Tx, 'db' | 'keys'>;

function logged(db: Database) {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.userId')
    .selectAll('messages')
    .select('users.name as userName')
    .where('sealedTitle', 'is not', null);
}

function toReply({ keys }: Reader, row: MessageRow & { userName: string }): SentMessage {
  const { id, userId, userName, channel, state, problem } = row;
  const title = keys.unseal(id, row.sealedTitle ?? '');
  return { id, userId, userName, channel, title, state, problem, at: row.triedAt ?? row.createdAt };
}

export async function listSent(
  reader: Reader,
  userId: string,
  paging: { cursor?: string; limit: number },
): Promise<Page<SentMessage>> {
  const theirs = logged(reader.db).where('messages.userId', '=', userId);
  const { items, nextCursor } = await pageBySequence(theirs, paging);
  return { items: items.map((row) => toReply(reader, row)), nextCursor };
}

export async function listFailed(reader: Reader, firmId: string): Promise<OutputOf<'listFailedMessages'>> {
  const rows = await logged(reader.db)
    .orderBy('sequence', 'desc')
    .select((eb) => eb.fn.countAll().over().as('total'))
    .where('messages.firmId', '=', firmId)
    .where('messages.isFlagged', '=', 1)
    .limit(FAILED_MESSAGES_SHOWN)
    .execute();
  return { total: Number(rows[0]?.total ?? 0), items: rows.map((row) => toReply(reader, row)) };
}

export async function dismissFailed(tx: Tx, firmId: string, ids: string[]): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ isFlagged: 0 })
    .where('firmId', '=', firmId)
    .where('id', 'in', ids)
    .execute();
  await audit(tx, { action: 'firm.failed_messages_dismissed', firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'notifications' }, staffOf: firmId });
}

/** The log names clients and their papers, so it must not outlast the records themselves. */
export const deleteOldMessages: NightlyTask = async ({ db, clock }) => {
  const old = db
    .selectFrom('messages')
    .select('id')
    .where('createdAt', '<', timestampAfter(clock.now(), -KEPT_MS));
  await untilNoneLeft(async (limit) => {
    const deleting = db.deleteFrom('messages').where('id', 'in', old.limit(limit));
    return Number((await deleting.executeTakeFirstOrThrow()).numDeletedRows);
  });
};
