import type { IdRound, OutputOf, Page } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { notFound } from '../../core/errors';
import { pageBySequence } from '../../core/paging';
import type { Database, Schema } from '../../db/schema';
import {
  type Client,
  documentsOfRound,
  inSlots,
  type Reader,
  type RoundRow,
  reasonOf,
  statusOf,
} from './rounds';

type NamedRow = RoundRow & { userName: string | null; reviewerName: string | null };
type Rounds<Selected = object> = SelectQueryBuilder<Schema, 'idRounds', Selected>;

function roundsOf(db: Database, firmId: string): Rounds {
  return db.selectFrom('idRounds').where('firmId', '=', firmId);
}

function queueOf(db: Database, firmId: string): Rounds {
  return roundsOf(db, firmId).where('status', '=', 'submitted');
}

function withNames(rounds: Rounds): Rounds<NamedRow> {
  return rounds.selectAll().select((eb) => {
    const names = eb.selectFrom('users').select('name');
    return [
      names.whereRef('users.id', '=', 'idRounds.userId').as('userName'),
      names.whereRef('users.id', '=', 'idRounds.reviewedBy').as('reviewerName'),
    ];
  });
}

function toRound(reader: Reader, row: NamedRow): IdRound {
  return {
    id: row.id,
    userId: row.userId,
    userName: row.userName ?? '',
    status: row.status,
    idDocId: row.idDocId,
    addressDocId: row.addressDocId,
    reason: reasonOf(reader, row),
    reviewedBy: row.reviewedBy,
    reviewerName: row.reviewerName,
    isCheckedElsewhere: row.status === 'approved' && row.idDocId === null,
    startedAt: row.startedAt,
    submittedAt: row.submittedAt,
    checkedOn: row.checkedOn,
  };
}

export async function listQueue(
  reader: Reader,
  firmId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<IdRound>> {
  const queue = withNames(queueOf(reader.db, firmId));
  const { items, nextCursor } = await pageBySequence(queue, { cursor, limit }, 'asc');
  return { items: items.map((row) => toRound(reader, row)), nextCursor };
}

export async function countQueue(db: Database, firmId: string): Promise<number> {
  const counted = queueOf(db, firmId).select((eb) => eb.fn.countAll().as('count'));
  return Number((await counted.executeTakeFirstOrThrow()).count);
}

export async function getRound(reader: Reader, firmId: string, id: string): Promise<OutputOf<'getIdRound'>> {
  const { db } = reader;
  const row = await withNames(roundsOf(db, firmId)).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  const next = await queueOf(db, firmId)
    .select('id')
    .where('id', '!=', id)
    .orderBy('sequence')
    .limit(1)
    .executeTakeFirst();
  return {
    ...toRound(reader, row),
    documents: await inSlots(db, await documentsOfRound(db, row)),
    nextRoundId: next?.id ?? null,
  };
}

export async function getHistory(reader: Reader, { userId }: Client): Promise<OutputOf<'getIdHistory'>> {
  const rows = await withNames(reader.db.selectFrom('idRounds'))
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .execute();
  return { status: statusOf(rows[0]), rounds: rows.map((row) => toRound(reader, row)) };
}
