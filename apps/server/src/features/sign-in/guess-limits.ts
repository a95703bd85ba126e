import ipaddr from 'ipaddr.js';
import { type Clock, MINUTE_MS } from '../../core/clock';
import { RateLimit } from '../../core/rate-limit';
import type { Exchange } from '../../http/handler';

const WINDOW_MS = 15 * MINUTE_MS;

/** One IPv4 address, or the /64 that an IPv6 subscriber can pick addresses from at will. */
export function networkOf({ request }: Exchange): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}

/**
 * Limits wrong guesses at one kind of secret. Nothing is counted against an account alone, so
 * someone guessing from elsewhere cannot lock its owner out.
 */
export class GuessLimits {
  readonly #byNetworkAndEmail: RateLimit;
  readonly #byNetwork: RateLimit;

  constructor(clock: Clock, advice?: string) {
    this.#byNetworkAndEmail = new RateLimit(clock, { limit: 10, windowMs: WINDOW_MS, advice });
    this.#byNetwork = new RateLimit(clock, { limit: 100, windowMs: WINDOW_MS, advice });
  }

  /** A guess counts before it is checked, so that many sent at once gain nothing. A right one is given back. */
  async guess<Found>(
    exchange: Exchange,
    email: string,
    check: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const network = networkOf(exchange);
    const pair = `${network} ${email}`;
    this.#byNetworkAndEmail.check(pair);
    this.#byNetwork.take(network);
    this.#byNetworkAndEmail.take(pair);

    const found = await check();
    if (found !== undefined) {
      this.#byNetwork.giveBack(network);
      this.#byNetworkAndEmail.giveBack(pair);
    }
    return found;
  }
}
