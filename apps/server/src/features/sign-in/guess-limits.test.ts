import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../core/clock';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';

const email = ADMIN_EMAIL;
const right = { body: { email, password: TEST_PASSWORD } };
const wrong = { body: { email, password: 'a guess' } };
const behindProxy = { env: { PORTAL_URL: 'https://portal.test' } };

const from = (portal, address) => portal.anonymous.with({ 'x-forwarded-for': address });

async function statuses(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, n) => send(n)));
  const tally = {};
  for (const { status } of replies) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

test('guessing blocks the guesser, and never the real user elsewhere', async () => {
  const portal = await openPortal(behindProxy);
  const guesser = from(portal, '203.0.113.9');
  expect(await statuses(25, () => guesser.send('signIn', wrong))).toEqual({ 401: 10, 429: 15 });

  expect((await guesser.send('signIn', right)).status).toBe(429);
  expect((await from(portal, '198.51.100.1').send('signIn', right)).status).toBe(200);
  portal.clock.advance(15 * MINUTE_MS);
  expect((await guesser.send('signIn', right)).status).toBe(200);
});

test('a password block leaves sessions, refresh and the magic link working from the same place', async () => {
  const portal = await openPortal();
  const { anonymous } = portal;
  const { refreshToken } = await anonymous.call('signIn', right);
  await portal.admin.call('getMe');
  await statuses(10, () => anonymous.send('signIn', wrong));
  expect((await anonymous.refusal('signIn', right)).message).toContain('sign-in link');

  await portal.admin.call('getMe');
  await anonymous.call('refreshSession', { body: { refreshToken } });
  await anonymous.call('requestSignInLink', { body: { email } });
  const { code } = await portal.nextMail(email);
  expect((await anonymous.send('signInWithCode', { body: { email, code } })).status).toBe(200);
});

test('signing in correctly is never counted', async () => {
  const { anonymous } = await openPortal();
  for (let n = 0; n < 12; n += 1) expect((await anonymous.send('signIn', right)).status).toBe(200);
});

test('one network cannot spread its guesses over many addresses, nor over its IPv6 range', async () => {
  const portal = await openPortal(behindProxy);
  const guess = (n) =>
    from(portal, `2001:db8::${n + 1}`).send('signInWithCode', {
      body: { email: `p${n}@x.test`, code: 'AAAAAAAA' },
    });
  expect(await statuses(105, guess)).toEqual({ 400: 100, 429: 5 });
});

test('wrong codes neither spoil the real code nor block the asking device', async () => {
  const portal = await openPortal(behindProxy);
  const guesser = from(portal, '203.0.113.9');
  const ask = () => guesser.call('requestSignInLink', { body: { email, deviceSecret: 'mine' } });
  await Promise.all([ask(), ask()]);
  const [{ code }, { token }] = [await portal.nextMail(email), await portal.nextMail(email)];
  const guess = () => guesser.send('signInWithCode', { body: { email, code: 'AAAAAAAA' } });
  expect(await statuses(12, guess)).toEqual({ 400: 10, 429: 2 });

  expect((await from(portal, '198.51.100.1').send('signInWithCode', { body: { email, code } })).status).toBe(
    200,
  );
  expect((await guesser.send('signInWithLink', { body: { token, deviceSecret: 'mine' } })).status).toBe(200);
});

test.each([
  ['with no proxy set', {}, (n) => `203.0.113.${n}`],
  ['ahead of the proxy’s own entry', behindProxy, (n) => `203.0.113.${n}, 198.51.100.1`],
])('a made-up X-Forwarded-For gains nothing %s', async (_, options, header) => {
  const portal = await openPortal(options);
  expect(await statuses(12, (n) => from(portal, header(n)).send('signIn', wrong))).toEqual({
    401: 10,
    429: 2,
  });
});

test('past the mail cap no more is sent, and what was sent still works', async () => {
  const portal = await openPortal();
  const ask = () => portal.anonymous.send('requestSignInLink', { body: { email } });
  expect(await statuses(65, ask)).toEqual({ 204: 60, 429: 5 });
  await portal.catchUp();

  expect(portal.mailbox.unread).toHaveLength(5);
  const { code } = await portal.nextMail(email);
  expect((await portal.anonymous.send('signInWithCode', { body: { email, code } })).status).toBe(200);
});
