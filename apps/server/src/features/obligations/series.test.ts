import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';

const ACCOUNTS = { yearEnd: '2026-03-31', lastAccountsTo: '2025-03-31' };
const STATEMENTS = { incorporatedOn: '2010-02-01', lastConfirmationOn: '2026-02-01' };

/** A company with one series, on 15 January 2027. */
async function company(facts) {
  const portal = await openPortal({ now: new Date('2027-01-15T10:00:00Z') });
  const { admin } = portal;
  const created = await admin.call('createEntity', {
    body: { name: 'Acme', kind: 'limited_company', ...facts },
  });
  const params = { entityId: created.id };
  const all = async () => (await admin.call('getDashboard', { params })).obligations;
  const entity = () => admin.call('getEntity', { params });
  return {
    portal,
    all,
    entity,
    open: async () => (await all()).filter(({ status }) => status !== 'done'),
    edit: ({ id, version }, body) =>
      admin.call('updateObligation', { params: { obligationId: id }, body: { version, ...body } }),
    editFacts: async (body) =>
      admin.call('updateEntity', { params, body: { version: (await entity()).version, ...body } }),
  };
}

test('marking accounts done brings the next, and reopening them takes it away again', async () => {
  const { open, edit, entity, editFacts } = await company(ACCOUNTS);
  const [first] = await open();
  expect(first).toMatchObject({
    periodLabel: 'Year to 31 Mar 2026',
    dueDate: '2026-12-31',
    status: 'overdue',
  });

  const done = await edit(first, { status: 'done' });
  expect(done).toMatchObject({ status: 'done', doneOn: '2027-01-15' });
  expect(await open()).toMatchObject([{ dueDate: '2027-12-31', dateSource: 'rule' }]);
  expect(await entity()).toMatchObject({ lastAccountsTo: '2026-03-31' });

  await editFacts({ name: 'Acme Ltd', lastAccountsTo: '2026-03-31' });
  await edit(done, { status: 'pending' });
  expect(await open()).toMatchObject([{ id: first.id, status: 'overdue', doneOn: null }]);
  expect(await entity()).toMatchObject({ lastAccountsTo: '2025-03-31' });
});

test('a confirmation statement filed early runs from today, or from the date given', async () => {
  const { open, edit, entity } = await company(STATEMENTS);
  const [first] = await open();
  expect(first).toMatchObject({ periodEnd: '2027-02-01', dueDate: '2027-02-15' });

  const done = await edit(first, { status: 'done' });
  expect(await open()).toMatchObject([{ periodEnd: '2028-01-15', dueDate: '2028-01-29' }]);
  await edit(done, { status: 'done', confirmationDate: '2027-01-04' });
  expect(await open()).toMatchObject([{ periodEnd: '2028-01-04', dueDate: '2028-01-18' }]);
  expect(await entity()).toMatchObject({ lastConfirmationOn: '2027-01-04' });
});

test('a statement cannot be dated in the future, nor on or before the previous one', async () => {
  const { open, edit } = await company(STATEMENTS);
  const [first] = await open();
  for (const confirmationDate of ['2027-01-16', '2026-02-01', '2025-12-01']) {
    await expect(edit(first, { status: 'done', confirmationDate })).rejects.toThrow(
      '"fields":{"confirmationDate"',
    );
  }
  expect(await open()).toEqual([first]);

  await edit(first, { status: 'done' });
  await expect(edit((await open())[0], { status: 'done' })).rejects.toThrow('made up to 15 Jan 2027');
});

test('a new year end moves the deadline, even after its form was saved unchanged', async () => {
  const { open, edit, editFacts } = await company(ACCOUNTS);
  const [first] = await open();
  const { dueDate, periodLabel, note } = first;
  expect(await edit(first, { dueDate, periodLabel, note, status: 'pending' })).toEqual(first);

  await editFacts({ yearEnd: '2026-01-31' });
  expect(await open()).toMatchObject([
    { id: first.id, periodLabel: 'Year to 31 Jan 2026', dueDate: '2026-10-31' },
  ]);
});

