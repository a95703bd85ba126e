import { randomUUID } from 'node:crypto';
import { samplePdf } from '@portal/server/testing';
import { addLetter } from '../apps/server/src/features/letters/testing/add-letter';
import { sample } from './capture-fixtures';
import { storedDocuments } from './files';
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
  test,
  text,
} from './fixtures';
import { frame, scroll } from './letter-steps';
import { lookEveryWay } from './look';

const FOUR_PAGES = samplePdf('Our terms of engagement', { pageCount: 4 });

async function alder(portal) {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const jo = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  const admin = portal.as(ADMIN_EMAIL);
  async function send(bytes = FOUR_PAGES) {
    const details = { entityId: company.id, category: 'letter', title: 'Engagement letter', bytes };
    const body = {
      kind: 'engagement',
      documentId: (await portal.addDocument(details)).id,
      signerIds: [jo.id],
    };
    return admin.call('sendLetter', { params: { letterId: randomUUID() }, body });
  }
  const reread = ({ id }) => admin.call('getLetter', { params: { letterId: id } });
  return { company, jo, send, reread };
}

const dialog = (page) => page.getByRole('dialog');

async function draw(page) {
  const { x, y, width, height } = await page.getByRole('img', { name: /^Signature pad/ }).boundingBox();
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    await page.mouse.move(x + 20 + (step * width) / 32, y + height / 2 + Math.sin(step) * (height / 4));
  }
  await page.mouse.up();
}

async function choose(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose a|Change) file$/).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
  await expect(text(page, name)).toBeVisible();
}

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('check 11: Sign stays inactive until the end, and signing gives a timestamp', async ({
    page,
    portal,
  }) => {
    const { jo, send, reread } = await alder(portal);
    const letter = await send();
    await signIn(page, jo.email);
    await goTo(page, 'Letters');
    await expect(text(page, 'Waiting for your signature')).toBeVisible();
    await lookEveryWay(page, 'letters');
    await link(page, /^Engagement letter/).click();

    await scroll(page, 0.5);
    await expect(text(page, /^Page [23] of 4/)).toBeVisible();
    await expect(text(page, 'Scroll to the end to sign.')).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();
    await scroll(page, 0);
    await lookEveryWay(page, 'letter-to-sign');
    await scroll(page);
    await button(page, 'Sign').click();

    await field(page, 'Your full name').fill('J');
    await button(page, 'Sign letter').click();
    await expect(text(page, 'Type your full name, of 2 letters or more.')).toBeVisible();
    await expect(text(page, 'Draw your signature, or choose to type it.')).toBeVisible();
    await field(page, 'Your full name').fill('Jo Example');
    await draw(page);
    await lookEveryWay(page, 'signature');
    await button(page, 'Sign letter').dblclick();

    await expect(text(page, 'Signed 15 Jan 2027 at 10:00')).toBeVisible();
    await expect(text(page, 'Page 1 of 5')).toBeVisible();
    await expect(button(page, 'Sign')).toHaveCount(0);
    expect(await reread(letter)).toMatchObject({
      status: 'signed',
      signedAt: portal.clock.now().toISOString(),
      signers: [{ method: 'drawn', signedName: 'Jo Example' }],
    });
    await lookEveryWay(page, 'letter-signed');
  });

  test('row 26: the gate opens for a letter that fits, and by keyboard, but never after a failed load', async ({
    page,
    errors,
    portal,
  }) => {
    const { jo, send } = await alder(portal);
    const short = await send(sample('pdf20-simple.pdf'));
    const long = await send(sample('pdf-latex-4-pages.pdf'));
    await signIn(page, jo.email, { path: `/letters/${short.id}` });
    await expect(button(page, 'Sign')).toBeEnabled();
    expect(await frame(page).evaluate((box) => box.scrollTop)).toBe(0);

    await page.goto(`/letters/${long.id}`);
    await scroll(page, 0.9);
    await expect(frame(page).locator('.page[data-page-number="4"] .textLayer')).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();
    await scroll(page, 0);
    await frame(page).focus();
    // Each page's text is a stop on the way.
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(button(page, 'End of the document')).toBeFocused({ timeout: 200 });
    }).toPass({ timeout: 15_000 });
    await expect(button(page, 'Sign')).toBeEnabled();

    await page.addInitScript(() => {
      CanvasRenderingContext2D.prototype.fillRect = () => {
        throw new Error('Out of memory');
      };
    });
    await page.goto(`/letters/${short.id}`);
    await expect(heading(page, 'A page couldn’t be shown')).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();
    await expect.poll(() => errors).toEqual([expect.stringContaining('Out of memory')]);
    errors.pop();

    await page.route('**/content', (route) => route.abort());
    await page.goto(`/letters/${short.id}`);
    await expect(heading(page, 'This didn’t load')).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();
  });

  test('signing is shut for a file that has changed, and while offline', async ({ page, portal }) => {
    const { jo, send } = await alder(portal);
    const letter = await send();
    const other = { body: samplePdf('Other terms'), contentType: 'application/pdf' };
    await page.route('**/content', (route) => route.fulfill(other));
    await signIn(page, jo.email, { path: `/letters/${letter.id}` });
    await scroll(page);
    await expect(text(page, /has changed since it was sent/)).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();

    await page.unrouteAll();
    await page.reload();
    await scroll(page);
    await expect(button(page, 'Sign')).toBeEnabled();
    await portal.stop();
    await expect(text(page, 'You can sign once you are back online.')).toBeVisible();
    await expect(button(page, 'Sign')).toBeDisabled();
    await portal.restart();
    await expect(button(page, 'Sign')).toBeEnabled();
  });
});

