import { execFileSync } from 'node:child_process';
import { samplePdf } from '@portal/server/testing';
import { pick } from './files';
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
import { lookEveryWay } from './look';

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.PORTAL_CHROMIUM || undefined,
    args: ['--use-fake-device-for-media-stream'],
  },
});

const P60 = 'P60 or P45 from each job or pension';
const LOAN = 'Do you have a student or postgraduate loan?';
const TAX_RETURN = { type: 'self_assessment', action: 'file', periodLabel: '2025-26', dueDate: '2027-01-31' };

const item = (page, name) => page.getByRole('group', { name, exact: true });
const dialog = (page) => page.getByRole('dialog');
const pdfFile = (name) => ({ name, mimeType: 'application/pdf', buffer: samplePdf(name) });

/** Shows an e-mail as a mail app would, and taps its button. */
async function tapInMail(page, mail, name) {
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await link(page, name).click();
}

async function takeScan(page) {
  await button(page, 'Take photo').click();
  await button(page, 'Use 1 page').click();
}

test('journey: records request', async ({ page, portal, anotherBrowser }) => {
  test.slow();
  // Jo was invited and never joined. Her company sorts before Personal, so the link has to switch to it.
  const admin = portal.as(ADMIN_EMAIL);
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const jo = await portal.addClient({ name: 'Jo Example', entityIds: [company.id], hasJoined: false });
  await admin.call('renewInvitation', { params: { userId: jo.id } });
  await portal.nextMail(jo.email);
  const others = [
    await portal.addClient({ name: 'Sam Sample' }),
    await portal.addClient({ name: 'Max Mock' }),
  ];
  const task = await portal.addObligation({ entityId: jo.personalEntityId, ...TAX_RETURN });
  for (const { personalEntityId } of others)
    await portal.addObligation({ entityId: personalEntityId, ...TAX_RETURN });
  const params = { obligationId: task.id };
  const stage = async () => (await admin.call('getWorkStage', { params })).stage;

  await test.step('staff send one checklist to everyone on the work list', async () => {
    await signIn(page, ADMIN_EMAIL);
    await page.getByRole('checkbox', { name: 'Select all that match' }).click();
    await button(page, 'Request records').click();
    await expect(field(page, 'Title')).toHaveValue('Records for your tax return');
    await lookEveryWay(page, 'send-request');
    const removals = dialog(page).getByRole('button', {
      name: /^Remove (?!P60|Dividend|Gift Aid|Do you have a student)/,
    });
    while ((await removals.count()) > 0) await removals.first().click();
    await button(page, 'Send 3 requests').click();
    await expect(text(page, '3 requests sent')).toBeVisible();
    for (const { email } of others) expect((await portal.nextMail(email)).text).toContain(P60);
    expect(await stage()).toBe('waiting_for_client');
  });

  const inbox = await anotherBrowser();
  const browser = inbox.context();
  await browser.grantPermissions(['camera']);
  const phone = await browser.newPage();
  for (const tab of [inbox, phone]) await tab.setViewportSize(PHONE);

  await test.step('the e-mail leads to the checklist with no password, through a link in a new tab', async () => {
    await tapInMail(inbox, await portal.nextMail(jo.email), 'Send your records');
    await expect(heading(inbox, 'Confirm that it is you')).toBeVisible();
    await lookEveryWay(inbox, 'confirm-it-is-you');
    await field(inbox, 'E-mail').fill(jo.email);
    await button(inbox, 'E-mail me a sign-in link').click();
    await tapInMail(phone, await portal.nextMail(jo.email), 'Sign in');
    await inbox.close();
    await button(phone, 'Sign in').click();
    await expect(heading(phone, 'Records for your tax return')).toBeVisible();
    await expect(button(phone, /^Personal.*Switch company$/)).toBeVisible();
    await lookEveryWay(phone, 'checklist');
  });

  await test.step('the client scans and answers', async () => {
    await button(phone, `Scan: ${P60}`).click();
    await takeScan(phone);
    await button(phone, 'Does not apply: Dividend vouchers').click();
    await button(phone, 'Answer: Gift Aid donations').click();
    await field(phone, 'Answer').fill('£240 <b>in all</b>');
    await button(phone, 'Send answer').click();
    await button(phone, `No: ${LOAN}`).click();
    await expect(text(phone, /^That is everything/)).toBeVisible();
  });

  await test.step('staff return the scan and accept the rest', async () => {
    await link(page, /Jo Example/).click();
    await link(page, /^Records for your tax return.*4 to review/).click();
    await expect(item(page, 'Gift Aid donations')).toContainText('£240 <b>in all</b>');
    await lookEveryWay(page, 'request-to-review');
    await item(page, P60)
      .getByRole('button', { name: /From Jo Example/ })
      .click();
    await dialog(page).locator('canvas').first().waitFor();
    await dialog(page)
      .getByRole('button', { name: `Return: ${P60}` })
      .click();
    await button(page, 'Hard to read').click();
    await button(page, 'Return to client').click();
    await button(page, 'Accept all 3').click();
    await expect(text(page, /^Accepted$/)).toHaveCount(3);
    expect(await stage()).toBe('waiting_for_client');
  });

  await test.step('signed in, the camera is at most three taps from the e-mail', async () => {
    // Returns are gathered for ten minutes, so that they go in one e-mail.
    portal.clock.set('2027-01-15T10:10Z');
    await portal.catchUp();
    const mail = await portal.nextMail(jo.email);
    expect(mail.text).toContain(P60);
    expect(mail.text).not.toContain('Gift Aid');
    let tapCount = 0;
    await phone.exposeFunction('countTap', () => tapCount++);
    await phone.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
    await phone.goto('about:blank');
    await phone.setContent(mail.html);
    // Replacing a page's content drops its listeners.
    await phone.evaluate('addEventListener("pointerdown", () => countTap(), true)');
    await link(phone, 'See what is needed').click();
    await expect(item(phone, P60)).toContainText('We cannot read this.');
    await expect(button(phone, `Scan: ${P60}`)).toBeInViewport();
    await lookEveryWay(phone, 'checklist-returned');
    await button(phone, `Scan: ${P60}`).click();
    await expect(button(phone, 'Take photo')).toBeEnabled();
    expect(tapCount).toBe(2);
    await takeScan(phone);
  });

  await test.step('staff accept, and the scans are filed in the year of the return', async () => {
    await button(page, `Accept: ${P60}`).click();
    await expect(text(phone, 'Everything is accepted')).toBeVisible();
    expect(await stage()).toBe('in_progress');
    const { items } = await admin.call('listDocuments', {
      params: { entityId: jo.personalEntityId },
      query: {},
    });
    const filed = { title: P60, category: 'payroll', taxYear: '2025-26', obligationIds: [task.id] };
    expect(items).toMatchObject([filed, filed]);
  });

  await test.step('the client approves the return from the dashboard, and staff file it', async () => {
    await page.goto(`/staff/obligations/${task.id}`);
    await button(page, 'Ask for approval').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles(pdfFile('Tax return.pdf'));
    await expect(text(page, 'Tax return.pdf')).toBeVisible();
    await button(page, 'Send').click();
    await expect.poll(stage).toBe('awaiting_approval');

    await button(phone, 'Dashboard').click();
    await link(phone, /Read and approve/).click();
    const viewer = phone.getByRole('main').getByRole('document').filter({ visible: true });
    await viewer.locator('canvas').first().waitFor();
    await viewer.evaluate((box) => box.scrollTo(0, box.scrollHeight));
    await button(phone, 'Approve').click();
    await field(phone, 'Your full name').fill('Jo Example');
    await phone.getByRole('radio', { name: 'Use my typed name' }).click();
    await button(phone, 'Approve report').click();
    await expect(text(page, 'Approved 15 Jan 2027 at 10:10')).toBeVisible();
    await page.goto(`/staff/obligations/${task.id}`);
    await button(page, 'Mark as done').click();
    await expect.poll(stage).toBe('filed');
  });

  await test.step('the proof of chasing tells the whole story', async () => {
    const download = page.waitForEvent('download');
    await button(page, /download proof of chasing$/).click();
    const proof = execFileSync('pdftotext', [await (await download).path(), '-'], { encoding: 'utf8' });
    for (const step of [
      'Request sent to Jo Example',
      'uploaded a document',
      'returned an item',
      'Jo Example approved',
    ])
      expect(proof).toContain(step);
  });
});

