import { expect, test } from 'vitest';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { addSecondFactor } from './testing/two-factor';

const password = 'walnut-harbour-quilt-77';
const tokenIn = (text: string) => /#(?:token=)?([\w-]+)/.exec(text)?.[1] ?? '';

test('an admin with no password, second factor or mail gets back in by a link that works once', async () => {
  const portal = await openPortal({ mail: false, env: { PORTAL_URL: 'https://portal.example.test' } });
  await addSecondFactor(portal, (await portal.admin.call('getMe')).id);
  const earlier = await portal.runCli(['recover-admin', ADMIN_EMAIL]);
  expect(earlier.stdout).toContain('second factor is removed');
  const { exitCode, stdout } = await portal.runCli(['recover-admin', ` ${ADMIN_EMAIL.toUpperCase()}`]);
  expect(exitCode).toBe(0);
  expect(stdout).toContain('https://portal.example.test/invitation');

  const { anonymous } = portal;
  expect((await portal.admin.refusal('getMe')).code).toBe('not_signed_in');
  expect(
    (await anonymous.refusal('signIn', { body: { email: ADMIN_EMAIL, password: TEST_PASSWORD } })).status,
  ).toBe(401);
  const accept = (text: string) =>
    anonymous.send('acceptInvitation', { body: { token: tokenIn(text), password } });
  expect((await accept(earlier.stdout)).body.code).toBe('link_expired');
  expect((await accept(stdout)).body.accessToken).toEqual(expect.any(String));
  expect((await accept(stdout)).body.code).toBe('link_expired');

  const { accessToken } = await anonymous.call('signIn', { body: { email: ADMIN_EMAIL, password } });
  const { items } = await anonymous
    .with({ authorization: `Bearer ${accessToken}` })
    .call('listAuditLog', { query: {} });
  expect(items.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['access.restored', 'twoFactor.reset']),
  );
});

test('the admin is told by mail, but the link is never sent, and nobody else can be recovered', async () => {
  const portal = await openPortal();
  const { email } = await portal.addStaff();
  expect(await portal.runCli(['recover-admin', email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`The admins are: ${ADMIN_EMAIL}.`),
  });
  expect((await portal.as(email).call('getMe')).email).toBe(email);

  await portal.runCli(['recover-admin', ADMIN_EMAIL]);
  expect((await portal.nextMail(ADMIN_EMAIL)).subject).toBe('How you sign in has been reset');
  expect(await portal.deps.db.selectFrom('jobs').select('id').execute()).toEqual([]);
  expect(portal.mailbox.unread).toEqual([]);
});
