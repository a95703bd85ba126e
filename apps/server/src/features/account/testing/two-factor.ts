import { Secret, TOTP } from 'otpauth';
import { transact } from '../../../core/transaction';
import { type ApiClient, TEST_PASSWORD, type TestPortal } from '../../../testing';
import { saveSecondFactor } from '../../sign-in';

/** What an authenticator app with this key shows at the portal's time, or some steps of 30 seconds from it. */
export function authenticatorCode(portal: TestPortal, key: string, steps = 0): string {
  return new TOTP({ secret: key }).generate({ timestamp: portal.clock.now().getTime() + steps * 30_000 });
}

/** Gives a person a second factor, none of whose codes is used yet, and leaves their sessions be. */
export async function addSecondFactor(portal: TestPortal, userId: string) {
  const key = new Secret().base32;
  const recoveryCodes = await transact(portal.deps, null, (tx) => saveSecondFactor(tx, userId, key, 0));
  return { key, recoveryCodes };
}

/** The body that turns on two-factor sign-in for this session. */
export async function enrolmentFor(portal: TestPortal, api: ApiClient) {
  const { key, ticket } = await api.call('startTwoFactor');
  return { key, body: { ticket, code: authenticatorCode(portal, key), currentPassword: TEST_PASSWORD } };
}

/** A session of its own, which is never renewed. */
export async function newDevice(portal: TestPortal, email: string, extra: object = {}) {
  const signedIn = await portal.anonymous.call('signIn', {
    body: { email, password: TEST_PASSWORD, ...extra },
  });
  const api = portal.anonymous.with({ authorization: `Bearer ${signedIn.accessToken}` });
  return { ...api, refreshToken: signedIn.refreshToken };
}