test('staff shape a checklist and its reminders, chase it, and fill it in for the client', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  test.slow();
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const jo = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-04-07' });

  await signIn(page, ADMIN_EMAIL);
  await goTo(page, 'Checklists');
  await button(page, /^Records for your VAT return/).click();
  await button(page, 'Add an item').click();
  await field(page, 'Item 8').fill('import vat statements');
  await button(page, 'Save').click();
  await expect(text(page, 'This is already on the list.')).toBeVisible();
  await lookEveryWay(page, 'template-editor');
  await field(page, 'Item 8').fill('Fuel receipts');
  await button(page, 'Save').click();
  await button(page, /^More than 14 days to go/).click();
  await field(page, 'Subject').fill('A word about {request}');
  await button(page, 'Save').click();
  await expect(dialog(page)).toHaveCount(0);
  await lookEveryWay(page, 'checklists');

  await page.goto(`/staff/entities/${company.id}`);
  await button(page, 'Request records').click();
  await dialog(page)
    .getByRole('button', { name: /Submit VAT return/ })
    .click();
  await button(page, 'Send request').click();
  const asked = await portal.nextMail(jo.email);
  expect(asked.text).toContain('Fuel receipts');
  await link(page, /^Records for your VAT return.*8 missing/).click();

  await button(page, 'Upload for client: Fuel receipts').click();
  await pick(page, pdfFile('By post.pdf'));
  await button(page, 'Send').click();
  await button(page, 'Answer for client: Import VAT statements').click();
  await page.getByRole('radio', { name: 'Does not apply' }).click();
  await button(page, 'Send answer').click();
  await button(page, 'Pause').click();
  await button(page, 'Pause chasing').click();
  await button(page, 'Resume').click();
  await expect(button(page, 'Accept all 2')).toBeVisible();
  portal.clock.set('2027-01-16T12:00Z');
  await portal.catchUp();
  await button(page, 'Nudge now').click();
  const reminder = await portal.nextMail(jo.email);
  expect(reminder.subject).toContain('A word about Records for your VAT return');
  expect(reminder.text).not.toContain('Fuel receipts');

  // A link asked for in one browser and opened in another still ends at the checklist.
  const asking = await anotherBrowser();
  await tapInMail(asking, asked, 'Send your records');
  await field(asking, 'E-mail').fill(jo.email);
  await button(asking, 'E-mail me a sign-in link').click();
  const signInMail = await portal.nextMail(jo.email);
  const phone = await anotherBrowser();
  await phone.setViewportSize(PHONE);
  await phone.goto(signInMail.link);
  await button(phone, 'Sign in').click();
  await field(phone, 'Code').fill(signInMail.code);
  await button(phone, 'Sign in').click();
  await expect(item(phone, 'Fuel receipts')).toContainText('Uploaded by Test Admin for the client');
  await expect(item(phone, 'Import VAT statements')).toContainText('Entered by Test Admin for the client');

  await button(phone, 'Dashboard').click();
  await expect(link(phone, /Send 6 items by 24 Mar/)).toBeInViewport();
  await expect(phone.getByRole('img', { name: /^\d+ done/ })).toBeInViewport({ ratio: 1 });
  await lookEveryWay(phone, 'dashboard-waiting-for-you');
});
