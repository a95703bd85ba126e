import { screen, waitFor } from '@testing-library/react-native';
import { portalAddress } from '@/platform/portal-address';
import { keychain } from '@/testing/keychain';
import {
  appFetch,
  bringToFront,
  cacheHolds,
  openFromMore,
  portal,
  realFetch,
  removeAppFiles,
  restartApp,
  signIn,
  storedFiles,
  tap,
} from '@/testing/phone';
import { createSession } from './session';
import { send } from './transport';

const DAY_MS = 24 * 60 * 60 * 1000;
const EMPTY = "Your accountant hasn't added deadlines yet";
const storedToken = () => keychain.items.get('refresh-token')?.value;
const signInForm = () => screen.findByLabelText('Password');

async function signInNewClient(options = {}) {
  const client = await portal.run('addClient', options);
  await signIn(client.email);
  await screen.findByText(EMPTY);
  await cacheHolds(client.id, '/dashboard');
  return client;
}

test('ten requests with an expired token share one refresh', async () => {
  const { email } = await portal.run('addClient');
  let identity = null;
  const session = createSession({ current: () => identity, change: (next) => (identity = next) });
  await session.begin((await send('signIn', { body: { email, password: portal.password } })).data);
  await portal.run('advanceClock', DAY_MS);

  const replies = await Promise.all(Array.from({ length: 10 }, () => session.call('getMe', {})));
  expect(replies.map(({ data }) => data?.email)).toEqual(Array(10).fill(email));
  expect(appFetch.mock.calls.filter(([url]) => url.endsWith('/refresh'))).toHaveLength(1);
});

test('a refresh whose reply was lost is repeated the next day', async () => {
  await signInNewClient();
  const token = storedToken();
  appFetch.mockImplementation(async (...request) => {
    await realFetch(...request);
    throw new TypeError('Network request failed');
  });
  restartApp();
  await screen.findByText(/^Offline/);
  expect(storedToken()).toBe(token);

  await portal.run('advanceClock', DAY_MS);
  appFetch.mockImplementation(realFetch);
  restartApp();
  await waitFor(() => expect(storedToken()).not.toBe(token));
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test.each([
  ['no connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['a 503', async () => new Response('Service Unavailable', { status: 503 })],
  ['a Wi-Fi login page', async () => new Response('<h1>Log in to the Wi-Fi</h1>')],
])('after 90 days away, %s keeps the session and the cache, and offers Retry', async (_obstacle, answer) => {
  await signInNewClient();
  await portal.run('advanceClock', 90 * DAY_MS);
  appFetch.mockImplementation(answer);
  restartApp();
  await screen.findByText(/^Offline/);
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Retry' })).not.toHaveLength(0);

  appFetch.mockImplementation(realFetch);
  bringToFront();
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test('a keychain that is locked signs nobody out, and is read again in the foreground', async () => {
  await signInNewClient();
  keychain.readError = new Error('User interaction is not allowed.');
  restartApp();
  await screen.findByText('Unlock your phone and try again.');

  keychain.readError = null;
  bringToFront();
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test.each([
  ['missing', () => keychain.items.clear()],
  [
    'unreadable',
    () => (keychain.readError = Object.assign(new Error('Could not decrypt'), { code: 'ERR_DECRYPT' })),
  ],
])('files restored from a backup, with the token %s, give a clean sign-in', async (_how, loseToken) => {
  await signInNewClient();
  loseToken();
  restartApp();
  await signInForm();
  await waitFor(() => expect(Object.keys(storedFiles())).toEqual(['portal-address.txt']));
});

test('a token that outlived a reinstall signs nobody in', async () => {
  await signInNewClient();
  screen.unmount();
  removeAppFiles();
  portalAddress.set(portal.url);
  appFetch.mockClear();
  restartApp();
  await signInForm();
  await screen.findByText('Example & Co');
  expect(appFetch.mock.calls.map(([url]) => url)).toEqual([`${portal.url}/api/portal`]);
});

test('with 50 companies, each of the two stored secrets is small and readable while locked', async () => {
  const entityIds = [];
  for (let count = 0; count < 50; count++) entityIds.push((await portal.run('addEntity')).id);
  await signInNewClient({ entityIds });

  expect([...keychain.items.keys()].sort()).toEqual(['refresh-token', 'vault-key']);
  for (const { value, options } of keychain.items.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(2048);
    expect(options).toEqual({ keychainAccessible: keychain.api.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  }
});

test('signing out leaves nothing on the device, and the token dead', async () => {
  await signInNewClient();
  const refreshToken = storedToken();
  await openFromMore('Settings');
  await tap('Sign out');
  await signInForm();

  await waitFor(() => expect(keychain.items.size).toBe(0));
  await waitFor(() => expect(Object.keys(storedFiles())).toEqual(['portal-address.txt']));
  expect((await send('refreshSession', { body: { refreshToken } })).error.code).toBe('not_signed_in');
});
