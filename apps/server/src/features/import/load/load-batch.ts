import type { Tx } from '../../../core/transaction';
import {
  assignAccountant,
  createEntities,
  type EntityToCreate,
  factsOf,
  linkClient,
  updateEntity,
} from '../../entities';
import { addUninvited } from '../../people';
import type { ClientRow } from '../read/client';
import { saveCompany } from '../save-company';
import { type Additions, recordImported } from '../undo/records';
import { type KnownEntity, loadDirectory } from './directory';
import { FILINGS } from './fill-in';
import { type Plan, Planner, type StaffChoices } from './plan';

/** Rows are planned in fixed batches, so that the outcome never depends on the machine's speed. */
export const BATCH_ROWS = 16;

export type LoadedPlan = Plan & { entityId?: string };

export function inBatches(rows: readonly ClientRow[]): ClientRow[][] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    rows.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS),
  );
}

function entityFor({ row: { client }, facts, linkIds, accountantId }: Plan): EntityToCreate[] {
  if (!client || !facts) return [];
  if (facts.kind === 'personal') return [{ details: facts, ownerId: linkIds[0], accountantId }];
  const register = { registerDueDates: client.dueDates, registerReading: client.company };
  return [{ details: facts, clientIds: linkIds, accountantId, ...register }];
}

/** Resolves to what undoing would take back, which leaves out what the register said and any filing. */
async function change(tx: Tx, plan: Plan, { row, facts }: KnownEntity): Promise<Additions | null> {
  const {
    row: { client },
    changes,
    linkIds,
    accountantId,
  } = plan;
  const hasAdditions = Object.keys(changes).length > 0 || linkIds.length > 0 || accountantId !== null;
  let entity = row;
  if (client?.isFromRegister && client.company) {
    const saved = await saveCompany(tx, row, client.company);
    entity = saved.entity;
    plan.outcome = saved.hasChanged || hasAdditions ? 'updated' : 'unchanged';
  }
  if (!hasAdditions) return null;

  plan.facts = factsOf(tx.keys, (await updateEntity(tx, entity, changes)).entity);
  for (const person of plan.contacts) {
    if (linkIds.includes(person.id)) await linkClient(tx, entity, { ...person, firmId: row.firmId });
  }
  if (accountantId) await assignAccountant(tx, entity, accountantId);
  const before = Object.entries(facts).filter(([fact]) => fact in changes && !FILINGS.includes(fact));
  return { before: Object.fromEntries(before), linkIds, isAssigned: accountantId !== null };
}

/** Loads up to BATCH_ROWS rows, and notes what undoing them needs. Loading a row twice changes nothing. */
export async function loadBatch(
  tx: Tx,
  { id: importId, firmId }: { id: string; firmId: string },
  rows: readonly ClientRow[],
  choices: StaffChoices,
): Promise<LoadedPlan[]> {
  tx.isQuiet = true;
  const directory = await loadDirectory(
    tx,
    firmId,
    rows.flatMap(({ client }) => client ?? []),
  );
  const planner = new Planner(directory, choices);
  const plans: LoadedPlan[] = rows.map((row) => planner.plan(row));

  const people = plans.flatMap(({ newPeople }) => newPeople);
  await addUninvited(tx, firmId, people);
  const added = plans.filter(({ outcome }) => outcome === 'added');
  const items = added.flatMap(entityFor);
  for (const { id, name, role, utr } of people) {
    if (role !== 'client' || items.some(({ ownerId }) => ownerId === id)) continue;
    items.push({ details: { kind: 'personal', name, utr }, ownerId: id });
  }
  const personalUtrs = new Map(
    plans.flatMap((plan) => plan.personalUtrs.map(({ ownerId, utr }) => [ownerId, utr])),
  );
  for (const item of items) {
    if (!item.ownerId || !personalUtrs.has(item.ownerId)) continue;
    item.details = { ...item.details, utr: personalUtrs.get(item.ownerId) };
    personalUtrs.delete(item.ownerId);
  }
  const created = await createEntities(tx, firmId, items);
  for (const [index, plan] of added.entries()) plan.entityId = created[index]?.id;

  const changed = new Map<string, Additions>();
  for (const plan of plans) {
    if (!plan.known) continue;
    plan.entityId = plan.known.row.id;
    const additions = await change(tx, plan, plan.known);
    if (additions) changed.set(plan.entityId, additions);
  }
  for (const [ownerId, utr] of personalUtrs) {
    const personal = await tx.db
      .selectFrom('entities')
      .selectAll()
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow();
    await updateEntity(tx, personal, { utr });
    const earlier = changed.get(personal.id) ?? { before: {}, linkIds: [], isAssigned: false };
    changed.set(personal.id, { ...earlier, before: { ...earlier.before, utr: null } });
  }
  const staffIds = people.filter(({ role }) => role !== 'client').map(({ id }) => id);
  await recordImported(tx, importId, { created, changed, staffIds });
  return plans;
}
