import pLimit from 'p-limit';
import pg from 'pg';
import { SECOND_MS } from '../core/clock';
import type { Log } from '../core/log';
import { ask, connectionConfig, unavailable } from '../db/postgres-connection';
import { DatabaseUnavailableError } from '../db/unavailable';

const CHECK_EVERY_MS = SECOND_MS;

interface LifelineOwner {
  /** Run on each new connection, since a lost one takes its subscriptions and locks with it. */
  greeting: string;
  onNotification(payload: string): void;
  onReturn(): void;
}

/** A server's one lasting connection to PostgreSQL. It listens and holds locks, and reopens by itself. */
export class Lifeline {
  readonly #inTurn = pLimit(1);
  #client: pg.Client | undefined;
  #timer: NodeJS.Timeout | undefined;
  #lastCheck: Promise<void> = Promise.resolve();
  #isClosed = false;

  constructor(
    private readonly url: string,
    private readonly log: Log,
    private readonly owner: LifelineOwner,
  ) {}

  async open(): Promise<void> {
    await this.#connect();
    this.#checkLater();
  }

  /** Queries run in the order that they were asked. */
  query<Row extends pg.QueryResultRow>(text: string, values?: readonly unknown[]): Promise<Row[]> {
    return this.#inTurn(async () => {
      const client = this.#client;
      if (!client) throw new DatabaseUnavailableError('The database connection is down.');
      try {
        return (await ask<Row>(this.url, client, text, values)).rows;
      } catch (error) {
        if (error instanceof DatabaseUnavailableError) this.#lose(client, error);
        throw error;
      }
    });
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearTimeout(this.#timer);
    await this.#lastCheck;
    await this.#inTurn(async () => {
      const client = this.#client;
      this.#client = undefined;
      await client?.end();
    });
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({ ...connectionConfig(this.url), application_name: 'portal listener' });
    client.on('error', (error) => this.#lose(client, error));
    client.on('notification', ({ payload = '' }) => this.owner.onNotification(payload));
    try {
      await client.connect();
      await ask(this.url, client, this.owner.greeting);
    } catch (error) {
      void client.end();
      throw unavailable(error);
    }
    this.#client = client;
  }

  #lose(client: pg.Client, error: Error): void {
    if (client !== this.#client) return;
    this.#client = undefined;
    client.connection.stream.destroy();
    this.log.warn(`Lost the database, and will keep trying to reach it: ${error.message}`);
  }

  #checkLater(): void {
    if (this.#isClosed) return;
    this.#timer = setTimeout(() => {
      // A failure has been logged as the loss, and the next check is the next try.
      this.#lastCheck = this.#check()
        .catch(() => {})
        .finally(() => this.#checkLater());
    }, CHECK_EVERY_MS).unref();
  }

  async #check(): Promise<void> {
    if (this.#client) {
      await this.query('select');
      return;
    }
    await this.#connect();
    this.log.warn('The database is back.');
    this.owner.onReturn();
  }
}
