import { NO_SERVICES } from '@portal/domain';
import { type AuditEntry, auditAll } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import { insertAll } from '../../db/insert-all';
import { orderedId } from '../../db/ordered-id';
import { planFrom, type RegisterDueDates, type RegisterReading, saveFirstDeadlines } from '../obligations';
import { columnsFor, differences, type EntityFacts, type EntityRow } from './rows';
import { requireFreeNumbers } from './save-entity';

export type NewEntity = Pick<EntityFacts, 'name' | 'kind'> & Partial<EntityFacts>;

export const NOTHING_KNOWN: Omit<EntityFacts, 'name' | 'kind'> = {
  ...NO_SERVICES,
  companyNumber: null,
  utr: null,
  vatNumber: null,
  accountsOfficeReference: null,
  yearEnd: null,
  isPublic: false,
  incorporatedOn: null,
  lastAccountsTo: null,
  lastConfirmationOn: null,
  registerStatus: null,
};

/** The caller vouches that the people named are this firm's, and that each has the right role. */
export interface EntityToCreate {
  details: NewEntity;
  /** For a Personal entity. The owner is linked to it. */
  ownerId?: string | null;
  accountantId?: string | null;
  clientIds?: readonly string[];
  registerDueDates?: RegisterDueDates;
  registerReading?: RegisterReading | null;
}

function rowFor(tx: Tx, firmId: string, item: EntityToCreate): EntityRow {
  const { details, ownerId = null, accountantId = null, registerReading } = item;
  const id = orderedId();
  const blank = { ...NOTHING_KNOWN, name: details.name, kind: details.kind };
  return {
    id,
    firmId,
    ownerId,
    accountantId,
    registerReading: registerReading ? JSON.stringify(registerReading) : null,
    rollsOn: null,
    version: 1,
    obligationsRevision: 0,
    endedOn: null,
    erasedOn: null,
    createdAt: tx.now.toISOString(),
    ...columnsFor(tx.keys, id, { ...blank, ...differences(blank, details) }),
  };
}

function auditEntries({ id, firmId, accountantId }: EntityRow, clientIds: readonly string[]): AuditEntry[] {
  const about = { firmId, subjectId: id };
  return [
    { ...about, action: 'entity.added' },
    ...clientIds.map((relatedId): AuditEntry => ({ ...about, action: 'entity.linked', relatedId })),
    ...(accountantId ? [{ ...about, action: 'entity.assigned', relatedId: accountantId } as const] : []),
  ];
}

/**
 * Adds entities with their links and deadlines, in a few queries however many there are.
 * A company number in use is refused before anything is written.
 */
export async function createEntities(
  tx: Tx,
  firmId: string,
  items: readonly EntityToCreate[],
): Promise<EntityRow[]> {
  await requireFreeNumbers(
    tx,
    firmId,
    items.map(({ details }) => details),
  );
  const made = items.map((item) => {
    const { registerDueDates = {}, clientIds } = item;
    const plan = planFrom(rowFor(tx, firmId, item), [], tx.today, {
      haveFactsChanged: true,
      registerDueDates,
    });
    return { plan, row: { ...plan.entity, rollsOn: plan.rollsOn }, clientIds: [...new Set(clientIds)] };
  });
  const rows = made.map(({ row }) => row);
  const links = made.flatMap(({ row, clientIds }) =>
    (row.ownerId ? [row.ownerId] : clientIds).map((userId) => ({ entityId: row.id, userId })),
  );

  await insertAll(tx.db, 'entities', rows);
  await insertAll(tx.db, 'entityClients', links);
  await saveFirstDeadlines(
    tx,
    made.map(({ plan }) => plan),
  );
  await auditAll(
    tx,
    made.flatMap(({ row, clientIds }) => auditEntries(row, clientIds)),
  );

  const userIds = made.flatMap(({ clientIds }) => clientIds);
  if (rows.length > 0) tx.notices.push({ event: { topic: 'entities' }, staffOf: firmId, userIds });
  if (made.some(({ plan }) => plan.steps.length > 0))
    tx.notices.push({ event: { topic: 'obligations' }, staffOf: firmId });
  return rows;
}

export async function createOne(tx: Tx, firmId: string, item: EntityToCreate): Promise<EntityRow> {
  const [row] = await createEntities(tx, firmId, [item]);
  if (!row) throw new Error('No entity was created.');
  return row;
}

/** Adds a business with its deadlines. */
export function createEntity(
  tx: Tx,
  firmId: string,
  details: NewEntity,
  registerDueDates?: RegisterDueDates,
): Promise<EntityRow> {
  return createOne(tx, firmId, { details, registerDueDates });
}
