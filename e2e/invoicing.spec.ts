import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { sampleLogo, setFirmDetails } from '../apps/server/src/features/firm/testing/firm-details';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  fill,
  goTo,
  heading,
  link,
  signIn,
  test,
  text,
} from './fixtures';
import { lookEveryWay } from './look';
import { confirmInvoice } from './staff-steps';

const radio = (page, name: string) => page.getByRole('radio', { name, exact: true });
const tab = (page, name: string) => page.getByRole('tab', { name });
const dialog = (page) => page.getByRole('dialog');
const review = (page) => page.getByRole('region', { name: 'The invoice' });

async function typeAndEnter(page, ...texts: string[]) {
  for (const typed of texts) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
  }
}

async function downloadedRows(page, buttonName: string) {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;
}

async function storedInvoices(portal) {
  return (await portal.as(ADMIN_EMAIL).call('listAllInvoices', { query: {} })).items;
}

test('staff set up the firm, then issue, part pay, reverse, credit, void and export', async ({
  page,
  portal,
}) => {
  test.slow();
  const company = await portal.addEntity({ name: 'Łódź Café Ltd' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}/invoices` });
  await expect(button(page, 'New invoice')).toBeDisabled();
  await goTo(page, 'Firm');
  await button(page, 'Add details').click();
  await radio(page, 'Yes').click();
  await fill(page, {
    'Legal name': 'Example & Co Ltd',
    Address: '1 Example Street\nExampleton EX1 1AA',
    'VAT number': 'gb 999 9999 73',
    'Account name': 'Example & Co',
    'Sort code': '00 00 00',
    'Account number': '0001234',
  });
  await button(page, 'Save').click();
  await expect(field(page, 'Account number')).toHaveAccessibleDescription(/has 8 digits/);
  await lookEveryWay(page, 'firm-form');
  await fill(page, { 'Account number': '00012345' });
  await button(page, 'Save').click();
  await expect(text(page, '00-00-00')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();

  await (await chooser).setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await sampleLogo(),
  });
  await expect(page.getByRole('img', { name: 'The firm’s logo' }).first()).toBeVisible();
  await lookEveryWay(page, 'firm');

  await goTo(page, 'Invoices');
  await button(page, 'New invoice').click();
  await button(page, /^Łódź Café Ltd/).click();
  await expect(field(page, 'Description, line 1')).toBeFocused();
  await typeAndEnter(page, 'Annual accounts', '', '£1,234.50', 'Payroll', '2', '150.005');
  await expect(field(page, 'Price, line 2')).toHaveAccessibleDescription(
    'Use no more than two decimal places.',
  );
  await lookEveryWay(page, 'invoice-editor');
  await fill(page, { 'Price, line 2': '150', 'Billing address': '2 Sample Road\nExampleton' });
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field(page, 'Description, line 3').press('Enter');
  await expect(review(page)).toContainText('Before VAT£1,534.50VAT 20%£306.90Total£1,841.40');
  await lookEveryWay(page, 'invoice-review');
  await confirmInvoice(page, 'Issue invoice');
  await expect(heading(page, 'INV-0001')).toBeVisible();

  await button(page, 'Record a transfer').click();
  await expect(field(page, 'Amount')).toHaveValue('1841.40');
  await fill(page, { Amount: '£1,000' });
  await expect(field(page, 'Amount')).toHaveAccessibleDescription('£841.40 will still be owed.');
  await button(page, 'Record transfer').click();
  await expect(link(page, /^INV-0001/)).toContainText('£841.40of £1,841.40Part paid');
  await button(page, 'Void').click();
  await expect(dialog(page)).toContainText('has a payment, so it cannot be voided');
  await button(page, 'OK').click();
  await button(page, 'Reverse the transfer of £1,000.00').click();
  await button(page, 'Reverse transfer').click();
  await expect(link(page, /^INV-0001/)).toContainText('£1,841.40Unpaid');

  await button(page, 'Credit note').click();
  await radio(page, 'Part of it').click();
  await fill(page, {
    'Description, line 1': 'One payroll run',
    'Price, line 1': '150',
    Reason: 'Charged twice',
  });
  await lookEveryWay(page, 'credit-note');
  await button(page, 'Credit £180.00').click();
  await expect(button(page, 'PDF of CN-0001')).toBeVisible();
  await expect(link(page, /^INV-0001/)).toContainText('£1,661.40');
  await lookEveryWay(page, 'staff-invoice');

  await button(page, 'Copy to a new invoice').click();
  await expect(field(page, 'Billing address')).toHaveValue('2 Sample Road\nExampleton');
  await button(page, 'Review').click();
  await confirmInvoice(page, 'Issue invoice');
  await expect(heading(page, 'INV-0002')).toBeVisible();
  await button(page, 'Void').click();
  await fill(page, { Reason: 'A duplicate' });
  await button(page, 'Void invoice').click();
  await expect(link(page, /^INV-0002/)).toContainText('Void');

  await button(page, 'Invoices').click();
  await lookEveryWay(page, 'staff-invoices');
  await button(page, 'Export').click();
  const rows = await downloadedRows(page, 'Download CSV');
  expect(rows.slice(1).map((row) => row.find((cell) => /^(INV|CN)-/.test(cell)))).toEqual([
    'INV-0001',
    'INV-0002',
    'CN-0001',
  ]);
  await tab(page, 'Who owes what').click();
  await page.reload();
  await expect(link(page, /^Łódź Café Ltd\. Not yet due: £1,661\.40/)).toBeVisible();
  await lookEveryWay(page, 'who-owes-what');
  expect((await downloadedRows(page, 'Export'))[1]).toEqual(
    expect.arrayContaining(['Łódź Café Ltd', '1661.40']),
  );
});

test('fault 18: typed amounts agree to the penny everywhere, and a lost reply issues once', async ({
  page,
  portal,
}) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  await setFirmDetails(portal, { isVatRegistered: false, vatNumber: null });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}/invoices` });
  await button(page, 'New invoice').click();
  await expect(field(page, 'Description, line 1')).toBeFocused();
  await typeAndEnter(page, 'Filing fee', '', '19.99', 'A mistake', '', '5', 'Postage', '', '1.15');
  await button(page, 'Remove line 2').click();
  await button(page, 'Remove line').click();
  await field(page, 'Price, line 2').press('Enter');
  await typeAndEnter(page, 'Accounts', '', '1,234.50');
  await fill(page, { 'Billing address': '2 Sample Road' });
  await expect(dialog(page)).not.toContainText('VAT');
  await button(page, 'Review').click();
  await expect(review(page)).toContainText('Total£1,255.64');

  let puts = 0;
  await page.route(/\/api\/invoices\/[^/]+$/, async (route) => {
    if (route.request().method() !== 'PUT' || ++puts > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await confirmInvoice(page, 'Issue invoice');
  await expect.poll(() => puts, { timeout: 15_000 }).toBe(2);
  await expect(link(page, /^INV-/)).toHaveText([/INV-0001.*£1,255\.64/]);
  await link(page, /^INV-0001/).click();
  await expect(text(page, /^Total£1,255\.64$/)).toBeVisible();
  const invoices = await storedInvoices(portal);
  expect(invoices.map(({ lines }) => lines.map((line) => line.amountPence))).toEqual([[1999, 115, 123_450]]);
});

test('a copy of a long invoice shows every line, and issues them all', async ({ page, portal }) => {
  const { id: entityId } = await portal.addEntity();
  const lines = Array.from({ length: 20 }, (_, index) => ({
    desc: `Week ${index + 1}`,
    unitPricePence: 100,
  }));
  const { id } = await addInvoice(portal, { entityId, lines });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/invoices/${id}` });

  await button(page, 'Copy to a new invoice').click();
  await expect(field(page, 'Description, line 20')).toHaveValue('Week 20');
  await button(page, 'Review').click();
  await confirmInvoice(page, 'Issue invoice');

  await expect(heading(page, 'INV-0002')).toBeVisible();
  const [copy, original] = await storedInvoices(portal);
  expect(copy.lines).toEqual(original.lines);
});

test('a repeating invoice is started, changed and stopped', async ({ page, portal }) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  await addInvoice(portal, { entityId: company.id, totalPence: 6000 });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}/invoices` });
  await button(page, 'New invoice').click();
  await fill(page, { 'Description, line 1': 'Bookkeeping', 'Price, line 1': '100' });
  await radio(page, 'Quarterly').click();
  await fill(page, { 'First invoice': '2027-01-14' });
  await button(page, 'Review').click();
  await confirmInvoice(page, 'Save schedule');
  await expect(field(page, 'First invoice')).toHaveAccessibleDescription(/today/i);
  await fill(page, { 'First invoice': '2027-01-15' });
  await button(page, 'Review').click();
  await confirmInvoice(page, 'Issue and repeat');
  await expect(link(page, /^INV-0002/)).toContainText('£120.00');

  await tab(page, 'Repeating').click();
  await button(page, /^Bookkeeping.*Quarterly, next 15 Apr 2027/).click();
  await fill(page, { 'Price, line 1': '110' });
  await button(page, 'Review').click();
  await confirmInvoice(page, 'Save schedule');
  await expect(button(page, /^Bookkeeping.*next 15 Apr 2027.*£132\.00/)).toBeVisible();
  await lookEveryWay(page, 'repeating-invoices');
  await button(page, /^Stop: Bookkeeping/).click();
  await button(page, 'Stop repeating').click();
  await expect(heading(page, 'No repeating invoices')).toBeVisible();
  expect((await storedInvoices(portal)).map(({ totalPence }) => totalPence)).toEqual([12_000, 6000]);
});

