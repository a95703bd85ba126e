import { isStaff } from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { createOne } from './create-entities';
import type { EntityRow } from './rows';
import { recordChange, updateEntity } from './save-entity';

type Entity = Pick<EntityRow, 'id' | 'firmId' | 'kind'>;
type Person = Pick<Row<'users'>, 'id' | 'firmId' | 'role' | 'name'>;

function requireBusiness(entity: Entity): void {
  if (entity.kind !== 'personal') return;
  throw new ApiError('conflict', 'Personal tax belongs to one person, and cannot be shared or taken away.');
}

/** Returns false if they were linked already. Both must belong to the same firm. */
export async function linkClient(tx: Tx, entity: Entity, client: Person): Promise<boolean> {
  requireBusiness(entity);
  if (isStaff(client.role)) {
    throw new ApiError('conflict', `${client.name} is a member of staff, and already sees every business.`);
  }
  const added = await tx.db
    .insertInto('entityClients')
    .values({ entityId: entity.id, userId: client.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!added) return false;
  await recordChange(tx, entity, 'entity.linked', client.id);
  tx.notices.push({ event: { topic: 'entities' }, userIds: [client.id] });
  return true;
}

/** A deleted account stays on record as the business's client until it is unlinked too. */
export async function unlinkClient(tx: Tx, entity: Entity, client: Row<'users'>): Promise<void> {
  requireBusiness(entity);
  const removed = await tx.db
    .deleteFrom(client.deletedAt ? 'formerClients' : 'entityClients')
    .where('entityId', '=', entity.id)
    .where('userId', '=', client.id)
    .returning('userId')
    .executeTakeFirst();
  if (!removed) return;
  await recordChange(tx, entity, 'entity.unlinked', client.id);
  tx.notices.push({ event: { topic: 'entities' }, userIds: [client.id] });
}

export async function assignAccountant(tx: Tx, entity: Entity, accountantId: string | null): Promise<void> {
  if (accountantId) {
    const person = await tx.db
      .selectFrom('users')
      .select('role')
      .where('id', '=', accountantId)
      .where('firmId', '=', entity.firmId)
      .where('leftAt', 'is', null)
      .executeTakeFirst();
    if (!person || !isStaff(person.role)) throw fieldError('accountantId', 'Choose a member of your staff.');
  }
  await tx.db.updateTable('entities').set({ accountantId }).where('id', '=', entity.id).execute();
  await recordChange(tx, entity, 'entity.assigned', accountantId ?? undefined);
}

export function createPersonalEntity(tx: Tx, owner: Person): Promise<EntityRow> {
  return createOne(tx, owner.firmId, { details: { kind: 'personal', name: owner.name }, ownerId: owner.id });
}

/** After a person's details change: renames their Personal entity, and tells those who see them listed. */
export async function followPersonChange(
  tx: Tx,
  person: Pick<Person, 'id' | 'firmId' | 'name'>,
): Promise<void> {
  const entities = tx.db.selectFrom('entities');
  const personal = await entities.selectAll().where('ownerId', '=', person.id).executeTakeFirst();
  if (personal) await updateEntity(tx, personal, { name: person.name });

  const theirEntityIds = entities
    .select('id')
    .where('accountantId', '=', person.id)
    .union(tx.db.selectFrom('entityClients').select('entityId as id').where('userId', '=', person.id));
  const viewers = await tx.db
    .selectFrom('entityClients')
    .select('userId')
    .distinct()
    .where('entityId', 'in', theirEntityIds)
    .execute();
  const userIds = viewers.map((viewer) => viewer.userId);
  tx.notices.push({ event: { topic: 'entities' }, staffOf: person.firmId, userIds });
}
