import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { openApp, openFromMore, portal, signIn, tap, type } from '@/testing/phone';
import { pushSystem } from '@/testing/push-stand-in';

const OFFER = 'Get reminders on this phone';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig, extra: { eas: { projectId: 'made-up' } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

beforeEach(pushSystem.reset);

async function director() {
  const [first, second] = [
    await portal.run('addEntity', { name: 'Alder Ltd' }),
    await portal.run('addEntity', { name: 'Birch Ltd' }),
  ];
  const client = await portal.run('addClient', { entityIds: [first.id, second.id] });
  await portal.run('addObligation', { entityId: first.id });
  await portal.run('addInvoice', { entityId: second.id });
  return { client, second };
}

test('permission is asked for on a tap, and then a push opens its invoice in the right company', async () => {
  const { client, second } = await director();
  await signIn(client.email);
  await screen.findByText(OFFER);
  expect(pushSystem.status).toBe('undetermined');
  await tap(OFFER);
  await waitFor(async () => expect(await portal.run('countPhones', client.id)).toBe(1));
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(new Set(pushSystem.channels)).toEqual(new Set(Platform.OS === 'android' ? ['updates'] : []));

  const body = {
    entityId: second.id,
    billingAddress: '2 Sample Road',
    lines: [{ desc: 'Payroll run', unitPricePence: 100 }],
  };
  await portal.run('callAsAdmin', 'issueInvoice', {
    params: { invoiceId: '00000000-0000-4000-8000-000000000001' },
    body,
  });
  const [push] = await portal.run('takePushes');
  expect(push.token).toBe(pushSystem.token);
  act(() => pushSystem.tap({ path: push.path }));
  await screen.findByText('Payroll run');
  await screen.findByRole('button', { name: /Birch Ltd/ });
});

test('a tap while signed out waits for the sign-in', async () => {
  const { client, second } = await director();
  const invoice = await portal.run('addInvoice', {
    entityId: second.id,
    lines: [{ desc: 'Year end', unitPricePence: 100 }],
  });
  pushSystem.tap({ path: `/invoices/${invoice.id}` });
  openApp();
  await type('E-mail', client.email);
  await type('Password', portal.password);
  await tap('Sign in');
  await screen.findByText('Year end');
  await screen.findByRole('button', { name: /Birch Ltd/ });
  expect(pushSystem.lastResponse).toBeNull();
});

test('after a refusal nothing is registered, and Settings leads to the phone’s own', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  pushSystem.answer = 'denied';
  const { client } = await director();
  await signIn(client.email);
  await tap(OFFER);
  await openFromMore('Settings');
  await tap('On your phone', 'radio');
  await tap('Allow notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(await portal.run('countPhones', client.id)).toBe(0);
});
