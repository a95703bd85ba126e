import { randomUUID } from 'node:crypto';
import type { Keys } from '../core/keys';

/** PostgreSQL's NOTIFY carries under 8,000 bytes. Sealed text is ASCII. */
const PART_LENGTH = 7800;

export interface Letter {
  channel: string;
  message: unknown;
}

/**
 * Seals messages, since a call's carry network addresses, and cuts them into parts that fit. The parts of one
 * are sent in one statement, and PostgreSQL delivers a transaction's notifications together and in order.
 */
export class Envelopes {
  readonly #sender = randomUUID();
  #sentCount = 0;
  #parts: string[] = [];

  constructor(private readonly keys: Keys) {}

  pack(letter: Letter): string[] {
    const id = `${this.#sender}/${this.#sentCount++}`;
    const sealed = this.keys.seal('jobs', id, JSON.stringify(letter));
    const count = Math.ceil(sealed.length / PART_LENGTH);
    return Array.from({ length: count }, (_, index) =>
      [id, index, count, sealed.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)].join(' '),
    );
  }

  /** Undefined until the last part has come, and for this server's own. */
  unpack(payload: string): Letter | undefined {
    const [id = '', index, count, part = ''] = payload.split(' ');
    if (id.startsWith(this.#sender)) return undefined;
    if (index === '0') this.#parts = [];
    this.#parts.push(part);
    if (this.#parts.length !== Number(count)) return undefined;
    return JSON.parse(this.keys.unseal(id, this.#parts.splice(0).join('')));
  }
}
