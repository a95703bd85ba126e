import { timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';

/** How long a call still counts as live once its two sides are no longer both connected to the server. */
export const LIVE_FOR_MS = 15 * MINUTE_MS;

interface Holder {
  bookingId: string;
  userId: string;
}

function passUntil({ keys }: Dependencies, { bookingId, userId }: Holder, expiresAtMs: number): string {
  return `${expiresAtMs}.${keys.hash('calls', JSON.stringify(['pass', bookingId, userId, expiresAtMs]))}`;
}

/** Proof that a call is live. The app holds it, so it outlasts a restart of the server. */
export function issueLivePass(deps: Dependencies, holder: Holder): string {
  return passUntil(deps, holder, deps.clock.now().getTime() + LIVE_FOR_MS);
}

/** When a pass runs out, or 0 for one that is not genuine. */
export function livePassExpiryMs(deps: Dependencies, holder: Holder, pass = ''): number {
  const expiresAtMs = Number.parseInt(pass, 10);
  const [given, expected] = [Buffer.from(pass), Buffer.from(passUntil(deps, holder, expiresAtMs))];
  const isGenuine = given.length === expected.length && timingSafeEqual(given, expected);
  return isGenuine ? expiresAtMs : 0;
}
