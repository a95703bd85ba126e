import type { peopleRoutes } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type Caller, visibleTo } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { Handlers } from '../../http/handler';
import { type EntityRow, linkClient } from '../entities';
import { sendInvitation } from '../sign-in';
import { countUninvited, invite, queueInvitations } from './bulk-invitations';
import { getPerson, listPeople } from './find-people';
import { createUser, updateUser } from './save-user';

async function requireBusinesses(tx: Tx, caller: Caller, entityIds: string[]): Promise<EntityRow[]> {
  if (entityIds.length === 0) return [];
  const businesses = await tx.db
    .selectFrom('entities')
    .selectAll()
    .where('id', 'in', entityIds)
    .where('kind', '!=', 'personal')
    .where('erasedOn', 'is', null)
    .where(visibleTo(caller))
    .execute();
  if (businesses.length < new Set(entityIds).size)
    throw fieldError('entityIds', 'Choose businesses from the list.');
  return businesses;
}

export function peopleHandlers(deps: Dependencies): Handlers<typeof peopleRoutes> {
  return {
    async getMe({ caller }) {
      const { id, firmId, role, name, email, createdAt } = await getPerson(
        deps.db,
        caller.firmId,
        caller.userId,
      );
      return { id, firmId, role, name, email, createdAt };
    },

    listPeople: ({ caller, query }) => listPeople(deps.db, caller.firmId, query),

    getPerson: ({ caller, params }) => getPerson(deps.db, caller.firmId, params.userId),

    updatePerson: ({ caller, params, body }) =>
      transact(deps, caller.userId, async (tx) =>
        updateUser(tx, await getPerson(tx.db, caller.firmId, params.userId), body),
      ),

    invitePerson: ({ caller, body: { entityIds, ...details } }) =>
      transact(deps, caller.userId, async (tx) => {
        if (isStaff(details.role) && entityIds.length > 0) {
          throw fieldError('entityIds', 'Only clients are linked to businesses. Staff already see them all.');
        }
        const businesses = await requireBusinesses(tx, caller, entityIds);
        const { user } = await createUser(tx, caller.firmId, details);
        for (const business of businesses) await linkClient(tx, business, user);
        return {
          person: { ...user, hasJoined: false, awaitsInvitation: false, leftAt: null, isDeleted: false },
          ...(await sendInvitation(tx, deps, user)),
        };
      }),

    renewInvitation: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const person = await getPerson(tx.db, caller.firmId, params.userId);
        if (person.leftAt) throw new ApiError('conflict', `${person.name} has left.`);
        if (person.hasJoined) throw new ApiError('conflict', `${person.name} has already joined.`);
        return { person: { ...person, awaitsInvitation: false }, ...(await invite(tx, deps, person)) };
      }),

    countUninvited: ({ caller }) => countUninvited(deps.db, caller.firmId),

    inviteUninvited: ({ caller, body }) => queueInvitations(deps, caller, body.count),
  };
}
