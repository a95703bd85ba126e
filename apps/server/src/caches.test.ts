import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from './core/clock';
import { openDependencies } from './core/dependencies';
import { transact } from './core/transaction';
import { createEntity } from './features/entities';
import { addObligation } from './features/obligations';
import { saveTaxDetails } from './features/tax-payments/details';
import { buildWorld } from './testing/access-world';
import { openPortal } from './testing/vitest';

// Each test reads first, so that whatever the server keeps is warm when the change comes.

/** `outside` has connections of its own, as a command or another server has, and tells this server nothing. */
async function warmWorld(now = undefined) {
  const portal = await openPortal({ now: now && new Date(now) });
  const world = await buildWorld(portal);
  await portal.catchUp();
  const { clock, deps } = portal;
  const outside = await openDependencies(deps.settings, { kind: 'existing', clock, stderr: process.stderr });
  onTestFinished(() => outside.db.destroy());

  const as = (actor) => portal.as(world.actors[actor].email);
  const params = { entityId: world.entity.id };
  const dashboard = (actor = 'accountant') => as(actor).call('getDashboard', { params });
  const work = async (query = {}, actor = 'accountant') =>
    (await as(actor).call('listWork', { query })).items;
  await dashboard();
  await work();
  await work({ stage: 'filed' });
  return {
    ...world,
    outside,
    as,
    params,
    dashboard,
    work,
    rowOf: async ({ id }) => (await work()).find((row) => row.id === id),
    set: (table, { id }, values) => outside.db.updateTable(table).set(values).where('id', '=', id).execute(),
  };
}

