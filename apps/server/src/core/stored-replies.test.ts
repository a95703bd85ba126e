import { IDEMPOTENCY_HEADER, routes } from '@portal/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { GUARDED_CASES } from '../testing/access-cases';
import { buildWorld } from '../testing/access-world';
import { dumpTables } from '../testing/dump';
import { openPortal } from '../testing/vitest';
import { DAY_MS } from './clock';

const keyed = (api, key = 'key-1') => api.with({ [IDEMPOTENCY_HEADER]: key });
const NEW_BUSINESS = { body: { name: 'Acme', kind: 'llp', utr: '2234567890' } };
const countOf = async (api) => (await api.call('countEntities')).all;

test('every queued write, sent again with its key, gets its first reply and changes nothing', async () => {
  const portal = await openPortal();
  const world = await buildWorld(portal);
  const names = Object.keys(routes).filter(
    (name) => routes[name].offline === 'queued' && !routes[name].needsNoKey,
  );
  expect(names).toEqual(expect.arrayContaining(['createObligation', 'updateEntity', 'removeDocument']));

  for (const name of names) {
    const actor = routes[name].roles.includes('admin') ? 'admin' : 'linkedClient';
    const api = keyed(actor === 'admin' ? portal.admin : portal.as(world.linked.email), name);
    const input = await GUARDED_CASES[name].input(world, actor);
    const first = await api.call(name, input);
    await portal.catchUp();
    const before = await dumpTables(portal.deps.db);
    expect(await api.call(name, input), name).toEqual(first);
    expect(await dumpTables(portal.deps.db), name).toEqual(before);
  }
});

test('repeats at once make one change, and writes with no key are each their own', async () => {
  const { admin } = await openPortal();
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => keyed(admin).call('createEntity', NEW_BUSINESS)),
  );
  expect(replies).toEqual(Array(5).fill(replies[0]));
  expect(await countOf(admin)).toBe(1);
  await admin.call('createEntity', NEW_BUSINESS);
  await admin.call('createEntity', NEW_BUSINESS);
  expect(await countOf(admin)).toBe(3);
});

test('a key belongs to one user and one request, and is no way round the session or the role', async () => {
  const portal = await openPortal();
  const accountant = await portal.addStaff();
  const theirs = keyed(portal.as(accountant.email));
  const first = await keyed(portal.admin).call('createEntity', NEW_BUSINESS);
  expect((await theirs.call('createEntity', NEW_BUSINESS)).id).not.toBe(first.id);
  expect(await theirs.refusal('createEntity', { body: { name: 'Other', kind: 'llp' } })).toMatchObject({
    code: 'conflict',
  });
  expect(await keyed(portal.admin, 'k'.repeat(201)).refusal('createEntity', NEW_BUSINESS)).toMatchObject({
    status: 400,
  });

  await portal.deps.db.updateTable('users').set({ role: 'client' }).where('id', '=', accountant.id).execute();
  expect(await theirs.refusal('createEntity', NEW_BUSINESS)).toMatchObject({ status: 403 });
  await portal.admin.call('signOut');
  expect(await keyed(portal.admin).refusal('createEntity', NEW_BUSINESS)).toMatchObject({ status: 401 });
});

test('a refusal does not use the key up, and a reply that cannot be stored undoes its change', async () => {
  const portal = await openPortal();
  const { id: entityId } = await portal.addEntity();
  const rename = (version) => ({ params: { entityId }, body: { version, name: 'Renamed' } });
  expect(await keyed(portal.admin).refusal('updateEntity', rename(0))).toMatchObject({ code: 'stale' });
  await keyed(portal.admin).call('updateEntity', rename(1));

  await sql`create unique index "oneReplyEach" on "storedReplies" ("userId")`.execute(portal.deps.db);
  expect(await keyed(portal.admin, 'key-2').refusal('createEntity', NEW_BUSINESS)).toMatchObject({
    status: 500,
  });
  expect(await countOf(portal.admin)).toBe(1);
});

test('a reply is kept sealed, through a restart and a year away, and then forgotten', async () => {
  const portal = await openPortal();
  const first = await keyed(portal.admin).call('createEntity', NEW_BUSINESS);
  const stored = async () => (await dumpTables(portal.deps.db)).storedReplies;
  expect(await stored()).toEqual([expect.not.stringMatching(/Acme|2234567890/)]);

  portal.clock.advance(366 * DAY_MS);
  await portal.restart();
  expect(await keyed(portal.admin).call('createEntity', NEW_BUSINESS)).toEqual(first);
  portal.clock.advance(40 * DAY_MS);
  await portal.catchUp();
  expect(await stored()).toEqual([]);
});
