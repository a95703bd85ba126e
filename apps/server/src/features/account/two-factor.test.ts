import { LIVE_SIGNED_OUT, routes } from '@portal/contract';
import { URI } from 'otpauth';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import { transact } from '../../core/transaction';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { issueLink, stepOfCode } from '../sign-in';
import { addSecondFactor, authenticatorCode, enrolmentFor, newDevice } from './testing/two-factor';

const password = 'otter-granite-violin-7';
const proof = { currentPassword: TEST_PASSWORD };

async function enrolledClient() {
  const portal = await openPortal();
  const client = await portal.addClient();
  const device = await newDevice(portal, client.email);
  const { key, recoveryCodes } = await addSecondFactor(portal, client.id);
  const signIn = (secondFactor) =>
    portal.anonymous.send('signIn', { body: { email: client.email, password: TEST_PASSWORD, secondFactor } });
  const code = (steps = 0) => authenticatorCode(portal, key, steps);
  return { portal, client, device, recoveryCodes, signIn, code };
}

async function mailAfter(portal, name, body) {
  await portal.anonymous.call(name, { body });
  return portal.nextMail(body.email);
}

const WAYS_IN = {
  signIn: async (_portal, email) => ({ email, password: TEST_PASSWORD }),
  async signInWithLink(portal, email) {
    const deviceSecret = 'kept-on-this-device';
    return {
      deviceSecret,
      token: (await mailAfter(portal, 'requestSignInLink', { email, deviceSecret })).token,
    };
  },
  signInWithCode: async (portal, email) => ({
    email,
    code: (await mailAfter(portal, 'requestSignInLink', { email })).code,
  }),
  resetPassword: async (portal, email) => ({
    password,
    token: (await mailAfter(portal, 'requestPasswordReset', { email })).token,
  }),
  // Nobody who has joined is ever sent an invitation, so this one is made by hand.
  acceptInvitation: async (portal, email) => ({
    password,
    token: await transact(portal.deps, null, (tx) => issueLink(tx, 'invitation', email)),
  }),
};

describe('no way in skips the second factor', () => {
  test('these are all the ways in', () => {
    const givesToken = ({ output }) => (output?.unwrap?.() ?? output)?.shape?.accessToken;
    const names = Object.keys(routes).filter((name) => givesToken(routes[name]));
    expect(names.sort()).toEqual([...Object.keys(WAYS_IN), 'finishSetUp', 'refreshSession'].sort());
  });

  test.each(Object.keys(WAYS_IN))('%s changes nothing until it has the code', async (name) => {
    const { portal, client, code } = await enrolledClient();
    const body = await WAYS_IN[name](portal, client.email);
    await portal.catchUp();
    const before = await dumpTables(portal.deps.db);

    expect((await portal.anonymous.refusal(name, { body })).code).toBe('second_factor_needed');
    for (const secondFactor of [code(5), 'AAAA-AAAA-AAAA']) {
      expect((await portal.anonymous.refusal(name, { body: { ...body, secondFactor } })).code).toBe(
        'wrong_code',
      );
    }
    expect(await dumpTables(portal.deps.db)).toEqual(before);

    const { user } = await portal.anonymous.call(name, { body: { ...body, secondFactor: code() } });
    expect(user.id).toBe(client.id);
  });

  test('a wrong password does not reveal that there is one, and a right one is never counted as a guess', async () => {
    const { portal, client, signIn, code } = await enrolledClient();
    const body = { email: client.email, password, secondFactor: code() };
    expect((await portal.anonymous.refusal('signIn', { body })).code).toBe('wrong_credentials');
    for (let count = 0; count < 11; count++) expect((await signIn()).body.code).toBe('second_factor_needed');
    expect((await signIn(code())).status).toBe(200);
  });
});

test('codes agree with the test vectors of RFC 6238', () => {
  const key = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect(stepOfCode(key, '287082', new Date(59_000))).toBe(1);
  expect(stepOfCode(key, '005924', new Date(1_234_567_890_000))).toBe(0x273ef07);
});

test('a code works once, even when sent twice together, and only within a step of now', async () => {
  const { signIn, code } = await enrolledClient();
  expect((await signIn(code(-2))).status).toBe(400);
  expect((await signIn(code(2))).status).toBe(400);
  const together = await Promise.all([signIn(code(-1)), signIn(code(-1))]);
  expect(together.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await signIn(code(1).replace(/.../, '$& '))).status).toBe(200);
  expect((await signIn(code())).status).toBe(400);
});

