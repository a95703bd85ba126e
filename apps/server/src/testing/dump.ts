import { sql } from 'kysely';
import type { Database } from '../db/schema';

/**
 * Every record, as someone with the database's password would see it. Tickets and guess counts are left out,
 * since a refusal is meant to change those.
 */
export async function dumpTables(db: Database): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'sharedState') continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