test('a date, label or note set by staff is never overwritten', async () => {
  const { open, edit, editFacts } = await company(ACCOUNTS);
  const own = { dueDate: '2027-03-31', periodLabel: 'Extended year', note: 'Extension granted' };
  await edit((await open())[0], own);

  await editFacts({ yearEnd: '2026-01-31' });
  expect(await open()).toMatchObject([{ ...own, dateSource: 'staff', periodEnd: '2026-01-31' }]);
  await editFacts({ kind: 'sole_trader' });
  expect(await open()).toMatchObject([own]);
});

test('a deleted deadline never comes back, and its series moves on', async () => {
  const { portal, open, editFacts } = await company(ACCOUNTS);
  await portal.admin.call('deleteObligation', { params: { obligationId: (await open())[0].id } });
  expect(await open()).toMatchObject([{ periodEnd: '2027-03-31' }]);

  await editFacts({ kind: 'sole_trader' });
  expect(await open()).toEqual([]);
  await editFacts({ kind: 'limited_company' });
  expect(await open()).toMatchObject([{ periodEnd: '2027-03-31' }]);
});

test('entering a newer filing settles its deadline, and an older one is then refused', async () => {
  const { all, editFacts } = await company(ACCOUNTS);
  await editFacts({ lastAccountsTo: '2026-03-31' });
  expect(await all()).toMatchObject([
    { periodEnd: '2026-03-31', status: 'done' },
    { periodEnd: '2027-03-31', status: 'pending' },
  ]);
  await expect(editFacts({ lastAccountsTo: '2025-03-31' })).rejects.toThrow('"fields":{"lastAccountsTo"');
});

test('a filing that was entered by mistake can be reopened and put right', async () => {
  const { all, open, edit, editFacts } = await company(STATEMENTS);
  const [first] = await open();
  await editFacts({ lastConfirmationOn: '2027-01-10' });
  await edit((await all())[0], { status: 'pending' });
  await editFacts({ lastConfirmationOn: '2026-02-01' });
  expect(await all()).toMatchObject([{ id: first.id, dueDate: first.dueDate, status: 'pending' }]);
});

test('two years that were marked done can be reopened, the earlier one first', async () => {
  const { portal, open, edit } = await company(ACCOUNTS);
  portal.clock.set('2027-06-01T10:00:00Z');
  const first = await edit((await open())[0], { status: 'done' });
  const second = await edit((await open())[0], { status: 'done' });
  await edit(first, { status: 'pending' });
  await edit(second, { status: 'pending' });
  expect(await open()).toMatchObject([{ id: first.id }]);
});

test('accounts cannot be marked done before their year has ended', async () => {
  const { open, edit } = await company({ ...ACCOUNTS, lastAccountsTo: '2026-03-31' });
  const [next] = await open();
  await expect(edit(next, { status: 'done' })).rejects.toThrow('does not end until 31 Mar 2027');
  expect(await open()).toEqual([next]);
});

test('a statement cannot be dated after its review period', async () => {
  const { open, edit } = await company({ lastConfirmationOn: '2025-11-20' });
  const [statement] = await open();
  await expect(edit(statement, { status: 'done', confirmationDate: '2027-01-06' })).rejects.toThrow(
    '20 Nov 2026',
  );
});

test('correcting the last accounts to a year earlier shows the overdue ones, and keeps a staff date on its own year', async () => {
  const { open, edit, editFacts } = await company({ ...ACCOUNTS, lastAccountsTo: '2026-03-31' });
  await edit((await open())[0], { dueDate: '2027-11-30' });
  await editFacts({ lastAccountsTo: '2025-03-31' });
  expect(await open()).toMatchObject([
    { periodEnd: '2026-03-31', dueDate: '2026-12-31', status: 'overdue' },
    { periodEnd: '2027-03-31', dueDate: '2027-11-30' },
  ]);
});

test('a year end that can only be an extension extends the period', async () => {
  const { open, edit, editFacts } = await company(ACCOUNTS);
  await editFacts({ yearEnd: '2026-04-30' });
  const [extended] = await open();
  expect(extended).toMatchObject({ periodEnd: '2026-04-30', dueDate: '2027-01-31', status: 'pending' });
  await edit(extended, { status: 'done' });
  expect(await open()).toMatchObject([{ periodEnd: '2027-04-30' }]);
});
