import { readFile } from 'node:fs/promises';
import { addRequest } from '../apps/server/src/features/requests/testing/asking';
import { ADMIN_EMAIL, button, expect, field, goTo, heading, link, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

const radio = (page, name) => page.getByRole('radio', { name });
const tickBox = (page, name) => page.getByRole('checkbox', { name });

test('staff find who is outstanding for 31 January, change them in bulk and export them', async ({
  page,
  portal,
}) => {
  const ada = await portal.addStaff({ name: 'Ada Sample' });
  const january = { type: 'self_assessment', action: 'file', periodLabel: '2025-26', dueDate: '2027-01-31' };
  for (let number = 100; number < 220; number++) {
    const { id: entityId } = await portal.addEntity({ name: `Example ${number}`, accountantId: ada.id });
    await portal.addObligation({ entityId, ...january });
  }
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  await portal.addObligation({ entityId: alder.id, dueDate: '2027-01-07' });
  await portal.addObligation({ entityId: alder.id, type: 'annual_accounts', dueDate: '2027-01-31' });
  await signIn(page, ADMIN_EMAIL);
  await expect(text(page, '122 deadlines')).toBeVisible();
  await button(page, /^Overdue: 1 deadline/).click();
  await expect(link(page, /Alder|Example/)).toHaveText([/7 Jan.*Alder Ltd/]);

  await button(page, 'Who is still outstanding for 31 January?').click();
  await expect(text(page, '120 deadlines')).toBeVisible();
  await page.reload();
  await expect(text(page, '120 deadlines')).toBeVisible();
  await expect(link(page, 'Alder Ltd')).toHaveCount(0);

  await link(page, 'Example 100').focus();
  for (const key of ['ArrowDown', 'Space', 'Shift+ArrowDown']) await page.keyboard.press(key);
  await expect(link(page, 'Example 102')).toBeFocused();
  await tickBox(page, 'Example 103').click({ modifiers: ['Shift'] });
  await expect(text(page, '3 selected')).toBeVisible();
  await lookEveryWay(page, 'work-list');
  await button(page, 'Mark as done').click();
  await button(page, 'Finish 3 deadlines').click();
  await expect(text(page, '117 deadlines')).toBeVisible();

  await tickBox(page, 'Select all that match').click();
  await button(page, 'Set stage').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Waiting for client' }).click();
  await button(page, 'Change 117 deadlines').click();
  await expect(radio(page, /Waiting for client\s*117/)).toBeVisible();

  await link(page, 'Example 100').click();
  await radio(page, /^In progress$/).click();
  await expect(radio(page, /^In progress$/)).toBeChecked();
  await button(page, 'Work list').click();
  await expect(link(page, 'Example 100')).toContainText('In progress');
  await expect(page).toHaveURL(/type=self_assessment/);
  await link(page, 'Example 100').click();
  await expect(button(page, 'Work list')).toBeVisible();
  await goTo(page, 'Home');
  await expect(text(page, '117 deadlines')).toBeVisible();
  await expect(page).toHaveURL(/type=self_assessment/);

  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect((await readFile(await (await download).path(), 'utf8')).trim().split('\n')).toHaveLength(118);

  await tickBox(page, 'Example 100').click();
  await field(page, 'Search by client').fill('alder');
  await expect(heading(page, 'No deadline matches')).toBeVisible();
  await expect(text(page, '1 selected')).toHaveCount(0);
  await goTo(page, 'Clients');
  await expect(link(page, 'Alder Ltd')).toBeVisible();
  await goTo(page, 'Home');
  await button(page, 'Show all open work').click();
  await expect(field(page, 'Search by client')).toHaveValue('');
  await expect(text(page, '119 deadlines')).toBeVisible();
  // Both lists have been covered by another screen, which must not make them mount every row.
  for (const list of ['work', 'entities'])
    expect(await page.locator(`a[href^="/staff/${list}/"]`).count()).toBeLessThan(80);

  await button(page, 'Sort by risk').click();
  await expect(link(page, /Alder|Example/).first()).toContainText('£150 at stake');
});

test('staff nudge everyone on the list, and see who was left out', async ({ page, portal }) => {
  const jo = await portal.addClient({ name: 'Jo Example' });
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  const dueDate = '2027-09-30';
  await addRequest(portal, (await portal.addObligation({ entityId: jo.personalEntityId, dueDate })).id);
  await portal.addObligation({ entityId: alder.id, dueDate });
  await portal.nextMail(jo.email);
  portal.clock.set('2027-01-18T10:00Z');
  await signIn(page, ADMIN_EMAIL);
  await expect(text(page, /^Nothing here is late, or due by \d+\sApr/)).toBeVisible();

  await tickBox(page, 'Select all that match').click();
  await lookEveryWay(page, 'work-list-far-ahead');
  await button(page, 'Nudge').click();
  await expect(heading(page, 'Nudge for 2 deadlines')).toBeVisible();
  await button(page, 'Send reminders').click();

  await expect(heading(page, '1 deadline not nudged')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(/Alder Ltd.*It has no open request for records/);
  expect((await portal.nextMail(jo.email)).subject).toMatch(/^Reminder: Records for your VAT return/);
});
