import { startThreadAs } from '../apps/server/src/features/messages/testing/threads';
import { addRequest } from '../apps/server/src/features/requests/testing/asking';
import { ADMIN_EMAIL, button, expect, field, heading, link, TEST_PASSWORD, test, text } from './fixtures';
import { activate, expectVisibleFocus, moveTo, openFromMenu } from './keyboard-steps';

const TAX_RETURN = { type: 'self_assessment', action: 'file', periodLabel: '2025-26', dueDate: '2027-01-31' };
const RECORDS = 'Records for your tax return';

/** Thirty returns are open. Jo, whose is the last, has answered a question and written in. */
async function january(portal) {
  const ada = await portal.addStaff({ name: 'Ada Sample' });
  async function addFiler(name) {
    const person = await portal.addClient({ name });
    const task = await portal.addObligation({ entityId: person.personalEntityId, ...TAX_RETURN });
    return { ...person, task };
  }
  const others = [];
  for (let number = 1; number < 30; number++) others.push(await addFiler(`Example ${100 + number}`));
  const jo = await addFiler('Jo Specimen');
  const entityId = jo.personalEntityId;
  await portal
    .as(ADMIN_EMAIL)
    .call('assignAccountant', { params: { entityId }, body: { accountantId: ada.id } });
  await portal.addObligation({ entityId, ...TAX_RETURN, action: 'pay' });

  const { items } = await addRequest(portal, jo.task.id, { title: RECORDS });
  const api = portal.as(jo.email);
  const body = { type: 'text', text: '4,200 miles' };
  await api.call('answerRequestItem', { params: { itemId: items[1].id }, query: {}, body });
  const thread = await startThreadAs(api, { entityId, subject: 'How much is due?' });
  return { ada, others, jo, thread };
}

test('journey: an accountant’s January day, by keyboard', async ({ page, portal }) => {
  test.slow();
  const { ada, others, jo, thread } = await january(portal);
  const { keyboard } = page;
  const search = page.getByRole('searchbox');
  const item = (name) => page.getByRole('group', { name, exact: true });
  await page.clock.install({ time: portal.clock.now() });

  await test.step('sign in, and see who is outstanding for 31 January', async () => {
    await page.goto('/');
    await moveTo(field(page, 'E-mail'));
    await keyboard.insertText(ada.email);
    await moveTo(field(page, 'Password'));
    await keyboard.insertText(TEST_PASSWORD);
    await keyboard.press('Enter');
    await expectVisibleFocus(search);
    await expect(text(page, '31 deadlines')).toBeVisible();
    await activate(button(page, 'Who is still outstanding for 31 January?'), 'Shift+Tab');
    await expect(text(page, '30 deadlines')).toBeVisible();
  });

  await test.step('select three, and request their records', async () => {
    await moveTo(search);
    await moveTo(link(page, 'Example 102'), 'ArrowDown');
    for (const key of ['Space', 'Shift+ArrowDown', 'Shift+ArrowDown']) await keyboard.press(key);
    await expect(text(page, '3 selected')).toBeVisible();
    await activate(button(page, 'Request records'));
    await expect(field(page, 'Title')).toHaveValue(RECORDS);
    await expectVisibleFocus(button(page, 'Close'));
    await activate(button(page, 'Send 3 requests'), 'Shift+Tab');
    await expectVisibleFocus(link(page, 'Example 104'));
    for (const { email } of others.slice(1, 4)) expect((await portal.nextMail(email)).text).toContain('P60');
  });

  await test.step('withdraw the one that was sent by mistake', async () => {
    await expect(link(page, 'Example 104')).toContainText('Waiting for client');
    await keyboard.press('Enter');
    await expectVisibleFocus(heading(page, 'File personal tax return'));
    await activate(link(page, RECORDS));
    await expectVisibleFocus(heading(page, RECORDS));
    await activate(button(page, 'Withdraw'));
    await expectVisibleFocus(button(page, 'Close'));
    await activate(button(page, 'Withdraw request'));
    await expect(button(page, 'Request records')).toBeVisible();
    await expectVisibleFocus(heading(page, 'File personal tax return'));
  });

  await test.step('review an answer from the inbox, and nudge for the rest', async () => {
    await openFromMenu(page, 'Inbox', 'ArrowDown');
    await expectVisibleFocus(heading(page, 'Inbox'));
    await activate(link(page, RECORDS));
    await expectVisibleFocus(heading(page, RECORDS));
    await expect(item('Business mileage')).toContainText('4,200 miles');
    await activate(button(page, 'Accept: Business mileage'));
    await expect(item('Business mileage')).toContainText('Accepted');
    await expectVisibleFocus(button(page, 'Return: Business mileage'));
    await activate(button(page, 'Mark as received: Bank statements'));
    await expectVisibleFocus(button(page, 'Return: Bank statements'));
    await activate(button(page, 'Nudge now'), 'Shift+Tab');
    await expect(text(page, 'Ada Sample asked for a reminder to be sent')).toBeVisible();
  });

  await test.step('reply to a message', async () => {
    await openFromMenu(page, 'Inbox', 'ArrowDown');
    await expectVisibleFocus(page.getByRole('radio', { name: 'All', exact: true }));
    await expect(link(page, 'Jo Specimen')).toHaveText([/^How much is due/]);
    await activate(link(page, 'How much is due?'));
    await expectVisibleFocus(field(page, 'Write a message'));
    await keyboard.insertText('£1,234.50, by 31 January.');
    await keyboard.press('Enter');
    const posts = async () =>
      JSON.stringify(await portal.as(jo.email).call('listPosts', { params: thread, query: {} }));
    await expect.poll(posts).toContain('£1,234.50, by 31 January.');
  });

  await test.step('search for the client, and enter their tax', async () => {
    await openFromMenu(page, 'Home', 'ArrowUp');
    await expectVisibleFocus(search);
    await keyboard.type('jo');
    await expect(link(page, /Example|Specimen/)).toHaveCount(2);
    await activate(link(page, /Jo Specimen.*Pay/), 'ArrowDown');
    await expectVisibleFocus(heading(page, /^Pay /));
    await activate(button(page, 'Enter amount'));
    await expectVisibleFocus(field(page, 'Amount (£)'));
    await keyboard.press('Escape');
    await expectVisibleFocus(button(page, 'Enter amount'));
    await keyboard.press('Enter');
    await expectVisibleFocus(field(page, 'Amount (£)'));
    await keyboard.type('1234.50');
    await keyboard.press('Enter');
    await expect(text(page, '£1,234.50')).toBeVisible();
    await expectVisibleFocus(button(page, 'Change amount'));
    await activate(button(page, 'Work list'), 'Shift+Tab');
    await expectVisibleFocus(link(page, /Jo Specimen.*Pay/));
  });

  await test.step('mark the return as filed', async () => {
    await moveTo(search, '/');
    await activate(link(page, /Jo Specimen.*File/), 'ArrowDown');
    await expectVisibleFocus(heading(page, 'File personal tax return'));
    await activate(button(page, 'Mark as done'));
    await expectVisibleFocus(button(page, 'Reopen'));
    await activate(button(page, 'Work list'), 'Shift+Tab');
    await expect(link(page, 'Jo Specimen')).toHaveText([/Pay/]);
  });
});