describe('another process writes', () => {
  test('a deadline that it adds, changes, files or removes shows so on the dashboard and the work list', async () => {
    const { outside, entity, dashboard, work, set } = await warmWorld();
    const added = await transact(outside, null, (tx) =>
      addObligation(tx, entity, { type: 'vat', periodLabel: 'First', dueDate: '2027-09-07' }),
    );
    const labelIn = (rows) => rows.find(({ id }) => id === added.id)?.periodLabel;
    const shown = async () => ({
      staff: labelIn((await dashboard()).obligations),
      client: labelIn((await dashboard('linkedClient')).obligations),
      open: labelIn(await work()),
      filed: labelIn(await work({ stage: 'filed' })),
    });
    expect(await shown()).toEqual({ staff: 'First', client: 'First', open: 'First' });

    await set('obligations', added, { periodLabel: 'Second' });
    expect(await shown()).toEqual({ staff: 'Second', client: 'Second', open: 'Second' });

    await set('obligations', added, { status: 'done', doneOn: '2027-01-15' });
    expect(await shown()).toEqual({ staff: 'Second', client: 'Second', filed: 'Second' });

    await outside.db.deleteFrom('obligations').where('id', '=', added.id).execute();
    expect(await shown()).toEqual({});
  });

  test('a document that it hides, shows, detaches or attaches shows so on the client’s dashboard', async () => {
    const { outside, document, dashboard, set } = await warmWorld();
    const attached = async () => (await dashboard('linkedClient')).obligations[0].documentIds;
    expect(await attached()).toEqual([document.id]);
    await set('documents', document, { isFirmOnly: 1 });
    expect(await attached()).toEqual([]);
    await set('documents', document, { isFirmOnly: 0 });
    expect(await attached()).toEqual([document.id]);

    const detach = outside.db.deleteFrom('attachments').where('documentId', '=', document.id);
    const links = await detach.returningAll().execute();
    expect(await attached()).toEqual([]);
    await outside.db.insertInto('attachments').values(links).execute();
    expect(await attached()).toEqual([document.id]);
  });

  test('the work list follows the client, the request and the tax beside a deadline', async () => {
    const { portal, outside, as, entity, rowOf, set } = await warmWorld();
    const tax = await portal.addObligation({ entityId: entity.id, action: 'pay', dueDate: '2027-01-17' });
    expect(await rowOf(tax)).toMatchObject({ entityName: entity.name, missingCount: 0 });
    await set('entities', entity, { name: 'Renamed Ltd' });
    expect(await rowOf(tax)).toMatchObject({ entityName: 'Renamed Ltd' });
    await set('entities', entity, { accountantId: null });
    expect(await rowOf(tax)).toMatchObject({ accountantName: null });

    for (const [amountPence, penaltyPence] of [
      [20_000_00, 600_00],
      [10_000_00, 300_00],
    ]) {
      const details = { amountPence, reference: null, saidPaid: null };
      await transact(outside, null, (tx) => saveTaxDetails(tx, tax.id, details, 1));
      expect(await rowOf(tax)).toMatchObject({ penaltyPence });
    }

    const body = { obligationIds: [tax.id], title: 'Records', items: [{ kind: 'document', label: 'P60' }] };
    const { sent } = await as('accountant').call('sendRequests', { body });
    expect(await rowOf(tax)).toMatchObject({ missingCount: 1 });
    await set('requests', { id: sent[0].requestId }, { missingCount: 0 });
    expect(await rowOf(tax)).toMatchObject({ missingCount: 0 });
  });

  test('the client list’s searches and counts follow an entity, its contacts and its deadlines', async () => {
    const { outside, as, entity, obligation, linked, unlinked, set } = await warmWorld();
    const staff = as('accountant');
    const isFoundBy = async (search) =>
      (await staff.call('listEntities', { query: { search } })).items.some(({ id }) => id === entity.id);
    expect([await isFoundBy('zebra'), await isFoundBy(linked.email)]).toEqual([false, true]);
    await set('entities', entity, { searchText: 'zebra ltd' });
    expect(await isFoundBy('zebra')).toBe(true);
    await set('users', linked, { searchText: 'yak' });
    expect(await isFoundBy('yak')).toBe(true);
    await outside.db.deleteFrom('entityClients').where('entityId', '=', entity.id).execute();
    expect(await isFoundBy('yak')).toBe(false);
    await outside.db
      .insertInto('entityClients')
      .values({ entityId: entity.id, userId: unlinked.id })
      .execute();
    expect(await isFoundBy(unlinked.email)).toBe(true);

    const before = await staff.call('countEntities');
    expect(before.overdue).toBe(1);
    await set('obligations', obligation, { status: 'done', doneOn: '2027-01-15' });
    await transact(outside, null, (tx) =>
      createEntity(tx, entity.firmId, { name: 'New Ltd', kind: 'limited_company' }),
    );
    expect(await staff.call('countEntities')).toMatchObject({ all: before.all + 1, overdue: 0 });
  });

  test('a link, a role or a session that it takes away is gone on the very next request', async () => {
    const { portal, outside, as, params, linked, dashboard, set } = await warmWorld();
    const statusOf = async (actor, name, input) => (await as(actor).send(name, input)).status;
    await dashboard('linkedClient');
    await outside.db.deleteFrom('entityClients').where('userId', '=', linked.id).execute();
    expect(await statusOf('linkedClient', 'getDashboard', { params })).toBe(404);

    const admin = await portal.admin.call('getMe');
    expect(await statusOf('admin', 'getSystemStatus')).toBe(200);
    await set('users', admin, { role: 'accountant' });
    expect(await statusOf('admin', 'getSystemStatus')).toBe(403);

    await outside.db.deleteFrom('sessions').execute();
    expect(await statusOf('accountant', 'getDashboard', { params })).toBe(401);
  });
});

test('what was kept for one reader is never given to another', async () => {
  const { as, actors, params, document, dashboard, work } = await warmWorld();
  const attachedFor = async (actor) => (await dashboard(actor)).obligations[0].documentIds;
  expect(await attachedFor('linkedClient')).toEqual([document.id]);
  expect(await attachedFor('accountant')).toHaveLength(2);
  for (const actor of ['unlinkedClient', 'otherAdmin']) {
    expect((await as(actor).refusal('getDashboard', { params })).status).toBe(404);
  }

  for (const actor of ['accountant', 'otherAdmin']) {
    const { foreignIds } = actors[actor];
    const open = await work({}, actor);
    expect(open.length).toBeGreaterThan(0);
    expect(open.filter(({ id }) => foreignIds.includes(id))).toEqual([]);

    const { items } = await as(actor).call('listEntities', { query: { search: 'example' } });
    expect(items.length).toBeGreaterThan(0);
    expect(items.filter(({ id }) => foreignIds.includes(id))).toEqual([]);

    const [{ id, dueDate }] = open;
    await as(actor).call('updateObligation', {
      params: { obligationId: id },
      body: { version: 1, status: 'done' },
    });
    expect(await work({ stage: 'filed' }, actor)).toMatchObject([{ id, dueDate }]);
  }
});

