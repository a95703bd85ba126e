import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';

const email = ADMIN_EMAIL;
const deviceSecret = 'kept-on-the-asking-device';
const password = 'otter granite violin 7';
const jo = { name: 'Jo Bloggs', email: 'jo.bloggs@example.com', role: 'client' };

async function signInMail(portal, address = email) {
  await portal.anonymous.call('requestSignInLink', { body: { email: address, deviceSecret } });
  return portal.nextMail(address);
}

async function invite(portal) {
  const { person } = await portal.admin.call('invitePerson', { body: jo });
  return { params: { userId: person.id }, ...(await portal.nextMail(jo.email)) };
}

const codeOf = async (portal, name, body) => (await portal.anonymous.refusal(name, { body })).code;

async function scan(link) {
  for (const method of ['HEAD', 'GET'])
    expect((await fetch(link, { method })).headers.has('set-cookie')).toBe(false);
}

test('a mail scanner that opens the link and presses its button gets nothing and spoils nothing', async () => {
  const portal = await openPortal();
  const { link, token } = await signInMail(portal);

  await scan(link);
  for (let press = 0; press < 15; press += 1) {
    expect(await codeOf(portal, 'signInWithLink', { token, deviceSecret: 'a-scanner' })).toBe('code_needed');
  }
  expect(await codeOf(portal, 'signInWithLink', { token })).toBe('code_needed');

  const { user } = await portal.anonymous.call('signInWithLink', { body: { token, deviceSecret } });
  expect(user.email).toBe(email);
});

test('a link names the screen that was asked for, which must be inside the portal', async () => {
  const portal = await openPortal();
  for (const next of ['https://example.com', '//example.com', '/a#b', '/a?b', '/a\n/b', '/a'.repeat(101)]) {
    const refusal = await portal.anonymous.refusal('requestSignInLink', { body: { email, next } });
    expect(refusal).toMatchObject({ code: 'invalid_input', fields: { next: expect.any(String) } });
  }

  await portal.anonymous.call('requestSignInLink', { body: { email, next: '/requests/abc-123' } });
  const { link, token } = await portal.nextMail(email);
  expect(link).toBe(`${portal.url}/sign-in-link?next=/requests/abc-123#${token}`);
});

test('on another device the link works with the code, however it is typed', async () => {
  const portal = await openPortal();
  const { token, code } = await signInMail(portal);
  expect(code).toMatch(/^[A-HJ-NP-Z2-9]{4}-[A-HJ-NP-Z2-9]{4}$/);

  const wrong = await portal.anonymous.refusal('signInWithLink', { body: { token, code: 'AAAA-AAAA' } });
  expect(wrong).toMatchObject({ code: 'wrong_code', fields: { code: expect.any(String) } });
  const typed = ` ${code.toLowerCase().replace('-', ' ')} `;
  expect(await portal.anonymous.call('signInWithLink', { body: { token, code: typed } })).toHaveProperty(
    'user',
  );
});

