import { randomUUID } from 'node:crypto';
import type { Person, User } from '@portal/contract';
import { audit, auditAll } from '../../core/audit';
import { ApiError, fieldError } from '../../core/errors';
import { fold } from '../../core/search';
import type { Tx } from '../../core/transaction';
import { createPersonalEntity, type EntityRow, followPersonChange } from '../entities';
import { cancelLinks, findUserByEmail, setPassword } from '../sign-in';

type Details = Pick<User, 'name' | 'email'>;

export interface NewUser extends Details, Pick<User, 'role'> {
  /** From `hashPassword`. With one, the person has already joined. */
  passwordHash?: string;
}

function columnsFor({ name, email }: Details): Details & { sortName: string; searchText: string } {
  return { name, email, sortName: fold(name), searchText: fold(`${name} ${email}`) };
}

async function requireFreeEmail(tx: Tx, firmId: string, email: string): Promise<void> {
  const holder = await findUserByEmail(tx.db, email);
  if (!holder) return;
  const who = holder.firmId === firmId ? holder.name : 'Someone else';
  throw fieldError('email', `${who} already has this e-mail address.`, 'conflict');
}

/** Adds a person and, for a client, their Personal entity. Sends no invitation. */
export async function createUser(
  tx: Tx,
  firmId: string,
  { name, role, passwordHash, ...details }: NewUser,
): Promise<{ user: User; personalEntity: EntityRow | null }> {
  const email = details.email.toLowerCase();
  await requireFreeEmail(tx, firmId, email);
  const user: User = { id: randomUUID(), firmId, role, name, email, createdAt: tx.now.toISOString() };
  await tx.db
    .insertInto('users')
    .values({ ...user, ...columnsFor(user) })
    .execute();
  await audit(tx, { action: 'person.added', firmId, subjectId: user.id });
  tx.notices.push({ event: { topic: 'people' }, staffOf: firmId });

  if (passwordHash) await setPassword(tx, user, passwordHash);
  return { user, personalEntity: role === 'client' ? await createPersonalEntity(tx, user) : null };
}

export type ImportedPerson = Pick<User, 'id' | 'role' | 'name' | 'email'>;

/** Adds people whose addresses are known to be free. The caller makes the clients' Personal entities. */
export async function addUninvited(tx: Tx, firmId: string, people: readonly ImportedPerson[]): Promise<void> {
  if (people.length === 0) return;
  const shared = { firmId, invitation: 'held', createdAt: tx.now.toISOString() } as const;
  await tx.db
    .insertInto('users')
    .values(people.map((person) => ({ id: person.id, role: person.role, ...columnsFor(person), ...shared })))
    .execute();
  await auditAll(
    tx,
    people.map(({ id }) => ({ action: 'person.added', firmId, subjectId: id })),
  );
}

/** Only for people whom no record names. */
export async function removeUninvited(tx: Tx, firmId: string, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db.deleteFrom('users').where('id', 'in', userIds).execute();
  await auditAll(
    tx,
    userIds.map((subjectId) => ({ action: 'person.removed', firmId, subjectId })),
  );
}

export async function updateUser(tx: Tx, before: Person, changes: Partial<Details>): Promise<Person> {
  if (before.isDeleted) throw new ApiError('conflict', `${before.name} has deleted their account.`);
  const person = { ...before, name: changes.name ?? before.name, email: changes.email ?? before.email };
  if (person.name === before.name && person.email === before.email) return before;

  if (person.email !== before.email) {
    if (before.hasJoined) {
      const message = `${before.name} already signs in with their address, so it cannot be changed here. If they have lost it, choose Restore access.`;
      throw fieldError('email', message, 'conflict');
    }
    await requireFreeEmail(tx, person.firmId, person.email);
    await cancelLinks(tx, before.email);
  }
  await saveDetails(tx, person);
  return person;
}

/** Stores a new name or address that has been checked. */
export async function saveDetails(tx: Tx, person: User): Promise<void> {
  await tx.db.updateTable('users').set(columnsFor(person)).where('id', '=', person.id).execute();
  await audit(tx, { action: 'person.changed', firmId: person.firmId, subjectId: person.id });
  tx.notices.push({ event: { topic: 'people' }, staffOf: person.firmId, userIds: [person.id] });
  await followPersonChange(tx, person);
}
