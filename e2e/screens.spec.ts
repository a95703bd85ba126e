import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import AxeBuilder from '@axe-core/playwright';
import { pdfFile, pick } from './files';
import { test as base, button, expect, field, fill, goTo, heading, link, PHONE, text } from './fixtures';

const test = base.extend<object, { demoUrl: string }>({
  demoUrl: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'portal-demo-'));
      const args = ['run', '-s', 'demo', '--', '--port', '0', '--data', join(folder, 'data')];
      const demo = spawn('npm', args, { stdio: ['ignore', 'pipe', 'ignore'], detached: true });
      const [welcome] = await once(createInterface(demo.stdout), 'line');
      await use(/http\S+/.exec(welcome)[0]);
      process.kill(-demo.pid);
      await once(demo, 'close');
      await rm(folder, { recursive: true, force: true });
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

/** Checks the screen that is showing, and saves its picture when PORTAL_SCREENSHOTS names a folder. */
async function look(page, name, ready) {
  await expect(ready.first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`);
  expect.soft(faults, name).toEqual([]);
  expect.soft(await page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);

  const folder = process.env.PORTAL_SCREENSHOTS;
  const [, setting] = test.info().titlePath;
  if (folder) await page.screenshot({ path: join(folder, setting.replace(/\W+/g, '-'), `${name}.png`) });
}

async function lookAtSheet(page, opener, name) {
  await opener.click();
  await look(page, name, page.getByRole('dialog'));
  await button(page, 'Close').click();
}

for (const colorScheme of ['light', 'dark'] as const) {
  for (const viewport of [PHONE, { width: 1280, height: 800 }]) {
    test.describe(`${viewport.width} px, ${colorScheme}`, () => {
      test.use({ colorScheme, viewport, portalOptions: { empty: true } });
      test.slow();

      test('the ways in are accessible', async ({ page, portal, demoUrl }) => {
        await page.goto(portal.setUpLink);
        await look(page, 'set-up', button(page, 'Copy key'));
        await page.goto(`${demoUrl}/reset-password#old`);
        await look(page, 'reset-password', field(page, 'New password'));
        await page.goto(`${demoUrl}/invitation#old`);
        await look(page, 'dead-link', heading(page, 'This link no longer works'));
        await page.goto(`${demoUrl}/sign-in-link#old`);
        await look(page, 'sign-in-link', button(page, 'Sign in'));
        await page.goto(`${demoUrl}/nowhere`);
        await look(page, 'not-found', link(page, 'Go home'));

        await page.goto(demoUrl);
        await look(page, 'sign-in', heading(page, 'Try the demo as'));
        await button(page, 'Forgotten your password?').click();
        await look(page, 'forgot-password', button(page, 'Send reset link'));
        await button(page, 'Back to sign in').click();
        await field(page, 'E-mail').fill('someone@demo.test');
        await button(page, 'E-mail me a sign-in link').click();
        await look(page, 'code', field(page, 'Code'));
        await page.goto(`${demoUrl}/demo/mailbox`);
        await look(page, 'mailbox', text(page, 'someone@demo.test'));
      });

      test('the client’s screens are accessible', async ({ page, demoUrl }) => {
        await page.goto(demoUrl);
        await button(page, /^client@demo.test/).click();
        await look(page, 'dashboard', heading(page, 'To do'));
        await lookAtSheet(page, button(page, /Switch company$/), 'switcher');
        await link(page, /^Submit VAT return by/)
          .first()
          .scrollIntoViewIfNeeded();
        await look(page, 'tasks', heading(page, 'To do'));
        await link(page, /^Submit VAT return by/)
          .first()
          .click();
        await look(page, 'obligation', heading(page, 'What this is'));
        await goTo(page, 'Reports');
        await look(page, 'reports', page.getByTestId('thumbnail').filter({ visible: true }));
        await link(page, /^Documents$/).click();
        await look(page, 'documents', page.getByTestId('thumbnail').filter({ visible: true }));
        await lookAtSheet(page, button(page, /^Category: /), 'category');
        await link(page, /statement/i)
          .first()
          .click();
        await look(page, 'document', button(page, 'Zoom in'));
        await goTo(page, 'Details');
        await look(page, 'details', text(page, 'Company number'));
        await goTo(page, 'Settings');
        await look(page, 'account', button(page, 'Sign out'));

        await page.goto(`${demoUrl}/documents`);
        await button(page, 'Add').click();
        await look(page, 'add-document', page.getByRole('dialog'));
        await page.route('**/api/**', (route) => route.abort());
        await pick(page, [
          pdfFile('Flour invoice.pdf'),
          pdfFile('Empty.pdf', '', 0),
          pdfFile('Van lease.pdf'),
        ]);
        await look(page, 'upload-form', button(page, 'Send'));
        await button(page, 'Send').click();
        await look(page, 'offline', text(page, '2 waiting'));
        await lookAtSheet(page, button(page, 'View what is not sent'), 'unsent');
        await link(page, /statement/i)
          .first()
          .click();
        await look(page, 'unreachable', heading(page, 'This didn’t load'));
      });

      test('the staff’s screens are accessible', async ({ page, demoUrl, anotherBrowser }) => {
        await page.goto(demoUrl);
        await button(page, /^admin@demo.test/).click();
        await look(page, 'staff-home', heading(page, 'Work list'));
        await goTo(page, 'Clients');
        await look(page, 'clients', link(page, 'Anytown Bakery Ltd'));
        await lookAtSheet(page, button(page, 'Add business'), 'add-business');
        await link(page, 'Anytown Bakery Ltd').click();
        await look(page, 'entity', heading(page, 'To do'));
        await lookAtSheet(page, button(page, 'Add a deadline'), 'add-deadline');
        await lookAtSheet(page, button(page, 'Link a client'), 'link-client');
        await link(page, /^Documents$/).click();
        await look(page, 'staff-documents', page.getByTestId('thumbnail'));
        await link(page, /Firm only/)
          .first()
          .click();
        await look(page, 'staff-document', button(page, 'Zoom in'));
        await lookAtSheet(page, button(page, /^Edit/), 'refile');
        await page.goBack();
        await page.goBack();
        await link(page, /^File annual accounts by/).click();
        await look(page, 'staff-obligation', heading(page, 'What this is'));
        await lookAtSheet(page, button(page, 'Delete'), 'delete');

        await goTo(page, 'People');
        await look(page, 'people', link(page, 'admin@demo.test'));
        await field(page, 'Search people').fill('client@demo');
        await expect(link(page, 'admin@demo.test')).toBeHidden();
        await link(page, 'client@demo.test').click();
        await look(page, 'person', heading(page, 'Can see'));

        await page.goto(`${demoUrl}/staff/people`);
        await button(page, 'Invite').click();
        await look(page, 'invite', page.getByRole('dialog'));
        await fill(page, {
          Name: 'Robin Example',
          'E-mail': `robin.${viewport.width}.${colorScheme}@demo.test`,
        });
        await button(page, 'Send invitation').click();
        await look(page, 'invited', button(page, 'Copy link'));

        const robin = await anotherBrowser();
        await robin.goto(await page.getByTestId('copy-text').innerText());
        await look(robin, 'invitation', field(robin, 'New password'));
        await field(robin, 'New password').fill('quince-harbour-violin');
        await button(robin, 'Join the portal').click();
        await look(robin, 'empty-dashboard', text(robin, 'added deadlines yet'));
      });
    });
  }
}