test('a link and its code work once between them, even when used together', async () => {
  const portal = await openPortal();
  const { token, code } = await signInMail(portal);
  const replies = await Promise.all([
    portal.anonymous.send('signInWithLink', { body: { token, deviceSecret } }),
    portal.anonymous.send('signInWithCode', { body: { email, code } }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a link and its code last 10 minutes, and serve no other purpose or address', async () => {
  const portal = await openPortal();
  const { token, code } = await signInMail(portal);
  const other = await portal.addClient();
  expect(await codeOf(portal, 'resetPassword', { token, password })).toBe('link_expired');
  expect(await codeOf(portal, 'signInWithCode', { email: other.email, code })).toBe('wrong_code');

  portal.clock.advance(10 * MINUTE_MS - 1);
  expect(await codeOf(portal, 'signInWithLink', { token })).toBe('code_needed');
  portal.clock.advance(1);
  expect(await codeOf(portal, 'signInWithLink', { token, deviceSecret })).toBe('link_expired');
  expect(await codeOf(portal, 'signInWithCode', { email, code })).toBe('wrong_code');
});

test('a stranger learns that the firm has not added them only after proving the address', async () => {
  const portal = await openPortal();
  const stranger = 'stranger@example.test';
  const [known, unknown] = [await signInMail(portal), await signInMail(portal, stranger)];
  const wording = ({ text, link, code }) => text.replace(link, '').replace(code, '');
  expect(wording(unknown)).toBe(wording(known));

  expect(await codeOf(portal, 'signInWithCode', { email: stranger, code: 'AAAAAAAA' })).toBe('wrong_code');
  expect(await portal.anonymous.refusal('signIn', { body: { email: stranger, password } })).toEqual(
    await portal.anonymous.refusal('signIn', { body: { email, password } }),
  );
  expect(
    await portal.anonymous.refusal('signInWithCode', { body: { email: stranger, code: unknown.code } }),
  ).toEqual({
    status: 403,
    code: 'not_invited',
    message: 'Your firm has not added you yet',
  });
});

test('an invitation survives a scanner and a weak password, then works once', async () => {
  const portal = await openPortal();
  const { link, token, params } = await invite(portal);
  await scan(link);
  expect(await portal.anonymous.call('previewInvitation', { body: { token } })).toEqual({
    name: jo.name,
    email: jo.email,
  });
  for (const weak of ['', 'password123', 'qwertyuiop', jo.email]) {
    const { fields } = await portal.anonymous.refusal('acceptInvitation', {
      body: { token, password: weak },
    });
    expect(Object.keys(fields)).toEqual(['password']);
  }

  await portal.anonymous.call('acceptInvitation', { body: { token, password } });

  expect(await portal.as(jo.email, password).call('getMe')).toMatchObject(jo);
  expect(await codeOf(portal, 'acceptInvitation', { token, password })).toBe('link_expired');
  expect(await portal.admin.refusal('renewInvitation', { params })).toMatchObject({ code: 'conflict' });
});

test('an invitation lasts 7 days, and renewing it cancels the old one', async () => {
  const portal = await openPortal();
  const old = await invite(portal);
  await portal.admin.call('renewInvitation', { params: old.params });
  const { token } = await portal.nextMail(jo.email);
  expect(await codeOf(portal, 'previewInvitation', { token: old.token })).toBe('link_expired');

  portal.clock.advance(7 * DAY_MS - 1);
  await portal.anonymous.call('previewInvitation', { body: { token } });
  portal.clock.advance(1);
  expect(await codeOf(portal, 'acceptInvitation', { token, password })).toBe('link_expired');
});

test('an invited person who signs in by link has joined, and the invitation is spent', async () => {
  const portal = await openPortal();
  const { token, params } = await invite(portal);
  const { code } = await signInMail(portal, jo.email);
  await portal.anonymous.call('signInWithCode', { body: { email: jo.email, code } });

  expect(await portal.admin.call('getPerson', { params })).toMatchObject({ hasJoined: true });
  expect(await codeOf(portal, 'acceptInvitation', { token, password })).toBe('link_expired');
});

test('a reset replaces the password, and ends every other session and link', async () => {
  const portal = await openPortal();
  await portal.admin.call('getMe');
  const ask = () =>
    portal.anonymous.call('requestPasswordReset', { body: { email } }).then(() => portal.nextMail(email));
  const [spare, { token }] = [await ask(), await ask()];

  const { accessToken } = await portal.anonymous.call('resetPassword', { body: { token, password } });

  expect((await portal.anonymous.with({ authorization: `Bearer ${accessToken}` }).send('getMe')).status).toBe(
    200,
  );
  expect((await portal.admin.refusal('getMe')).status).toBe(401);
  expect(await codeOf(portal, 'signIn', { email, password: TEST_PASSWORD })).toBe('wrong_credentials');
  expect(await codeOf(portal, 'resetPassword', { token: spare.token, password })).toBe('link_expired');
  expect(await portal.anonymous.call('signIn', { body: { email, password } })).toHaveProperty('user');
});

test('a reset link, which signs its holder in, lasts 10 minutes', async () => {
  const portal = await openPortal();
  await portal.anonymous.call('requestPasswordReset', { body: { email } });
  const { token } = await portal.nextMail(email);
  portal.clock.advance(10 * MINUTE_MS);
  expect(await codeOf(portal, 'resetPassword', { token, password })).toBe('link_expired');
});

test('a reset for an unknown address gets the usual reply, and a mail with no link', async () => {
  const portal = await openPortal();
  expect((await portal.anonymous.send('requestPasswordReset', { body: { email: jo.email } })).status).toBe(
    204,
  );
  expect(await portal.nextMail(jo.email)).toMatchObject({
    link: '',
    text: expect.stringContaining('not added you'),
  });
});

test('with no mail server, links cannot be asked for but an invitation can be copied', async () => {
  const portal = await openPortal({ mail: false });
  for (const name of ['requestSignInLink', 'requestPasswordReset']) {
    expect(await codeOf(portal, name, { email })).toBe('mail_unavailable');
  }
  const { link, isMailed } = await portal.admin.call('invitePerson', { body: jo });
  expect(isMailed).toBe(false);
  const body = { token: link.replace(`${portal.url}/invitation#`, ''), password };
  expect((await portal.anonymous.call('acceptInvitation', { body })).user).toMatchObject(jo);
});
