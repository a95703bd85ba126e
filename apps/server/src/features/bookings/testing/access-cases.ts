import type { bookingRoutes } from '@portal/contract';
import { ACTORS, type Actor, type CasesFor, ENTITY_VIEWERS, type World } from '../../../testing/access-world';
import { addBooking } from './add-booking';

async function ofBooking({ portal, linked, accountant }: World, actor: Actor) {
  const startsInMin = 3000 + 60 * ACTORS.indexOf(actor);
  const { id } = await addBooking(portal, { clientId: linked.id, accountantId: accountant.id, startsInMin });
  return { params: { bookingId: id } };
}

export const bookingCases: CasesFor<typeof bookingRoutes> = {
  getBooking: { rightful: ENTITY_VIEWERS, input: ofBooking },
};
