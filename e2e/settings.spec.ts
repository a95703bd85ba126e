import { addSecondFactor, authenticatorCode } from '../apps/server/src/features/account/testing/two-factor';
import { cacheHolds, readDevice } from './device';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  fill,
  goTo,
  heading,
  signIn,
  TEST_PASSWORD,
  test,
  text,
} from './fixtures';
import { lookEveryWay } from './look';
import { banner, clientOfAlder } from './offline-steps';

const NEW_PASSWORD = 'otter-granite-violin-7';
const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

/** Fills in the open set-up sheet, and resolves to the key and the recovery codes. */
async function enrol(page, portal, { look = false } = {}) {
  const key = (await page.getByTestId('two-factor-key').innerText()).replaceAll(' ', '');
  if (look) await lookEveryWay(page, 'two-factor-set-up');
  await fill(page, {
    'Code that the app shows': authenticatorCode(portal, key),
    'Your current password': TEST_PASSWORD,
  });
  await button(page, 'Turn on').click();
  await expect(text(page, /^\w{4}-\w{4}-\w{4}$/)).toHaveCount(10);
  const codes = await text(page, /^\w{4}-\w{4}-\w{4}$/).allInnerTexts();
  if (look) await lookEveryWay(page, 'recovery-codes');
  await button(page, 'I have saved them').click();
  return { key, codes };
}

test('check 3: signing out there wipes that device, and a client changes their name, password and address', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { client } = await clientOfAlder(page, portal);
  const other = await anotherBrowser();
  await signIn(other, client.email, { path: portal.url });
  await cacheHolds(other, 'March statement');

  await goTo(page, 'Settings');
  await expect(button(page, /^Sign out there: .* on \w+/)).toBeVisible();
  await lookEveryWay(page, 'settings');
  await button(page, /^Sign out there: /).click();
  await inDialog(page, 'Sign out there').click();
  await expect(heading(other, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await readDevice(other)).names).toEqual([]);
  await expect(text(page, 'You are not signed in anywhere else.')).toBeVisible();

  await button(page, 'Edit name').click();
  await field(page, 'Full name').fill('Jo <b>Newname');
  await button(page, 'Save').click();
  await expect(text(page, 'Jo <b>Newname').first()).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(field(page, 'Your current password')).toHaveAccessibleDescription(
    /Enter your current password/,
  );
  await field(page, 'Your current password').fill(TEST_PASSWORD);
  await button(page, 'Save password').click();

  await button(page, 'Change e-mail').click();
  await fill(page, { 'New e-mail': 'jo@new.test', 'Your current password': NEW_PASSWORD });
  await button(page, 'Send a code').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  await page.reload();
  await button(page, 'Enter code').click();
  await field(page, 'Code').fill((await portal.nextMail('jo@new.test')).code);
  await inDialog(page, 'Change e-mail').click();
  await expect(text(page, 'You now sign in as jo@new.test')).toBeVisible();
  await signIn(other, 'jo@new.test', { path: portal.url, password: NEW_PASSWORD });
});

test('a name and a toggle that are changed offline are sent when the connection returns', async ({
  page,
  portal,
  context,
}) => {
  const { client } = await clientOfAlder(page, portal);
  await goTo(page, 'Settings');
  const invoices = page.getByRole('switch', { name: /^Invoices/ });
  await expect(invoices).toBeChecked();
  await context.setOffline(true);

  await invoices.click();
  await button(page, 'Edit name').click();
  await field(page, 'Full name').fill('Jo Offline');
  await button(page, 'Save').click();
  await expect(banner(page)).toContainText('2 waiting');
  await expect(invoices).not.toBeChecked();

  await context.setOffline(false);
  await expect(page.getByRole('main').getByText('Jo Offline', { exact: true })).toBeVisible();
  const { items } = await portal.as(client.email).call('getNotificationToggles');
  expect(items).toContainEqual({ kind: 'invoices', email: false, push: true });
});

