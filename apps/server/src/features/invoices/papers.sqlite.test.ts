import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { sampleLogo, setFirmDetails } from '../firm/testing/firm-details';
import { about, crediting, openBilling, paying, voiding } from './testing/billing';

function pagesOf(pdf) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '));
}

function expectToSay(text, phrases) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

test('the PDF has every field of a VAT invoice and how to pay, and later details leave it as it was', async () => {
  const { portal, admin, client, add } = await openBilling();
  await admin.call('uploadFirmLogo', { body: await sampleLogo() });
  const invoice = await add({
    taxPoint: '2027-01-10',
    lines: [{ desc: 'Advice', quantity: 2.5, unitPricePence: 5000 }],
  });
  const pdf = await client.call('getInvoicePdf', about(invoice));

  const [page, ...others] = pagesOf(pdf);
  expect(others).toEqual([]);
  expectToSay(page, [
    ...['VAT invoice', 'Issue date 15 Jan 2027', 'Tax point 10 Jan 2027', '£150.00 due by 29 Jan 2027'],
    ...['Example & Co Accountants LLP', '1 Example Street', 'VAT number GB 999 9999 73'],
    ...['Łódź Café Ltd', '2 Sample Road', 'Advice 2.5 £50.00 20% £125.00', 'Total before VAT £125.00'],
    ...['VAT at 20% on £125.00 £25.00', 'Total £150.00', 'Example & Co 00-11-22 01234567 INV-0001'],
  ]);
  expect(pdf.includes('/Subtype /Image')).toBe(true);

  const isOutdated = async () => (await client.call('getInvoice', about(invoice))).hasBankAccountChanged;
  expect(await isOutdated()).toBe(false);
  await setFirmDetails(portal, { legalName: 'New LLP', isVatRegistered: false, accountNumber: '76543210' });
  await admin.call('uploadFirmLogo', { body: await sampleLogo('red') });
  expect((await client.call('getInvoicePdf', about(invoice))).equals(pdf)).toBe(true);
  expect(await isOutdated()).toBe(true);
  expect(pagesOf(await client.call('getInvoicePdf', about(await add())))[0]).not.toMatch(/VAT|Tax point/);
});

test('sixty lines run over numbered pages with their headings, and none is lost', async () => {
  const { client, add } = await openBilling();
  const lines = Array.from({ length: 60 }, (_, index) => ({
    desc: `Week ${index + 1}.`,
    unitPricePence: 24_167,
  }));
  const pages = pagesOf(await client.call('getInvoicePdf', about(await add({ lines }))));

  expect(pages.length).toBe(3);
  for (const [index, page] of pages.entries())
    expectToSay(page, ['Description Quantity', `Page ${index + 1} of 3`]);
  expect(pages.join(' ').match(/Week \d+\./g)).toEqual(lines.map(({ desc }) => desc));
  expectToSay(pages[2], ['Week 60.', 'Total £17,400.24']);
});

test('a PDF says what has been paid, credited or voided, and a credit note has its own', async () => {
  const { admin, client, add } = await openBilling({ mail: false });
  const [invoice, other] = [await add(), await add()];
  const textOf = async (name, input) => pagesOf(await client.call(name, input)).join(' ');
  const credit = crediting(invoice, [{ desc: 'Goodwill', unitPricePence: 2500 }]);
  await admin.call('issueCreditNote', credit);
  await admin.call('recordBankTransfer', paying(invoice, 2000));

  expectToSay(await textOf('getInvoicePdf', about(invoice)), [
    'Total £150.00 Credited -£30.00 Paid -£20.00 Left to pay £100.00',
  ]);
  expectToSay(await textOf('getCreditNotePdf', { params: credit.params }), [
    ...['Credit note', 'CN-0001', 'Invoice INV-0001', 'Łódź Café Ltd', 'GB 999 9999 73', 'Agreed discount'],
    'VAT at 20% on £25.00 £5.00 Total credit £30.00',
  ]);
  const elsewhere = { params: { ...credit.params, invoiceId: other.id } };
  expect(await client.refusal('getCreditNotePdf', elsewhere)).toMatchObject({ status: 404 });

  await admin.call('voidInvoice', voiding(other));
  const voided = await textOf('getInvoicePdf', about(other));
  expect(voided).toContain('Do not pay');
  expect(voided).not.toContain('Sort code');
});

test('the longest reference stays on one line, to be copied whole', async () => {
  const { admin, client, add } = await openBilling({ mail: false });
  await admin.call('setNextNumbers', { body: { invoices: 'WMW/ACC/2027/00420' } });
  const [page] = pagesOf(await client.call('getInvoicePdf', about(await add())));
  expect(page).toContain('00-11-22 01234567 WMW/ACC/2027/00420');
});
