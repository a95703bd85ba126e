import { afterAll, expect, test, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../core/clock';
import { expoPusher } from '../../ports/push-expo';
import { startExpoStandIn } from '../../ports/testing/expo-stand-in';
import { TEST_PASSWORD } from '../../testing';
import { apiClient } from '../../testing/api-client';
import { openBilling } from '../invoices/testing/billing';
import { after, tokenOf } from './testing/phones';

const expo = await startExpoStandIn();
afterAll(expo.close);
// The SDK reads this once, as it loads. Nothing below runs unless it has.
vi.stubEnv('EXPO_BASE_URL', expo.url);
const values = new URL('./ExpoClientValues.js', `file://${require.resolve('expo-server-sdk')}`);
expect((await import(values.pathname)).sendApiUrl).toBe(`${expo.url}/--/api/v2/push/send`);

async function open() {
  Object.assign(expo, { requests: [], accepted: [], isRateLimiting: false });
  const billing = await openBilling({ pusher: expoPusher('made-up-access-token'), mail: false });
  const { portal, admin, person, issuing } = billing;
  return {
    ...billing,
    async phone(name, { email } = person) {
      const session = await portal.anonymous.call('signIn', { body: { email, password: TEST_PASSWORD } });
      const api = apiClient(portal.url, async () => ({ authorization: `Bearer ${session.accessToken}` }));
      await api.call('registerPushToken', { body: { token: tokenOf(name) } });
      return api;
    },
    async issue() {
      const invoice = await admin.call('issueInvoice', issuing());
      await portal.catchUp();
      return invoice;
    },
    log: async () =>
      (await admin.call('listSentMessages', { params: { userId: person.id }, query: {} })).items,
  };
}

const takeTokens = () =>
  expo.accepted
    .splice(0)
    .map(({ to }) => to)
    .sort();

test('check 2: nothing calls out until a phone registers, then each phone is pushed to and its receipt read once', async () => {
  const { portal, phone, issue } = await open();
  await issue();
  await after(portal, 20 * MINUTE_MS);
  expect(expo.requests).toEqual([]);

  await phone('one');
  await phone('two');
  const invoice = await issue();
  expect(expo.accepted[0]).toMatchObject({
    title: 'Example & Co',
    body: 'You have a new invoice for Łódź Café Ltd.',
    data: { path: `/invoices/${invoice.id}` },
    channelId: 'updates',
  });
  expect(takeTokens()).toEqual([tokenOf('one'), tokenOf('two')]);

  await after(portal, 14 * MINUTE_MS);
  expect(expo.requests).toHaveLength(2);
  await after(portal, MINUTE_MS);
  await after(portal, 60 * MINUTE_MS);
  expect(expo.requests.slice(2)).toEqual([
    { path: '/--/api/v2/push/getReceipts', authorization: 'Bearer made-up-access-token' },
  ]);
});

test('check 2: DeviceNotRegistered in a ticket or a receipt drops the token, and other refusals are flagged', async () => {
  const { portal, admin, phone, issue, log } = await open();
  for (const name of ['ticket', 'receipt', 'credentials', 'busy']) await phone(name);
  expo.ticketErrors.set(tokenOf('ticket'), 'DeviceNotRegistered');
  expo.receiptErrors.set(tokenOf('receipt'), 'DeviceNotRegistered');
  expo.receiptErrors.set(tokenOf('credentials'), 'InvalidCredentials');
  expo.receiptErrors.set(tokenOf('busy'), 'MessageRateExceeded');
  await issue();
  takeTokens();
  await after(portal, 15 * MINUTE_MS);
  expo.ticketErrors.clear();
  expo.receiptErrors.clear();
  await after(portal, 5 * SECOND_MS);

  expect(takeTokens()).toEqual([tokenOf('busy')]);
  expect((await log()).map(({ state, problem }) => `${state} ${problem}`).sort()).toEqual([
    'failed app_removed',
    'failed app_removed',
    'failed push_refused',
    'sent null',
  ]);
  expect(await admin.call('listFailedMessages', {})).toMatchObject({
    total: 1,
    items: [{ problem: 'push_refused' }],
  });
  await issue();
  expect(takeTokens()).toEqual([tokenOf('busy'), tokenOf('credentials')]);
  expect(portal.logged.join('')).not.toContain('PushToken');
});

test('check 2: a push that meets 429 waits, outlives a restart and arrives once', async () => {
  const { portal, phone, issue, log } = await open();
  await phone('one');
  expo.isRateLimiting = true;
  await issue();
  expect(await log()).toMatchObject([{ state: 'waiting', problem: 'unreachable' }]);

  expo.isRateLimiting = false;
  await portal.restart();
  expect(takeTokens()).toEqual([]);
  await after(portal, 5 * SECOND_MS);
  await after(portal, 5 * MINUTE_MS);
  expect(takeTokens()).toEqual([tokenOf('one')]);
  expect(await log()).toMatchObject([{ state: 'sent', problem: null }]);
});

test('a token goes with its session, and with the phone when someone else signs in on it', async () => {
  const { portal, phone, issue } = await open();
  const leaving = await phone('signed-out');
  await phone('passed-on');
  await phone('kept');
  await leaving.call('signOut');
  await phone('passed-on', await portal.addClient());
  await issue();
  expect(takeTokens()).toEqual([tokenOf('kept')]);
  expect(await portal.deps.db.selectFrom('pushDevices').select('userId').execute()).toHaveLength(2);
});
