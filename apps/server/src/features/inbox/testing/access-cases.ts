import type { inboxRoutes } from '@portal/contract';
import { type Actor, ANY_STAFF, type CasesFor, nothing, type World } from '../../../testing/access-world';
import { startThreadAs } from '../../messages/testing/threads';

/** Has a new client of the actor's own firm write in. */
async function fillInbox({ portal, actors }: World, actor: Actor): Promise<void> {
  const { firmId } = await portal.as(actors[actor].email ?? '').call('getMe');
  const client = await portal.addClient({ firmId });
  await startThreadAs(portal.as(client.email), { entityId: client.personalEntityId });
}

export const inboxCases: CasesFor<typeof inboxRoutes> = {
  listInbox: {
    rightful: ANY_STAFF,
    async input(world, actor) {
      await startThreadAs(world.portal.as(world.linked.email), { entityId: world.entity.id });
      await fillInbox(world, actor);
      return { query: { view: 'everyone' } };
    },
  },
  countInbox: { rightful: ANY_STAFF, input: nothing },
  dismissInboxItems: {
    rightful: ANY_STAFF,
    async input(world, actor) {
      await fillInbox(world, actor);
      const api = world.portal.as(world.actors[actor].email ?? '');
      const { items } = await api.call('listInbox', { query: { view: 'everyone' } });
      return { body: { ids: items.map(({ id }) => id) } };
    },
  },
};
