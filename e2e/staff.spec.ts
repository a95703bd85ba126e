import { ADMIN_EMAIL, button, expect, field, fill, heading, link, signIn, test, text } from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name });

test('a business’s references are tidied and checked, and its deadlines appear untyped', async ({
  page,
  portal,
}) => {
  await portal.addEntity({ name: 'Birch Ltd', companyNumber: '07654321' });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await button(page, 'Add business').click();
  await fill(page, {
    Name: 'Alder Ltd',
    'Company number': '12-34-56-78-90',
    'Tax reference (UTR)': '55500 00621',
    'VAT number': '123456789',
    'Year end': '2026-06-30',
    'Last confirmation statement date': '2026-03-10',
  });
  const save = page.getByRole('dialog').getByRole('button', { name: 'Add business' });
  await save.click();
  await expect(field(page, 'Company number')).toHaveAccessibleDescription(/has 8 characters/);
  await expect(field(page, 'Tax reference (UTR)')).toHaveAccessibleDescription(/not a valid UTR/);
  await expect(field(page, 'VAT number')).toHaveAccessibleDescription(/not a valid VAT number/);

  await fill(page, {
    'Company number': '7654321',
    'Tax reference (UTR)': '22345 67890',
    'VAT number': 'gb 101 7476 96',
  });
  await save.click();
  await expect(field(page, 'Company number')).toHaveAccessibleDescription(/Birch Ltd/);
  await expect(field(page, 'VAT number')).toHaveValue('gb 101 7476 96');

  await field(page, 'Company number').fill('123 456');
  await save.click();
  await expect(heading(page, 'Alder Ltd').first()).toBeVisible();
  for (const shown of ['00123456', '22345 67890', '101 7476 96', '30 June'])
    await expect(text(page, shown)).toBeVisible();
  await expect(link(page, /^File .* by /)).toHaveText([
    /confirmation statement by\s24\sMar/,
    /annual accounts by\s31\sMar/,
  ]);
});

test('a half-typed date is refused rather than dropped', async ({ page }) => {
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await button(page, 'Add business').click();
  await field(page, 'Name').fill('Alder Ltd');
  await field(page, 'Year end').pressSequentially('0303');
  await page.getByRole('dialog').getByRole('button', { name: 'Add business' }).click();
  await expect(field(page, 'Year end')).toHaveAccessibleDescription('Choose a real date.');
});

