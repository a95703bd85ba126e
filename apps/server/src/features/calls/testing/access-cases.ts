import type { callRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';
import { addBooking } from '../../bookings/testing/add-booking';

export const callCases: CasesFor<typeof callRoutes> = {
  createCallToken: {
    rightful: ['linkedClient', 'accountant'],
    async input({ portal, linked, accountant, entity }, actor) {
      const booking = await addBooking(portal, {
        clientId: linked.id,
        accountantId: accountant.id,
        entityId: entity.id,
        startsInMin: actor === 'accountant' ? -25 : 5,
      });
      return { params: { bookingId: booking.id }, body: { joinId: 'a-join' } };
    },
  },
};
