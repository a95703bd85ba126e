import { addDays } from '@portal/domain';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { transact } from '../../core/transaction';
import { createEntities } from '../entities';
import { crediting, openBilling, paying, voiding } from './testing/billing';

const TODAY = '2027-01-15';
const overdueBy = (days) => ({ issueDate: '2026-01-01', dueDate: addDays(TODAY, -days) });
const numbersOf = ({ items }) => items.map(({ number }) => Number(number.slice(4)));
const rowsOf = (bytes) => Papa.parse(String(bytes), { header: true, skipEmptyLines: true }).data;

test('lists follow the entity or span the caller’s own, by tab, search and page', async () => {
  const { portal, admin, client, person, entityId, add } = await openBilling();
  const stranger = await portal.addEntity({ name: 'Lodz 2 Strangers Ltd' });
  await add(overdueBy(1));
  await add({ status: 'paid' });
  await add({ status: 'void' });
  await add({ entityId: person.personalEntityId, paidPence: 5000 });
  await add({ entityId: stranger.id });
  const all = async (api, query) => numbersOf(await api.call('listAllInvoices', { query }));
  const ofCompany = async (query) =>
    numbersOf(await client.call('listInvoices', { params: { entityId }, query }));

  expect(await ofCompany({})).toEqual([3, 2, 1]);
  expect(await ofCompany({ tab: 'paid' })).toEqual([3, 2]);
  expect(await ofCompany({ search: 'INV-0004' })).toEqual([]);
  expect(await all(client, { tab: 'unpaid' })).toEqual([4, 1]);
  expect(await all(client, { tab: 'overdue' })).toEqual([1]);
  expect(await all(client, { search: 'lodz' })).toEqual([3, 2, 1]);
  expect(await all(client, { search: 'inv 5' })).toEqual([]);
  expect(await all(admin, { search: 'inv 5' })).toEqual([5]);
  expect(await all(admin, { search: '2' })).toEqual([5, 2]);
  expect(await all(admin, { search: '%' })).toEqual([]);
  const otherAdmin = await portal.addStaff({ firmId: (await portal.addFirm('Another')).id, role: 'admin' });
  expect(await all(portal.as(otherAdmin.email), { search: '2' })).toEqual([]);

  const first = await client.call('listAllInvoices', { query: { limit: 3 } });
  expect(first.owed).toEqual({ count: 2, balancePence: 25_000, overduePence: 15_000 });
  await add();
  expect([numbersOf(first), await all(client, { cursor: first.nextCursor })]).toEqual([[4, 3, 2], [1]]);
  expect(await client.refusal('listAllInvoices', { query: { cursor: 'x' } })).toMatchObject({ status: 400 });
});

test('a search that matches a hundred entities finds the same as one that matches few', async () => {
  const { portal, admin, add } = await openBilling();
  await add();
  for (let count = 0; count < 100; count++)
    await add({ entityId: (await portal.addEntity({ name: 'Unit 1' })).id });
  await add();
  await add({
    entityId: (await portal.addEntity({ name: 'Unit 1', firmId: (await portal.addFirm('Another')).id })).id,
  });
  const found = async (search) =>
    numbersOf(await admin.call('listAllInvoices', { query: { search, limit: 500 } }));

  const units = Array.from({ length: 100 }, (_, index) => 101 - index);
  expect(await found('unit')).toEqual(units);
  expect(await found('1')).toEqual([...units, 1]);

  // Past a thousand entities, the search starts from the newest invoices instead.
  const { firmId } = await admin.call('getMe');
  const more = Array(1000).fill({ details: { name: 'Unit 1', kind: 'sole_trader' } });
  await transact(portal.deps, null, (tx) => createEntities(tx, firmId, more));
  expect(await found('unit')).toEqual(units);
  expect(await found('1')).toEqual([...units, 1]);
});

