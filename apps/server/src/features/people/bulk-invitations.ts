import type { OutputOf, User } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../core/access';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { mailJob } from '../../core/mail';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Schema } from '../../db/schema';
import { requireMailer, sendInvitation, USER_COLUMNS } from '../sign-in';

/** Mail goes out in order, so this is the most that a sign-in link ever waits behind. */
const AT_A_TIME = 20;

/** Imported clients who have neither joined nor left, and for whom the firm still acts. */
function invitable(db: Database): SelectQueryBuilder<Schema, 'users', object> {
  return db
    .selectFrom('users')
    .where('invitation', 'is not', null)
    .where('role', '=', 'client')
    .where('leftAt', 'is', null)
    .where((eb) => {
      const joined = eb.selectFrom('credentials').select('userId').whereRef('userId', '=', 'users.id');
      const theirs = eb
        .selectFrom('entityClients')
        .innerJoin('entities', 'entities.id', 'entityClients.entityId')
        .select('entityId')
        .whereRef('userId', '=', 'users.id');
      const engaged = theirs.where('endedOn', 'is', null);
      // Everyone has a Personal entity, so a bare one does not show that the firm acts for them.
      const isActedFor = eb.or([
        eb.exists(
          engaged.where((entity) => entity.or([entity('ownerId', 'is', null), entity('services', '!=', '')])),
        ),
        eb.not(eb.exists(theirs.where('endedOn', 'is not', null))),
      ]);
      return eb.and([eb.not(eb.exists(joined)), isActedFor]);
    });
}

export async function countUninvited(db: Database, firmId: string): Promise<OutputOf<'countUninvited'>> {
  const groups = await invitable(db)
    .select((eb) => ['invitation', eb.fn.countAll().as('count')])
    .where('firmId', '=', firmId)
    .groupBy('invitation')
    .execute();
  const count = (state: string): number => Number(groups.find((row) => row.invitation === state)?.count ?? 0);
  return { uninvited: count('held'), queued: count('queued') };
}

export async function invite(
  tx: Tx,
  deps: Dependencies,
  person: User,
): Promise<{ link: string; isMailed: boolean }> {
  await tx.db.updateTable('users').set({ invitation: null }).where('id', '=', person.id).execute();
  tx.notices.push({ event: { topic: 'people' }, staffOf: person.firmId });
  return sendInvitation(tx, deps, person);
}

export function queueInvitations(deps: Dependencies, caller: Caller, shownCount: number): Promise<void> {
  const { firmId } = caller;
  requireMailer(deps);
  return transact(deps, caller.userId, async (tx) => {
    const { uninvited } = await countUninvited(tx.db, firmId);
    if (uninvited !== shownCount) {
      throw new ApiError(
        'stale',
        `The number to invite is now ${uninvited}, so nobody was invited. Look again.`,
      );
    }
    const userIds = invitable(tx.db).select('id').where('firmId', '=', firmId);
    await tx.db.updateTable('users').set({ invitation: 'queued' }).where('id', 'in', userIds).execute();
    await audit(tx, { action: 'invitations.started', firmId });
    tx.notices.push({ event: { topic: 'people' }, staffOf: firmId });
  });
}

/** Sends the next few, once earlier mail has gone. */
export async function sendQueuedInvitations(deps: Dependencies): Promise<void> {
  const next = (db: Database): Promise<User[]> =>
    invitable(db).select(USER_COLUMNS).where('invitation', '=', 'queued').limit(AT_A_TIME).execute();
  if (!deps.mailer || (await next(deps.db)).length === 0) return;
  await transact(deps, null, async (tx) => {
    const unsent = tx.db.selectFrom('jobs').select('id').where('kind', '=', mailJob.kind);
    if ((await unsent.limit(AT_A_TIME).execute()).length === AT_A_TIME) return;
    for (const person of await next(tx.db)) await invite(tx, deps, person);
  });
}
