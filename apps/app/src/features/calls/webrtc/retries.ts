import { RECONNECT_TRIES } from '../call-service';

/** Long enough for a new token, a socket and a TURN allocation over a poor mobile signal. */
export const TRY_MS = 8000;

/** The other side may have died without a word, and the camera must not stay on for ever. */
export const ABANDON_AFTER_MS = 5 * 60_000;

/** Counts the tries at getting a call back. */
export class Retries {
  /** How many have been made since the call was last well. */
  count = 0;
  hasGivenUp = false;
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly tryAgain: () => void,
    private readonly onChange: () => void,
    private readonly onAbandoned: () => void,
  ) {}

  /** Does nothing if they have begun already. */
  begin(afterMs: number): void {
    this.#timer ??= setTimeout(() => this.#next(), afterMs);
  }

  reset(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
    this.count = 0;
    this.hasGivenUp = false;
  }

  #next(): void {
    this.hasGivenUp = this.count === RECONNECT_TRIES;
    if (this.hasGivenUp) {
      this.#timer = setTimeout(this.onAbandoned, ABANDON_AFTER_MS);
    } else {
      this.count += 1;
      this.#timer = setTimeout(() => this.#next(), TRY_MS);
      this.tryAgain();
    }
    this.onChange();
  }
}
