import pg from 'pg';
import { DatabaseUnavailableError } from './unavailable';

const CONNECT_WITHIN_MS = 5000;
const SUSPECT_AFTER_MS = 5000;

/** Connection exceptions, and the server shutting down, crashing or starting. */
const LOST_CONNECTION = /^(08|57P)/;

/** Has PostgreSQL drop a vanished machine's connections within half a minute, and so release its locks. */
const KEEPALIVES = '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3';

export function connectionConfig(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // pg lets an address's own options replace those given beside it.
  const connectionString = url.replace(/[?&]options=/, `$&${KEEPALIVES.replaceAll(' ', '+')}+`);
  return { connectionString, types, connectionTimeoutMillis: CONNECT_WITHIN_MS, options: KEEPALIVES };
}

export function unavailable(cause: unknown): DatabaseUnavailableError {
  const { message } = (cause instanceof AggregateError ? cause.errors[0] : cause) as Error;
  return new DatabaseUnavailableError(message, { cause });
}

/** Asks on a new connection. A refusal, such as "too many clients", shows that the database is there. */
async function isBeingServed(url: string, client: pg.Client): Promise<boolean> {
  const { processID } = client as pg.Client & { processID: number };
  const probe = new pg.Client({ ...connectionConfig(url), query_timeout: CONNECT_WITHIN_MS });
  probe.on('error', () => {});
  try {
    await probe.connect();
    const busy = "select from pg_stat_activity where pid = $1 and state not like 'idle%'";
    return (await probe.query(busy, [processID])).rowCount === 1;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  } finally {
    void probe.end();
  }
}

/**
 * One query. A cut cable closes no socket, and TCP would wait a quarter of an hour, so the connection is
 * dropped if a late query turns out not to be running. A query that is only slow takes as long as it takes.
 */
export async function ask<Row extends pg.QueryResultRow>(
  url: string,
  client: pg.Client,
  text: string,
  values: readonly unknown[] = [],
): Promise<pg.QueryResult<Row>> {
  let isWaiting = true;
  const watch = setTimeout(async () => {
    const isServed = await isBeingServed(url, client);
    if (!isWaiting) return;
    if (isServed) watch.refresh();
    else client.connection.stream.destroy();
  }, SUSPECT_AFTER_MS);
  try {
    return await client.query<Row>(text, values as unknown[]);
  } catch (error) {
    const isLost =
      error instanceof pg.DatabaseError
        ? LOST_CONNECTION.test(error.code ?? '')
        : !client.connection.stream.writable || client.connection.stream.readableEnded;
    throw isLost ? unavailable(error) : error;
  } finally {
    isWaiting = false;
    clearTimeout(watch);
  }
}
