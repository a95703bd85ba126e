import { join } from 'node:path';
import {
  button,
  expect,
  field,
  fill,
  goTo,
  heading,
  link,
  PHONE,
  switchTo,
  TEST_PASSWORD,
  test,
  text,
} from './fixtures';
import { setUpFirm } from './staff-steps';

async function acceptInvitation(page, url) {
  await page.goto(url);
  await field(page, 'New password').fill(TEST_PASSWORD);
  await button(page, 'Join the portal').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
}

test.describe('with the register’s extract of May 2020', () => {
  const samples = process.env.PORTAL_SAMPLES;
  const now = new Date('2020-05-01T09:00:00Z');
  test.skip(!samples, 'PORTAL_SAMPLES is not set');
  test.use({ portalOptions: { empty: true, now } });

  test('a new firm imports its companies, and a client sees their dates change live', async ({
    page,
    portal,
    anotherBrowser,
  }) => {
    await page.clock.install({ time: now });
    await setUpFirm(page, portal);

    const imported = await portal.runCli(['import', join(samples, 'uk/companies-house-extract.csv')]);
    expect(imported.exitCode).toBe(0);
    await goTo(page, 'Clients');
    await expect(page.getByRole('radio', { name: 'All 1,481' })).toBeVisible();

    await button(page, 'Invite').click();
    await fill(page, { Name: 'Example Director', 'E-mail': 'director@example.test' });
    for (const number of ['05171480', '07742551']) {
      await button(page, 'Link a business').click();
      await field(page, 'Search').fill(number);
      await button(page, new RegExp(`^COMPANY ${number}`)).click();
    }
    await button(page, 'Send invitation').click();
    await expect(text(page, 'An invitation is on its way to director@example.test')).toBeVisible();
    await button(page, 'Done').click();

    const client = await anotherBrowser();
    await client.setViewportSize(PHONE);
    await acceptInvitation(client, (await portal.nextMail('director@example.test')).link);
    await expect(link(client, /^File .* by /)).toHaveText([
      /File confirmation statement by\s20\sJul/,
      /File annual accounts by\s30\sSep/,
    ]);

    await switchTo(client, 'COMPANY 07742551');
    await expect(link(client, /^File .* by /)).toHaveText([
      /File confirmation statement by\s31\sAug/,
      /File annual accounts by\s31\sMay\s2021/,
    ]);

    let reloads = 0;
    client.on('load', () => reloads++);
    await field(page, 'Search clients').fill('7742551');
    await link(page, 'COMPANY 07742551').click();
    await button(page, /^Mark done: File confirmation statement/).click();
    await button(page, 'Mark as done').click();
    await expect(link(client, 'File confirmation statement by 15 May 2021')).toBeVisible();
    await expect(client.getByRole('img', { name: '1 done, 2 pending, 0 overdue' })).toBeVisible();
    expect(reloads).toBe(0);
  });
});

test.describe('with no mail server', () => {
  test.use({
    portalOptions: { empty: true, mail: false },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test('set-up needs its link and a saved key, and the link works once', async ({
    page,
    portal,
    anotherBrowser,
  }) => {
    const { setUpLink } = portal;
    await page.goto('/');
    await expect(heading(page, 'This portal is not set up yet')).toBeVisible();

    await page.goto(setUpLink);
    await field(page, 'Firm’s name').fill('Example & Co');
    await button(page, 'Create the portal').click();
    await expect(text(page, 'Save a copy of the key, then tick this box.')).toBeVisible();
    await expect(field(page, 'Firm’s name')).toHaveValue('Example & Co');

    await setUpFirm(page, portal);
    const stranger = await anotherBrowser();
    await stranger.goto(setUpLink);
    await expect(heading(stranger, 'This link no longer works')).toBeVisible();
  });

  test('the admin is told so, and copies an invitation link that works', async ({
    page,
    portal,
    anotherBrowser,
  }) => {
    await setUpFirm(page, portal);
    await expect(text(page, 'No mail server is set')).toBeVisible();

    await goTo(page, 'Clients');
    await button(page, 'Invite').click();
    await fill(page, { Name: 'Example Client', 'E-mail': 'client@example.test' });
    await button(page, 'Send invitation').click();
    await expect(text(page, 'No e-mail was sent')).toBeVisible();
    await button(page, 'Copy link').click();
    await expect(button(page, 'Copied')).toBeVisible();

    await acceptInvitation(await anotherBrowser(), await page.evaluate(() => navigator.clipboard.readText()));
  });
});
