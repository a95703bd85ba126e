import { FAILED_MESSAGES_SHOWN, type OutputOf, type Page, type SentMessage } from '@portal/contract';
import { audit } from '../../core/audit';
import { DAY_MS, timestampAfter } from '../../core/clock';
import type { NightlyTask } from '../../core/jobs';
import { invalidCursor } from '../../core/paging';
import type { MessageRow } from '../../core/sent-log';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';

const KEPT_MS = 730 * DAY_MS;

type Reader = Pick<Tx, 'db' | 'keys'>;

function newestFirst(db: Database) {
  return db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.userId')
    .selectAll('messages')
    .select('users.name as userName')
    .where('sealedTitle', 'is not', null)
    .orderBy('sequence', 'desc');
}

function toReply({ keys }: Reader, row: MessageRow & { userName: string }): SentMessage {
  const { id, userId, userName, channel, state, problem } = row;
  const title = keys.unseal(id, row.sealedTitle ?? '');
  return { id, userId, userName, channel, title, state, problem, at: row.triedAt ?? row.createdAt };
}

export async function listSent(
  reader: Reader,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<SentMessage>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalidCursor();
  const rows = await newestFirst(reader.db)
    .where('messages.userId', '=', userId)
    .$if(Boolean(cursor), (query) => query.where('sequence', '<', Number(cursor)))
    .limit(limit + 1)
    .execute();
  return {
    items: rows.slice(0, limit).map((row) => toReply(reader, row)),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.sequence) : null,
  };
}

export async function listFailed(reader: Reader, firmId: string): Promise<OutputOf<'listFailedMessages'>> {
  const rows = await newestFirst(reader.db)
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
  await db.deleteFrom('messages').where('createdAt', '<', timestampAfter(clock.now(), -KEPT_MS)).execute();
};
