import type { Obligation } from '@portal/contract';
import { type CalendarDate, type ObligationStatus, statusOn } from '@portal/domain';
import { type AuditEntry, audit, auditAll } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import { insertAll } from '../../db/insert-all';
import { orderedId } from '../../db/ordered-id';
import type { Database, Row } from '../../db/schema';
import { followInbox } from './follow-inbox';

export type ObligationRow = Row<'obligations'>;
export type Owner = Pick<Row<'entities'>, 'id' | 'firmId'>;

export function toObligation(row: ObligationRow, today: CalendarDate, documentIds: string[]): Obligation {
  return {
    id: row.id,
    entityId: row.entityId,
    type: row.type,
    action: row.action,
    rule: row.rule,
    periodLabel: row.periodLabel,
    periodEnd: row.periodEnd,
    dueDate: row.dueDate,
    dateSource: row.dateSource,
    status: statusOn(today, row),
    doneOn: row.doneOn,
    note: row.note,
    documentIds,
    version: row.version,
    updatedAt: row.updatedAt,
  };
}

export async function recordChange(
  tx: Tx,
  entity: Owner,
  obligationId: string,
  action: AuditEntry['action'],
): Promise<void> {
  await audit(tx, { action, firmId: entity.firmId, subjectId: obligationId, relatedId: entity.id });
  tx.notices.push({ event: { topic: 'obligations', entityId: entity.id }, staffOf: entity.firmId });
}

function storedStatus(
  tx: Tx,
  { doneOn, dueDate }: Pick<ObligationRow, 'doneOn' | 'dueDate'>,
): ObligationStatus {
  return statusOn(tx.today, { status: doneOn ? 'done' : 'pending', dueDate });
}

export type NewObligationRow = Omit<
  ObligationRow,
  'id' | 'entityId' | 'status' | 'stage' | 'madeUpTo' | 'version' | 'createdOn' | 'updatedAt' | 'deletedAt'
>;

export function newRow(tx: Tx, entityId: string, fields: NewObligationRow): ObligationRow {
  return {
    id: orderedId(),
    entityId,
    status: storedStatus(tx, fields),
    stage: 'not_started',
    madeUpTo: null,
    version: 1,
    createdOn: tx.today,
    updatedAt: tx.now.toISOString(),
    deletedAt: null,
    ...fields,
  };
}

/** For any number of entities, in a few queries. */
export async function insertRows(
  tx: Tx,
  added: readonly { row: ObligationRow; firmId: string }[],
): Promise<void> {
  await insertAll(
    tx.db,
    'obligations',
    added.map(({ row }) => row),
  );
  await auditAll(
    tx,
    added.map(({ row, firmId }) => ({
      action: 'obligation.added',
      firmId,
      subjectId: row.id,
      relatedId: row.entityId,
    })),
  );
  for (const [entityId, staffOf] of new Map(added.map(({ row, firmId }) => [row.entityId, firmId]))) {
    tx.notices.push({ event: { topic: 'obligations', entityId }, staffOf });
  }
}

export function insertObligations(
  tx: Tx,
  { id, firmId }: Owner,
  rows: readonly NewObligationRow[],
): Promise<void> {
  return insertRows(
    tx,
    rows.map((fields) => ({ row: newRow(tx, id, fields), firmId })),
  );
}

/** Every edit goes through here, so the stored status and the version always follow it. */
export async function updateRow(
  tx: Tx,
  entity: Owner,
  row: ObligationRow,
  changes: Partial<ObligationRow>,
  action: AuditEntry['action'],
): Promise<ObligationRow> {
  const columns = {
    ...changes,
    status: storedStatus(tx, { ...row, ...changes }),
    version: row.version + 1,
    updatedAt: tx.now.toISOString(),
  };
  await tx.db.updateTable('obligations').set(columns).where('id', '=', row.id).execute();
  await recordChange(tx, entity, row.id, action);
  const updated = { ...row, ...columns };
  await followInbox(tx, row, updated);
  return updated;
}

export function findRow(db: Database, id: string): Promise<ObligationRow | undefined> {
  return db
    .selectFrom('obligations')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}
