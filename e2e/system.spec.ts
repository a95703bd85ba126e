import { API_LEVEL_HEADER } from '@portal/contract';
import { startCoturn } from '../apps/server/src/testing/coturn';
import { CALL_BROWSER } from './call-steps';
import { pdfFile } from './files';
import { ADMIN_EMAIL, test as base, button, expect, goTo, heading, signIn, text } from './fixtures';
import { lookEveryWay } from './look';
import { banner, clientOfAlder, queue } from './offline-steps';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async coturn({}, use) {
    const coturn = await startCoturn();
    await use(coturn);
    await coturn.stop();
  },
  // coturn judges credentials by the real time.
  portalOptions: ({ coturn }, use) =>
    use({ now: new Date(), env: { PORTAL_TURN_URLS: coturn.url, PORTAL_TURN_SECRET: coturn.secret } }),
});

test.use(CALL_BROWSER);

test('an admin sees how the server stands, and tests its mail and its relay', async ({
  page,
  portal,
  coturn,
}) => {
  await signIn(page, ADMIN_EMAIL);
  await goTo(page, 'System');
  await expect(text(page, 'Set PORTAL_BACKUP_DIR')).toBeVisible();
  await button(page, 'Send me a test').click();
  expect((await portal.nextMail(ADMIN_EMAIL)).subject).toBe('A test from the portal');
  await button(page, 'Test the relay').click();
  await expect(text(page, 'The relay works from this device.')).toBeVisible();

  await coturn.stop();
  await button(page, 'Test the relay').click();
  await expect(text(page, 'The relay gave this device no address.')).toBeVisible();
  await lookEveryWay(page, 'system');
});

base(
  'an app that the server no longer suits asks for an update, and keeps what was unsent',
  async ({ page, portal }) => {
    const { company } = await clientOfAlder(page, portal);
    await goTo(page, 'Documents');
    await page.context().setOffline(true);
    await queue(page, pdfFile('Receipt'));
    await expect(banner(page)).toContainText('1 waiting');

    await page.route('**/api/**', (route) =>
      route.continue({ headers: { ...route.request().headers(), [API_LEVEL_HEADER]: '0' } }),
    );
    await page.context().setOffline(false);
    await expect(heading(page, 'This app needs an update')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Reload').click();
    const documents = () =>
      portal.as(ADMIN_EMAIL).call('listDocuments', { params: { entityId: company.id }, query: {} });
    await expect.poll(async () => (await documents()).items.map(({ title }) => title)).toContain('Receipt');
  },
);
