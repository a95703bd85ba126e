import type { BankAccount, InvoiceDetail } from '@portal/contract';
import { type Caller, visibleTo } from '../../core/access';
import { audit } from '../../core/audit';
import { ApiError, notFound } from '../../core/errors';
import type { Keys } from '../../core/keys';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';

export type InvoiceRow = Row<'invoices'>;
export type Viewer = Pick<Caller, 'userId' | 'firmId' | 'role'>;
export type Reader = Pick<Tx, 'db' | 'keys'>;

/** All that an invoice prints besides its lines, as it was at issue. */
export interface Heading extends Pick<InvoiceDetail, 'supplier' | 'customer' | 'note'> {
  bankAccount: BankAccount | null;
  footer: string;
  logoId: string | null;
}

export function sealJson(keys: Keys, recordId: string, value: unknown): string {
  return keys.seal('invoices', recordId, JSON.stringify(value));
}

export function unsealJson<Value>(keys: Keys, recordId: string, sealed: string): Value {
  return JSON.parse(keys.unseal(recordId, sealed));
}

export function headingOf(keys: Keys, row: Pick<InvoiceRow, 'id' | 'sealedHeading'>): Heading {
  return unsealJson(keys, row.id, row.sealedHeading);
}

/** With no check of access. */
export function findInvoice(db: Database, id: string): Promise<InvoiceRow | undefined> {
  return db.selectFrom('invoices').selectAll().where('id', '=', id).executeTakeFirst();
}

export function requireInvoice(
  db: Database,
  viewer: Viewer,
  id: string,
): Promise<InvoiceRow & { entityName: string }> {
  return db
    .selectFrom('entities')
    .where(visibleTo(viewer))
    .innerJoin('invoices', 'invoices.entityId', 'entities.id')
    .selectAll('invoices')
    .select('entities.name as entityName')
    .where('invoices.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export function hashRequest(tx: Tx, request: unknown): string {
  return tx.keys.hash('requests', JSON.stringify(request));
}

/** For an id that is sent again with different details. */
export function alreadyDone(what: string): ApiError {
  return new ApiError('conflict', `${what} with different details. Check it before you try again.`);
}

export async function recordChange(
  tx: Tx,
  { id, firmId, entityId }: Pick<InvoiceRow, 'id' | 'firmId' | 'entityId'>,
  action: `invoice.${string}`,
  relatedId = entityId,
): Promise<void> {
  await audit(tx, { action, firmId, subjectId: id, relatedId });
  tx.notices.push({ event: { topic: 'invoices', entityId }, staffOf: firmId });
}
