import { sql } from 'kysely';
import type { Database } from './schema';

/** The same database, seen so that unqualified names mean the tables of `schema`. */
export function urlForSchema(databaseUrl: string, schema: string): string {
  const [address, query] = databaseUrl.split('?');
  const parameters = new URLSearchParams(query);
  parameters.set('options', `${parameters.get('options') ?? ''} -c search_path=${schema}`.trim());
  return `${address}?${parameters}`;
}

export async function dropSchema(db: Database, schema: string): Promise<void> {
  await sql`drop schema if exists ${sql.id(schema)} cascade`.execute(db);
}

export async function createSchema(db: Database, schema: string): Promise<void> {
  await sql`create schema ${sql.id(schema)}`.execute(db);
}

/** What belongs to an extension stays where it is. */
async function statementsToMove(db: Database, from: string, to: string): Promise<string[]> {
  const { rows } = await sql<{ statement: string }>`
    select format('alter %s set schema %I', name, ${to}::text) as statement
    from (
      select oid, relnamespace as home, format('table %s', oid::regclass) as name
        from pg_class where relkind in ('r', 'v')
      union all select oid, pronamespace, format('routine %s', oid::regprocedure) from pg_proc
    ) as objects
    where home = (select oid from pg_namespace where nspname = ${from})
      and oid not in (select objid from pg_depend where deptype = 'e')`.execute(db);
  return rows.map(({ statement }) => statement);
}

/**
 * In one transaction, moves the tables in use to a new schema `aside`, and those of `staged` into their place.
 * Resolves to whether there were any to move aside.
 */
export function swapSchemas(db: Database, staged: string, aside: string): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    const { current } = await tx
      .selectNoFrom(sql<string>`current_schema()`.as('current'))
      .executeTakeFirstOrThrow();
    const movesAside = await statementsToMove(tx, current, aside);
    if (movesAside.length > 0) await createSchema(tx, aside);
    for (const statement of movesAside) await sql.raw(statement).execute(tx);
    for (const statement of await statementsToMove(tx, staged, current)) await sql.raw(statement).execute(tx);
    await dropSchema(tx, staged);
    return movesAside.length > 0;
  });
}
