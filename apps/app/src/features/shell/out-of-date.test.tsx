import { API_LEVEL, API_LEVEL_HEADER } from '@portal/contract';
import { screen } from '@testing-library/react-native';
import { keychain } from '@/testing/keychain';
import { appFetch, bringToFront, portal, realFetch, signIn } from '@/testing/phone';

test('an app that the server no longer suits asks to be updated, and nobody is signed out', async () => {
  await signIn((await portal.run('addClient')).email);
  const secrets = [...keychain.items.keys()];
  expect(secrets).not.toEqual([]);

  appFetch.mockImplementation((url, init) =>
    realFetch(url, { ...init, headers: { ...init.headers, [API_LEVEL_HEADER]: String(API_LEVEL - 1) } }),
  );
  bringToFront();
  await screen.findByText('This app needs an update');
  expect(screen.getByText(/Update it from your app store/)).toBeTruthy();
  expect([...keychain.items.keys()]).toEqual(secrets);
});
