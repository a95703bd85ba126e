import type { entityRoutes } from '@portal/contract';
import { requireEntity, requirePerson } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { requireVersion } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Handlers } from '../../http/handler';
import { checkDates, checkedEdits } from './check-facts';
import { assignAccountant, linkClient, unlinkClient } from './links';
import { countEntities, listEntities } from './list-entities';
import { toEntity } from './replies';
import { createEntity, updateEntity } from './save-entity';

export function entityHandlers(deps: Dependencies): Handlers<typeof entityRoutes> {
  return {
    listEntities: ({ caller, query }) => listEntities(deps, caller, query),

    countEntities: ({ caller }) => countEntities(deps, caller),

    getEntity: async ({ caller, params }) =>
      toEntity(deps, await requireEntity(deps.db, caller, params.entityId)),

    createEntity: ({ caller, body }) =>
      transact(deps, caller.userId, async (tx) => {
        checkDates(body, tx.today);
        return toEntity(tx, await createEntity(tx, caller.firmId, body));
      }),

    updateEntity: ({ caller, params, body: { version, ...changes } }) =>
      transact(deps, caller.userId, async (tx) => {
        const before = await requireEntity(tx.db, caller, params.entityId);
        requireVersion(before, version);
        const { entity } = await updateEntity(tx, before, await checkedEdits(tx, before, changes));
        return toEntity(tx, entity);
      }),

    assignAccountant: ({ caller, params, body }) =>
      transact(deps, caller.userId, async (tx) =>
        assignAccountant(tx, await requireEntity(tx.db, caller, params.entityId), body.accountantId),
      ),

    linkClient: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const entity = await requireEntity(tx.db, caller, params.entityId);
        await linkClient(tx, entity, await requirePerson(tx.db, caller.firmId, params.userId));
      }),

    unlinkClient: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const entity = await requireEntity(tx.db, caller, params.entityId);
        await unlinkClient(tx, entity, await requirePerson(tx.db, caller.firmId, params.userId));
      }),
  };
}
