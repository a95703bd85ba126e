import { type CalendarDate, ERASED_NAME } from '@portal/domain';
import { auditAll } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import { NOTHING_KNOWN } from './create-entities';
import { columnsFor, type EntityRow } from './rows';
import { recordChange } from './save-entity';

async function update(tx: Tx, entity: EntityRow, columns: Partial<EntityRow>): Promise<EntityRow> {
  await tx.db.updateTable('entities').set(columns).where('id', '=', entity.id).execute();
  return { ...entity, ...columns };
}

/** Null resumes the engagement. */
export async function setEndedOn(
  tx: Tx,
  entity: EntityRow,
  endedOn: CalendarDate | null,
): Promise<EntityRow> {
  await recordChange(tx, entity, endedOn ? 'entity.ended' : 'entity.resumed');
  return update(tx, entity, { endedOn, erasedOn: null });
}

/** Gives all of one accountant's entities to another, or to nobody. Resolves to how many are still engaged. */
export async function reassignEntities(
  tx: Tx,
  { id, firmId }: { id: string; firmId: string },
  accountantId: string | null,
): Promise<number> {
  const rows = await tx.db
    .updateTable('entities')
    .set({ accountantId })
    .where('accountantId', '=', id)
    .returning(['id', 'endedOn'])
    .execute();
  const about = { action: 'entity.assigned', firmId, relatedId: accountantId ?? undefined } as const;
  await auditAll(
    tx,
    rows.map((row) => ({ ...about, subjectId: row.id })),
  );
  // One event for the lot, since there may be thousands.
  if (rows.length > 0) tx.notices.push({ event: { topic: 'entities' }, everyoneOf: firmId });
  return rows.filter((row) => !row.endedOn).length;
}

/** Takes every entity from a deleted account, Personal included. Resolves to their ids. */
export async function dropLinksOf(tx: Tx, { id, firmId }: { id: string; firmId: string }): Promise<string[]> {
  const links = await tx.db
    .deleteFrom('entityClients')
    .where('userId', '=', id)
    .returning('entityId')
    .execute();
  for (const { entityId } of links)
    tx.notices.push({ event: { topic: 'entities', entityId }, staffOf: firmId });
  return links.map((link) => link.entityId);
}

/** Leaves its name and kind. A Personal entity stays with its owner, who may need it for their ID. */
export async function eraseEntity(tx: Tx, entity: EntityRow): Promise<EntityRow> {
  await recordChange(tx, entity, 'entity.erased');
  if (!entity.ownerId) {
    const links = tx.db.deleteFrom('entityClients').where('entityId', '=', entity.id).returning('userId');
    const userIds = (await links.execute()).map((link) => link.userId);
    tx.notices.push({ event: { topic: 'entities' }, userIds });
  }
  return update(tx, entity, {
    ...columnsFor(tx.keys, entity.id, { ...NOTHING_KNOWN, name: entity.name, kind: entity.kind }),
    registerReading: null,
    rollsOn: null,
    accountantId: null,
    erasedOn: tx.today,
    version: entity.version + 1,
  });
}

export async function anonymiseEntity(tx: Tx, entity: EntityRow): Promise<void> {
  await recordChange(tx, entity, 'entity.anonymised');
  await update(tx, entity, { name: ERASED_NAME, sortName: '', searchText: '' });
}
