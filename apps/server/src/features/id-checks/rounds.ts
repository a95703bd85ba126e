import { randomUUID } from 'node:crypto';
import type { Document } from '@portal/contract';
import { ID_SLOTS, type IdSlot, type IdStatus } from '@portal/domain';
import { type AuditEntry, audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { type DocumentRow, type Person, toDocuments } from '../documents';

export type RoundRow = Row<'idRounds'>;
export type Client = Pick<Person, 'userId' | 'firmId'>;
export type Reader = Pick<Tx, 'db' | 'keys'>;

export function latestRound(db: Database, userId: string): Promise<RoundRow | undefined> {
  return db
    .selectFrom('idRounds')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function statusOf(latest: { status: IdStatus } | undefined): IdStatus {
  return latest?.status ?? 'not_started';
}

export function reasonOf({ keys }: Reader, { id, sealedReason }: RoundRow): string | null {
  return sealedReason && keys.unseal(id, sealedReason);
}

export async function documentsOfRound(db: Database, round: RoundRow): Promise<DocumentRow[]> {
  if (!round.idDocId || !round.addressDocId) return [];
  return db
    .selectFrom('documents')
    .selectAll()
    .where('id', 'in', [round.idDocId, round.addressDocId])
    .execute();
}

export async function inSlots(db: Database, rows: DocumentRow[]): Promise<Record<IdSlot, Document | null>> {
  const documents = await toDocuments(db, rows);
  const [id, address] = ID_SLOTS.map((slot) => documents.find(({ category }) => category === slot));
  return { id: id ?? null, address: address ?? null };
}

/** Only the person and the firm's staff hear of it, never those who share a business with them. */
export async function recordRound(tx: Tx, round: RoundRow, action: AuditEntry['action']): Promise<void> {
  await audit(tx, { action, firmId: round.firmId, subjectId: round.id, relatedId: round.userId });
  tx.notices.push({ event: { topic: 'idChecks' }, staffOf: round.firmId, userIds: [round.userId] });
}

async function lastSequence(db: Database, table: 'idRounds' | 'documents'): Promise<number> {
  const last = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .executeTakeFirst();
  return last?.sequence ?? 0;
}

/** Fills in the round that the firm asked for, if that is the latest, and otherwise adds one. */
export async function saveNextRound(
  tx: Tx,
  { userId, firmId }: Client,
  latest: RoundRow | undefined,
  columns: Pick<RoundRow, 'status'> & Partial<RoundRow>,
): Promise<RoundRow> {
  const asked = latest?.status === 'not_started' ? latest : undefined;
  const round: RoundRow = {
    id: asked?.id ?? randomUUID(),
    sequence: (await lastSequence(tx.db, 'idRounds')) + 1,
    firmId,
    userId,
    idDocId: null,
    addressDocId: null,
    lastDocumentSequence: await lastSequence(tx.db, 'documents'),
    sealedReason: null,
    reviewedBy: null,
    startedAt: asked?.startedAt ?? tx.now.toISOString(),
    submittedAt: null,
    checkedOn: null,
    ...columns,
  };
  if (asked) await tx.db.updateTable('idRounds').set(round).where('id', '=', round.id).execute();
  else await tx.db.insertInto('idRounds').values(round).execute();
  return round;
}
