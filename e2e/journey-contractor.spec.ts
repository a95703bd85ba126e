import { samplePdf } from '@portal/server/testing';
import { engagementLetter, LETTER_PAGE_COUNT } from '../apps/server/src/demo/engagement-letter';
import { publishHours } from '../apps/server/src/features/bookings/testing/publish-hours';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { addLetter } from '../apps/server/src/features/letters/testing/add-letter';
import { addRequest } from '../apps/server/src/features/requests/testing/asking';
import { pick, storedDocuments } from './files';
import {
  ADMIN_EMAIL,
  button,
  expect as expectPromptly,
  field,
  goTo,
  heading,
  link,
  switchTo,
  test,
  text,
} from './fixtures';
import { frame, scroll } from './letter-steps';
import { banner } from './offline-steps';

const ALDER = 'Alder Software Consulting Ltd';
const BIRCH = 'Birch Property Lettings Ltd';
/** A poor mobile signal, in milliseconds and bytes a second. */
const SLOW = { offline: false, latency: 150, downloadThroughput: 200_000, uploadThroughput: 94_000 };
const PATIENCE_MS = 45_000;

const expect = expectPromptly.configure({ timeout: PATIENCE_MS });

test.use({
  viewport: { width: 360, height: 680 },
  hasTouch: true,
  isMobile: true,
  actionTimeout: PATIENCE_MS,
  permissions: ['camera'],
  portalOptions: { gateway: 'local' },
});

async function inviteContractor(portal) {
  const accountant = await portal.addStaff({ name: 'Morgan Example' });
  await publishHours(portal, accountant);
  const alder = await portal.addEntity({ name: ALDER, accountantId: accountant.id });
  const birch = await portal.addEntity({ name: BIRCH, accountantId: accountant.id });
  const jo = await portal.addClient({
    name: 'Jo Example',
    entityIds: [alder.id, birch.id],
    hasJoined: false,
  });
  await portal.as(ADMIN_EMAIL).call('renewInvitation', { params: { userId: jo.id } });
  const invitation = await portal.nextMail(jo.email);

  const letters = [];
  for (const { id: entityId, name } of [alder, birch]) {
    // The newer letter is offered first.
    portal.clock.advance(1000);
    const bytes = await engagementLetter(name, '2027-01-15');
    letters.push(
      await addLetter(portal, { entityId, signerIds: [jo.id], bytes, pageCount: LETTER_PAGE_COUNT }),
    );
  }
  await portal.addObligation({
    entityId: alder.id,
    type: 'corporation_tax',
    action: 'pay',
    periodLabel: 'Year to 30 Apr 2026',
    dueDate: '2027-02-01',
  });
  const vatReturn = await portal.addObligation({ entityId: birch.id, dueDate: '2027-01-07' });
  const request = await addRequest(portal, vatReturn.id);
  const invoice = await addInvoice(portal, { entityId: birch.id });
  return { alder, invitation, letters, request, invoice };
}

/** A slow connection that can drop under a chosen request. */
async function badConnection(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.emulateNetworkConditions', SLOW);
  let isDown = false;
  let dropsAt: RegExp | undefined;
  const tellPage = (type: string) => page.evaluate((name) => dispatchEvent(new Event(name)), type);
  await page.route('**/api/**', async (route) => {
    if (isDown) return route.abort();
    isDown = Boolean(dropsAt?.test(`${route.request().method()} ${route.request().url()}`));
    if (!isDown) return route.continue();
    await route.abort();
    await tellPage('offline');
  });
  return {
    /** It drops under the next such request, and stays down. */
    dropAt(request: RegExp) {
      dropsAt = request;
    },
    async comeBack() {
      [isDown, dropsAt] = [false, undefined];
      await tellPage('online');
    },
  };
}

async function signLetter(page, company: string) {
  await frame(page).locator('canvas').first().waitFor();
  await scroll(page);
  await button(page, 'Sign').click();
  await expect(heading(page, `Sign for ${company}`)).toBeVisible();
  await field(page, 'Your full name').fill('Jo Example');
  await page.getByRole('radio', { name: 'Use my typed name' }).click();
  await button(page, 'Sign letter').click();
}

