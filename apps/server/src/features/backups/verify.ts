import { finished } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Dependencies } from '../../core/dependencies';
import { messageOf } from '../../core/errors';
import { readSnapshot } from '../../core/read-snapshot';
import { engineOf } from '../../core/store';
import type { Snapshot } from '../../db/snapshot';
import { tableNames } from '../../db/snapshot';
import { StorageUnavailableError } from '../../ports/storage';
import { aFewAtOnce, listNamedFiles, type NamedFile } from './stored-files';

async function sqliteProblems({ db }: Snapshot): Promise<string[]> {
  const pages = await sql<{ problem: string }>`
    select integrity_check as problem from pragma_integrity_check where integrity_check <> 'ok'`.execute(db);
  const links = await sql<{ problem: string }>`
    select distinct format('a row of %s refers to a missing row of %s', "table", parent) as problem
    from pragma_foreign_key_check`.execute(db);
  return [...pages.rows, ...links.rows].map(({ problem }) => problem);
}

/** PostgreSQL has no such check built in. This reads every value, and follows every foreign key. */
async function postgresProblems({ db, tableNames }: Snapshot): Promise<string[]> {
  for (const table of await tableNames()) {
    await sql`select sum(length(each_row::text)) from ${sql.id(table)} as each_row`.execute(db);
  }
  const { rows: links } = await sql<{ problem: string; query: string }>`
    select format('a row of %s refers to a missing row of %s', conrelid::regclass, confrelid::regclass) as problem,
      format('select from %s c where (%s) is not null and not exists (select from %s p where (%s) = (%2$s)) limit 1',
        conrelid::regclass, own, confrelid::regclass, theirs) as query
    from pg_constraint, lateral (
      select string_agg(format('c.%I', c.attname), ',') as own, string_agg(format('p.%I', p.attname), ',') as theirs
      from unnest(conkey, confkey) as pair(child, parent)
      join pg_attribute c on (c.attrelid, c.attnum) = (conrelid, child)
      join pg_attribute p on (p.attrelid, p.attnum) = (confrelid, parent)
    ) as columns
    where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`.execute(db);
  const problems: string[] = [];
  for (const { problem, query } of links) {
    if ((await sql.raw(query).execute(db)).rows.length > 0) problems.push(problem.replaceAll('"', ''));
  }
  return problems;
}

export async function findDatabaseProblems(deps: Dependencies): Promise<string[]> {
  const problems = await readSnapshot(
    deps,
    engineOf(deps.settings) === 'sqlite' ? sqliteProblems : postgresProblems,
  );
  return problems.map((problem) => `The database is damaged: ${problem}.`);
}

/** Opens every stored file as a download would, which proves its checksum, its key and its record. */
export async function checkFiles(deps: Dependencies): Promise<{ count: number; problems: string[] }> {
  const list = async (): Promise<NamedFile[]> =>
    listNamedFiles(deps.db, await tableNames(deps.db, engineOf(deps.settings)));
  const files = await list();
  const checks = aFewAtOnce(files, async (file) => {
    try {
      await finished((await deps.files.open(file, file.checksum)).resume());
      return { file, problem: null };
    } catch (error) {
      if (error instanceof StorageUnavailableError) throw error;
      const message = messageOf(error);
      const isNamed = message.includes(file.storageKey);
      return {
        file,
        problem: isNamed ? message : `The stored file ${file.storageKey} does not open: ${message}`,
      };
    }
  });
  const failures = new Map<string, string>();
  for await (const { file, problem } of checks) if (problem) failures.set(file.storageKey, problem);
  if (failures.size === 0) return { count: files.length, problems: [] };

  // A file whose record was removed meanwhile is rightly gone.
  const stillNamed = await list();
  return { count: files.length, problems: stillNamed.flatMap((file) => failures.get(file.storageKey) ?? []) };
}
