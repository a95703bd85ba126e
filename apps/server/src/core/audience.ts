import type { NotificationChannel, NotificationKind } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Schema } from '../db/schema';

/**
 * Those who may be written to: they have not left, and have joined or hold an invitation that still works.
 * An invitation lasts a week, so someone who was told of a request counts for as long as it lacks anything.
 */
export function reachablePeople(db: Database, now: Date): SelectQueryBuilder<Schema, 'users', object> {
  return db
    .selectFrom('users')
    .where('users.leftAt', 'is', null)
    .where((eb) => {
      const joined = eb.selectFrom('credentials').select('userId').whereRef('userId', '=', 'users.id');
      const invited = eb
        .selectFrom('oneTimeLinks')
        .select('purpose')
        .whereRef('oneTimeLinks.email', '=', 'users.email')
        .where('purpose', '=', 'invitation')
        .where('expiresAt', '>', now.toISOString());
      const chased = eb
        .selectFrom('chasingEvents')
        .innerJoin('requests', 'requests.obligationId', 'chasingEvents.obligationId')
        .innerJoin('obligations', 'obligations.id', 'requests.obligationId')
        .select('requests.id')
        .whereRef('chasingEvents.personId', '=', 'users.id')
        .where('chasingEvents.type', '=', 'request_notice')
        .where('chasingEvents.problem', 'is', null)
        .where('requests.missingCount', '>', 0)
        .where('requests.withdrawnAt', 'is', null)
        .where('obligations.doneOn', 'is', null)
        .where('obligations.deletedAt', 'is', null);
      return eb.or([eb.exists(joined), eb.exists(invited), eb.exists(chased)]);
    });
}

export async function clientsOf(db: Database, entityId: string): Promise<string[]> {
  const links = await db
    .selectFrom('entityClients')
    .select('userId')
    .where('entityId', '=', entityId)
    .execute();
  return links.map(({ userId }) => userId);
}

async function accountantsElseAdmins(
  db: Database,
  now: Date,
  entityIds: SelectQueryBuilder<Schema, 'entities', object>,
): Promise<string[]> {
  const people = reachablePeople(db, now).select('users.id');
  const accountants = await people
    .where('users.id', 'in', entityIds.select('accountantId').$castTo<{ id: string }>())
    .execute();
  const admins = people.where('role', '=', 'admin').where('users.firmId', 'in', entityIds.select('firmId'));
  return (accountants.length > 0 ? accountants : await admins.execute()).map(({ id }) => id);
}

/** The entity's accountant, or else the admins. */
export function staffFor(db: Database, now: Date, entityId: string): Promise<string[]> {
  return accountantsElseAdmins(db, now, db.selectFrom('entities').where('entities.id', '=', entityId));
}

/** The accountants of a client's entities, or else the admins. */
export function staffForClient(db: Database, now: Date, userId: string): Promise<string[]> {
  const linked = db.selectFrom('entityClients').select('entityId').where('userId', '=', userId);
  return accountantsElseAdmins(db, now, db.selectFrom('entities').where('entities.id', 'in', linked));
}

export async function mutedKinds(
  db: Database,
  userId: string,
  channel: NotificationChannel,
): Promise<NotificationKind[]> {
  const rows = await db
    .selectFrom('notificationMutes')
    .select('kind')
    .where('userId', '=', userId)
    .where('channel', '=', channel)
    .execute();
  return rows.map(({ kind }) => kind);
}

export async function wantsMail(
  { db, now }: { db: Database; now: Date },
  userId: string,
  kind: NotificationKind,
): Promise<boolean> {
  const person = await reachablePeople(db, now).select('id').where('id', '=', userId).executeTakeFirst();
  return Boolean(person) && !(await mutedKinds(db, userId, 'email')).includes(kind);
}
