import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { shared } from '@/testing/capture-stand-ins';
import {
  appFetch,
  cacheHolds,
  goOffline,
  goOnline,
  openApp,
  portal,
  realFetch,
  signIn,
  tap,
  type,
} from '@/testing/phone';

const asAdmin = (name, input) => portal.run('callAsAdmin', name, input);
const gone = (words) => waitFor(() => expect(screen.queryByText(words)).toBeNull());

function issue(entityId, desc, unitPricePence) {
  return asAdmin('issueInvoice', {
    params: { invoiceId: randomUUID() },
    body: { entityId, billingAddress: '2 Sample Road', lines: [{ desc, unitPricePence }] },
  });
}

beforeAll(() =>
  asAdmin('saveFirmDetails', {
    body: {
      legalName: 'Example & Co Ltd',
      address: '1 Example Street',
      isVatRegistered: true,
      vatNumber: 'GB999999973',
      accountName: 'Example & Co',
      sortCode: '00-00-00',
      accountNumber: '00012345',
      paymentTermsDays: 30,
      version: 0,
    },
  }),
);

test('check 3: switching company changes the invoices and the documents', async () => {
  const alder = await portal.run('addEntity', { name: 'Alder Ltd' });
  const birch = await portal.run('addEntity', { name: 'Birch Ltd' });
  const client = await portal.run('addClient', { entityIds: [alder.id, birch.id] });
  for (const { id, name } of [alder, birch]) {
    await issue(id, `Accounts of ${name}`, 12_500);
    await portal.run('addDocument', { entityId: id, title: `Statement of ${name}` });
  }
  await signIn(client.email);
  await tap('Documents', 'link');
  await screen.findByText('Statement of Alder Ltd');
  await tap('Invoices', 'link');
  await screen.findByText('Accounts of Alder Ltd');
  expect(screen.queryByText('Accounts of Birch Ltd')).toBeNull();

  await tap(/Switch company$/);
  await tap(/Birch Ltd/);
  await screen.findByText('Accounts of Birch Ltd');
  expect(screen.queryByText('Accounts of Alder Ltd')).toBeNull();
  await tap('Documents', 'link');
  await screen.findByText('Statement of Birch Ltd');
  expect(screen.queryByText('Statement of Alder Ltd')).toBeNull();
});

test('the list changes live, an invoice is shared as a PDF, and both open with no connection', async () => {
  const company = await portal.run('addEntity', { name: 'Cedar Ltd' });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  await signIn(client.email);
  await tap('Invoices', 'link');
  await screen.findByText('Nothing to pay');
  const { number } = await issue(company.id, 'VAT return', 12_500);
  await tap(new RegExp(number), 'link');
  await tap(`PDF of ${number}`);
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0].name).toBe(`${number}.pdf`);
  expect(Buffer.from(shared[0].bytes).toString('latin1')).toMatch(/^%PDF-/);
  await cacheHolds(client.id, '00012345');

  screen.unmount();
  goOffline();
  openApp('/invoices');
  await screen.findByText(/^Offline/);
  await screen.findByText('To pay, on 1 invoice');
  await tap(number, 'link');
  await screen.findByText('00012345');
});

test('staff type amounts as they like, and neither a lost connection nor a lost reply doubles anything', async () => {
  const company = await portal.run('addEntity', { name: 'Damson Ltd' });
  const accountant = await portal.run('addStaff', {});
  const stored = async () =>
    (await asAdmin('listInvoices', { params: { entityId: company.id }, query: {} })).items;
  await signIn(accountant.email);
  screen.unmount();
  openApp(`/staff/entities/${company.id}/invoices`);
  await tap('New invoice');
  await type('Description, line 1', 'Annual accounts');
  await type('Price, line 1', '£1,234.50');
  await tap('Add a line');
  await type('Description, line 2', 'Filing fee');
  await type('Price, line 2', '150.005');
  await tap('VAT, line 2: 20%');
  await tap('Outside VAT');
  await type('Billing address', '2 Sample Road');
  await tap('Review');
  await screen.findByText('Use no more than two decimal places.');
  await type('Price, line 2', '150');
  await tap('Review');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Issue invoice' })).not.toBeBusy());
  goOffline();
  await tap('Issue invoice');
  await screen.findByText('Invoice to Damson Ltd, £1,631.40');
  goOnline();
  await gone('Queued');
  const [invoice, ...others] = await stored();
  expect([invoice.totalPence, others]).toEqual([163_140, []]);

  await tap(new RegExp(invoice.number), 'link');
  await tap('Record a transfer');
  await type('Amount', '600');
  appFetch.mockImplementation(async (url, init) => {
    const reply = await realFetch(url, init);
    if (init.method === 'PUT') throw new TypeError('Network request failed');
    return reply;
  });
  await tap('Record transfer');
  await screen.findByText(/can’t reach the portal/);
  goOnline();
  await tap('Record transfer');
  await screen.findByText('Transfer recorded');
  expect((await stored())[0].paidPence).toBe(60_000);
});
