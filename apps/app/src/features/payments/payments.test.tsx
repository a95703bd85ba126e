import { screen, waitFor } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { cacheHolds, goOffline, goOnline, portal, signIn, tap } from '@/testing/phone';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

const browser = jest.mocked(openBrowserAsync);
const PAY = { name: 'Pay £150.00' };

beforeAll(() => portal.run('connectStripe'));
afterEach(() => portal.run('releaseWebhooks'));
beforeEach(() => {
  browser.mockReset().mockResolvedValue({ type: 'dismiss' });
  jest.mocked(dismissBrowser).mockClear();
});

async function openUnpaidInvoice() {
  const company = await portal.run('addEntity', { name: 'Alder Ltd' });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  const { id: invoiceId, number } = await portal.run('addInvoice', { entityId: company.id });
  await signIn(client.email);
  await tap('Invoices', 'link');
  await tap(new RegExp(`^${number}`), 'link');
  await screen.findByText('You are paying for Alder Ltd.');
  return { client, onServer: () => portal.run('callAsAdmin', 'getInvoice', { params: { invoiceId } }) };
}

async function tapPay(label = PAY.name) {
  const opened = browser.mock.calls.length;
  await tap(label);
  await waitFor(() => expect(browser).toHaveBeenCalledTimes(opened + 1));
  return browser.mock.calls[opened][0];
}

test('check 4, field fault 15: the browser says "dismiss" after paying, and the app waits for the server', async () => {
  const { onServer } = await openUnpaidInvoice();
  await portal.run('holdWebhooks');
  const { paymentRef } = await portal.run('payAtGateway', await tapPay());

  await screen.findByRole('heading', { name: 'Payment' });
  await screen.findByRole('heading', { name: 'Payment in progress' });
  await portal.run('advanceClock', 5000);
  expect(await onServer()).toMatchObject({ status: 'processing', paymentRef: null });
  expect(screen.queryByText(/cancelled|^Paid$/)).toBeNull();

  await portal.run('releaseWebhooks');
  await screen.findByRole('heading', { name: 'Paid' });
  expect(await onServer()).toMatchObject({ status: 'paid', paymentRef });
  await tap('View invoice');
  await screen.findByText(/^Settled on/);
  expect(screen.queryByRole('button', PAY)).toBeNull();
});

test('check 5: cancelling leaves the invoice unpaid, and a second try never shows the first one’s ending', async () => {
  const { onServer } = await openUnpaidInvoice();
  const first = await tapPay();
  await screen.findByRole('heading', { name: 'Payment' });
  expect(await tapPay('Continue paying £150.00')).toBe(first);

  await tap('Cancel payment');
  await screen.findByRole('heading', { name: 'Payment cancelled' });
  expect(await onServer()).toMatchObject({ status: 'unpaid', paymentRef: null });

  await tap('View invoice');
  // As on iOS, where it stays open until it is closed.
  browser.mockReturnValue(new Promise(() => {}));
  const second = await tapPay();
  await screen.findByRole('heading', { name: 'Payment' });
  expect(screen.queryByText('Payment cancelled')).toBeNull();
  expect(dismissBrowser).not.toHaveBeenCalled();

  await portal.run('payAtGateway', second);
  await screen.findByRole('heading', { name: 'Paid' });
  expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

test('offline, Pay is disabled with the reason, and comes back with the connection', async () => {
  const { client, onServer } = await openUnpaidInvoice();
  await cacheHolds(client.id, '/api/payment-options');
  goOffline();

  await screen.findByText(/You can pay as soon as you’re connected/);
  expect(screen.getByRole('button', PAY)).toBeDisabled();
  await tap(PAY.name);
  goOnline();
  await waitFor(() => expect(screen.getByRole('button', PAY)).toBeEnabled());
  expect(browser).not.toHaveBeenCalled();
  expect((await onServer()).status).toBe('unpaid');
});
