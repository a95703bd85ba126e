import type { Tx } from '../../../core/transaction';
import type { Row } from '../../../db/schema';
import { assignAccountant, type EntityRow, removeEntities, removeLinks, updateEntity } from '../../entities';
import { removeUninvited } from '../../people';
import { type Additions, findEntities, fingerprints, STEPS } from './records';
import { WorkFinder } from './work-done';

type Import = Pick<Row<'imports'>, 'id' | 'firmId'>;
type ImportedRecord = Row<'importedRecords'>;

/** Of these people, those who have never been invited, and whom no record names. */
async function unusedPeople({ db }: Tx, finder: WorkFinder, userIds: readonly string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  // Filtered here and not in SQL, where SQLite would start from every held invitation or every business.
  const people = await db
    .selectFrom('users')
    .select(['id', 'invitation', 'leftAt'])
    .where('id', 'in', userIds)
    .execute();
  const links = await db
    .selectFrom('entityClients')
    .innerJoin('entities', 'entities.id', 'entityClients.entityId')
    .select(['userId', 'ownerId'])
    .where('userId', 'in', userIds)
    .execute();
  const named = new Set([
    ...links.filter(({ ownerId }) => !ownerId).map(({ userId }) => userId),
    ...(await finder.mentions('users', userIds)),
  ]);
  return people
    .filter(({ id, invitation, leftAt }) => invitation === 'held' && !leftAt && !named.has(id))
    .map(({ id }) => id);
}

/** The entities with a contact whom this import added, and who has since been invited or signed in. */
async function withInvitedContacts({ db }: Tx, importId: string, entityIds: string[]): Promise<string[]> {
  const links = await db
    .selectFrom('entityClients')
    .innerJoin('users', 'users.id', 'entityClients.userId')
    .innerJoin('entities as personal', 'personal.ownerId', 'users.id')
    .leftJoin('credentials', 'credentials.userId', 'users.id')
    .select('entityId')
    .where('entityId', 'in', entityIds)
    .where((eb) =>
      eb.or([eb('invitation', 'is', null), eb('invitation', '=', 'queued'), eb('joinedAt', 'is not', null)]),
    )
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('importedRecords')
          .select('subjectId')
          .where((record) => record.and({ importId, isKept: 0, step: STEPS.client }))
          .whereRef('subjectId', '=', 'personal.id'),
      ),
    )
    .execute();
  return links.map(({ entityId }) => entityId);
}

async function takeBack(
  tx: Tx,
  entity: EntityRow,
  { before, linkIds, isAssigned }: Additions,
): Promise<void> {
  await updateEntity(tx, entity, before);
  await removeLinks(tx, entity, linkIds);
  if (isAssigned) await assignAccountant(tx, entity, null);
}

/** Resolves to the ids of the records that were undone. All are of one step. */
async function undoRecords(
  tx: Tx,
  { id, firmId }: Import,
  step: number,
  records: ImportedRecord[],
): Promise<string[]> {
  const finder = await WorkFinder.open(tx.db);
  const ids = records.map(({ subjectId }) => subjectId);
  if (step === STEPS.staff) {
    const unused = await unusedPeople(tx, finder, ids);
    await removeUninvited(tx, firmId, unused);
    return unused;
  }

  const entities = await findEntities(tx, ids);
  const prints = await fingerprints(tx, entities, await finder.onEntities(ids));
  const invited = step === STEPS.client ? [] : await withInvitedContacts(tx, id, ids);
  const recordOf = (entity: EntityRow): ImportedRecord | undefined =>
    records.find(({ subjectId }) => subjectId === entity.id);
  let untouched = entities.filter(
    (entity) => recordOf(entity)?.fingerprint === prints.get(entity.id) && !invited.includes(entity.id),
  );

  if (step === STEPS.changed) {
    for (const entity of untouched) await takeBack(tx, entity, JSON.parse(recordOf(entity)?.additions ?? ''));
  } else {
    const ownerIds = await unusedPeople(
      tx,
      finder,
      untouched.flatMap(({ ownerId }) => ownerId ?? []),
    );
    untouched = untouched.filter(({ ownerId }) => !ownerId || ownerIds.includes(ownerId));
    await removeEntities(tx, untouched);
    await removeUninvited(tx, firmId, ownerIds);
  }
  return untouched.map((entity) => entity.id);
}

/** Undoes the next few records, and marks those that have been worked on as kept. Resolves to how many it saw to. */
export async function undoBatch(tx: Tx, target: Import, limit: number): Promise<number> {
  tx.isQuiet = true;
  const pending = { importId: target.id, isKept: 0 } as const;
  const next = await tx.db
    .selectFrom('importedRecords')
    .selectAll()
    .where((eb) => eb.and(pending))
    .orderBy('step')
    .limit(limit)
    .execute();
  const step = next[0]?.step;
  if (step === undefined) return 0;
  const records = next.filter((record) => record.step === step);
  const undoneIds = await undoRecords(tx, target, step, records);

  if (undoneIds.length > 0) {
    await tx.db
      .deleteFrom('importedRecords')
      .where((eb) => eb.and({ ...pending, step }))
      .where('subjectId', 'in', undoneIds)
      .execute();
  }
  await tx.db
    .updateTable('importedRecords')
    .set({ isKept: 1 })
    .where((eb) => eb.and({ ...pending, step }))
    .where(
      'subjectId',
      'in',
      records.map(({ subjectId }) => subjectId),
    )
    .execute();
  return records.length;
}
