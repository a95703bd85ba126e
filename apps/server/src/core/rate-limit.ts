import { LRUCache } from 'lru-cache';
import { type Clock, MINUTE_MS, SECOND_MS } from './clock';
import { ApiError } from './errors';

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

/** Counts uses of each key in a window that opens with its first use. Held in memory. */
export class RateLimit {
  readonly #windows = new LRUCache<string, { count: number; endsAtMs: number }>({ max: 50_000 });

  constructor(
    private readonly clock: Clock,
    private readonly rule: { limit: number; windowMs: number; advice?: string },
  ) {}

  /** Throws if the key has no use left. */
  check(key: string): void {
    const window = this.#windows.get(key);
    if (!window || window.count < this.rule.limit) return;
    const waitMs = window.endsAtMs - this.clock.now().getTime();
    if (waitMs > 0) throw new RateLimitError(waitMs, this.rule.advice ?? '');
  }

  take(key: string): void {
    this.check(key);
    const nowMs = this.clock.now().getTime();
    const window = this.#windows.get(key);
    if (window && window.endsAtMs > nowMs) window.count += 1;
    else this.#windows.set(key, { count: 1, endsAtMs: nowMs + this.rule.windowMs });
  }

  giveBack(key: string): void {
    const window = this.#windows.get(key);
    if (window && window.count > 0) window.count -= 1;
  }
}
