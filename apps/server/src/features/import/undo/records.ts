import type { Tx } from '../../../core/transaction';
import { insertAll } from '../../../db/insert-all';
import { type EntityFacts, type EntityRow, factsOf } from '../../entities';
import { WorkFinder } from './work-done';

/** The order of undoing: each step frees what the next one removes. */
export const STEPS = { changed: 1, business: 2, client: 3, staff: 4 } as const;

/** What an import added to an entity that was already here. */
export interface Additions {
  /** The facts as they were, which is empty, and the services. */
  before: Partial<EntityFacts>;
  linkIds: string[];
  isAssigned: boolean;
}

/** By entity id. One changes with the entity's facts, its people, its accountant and the amount of work on it. */
export async function fingerprints(
  { db, keys }: Tx,
  entities: readonly EntityRow[],
  work: readonly string[],
): Promise<Map<string, string>> {
  if (entities.length === 0) return new Map();
  const contacts = await db
    .selectFrom('entityClients')
    .innerJoin('users', 'users.id', 'entityClients.userId')
    .select(['entityId', 'email'])
    .where(
      'entityId',
      'in',
      entities.map(({ id }) => id),
    )
    .orderBy('email')
    .execute();
  return new Map(
    entities.map((entity) => {
      const { id, accountantId, endedOn } = entity;
      // Empty facts are left out, so that a release that adds one changes no fingerprint.
      const facts = Object.entries(factsOf(keys, entity))
        .filter(([, value]) => value)
        .sort();
      const emails = contacts.filter(({ entityId }) => entityId === id).map(({ email }) => email);
      const workCount = work.filter((entityId) => entityId === id).length;
      return [
        id,
        keys.hash('referenceIndex', JSON.stringify([id, facts, emails, accountantId, endedOn, workCount])),
      ];
    }),
  );
}

export async function findEntities({ db }: Tx, ids: readonly string[]): Promise<EntityRow[]> {
  return ids.length > 0 ? db.selectFrom('entities').selectAll().where('id', 'in', ids).execute() : [];
}

export async function recordImported(
  tx: Tx,
  importId: string,
  {
    created,
    changed,
    staffIds,
  }: { created: EntityRow[]; changed: Map<string, Additions>; staffIds: string[] },
): Promise<void> {
  const changedIds = [...changed.keys()];
  const work = changed.size > 0 ? await (await WorkFinder.open(tx.db)).onEntities(changedIds) : [];
  const prints = await fingerprints(tx, [...created, ...(await findEntities(tx, changedIds))], work);
  const record = (step: number, subjectId: string, additions?: Additions) =>
    ({
      importId,
      isKept: 0,
      step,
      subjectId,
      fingerprint: prints.get(subjectId) ?? '',
      additions: additions ? JSON.stringify(additions) : null,
    }) as const;

  await insertAll(tx.db, 'importedRecords', [
    ...created.map(({ id, ownerId }) => record(ownerId ? STEPS.client : STEPS.business, id)),
    ...staffIds.map((id) => record(STEPS.staff, id)),
  ]);
  if (changed.size === 0) return;
  // If two rows add to one entity, the first fingerprint stands. It no longer fits, so the entity is kept.
  await tx.db
    .insertInto('importedRecords')
    .values([...changed].map(([id, additions]) => record(STEPS.changed, id, additions)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
