import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openBilling } from '../../invoices/testing/billing';

test('whatever names a person, an entity or a deadline is found by an index, so undoing reads no whole table', async () => {
  const { db } = (await openBilling()).portal.deps;
  const { rows: keys } = await sql`select t.name as "table", k."from" as "column"
    from sqlite_master t, pragma_foreign_key_list(t.name) k
    where t.type = 'table' and k."table" in ('users', 'entities', 'obligations')`.execute(db);

  const scanned = [];
  for (const { table, column } of keys) {
    const { rows: steps } =
      await sql`explain query plan select 1 from ${sql.id(table)} where ${sql.id(column)} = 'x'`.execute(db);
    if (!steps.every(({ detail }) => detail.startsWith('SEARCH'))) scanned.push(`${table}.${column}`);
  }
  expect(keys.length).toBeGreaterThan(30);
  expect(scanned).toEqual([]);
});
