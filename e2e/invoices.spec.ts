import { randomUUID } from 'node:crypto';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { appIsKept, readDevice } from './device';
import {
  ADMIN_EMAIL,
  button,
  expect,
  goTo,
  heading,
  link,
  PHONE,
  signIn,
  switchTo,
  test,
  text,
} from './fixtures';

import { lookEveryWay } from './look';
import { banner } from './offline-steps';

test.use({ serviceWorkers: 'allow', permissions: ['clipboard-read', 'clipboard-write'] });

function issue(portal, entityId: string, desc: string, unitPricePence: number, more = {}) {
  return addInvoice(portal, { entityId, lines: [{ desc, unitPricePence }], ...more });
}

function transfer(portal, invoiceId: string, amountPence: number) {
  return portal
    .as(ADMIN_EMAIL)
    .call('recordBankTransfer', { params: { invoiceId, paymentId: randomUUID() }, body: { amountPence } });
}

async function clientOfTwo(portal) {
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  const client = await portal.addClient({ entityIds: [alder.id, birch.id] });

  const accounts = await issue(portal, alder.id, 'Annual accounts', 100_000, { issueDate: '2026-12-01' });
  await issue(portal, birch.id, 'Payroll', 12_500);
  return { alder, birch, client, accounts };
}

test('check 3: switching company changes the invoices and the documents', async ({ page, portal }) => {
  const { alder, birch, client } = await clientOfTwo(portal);
  await portal.addDocument({ entityId: alder.id, title: 'Alder statement' });
  await portal.addDocument({ entityId: birch.id, title: 'Birch receipt' });
  await signIn(page, client.email, { path: '/documents' });
  await expect(link(page, /Alder statement/)).toBeVisible();
  await goTo(page, 'Invoices');
  await expect(link(page, /^INV-/)).toHaveText([/INV-0001.*£1,200\.00/]);

  await switchTo(page, 'Birch Ltd');
  await expect(link(page, /^INV-/)).toHaveText([/INV-0002.*£150\.00/]);
  await goTo(page, 'Documents');
  await expect(link(page, /Birch receipt/)).toBeVisible();
  await expect(link(page, /Alder statement/)).toHaveCount(0);

  await goTo(page, 'Invoices');
  await page.getByRole('radio', { name: 'All companies' }).click();
  await expect(text(page, '£1,350.00')).toBeVisible();
  await link(page, /^INV-0001.*Alder Ltd/).click();
  await expect(button(page, /^Alder Ltd.*Switch company$/)).toBeVisible();
  await expect(link(page, /^INV-/)).toHaveCount(2);

  await switchTo(page, 'Birch Ltd');
  await expect(page).toHaveURL(/\/invoices$/);
  await expect(link(page, /^INV-/)).toHaveText([/INV-0002/]);
});

test('a client’s invoices change live, and can be read with no connection', async ({
  page,
  portal,
  context,
}) => {
  const { alder, client, accounts } = await clientOfTwo(portal);

  await page.setViewportSize(PHONE);
  await signIn(page, client.email, { path: '/invoices' });
  await expect(link(page, /^INV-0001/)).toContainText('Overdue');

  const vat = await issue(portal, alder.id, 'VAT return', 15_000);
  const mistake = await issue(portal, alder.id, 'Sent in error', 5000);
  await transfer(portal, accounts.id, 20_000);
  await expect(link(page, /^INV-0001/)).toContainText('£1,000.00of £1,200.00');
  await expect(text(page, '£1,240.00')).toBeVisible();
  await lookEveryWay(page, 'invoices');

  await transfer(portal, vat.id, 18_000);
  await portal
    .as(ADMIN_EMAIL)
    .call('voidInvoice', { params: { invoiceId: mistake.id }, body: { reason: 'Not yours' } });
  await expect(link(page, /^INV-/)).toHaveText([/INV-0001/]);
  await expect
    .poll(async () => (await readDevice(page)).opened)
    .toMatch(/entities\/[^/]+\/invoices\?tab=paid"[^/]*"status":"void"/);

  await appIsKept(page);

  await context.setOffline(true);
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await page.getByRole('tab', { name: 'Paid', exact: true }).click();
  await expect(link(page, /^INV-/)).toHaveText([/INV-0004.*Void/, /INV-0003.*Paid/]);
  await page.getByRole('tab', { name: /^Unpaid/ }).click();
  await link(page, /^INV-0001/).click();
  await expect(text(page, '01234567')).toBeVisible();
  await button(page, 'Copy reference').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('INV-0001');

  await context.setOffline(false);
  await expect(banner(page)).toHaveCount(0);
  const download = page.waitForEvent('download');
  await button(page, 'PDF of INV-0001').click();
  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
  await expect(heading(page, 'Payments')).toBeVisible();
  await lookEveryWay(page, 'invoice');
});
