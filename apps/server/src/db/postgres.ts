import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  PostgresDialect,
  PostgresDriver,
  type PostgresPool,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import pg from 'pg';
import { EmptyListCompiler } from './empty-lists';
import { ask, connectionConfig, unavailable } from './postgres-connection';
import type { Database } from './schema';
import { DatabaseUnavailableError } from './unavailable';

/** Any number will do, as long as every process that shares the database uses the same one. */
const WRITE_LOCK = 7_402_118;

/**
 * Runs one transaction at a time, as SQLite does. What a transaction has read then holds until it
 * commits, and the audit chain cannot fork. Reads outside a transaction never wait.
 */
class OneWriterDriver extends PostgresDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin isolation level read committed'));
    try {
      await connection.executeQuery(CompiledQuery.raw(`select pg_advisory_xact_lock(${WRITE_LOCK})`));
    } catch (error) {
      // Kysely rolls back only what it saw begin, and the connection is about to return to the pool.
      await connection.executeQuery(CompiledQuery.raw('rollback'));
      throw error;
    }
  }
}

/** Connects on demand, so it mends itself. While it cannot, every query throws a DatabaseUnavailableError. */
export function openPool(url: string, onIdleError: (error: Error) => void): PostgresPool {
  const pool = new pg.Pool(connectionConfig(url));
  pool.on('error', onIdleError);
  // A connection that drops mid-transaction fails its next query. Unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((error: unknown) => Promise.reject(unavailable(error)));
      let isLost = false;
      const query = (text: string, values: readonly unknown[]): Promise<unknown> =>
        ask(url, client, text, values).catch((error: unknown) => {
          isLost ||= error instanceof DatabaseUnavailableError;
          throw error;
        });
      // Kysely's type also takes a cursor, which nothing here uses.
      return { query: query as PostgresPoolClient['query'], release: () => client.release(isLost) };
    },
  };
}

export async function openPostgres(url: string, onIdleError: (error: Error) => void): Promise<Database> {
  const pool = openPool(url, onIdleError);
  (await pool.connect()).release();

  const dialect = new (class extends PostgresDialect {
    override createDriver(): Driver {
      return new OneWriterDriver({ pool });
    }

    override createQueryCompiler(): QueryCompiler {
      return new EmptyListCompiler();
    }
  })({ pool });
  return new Kysely({ dialect });
}
