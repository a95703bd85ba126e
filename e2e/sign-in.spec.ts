import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  fill,
  heading,
  link,
  signIn,
  TEST_PASSWORD,
  test,
  text,
} from './fixtures';

async function askForLink(page, portal, email) {
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  return portal.nextMail(email);
}

/** Does what the keenest mail scanner does: fetches the link, runs its scripts and presses its button. */
async function scan(scanner, url, buttonName) {
  await scanner.request.head(url);
  await scanner.request.get(url);
  await scanner.goto(url);
  await button(scanner, buttonName).click();
}

test('a wrong password is explained, and what was typed stays', async ({ page }) => {
  await page.goto('/');
  await fill(page, { 'E-mail': 'admin@example', Password: 'not the password' });
  await button(page, 'Sign in').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/Enter an e-mail address/);

  await field(page, 'E-mail').fill(ADMIN_EMAIL);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/);
  await expect(field(page, 'E-mail')).toHaveValue(ADMIN_EMAIL);

  await field(page, 'Password').fill(TEST_PASSWORD);
  await field(page, 'Password').press('Enter');
  await expect(heading(page, 'Work list')).toBeVisible();
});

test('a mail scanner gets no session from a sign-in link, and its owner still does', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const client = await portal.addClient();
  const mail = await askForLink(page, portal, client.email);

  const scanner = await anotherBrowser();
  await scan(scanner, mail.link, 'Sign in');
  await expect(heading(scanner, 'Type the code from the e-mail')).toBeVisible();
  expect(await scanner.context().cookies()).toEqual([]);

  await page.goto(mail.link);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();

  await page.goto(mail.link);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'This link no longer works')).toBeVisible();
});

test('the code signs in on another device, however it is typed', async ({ page, portal, anotherBrowser }) => {
  const client = await portal.addClient();
  const mail = await askForLink(page, portal, client.email);

  const other = await anotherBrowser();
  await other.goto(mail.link);
  await button(other, 'Sign in').click();
  await field(other, 'Code').fill(` ${mail.code.toLowerCase().replace('-', ' ')}`);
  await button(other, 'Sign in').click();
  await expect(heading(other, 'Dashboard')).toBeVisible();
});

test('the code can still be typed after the page was discarded', async ({ page, portal }) => {
  const client = await portal.addClient({ email: 'r&d@example.test' });
  const mail = await askForLink(page, portal, client.email);
  await page.reload();
  await field(page, 'E-mail').fill(client.email);
  await button(page, 'I already have a code').click();
  await field(page, 'Code').fill(mail.code);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a stranger learns that they are not added only after proving the address', async ({ page, portal }) => {
  const mail = await askForLink(page, portal, 'stranger@example.test');
  await expect(text(page, 'Your firm has not added you yet')).toHaveCount(0);

  await field(page, 'Code').fill(mail.code);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Your firm has not added you yet')).toBeVisible();
});

test('an invitation survives a scanner, and letter case makes no second account', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await button(page, 'Invite').click();
  await fill(page, { Name: 'Jo Example', 'E-mail': 'Jo.Bloggs@Example.com ' });
  await page.getByRole('radio', { name: 'Accountant' }).click();
  await button(page, 'Send invitation').click();
  const mail = await portal.nextMail('jo.bloggs@example.com');

  const scanner = await anotherBrowser();
  await scan(scanner, mail.link, 'Join the portal');
  await expect(text(scanner, 'Use at least 10 characters.')).toBeVisible();
  expect(await scanner.context().cookies()).toEqual([]);

  const jo = await anotherBrowser();
  await jo.goto(mail.link);
  await field(jo, 'New password').fill(TEST_PASSWORD);
  await button(jo, 'Join the portal').click();
  await link(jo, 'Settings').click();
  await button(jo, 'Sign out').click();
  await signIn(jo, 'jo.bloggs@example.com', { path: portal.url });
  await expect(heading(jo, 'Work list')).toBeVisible();
  await expect(button(jo, 'Invite')).toHaveCount(0);
});

test('a password reset refuses a weak choice, then signs in and ends other sessions', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const client = await portal.addClient();
  const elsewhere = await anotherBrowser();
  await signIn(elsewhere, client.email, { path: portal.url });

  await page.goto('/');
  await field(page, 'E-mail').fill(client.email);
  await button(page, 'Forgotten your password?').click();
  await button(page, 'Send reset link').click();
  await page.goto((await portal.nextMail(client.email)).link);
  await field(page, 'New password').fill('password123');
  await button(page, 'Save and sign in').click();
  await expect(field(page, 'New password')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'New password').fill('quince-harbour-violin');
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(heading(elsewhere, 'Sign in')).toBeVisible();
});
