import type { bookingRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';
import { requireBooking, toBooking } from './rows';

export function bookingFeature({ db, keys }: Dependencies): Feature<typeof bookingRoutes> {
  return {
    handlers: {
      getBooking: async ({ caller, params }) =>
        toBooking(keys, await requireBooking(db, caller, params.bookingId)),
    },
  };
}