test('closing a form asks before it loses what was typed', async ({ page }) => {
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await button(page, 'Add business').click();
  await field(page, 'Name').fill('Alder Ltd');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Alder Ltd');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Back, a reload or turning a tablet never drops a form without asking', async ({ page, portal }) => {
  await portal.addEntity({ name: 'Alder Ltd' });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await link(page, 'Alder Ltd').click();
  await button(page, 'Edit details').click();
  await field(page, 'Name').fill('Alder Group Ltd');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Alder Group Ltd');

  const asked = page.waitForEvent('dialog');
  const leaving = page.goto('/staff/people');
  await (await asked).accept();
  await leaving;

  await button(page, 'Invite').click();
  await field(page, 'Name').fill('Jo Example');
  await page.setViewportSize({ width: 700, height: 1100 });
  await expect(page.getByRole('dialog').getByRole('heading')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Jo Example');
});

test('a double click finishes one deadline, not the next as well', async ({ page, portal }) => {
  const company = await portal.addEntity({ yearEnd: '2026-03-31', lastAccountsTo: '2024-03-31' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });
  await page.clock.setFixedTime(Date.now());
  await button(page, /^Mark done: .*2025/).click();
  await button(page, /^Mark done: .*2026/).click();
  await page.reload();
  await expect(link(page, 'File annual accounts by 31 Dec 2026')).toBeVisible();
});

test('the client list keeps its search on reload, and can be reached on a short screen', async ({
  page,
  portal,
}) => {
  await portal.addEntity({ name: 'Alder Ltd' });
  await portal.addEntity({ name: 'Birch Ltd' });
  await page.setViewportSize({ width: 640, height: 300 });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await field(page, 'Search clients').fill('birch');
  await expect(page).toHaveURL(/\?search=birch$/);
  await page.reload();
  await heading(page, 'Clients').hover();
  await page.mouse.wheel(0, 150);
  await expect(link(page, /Ltd/)).toHaveText([/Birch Ltd/]);
  await expect(link(page, 'Birch Ltd')).toBeInViewport({ ratio: 0.9 });
});

test('staff add, finish, reopen and delete a deadline', async ({ page, portal }) => {
  const company = await portal.addEntity();
  const accountant = await portal.addStaff();
  await signIn(page, accountant.email, { path: `/staff/entities/${company.id}` });
  await button(page, 'Add a deadline').click();
  await button(page, 'Add deadline').click();
  await expect(text(page, 'Choose what is due.')).toBeVisible();

  await radio(page, 'VAT').click();
  await radio(page, 'Pay VAT').click();
  await fill(page, { Period: 'Quarter to 30 Jun', 'Due date': '2027-08-07' });
  await button(page, 'Add deadline').click();

  await link(page, 'Pay VAT by 7 Aug').click();
  await button(page, 'Mark as done').click();
  await button(page, 'Reopen').click();
  await expect(button(page, 'Mark as done')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Delete deadline').click();
  await expect(heading(page, 'No deadlines yet')).toBeVisible();
});

test('a confirmation statement filed early restarts its cycle', async ({ page, portal }) => {
  const company = await portal.addEntity({ lastConfirmationOn: '2026-03-10' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });
  await button(page, /^Mark done: File confirmation statement/).click();
  await expect(field(page, 'Statement date')).toHaveValue('2027-01-15');
  await field(page, 'Statement date').fill('2027-01-10');
  await button(page, 'Mark as done').click();
  await expect(link(page, 'File confirmation statement by 24 Jan 2028')).toBeVisible();
});

test('two people editing at once lose neither’s change', async ({ page, portal }) => {
  const company = await portal.addEntity();
  const { id, version } = await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/obligations/${id}` });
  await button(page, 'Edit').click();
  await field(page, 'Note to the client').fill('Bring the receipts');

  const colleague = portal.as((await portal.addStaff()).email);
  await colleague.call('updateObligation', {
    params: { obligationId: id },
    body: { version, dueDate: '2027-08-09' },
  });
  await expect(page.getByText('Due 9 Aug 2027')).toBeAttached();
  await button(page, 'Save').click();
  await expect(text(page, 'Someone else changed this')).toBeVisible();
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(text(page, 'Bring the receipts')).toBeVisible();
  await expect(text(page, 'Due 9 Aug 2027')).toBeVisible();
});

test('the admin links and unlinks a client, assigns an accountant, and finds them by search', async ({
  page,
  portal,
}) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  await portal.addEntity({ name: 'Birch Ltd' });
  await portal.addClient({ name: 'Siân Example' });
  await portal.addStaff({ name: 'Ada Sample' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });

  await button(page, 'Link a client').click();
  await button(page, /^Siân Example/).click();
  await button(page, 'Assign').click();
  await button(page, /^Ada Sample/).click();
  await expect(button(page, 'Unassign Ada Sample')).toBeVisible();

  await link(page, 'Clients').click();
  await field(page, 'Search clients').fill('sian');
  await expect(link(page, 'Birch Ltd')).toHaveCount(0);
  await expect(link(page, 'Alder Ltd')).toContainText('Ada Sample');

  await link(page, 'Alder Ltd').click();
  await link(page, 'Siân Example').click();
  await button(page, 'Unlink Siân Example from Alder Ltd').click();
  await button(page, 'Unlink').click();
  await expect(link(page, 'Alder Ltd')).toHaveCount(0);
});

test('the admin corrects a mistyped address and invites again', async ({ page, portal }) => {
  const client = await portal.addClient({ name: 'Jo Example', email: 'jo@exmaple.test', hasJoined: false });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/people/${client.id}` });
  await button(page, 'Edit').click();
  await field(page, 'E-mail').fill('jo@example.test');
  await button(page, 'Save').click();
  await button(page, 'Invite again').click();
  await expect(page.getByTestId('copy-text')).toHaveText((await portal.nextMail('jo@example.test')).link);
});

test('a long client list loads as it scrolls, with few rows mounted', async ({ page, portal }) => {
  for (let number = 100; number < 350; number++) await portal.addEntity({ name: `Example ${number} Ltd` });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/clients' });
  await link(page, 'Example 100 Ltd').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(link(page, 'Example 349 Ltd')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await link(page, /Example \d+ Ltd/).count()).toBeLessThan(80);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a due date stays put however often it is saved', async ({ page, portal }) => {
      const company = await portal.addEntity();
      const { id } = await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
      await signIn(page, ADMIN_EMAIL, { path: `/staff/obligations/${id}` });
      for (const note of ['One', 'Two', 'Three']) {
        await button(page, 'Edit').click();
        await expect(field(page, 'Due date')).toHaveValue('2027-08-07');
        await field(page, 'Note to the client').fill(note);
        await button(page, 'Save').click();
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await expect(page.getByText(note, { exact: true })).toBeVisible();
      }
      await expect(text(page, 'Due 7 Aug 2027')).toBeVisible();
      await button(page, 'Back').click();
      await expect(link(page, 'Submit VAT return by 7 Aug')).toBeVisible();
    });
  });
}
