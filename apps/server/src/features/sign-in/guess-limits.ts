import ipaddr from 'ipaddr.js';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { SharedLimit } from '../../core/rate-limit';
import type { Exchange } from '../../http/handler';

const WINDOW_MS = 15 * MINUTE_MS;

/** One IPv4 address, or the /64 that an IPv6 subscriber can pick addresses from at will. */
export function networkOf({ request }: Exchange): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, 8).join('.');
}

type Count = readonly [limit: SharedLimit, key: string];

async function giveBack(counts: readonly Count[]): Promise<void> {
  await Promise.all(counts.map(([limit, key]) => limit.giveBack(key)));
}

/**
 * A guess counts before it is checked, so that many sent at once gain nothing. A right one is given back,
 * and so is one that a limit refused.
 */
export async function countedGuess<Found>(
  counts: readonly Count[],
  check: () => Promise<Found>,
): Promise<Found> {
  for (const [index, [limit, key]] of counts.entries()) {
    await limit.take(key).catch(async (error: unknown) => {
      await giveBack(counts.slice(0, index));
      throw error;
    });
  }
  const found = await check();
  if (found) await giveBack(counts);
  return found;
}

/**
 * Limits wrong guesses at one kind of secret. Nothing is counted against an account alone, so
 * someone guessing from elsewhere cannot lock its owner out.
 */
export class GuessLimits {
  readonly #byNetworkAndEmail: SharedLimit;
  readonly #byNetwork: SharedLimit;

  constructor(deps: Dependencies, secret: string, advice?: string) {
    const rule = { windowMs: WINDOW_MS, advice };
    this.#byNetworkAndEmail = new SharedLimit(deps, `${secret} guesses by address`, { ...rule, limit: 10 });
    this.#byNetwork = new SharedLimit(deps, `${secret} guesses by network`, { ...rule, limit: 100 });
  }

  guess<Found>(
    exchange: Exchange,
    email: string,
    check: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const network = networkOf(exchange);
    const counts: Count[] = [
      [this.#byNetwork, network],
      [this.#byNetworkAndEmail, `${network} ${email}`],
    ];
    return countedGuess(counts, check);
  }
}
