import { type Clock, MINUTE_MS, SECOND_MS } from './clock';
import { type Cluster, type SharedMap, unlessExpired } from './cluster';
import { ApiError } from './errors';
import { recentlyUsed } from './recently-used';

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(waitMs: number, advice: string) {
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    const inMinutes = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : inMinutes;
    super('rate_limited', `That was too many attempts. Try again in ${wait}${advice}.`);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  }
}

interface Rule {
  limit: number;
  windowMs: number;
  advice?: string;
}

/** It opens with a key's first use. */
interface Window {
  count: number;
  expiresAtMs: number;
}

function afterUse(clock: Clock, rule: Rule, window: Window | undefined): Window {
  const nowMs = clock.now().getTime();
  if (!window) return { count: 1, expiresAtMs: nowMs + rule.windowMs };
  if (window.count >= rule.limit) throw new RateLimitError(window.expiresAtMs - nowMs, rule.advice ?? '');
  return { count: window.count + 1, expiresAtMs: window.expiresAtMs };
}

/** Guards one server from too much work, so each counts for itself, in memory. */
export class RateLimit {
  readonly #windows = recentlyUsed<Window>(50_000);

  constructor(
    private readonly clock: Clock,
    private readonly rule: Rule,
  ) {}

  /** Throws if the key has no use left. */
  take(key: string): void {
    this.#windows.set(
      key,
      afterUse(this.clock, this.rule, unlessExpired(this.clock, this.#windows.get(key))),
    );
  }
}

/** Guards a secret or someone's inbox, so all servers keep one count. */
export class SharedLimit {
  readonly #clock: Clock;
  readonly #windows: SharedMap<Window>;

  constructor(
    { cluster, clock }: { cluster: Cluster; clock: Clock },
    name: string,
    private readonly rule: Rule,
  ) {
    this.#clock = clock;
    this.#windows = cluster.map(name);
  }

  /** Rejects if the key has no use left. */
  take(key: string): Promise<void> {
    return this.#windows.change(key, (window) => afterUse(this.#clock, this.rule, window));
  }

  giveBack(key: string): Promise<void> {
    return this.#windows.change(
      key,
      (window) => window && { ...window, count: Math.max(window.count - 1, 0) },
    );
  }
}
