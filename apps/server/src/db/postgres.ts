import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  PostgresDialect,
  PostgresDriver,
} from 'kysely';
import pg from 'pg';
import type { Database } from './schema';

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

export async function openPostgres(url: string, onIdleError: (error: Error) => void): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', onIdleError);
  // A connection that drops mid-transaction fails its next query. Unheard, it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1');

  const dialect = new (class extends PostgresDialect {
    override createDriver(): Driver {
      return new OneWriterDriver({ pool });
    }
  })({ pool });
  return new Kysely({ dialect });
}