test('staff send a letter, change who signs, and record a paper signature', async ({ page, portal }) => {
  const { company } = await alder(portal);
  await portal.addClient({ name: 'Sam Specimen', entityIds: [company.id] });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });
  await link(page, /^Letters$/).click();
  await expect(heading(page, 'No letters yet')).toBeVisible();
  await button(page, 'Send a letter').click();
  await button(page, 'Send').click();
  await expect(text(page, 'Choose a PDF.')).toBeVisible();
  await expect(text(page, 'Choose who must sign.')).toBeVisible();

  await choose(page, 'Locked.pdf', sample('pdf-password-rc4.pdf'));
  await page.getByRole('checkbox', { name: 'Jo Example' }).click();
  await button(page, 'Send').click();
  await expect(dialog(page).getByText(/password/)).toBeVisible();
  await expect.poll(() => storedDocuments(portal, company.id)).toEqual([]);
  await lookEveryWay(page, 'send-letter');
  await choose(page, 'Terms.pdf', FOUR_PAGES);
  await button(page, 'Send').click();
  await expect(text(page, 'Waiting for 1 signature')).toBeVisible();

  await button(page, 'Add a signer').click();
  await dialog(page)
    .getByRole('button', { name: /Sam Specimen/ })
    .click();
  await button(page, 'Options for Jo Example').click();
  await button(page, 'Record a paper signature').click();
  await field(page, 'Date signed').fill('2027-01-15');
  await choose(page, 'Scan.pdf', samplePdf('Signed by hand'));
  await button(page, 'Record signature').click();
  await expect(text(page, 'Signed on paper, 15 Jan 2027')).toBeVisible();
  await lookEveryWay(page, 'staff-letter');

  await button(page, 'Options for Sam Specimen').click();
  await button(page, 'Take off this letter').click();
  await button(page, 'Take off').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download the signed copy').click();
  expect((await download).suggestedFilename()).toBe('Signed - Engagement letter.pdf');
});

test('a client queries a report, and approves its new version', async ({ page, portal, anotherBrowser }) => {
  const { company, jo } = await alder(portal);
  const task = await portal.addObligation({ entityId: company.id });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/obligations/${task.id}` });
  await button(page, 'Ask for approval').click();
  await choose(page, 'VAT return.pdf', samplePdf('VAT due: 1,200'));
  await button(page, 'Send').click();
  await expect(text(page, 'Waiting for 1 approval')).toBeVisible();
  await goTo(page, 'Home');

  const theirs = await anotherBrowser();
  await signIn(theirs, jo.email, { path: `${portal.url}/obligations/${task.id}` });
  const waiting = link(theirs, /Sent 15 Jan 2027.*Waiting for your approval/);
  await expect(waiting).toBeVisible();
  await lookEveryWay(theirs, 'waiting-for-approval');
  await waiting.click();
  await button(theirs, 'Query').click();
  await field(theirs, 'What looks wrong?').fill('The van is missing.');
  await button(theirs, 'Send query').click();

  await button(page, '1 letter or report needs your answer').click();
  await dialog(page)
    .getByRole('link', { name: /^VAT return/ })
    .click();
  await expect(text(page, '“The van is missing.”')).toBeVisible();
  await button(page, 'New version').click();
  await choose(page, 'Corrected.pdf', samplePdf('VAT due: 900'));
  await button(page, 'Send').click();

  await expect(text(theirs, 'Replaced by a new version')).toBeVisible();
  await link(theirs, 'Open the new version').click();
  await scroll(theirs);
  await button(theirs, 'Approve').click();
  await field(theirs, 'Your full name').fill('Łucja Żółć');
  await theirs.getByRole('radio', { name: 'Use my typed name' }).click();
  await button(theirs, 'Approve report').click();
  await expect(text(page, 'Approved 15 Jan 2027 at 10:00')).toBeVisible();
});

test('a report published again stops its approval, and a PDF that nobody signed can be taken away', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { company, jo } = await alder(portal);
  const { id: obligationId } = await portal.addObligation({ entityId: company.id });
  const request = { entityId: company.id, kind: 'approval', signerIds: [jo.id], obligationId };
  const first = await addLetter(portal, request);
  const theirs = await anotherBrowser();
  await theirs.setViewportSize(PHONE);
  await signIn(theirs, jo.email, { path: `${portal.url}/letters/${first.id}` });
  await expect(button(theirs, 'Approve')).toBeVisible();

  await portal.addDocument({ entityId: company.id, category: 'report', title: first.title });
  await expect(text(theirs, 'A newer version is published')).toBeVisible();
  await expect(button(theirs, 'Approve')).toHaveCount(0);
  await lookEveryWay(theirs, 'letter-outdated');

  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}/letters/${first.id}` });
  await link(page, 'Open the newer version').click();
  await button(page, 'Ask for approval').click();
  await button(page, 'Send').click();
  await expect(text(theirs, 'Replaced by a new version')).toBeVisible();

  await portal.as(ADMIN_EMAIL).call('removeDocument', { params: { documentId: first.documentId } });
  await theirs.reload();
  await expect(heading(theirs, 'The PDF has been removed')).toBeVisible();
  await expect(button(theirs, 'Download the original')).toHaveCount(0);
});
