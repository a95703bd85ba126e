import { LIVE_SIGNED_OUT } from '@portal/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../core/clock';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { addSecondFactor, newDevice } from './testing/two-factor';

const password = 'otter-granite-violin-7';
const proof = { currentPassword: TEST_PASSWORD };
const NEW_EMAIL = 'new@example.test';

async function clientOnTwoDevices(options = {}) {
  const portal = await openPortal(options);
  const client = await portal.addClient();
  const here = await newDevice(portal, client.email);
  const there = await newDevice(portal, client.email, { deviceName: 'App on iPhone' });
  return { portal, client, here, there };
}

test('a new name reaches the person’s Personal entity and the staff’s search', async () => {
  const { portal, client, here } = await clientOnTwoDevices();
  await here.call('updateProfile', { body: { name: ' Siân <b>O’Neill ', email: NEW_EMAIL, role: 'admin' } });
  const name = 'Siân <b>O’Neill';
  expect((await here.call('getEntity', { params: { entityId: client.personalEntityId } })).name).toBe(name);
  const { items } = await portal.admin.call('listPeople', { query: { search: 'sian' } });
  expect(items).toMatchObject([{ name, email: client.email, role: 'client' }]);
});

test('admins are told of a new name only once the client’s ID has been approved', async () => {
  const { portal, client, here } = await clientOnTwoDevices();
  await here.call('updateProfile', { body: { name: 'Jo Checked' } });
  const body = { checkedOn: '2027-01-10', rating: 'low' };
  await portal.admin.call('recordIdCheckedElsewhere', { params: { userId: client.id }, body });

  await here.call('updateProfile', { body: { name: 'Jo Other' } });

  expect((await portal.nextMail(ADMIN_EMAIL)).text).toMatch(/^Jo Checked .* to Jo Other\./m);
});

describe('changing the password', () => {
  test.each([true, false])(
    'replaces it, kills old links, and ends other sessions if asked: %s',
    async (endsOtherSessions) => {
      const { portal, client, here, there } = await clientOnTwoDevices();
      await portal.anonymous.call('requestPasswordReset', { body: { email: client.email } });
      const { token } = await portal.nextMail(client.email);
      await there.call('requestEmailChange', { body: { ...proof, email: NEW_EMAIL } });

      await here.call('changePassword', { body: { ...proof, password, endsOtherSessions } });

      expect((await there.send('getMe')).status).toBe(endsOtherSessions ? 401 : 200);
      expect((await here.call('getAccount')).pendingEmail).toBeNull();
      expect((await portal.nextMail(client.email)).subject).toBe('Your password has been changed');
      expect((await portal.anonymous.refusal('resetPassword', { body: { token, password } })).code).toBe(
        'link_expired',
      );
      await expect(newDevice(portal, client.email)).rejects.toThrow('wrong_credentials');
      await newDevice(portal, client.email, { password });
    },
  );

  test('refuses a weak one, and limits guesses at the current one to that session', async () => {
    const { here, there } = await clientOnTwoDevices({ mail: false });
    const change = (api, body) =>
      api.send('changePassword', { body: { password, endsOtherSessions: true, ...body } });
    expect((await change(here, { ...proof, password: 'password12345' })).body.fields.password).toMatch(
      /too easy/,
    );
    for (let guess = 0; guess < 10; guess++) {
      expect((await change(there, { currentPassword: 'wrong' })).body.code).toBe('wrong_proof');
    }
    expect((await change(there, proof)).status).toBe(429);
    expect((await change(here, proof)).status).toBe(204);
  });

  test('someone with none proves their mailbox, with a code that lasts 10 minutes and signs nobody in', async () => {
    const portal = await openPortal();
    const { email } = await portal.addClient({ hasJoined: false });
    await portal.anonymous.call('requestSignInLink', { body: { email } });
    const signedIn = await portal.anonymous.call('signInWithCode', {
      body: { email, code: (await portal.nextMail(email)).code },
    });
    const api = portal.anonymous.with({ authorization: `Bearer ${signedIn.accessToken}` });
    const change = (offered) =>
      api.send('changePassword', { body: { password, endsOtherSessions: false, ...offered } });
    const askForCode = async () => {
      await api.call('requestProofCode');
      return (await portal.nextMail(email)).code;
    };
    expect((await api.call('getAccount')).hasPassword).toBe(false);
    expect((await change(proof)).body.fields).toHaveProperty('mailCode');

    const old = await askForCode();
    expect((await portal.anonymous.refusal('signInWithCode', { body: { email, code: old } })).code).toBe(
      'wrong_code',
    );
    portal.clock.advance(10 * MINUTE_MS);
    expect((await change({ mailCode: old })).body.code).toBe('wrong_proof');

    const used = await askForCode();
    await api.call('requestEmailChange', { body: { mailCode: used, email: NEW_EMAIL } });
    expect((await change({ mailCode: used })).body.code).toBe('wrong_proof');

    expect((await change({ mailCode: await askForCode() })).status).toBe(204);
    await newDevice(portal, email, { password });
    expect((await api.refusal('requestProofCode')).code).toBe('conflict');
  });

  test('it needs the second factor too, as does a new address', async () => {
    const { portal, client, here } = await clientOnTwoDevices();
    await addSecondFactor(portal, client.id);
    const body = { ...proof, password, endsOtherSessions: true, email: NEW_EMAIL };
    for (const name of ['changePassword', 'requestEmailChange']) {
      expect((await here.refusal(name, { body })).code).toBe('second_factor_needed');
    }
  });
});

