/** Runs operations one at a time, each until it ends or pauses, so that a test decides how they interleave. */
export class TurnTaking {
  readonly #paused: ((isFaulty: boolean) => void)[] = [];
  readonly #failures: unknown[] = [];
  #endTurn = (): void => {};
  #pausesToSkip = 0;

  /** For an operation to call wherever it waits on the outside world. Resolves to whether that wait goes wrong. */
  pause(): Promise<boolean> {
    if (this.#pausesToSkip-- > 0) return Promise.resolve(false);
    return new Promise((resume) => {
      this.#paused.push(resume);
      this.#endTurn();
    });
  }

  start(operation: () => Promise<unknown>, pausesToSkip: number): Promise<void> {
    return this.#turn(pausesToSkip, () => {
      operation()
        .catch((error: unknown) => this.#failures.push(error))
        .then(() => this.#endTurn());
    });
  }

  /** Lets one of the paused operations go on, if there are any. */
  async resume(choice: number, pausesToSkip: number, isFaulty = false): Promise<void> {
    const [resume] = this.#paused.splice(choice % this.#paused.length, 1);
    if (resume) await this.#turn(pausesToSkip, () => resume(isFaulty));
  }

  async finishAll(): Promise<void> {
    while (this.#paused.length > 0) await this.resume(0, Number.POSITIVE_INFINITY);
  }

  /** As when the process dies. */
  dropAll(): void {
    this.#paused.length = 0;
  }

  async #turn(pausesToSkip: number, begin: () => void): Promise<void> {
    this.#pausesToSkip = pausesToSkip;
    await new Promise<void>((resolve) => {
      this.#endTurn = resolve;
      begin();
    });
    if (this.#failures.length > 0) throw this.#failures[0];
  }
}
