import { cacheHolds, readDevice } from './device';
import { pdfFile, sha256, storedDocuments } from './files';
import { ADMIN_EMAIL, button, expect, field, heading, link, PHONE, signIn, test, text } from './fixtures';
import { banner, clientOfAlder, queue } from './offline-steps';

test.use({ viewport: PHONE });

test('a cut upload and then a lost reply make one document', async ({ page, portal }) => {
  const { company } = await clientOfAlder(page, portal);
  let attempts = 0;
  await page.route('**/content', async (route) => {
    attempts += 1;
    if (attempts === 2) await route.fetch();
    await route.abort();
  });
  const file = pdfFile('Lease.pdf');
  await link(page, 'Documents').click();
  await queue(page, file);
  await expect(link(page, 'Lease')).toBeVisible();
  await expect.poll(async () => (await readDevice(page)).fileHashes).toEqual([]);

  expect(attempts).toBe(2);
  const leases = (await storedDocuments(portal, company.id)).filter(({ title }) => title === 'Lease');
  expect(leases.map(({ bytes }) => sha256(bytes))).toEqual([sha256(file.buffer)]);
});

test('an upload stays in view if the connection drops just after it arrives', async ({ page, portal }) => {
  await clientOfAlder(page, portal);
  await link(page, 'Documents').click();
  let attempts = 0;
  const cut = (route) => route.abort();
  await page.route('**/content', async (route) => {
    attempts += 1;
    await page.route('**/api/**', cut);
    await route.continue();
  });
  const arrived = page.waitForResponse('**/content');
  await queue(page, pdfFile('Lease.pdf'));
  await arrived;
  await expect(text(page, 'Queued')).toBeVisible();

  await page.unroute('**/api/**', cut);
  await expect(link(page, 'Lease')).toContainText('Uploaded', { timeout: 30_000 });
  expect(attempts).toBe(1);
});

test('a refused upload shows why, holds up no other, and can be retried', async ({ page, portal }) => {
  await clientOfAlder(page, portal);
  await page.route('**/content', (route) => route.fulfill({ status: 413, body: '<h1>Too large</h1>' }), {
    times: 1,
  });
  await link(page, 'Documents').click();
  await queue(page, [pdfFile('First.pdf'), pdfFile('Second.pdf')]);
  await expect(text(page, 'refused a file of this size')).toBeVisible();
  await expect(link(page, 'Second')).toContainText('Uploaded');

  await page.reload();
  await button(page, 'Retry').click();
  await expect(link(page, 'First')).toContainText('Uploaded');
});

test('an upload that is always cut lets the next one by', async ({ page, portal }) => {
  await clientOfAlder(page, portal);
  let cutUrl = '';
  await page.route('**/content', (route) => {
    cutUrl ||= route.request().url();
    return route.request().url() === cutUrl ? route.abort() : route.fallback();
  });
  await link(page, 'Documents').click();
  await queue(page, [pdfFile('First.pdf'), pdfFile('Second.pdf')]);
  await expect(link(page, 'Second')).toContainText('Uploaded');
  await expect(button(page, 'Discard First')).toBeVisible();
});

test('a passing fault at the server needs no tap', async ({ page, portal }) => {
  await clientOfAlder(page, portal);
  const fault = { status: 500, json: { code: 'internal', message: 'Something went wrong.' } };
  await page.route('**/content', (route) => route.fulfill(fault), { times: 1 });
  await link(page, 'Documents').click();
  await queue(page, pdfFile('Lease.pdf'));
  await expect(link(page, 'Lease')).toContainText('Uploaded');
});

test('discarding an upload takes it back, even if it had arrived unknown to the app', async ({
  page,
  portal,
}) => {
  const { company } = await clientOfAlder(page, portal);
  const query = { params: { entityId: company.id }, query: { search: 'Private' } };
  const listed = async () => (await portal.as(ADMIN_EMAIL).call('listDocuments', query)).items;
  await page.route('**/content', async (route) => {
    await page.route('**/api/**', (any) => any.abort());
    await route.fetch();
    await route.abort();
  });
  await link(page, 'Documents').click();
  await queue(page, pdfFile('Private.pdf'));
  await expect.poll(listed).toHaveLength(1);
  await button(page, 'Discard Private').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Discard Private')).toHaveCount(0);

  await page.unrouteAll();
  await expect.poll(listed).toEqual([]);
});

test.describe('staff changes made offline', () => {
  async function writeNote(page, note) {
    await button(page, 'Edit').click();
    await field(page, 'Note to the client').fill(note);
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  test('go in order, each once, even when a reply is lost', async ({ page, portal, context }) => {
    const company = await portal.addEntity();
    const { id } = await portal.addObligation({ entityId: company.id });
    await signIn(page, ADMIN_EMAIL, { path: `/staff/obligations/${id}` });
    await expect(heading(page, 'What this is')).toBeVisible();
    await context.setOffline(true);
    await writeNote(page, 'First thought');
    await writeNote(page, 'Second thought');
    await button(page, 'Mark as done').click();
    await expect(banner(page)).toContainText('3 waiting');

    let isReplyLost = true;
    await page.route(`**/api/obligations/${id}`, async (route) => {
      if (route.request().method() !== 'PATCH' || !isReplyLost) return route.fallback();
      isReplyLost = false;
      await route.fetch();
      await route.abort();
    });
    await context.setOffline(false);
    await expect(button(page, 'Reopen')).toBeVisible();
    const stored = await portal.as(ADMIN_EMAIL).call('getObligation', { params: { obligationId: id } });
    expect(stored).toMatchObject({ note: 'Second thought', status: 'done', version: 4 });
  });

  test('stay visible when stale, holding back only their own record', async ({ page, portal, context }) => {
    const admin = portal.as(ADMIN_EMAIL);
    const company = await portal.addEntity();
    const { id, version } = await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
    const params = { obligationId: id };
    await signIn(page, ADMIN_EMAIL, { path: `/staff/obligations/${id}` });
    await cacheHolds(page, company.name);
    await page.route('**/api/**', (route) => route.abort());
    await context.setOffline(true);
    await writeNote(page, 'Mine');
    await button(page, 'Mark as done').click();
    await button(page, 'Back').click();
    await button(page, 'Edit details').click();
    await field(page, 'Name').fill('Renamed Ltd');
    await button(page, 'Save').click();
    await expect(banner(page)).toContainText('3 waiting');

    await admin.call('updateObligation', { params, body: { version, dueDate: '2027-08-09' } });
    await page.unrouteAll();
    await context.setOffline(false);
    await expect(heading(page, 'Renamed Ltd')).toBeVisible();
    await button(page, 'View what is not sent').click();
    await expect(text(page, 'Someone else changed this')).toBeVisible();
    expect(await admin.call('getObligation', { params })).toMatchObject({ note: '', status: 'pending' });

    await button(page, 'Apply mine anyway').click();
    await expect(text(page, 'Nothing is waiting now.')).toBeVisible();
    expect(await admin.call('getObligation', { params })).toMatchObject({
      note: 'Mine',
      dueDate: '2027-08-09',
      status: 'done',
    });
  });
});
