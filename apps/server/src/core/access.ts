import { isStaff, type Role } from '@portal/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { compileOnce } from '../db/compile-once';
import type { Database, Row, Schema } from '../db/schema';
import { notFound } from './errors';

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
    .select(['sessions.id as sessionId', 'sessions.userId', 'users.firmId', 'users.role'])
    .where('sessions.id', '=', sessionId),
);

/** Undefined once the session has ended. */
export async function findCaller(db: Database, sessionId: string): Promise<Caller | undefined> {
  return (await selectCaller(db, sessionId))[0];
}

type Viewer = Pick<Caller, 'userId' | 'firmId' | 'role'>;
type EntityFilter = (eb: ExpressionBuilder<Schema, 'entities'>) => Expression<SqlBool>;

/** The access rule: staff see their firm's entities, and a client those that they are linked to. */
export function visibleTo({ userId, firmId, role }: Viewer): EntityFilter {
  return (eb) => {
    const isInFirm = eb('entities.firmId', '=', firmId);
    if (isStaff(role)) return isInFirm;
    const linked = eb.selectFrom('entityClients').select('entityId').where('userId', '=', userId);
    return isInFirm.and('entities.id', 'in', linked);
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
