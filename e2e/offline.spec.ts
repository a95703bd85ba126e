import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { appIsKept, cacheHolds, readDevice } from './device';
import { pdfFile, sha256, storedDocuments } from './files';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  goTo,
  heading,
  link,
  PHONE,
  signIn,
  switchTo,
  test,
  text,
} from './fixtures';
import { banner, clientOfAlder, queue } from './offline-steps';

test.use({ viewport: PHONE });

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow', permissions: ['camera'] });

  test('check 9: a page scanned offline is queued, survives a reload unread, and is sent whole', async ({
    page,
    portal,
    context,
  }) => {
    const { company, client } = await clientOfAlder(page, portal);
    await appIsKept(page);
    await context.setOffline(true);
    await portal.stop();

    await link(page, 'Documents').click();
    await button(page, 'Add').click();
    await button(page, /^Scan/).click();
    await button(page, 'Take photo').click();
    await button(page, 'Use 1 page').click();
    await field(page, 'Title').fill('Taxi receipt');
    await button(page, 'Send').click();
    await expect(text(page, 'Queued')).toBeVisible();
    const picked = pdfFile('Lease.pdf', 'Rent is due quarterly');
    await queue(page, picked);
    await expect(text(page, 'Queued')).toHaveCount(2);

    await page.reload();
    await expect(banner(page)).toContainText('2 waiting');
    await expect(text(page, 'Taxi receipt')).toBeVisible();
    await expect(link(page, 'March statement')).toBeVisible();
    await link(page, 'Dashboard').click();
    await expect(link(page, 'Submit VAT return by 7 Aug')).toBeVisible();

    const device = await readDevice(page);
    for (const secret of [
      'Taxi receipt',
      'Rent is due',
      '%PDF',
      'March statement',
      'Alder',
      'Jo Example',
      client.email,
    ]) {
      expect(device.opened).toContain(secret);
      expect(device.stored).not.toContain(secret);
    }
    expect(device.cachedUrls.filter((url) => url.includes('/api/'))).toEqual([]);

    await portal.restart();
    await context.setOffline(false);
    await link(page, 'Documents').click();
    await expect(link(page, 'Taxi receipt')).toContainText('Uploaded');
    await expect(link(page, 'Lease')).toContainText('Uploaded');
    await expect(text(page, 'Queued')).toHaveCount(0);

    const sent = (await storedDocuments(portal, company.id)).filter(
      ({ title }) => title !== 'March statement',
    );
    expect(sent.map(({ bytes }) => sha256(bytes)).sort()).toEqual(device.fileHashes.sort());
    expect(device.fileHashes).toContain(sha256(picked.buffer));
    await expect.poll(async () => (await readDevice(page)).fileHashes).toEqual([]);
  });

  test('the app can be installed to a home screen', async ({ page, context }) => {
    await page.goto('/');
    await appIsKept(page);
    const { installabilityErrors } = await (await context.newCDPSession(page)).send(
      'Page.getInstallabilityErrors',
    );
    expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito')).toEqual(
      [],
    );
  });
});

