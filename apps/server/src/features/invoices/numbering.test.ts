import { expect, test } from 'vitest';
import { crediting, openBilling } from './testing/billing';

test('a firm carries on its own sequences, and they are searched for and exported as text', async () => {
  const { admin, add } = await openBilling();
  expect(await admin.call('getNextNumbers')).toEqual({ invoices: 'INV-0001', creditNotes: 'CN-0001' });
  const trial = await add();
  await admin.call('setNextNumbers', { body: { invoices: '2027/099', creditNotes: ' cr–7 ' } });

  const [first, second] = [await add(), await add()];
  const { creditNotes } = await admin.call('issueCreditNote', crediting(first));
  expect([first.number, second.number, creditNotes[0].number]).toEqual(['2027/099', '2027/100', 'CR-7']);
  expect(await admin.call('getNextNumbers')).toEqual({ invoices: '2027/101', creditNotes: 'CR-8' });

  const found = async (search) =>
    (await admin.call('listAllInvoices', { query: { search } })).items.map(({ number }) => number);
  for (const search of ['2027/099', '2027-99', '99', '#099'])
    expect(await found(search)).toEqual([first.number]);
  expect(await found('inv 1')).toEqual([trial.number]);
  expect(await found('INV-0099')).toEqual([]);

  const csv = (await admin.call('exportInvoices', { query: {} })).toString();
  expect(csv).toContain("Invoice,'2027/099,");
  expect(csv).toMatch(/Credit note,CR-7,.*,'2027\/099\r\n/);
});

test('a number that could repeat, or that a bank could not take, is refused with the reason', async () => {
  const { admin, add } = await openBilling();
  await admin.call('setNextNumbers', { body: { invoices: 'A9000' } });
  await admin.call('setNextNumbers', { body: { invoices: 'A900' } });
  await add();

  for (const [invoices, reason] of [
    ['A900', 'A900 has been issued'],
    ['B1', 'above 900'],
    ['CN-2000', 'start differently'],
    ['2000-A', 'End with the number'],
    ['A123456789', '8 digits'],
    ['=1+2000', 'letters and digits'],
    ['A-VERY-LONG-ONE-2000', '18 characters'],
    [' ', 'Enter the next number'],
  ]) {
    expect((await admin.refusal('setNextNumbers', { body: { invoices } })).fields.invoices).toContain(reason);
  }
  expect((await add()).number).toBe('A901');
});
