import Sqlite from 'better-sqlite3-multiple-ciphers';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './schema';

/** Takes the write lock at the start, so a transaction waits for another process instead of failing midway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function dialectFor(database: SqliteDatabase): SqliteDialect {
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver({ database });
    }
  })({ database });
}

export function openSqlite(file: string, key: Buffer): Database {
  const sqlite = new Sqlite(file);
  try {
    // The key is already random, so `raw:` skips the slow derivation meant for passphrases.
    sqlite.pragma(`key = 'raw:${key.toString('hex')}'`);
    sqlite.pragma('busy_timeout = 10000');
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    // So that erased records do not linger in free pages.
    sqlite.pragma('secure_delete = ON');
    // Temporary files are not encrypted.
    sqlite.pragma('temp_store = MEMORY');
    sqlite.pragma('cache_size = -32000');
  } catch (error) {
    sqlite.close();
    throw error;
  }

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => sqlite.prepare(text),
  });
  return new Kysely({
    dialect: dialectFor({ prepare: (text) => statements.memo(text), close: () => sqlite.close() }),
  });
}
