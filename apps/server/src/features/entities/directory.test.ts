import { expect, onTestFinished, test } from 'vitest';
import { openDependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import { openPortal } from '../../testing/vitest';
import { createEntities, createEntity } from './create-entities';

const namesIn = async (api, query) =>
  (await api.call('listEntities', { query })).items.map(({ name }) => name);

/** The directory is already in memory. `outside` has connections of its own, and tells the server nothing. */
async function warmDirectory(now = undefined) {
  const portal = await openPortal({ now });
  const jo = await portal.addClient({ name: 'Jo Quill' });
  const alder = await portal.addEntity({ name: 'Alder Ltd', clientIds: [jo.id] });
  await portal.catchUp();
  const { clock, deps, admin } = portal;
  const outside = await openDependencies(deps.settings, { kind: 'existing', clock, stderr: process.stderr });
  onTestFinished(() => outside.db.destroy());
  expect(await admin.call('countEntities')).toMatchObject({ all: 2 });
  return {
    portal,
    outside,
    jo,
    alder,
    names: (query) => namesIn(admin, query),
    counts: () => admin.call('countEntities'),
    set: (table, { id }, values) => outside.db.updateTable(table).set(values).where('id', '=', id).execute(),
  };
}

test('an entity that another process adds, renames, flags, ends or removes is found and counted so at once', async () => {
  const { outside, alder, names, counts, set } = await warmDirectory();
  const birch = await transact(outside, null, (tx) =>
    createEntity(tx, alder.firmId, { name: 'Birch Ltd', kind: 'sole_trader' }),
  );
  expect(await names({ search: 'ltd' })).toEqual(['Alder Ltd', 'Birch Ltd']);

  await set('entities', birch, { name: 'Acer Ltd', sortName: 'acer ltd', searchText: 'acer ltd' });
  expect(await names({ search: 'ltd' })).toEqual(['Acer Ltd', 'Alder Ltd']);
  expect(await names({ search: 'birch' })).toEqual([]);

  await set('entities', birch, { isFlagged: 1 });
  expect(await counts()).toMatchObject({ all: 3, flagged: 1, ended: 0 });
  await set('entities', birch, { endedOn: '2027-01-01' });
  expect(await counts()).toMatchObject({ all: 2, flagged: 0, ended: 1 });
  await outside.db.deleteFrom('entities').where('id', '=', birch.id).execute();
  expect(await counts()).toMatchObject({ all: 2, ended: 0 });
});

test('a contact that another process renames, unlinks or links is searched so at once', async () => {
  const { outside, jo, alder, names, set } = await warmDirectory();
  const found = (search) => names({ search, only: 'businesses' });
  expect(await found('quill')).toEqual(['Alder Ltd']);
  await set('users', jo, { searchText: 'jo vellum' });
  expect([await found('quill'), await found('vellum')]).toEqual([[], ['Alder Ltd']]);

  await outside.db.deleteFrom('entityClients').where('entityId', '=', alder.id).execute();
  expect(await found('vellum')).toEqual([]);
  await outside.db.insertInto('entityClients').values({ entityId: alder.id, userId: jo.id }).execute();
  expect(await found('vellum')).toEqual(['Alder Ltd']);
});

test('a deadline that another process moves or files changes the views at once', async () => {
  const { portal, alder, counts, set } = await warmDirectory();
  const deadline = await portal.addObligation({ entityId: alder.id, dueDate: '2027-01-20' });
  expect(await counts()).toMatchObject({ due_soon: 1, overdue: 0 });
  await set('obligations', deadline, { dueDate: '2027-01-10' });
  expect(await counts()).toMatchObject({ due_soon: 0, overdue: 1 });
  await set('obligations', deadline, { status: 'done', doneOn: '2027-01-15' });
  expect(await counts()).toMatchObject({ due_soon: 0, overdue: 0 });
});

test('a database that comes back without its latest commits is read afresh', async () => {
  const { portal, outside, alder, names, set } = await warmDirectory();
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  const { id } = await portal.addObligation({ entityId: alder.id });
  const shown = async () => [
    await names({ search: 'ltd' }),
    (await portal.admin.call('listWork')).items.length,
  ];
  expect(await shown()).toEqual([['Alder Ltd', 'Birch Ltd'], 1]);

  await outside.db.deleteFrom('entities').where('id', '=', birch.id).execute();
  await set('obligations', { id }, { status: 'done', doneOn: '2027-01-15' });
  await outside.db.deleteFrom('entityChanges').execute();
  Object.defineProperty(portal.deps.cluster, 'returnCount', { value: 1, writable: true });
  expect(await shown()).toEqual([['Alder Ltd'], 0]);
});

test('midnight in London moves an entity into Due soon, with nothing written', async () => {
  const { portal, alder, counts } = await warmDirectory(new Date('2027-08-07T22:59:59.999Z'));
  await portal.addObligation({ entityId: alder.id, dueDate: '2027-09-07' });
  expect(await counts()).toMatchObject({ due_soon: 0 });
  portal.clock.advance(1);
  expect(await counts()).toMatchObject({ due_soon: 1 });
});

test('nobody finds or counts an entity of another firm, nor a client one that is not theirs', async () => {
  const { portal, outside, jo, alder, names, counts } = await warmDirectory();
  const { id: firmId } = await portal.addFirm('Another Firm');
  const stranger = portal.as((await portal.addStaff({ firmId })).email);
  await portal.addEntity({ name: 'Foreign Ltd', firmId, utr: '2234567890' });
  await portal.addEntity({ name: 'Neighbour Ltd' });

  expect(await names({ search: 'ltd' })).toEqual(['Alder Ltd', 'Neighbour Ltd']);
  expect(await names({ search: '2234567890' })).toEqual([]);
  expect(await counts()).toMatchObject({ all: 3 });
  expect(await namesIn(stranger, { search: 'ltd' })).toEqual(['Foreign Ltd']);
  expect(await namesIn(stranger, { personId: jo.id })).toEqual([]);

  expect(await namesIn(portal.as(jo.email), { search: 'ltd' })).toEqual(['Alder Ltd']);
  await outside.db.deleteFrom('entityClients').where('entityId', '=', alder.id).execute();
  expect(await namesIn(portal.as(jo.email), { search: 'ltd' })).toEqual([]);
});

test('a search that finds hundreds pages through them all in order, and finds their work', async () => {
  const { portal, outside, alder } = await warmDirectory();
  const wanted = Array.from({ length: 520 }, (_, index) => `Unit ${1000 + index}`);
  const items = wanted.toReversed().map((name) => ({ details: { name, kind: 'sole_trader' } }));
  const [unit] = await transact(outside, null, (tx) => createEntities(tx, alder.firmId, items));
  const { id } = await portal.addObligation({ entityId: unit.id });
  await portal.addObligation({ entityId: alder.id });

  const query = { search: 'unit', limit: 300 };
  const first = await portal.admin.call('listEntities', { query });
  const second = await portal.admin.call('listEntities', { query: { ...query, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(wanted);
  expect(second.nextCursor).toBeNull();
  expect((await portal.admin.call('listWork', { query })).items).toMatchObject([{ id }]);
  expect(await portal.admin.call('summariseWork', { query: { search: 'unit' } })).toMatchObject({
    total: 1,
    entityCount: 1,
  });
});
