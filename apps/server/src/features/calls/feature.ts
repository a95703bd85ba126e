import type { callRoutes } from '@portal/contract';
import { JOIN_EARLY_MIN, joinWindow } from '@portal/domain';
import { MINUTE_MS, SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { RateLimit } from '../../core/rate-limit';
import { Tickets } from '../../core/tickets';
import type { Feature } from '../../http/feature';
import type { BookingRow } from '../bookings';
import { requireOwnBooking } from './call-access';
import { livePassExpiryMs } from './live-pass';
import type { Admission } from './room';
import { Rooms } from './rooms';
import { registerSignalling } from './signalling-socket';
import { relayFor } from './turn-credentials';

function requireJoinable(booking: BookingRow, now: Date, isLive: boolean): void {
  if (booking.status === 'cancelled') throw new ApiError('forbidden', 'This consultation was cancelled.');
  const window = joinWindow(booking, now);
  if (window === 'early') {
    throw new ApiError('conflict', `You can join from ${JOIN_EARLY_MIN} minutes before the start.`);
  }
  if (window === 'closed' && !isLive) throw new ApiError('conflict', 'This consultation has ended.');
}

export function callFeature(deps: Dependencies): Feature<typeof callRoutes> {
  const tokens = new Tickets<Admission>(deps, 'call tokens');
  const rooms = new Rooms(deps);
  const requests = new RateLimit(deps.clock, {
    limit: Math.ceil(deps.settings.requestsPerMinute / 20),
    windowMs: MINUTE_MS,
  });

  return {
    handlers: {
      async createCallToken({ caller, params: { bookingId }, body: { joinId, isResuming, livePass } }) {
        const { userId, sessionId } = caller;
        requests.take(userId);
        const booking = await requireOwnBooking(deps.db, caller, bookingId);
        const now = deps.clock.now();
        const liveUntilMs = livePassExpiryMs(deps, { bookingId, userId }, livePass);
        requireJoinable(booking, now, liveUntilMs > now.getTime() || (await rooms.isLive(bookingId)));
        return {
          callId: booking.id,
          token: await tokens.issue({ sessionId, bookingId, joinId, isResuming, liveUntilMs }),
          relay: relayFor(deps, userId, booking.end),
        };
      },
    },
    endpoints: (app) => registerSignalling(app, deps, tokens, rooms),
    sweeps: [
      { name: 'Checking who is in calls', everyMs: SECOND_MS, isPerServer: true, run: () => rooms.review() },
      { name: 'Pinging calls', everyMs: 20 * SECOND_MS, isPerServer: true, run: () => rooms.keepAlive() },
    ],
    close: () => rooms.close(),
  };
}
