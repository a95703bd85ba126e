import { randomToken } from './cipher';
import { type Clock, SECOND_MS } from './clock';
import type { Cluster, SharedMap } from './cluster';

const LIFE_MS = 30 * SECOND_MS;

/** A socket cannot send a header, so it is opened with one of these: random, and good once, on any server. */
export class Tickets<Meaning> {
  readonly #clock: Clock;
  readonly #issued: SharedMap<{ meaning: Meaning; expiresAtMs: number }>;

  constructor({ cluster, clock }: { cluster: Cluster; clock: Clock }, name: string) {
    this.#clock = clock;
    this.#issued = cluster.map(name);
  }

  async issue(meaning: Meaning): Promise<string> {
    const ticket = randomToken();
    await this.#issued.change(ticket, () => ({
      meaning,
      expiresAtMs: this.#clock.now().getTime() + LIFE_MS,
    }));
    return ticket;
  }

  async redeem(ticket: string): Promise<Meaning | undefined> {
    let meaning: Meaning | undefined;
    await this.#issued.change(ticket, (found) => {
      meaning = found?.meaning;
      return undefined;
    });
    return meaning;
  }
}