async function photograph(page, opener: string) {
  await button(page, opener).click();
  await button(page, 'Take photo').click();
  await button(page, 'Use 1 page').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('journey: a contractor with two companies, on a small phone and a bad connection', async ({
  page,
  portal,
}) => {
  test.slow();
  const { alder, invitation, letters, request, invoice } = await inviteContractor(portal);
  const firm = portal.as(ADMIN_EMAIL);
  await page.clock.install({ time: portal.clock.now() });
  const connection = await badConnection(page);

  await test.step('the invitation leads to a letter, which opens by itself after a drop', async () => {
    await page.goto(invitation.link);
    await field(page, 'New password').fill('quince-harbour-violin');
    await button(page, 'Join the portal').click();
    await link(page, '0 of 3 steps done').click();
    connection.dropAt(/^GET .*\/content$/);
    await link(page, 'Continue').click();
    await expect(heading(page, 'This didn’t load')).toBeVisible();
    await connection.comeBack();
    await expect(text(page, /^Page 1 of/)).toBeVisible();
    await expect(banner(page)).toHaveCount(0);
    expect((await frame(page).boundingBox()).height).toBeGreaterThan(680 / 2);
    await expect(button(page, 'Sign')).toBeInViewport({ ratio: 1 });
  });

  await test.step('each company’s letter is signed in turn', async () => {
    await signLetter(page, BIRCH);
    await link(page, `Next: Sign for ${ALDER}`).click();
    await expect(text(page, 'Scroll to the end to sign.')).toBeVisible();
    await signLetter(page, ALDER);
    await link(page, 'Next: Upload photo ID').click();
    for (const { id: letterId } of letters)
      expect(await firm.call('getLetter', { params: { letterId } })).toMatchObject({ status: 'signed' });
  });

  await test.step('ID is added with no signal, and submitted once there is one', async () => {
    connection.dropAt(/^PUT .*\/content$/);
    await photograph(page, 'Take photo: Photo ID');
    // Not a second photo: the fake camera can repeat a frame, and the two must differ.
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose file: Proof of address').click();
    const bill = { name: 'Gas bill.pdf', mimeType: 'application/pdf', buffer: samplePdf('Gas bill') };
    await (await chooser).setFiles(bill);
    await expect(banner(page)).toContainText('2 waiting');
    await expect(button(page, 'Submit for checking')).toBeDisabled();
    await connection.comeBack();
    await button(page, 'Submit for checking').click();
    await expect(text(page, 'Your firm is checking these')).toBeVisible();
  });

  await test.step('what is due shows for each company, and for both together', async () => {
    await goTo(page, 'Dashboard');
    await expect(link(page, /^Next up\s*Pay corporation tax/)).toBeVisible();
    await expect(link(page, 'steps done')).toHaveCount(0);
    await switchTo(page, BIRCH);
    await expect(link(page, /^This is overdue\s*Submit VAT return/)).toBeVisible();
    await switchTo(page, 'Everything due');
    await expect(heading(page, 'Deadlines')).toBeVisible();
    await expect(link(page, 'Pay corporation tax')).toContainText(ALDER);
    await expect(link(page, 'Submit VAT return')).toContainText(BIRCH);
    await expect(link(page, invoice.number)).toContainText('£150.00');
  });

  await test.step('a request is answered across a drop', async () => {
    await link(page, request.title).click();
    connection.dropAt(/^PUT .*\/content$/);
    await photograph(page, 'Scan: Bank statements');
    await expect(banner(page)).toContainText('1 waiting');
    await button(page, 'No: Did you buy a van?').click();
    await button(page, 'Answer: Business mileage').click();
    await field(page, 'Answer').fill('1,200 miles');
    await button(page, 'Send answer').click();
    await expect(banner(page)).toContainText('3 waiting');
    await connection.comeBack();
    await expect(text(page, /^Sent$/)).toHaveCount(3);
    const { items } = await firm.call('getRequest', { params: { requestId: request.id } });
    expect(items.map(({ state, documents }) => [state, documents.length])).toEqual([
      ['sent', 1],
      ['sent', 0],
      ['sent', 0],
    ]);
  });

  await test.step('a receipt for the other company is cut off, and arrives once and whole', async () => {
    const receipt = {
      name: 'Laptop receipt.pdf',
      mimeType: 'application/pdf',
      buffer: samplePdf('A laptop'),
    };
    await goTo(page, 'Documents');
    await switchTo(page, ALDER);
    await button(page, 'Add').click();
    await pick(page, receipt);
    connection.dropAt(/^PUT .*\/content$/);
    await button(page, 'Send').click();
    await expect(banner(page)).toContainText('1 waiting');
    await connection.comeBack();
    await expect(link(page, 'Laptop receipt')).toContainText('Uploaded');
    const stored = await storedDocuments(portal, alder.id);
    expect(stored.filter(({ title }) => title === 'Laptop receipt').map(({ bytes }) => bytes)).toEqual([
      receipt.buffer,
    ]);
  });

  await test.step('the invoice is found from the company that does not owe it, and paid', async () => {
    await goTo(page, 'Invoices');
    await expect(heading(page, '£150.00 to pay elsewhere')).toBeVisible();
    await button(page, 'Show all companies').click();
    await link(page, invoice.number).click();
    await expect(text(page, `You are paying for ${BIRCH}.`)).toBeVisible();
    connection.dropAt(/^POST .*\/checkout$/);
    await button(page, 'Pay £150.00').click();
    await expect(text(page, 'You can pay as soon as you’re connected again.')).toBeVisible();
    await connection.comeBack();
    await button(page, 'Pay £150.00').click();
    await button(page, 'Pay with the test wallet').click();
    await expect(heading(page, 'Paid')).toBeVisible();
    expect(await firm.call('getInvoice', { params: { invoiceId: invoice.id } })).toMatchObject({
      status: 'paid',
    });
  });

  await test.step('a booking that is cut off keeps its topic, and is confirmed again', async () => {
    await goTo(page, 'Consultations');
    await link(page, 'Book a consultation').click();
    await page.getByRole('radio', { name: 'Tuesday 19 January' }).click();
    await button(page, '09:30, 30 min').click();
    await field(page, 'Topic').fill('Salary or dividends?');
    connection.dropAt(/^POST .*\/bookings$/);
    await button(page, 'Confirm').click();
    await expect(text(page, 'We could not tell whether that went through.')).toBeVisible();
    await connection.comeBack();
    await button(page, 'Confirm').click();
    await expect(text(page, /^Booked$/)).toBeVisible();
    const bookingId = new URL(page.url()).pathname.split('/').at(-1);
    expect(await firm.call('getBooking', { params: { bookingId } })).toMatchObject({
      entityName: BIRCH,
      start: '2027-01-19T09:30:00.000Z',
      topic: 'Salary or dividends?',
    });
  });
});
