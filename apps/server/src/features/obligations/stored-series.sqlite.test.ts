import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { HOLDERS } from './stored-series';

/** Nothing that a person made is lost when these go with their obligation. */
const DISPOSABLE = ['chasingEvents', 'stoppedObligations'];

test('every table that refers to an obligation keeps it from being withdrawn', async () => {
  const { db } = (await openPortal()).deps;
  const { rows } = await sql`select distinct tables.name from sqlite_master as tables,
    pragma_foreign_key_list(tables.name) as keys where keys."table" = 'obligations'`.execute(db);
  expect(rows.map(({ name }) => name).sort()).toEqual([...HOLDERS, ...DISPOSABLE].sort());
});
