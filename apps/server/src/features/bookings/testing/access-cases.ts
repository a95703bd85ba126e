import type { bookingRoutes } from '@portal/contract';
import {
  ACTORS,
  type Actor,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { addBooking } from './add-booking';
import { publishHours } from './publish-hours';

const ONE_DAY = { from: '2027-03-01', to: '2027-03-01' };

const me = ({ portal, actors }: World, actor: Actor) => portal.as(actors[actor].email ?? '').call('getMe');

async function ofBooking({ portal, linked, accountant, entity }: World, actor: Actor, fromMin = 3000) {
  const startsInMin = fromMin + 60 * ACTORS.indexOf(actor);
  const people = { clientId: linked.id, accountantId: accountant.id, entityId: entity.id };
  return { params: { bookingId: (await addBooking(portal, { ...people, startsInMin })).id } };
}

async function publishInBothFirms(world: World) {
  await publishHours(world.portal, world.accountant);
  await publishHours(world.portal, await me(world, 'otherAdmin'));
  return {};
}

async function freeSlotId({ portal, accountant }: World) {
  await publishHours(portal, accountant);
  return (await portal.as(accountant.email).call('listSlots', { query: ONE_DAY })).items[0]?.id ?? '';
}

export const bookingCases: CasesFor<typeof bookingRoutes> = {
  getTime: { rightful: SIGNED_IN, input: nothing },
  getAvailability: {
    rightful: OWN_STAFF,
    input: ({ accountant }) => ({ params: { userId: accountant.id } }),
  },
  updateAvailability: {
    rightful: OWN_STAFF,
    async input({ portal, accountant }) {
      const { version } = await publishHours(portal, accountant);
      return { params: { userId: accountant.id }, body: { version, noticeHours: 48 } };
    },
  },
  listAccountants: { rightful: SIGNED_IN, input: publishInBothFirms },
  listSlots: {
    rightful: SIGNED_IN,
    input: async (world) => ({ ...(await publishInBothFirms(world)), query: ONE_DAY }),
  },
  listBookings: {
    rightful: SIGNED_IN,
    async input(world, actor) {
      await ofBooking(world, actor);
      const { id, firmId } = await me(world, actor);
      const clientId = actor === 'unlinkedClient' ? id : (await world.portal.addClient({ firmId })).id;
      const accountantId = (await world.portal.addStaff({ firmId })).id;
      await addBooking(world.portal, { clientId, accountantId, startsInMin: 60 });
      return { query: { scope: 'firm' } };
    },
  },
  getBooking: { rightful: ENTITY_VIEWERS, input: ofBooking },
  getBookingCalendar: { rightful: ENTITY_VIEWERS, input: ofBooking },
  createBooking: {
    rightful: ['linkedClient'],
    input: async (world) => ({
      body: { slotId: await freeSlotId(world), entityId: world.entity.id, topic: 'VAT' },
    }),
  },
  moveBooking: {
    rightful: ['linkedClient'],
    input: async (world, actor) => ({
      ...(await ofBooking(world, actor)),
      body: { slotId: await freeSlotId(world) },
    }),
  },
  cancelBooking: { rightful: ENTITY_VIEWERS, input: ofBooking },
  setBookingOutcome: {
    rightful: OWN_STAFF,
    input: async (world, actor) => ({
      ...(await ofBooking(world, actor, -3000)),
      body: { status: 'completed' },
    }),
  },
  startTrialBooking: {
    rightful: ['accountant', 'admin', 'linkedClient', 'unlinkedClient'],
    input({ portal, linked, accountant }, actor) {
      portal.deps.isDemo = true;
      return { body: { withEmail: actor.endsWith('Client') ? accountant.email : linked.email } };
    },
  },
};