test('five wrong codes stop the guessing for 15 minutes and twenty for the day, but not a recovery code', async () => {
  const { portal, signIn, code, recoveryCodes } = await enrolledClient();
  for (let round = 0; round < 4; round++) {
    for (let guess = 0; guess < 5; guess++) expect((await signIn(code(9))).status).toBe(400);
    expect((await signIn(code())).status).toBe(429);
    portal.clock.advance(15 * MINUTE_MS);
  }
  expect((await signIn(code())).body.message).toMatch(/in 23 hours, or use a recovery code/);
  expect((await signIn(recoveryCodes[0])).status).toBe(200);
  portal.clock.advance(DAY_MS);
  expect((await signIn(code())).status).toBe(200);
});

test('a recovery code works once, however it is typed, and renewing kills the rest', async () => {
  const { device, signIn, code, recoveryCodes } = await enrolledClient();
  expect((await signIn(recoveryCodes[0].toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  expect((await signIn(recoveryCodes[0])).status).toBe(400);
  expect((await device.call('getAccount')).recoveryCodesLeft).toBe(9);

  const renewed = await device.call('renewRecoveryCodes', { body: { ...proof, secondFactor: code() } });
  expect((await signIn(recoveryCodes[1])).status).toBe(400);
  expect((await signIn(renewed.recoveryCodes[9])).status).toBe(200);
});

test('turning it on needs the password and a code, ends other sessions, and stores no secret in the clear', async () => {
  const portal = await openPortal();
  const { email } = await portal.addClient();
  const [here, there] = [await newDevice(portal, email), await newDevice(portal, email)];
  const { key, uri, ticket } = await here.call('startTwoFactor');
  const app = URI.parse(uri);
  expect(app).toMatchObject({
    issuer: 'Example & Co',
    label: email,
    digits: 6,
    period: 30,
    algorithm: 'SHA1',
  });
  const body = { ...proof, ticket, code: app.generate({ timestamp: portal.clock.now().getTime() }) };

  const fieldsRefused = async (api, change) =>
    Object.keys((await api.refusal('turnOnTwoFactor', { body: { ...body, ...change } })).fields);
  expect(await fieldsRefused(here, { currentPassword: undefined })).toEqual(['currentPassword']);
  expect(await fieldsRefused(here, { code: authenticatorCode(portal, key, 5) })).toEqual(['code']);
  expect(await fieldsRefused(there, {})).toEqual(['ticket']);

  const { recoveryCodes } = await here.call('turnOnTwoFactor', { body });
  expect(new Set(recoveryCodes).size).toBe(10);
  expect((await there.refusal('getMe')).code).toBe('not_signed_in');
  expect((await portal.nextMail(email)).subject).toBe('Two-factor sign-in is on');
  await expect(newDevice(portal, email, { secondFactor: body.code })).rejects.toThrow('already used');

  const stored = JSON.stringify(await dumpTables(portal.deps.db));
  const secrets = [key, ...recoveryCodes, ...recoveryCodes.map((text) => text.replaceAll('-', ''))];
  expect(secrets.filter((text) => stored.includes(text))).toEqual([]);
});

test('turning it off, or moving to a new phone, needs both the password and the present factor', async () => {
  const { portal, client, device, signIn, code, recoveryCodes } = await enrolledClient();
  const newPhone = await enrolmentFor(portal, device);
  expect((await device.refusal('turnOnTwoFactor', newPhone)).code).toBe('second_factor_needed');
  expect((await device.refusal('turnOffTwoFactor', { body: proof })).code).toBe('second_factor_needed');
  expect((await device.refusal('turnOffTwoFactor', { body: { secondFactor: code() } })).code).toBe(
    'wrong_proof',
  );

  await device.call('turnOnTwoFactor', { body: { ...newPhone.body, secondFactor: recoveryCodes[0] } });
  await portal.nextMail(client.email);
  expect([(await signIn(code(1))).status, (await signIn(recoveryCodes[1])).status]).toEqual([400, 400]);

  await device.call('turnOffTwoFactor', {
    body: { ...proof, secondFactor: authenticatorCode(portal, newPhone.key, 1) },
  });
  expect((await portal.nextMail(client.email)).subject).toBe('Two-factor sign-in is off');
  expect((await signIn()).body.accessToken).toEqual(expect.any(String));
});

describe('a firm that requires it', () => {
  const requireIt = (api, isRequired = true) => api.call('setTwoFactorPolicy', { body: { isRequired } });

  test('staff who are signed in lose their socket and every route but enrolling, and clients nothing', async () => {
    const portal = await openPortal();
    const [staff, client] = [await portal.addStaff(), await portal.addClient()];
    const elsewhere = await portal.addStaff({ firmId: (await portal.addFirm('Another')).id });
    const unaffected = [await newDevice(portal, client.email), await newDevice(portal, elsewhere.email)];
    const api = await newDevice(portal, staff.email);
    const socket = await listenAs(portal, api);
    await requireIt(portal.admin);
    expect(await socket.closeCode).toBe(LIVE_SIGNED_OUT);

    const guarded = Object.keys(routes).filter(
      (name) => routes[name].roles !== 'public' && name !== 'signOut',
    );
    const open = [];
    for (const name of guarded) {
      if ((await api.send(name)).body?.code !== 'two_factor_required') open.push(name);
    }
    expect(open).toEqual(['getAccount', 'requestProofCode', 'startTwoFactor', 'turnOnTwoFactor']);
    for (const other of [...unaffected, await newDevice(portal, client.email)]) await other.call('getMe');

    const { key, body } = await enrolmentFor(portal, api);
    await api.call('turnOnTwoFactor', { body });
    await api.call('getMe');
    const off = { body: { ...proof, secondFactor: authenticatorCode(portal, key, 1) } };
    expect((await api.refusal('turnOffTwoFactor', off)).message).toMatch(/firm requires/);
  });

  test('a later sign-in or refresh is held too, until the firm stops requiring it', async () => {
    const portal = await openPortal();
    await portal.admin.call('turnOnTwoFactor', await enrolmentFor(portal, portal.admin));
    await requireIt(portal.admin);
    const staff = await portal.addStaff();
    const { refreshToken } = await newDevice(portal, staff.email);
    const { accessToken } = await portal.anonymous.call('refreshSession', { body: { refreshToken } });
    const api = portal.anonymous.with({ authorization: `Bearer ${accessToken}` });
    expect((await api.refusal('getMe')).code).toBe('two_factor_required');
    expect(await portal.admin.call('getTwoFactorPolicy')).toEqual({
      isRequired: true,
      staffWithout: [{ id: staff.id, name: staff.name }],
    });

    await requireIt(portal.admin, false);
    await api.call('getMe');
  });

  test('set-up can require it from the start', async () => {
    const portal = await openPortal({ empty: true });
    const token = new URL(portal.setUpLink).hash.slice(1);
    const details = { firmName: 'Firm', name: 'Admin', email: ADMIN_EMAIL, password, hasSavedKey: true };
    const { accessToken } = await portal.anonymous.call('finishSetUp', {
      body: { ...details, token, requiresTwoFactor: true },
    });
    const api = portal.anonymous.with({ authorization: `Bearer ${accessToken}` });
    expect((await api.refusal('getMe')).code).toBe('two_factor_required');
  });
});

test('an admin resets another person’s second factor with a proof, which signs them out and tells them', async () => {
  const { portal, client, device, signIn } = await enrolledClient();
  const params = { userId: client.id };
  expect((await portal.admin.refusal('resetTwoFactor', { params, body: {} })).code).toBe('wrong_proof');
  const own = { userId: (await portal.admin.call('getMe')).id };
  expect((await portal.admin.refusal('resetTwoFactor', { params: own, body: proof })).message).toMatch(
    /your own/,
  );
  expect(await portal.admin.call('getPersonTwoFactor', { params })).toEqual({ isOn: true });

  await portal.admin.call('resetTwoFactor', { params, body: proof });

  expect((await device.refusal('getMe')).code).toBe('not_signed_in');
  expect((await portal.nextMail(client.email)).subject).toMatch(/has been reset/);
  expect((await signIn()).status).toBe(200);
});

test('whoever runs the server can reset the only admin’s second factor', async () => {
  const portal = await openPortal();
  await addSecondFactor(portal, (await portal.admin.call('getMe')).id);
  expect((await portal.runCli(['reset-two-factor', 'nobody@example.test'])).stderr).toMatch(
    /Nobody has the address/,
  );

  expect((await portal.runCli(['reset-two-factor', ADMIN_EMAIL.toUpperCase()])).exitCode).toBe(0);

  expect((await portal.admin.refusal('getMe')).code).toBe('not_signed_in');
  await newDevice(portal, ADMIN_EMAIL);
  expect(await portal.runCli(['reset-two-factor', ADMIN_EMAIL])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/does not use/),
  });
});
