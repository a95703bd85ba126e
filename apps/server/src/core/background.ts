import { DatabaseUnavailableError } from '../db/unavailable';
import type { Log } from './log';

/** Work that runs on a timer and on demand, never two runs at once. A failure is logged, not thrown. */
export class BackgroundTask {
  readonly #timer: NodeJS.Timeout;
  #lastRun: Promise<void> = Promise.resolve();
  #hasRunWaiting = false;
  #isStopped = false;

  constructor(
    private readonly name: string,
    everyMs: number,
    private readonly log: Log,
    private readonly work: () => Promise<void> | void,
  ) {
    this.#timer = setInterval(() => this.run(), everyMs).unref();
  }

  /** Resolves when a run that began after this call has finished. */
  run(): Promise<void> {
    if (this.#hasRunWaiting || this.#isStopped) return this.#lastRun;
    this.#hasRunWaiting = true;
    this.#lastRun = this.#lastRun
      .then(() => {
        this.#hasRunWaiting = false;
        return this.work();
      })
      .catch((error: unknown) => {
        // A lost database is logged once, and not by every task every second.
        if (!(error instanceof DatabaseUnavailableError)) this.log.error(this.name, error);
      });
    return this.#lastRun;
  }

  stop(): Promise<void> {
    this.#isStopped = true;
    clearInterval(this.#timer);
    return this.#lastRun;
  }
}
