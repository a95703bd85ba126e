import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';
import { portalAddress } from '@/platform/portal-address';
import { keychain } from './keychain';

const { fetch: realFetch, ...network } = globalThis.realNetwork;
let server: ReturnType<typeof fork>;
let onAppState = new Set<(state: string) => void>();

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
  onAppState = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    onAppState.add(listener);
    return { remove: () => onAppState.delete(listener) };
  });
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
  await screen.findByRole('link', { name: 'Account' });
}
