// Dialogs, passing states and the demo's fuller screens. routes.spec.ts checks each route as it opens.
import { withDemo } from '../scripts/lib/throwaway-demo.mjs';
import { pdfFile, pick } from './files';
import { test as base, button, expect, field, fill, goTo, heading, link, PHONE, text } from './fixtures';
import { lookEveryWay } from './look';

const test = base.extend<object, { demoUrl: string }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  demoUrl: [({}, use) => withDemo(use), { scope: 'worker', timeout: 300_000 }],
});

// In turn, so that they share one demo.
test.describe.configure({ mode: 'default' });
test.use({ portalOptions: { empty: true } });
test.slow();

async function look(page, name, ready) {
  await expect(ready.first()).toBeVisible();
  await lookEveryWay(page, name);
}

async function lookAtSheet(page, opener, name) {
  await opener.click();
  await look(page, name, page.getByRole('dialog'));
  await button(page, 'Close').click();
}

test('the ways in are accessible', async ({ page, portal, demoUrl }) => {
  await page.goto(portal.setUpLink);
  await look(page, 'set-up', button(page, 'Copy key'));

  await page.goto(demoUrl);
  await look(page, 'demo-sign-in', heading(page, 'Try the demo as'));
  await button(page, 'Forgotten your password?').click();
  await look(page, 'forgot-password', button(page, 'Send reset link'));
  await button(page, 'Back to sign in').click();
  await field(page, 'E-mail').fill('someone@demo.test');
  await button(page, 'E-mail me a sign-in link').click();
  await look(page, 'code', field(page, 'Code'));
  await page.goto(`${demoUrl}/demo/mailbox`);
  await look(page, 'mailbox', text(page, 'someone@demo.test'));
});

test('the client’s dialogs and states are accessible', async ({ page, demoUrl }) => {
  await page.setViewportSize(PHONE);
  await page.goto(demoUrl);
  await button(page, /^client@demo.test/).click();
  await look(page, 'busy-dashboard', heading(page, 'To do'));
  await goTo(page, 'Documents');
  await look(page, 'many-documents', page.getByTestId('thumbnail').filter({ visible: true }));
  await lookAtSheet(page, button(page, /Switch company$/), 'switcher');
  await lookAtSheet(page, button(page, /^Category: /), 'category');

  await button(page, 'Add').click();
  await look(page, 'add-document', page.getByRole('dialog'));
  await page.route('**/api/**', (route) => route.abort());
  await pick(page, [pdfFile('Flour invoice.pdf'), pdfFile('Empty.pdf', '', 0), pdfFile('Van lease.pdf')]);
  await look(page, 'upload-form', button(page, 'Send'));
  await button(page, 'Send').click();
  await look(page, 'offline', text(page, '2 waiting'));
  await lookAtSheet(page, button(page, 'View what is not sent'), 'unsent');
  await link(page, /statement/i)
    .first()
    .click();
  await look(page, 'unreachable', heading(page, 'This didn’t load'));
});

test('the staff’s dialogs and states are accessible', async ({ page, demoUrl, anotherBrowser }) => {
  await page.goto(demoUrl);
  await button(page, /^admin@demo.test/).click();
  await look(page, 'busy-work-list', heading(page, 'Work list'));
  await goTo(page, 'Clients');
  await look(page, 'many-clients', link(page, 'Anytown Bakery Ltd'));
  await lookAtSheet(page, button(page, 'Add business'), 'add-business');
  await link(page, 'Anytown Bakery Ltd').click();
  await lookAtSheet(page, button(page, 'Add a deadline'), 'add-deadline');
  await lookAtSheet(page, button(page, 'Link a client'), 'link-client');
  await link(page, /^Documents$/).click();
  await link(page, /Firm only/)
    .first()
    .click();
  await look(page, 'firm-only-document', button(page, 'Zoom in'));
  await lookAtSheet(page, button(page, /^Edit/), 'refile');
  await page.goBack();
  await page.goBack();
  await link(page, /^File annual accounts by/).click();
  await lookAtSheet(page, button(page, 'Delete'), 'delete');

  await goTo(page, 'People');
  await button(page, 'Invite').click();
  await look(page, 'invite', page.getByRole('dialog'));
  await fill(page, { Name: 'Robin Example', 'E-mail': 'robin.example@demo.test' });
  await button(page, 'Send invitation').click();
  await look(page, 'invited', button(page, 'Copy link'));

  const robin = await anotherBrowser();
  await robin.goto(await page.getByTestId('copy-text').innerText());
  await look(robin, 'invitation', field(robin, 'New password'));
  await field(robin, 'New password').fill('quince-harbour-violin');
  await button(robin, 'Join the portal').click();
  await look(robin, 'empty-dashboard', text(robin, 'added deadlines yet'));
});
