import type { Document } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type Caller, requireEntity } from '../../core/access';
import { type AuditEntry, audit } from '../../core/audit';
import { notFound } from '../../core/errors';
import type { FilePlace } from '../../core/files';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';

export type DocumentRow = Row<'documents'>;
export type Person = Pick<Caller, 'userId' | 'firmId' | 'role'>;

export function contentPlace({ id, storageKey }: Pick<DocumentRow, 'id' | 'storageKey'>): FilePlace {
  return { storageKey, recordId: id };
}

export function thumbnailPlace({ id, storageKey }: Pick<DocumentRow, 'id' | 'storageKey'>): FilePlace {
  return { storageKey: `${storageKey}.thumbnail`, recordId: `${id} thumbnail` };
}

export function findRow(db: Database, id: string): Promise<DocumentRow | undefined> {
  return db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Until its content has arrived, a document exists only for its owner. */
export async function requireDocument(db: Database, person: Person, id: string): Promise<DocumentRow> {
  const row = await findRow(db, id);
  if (!row || row.state === 'removed') throw notFound();
  if (row.state === 'queued' && row.ownerId !== person.userId) throw notFound();
  if (row.isFirmOnly && !isStaff(person.role)) throw notFound();
  await requireEntity(db, person, row.entityId);
  return row;
}

export async function updateRow(
  { db }: Pick<Tx, 'db'>,
  row: DocumentRow,
  columns: Partial<DocumentRow>,
): Promise<DocumentRow> {
  await db.updateTable('documents').set(columns).where('id', '=', row.id).execute();
  return { ...row, ...columns };
}

/** Clients hear nothing of a firm-only document, not even that something changed. */
export function announce(
  tx: Tx,
  firmId: string,
  { entityId, isFirmOnly }: Pick<DocumentRow, 'entityId' | 'isFirmOnly'>,
  topic: 'documents' | 'obligations' = 'documents',
): void {
  tx.notices.push({ event: { topic, entityId }, staffOf: firmId, isStaffOnly: isFirmOnly === 1 });
}

export function auditDocument(
  tx: Tx,
  firmId: string,
  row: DocumentRow,
  action: AuditEntry['action'],
  relatedId = row.entityId,
): Promise<void> {
  return audit(tx, { action, firmId, subjectId: row.id, relatedId });
}

export async function recordChange(
  tx: Tx,
  firmId: string,
  row: DocumentRow,
  action: AuditEntry['action'],
  relatedId?: string,
): Promise<void> {
  await auditDocument(tx, firmId, row, action, relatedId);
  announce(tx, firmId, row);
  announce(tx, firmId, row, 'obligations');
}

export async function toDocuments(db: Database, rows: readonly DocumentRow[]): Promise<Document[]> {
  if (rows.length === 0) return [];
  const ownerIds = [...new Set(rows.map((row) => row.ownerId))];
  const owners = await db.selectFrom('users').select(['id', 'name']).where('id', 'in', ownerIds).execute();
  const ids = rows.map((row) => row.id);
  const attachments = await db
    .selectFrom('attachments')
    .innerJoin('obligations', 'obligations.id', 'attachments.obligationId')
    .select(['documentId', 'obligationId'])
    .where('documentId', 'in', ids)
    .where('obligations.deletedAt', 'is', null)
    .orderBy('obligationId')
    .execute();
  const holds = await db
    .selectFrom('documentHolds')
    .select('documentId')
    .where('documentId', 'in', ids)
    .execute();
  const heldIds = new Set(holds.map((hold) => hold.documentId));

  return rows.map((row) => ({
    id: row.id,
    entityId: row.entityId,
    ownerId: row.ownerId,
    ownerName: owners.find(({ id }) => id === row.ownerId)?.name ?? '',
    title: row.title,
    category: row.category,
    taxYear: row.taxYear,
    uploadState: row.state === 'done' ? 'done' : 'queued',
    mime: row.mime,
    sizeBytes: row.sizeBytes,
    sha256: row.sha256,
    storageKey: row.storageKey,
    thumbnail: row.thumbnail,
    pageCount: row.pageCount,
    isFirmOnly: row.isFirmOnly === 1,
    isOpenedByStaff: row.isOpenedByStaff === 1,
    isHeld: heldIds.has(row.id),
    obligationIds: attachments.filter((link) => link.documentId === row.id).map((link) => link.obligationId),
    version: row.version,
    createdAt: row.createdAt,
  }));
}

export async function toDocument(db: Database, row: DocumentRow): Promise<Document> {
  return (await toDocuments(db, [row]))[0] as Document;
}

/** A row as the domain's rules of ownership take it. */
export function ownershipOf(row: DocumentRow): Pick<Document, 'ownerId' | 'category' | 'isOpenedByStaff'> {
  return { ownerId: row.ownerId, category: row.category, isOpenedByStaff: row.isOpenedByStaff === 1 };
}
