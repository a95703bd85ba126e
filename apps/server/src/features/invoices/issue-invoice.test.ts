import { parsePence } from '@portal/domain';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../core/clock';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { setFirmDetails } from '../firm/testing/firm-details';
import { BILLING_ADDRESS, USUAL_LINES } from './testing/add-invoice';
import { about, crediting, openBilling, paying, voiding } from './testing/billing';

test('an invoice has the specification’s fields and all that a VAT invoice needs', async () => {
  const { admin, client, entityId, issuing } = await openBilling();
  const issued = await admin.call(
    'issueInvoice',
    issuing({ billingAddress: ' 2 Sample Road \r\n\r\nSampleton ' }),
  );

  const listed = {
    entityId,
    number: 'INV-0001',
    lines: [{ desc: 'Bookkeeping', quantity: 1, unitPricePence: 12_500, vatRate: '20', amountPence: 12_500 }],
    netPence: 12_500,
    vatPence: 2500,
    totalPence: 15_000,
    balancePence: 15_000,
    currency: 'GBP',
    issueDate: '2027-01-15',
    taxPoint: '2027-01-15',
    dueDate: '2027-01-29',
    status: 'unpaid',
    paymentRef: null,
    paidAt: null,
  };
  expect((await client.call('listInvoices', { params: { entityId } })).items).toMatchObject([listed]);
  expect(await client.call('getInvoice', about(issued))).toMatchObject({
    ...listed,
    supplier: { name: 'Example & Co Accountants LLP', vatNumber: '999999973' },
    customer: { name: 'Łódź Café Ltd', address: '2 Sample Road\nSampleton' },
    bankAccount: { sortCode: '00-11-22', accountNumber: '01234567' },
  });
});

test('field fault 17: VAT on 50 lines is worked on their total', async () => {
  const { admin, issuing } = await openBilling();
  const lines = Array(50).fill({ desc: 'A week', unitPricePence: 24_167, vatRate: '20' });
  expect(await admin.call('issueInvoice', issuing({ lines }))).toMatchObject({
    netPence: 1_208_350,
    vatPence: 241_670,
    totalPence: 1_450_020,
  });
});

test('field fault 18: typed amounts give one total in the list, the detail and the export, with no VAT unless registered', async () => {
  const { portal, admin, client, issuing } = await openBilling();
  await setFirmDetails(portal, { isVatRegistered: false });
  const lines = ['19.99', '1.15', '1,234.50'].map((typed) => ({
    desc: 'Work',
    unitPricePence: parsePence(typed).value,
    vatRate: '20',
  }));
  const detail = await admin.call('issueInvoice', issuing({ lines }));

  expect(detail.lines.map((line) => [line.amountPence, line.vatRate])).toEqual([
    [1999, null],
    [115, null],
    [123_450, null],
  ]);
  const figures = { vatPence: 0, totalPence: 125_564, balancePence: 125_564 };
  expect(detail).toMatchObject({ ...figures, supplier: { vatNumber: null } });
  expect((await client.call('listAllInvoices')).items).toMatchObject([figures]);
  expect(String(await admin.call('exportInvoices'))).toContain(',1255.64,0.00,1255.64,');
});

test('field fault 19: numbers issued at once are distinct, and a void one is not used again', async () => {
  const { portal, admin, issuing, add } = await openBilling();
  const batch = await Promise.all(Array.from({ length: 20 }, () => admin.call('issueInvoice', issuing())));
  await admin.call('voidInvoice', voiding(batch.find(({ number }) => number === 'INV-0020')));
  await admin.refusal('issueInvoice', issuing({ dueDate: '2020-01-01' }));
  const last = await admin.call('issueInvoice', issuing());

  const inSequence = Array.from({ length: 21 }, (_, index) => `INV-${String(index + 1).padStart(4, '0')}`);
  expect([...batch, last].map(({ number }) => number).sort()).toEqual(inSequence);
  const elsewhere = await portal.addEntity({ firmId: (await portal.addFirm('Another Firm')).id });
  expect((await add({ entityId: elsewhere.id })).number).toBe('INV-0001');
});

test('sending an invoice again issues it once, even on a later day, and it cannot be changed', async () => {
  const { portal, admin, issuing } = await openBilling();
  const request = issuing({ dueDate: '2027-01-15' });
  const replies = await Promise.all([1, 2, 3].map(() => admin.call('issueInvoice', request)));
  expect(replies).toEqual(Array(3).fill(replies[0]));
  portal.clock.advance(2 * DAY_MS);
  expect(await admin.call('issueInvoice', request)).toEqual({ ...replies[0], today: '2027-01-17' });

  const changed = { ...request, body: { ...request.body, lines: [{ desc: 'More', unitPricePence: 1 }] } };
  expect(await admin.refusal('issueInvoice', changed)).toMatchObject({ code: 'conflict' });
  expect((await admin.call('listAllInvoices')).items).toMatchObject([{ totalPence: 15_000 }]);
});