test('another firm’s change is not taken into what was kept for this one', async () => {
  const { as, actors, work, set } = await warmWorld();
  const shown = async () => [
    await work(),
    await as('accountant').call('listEntities', { query: { search: 'example' } }),
    await as('accountant').call('countEntities'),
  ];
  const before = await shown();
  const [theirs] = await work({}, 'otherAdmin');
  expect(actors.accountant.foreignIds).toContain(theirs.entityId);

  await set('obligations', theirs, { periodLabel: 'Changed' });
  expect(await shown()).toEqual(before);
});

test('a token that was accepted is refused from the moment that it expires', async () => {
  const { portal, as, params } = await warmWorld();
  const holder = portal.anonymous.with(await as('accountant').headers());
  portal.clock.advance(15 * MINUTE_MS - 1);
  await holder.call('getDashboard', { params });
  portal.clock.advance(1);
  expect((await holder.refusal('getDashboard', { params })).status).toBe(401);
});

test('a server that has lost its files stops saying that it is ready after two seconds', async () => {
  const { anonymous, deps } = await openPortal();
  await anonymous.call('getReadiness');
  vi.spyOn(deps.files.storage, 'read').mockImplementation(() => {
    throw new Error('The bucket is gone.');
  });
  // The probe is timed by the steady clock, which setting the machine's time does not move.
  const steadyNow = performance.now.bind(performance);
  const later = vi.spyOn(performance, 'now').mockImplementation(() => steadyNow() + 2 * SECOND_MS);
  onTestFinished(() => later.mockRestore());
  expect((await anonymous.refusal('getReadiness')).status).toBe(503);
});

test.for([
  { season: 'winter', day: '2027-01-15', yearBefore: '2026-01-15', midnight: '2027-01-16T00:00:00Z' },
  { season: 'summer', day: '2027-08-07', yearBefore: '2026-08-07', midnight: '2027-08-07T23:00:00Z' },
])('nothing kept outlasts midnight in London, in $season', async ({ day, yearBefore, midnight }) => {
  const { portal, entity, dashboard, work, rowOf } = await warmWorld(Date.parse(midnight) - 1);
  // Nothing falls due for this one, so no nightly task writes to it and only the date can refresh it.
  const quiet = await portal.addEntity();
  const done = await portal.addObligation({ entityId: quiet.id, dueDate: yearBefore, doneOn: yearBefore });
  const due = await portal.addObligation({ entityId: entity.id, dueDate: day });
  const shown = async () => ({
    onDashboard: (await dashboard()).obligations.find(({ id }) => id === due.id).status,
    onWorkList: (await rowOf(due)).status,
    done: (await portal.admin.call('getDashboard', { params: { entityId: quiet.id } })).obligations,
    filed: await work({ stage: 'filed' }),
  });

  const stillShown = [{ id: done.id }];
  expect(await shown()).toMatchObject({
    onDashboard: 'pending',
    onWorkList: 'pending',
    done: stillShown,
    filed: stillShown,
  });
  portal.clock.advance(1);
  expect(await shown()).toEqual({ onDashboard: 'overdue', onWorkList: 'overdue', done: [], filed: [] });
});

test('the order by risk and the count of overdue clients change at midnight in London', async () => {
  const portal = await openPortal({ now: new Date('2027-08-07T22:59:59.999Z') });
  // The later one has a little more at stake, which tells only once both have no days left.
  for (const [periodLabel, dueDate, amountPence] of [
    ['Sooner', '2027-08-07', 10_000_00],
    ['Later', '2027-08-08', 10_100_00],
  ]) {
    const { id: entityId } = await portal.addEntity();
    const { id } = await portal.addObligation({ entityId, action: 'pay', periodLabel, dueDate });
    await portal.admin.call('setTaxAmount', {
      params: { obligationId: id },
      body: { amountPence, reference: null, version: 0 },
    });
  }
  const shown = async () => [
    (await portal.admin.call('listWork', { query: { sort: 'risk' } })).items[0].periodLabel,
    (await portal.admin.call('countEntities')).overdue,
  ];
  expect(await shown()).toEqual(['Sooner', 0]);
  portal.clock.advance(1);
  expect(await shown()).toEqual(['Later', 1]);
});