test('signing out warns of unsent work, and then leaves nothing on the device', async ({
  page,
  portal,
  context,
}) => {
  await clientOfAlder(page, portal);
  await link(page, 'Documents').click();
  await context.setOffline(true);
  await queue(page, pdfFile('Lease.pdf'));

  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 item has not reached your firm yet')).toBeVisible();
  await button(page, 'Delete and sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await readDevice(page)).names).toEqual([]);
});

test('signing out goes ahead once the work that it warned of is sent', async ({ page, portal, context }) => {
  const { client } = await clientOfAlder(page, portal);
  await link(page, 'Documents').click();
  await context.setOffline(true);
  await queue(page, pdfFile('Lease.pdf'));
  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 item has not reached your firm yet')).toBeVisible();

  await context.setOffline(false);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await signIn(page, client.email, { path: '/documents' });
  await expect(link(page, 'Lease')).toContainText('Uploaded');
});

test('unsent work outlasts a session that was ended elsewhere, but only for its owner', async ({
  page,
  portal,
}) => {
  const { company, client } = await clientOfAlder(page, portal);
  await link(page, 'Documents').click();

  async function queueThenLoseSession(name) {
    await page.route('**/api/documents/*', (route) => route.abort());
    await queue(page, pdfFile(name));
    await expect(text(page, 'Queued')).toBeVisible();
    await portal.deps.db.deleteFrom('sessions').where('userId', '=', client.id).execute();
    await page.reload();
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expect.poll(async () => (await readDevice(page)).opened).not.toContain('March statement');
    await page.unrouteAll();
  }

  await queueThenLoseSession('Kept.pdf');
  await signIn(page, client.email, { path: '/documents' });
  await expect(link(page, 'Kept')).toContainText('Uploaded');

  await queueThenLoseSession('Dropped.pdf');
  await signIn(page, (await portal.addClient({ entityIds: [company.id] })).email, { path: '/documents' });
  await expect.poll(async () => (await readDevice(page)).fileHashes).toEqual([]);
  expect((await storedDocuments(portal, company.id)).map(({ title }) => title).sort()).toEqual([
    'Kept',
    'March statement',
  ]);
});

test('another company and its tasks open offline, and an unlinked one is forgotten', async ({
  page,
  portal,
  context,
}) => {
  const { company, client } = await clientOfAlder(page, portal);
  await portal.addObligation({
    entityId: client.personalEntityId,
    type: 'self_assessment',
    dueDate: '2027-01-31',
    note: 'Send your P60',
  });
  await cacheHolds(page, 'Send your P60');
  await context.setOffline(true);
  await switchTo(page, 'Personal');
  await link(page, 'File personal tax return by 31 Jan').click();
  await expect(text(page, 'Send your P60')).toBeVisible();

  await portal.as(ADMIN_EMAIL).call('unlinkClient', { params: { entityId: company.id, userId: client.id } });
  await context.setOffline(false);
  await expect.poll(async () => (await readDevice(page)).opened).not.toMatch(/Alder|March statement/);
});

test('saved documents can be filtered and renamed offline', async ({ page, portal, context }) => {
  const { company } = await clientOfAlder(page, portal);
  await portal.addDocument({ entityId: company.id, title: 'Wages', category: 'payroll' });
  await cacheHolds(page, 'Wages');
  await context.setOffline(true);
  await link(page, 'Documents').click();
  await button(page, /^Category: /).click();
  await button(page, 'Payroll').click();
  await expect(link(page, /Wages|March/)).toHaveText([/Wages/]);

  await link(page, 'Wages').click();
  await button(page, /^Edit/).click();
  await field(page, 'Title').fill('June wages');
  await button(page, 'Save').click();
  await expect(banner(page)).toContainText('1 waiting');
  await context.setOffline(false);
  await expect(heading(page, 'June wages')).toBeVisible();
});

test('after requests are lost while the socket stays open, the app comes back online by itself', async ({
  page,
  portal,
}) => {
  const socket = page.waitForEvent('websocket');
  const { company } = await clientOfAlder(page, portal);
  await page.route('**/api/**', (route) => route.abort());
  await portal.addObligation({ entityId: company.id, dueDate: '2027-11-07' });
  await expect(banner(page)).toBeVisible();

  await page.unroute('**/api/**');
  await expect(link(page, /7\sNov/)).toBeVisible({ timeout: 30_000 });
  await expect(banner(page)).toHaveCount(0);
  expect((await socket).isClosed()).toBe(false);
});

test('offline, Everything due has the fees of someone with no company', async ({ page, portal, context }) => {
  const { email, personalEntityId: entityId } = await portal.addClient();
  await addInvoice(portal, { entityId });
  await signIn(page, email);
  for (const path of ['/api/invoices?tab=unpaid"', '/api/invoices?tab=unpaid&limit=1'])
    await cacheHolds(page, path);
  await context.setOffline(true);

  await goTo(page, 'More');
  await link(page, 'Everything due').click();
  await expect(link(page, /^Invoice INV-0001/)).toBeVisible();
});
