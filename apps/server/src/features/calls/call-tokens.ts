import { LRUCache } from 'lru-cache';
import { randomToken } from '../../core/cipher';
import { type Clock, SECOND_MS } from '../../core/clock';

const LIFE_MS = 30 * SECOND_MS;

/** What a call token stands for. */
export interface Admission {
  sessionId: string;
  bookingId: string;
  joinId: string;
  isResuming: boolean;
  /** Until when the call counts as live, by the pass that was shown. */
  liveUntilMs: number;
}

/** A token is random, and opens the signalling socket once. Nothing else on the server knows of it. */
export class CallTokens {
  readonly #issued = new LRUCache<string, { admission: Admission; expiresAtMs: number }>({ max: 20_000 });

  constructor(private readonly clock: Clock) {}

  issue(admission: Admission): string {
    const token = randomToken();
    this.#issued.set(token, { admission, expiresAtMs: this.clock.now().getTime() + LIFE_MS });
    return token;
  }

  redeem(token: string): Admission | undefined {
    const found = this.#issued.get(token);
    this.#issued.delete(token);
    return found && found.expiresAtMs > this.clock.now().getTime() ? found.admission : undefined;
  }
}
