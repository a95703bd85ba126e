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

interface OpenDatabase extends SqliteDatabase {
  isInTransaction(): boolean;
}

/** Takes the write lock at the start, so a transaction waits for another process instead of failing midway. */
class ImmediateDriver extends SqliteDriver {
  constructor(private readonly database: OpenDatabase) {
    super({ database });
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** SQLite rolls back by itself when the disk is full. A second rollback would fail, and hide that cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.isInTransaction()) await super.rollbackTransaction(connection);
  }
}

function dialectFor(database: OpenDatabase): SqliteDialect {
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(database);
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
    // Every request waits for a checkpoint, which encrypts each page again. The usual 1,000 pages take 50 ms.
    sqlite.pragma('wal_autocheckpoint = 300');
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
    dialect: dialectFor({
      prepare: (text) => statements.memo(text),
      close: () => sqlite.close(),
      isInTransaction: () => sqlite.inTransaction,
    }),
  });
}
