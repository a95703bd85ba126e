import type { entityRoutes } from '@portal/contract';
import { requireEntity, requireNotErased, requirePerson } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, requireVersion } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Handlers } from '../../http/handler';
import { cancelBookingsAbout } from '../bookings';
import { checkDates, checkedEdits, checkServices } from './check-facts';
import { createEntity } from './create-entities';
import { assignAccountant, linkClient, unlinkClient } from './links';
import { countEntities, listEntities } from './list-entities';
import { previewChange } from './preview-change';
import { toEntity } from './replies';
import { updateEntity } from './save-entity';

export function entityHandlers(deps: Dependencies): Handlers<typeof entityRoutes> {
  return {
    listEntities: ({ caller, query }) => listEntities(deps, caller, query),

    countEntities: ({ caller }) => countEntities(deps, caller),

    getEntity: async ({ caller, params }) =>
      toEntity(deps, await requireEntity(deps.db, caller, params.entityId)),

    async createEntity({ tx, caller, body }) {
      checkDates(body, tx.today);
      checkServices(body.kind, body.services);
      return toEntity(tx, await createEntity(tx, caller.firmId, body));
    },

    async updateEntity({ tx, caller, params, body: { version, ...changes } }) {
      const before = requireNotErased(await requireEntity(tx.db, caller, params.entityId));
      requireVersion(before, version);
      const { entity } = await updateEntity(tx, before, await checkedEdits(tx, before, changes));
      return toEntity(tx, entity);
    },

    async previewEntityChange({ caller, params, body }) {
      const entity = requireNotErased(await requireEntity(deps.db, caller, params.entityId));
      return { changes: await previewChange({ ...deps, today: todayAt(deps.clock.now()) }, entity, body) };
    },

    assignAccountant: async ({ tx, caller, params, body }) =>
      assignAccountant(tx, await requireEntity(tx.db, caller, params.entityId), body.accountantId),

    async linkClient({ tx, caller, params }) {
      const entity = await requireEntity(tx.db, caller, params.entityId);
      const person = await requirePerson(tx.db, caller.firmId, params.userId);
      if (person.deletedAt) throw new ApiError('conflict', `${person.name} has deleted their account.`);
      await linkClient(tx, requireNotErased(entity), person);
    },

    unlinkClient: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const entity = await requireEntity(tx.db, caller, params.entityId);
        await unlinkClient(tx, entity, await requirePerson(tx.db, caller.firmId, params.userId));
        await cancelBookingsAbout(tx, entity.id, params.userId);
      }),
  };
}
