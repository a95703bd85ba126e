import { expect, test, vi } from 'vitest';
import { openDependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import { openPortal } from '../../testing/vitest';
import { addObligation } from './add-obligation';

async function company(now = '2027-08-01T10:00:00Z') {
  const portal = await openPortal({ now: new Date(now) });
  const entity = await portal.addEntity();
  const params = { entityId: entity.id };
  return {
    portal,
    entity,
    add: (details) => portal.addObligation({ ...params, ...details }),
    read: async () => (await portal.admin.call('getDashboard', { params })).obligations,
    edit: ({ id, version }, body) =>
      portal.admin.call('updateObligation', { params: { obligationId: id }, body: { version, ...body } }),
    stored: () => portal.deps.db.selectFrom('obligations').select(['status', 'version']).execute(),
  };
}

test.for(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a due date stays put when it is opened and saved three times in %s',
  async (zone, { onTestFinished }) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(new Date('2027-08-07T00:00:00Z').getTimezoneOffset()).not.toBe(0);
    const { portal, add, read, edit } = await company();
    const params = { obligationId: (await add({ dueDate: '2027-08-07' })).id };

    for (const note of ['one', 'two', 'three']) {
      const opened = await portal.admin.call('getObligation', { params });
      expect((await edit(opened, { dueDate: opened.dueDate, note })).dueDate).toBe('2027-08-07');
    }
    expect(await read()).toMatchObject([{ dueDate: '2027-08-07', note: 'three' }]);
    expect((await portal.admin.call('listEntities')).items).toMatchObject([
      { nextTask: { dueDate: '2027-08-07' } },
    ]);
  },
);

test('overdue begins at midnight in London, on every read, before any job has run', async () => {
  const { portal, add, read } = await company('2027-08-07T22:59:00Z');
  const params = { obligationId: (await add({ dueDate: '2027-08-07' })).id };
  const everyRead = async () => [
    (await read())[0].status,
    (await portal.admin.call('getObligation', { params })).status,
    (await portal.admin.call('listEntities')).items[0].nextTask.status,
  ];

  expect(await everyRead()).toEqual(['pending', 'pending', 'pending']);
  portal.clock.set('2027-08-07T23:00:00Z');
  expect(await everyRead()).toEqual(['overdue', 'overdue', 'overdue']);
  expect((await portal.admin.call('getObligation', { params })).today).toBe('2027-08-08');
});

test('the nightly job stores overdue without spoiling an open edit, and a later date undoes it', async () => {
  const { portal, add, edit, stored } = await company('2027-08-07T22:59:00Z');
  const opened = await add({ dueDate: '2027-08-07' });
  await portal.catchUp();
  expect(await stored()).toEqual([{ status: 'pending', version: 1 }]);

  portal.clock.set('2027-08-07T23:00:00Z');
  await portal.catchUp();
  expect(await stored()).toEqual([{ status: 'overdue', version: 1 }]);

  expect(await edit(opened, { dueDate: '2027-09-01' })).toMatchObject({ status: 'pending' });
  expect(await stored()).toEqual([{ status: 'pending', version: 2 }]);
});

test('a server that was off overnight catches up when it starts, however much fell due', async () => {
  const { portal, entity, stored } = await company();
  await transact(portal.deps, null, async (tx) => {
    for (let n = 0; n < 501; n += 1)
      await addObligation(tx, entity, { type: 'vat', periodLabel: 'Q', dueDate: '2027-08-07' });
  });
  await portal.stop();
  portal.clock.set('2027-08-20T09:00:00Z');
  await portal.restart();
  expect(new Set((await stored()).map(({ status }) => status))).toEqual(new Set(['overdue']));
});

test('the dashboard holds all that is open and 12 months of what is done, by due date', async () => {
  const { add, read } = await company();
  expect(await read()).toEqual([]);
  await add({ periodLabel: 'Far off', dueDate: '2030-01-01' });
  await add({ periodLabel: 'Done a year ago', dueDate: '2026-08-07', doneOn: '2026-08-01' });
  await add({ periodLabel: 'Done too long ago', dueDate: '2026-08-07', doneOn: '2026-07-31' });
  await add({ periodLabel: 'Very late', dueDate: '2020-01-01' });

  expect((await read()).map(({ periodLabel, status }) => [periodLabel, status])).toEqual([
    ['Very late', 'overdue'],
    ['Done a year ago', 'done'],
    ['Far off', 'pending'],
  ]);
});

test('the dashboard shows at once what was written through another connection', async () => {
  const { portal, entity, read } = await company();
  await read();
  const command = await openDependencies(portal.deps.settings, {
    kind: 'existing',
    clock: portal.clock,
    stderr: process.stderr,
  });
  await transact(command, null, (tx) =>
    addObligation(tx, entity, { type: 'vat', periodLabel: 'Q', dueDate: '2027-09-07' }),
  );
  await command.db.destroy();
  expect(await read()).toMatchObject([{ periodLabel: 'Q' }]);
});

test('a deadline added by hand takes its type’s usual action, and no action that the type lacks', async () => {
  const { portal, entity } = await company();
  const params = { entityId: entity.id };
  const body = { type: 'corporation_tax', periodLabel: 'Year to 31 Mar', dueDate: '2028-01-01' };
  const added = await portal.admin.call('createObligation', { params, body });
  expect(added).toMatchObject({ action: 'pay', rule: null, dateSource: 'staff', note: '', documentIds: [] });

  const refusal = await portal.admin.refusal('createObligation', {
    params,
    body: { ...body, type: 'fps', action: 'pay' },
  });
  expect(Object.keys(refusal.fields)).toEqual(['action']);
});

test('an edit of an older version is refused, and a deleted obligation is gone', async () => {
  const { portal, add, edit, read } = await company();
  const opened = await add();
  await edit(opened, { note: 'First' });
  await expect(edit(opened, { note: 'Second' })).rejects.toThrow('stale');
  expect(await read()).toMatchObject([{ note: 'First' }]);

  const params = { obligationId: opened.id };
  await portal.admin.call('deleteObligation', { params });
  expect(await read()).toEqual([]);
  expect((await portal.admin.refusal('getObligation', { params })).status).toBe(404);
});