describe('changing the address', () => {
  async function codeFor(portal, api, email = NEW_EMAIL) {
    await api.call('requestEmailChange', { body: { ...proof, email } });
    return { body: { code: (await portal.nextMail(email.toLowerCase())).code } };
  }

  test('waits for the new address’s code, then tells the old one and kills its links', async () => {
    const { portal, client, here } = await clientOnTwoDevices();
    const old = client.email;
    await portal.anonymous.call('requestPasswordReset', { body: { email: old } });
    const { token } = await portal.nextMail(old);
    expect((await here.refusal('requestEmailChange', { body: { email: NEW_EMAIL } })).code).toBe(
      'wrong_proof',
    );

    const confirmation = await codeFor(portal, here, 'New@Example.test');
    expect((await here.refusal('confirmEmailChange', { body: { code: 'AAAA-AAAA' } })).code).toBe(
      'wrong_code',
    );
    expect((await portal.admin.refusal('confirmEmailChange', confirmation)).code).toBe('wrong_code');
    expect([(await here.call('getMe')).email, (await here.call('getAccount')).pendingEmail]).toEqual([
      old,
      NEW_EMAIL,
    ]);

    expect((await here.call('confirmEmailChange', confirmation)).email).toBe(NEW_EMAIL);
    expect((await portal.nextMail(old)).text).toContain(NEW_EMAIL);
    await expect(newDevice(portal, old)).rejects.toThrow('wrong_credentials');
    await newDevice(portal, NEW_EMAIL);
    // Were the link alive, it would open the account of the next person to have the address.
    await portal.addClient({ email: old, hasJoined: false });
    expect((await portal.anonymous.refusal('resetPassword', { body: { token, password } })).code).toBe(
      'link_expired',
    );
  });

  test.each([
    ['a newer request', ({ portal, here }) => codeFor(portal, here, 'other@example.test')],
    ['cancelling', ({ here }) => here.call('cancelEmailChange')],
    ['the end of the session that asked', ({ there }) => there.call('signOut')],
    ['ten minutes', ({ portal }) => portal.clock.advance(10 * MINUTE_MS)],
  ])('the code dies with %s', async (_what, happen) => {
    const world = await clientOnTwoDevices();
    const confirmation = await codeFor(world.portal, world.there);
    await happen(world);
    const api = await newDevice(world.portal, world.client.email);
    expect((await api.refusal('confirmEmailChange', confirmation)).code).toBe('wrong_code');
  });

  test('only whoever reads its mail learns that an address is taken, and not by whom', async () => {
    const { portal, here } = await clientOnTwoDevices();
    await portal.addClient({ name: 'Hidden Person', email: NEW_EMAIL });
    const refusal = await here.refusal('confirmEmailChange', await codeFor(portal, here));
    expect(refusal.code).toBe('conflict');
    expect(JSON.stringify(refusal)).not.toContain('Hidden');
  });

  test('it says so when the portal cannot send mail', async () => {
    const { here } = await clientOnTwoDevices({ mail: false });
    expect((await here.refusal('requestEmailChange', { body: { ...proof, email: NEW_EMAIL } })).code).toBe(
      'mail_unavailable',
    );
  });
});

