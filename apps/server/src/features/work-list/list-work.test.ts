import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../core/clock';
import { workDesk } from './testing/desk';

const of = ({ id }) => ({ params: { obligationId: id } });
const finish = (staff, deadline) =>
  staff.call('updateObligation', { ...of(deadline), body: { version: deadline.version, status: 'done' } });

test('open work is listed by due date and then by client, and each filter narrows it', async () => {
  const { portal, staff, ada, birch, labels, list, distant } = await workDesk();
  await portal.addClient({ name: 'Siân Example', entityIds: [birch.id] });
  await staff.call('setWorkStage', { ...of(distant), body: { stage: 'in_progress' } });

  expect(await labels()).toEqual(['late', 'payment', 'alderReturn', 'birchReturn', 'distant']);
  expect((await list())[0]).toMatchObject({
    entityName: 'Birch Ltd',
    status: 'overdue',
    stage: 'not_started',
  });
  expect(await labels({ type: 'self_assessment' })).toEqual(['alderReturn', 'birchReturn']);
  expect(await labels({ action: 'pay' })).toEqual(['payment']);
  expect(await labels({ accountant: 'me' })).toEqual(['payment', 'alderReturn', 'distant']);
  expect(await labels({ accountant: ada.id, type: 'vat' })).toEqual(['payment', 'distant']);
  expect(await labels({ accountant: 'none' })).toEqual(['late', 'birchReturn']);
  expect(await labels({ stage: 'in_progress' })).toEqual(['distant']);
  expect(await labels({ from: '2027-01-17', to: '2027-01-31' })).toEqual([
    'payment',
    'alderReturn',
    'birchReturn',
  ]);
  expect(await labels({ search: 'BIRCH' })).toEqual(['late', 'birchReturn']);
  expect(await labels({ search: 'sian' })).toEqual(['late', 'birchReturn']);
  expect(await labels({ search: '%' })).toEqual([]);
});

test('filters that make no sense are refused by name', async () => {
  const { staff } = await workDesk();
  const fields = async (query) => Object.keys((await staff.refusal('listWork', { query })).fields);
  expect(await fields({ from: '2027-02-01', to: '2027-01-01' })).toEqual(['to']);
  expect(await fields({ from: '2027-02-30' })).toEqual(['from']);
  expect(await fields({ stage: 'nearly' })).toEqual(['stage']);
  expect(await fields({ cursor: 'nonsense' })).toEqual(['cursor']);
});

test('a list that has been read follows every later change, even one made straight in the database', async () => {
  const { portal, staff, admin, ada, birch, labels, list, late, payment, distant } = await workDesk();
  await list();
  await finish(staff, late);
  expect(await labels({ stage: 'filed' })).toEqual(['late']);
  await staff.call('deleteObligation', of(payment));
  expect(await labels()).toEqual(['alderReturn', 'birchReturn', 'distant']);

  const params = { entityId: birch.id };
  await staff.call('updateEntity', { params, body: { version: birch.version, name: 'Acacia Ltd' } });
  expect(await labels()).toEqual(['birchReturn', 'alderReturn', 'distant']);
  await admin.call('assignAccountant', { params, body: { accountantId: ada.id } });
  expect((await list())[0].accountantName).toBe('Ada Sample');

  const cedar = await portal.addEntity({ name: 'Cedar Ltd' });
  await portal.addObligation({ entityId: cedar.id, periodLabel: 'new', dueDate: '2027-02-01' });
  await portal.deps.db
    .updateTable('obligations')
    .set({ dueDate: '2027-01-20' })
    .where('id', '=', distant.id)
    .execute();
  expect(await labels()).toEqual(['distant', 'birchReturn', 'alderReturn', 'new']);

  await portal.deps.db.deleteFrom('obligations').where('entityId', '=', cedar.id).execute();
  await portal.deps.db.deleteFrom('entities').where('id', '=', cedar.id).execute();
  expect(await labels()).toEqual(['distant', 'birchReturn', 'alderReturn']);
});

