import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { addSecondFactor, authenticatorCode, enrolmentFor, newDevice } from './testing/two-factor';

const password = 'otter-granite-violin-7';
const proof = { currentPassword: TEST_PASSWORD };

/** Someone else has signed in as the client, and made a calendar link. */
async function stolenAccount(options = {}) {
  const portal = await openPortal(options);
  const client = await portal.addClient();
  const [owner, thief] = [await newDevice(portal, client.email), await newDevice(portal, client.email)];
  const { url } = await thief.call('renewCalendarFeed');
  return { portal, client, owner, thief, url, params: { userId: client.id } };
}

async function resetPassword({ portal, client: { email } }) {
  await portal.anonymous.call('requestPasswordReset', { body: { email } });
  const { token } = await portal.nextMail(email);
  await portal.anonymous.call('resetPassword', { body: { token, password } });
}

async function signOutThere({ owner }) {
  const { items } = await owner.call('listDevices');
  await owner.call('signOutDevice', { params: { sessionId: items[1].id } });
}

const FROM_ONE_DEVICE = [
  [
    'a new password',
    ({ owner }) => owner.call('changePassword', { body: { ...proof, password, endsOtherSessions: true } }),
  ],
  ['signing out everywhere else', ({ owner }) => owner.call('signOutOtherDevices')],
  [
    'a new second factor',
    async ({ portal, owner }) =>
      owner.call('turnOnTwoFactor', { body: (await enrolmentFor(portal, owner)).body }),
  ],
];

describe('a calendar link', () => {
  test.each([
    ...FROM_ONE_DEVICE,
    ['a password reset', resetPassword],
    [
      'an admin’s reset of the second factor',
      async ({ portal, params }) => {
        await addSecondFactor(portal, params.userId);
        await portal.admin.call('resetTwoFactor', { params, body: proof });
      },
    ],
  ])('from another device stops at %s, though that device has signed out', async (_what, shutOut) => {
    const world = await stolenAccount();
    await world.thief.call('signOut');
    expect((await fetch(world.url)).status).toBe(200);
    await shutOut(world);
    expect((await fetch(world.url)).status).toBe(404);
  });

  test('stops when its device is signed out from another, and its owner is told', async () => {
    const world = await stolenAccount();
    await signOutThere(world);
    expect((await fetch(world.url)).status).toBe(404);
    expect((await world.portal.nextMail(world.client.email)).subject).toBe('Your calendar link has stopped');
  });

  test.each([...FROM_ONE_DEVICE, ['signing out there', signOutThere]])(
    'from this device outlives %s',
    async (_what, shutOut) => {
      const world = await stolenAccount();
      const { url } = await world.owner.call('renewCalendarFeed');
      await shutOut(world);
      expect((await fetch(url)).status).toBe(200);
    },
  );
});

describe('an admin who restores access', () => {
  const restore = ({ portal, params }, email, offered = proof) =>
    portal.admin.send('restoreAccess', { params, body: { ...offered, email } });
  const accept = ({ portal }, { body: { link } }, extra = {}) =>
    portal.anonymous.send('acceptInvitation', {
      body: { token: link.split(/[#=]/).at(-1), password, ...extra },
    });

  test('takes the account from someone who moved it to their own address', async () => {
    const world = await stolenAccount();
    const { portal, client, thief, url } = world;
    const email = 'thief@example.test';
    await thief.call('requestEmailChange', { body: { ...proof, email } });
    await thief.call('confirmEmailChange', { body: { code: (await portal.nextMail(email)).code } });
    await portal.anonymous.call('requestSignInLink', { body: { email } });
    const { code } = await portal.nextMail(email);

    const restored = await restore(world, client.email);

    expect(restored.body.person).toMatchObject({ email: client.email, hasJoined: false });
    expect([(await thief.send('getMe')).status, (await fetch(url)).status]).toEqual([401, 404]);
    expect((await portal.anonymous.refusal('signInWithCode', { body: { email, code } })).code).toBe(
      'wrong_code',
    );
    await expect(newDevice(portal, client.email)).rejects.toThrow('wrong_credentials');
    expect((await accept(world, restored)).body.user).toMatchObject({ id: client.id, email: client.email });
  });

  test('lets in someone who forgot their password where no mail can be sent, but not past their second factor', async () => {
    const world = await stolenAccount({ mail: false });
    const { key } = await addSecondFactor(world.portal, world.client.id);
    const restored = await restore(world, world.client.email);
    expect((await accept(world, restored)).body.code).toBe('second_factor_needed');
    const secondFactor = authenticatorCode(world.portal, key);
    expect((await accept(world, restored, { secondFactor })).status).toBe(200);
  });

  test('cannot do so unseen: the old address is told, and the log names the admin', async () => {
    const world = await stolenAccount();
    const { portal, client, owner } = world;
    await owner.call('revokeCalendarFeed');
    await restore(world, 'elsewhere@example.test');
    expect((await portal.nextMail(client.email)).subject).toBe('Your firm has reset how you sign in');
    const { items } = await portal.admin.call('listAuditLog', { query: { personId: client.id } });
    const actorName = (await portal.admin.call('getMe')).name;
    expect(items).toContainEqual(expect.objectContaining({ action: 'access.restored', actorName }));
  });

  test('is refused without a proof, for a taken address and for themselves, and nothing changes', async () => {
    const world = await stolenAccount();
    const { portal, client, owner } = world;
    const admin = await portal.admin.call('getMe');
    expect((await restore(world, client.email, {})).body.code).toBe('wrong_proof');
    expect((await restore(world, admin.email)).body.fields.email).toMatch(/already has this/);
    expect((await restore({ portal, params: { userId: admin.id } }, admin.email)).body.code).toBe('conflict');
    expect((await owner.call('getAccount')).hasPassword).toBe(true);
  });
});