describe('devices', () => {
  const IPHONE =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1';
  const EDGE =
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Safari/537.36 Edg/131.0.0.0';

  test('have plain names, with this one first and the rest by last use', async () => {
    const { portal, client, here, there } = await clientOnTwoDevices();
    for (const userAgent of [IPHONE, EDGE]) {
      portal.clock.advance(MINUTE_MS);
      const body = { email: client.email, password: TEST_PASSWORD };
      await portal.anonymous.with({ 'user-agent': userAgent }).call('signIn', { body });
    }
    portal.clock.advance(MINUTE_MS);
    await portal.anonymous.call('refreshSession', { body: { refreshToken: there.refreshToken } });

    expect((await here.call('listDevices')).items).toMatchObject([
      { name: 'Unknown device', isCurrent: true },
      { name: 'App on iPhone', isCurrent: false, lastUsedAt: portal.clock.now().toISOString() },
      { name: 'Microsoft Edge on Windows' },
      { name: 'Safari on iPhone' },
    ]);
  });

  test.each([
    ['signing out', ({ there }) => there.call('signOut')],
    ['signing out everywhere else', ({ here }) => here.call('signOutOtherDevices')],
    [
      'signing out there',
      async ({ here }) =>
        here.call('signOutDevice', { params: { sessionId: (await here.call('listDevices')).items[1].id } }),
    ],
  ])('check 3: after %s, the next request, refresh and live event are refused', async (_how, end) => {
    const world = await clientOnTwoDevices();
    const { portal, client, here, there } = world;
    const [kept, ended] = [await listenAs(portal, here), await listenAs(portal, there)];

    await end(world);

    expect((await there.refusal('getMe')).status).toBe(401);
    const body = { refreshToken: there.refreshToken };
    expect((await portal.anonymous.refusal('refreshSession', { body })).status).toBe(401);
    await portal.addObligation({ entityId: client.personalEntityId });
    expect(await ended.closeCode).toBe(LIVE_SIGNED_OUT);
    expect((await kept.events()).map(({ topic }) => topic)).toEqual(
      expect.arrayContaining(['account', 'obligations']),
    );
    expect((await here.call('listDevices')).items).toHaveLength(1);
  });

  test('a session from before devices had names carries on, and is named at its next refresh', async () => {
    const { portal, there } = await clientOnTwoDevices();
    const undoMigration = [
      ...['emailChanges', 'twoFactorFirms', 'recoveryCodes', 'secondFactors'].map(
        (name) => `drop table "${name}"`,
      ),
      ...['deviceName', 'mustEnrol'].map((name) => `alter table sessions drop column "${name}"`),
      "delete from migrations where name = '0009-account-security'",
    ];
    await portal.catchUp();
    for (const statement of undoMigration) await sql.raw(statement).execute(portal.deps.db);
    await portal.restart();

    expect((await there.call('listDevices')).items[0].name).toBe('Unknown device');
    const body = { refreshToken: there.refreshToken, deviceName: 'App on iPad' };
    await portal.anonymous.call('refreshSession', { body });
    expect((await there.call('listDevices')).items[0].name).toBe('App on iPad');
  });
});
