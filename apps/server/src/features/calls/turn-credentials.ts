import { createHmac } from 'node:crypto';
import type { CallRelay } from '@portal/contract';
import { HOUR_MS, SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';

const LIFE_PAST_THE_END_MS = HOUR_MS;

/** The scheme of coturn's `use-auth-secret`, in which the time is the expiry. */
export function turnCredentials(
  secret: string,
  name: string,
  expiresAtMs: number,
): { username: string; credential: string } {
  const username = `${Math.floor(expiresAtMs / SECOND_MS)}:${name}`;
  return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

/** With no TURN server set there are no servers at all, so a call never reaches out to a third party. */
export function relayFor({ settings, keys, clock }: Dependencies, userId: string, endsAt: string): CallRelay {
  if (!settings.turn) return { iceServers: [], iceTransportPolicy: 'all' };
  const { urls, secret, isAlwaysUsed } = settings.turn;
  // The name crosses the network in the clear, and coturn logs it and counts its quota by it.
  const name = keys.hash('calls', `turn ${userId}`).slice(0, 22);
  const expiresAtMs = Math.max(Date.parse(endsAt), clock.now().getTime()) + LIFE_PAST_THE_END_MS;
  return {
    iceServers: [{ urls, ...turnCredentials(secret, name, expiresAtMs) }],
    iceTransportPolicy: isAlwaysUsed ? 'relay' : 'all',
  };
}