test('a transfer above the balance is recorded only as an overpayment, and then refunded', async ({
  page,
  portal,
}) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const invoice = await addInvoice(portal, { entityId: company.id });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/invoices/${invoice.id}` });
  await button(page, 'Record a transfer').click();
  await fill(page, { Amount: '200' });
  await button(page, 'Record transfer').click();
  await expect(field(page, 'Amount')).toHaveAttribute('aria-invalid', 'true');
  await page.getByRole('checkbox', { name: 'The client overpaid, and is owed £50.00 back' }).click();
  await button(page, 'Record transfer').click();
  await button(page, 'Record a refund').click();
  await button(page, 'Record refund').click();
  await expect(button(page, 'Reverse the refund of £50.00')).toBeVisible();
  expect(await storedInvoices(portal)).toMatchObject([
    { status: 'paid', paidPence: 15_000, refundDuePence: 0 },
  ]);
});

test('two admins who change the firm’s details at once both keep their changes', async ({ page, portal }) => {
  await setFirmDetails(portal);
  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Edit details').click();
  await radio(page, 'No').click();
  await setFirmDetails(portal, { accountNumber: '07654321' });
  await expect(page.getByText('07654321')).toBeAttached();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Someone else changed this');
  await button(page, 'Save').click();
  await expect(text(page, 'Not VAT registered')).toBeVisible();
  await expect(text(page, '07654321')).toBeVisible();
});
