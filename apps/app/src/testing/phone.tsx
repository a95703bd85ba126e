import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { portalAddress } from '@/platform/portal-address';
import { userVault } from '@/state/user-vault';
import { keychain } from './keychain';

const { fetch: realFetch, sockets, ...network } = globalThis.realNetwork;
let server: ReturnType<typeof fork>;
const onAppState = new Set<(state: string) => void>();
const onNetworkState = new Set<(state: object) => void>();

function listenWith(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const portal = {
  url: '',
  password: '',
  /** Runs one of the test portal's commands, such as `addClient`. */
  async run(command: string, ...args: unknown[]) {
    server.send({ command, args });
    const [{ result, error }] = await once(server, 'message');
    if (error) throw new Error(error);
    return result;
  },
};

/** Every request that the app makes. A test may replace what it does. */
export const appFetch = jest.fn();
export { realFetch };

export function removeAppFiles() {
  for (const entry of Paths.document.list()) entry.delete();
}

/** Every file that the app has stored, by name, with its bytes as text. */
export function storedFiles(folder = Paths.document): Record<string, string> {
  const files = folder
    .list()
    .map((entry) =>
      entry instanceof Directory
        ? storedFiles(entry)
        : { [entry.name]: Buffer.from(entry.bytesSync()).toString('latin1') },
    );
  return Object.assign({}, ...files);
}

/** Waits until a person's encrypted cache has been written with these words in it. */
export function cacheHolds(userId: string, words: string) {
  return waitFor(async () =>
    expect(JSON.stringify(await userVault(userId).getJson('replies'))).toContain(words),
  );
}

export function goOffline() {
  appFetch.mockRejectedValue(new TypeError('Network request failed'));
  for (const socket of sockets) socket.terminate();
}

export function goOnline() {
  appFetch.mockImplementation(realFetch);
  act(() => {
    for (const listener of [...onNetworkState]) listener({ isConnected: true });
  });
}

beforeAll(async () => {
  server = fork(join(__dirname, 'portal-process.mts'), { execArgv: ['--import', 'tsx'] });
  Object.assign(portal, (await once(server, 'message'))[0]);
});

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

beforeEach(() => {
  // Replies from a real server come when they like, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  appFetch.mockReset().mockImplementation(realFetch);
  for (const [name, value] of Object.entries({ ...network, fetch: appFetch })) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => listenWith(onAppState, listener));
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => listenWith(onNetworkState, listener));
  keychain.items.clear();
  keychain.readError = null;
  removeAppFiles();
  portalAddress.set(portal.url);
});

/** Starts the app, as from its icon. Files and the keychain stay as the last run left them. */
export function openApp(initialUrl = '/') {
  // Not `renderRouter`, which turns on fake timers.
  render(<ExpoRoot context={getMockContext('./src/app')} location={initialUrl} />);
}

export function restartApp() {
  screen.unmount();
  openApp();
}

export function bringToFront() {
  act(() => {
    for (const listener of [...onAppState]) listener('active');
  });
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(email: string) {
  openApp();
  await type('E-mail', email);
  await type('Password', portal.password);
  await tap('Sign in');
  await screen.findByRole('link', { name: 'More' });
}

/** Opens a destination that is not one of the tabs. */
export async function openFromMore(name: string) {
  await tap('More', 'link');
  await tap(name, 'link');
}