test('issuing is refused with the reason until the firm’s details are there', async () => {
  const portal = await openPortal();
  const { id: entityId } = await portal.addEntity();
  const body = { entityId, billingAddress: BILLING_ADDRESS, lines: USUAL_LINES };
  const request = { params: { invoiceId: crypto.randomUUID() }, body };
  const defaults = () => portal.admin.call('getInvoiceDefaults', { params: { entityId } });

  const { message } = await portal.admin.refusal('issueInvoice', request);
  expect(message).toContain('legal name, address');
  expect(await defaults()).toMatchObject({ problem: message, billingAddress: '' });

  await setFirmDetails(portal, { paymentTermsDays: 30 });
  expect(await portal.admin.call('issueInvoice', request)).toMatchObject({ dueDate: '2027-02-14' });
  expect(await defaults()).toMatchObject({ problem: null, billingAddress: BILLING_ADDRESS });
});

test('what would not make a valid invoice is refused at its field', async () => {
  const { admin, issuing } = await openBilling();
  const line = (more) => ({ desc: 'Work', unitPricePence: 100, ...more });
  const cases = [
    [{ billingAddress: ' \n' }, 'billing address'],
    [{ billingAddress: 'a\n'.repeat(9) }, '8 lines'],
    [{ lines: [] }, 'at least one'],
    [{ lines: Array(201).fill(line()) }, '200 lines'],
    [{ lines: [line({ unitPricePence: 19.99 })] }, 'whole number of pence'],
    [{ lines: [line({ unitPricePence: 0 })] }, 'more than £0.00'],
    [{ lines: [line({ quantity: 0.125 })] }, 'two decimal places'],
    [{ lines: [line({ vatRate: '17.5' })] }, 'VAT rate'],
    [{ lines: Array(200).fill(line({ quantity: 10_000, unitPricePence: 999_999_999 })) }, '£9,999,999.99'],
    [{ lines: [line({ vatRate: '0' }), line({ unitPricePence: -10 })] }, 'discount'],
    [{ dueDate: '2027-01-14' }, 'before today'],
    [{ taxPoint: '2027-01-16' }, 'after today'],
  ];
  for (const [body, words] of cases) {
    const { status, fields } = await admin.refusal('issueInvoice', issuing(body));
    expect({ status, fields }).toEqual({
      status: 400,
      fields: { [Object.keys(body)[0]]: expect.stringContaining(words) },
    });
  }
  expect((await admin.call('listAllInvoices')).items).toEqual([]);
});

test('an invoice keeps the names and addresses it was issued with, and shows today’s bank account', async () => {
  const { portal, admin, entityId, add } = await openBilling();
  const before = await add();
  await setFirmDetails(portal, { legalName: 'New LLP', isVatRegistered: false, accountNumber: '76543210' });
  const { version } = await admin.call('getEntity', { params: { entityId } });
  await admin.call('updateEntity', { params: { entityId }, body: { version, name: 'Renamed Ltd' } });

  expect(await admin.call('getInvoice', about(before))).toEqual({
    ...before,
    entityName: 'Renamed Ltd',
    hasBankAccountChanged: true,
    bankAccount: { ...before.bankAccount, accountNumber: '76543210' },
  });
});

test('each change is audited, and lines, addresses, reasons and the bank account are stored sealed', async () => {
  const { portal, admin, add } = await openBilling({ mail: false });
  const [first, second] = [await add({ note: 'A private note' }), await add()];
  const transfer = paying(first, 100);
  await admin.call('recordBankTransfer', transfer);
  await admin.call('reversePayment', transfer);
  await admin.call('issueCreditNote', crediting(first));
  await admin.call('voidInvoice', voiding(second));

  const actions = await portal.deps.db.selectFrom('auditLog').select('action').orderBy('sequence').execute();
  expect(actions.map(({ action }) => action).filter((action) => action.startsWith('invoice.'))).toEqual(
    ['issued', 'issued', 'payment_recorded', 'payment_reversed', 'credited', 'voided'].map(
      (verb) => `invoice.${verb}`,
    ),
  );
  const stored = JSON.stringify(await dumpTables(portal.deps.db));
  expect(stored).toContain('INV-0002');
  expect(stored).not.toMatch(
    /Bookkeeping|Sample Road|private note|Sent in error|Agreed discount|01234567|999999973/,
  );
});

test('open screens hear of a new invoice, a payment, a new bank account and the day it falls overdue', async () => {
  const { portal, admin, client, entityId, issuing } = await openBilling({ mail: false });
  const own = await listenAs(portal, client);
  const other = await listenAs(portal, portal.as((await portal.addClient()).email));
  await other.events();

  const invoice = await admin.call('issueInvoice', issuing({ dueDate: '2027-01-15' }));
  expect(await own.events()).toEqual([{ topic: 'invoices', entityId }]);
  await admin.call('recordBankTransfer', paying(invoice, 100));
  expect(await own.events()).toEqual([{ topic: 'invoices', entityId }]);
  portal.clock.advance(DAY_MS);
  expect(await own.events()).toContainEqual({ topic: 'invoices' });
  expect((await other.events()).filter(({ topic }) => topic === 'invoices')).toEqual([]);
  await setFirmDetails(portal, { accountNumber: '76543210' });
  expect(await own.events()).toEqual([{ topic: 'firm' }]);
});
