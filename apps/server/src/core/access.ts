import { isStaff, type Role } from '@portal/domain';
import { type Expression, type ExpressionBuilder, type SqlBool, sql } from 'kysely';
import { compileOnce } from '../db/compile-once';
import type { Database, Row, Schema } from '../db/schema';
import { ApiError, notFound } from './errors';

/** Who is asking, as the database has it now. */
export interface Caller {
  sessionId: string;
  userId: string;
  firmId: string;
  role: Role;
}

const selectCaller = compileOnce((db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'users.firmId',
      'users.role',
      'sessions.mustEnrol',
    ])
    .where('sessions.id', '=', sessionId),
);

/** Undefined once the session has ended. */
export async function findSession(
  db: Database,
  sessionId: string,
): Promise<(Caller & Pick<Row<'sessions'>, 'mustEnrol'>) | undefined> {
  return (await selectCaller(db, sessionId))[0];
}

/** Undefined once the session has ended, and while all that it may do is set up two-factor sign-in. */
export async function findCaller(db: Database, sessionId: string): Promise<Caller | undefined> {
  const session = await findSession(db, sessionId);
  return session?.mustEnrol ? undefined : session;
}

/** Those of these sessions for which `findCaller` would find someone. */
export async function standingSessionIds(db: Database, sessionIds: readonly string[]): Promise<Set<string>> {
  const standing = db.selectFrom('sessions').select('id').where('mustEnrol', '=', 0);
  return new Set((await standing.where('id', 'in', sessionIds).execute()).map(({ id }) => id));
}

/** Of a row of `users`. The role is written out, or the partial index of staff could not be used. */
export const IS_STAFF = sql<SqlBool>`role <> 'client'`;

type Viewer = Pick<Caller, 'userId' | 'firmId' | 'role'>;
type EntityFilter = (eb: ExpressionBuilder<Schema, 'entities'>) => Expression<SqlBool>;

/** The access rule: staff see their firm's entities, and a client those that they are linked to. */
export function visibleTo({ userId, firmId, role }: Viewer): EntityFilter {
  return (eb) => {
    const isInFirm = eb('entities.firmId', '=', firmId);
    if (isStaff(role)) return isInFirm;
    const linked = eb.selectFrom('entityClients').select('entityId').where('userId', '=', userId);
    return eb('entities.id', 'in', linked).and(isInFirm);
  };
}

export async function requireEntity(
  db: Database,
  viewer: Viewer,
  entityId: string,
): Promise<Row<'entities'>> {
  return db
    .selectFrom('entities')
    .selectAll()
    .where('id', '=', entityId)
    .where(visibleTo(viewer))
    .executeTakeFirstOrThrow(notFound);
}

export async function requirePerson(db: Database, firmId: string, userId: string): Promise<Row<'users'>> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('firmId', '=', firmId)
    .executeTakeFirstOrThrow(notFound);
}

/** For work that has no place once an engagement is over, such as a new deadline. */
export function requireEngaged(entity: Row<'entities'>): Row<'entities'> {
  if (!entity.endedOn) return entity;
  throw new ApiError('conflict', `The engagement with ${entity.name} has ended. An admin can resume it.`);
}

/** Nothing new is filed under an entity whose records were deleted, since nothing would delete it in turn. */
export function requireNotErased(entity: Row<'entities'>): Row<'entities'> {
  if (!entity.erasedOn) return entity;
  throw new ApiError('conflict', 'This client’s records have been deleted, so nothing can be added to them.');
}
