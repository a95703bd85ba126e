import { expect, inject, test } from 'vitest';
import { dumpTables } from '../testing/dump';
import { openPortal } from '../testing/vitest';
import { MIGRATIONS, migrate } from './migrate';

const engine = inject('postgresUrl') ? 'postgres' : 'sqlite';

test('a migration that fails halfway leaves nothing behind', async () => {
  const { db } = (await openPortal()).deps;
  const before = await dumpTables(db);
  const broken = () => ['create table half (id integer)', 'select * from missing'];

  await expect(migrate(db, engine, { ...MIGRATIONS, '9999-broken': broken })).rejects.toThrow('missing');

  expect(await dumpTables(db)).toEqual(before);
});

test('a migration runs once when two starts race for it', async () => {
  const { db } = (await openPortal()).deps;
  const next = {
    ...MIGRATIONS,
    '9999-next': () => ['create table once (n integer)', 'insert into once values (1)'],
  };
  await Promise.all([migrate(db, engine, next), migrate(db, engine, next)]);
  expect((await dumpTables(db)).once).toEqual(['{"n":1}']);
});

test('data from a newer release is refused', async () => {
  const portal = await openPortal();
  await portal.deps.db.insertInto('migrations').values({ name: '9999-future' }).execute();
  await expect(portal.restart()).rejects.toThrow('A newer release of the portal has used');
});
