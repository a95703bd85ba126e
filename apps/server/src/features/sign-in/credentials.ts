import type { User } from '@portal/contract';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { cancelLinks } from './one-time-links';

export const USER_COLUMNS = ['id', 'firmId', 'role', 'name', 'email', 'createdAt'] as const;

/** The address must be in lower case, as the contract leaves it. */
export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom('users').select(USER_COLUMNS).where('email', '=', email).executeTakeFirst();
}

export async function findPasswordHash(db: Database, email: string): Promise<string | null> {
  const row = await db
    .selectFrom('credentials')
    .innerJoin('users', 'users.id', 'credentials.userId')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.passwordHash ?? null;
}

type Member = Pick<User, 'id' | 'firmId' | 'email'>;

/** Joining cancels the invitation, which would otherwise still let its holder choose the password. */
export async function markJoined(tx: Tx, user: Member): Promise<void> {
  const isNew = await tx.db
    .insertInto('credentials')
    .values({ userId: user.id, passwordHash: null, joinedAt: tx.now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!isNew) return;
  await cancelLinks(tx, user.email, 'invitation');
  await audit(tx, { action: 'person.joined', firmId: user.firmId, actorId: user.id, subjectId: user.id });
  tx.notices.push({ event: { topic: 'people' }, staffOf: user.firmId });
}

export async function setPassword(tx: Tx, user: Member, passwordHash: string): Promise<void> {
  await markJoined(tx, user);
  await tx.db.updateTable('credentials').set({ passwordHash }).where('userId', '=', user.id).execute();
  await audit(tx, { action: 'password.set', firmId: user.firmId, actorId: user.id, subjectId: user.id });
}

export async function removeCredentials(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('credentials').where('userId', '=', userId).execute();
}
