import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../core/clock';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';

const credentials = { body: { email: ADMIN_EMAIL, password: TEST_PASSWORD } };

async function signedInPhone() {
  const portal = await openPortal();
  const { anonymous } = portal;
  return {
    portal,
    first: await anonymous.call('signIn', credentials),
    refresh: ({ refreshToken }, requestId) =>
      anonymous.call('refreshSession', { body: { refreshToken, requestId } }),
    statusWith: async ({ accessToken }) =>
      (await anonymous.with({ authorization: `Bearer ${accessToken}` }).send('getMe')).status,
  };
}

test('an access token carries the role and firm, and lasts 15 minutes', async () => {
  const { portal, first, statusWith } = await signedInPhone();
  const claims = decodeJwt(first.accessToken);
  expect(claims).toMatchObject({ role: 'admin', firmId: first.user.firmId });
  expect(await statusWith({ accessToken: new UnsecuredJWT(claims).encode() })).toBe(401);

  portal.clock.advance(15 * MINUTE_MS - SECOND_MS);
  expect(await statusWith(first)).toBe(200);
  portal.clock.advance(SECOND_MS);
  expect(await statusWith(first)).toBe(401);
});

test('a session is still there after years away', async () => {
  const { portal, first, refresh, statusWith } = await signedInPhone();
  portal.clock.advance(1000 * DAY_MS);
  await portal.restart();
  expect(await statusWith(await refresh(first))).toBe(200);
});

test('ten refreshes at once all get the same next token, and nobody is signed out', async () => {
  const { portal, first, refresh, statusWith } = await signedInPhone();
  portal.clock.advance(20 * MINUTE_MS);
  const replies = await Promise.all(Array.from({ length: 10 }, (_, n) => refresh(first, `request-${n}`)));

  expect(new Set(replies.map((reply) => reply.refreshToken)).size).toBe(1);
  expect(replies[0].refreshToken).not.toBe(first.refreshToken);
  expect(await statusWith(await refresh(replies[9]))).toBe(200);
});

test('a refresh whose reply was lost can be asked for again the next day, from either tab', async () => {
  const { portal, first, refresh, statusWith } = await signedInPhone();
  const lost = await refresh(first, 'tab-one');
  await refresh(first, 'tab-two');
  portal.clock.advance(DAY_MS);

  expect((await refresh(first, 'tab-one')).refreshToken).toBe(lost.refreshToken);
  expect(await statusWith(await refresh(first, 'tab-two'))).toBe(200);
});

test.each([['another-request'], [undefined]])(
  'late reuse of a token (request %s) ends the session',
  async (id) => {
    const { portal, first, refresh, statusWith } = await signedInPhone();
    const second = await refresh(first, id && 'the-request');
    portal.clock.advance(61 * SECOND_MS);

    await expect(refresh(first, id)).rejects.toThrow('not_signed_in');
    await expect(refresh(second)).rejects.toThrow('not_signed_in');
    expect(await statusWith(second)).toBe(401);
  },
);

test('reuse of a token whose successor was used ends the session at any time', async () => {
  const { first, refresh, statusWith } = await signedInPhone();
  const third = await refresh(await refresh(first, 'same'), 'same');
  await expect(refresh(first, 'same')).rejects.toThrow('not_signed_in');
  expect(await statusWith(third)).toBe(401);
});

test('signing out kills both tokens at once, and leaves other devices alone', async () => {
  const { portal, first, refresh, statusWith } = await signedInPhone();
  const otherDevice = await portal.anonymous.call('signIn', credentials);
  await portal.anonymous.with({ authorization: `Bearer ${first.accessToken}` }).call('signOut');

  expect(await statusWith(first)).toBe(401);
  await expect(refresh(first)).rejects.toThrow('not_signed_in');
  expect(await statusWith(otherDevice)).toBe(200);
});

test('a client with 50 companies gets a token small enough for any keychain', async () => {
  const portal = await openPortal();
  const { id, email } = await portal.addClient();
  for (let n = 0; n < 50; n += 1) await portal.addEntity({ clientIds: [id] });
  const reply = await portal.anonymous.call('signIn', { body: { email, password: TEST_PASSWORD } });
  expect(JSON.stringify(reply).length).toBeLessThan(2048);
});

test.each(['127.0.0.1', 'localhost'])(
  'a browser at %s gets its token only in a strict cookie',
  async (host) => {
    const portal = await openPortal();
    const browser = portal.anonymous.with({ origin: portal.url.replace('127.0.0.1', host) });
    expect(await browser.call('refreshSession', { body: {} })).toBeNull();

    const signedIn = await browser.send('signIn', credentials);
    const [cookie, ...attributes] = signedIn.headers.get('set-cookie').split('; ');
    expect(signedIn.body).not.toHaveProperty('refreshToken');
    expect(attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=34560000',
      'Path=/api/sessions/refresh',
      'SameSite=Strict',
    ]);

    const refreshed = await browser.with({ cookie }).send('refreshSession', { body: {} });
    expect(Object.keys(refreshed.body)).toEqual(['accessToken', 'user']);
    expect(refreshed.headers.get('set-cookie')).toMatch(/^portal_refresh=[^;]+;/);
    expect(refreshed.headers.get('set-cookie')).not.toContain(cookie);

    const signedOut = await browser
      .with({ authorization: `Bearer ${refreshed.body.accessToken}` })
      .send('signOut');
    const dead = await browser.with({ cookie }).send('refreshSession', { body: {} });
    expect(dead.status).toBe(401);
    for (const { headers } of [signedOut, dead])
      expect(headers.get('set-cookie')).toMatch(/^portal_refresh=; Max-Age=0/);
  },
);

test('the cookie works for no other origin, and is Secure over https', async () => {
  const origin = 'https://portal.test';
  const { anonymous, url } = await openPortal({ env: { PORTAL_URL: origin } });
  const setCookie = (await anonymous.with({ origin }).send('signIn', credentials)).headers.get('set-cookie');
  expect(setCookie).toMatch(/^__Secure-.*; Secure/);
  const withCookie = anonymous.with({ cookie: setCookie.split(';')[0] });

  for (const foreign of ['https://evil.test', 'http://portal.test', 'null', url]) {
    expect((await withCookie.with({ origin: foreign }).refusal('refreshSession', { body: {} })).status).toBe(
      403,
    );
  }
  expect(await withCookie.call('refreshSession', { body: {} })).toBeNull();
  expect(await withCookie.with({ origin }).call('refreshSession', { body: {} })).toHaveProperty(
    'accessToken',
  );
});

test('another program’s page on this machine is not the portal', async () => {
  const { anonymous } = await openPortal();
  expect((await anonymous.with({ origin: 'http://localhost:1' }).refusal('signIn', credentials)).status).toBe(
    403,
  );
});
