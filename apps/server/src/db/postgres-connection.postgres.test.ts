import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { openPostgres } from './postgres';

test('an address with options of its own keeps them, and the keep-alives too', async () => {
  const url = `${inject('postgresUrl')}/postgres?options=-c%20work_mem%3D7MB`;
  const db = await openPostgres(url, () => {});
  onTestFinished(() => db.destroy());
  const { rows } = await sql`
    select current_setting('work_mem') as memory, current_setting('tcp_keepalives_idle') as idle`.execute(db);
  expect(rows).toEqual([{ memory: '7MB', idle: '10' }]);
});