test('field fault 20: a void invoice leaves Unpaid, the totals and the aged debt', async () => {
  const { admin, client, add } = await openBilling();
  const invoice = await add(overdueBy(40));
  const standing = async () => {
    const { items, owed } = await client.call('listAllInvoices', { query: { tab: 'unpaid' } });
    const overdue = await admin.call('listAllInvoices', { query: { tab: 'overdue' } });
    const { total } = await admin.call('getAgedDebt');
    return [items.length, overdue.items.length, owed.balancePence, owed.overduePence, total.balancePence];
  };
  expect(await standing()).toEqual([1, 1, 15_000, 15_000, 15_000]);
  expect(await admin.call('voidInvoice', voiding(invoice))).toMatchObject({
    status: 'void',
    voidReason: 'Sent in error',
  });
  expect(await standing()).toEqual([0, 0, 0, 0, 0]);
  expect((await admin.refusal('recordBankTransfer', paying(invoice, 1))).message).toContain('is void');
  expect((await admin.refusal('issueCreditNote', crediting(invoice))).message).toContain('is void');
});

test('aged debt puts each balance in one age, with the largest debtor first, and pages through ties', async () => {
  const { portal, admin, entityId, add } = await openBilling();
  for (const [index, days] of [0, 1, 30, 31, 60, 61, 90, 91].entries()) {
    await add({ ...overdueBy(days), totalPence: 2 ** index + 1000, paidPence: 1000 });
  }
  const others = [await portal.addEntity(), await portal.addEntity(), await portal.addEntity()];
  for (const { id } of others) await add({ entityId: id, totalPence: 100 });

  const first = await admin.call('getAgedDebt', { query: { limit: 2 } });
  const second = await admin.call('getAgedDebt', { query: { limit: 2, cursor: first.nextCursor } });
  const penceByAge = { notDue: 1, upTo30: 6, upTo60: 24, upTo90: 96, over90: 128 };
  expect(first.items[0]).toEqual({
    entityId,
    entityName: 'Łódź Café Ltd',
    invoiceCount: 8,
    balancePence: 255,
    penceByAge,
  });
  expect(new Set([...first.items, ...second.items].map((debtor) => debtor.entityId)).size).toBe(4);
  expect(second).toMatchObject({
    nextCursor: null,
    total: {
      entityCount: 4,
      invoiceCount: 11,
      balancePence: 555,
      penceByAge: { ...penceByAge, notDue: 301 },
    },
  });
  expect(Object.values(rowsOf(await admin.call('exportAgedDebt'))[0])).toEqual([
    'Łódź Café Ltd',
    '8',
    '0.01',
    '0.06',
    '0.24',
    '0.96',
    '1.28',
    '2.55',
  ]);
});

test('in an export text stays text, amounts stay numbers, and void and credited sums add up', async () => {
  const { portal, admin, entityId, add } = await openBilling({ mail: false });
  const names = ['=SUM(1,"2")', '+44 Ltd', '-1', '@home', '007', '1-2', 'Smith, "Jo" & Co'];
  for (const name of names)
    await add({ entityId: (await portal.addEntity({ name })).id, issueDate: '2026-12-01' });
  const [paid, credited] = [await add(), await add(), await add({ status: 'void' })];
  await admin.call('recordBankTransfer', paying(paid, 15_000, { reference: '=1+1', paidOn: '2027-01-10' }));
  await admin.call('issueCreditNote', crediting(credited));

  const bytes = await admin.call('exportInvoices', { query: { to: '2026-12-31' } });
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const asText = [...names.slice(0, -1).map((name) => `'${name}`), names.at(-1)];
  expect(rowsOf(bytes).map((row) => row.Client)).toEqual(asText);
  expect(
    rowsOf(await admin.call('exportAgedDebt'))
      .map((row) => row.Client)
      .sort(),
  ).toEqual(asText.toSorted());

  const own = rowsOf(await admin.call('exportInvoices', { query: { entityId } }));
  expect(own).toMatchObject([
    {
      Client: 'Łódź Café Ltd',
      Status: 'Paid',
      Total: '150.00',
      'Last paid on': '2027-01-10',
      'Payment reference': "'=1+1",
    },
    { Status: 'Credited', Total: '150.00', Balance: '0.00', 'Last paid on': '' },
    { Status: 'Void', Total: '0.00' },
    {
      Number: 'CN-0001',
      Net: '-125.00',
      VAT: '-25.00',
      Total: '-150.00',
      'Credits invoice': credited.number,
    },
  ]);
  expect(rowsOf(await admin.call('exportInvoices', { query: { from: TODAY } }))).toEqual(own);
});
