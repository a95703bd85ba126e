import { samplePdf } from '@portal/server/testing';
import { postAs, startThreadAs } from '../apps/server/src/features/messages/testing/threads';
import { button, expect, field, fill, goTo, heading, link, PHONE, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

const tab = (page, name) => page.getByRole('navigation').getByRole('link', { name, exact: true });

async function write(page, words) {
  await field(page, 'Write a message').fill(words);
  await button(page, 'Send').click();
}

test('journey: a quick question, from a deadline through the inbox and back, partly offline', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  test.slow();
  const accountant = await portal.addStaff({ name: 'Sam Sample' });
  const company = await portal.addEntity({ name: 'Alder Ltd', accountantId: accountant.id });
  const client = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  await portal.addClient({ name: 'Cory Codirector', entityIds: [company.id] });
  const vat = await portal.addObligation({ entityId: company.id, periodLabel: '2024-25' });
  const staff = await anotherBrowser();
  await signIn(staff, accountant.email, { path: '/staff/inbox' });
  await expect(heading(staff, 'Nothing is waiting')).toBeVisible();

  await page.setViewportSize(PHONE);
  await signIn(page, client.email, { path: `/obligations/${vat.id}` });
  await button(page, 'Ask a question').click();
  await expect(page.getByRole('checkbox', { name: 'Cory Codirector' })).not.toBeChecked();
  await fill(page, { Subject: 'VAT on the van', Message: 'Can I claim the VAT on a <b>used</b> van?' });
  await lookEveryWay(page, 'new-message');
  await button(page, 'Send').click();
  await expect(heading(page, 'VAT on the van')).toBeVisible();
  await expect(text(page, 'Can I claim the VAT on a <b>used</b> van?')).toBeVisible();

  await page.context().setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (await chooser).setFiles({
    name: 'Van invoice.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf('Made-up van'),
  });
  await expect(button(page, 'Leave out Van invoice.pdf')).toBeVisible();
  await write(page, 'Here is the invoice.');
  await expect(text(page, 'Waiting for a connection')).toHaveCount(2);
  await page.context().setOffline(false);
  await expect(button(page, 'Open Van invoice.pdf')).toBeEnabled();
  await goTo(page, 'Dashboard');

  await expect(tab(staff, 'Messages')).toHaveAccessibleDescription('3 unread');
  await expect(tab(staff, 'Inbox')).toHaveAccessibleDescription('1 waiting');
  await lookEveryWay(staff, 'inbox');
  await link(staff, 'VAT on the van').click();
  await button(staff, 'Open Van invoice.pdf').click();
  await expect(text(staff, 'Page 1 of 1')).toBeVisible();
  await button(staff, 'Copy to documents').click();
  await expect(text(staff, 'The copy will not be private to this thread')).toBeVisible();
  await staff.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect
    .poll(
      async () =>
        (await portal.as(client.email).call('listDocuments', { params: { entityId: company.id } })).items,
    )
    .toMatchObject([{ title: 'Van invoice', taxYear: '2024-25', obligationIds: [vat.id] }]);
  await staff.getByRole('tab', { name: 'Internal note' }).click();
  await field(staff, 'Note for staff only').fill('Check the margin scheme.');
  await staff.keyboard.press('Enter');
  await expect(text(staff, /^Internal note · \d/)).toBeVisible();
  await staff.getByRole('tab', { name: 'Reply' }).click();
  await write(staff, 'Yes, as the invoice shows VAT.');
  await expect(tab(staff, 'Inbox')).toHaveAccessibleDescription('');
  await expect(tab(staff, 'Messages')).toHaveAccessibleDescription('');
  await lookEveryWay(staff, 'staff-thread');

  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('1 unread');
  await expect(link(page, 'Read 1 new message')).toBeVisible();
  await goTo(page, 'Messages');
  await lookEveryWay(page, 'messages');
  await link(page, 'VAT on the van').click();
  await expect(text(page, /^Yes, as the invoice shows VAT/)).toBeVisible();
  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('');
  await expect(page.getByText('margin scheme')).toHaveCount(0);
  await lookEveryWay(page, 'thread');

  await button(page, /^Options for your message/)
    .first()
    .click();
  await button(page, /^Remove for everyone/).click();
  await expect(text(staff, 'Message removed')).toBeVisible();
  await expect(text(staff, 'Here is the invoice.')).toHaveCount(0);

  await button(staff, 'People and links').click();
  await button(staff, 'Take out Jo Example').click();
  await expect(heading(page, 'This isn’t here')).toBeVisible();
  await expect(page.getByText('VAT on the van')).toHaveCount(0);

  await link(staff, 'Open Alder Ltd').click();
  await button(staff, 'New message').click();
  await fill(staff, { Subject: 'Payslips', Message: 'Yours is ready.' });
  await staff.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect(text(staff, 'Choose at least one client to write to.')).toBeVisible();
  await staff.getByRole('checkbox', { name: 'Jo Example' }).click();
  await staff.getByRole('dialog').getByRole('button', { name: 'Send' }).click();
  await expect(heading(staff, 'Payslips')).toBeVisible();
  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('1 unread');
});

test('a long thread opens at its end, and holds its place while earlier and newer messages arrive', async ({
  page,
  portal,
}) => {
  const accountant = portal.as((await portal.addStaff()).email);
  const client = await portal.addClient();
  const thread = await startThreadAs(accountant, {
    entityId: client.personalEntityId,
    memberIds: [client.id],
    text: 'Number 0.',
  });
  for (let number = 1; number <= 70; number += 1) await postAs(accountant, thread, `Number ${number}.`);
  await page.setViewportSize(PHONE);
  await signIn(page, client.email, { path: `/messages/${thread.threadId}` });
  await expect(text(page, 'Number 70.')).toBeInViewport();
  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('');

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(text(page, 'Number 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const before = await text(page, 'Number 3.').boundingBox();
  await postAs(accountant, thread, 'The newest.');
  await expect(button(page, '1 new')).toBeVisible();
  await expect
    .poll(async () => Math.abs((await text(page, 'Number 3.').boundingBox()).y - before.y))
    .toBeLessThan(2);

  await button(page, '1 new').click();
  await expect(text(page, 'The newest.')).toBeInViewport();
  await expect(tab(page, 'Messages')).toHaveAccessibleDescription('');
});
