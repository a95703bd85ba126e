import { bearsOnDeadlines } from '@portal/domain';
import { type AuditEntry, audit } from '../../core/audit';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { formerAccountsOf, type RegisterDueDates, type RegisterReading, syncSeries } from '../obligations';
import { columnsFor, differences, type EntityFacts, type EntityRow, factsOf } from './rows';

export async function recordChange(
  tx: Tx,
  entity: Pick<EntityRow, 'id' | 'firmId'>,
  action: AuditEntry['action'],
  relatedId?: string,
): Promise<void> {
  await audit(tx, { action, firmId: entity.firmId, subjectId: entity.id, relatedId });
  tx.notices.push({ event: { topic: 'entities', entityId: entity.id }, staffOf: entity.firmId });
}

/** Refuses company numbers that the firm's entities already have. */
export async function requireFreeNumbers(
  { db }: Pick<Tx, 'db'>,
  firmId: string,
  facts: readonly Partial<EntityFacts>[],
): Promise<void> {
  const numbers = facts.flatMap(({ companyNumber }) => companyNumber ?? []);
  if (numbers.length === 0) return;
  const holder = await db
    .selectFrom('entities')
    .select('name')
    .where('firmId', '=', firmId)
    .where('companyNumber', 'in', numbers)
    .executeTakeFirst();
  if (holder)
    throw fieldError('companyNumber', `${holder.name} already has this company number.`, 'conflict');
}

/** Changes the facts that are given, and moves the deadlines to match. Writes nothing if nothing differs. */
export async function updateEntity(
  tx: Tx,
  before: EntityRow,
  changes: Partial<EntityFacts>,
  registerDueDates?: RegisterDueDates,
): Promise<{ entity: EntityRow; hasChanged: boolean }> {
  const facts = factsOf(tx.keys, before);
  const edits = differences(facts, changes);
  let entity = before;

  if (Object.keys(edits).length > 0) {
    await requireFreeNumbers(tx, before.firmId, [edits]);
    const columns = {
      ...columnsFor(tx.keys, before.id, { ...facts, ...edits }),
      version: before.version + 1,
    };
    await tx.db.updateTable('entities').set(columns).where('id', '=', before.id).execute();
    await recordChange(tx, before, 'entity.changed');
    entity = { ...before, ...columns };
  }

  const movesDeadlines = registerDueDates || bearsOnDeadlines(edits);
  const movedCount = movesDeadlines
    ? await syncSeries(tx, entity, {
        haveFactsChanged: true,
        registerDueDates,
        formerAccounts: formerAccountsOf(before),
      })
    : 0;
  return { entity, hasChanged: entity !== before || movedCount > 0 };
}

/** Kept so that a later import can tell what staff changed from what the register did. */
export async function keepRegisterReading(
  tx: Tx,
  entity: EntityRow,
  reading: RegisterReading,
): Promise<void> {
  const registerReading = JSON.stringify(reading);
  if (registerReading === entity.registerReading) return;
  await tx.db.updateTable('entities').set({ registerReading }).where('id', '=', entity.id).execute();
}