test('filed work stays listed for 12 months', async () => {
  const { portal, staff, labels, late } = await workDesk();
  await finish(staff, late);
  const filedAt = async (now) => {
    portal.clock.set(now);
    return labels({ stage: 'filed' });
  };
  expect(await filedAt('2028-01-15T12:00Z')).toEqual(['late']);
  expect(await filedAt('2028-01-16T12:00Z')).toEqual([]);
});

test.each(['due', 'risk'])('pages by %s repeat and hide nothing while work is filed', async (sort) => {
  const { portal, staff, alder, list } = await workDesk();
  for (let day = 10; day < 30; day++) {
    const type = day % 3 ? 'vat' : 'annual_accounts';
    await portal.addObligation({ entityId: alder.id, type, dueDate: `2027-02-${day - (day % 2)}` });
  }
  const expected = (await list({ sort })).map(({ id }) => id);
  const seen = [];
  let cursor: string | undefined;
  do {
    const page = await staff.call('listWork', { query: { sort, cursor, limit: 3 } });
    seen.push(...page.items.map(({ id }) => id));
    await finish(staff, { ...page.items[0], version: 1 });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(expected);
  expect(seen).toHaveLength(25);
});

test('risk weighs items missing, days left and the penalty, and follows a request', async () => {
  const { portal, staff, birch, list, labels, birchReturn } = await workDesk();
  await portal.addClient({ entityIds: [birch.id] });
  expect(await labels({ sort: 'risk' })).toEqual([
    'late',
    'alderReturn',
    'birchReturn',
    'payment',
    'distant',
  ]);

  const items = ['P60', 'Bank interest'].map((label) => ({ kind: 'document', label }));
  const { sent } = await staff.call('sendRequests', {
    body: { obligationIds: [birchReturn.id], title: 'Records', items },
  });
  expect((await list({ sort: 'risk' }))[0]).toMatchObject({
    id: birchReturn.id,
    stage: 'waiting_for_client',
    missingCount: 2,
    penaltyPence: 100_00,
  });

  await staff.call('withdrawRequest', { params: { requestId: sent[0].requestId } });
  expect((await list({ sort: 'risk' }))[2]).toMatchObject({ id: birchReturn.id, missingCount: 0 });
});

test('risk is weighed afresh each day, though nothing is written', async () => {
  const { portal, alder, list } = await workDesk();
  const nearer = await portal.addObligation({ entityId: alder.id, type: 'other', dueDate: '2027-06-01' });
  const dearer = await portal.addObligation({
    entityId: alder.id,
    type: 'annual_accounts',
    dueDate: '2027-07-01',
  });
  const order = async () =>
    (await list({ sort: 'risk', from: '2027-06-01', to: '2027-07-01' })).map(({ id }) => id);
  expect(await order()).toEqual([dearer.id, nearer.id]);
  portal.clock.advance(137 * DAY_MS);
  expect(await order()).toEqual([nearer.id, dearer.id]);
});

test('risk counts the penalty on tax that is left to pay', async () => {
  const { portal, staff, alder, list, payment } = await workDesk();
  const client = portal.as((await portal.addClient({ entityIds: [alder.id] })).email);
  const riskiest = async () => (await list({ sort: 'risk' }))[0];
  expect((await riskiest()).id).not.toBe(payment.id);

  const amountPence = 20_000_00;
  await staff.call('setTaxAmount', { ...of(payment), body: { amountPence, reference: null, version: 0 } });
  expect(await riskiest()).toMatchObject({ id: payment.id, penaltyPence: 600_00 });
  await client.call('sayTaxPaid', { ...of(payment), body: { amountPence } });
  expect((await list({ action: 'pay' }))[0]).toMatchObject({ id: payment.id, penaltyPence: 0 });
});

test('the summary counts by week and stage, and each count ignores its own filter', async () => {
  const { staff, alderReturn, birchReturn } = await workDesk();
  await staff.call('setWorkStage', { ...of(alderReturn), body: { stage: 'in_progress' } });
  const summary = (query = {}) => staff.call('summariseWork', { query });
  const notStarted = ({ weeks }) => weeks.slice(0, 4).map(({ stages }) => stages.not_started);

  const all = await summary();
  expect(all).toMatchObject({ total: 5, entityCount: 2, overdue: { not_started: 1 } });
  expect(notStarted(all)).toEqual([1, 0, 1, 0]);
  expect(all.weeks[2]).toMatchObject({ from: '2027-01-25', to: '2027-01-31', stages: { in_progress: 1 } });

  const narrow = await summary({ stage: 'not_started', from: '2027-01-25', to: '2027-01-31' });
  expect(narrow).toMatchObject({ total: 1, entityCount: 1, stages: { not_started: 1, in_progress: 1 } });
  expect(notStarted(narrow)).toEqual([1, 0, 1, 0]);
  expect(narrow.weeks[2].stages.in_progress).toBe(0);

  await finish(staff, birchReturn);
  expect((await summary({ type: 'vat' })).january).toEqual({ dueDate: '2027-01-31', count: 1 });
});

test('“all that match” is every match, and no other', async () => {
  const { staff, alder, birch, alderReturn, birchReturn } = await workDesk();
  expect((await staff.call('selectWork', { query: { type: 'self_assessment' } })).items).toEqual([
    { id: alderReturn.id, entityId: alder.id, type: 'self_assessment' },
    { id: birchReturn.id, entityId: birch.id, type: 'self_assessment' },
  ]);
});

test('the export follows the filters, keeps text as text, and is audited', async () => {
  const { portal, staff, admin } = await workDesk();
  const odd = await portal.addEntity({ name: '=SUM(A1), "Odd" Ltd', companyNumber: '00123456' });
  await portal.addObligation({
    entityId: odd.id,
    type: 'self_assessment',
    action: 'file',
    dueDate: '2027-01-10',
  });
  const csv = async (query) => {
    const bytes = await staff.call('exportWork', { query });
    return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
  };

  const rows = await csv({ type: 'self_assessment' });
  expect(rows.map((row) => row.Client)).toEqual([`'=SUM(A1), "Odd" Ltd`, 'Alder Ltd', 'Birch Ltd']);
  expect(rows[0]).toMatchObject({
    'Due date': '2027-01-10',
    'Company number': "'00123456",
    Stage: 'Not started',
    Status: 'Overdue',
    'Penalty at stake (£)': '100.00',
  });
  expect(await csv({ type: 'cis', sort: 'risk' })).toEqual([]);
  const log = (await admin.call('listAuditLog', { query: {} })).items;
  expect(log.filter(({ action }) => action === 'work_list.exported')).toHaveLength(2);
});

test('31 January’s returns take in late years and partnerships, but no quarterly update', async () => {
  const { portal, admin, alderReturn, birchReturn } = await workDesk();
  portal.clock.set(new Date('2027-10-01T10:00:00Z'));
  await portal.addEntity({ name: 'Cedar', kind: 'sole_trader', services: ['self_assessment', 'mtd'] });
  await portal.addEntity({ name: 'Damson', kind: 'partnership', services: ['self_assessment'] });
  const list = async (action) =>
    (await admin.call('listWork', { query: { type: 'self_assessment', action, to: '2028-01-31' } })).items;

  expect((await list('file')).map(({ rule }) => rule)).toContain('mtd_update');
  expect((await admin.call('summariseWork', { query: {} })).january).toEqual({
    dueDate: '2028-01-31',
    count: 4,
  });
  expect(await list('tax_return')).toMatchObject([
    { id: alderReturn.id },
    { id: birchReturn.id },
    { rule: 'sa_return' },
    { rule: 'partnership_return' },
  ]);
});
