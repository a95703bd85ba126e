import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { send } from '@/state/transport';
import { userVault } from '@/state/user-vault';
import { setAppState } from '@/testing/calls/app-state';
import { keychain } from '@/testing/keychain';
import { screenLock } from '@/testing/local-authentication';
import {
  cacheHolds,
  openFromMore,
  portal,
  restartApp,
  signIn,
  storedFiles,
  tap,
  type,
} from '@/testing/phone';

const LOCKED = 'The portal is locked';
const moveTo = (...states) => states.forEach((state) => void act(() => setAppState(state)));
const answer = (success) =>
  screenLock.authenticate.mockReset().mockResolvedValue({ success, error: 'user_cancel' });
const signInForm = () => screen.findByLabelText('Password');

async function expectWiped() {
  await signInForm();
  await waitFor(() => expect(keychain.items.size).toBe(0));
  await waitFor(() => expect(Object.keys(storedFiles())).toEqual(['portal-address.txt']));
}

async function turnOnLock() {
  const client = await portal.run('addClient', { name: 'Jo Example' });
  await signIn(client.email);
  await openFromMore('Settings');
  answer(true);
  await tap(/Lock the app/, 'switch');
  await screen.findByRole('switch', { name: /Lock the app/, checked: true });
  return client;
}

beforeEach(() => {
  screenLock.level = 3;
});

test('check 3: an unlinked company is forgotten, and signing out from another device wipes this one', async () => {
  const company = await portal.run('addEntity', { name: 'Alder Ltd' });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  await portal.run('addDocument', { entityId: company.id, title: 'March statement' });
  await signIn(client.email);
  await cacheHolds(client.id, 'March statement');

  await portal.run('callAsAdmin', 'unlinkClient', { params: { entityId: company.id, userId: client.id } });
  await waitFor(async () =>
    expect(JSON.stringify(await userVault(client.id).getJson('replies'))).not.toMatch(
      /Alder|March statement/,
    ),
  );

  const { accessToken } = (await send('signIn', { body: { email: client.email, password: portal.password } }))
    .data;
  const [, phone] = (await send('listDevices', {}, { accessToken })).data.items;
  expect(phone.name).toMatch(/^App on \w+/);
  await send('signOutDevice', { params: { sessionId: phone.id } }, { accessToken });
  await expectWiped();
});

test('two-factor is set up through the authenticator’s link, and then asked for at sign-in', async () => {
  const { email } = await portal.run('addClient');
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await signIn(email);
  await openFromMore('Settings');
  await tap('Set up two-factor sign-in');
  await tap('Open in authenticator app');
  const [, key] = /^otpauth:\/\/totp\/.*secret=(\w+)/.exec(jest.mocked(Linking.openURL).mock.lastCall[0]);
  await type('Code that the app shows', await portal.run('authenticatorCode', key, 0));
  await type('Your current password', portal.password);
  await tap('Turn on');
  await tap('I have saved them');
  await screen.findByText('10 left');

  await tap('Sign out');
  await type('E-mail', email);
  await type('Password', portal.password);
  await tap('Sign in');
  await type('Authenticator code', await portal.run('authenticatorCode', key, 1));
  await tap('Continue');
  await screen.findByRole('link', { name: 'More' });
});

test('the lock hides the app in the switcher and on return, and keeps what was being typed', async () => {
  await turnOnLock();
  await tap('Edit name');
  await type('Full name', 'Jo Half-typed');

  answer(false);
  moveTo('inactive');
  expect(screen.queryByLabelText('Full name')).toBeNull();
  moveTo('active');
  expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
  expect(screenLock.authenticate).not.toHaveBeenCalled();

  // Android's passcode screen is an activity of its own, so the app is in the background while it shows.
  screenLock.authenticate.mockImplementation(async () => {
    moveTo('background');
    setTimeout(() => moveTo('active'));
    return { success: false, error: 'user_cancel' };
  });
  moveTo('background', 'active');
  await waitFor(() => expect(screenLock.authenticate).toHaveBeenCalled());
  await portal.run('catchUp');
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText('Jo Example')).toBeNull();
  expect(screenLock.authenticate).toHaveBeenCalledTimes(1);

  answer(true);
  await tap('Unlock');
  expect((await screen.findByLabelText('Full name')).props.value).toBe('Jo Half-typed');
});

test('a locked app starts with nothing drawn, and someone who cannot unlock it can sign in again', async () => {
  const client = await turnOnLock();
  screenLock.level = 0;
  restartApp();
  await screen.findByText(/no longer has a screen lock/);
  expect(screen.queryByText('More', { includeHiddenElements: true })).toBeNull();

  await tap('Sign in again instead');
  await expectWiped();
  screen.unmount();
  await signIn(client.email);
  await openFromMore('Settings');
  await tap(/Lock the app/, 'switch');
  await screen.findByText('First set a passcode in your phone’s settings.');
  expect(screen.getByRole('switch', { name: /Lock the app/ })).not.toBeChecked();
});
