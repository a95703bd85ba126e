import { readFile } from 'node:fs/promises';
import { pdfFile, pick, storedDocuments } from './files';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  heading,
  link,
  PHONE,
  signIn,
  switchTo,
  test,
  text,
} from './fixtures';

async function clientOfAlder(portal) {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  return { company, client: await portal.addClient({ entityIds: [company.id] }) };
}

async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await page.getByRole('dialog', { name: label, exact: true }).getByRole('button', { name: option }).click();
}

async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test.use({ viewport: PHONE });

test('check 10: a 25 MB PDF is refused with its size, before anything is sent', async ({ page, portal }) => {
  await signIn(page, (await portal.addClient()).email, { path: '/documents' });
  const sent = [];
  page.on('request', (request) => request.method() === 'PUT' && sent.push(request.url()));
  await button(page, 'Add').click();
  await pick(page, pdfFile('Archive.pdf', 'Archive', 25 * 1024 * 1024));

  await expect(page.getByRole('alert')).toContainText('This file is 25 MB. The most we can take is 20 MB.');
  await expect(button(page, 'Send')).toHaveCount(0);
  expect(sent).toEqual([]);
});

test('several files go at once, less the bad one, into the tax year of the day in London', async ({
  page,
  portal,
}) => {
  const { company, client } = await clientOfAlder(portal);
  await page.clock.install({ time: new Date('2027-04-05T23:30:00Z') });
  await signIn(page, client.email, { path: '/documents' });
  await button(page, 'Add').click();
  await pick(page, [pdfFile('bank_march.pdf'), pdfFile('Nothing.pdf', '', 0), pdfFile('bank_april.pdf')]);
  await expect(page.getByRole('alert')).toContainText('This file is empty');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await button(page, 'Send').click();

  await expect(link(page, /^bank/)).toHaveCount(2);
  const filed = { category: 'bank', taxYear: '2027-28' };
  expect(await storedDocuments(portal, company.id)).toMatchObject([filed, filed]);
});

test('the list follows the company, and narrows by tax year, category and title', async ({
  page,
  portal,
}) => {
  const { company, client } = await clientOfAlder(portal);
  const entityId = company.id;
  await portal.addDocument({ entityId, title: 'Old statement', category: 'bank', taxYear: '2025-26' });
  await portal.addDocument({ entityId, title: 'New statement', category: 'bank', taxYear: '2026-27' });
  await portal.addDocument({ entityId, title: 'Café receipt', category: 'receipts', taxYear: '2026-27' });
  await portal.addDocument({ entityId: client.personalEntityId, title: 'P60 statement' });
  await portal.catchUp();
  await page.clock.install({ time: portal.clock.now() });
  await signIn(page, client.email, { path: '/documents' });
  const rows = link(page, /statement|receipt/);
  await expect(rows).toHaveCount(3);
  await expect(page.getByTestId('thumbnail')).toHaveCount(3);

  await field(page, 'Search documents').fill('cafe');
  await expect(rows).toHaveText([/Café receipt/]);
  await button(page, 'Clear search').click();
  await choose(page, 'Category', 'Bank');
  await choose(page, 'Tax year', '2026-27');
  await expect(rows).toHaveText([/New statement/]);

  await switchTo(page, 'Personal');
  await expect(rows).toHaveText([/P60 statement/]);
});

test('an upload that starts on a task is attached to it, in that task’s tax year', async ({
  page,
  portal,
}) => {
  const client = await portal.addClient();
  const entityId = client.personalEntityId;
  const task = await portal.addObligation({
    entityId,
    type: 'self_assessment',
    periodLabel: 'Last year',
    dueDate: '2027-01-31',
  });
  await portal.addDocument({ entityId, ownerId: client.id, title: 'Dividend voucher' });
  await signIn(page, client.email, { path: `/obligations/${task.id}` });
  await button(page, 'Attach').click();
  await pick(page, pdfFile('P60.pdf'));
  await expect(button(page, 'Tax year: 2025-26')).toBeVisible();
  await button(page, 'Send').click();
  await expect(link(page, 'P60')).toContainText('Tax return · 2025-26');

  await button(page, 'Attach').click();
  await button(page, /^Already sent/).click();
  await button(page, /^Dividend voucher/).click();
  await button(page, 'Detach P60').click();
  await expect(link(page, /P60|Dividend/)).toHaveText([/Dividend voucher/]);
});