test('a client turns on two-factor sign-in, and a link and a reset both ask for it', async ({
  page,
  portal,
}) => {
  const { email } = await portal.addClient();
  await signIn(page, email, { path: '/account' });
  await button(page, 'Set up two-factor sign-in').click();
  const { key, codes } = await enrol(page, portal, { look: true });
  await portal.nextMail(email);
  await cacheHolds(page, '"recoveryCodesLeft":10');
  const { opened, stored } = await readDevice(page);
  expect([key, ...codes].filter((secret) => (opened + stored).includes(secret))).toEqual([]);

  await button(page, 'Sign out').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await page.goto((await portal.nextMail(email)).link);
  await button(page, 'Sign in').click();
  await field(page, 'Authenticator code').fill(authenticatorCode(portal, key));
  await button(page, 'Continue').click();
  await expect(field(page, 'Authenticator code')).toHaveAccessibleDescription(/already used/);
  await lookEveryWay(page, 'second-step');
  await field(page, 'Authenticator code').fill(authenticatorCode(portal, key, 1));
  await button(page, 'Continue').click();
  await expect(page.getByRole('navigation')).toBeVisible();

  await portal.anonymous.call('requestPasswordReset', { body: { email } });
  await page.goto((await portal.nextMail(email)).link);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save and sign in').click();
  await button(page, 'Use a recovery code').click();
  await field(page, 'Recovery code').fill(codes[0]);
  await button(page, 'Continue').click();
  await goTo(page, 'Settings');
  await expect(text(page, '9 left')).toBeVisible();
  await lookEveryWay(page, 'settings-with-two-factor');
});

test('an admin resets a client’s second factor and restores their access, and requires one of staff who are signed in', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const staff = await portal.addStaff({ name: 'Alex Accountant' });
  const client = await portal.addClient({ name: 'Jo Example' });
  await addSecondFactor(portal, client.id);
  const theirs = await anotherBrowser();
  await signIn(theirs, staff.email, { path: portal.url });

  await signIn(page, ADMIN_EMAIL, { path: `/staff/people/${client.id}` });
  await button(page, 'Reset two-factor sign-in').click();
  await field(page, 'Your current password').fill(TEST_PASSWORD);
  await inDialog(page, 'Reset').click();
  await expect(text(page, 'Jo Example can now sign in without a code')).toBeVisible();

  await button(page, 'Restore access').click();
  await field(page, 'Their e-mail').fill('jo@elsewhere.test');
  await field(page, 'Your current password').fill(TEST_PASSWORD);
  await lookEveryWay(page, 'restore-access');
  await button(page, 'Sign out and invite').click();
  await expect(text(page, 'An invitation is on its way to jo@elsewhere.test.')).toBeVisible();
  await button(page, 'Done').click();

  await goTo(page, 'Firm');
  await page.getByRole('switch', { name: 'Require two-factor sign-in' }).click();
  await button(page, 'Require it').click();
  await expect(heading(theirs, 'Your firm requires two-factor sign-in')).toBeVisible();
  await expect(theirs.getByRole('navigation')).toHaveCount(0);
  await lookEveryWay(theirs, 'two-factor-required');

  await button(page, 'Set it up').click();
  await enrol(page, portal);
  await goTo(page, 'Firm');
  await expect(text(page, 'Not set up yet: Alex Accountant.')).toBeVisible();
  await lookEveryWay(page, 'firm-two-factor');
  await page.getByRole('switch', { name: 'Require two-factor sign-in' }).click();
  await expect(theirs.getByRole('navigation')).toBeVisible({ timeout: 20_000 });
});

test.describe('on a new portal', () => {
  test.use({ portalOptions: { empty: true } });

  test('set-up offers to require it, and the admin enrols first', async ({ page, portal }) => {
    await page.goto(portal.setUpLink);
    await fill(page, {
      'Firm’s name': 'Firm',
      'Your name': 'Admin',
      'Your e-mail': ADMIN_EMAIL,
      'Choose a password': TEST_PASSWORD,
    });
    for (const name of [/Require two-factor/, /saved a copy/])
      await page.getByRole('checkbox', { name }).click();
    await button(page, 'Create the portal').click();
    await button(page, 'Set it up').click();
    await enrol(page, portal);
    await expect(heading(page, 'Work list')).toBeVisible();
  });
});