test('ID goes under Personal, whichever company is showing', async ({ page, portal }) => {
  const { company, client } = await clientOfAlder(portal);
  await signIn(page, client.email, { path: '/documents' });
  await button(page, 'Add').click();
  await pick(page, pdfFile('Passport.pdf'));
  await page.getByRole('radio', { name: 'Photo ID' }).click();
  await expect(text(page, 'only you and your firm can see it')).toBeVisible();
  await button(page, 'Send').click();

  await expect
    .poll(() => storedDocuments(portal, client.personalEntityId))
    .toMatchObject([{ category: 'id' }]);
  expect(await storedDocuments(portal, company.id)).toEqual([]);
});

test('a client renames, downloads, refiles and removes their own upload', async ({ page, portal }) => {
  const { company, client } = await clientOfAlder(portal);
  const { id } = await portal.addDocument({ entityId: company.id, ownerId: client.id, title: 'Scan' });
  await signIn(page, client.email, { path: `/documents/${id}` });
  await button(page, /^Edit/).click();
  await field(page, 'Title').fill("Siân's P60, 2025/26 – £ copy");
  await choose(page, 'For', 'Personal');
  await button(page, 'Save').click();
  await expect(heading(page, "Siân's P60, 2025/26 – £ copy")).toBeVisible();
  await expect(button(page, 'Personal. Switch company')).toBeVisible();

  const saved = await download(page, 'Download');
  expect(saved.name).toBe("Siân's P60, 2025-26 – £ copy.pdf");
  expect(saved.bytes.subarray(0, 5).toString()).toBe('%PDF-');

  await button(page, 'Remove').click();
  await button(page, 'Remove document').click();
  await expect(heading(page, 'No documents yet')).toBeVisible();
});

test('once staff have opened an upload, the client sees so and cannot remove it', async ({
  page,
  portal,
}) => {
  const { company, client } = await clientOfAlder(portal);
  await portal.addDocument({ entityId: company.id, ownerId: client.id, title: 'Lease' });
  await signIn(page, client.email, { path: '/documents' });
  await expect(link(page, 'Lease')).toContainText('Uploaded');
  await storedDocuments(portal, company.id);
  await expect(link(page, 'Lease')).toContainText('Seen by your firm');

  await link(page, 'Lease').click();
  await button(page, 'Remove').click();
  await expect(heading(page, 'Ask your accountant to remove this')).toBeVisible();
});

test('staff keep a report firm-only, publish it, and download a filtered ZIP', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { company, client } = await clientOfAlder(portal);
  await portal.addDocument({ entityId: company.id, title: 'Till roll', category: 'receipts' });
  const theirs = await anotherBrowser();
  await signIn(theirs, client.email, { path: `${portal.url}/reports` });
  await expect(heading(theirs, 'No reports yet')).toBeVisible();
  await expect(button(theirs, 'Publish')).toHaveCount(0);

  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });
  await link(page, 'Reports').click();
  await button(page, 'Publish').click();
  await pick(page, pdfFile('Accounts 2026.pdf'));
  await page.getByRole('checkbox', { name: /Firm only/ }).click();
  await button(page, 'Send').click();
  await expect(link(page, 'Accounts 2026')).toContainText('Firm only');
  await theirs.reload();
  await expect(heading(theirs, 'No reports yet')).toBeVisible();

  await link(page, 'Accounts 2026').click();
  await button(page, /^Edit/).click();
  await page.getByRole('checkbox', { name: /Firm only/ }).click();
  await button(page, 'Save').click();
  await link(theirs, 'Accounts 2026').click();
  await expect(button(theirs, 'Download')).toBeVisible();
  await expect(button(theirs, 'Remove')).toHaveCount(0);

  await button(page, 'Reports').click();
  await button(page, 'Alder Ltd').click();
  await link(page, 'Documents').click();
  await choose(page, 'Category', 'Receipts');
  const zip = await download(page, 'Download these as a ZIP');
  expect(zip.name).toBe('Alder Ltd.zip');
  expect(zip.bytes.includes('Till roll.pdf')).toBe(true);
  expect(zip.bytes.includes('Accounts 2026')).toBe(false);
});
