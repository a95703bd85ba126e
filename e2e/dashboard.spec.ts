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

const ring = (page) => page.getByRole('img', { name: /^\d+ done/ });

test.use({ viewport: PHONE, portalOptions: { now: new Date('2027-07-20T09:00:00Z') } });

test('check 1: a new client with no obligations sees the empty state and no ring', async ({
  page,
  portal,
}) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ entityIds: [company.id] });
  await signIn(page, client.email);

  await expect(button(page, 'Alder Ltd. Switch company')).toBeVisible();
  await expect(text(page, "Your accountant hasn't added deadlines yet")).toBeVisible();
  await expect(ring(page)).toHaveCount(0);

  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await expect(link(page, 'Submit VAT return by 7 Aug')).toBeVisible();
  await expect(ring(page)).toBeVisible();
});

test('check 2: an obligation due yesterday shows as overdue, and the ring includes it', async ({
  page,
  portal,
}) => {
  const company = await portal.addEntity();
  const client = await portal.addClient({ entityIds: [company.id] });
  const late = await portal.addObligation({ entityId: company.id, dueDate: '2027-07-20' });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-10-07' });
  expect(late.status).toBe('pending');
  portal.clock.set('2027-07-21T09:00:00Z');
  await signIn(page, client.email);

  await expect(link(page, 'Submit VAT return by 20 Jul')).toContainText('Overdue');
  await expect(link(page, 'Submit VAT return by 7 Oct')).not.toContainText('Overdue');
  await expect(ring(page)).toHaveAccessibleName('0 done, 1 pending, 1 overdue');
  await expect(ring(page).locator('path')).toHaveCount(2);
});

test('an open dashboard turns overdue at midnight in London, not in UTC', async ({ page, portal }) => {
  const company = await portal.addEntity();
  const client = await portal.addClient({ entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  portal.clock.set('2027-08-07T22:59:00Z');
  await signIn(page, client.email);
  await expect(link(page, 'Submit VAT return by 7 Aug')).toContainText('Due today');

  portal.clock.set('2027-08-07T23:00:00Z');
  await portal.catchUp();
  await expect(link(page, 'Submit VAT return by 7 Aug')).toContainText('Overdue');
});

test('the switcher lists Personal, shows what is overdue elsewhere and remembers the choice', async ({
  page,
  portal,
}) => {
  const birch = await portal.addEntity({ name: 'Birch Ltd', companyNumber: '01234567' });
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ entityIds: [birch.id, alder.id] });
  await portal.addObligation({ entityId: alder.id, dueDate: '2027-08-07' });
  await portal.addObligation({ entityId: birch.id, type: 'corporation_tax', dueDate: '2027-07-01' });
  await signIn(page, client.email);

  await button(page, 'Alder Ltd, 1 overdue elsewhere. Switch company').click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /Ltd|Personal/ });
  await expect(choices).toHaveText([/Alder Ltd/, /Birch Ltd.*1 overdue/, /Personal/]);
  await choices.nth(1).click();
  await expect(link(page, 'Pay corporation tax by 1 Jul')).toBeVisible();
  await expect(text(page, 'VAT')).toHaveCount(0);

  await goTo(page, 'Details');
  await page.reload();
  await expect(text(page, '01234567')).toBeVisible();
});

test('a link to a task opens it in its own company, after signing in', async ({ page, portal }) => {
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  const client = await portal.addClient({ entityIds: [alder.id, birch.id] });
  const note = 'Send <b>receipts</b> & statements';
  const task = await portal.addObligation({ entityId: birch.id, dueDate: '2027-08-07', note });
  await signIn(page, client.email, { path: `/obligations/${task.id}` });

  await expect(heading(page, 'Submit VAT return')).toBeVisible();
  await expect(text(page, note)).toBeVisible();
  await expect(button(page, 'Birch Ltd. Switch company')).toBeVisible();

  await switchTo(page, 'Alder Ltd');
  await expect(page).toHaveURL('/dashboard');
  await expect(button(page, 'Alder Ltd. Switch company')).toBeVisible();
});

test('Back retraces tabs and tasks', async ({ page, portal }) => {
  const company = await portal.addEntity();
  const client = await portal.addClient({ entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await signIn(page, client.email);

  await link(page, 'Submit VAT return by 7 Aug').click();
  await expect(heading(page, 'Submit VAT return')).toBeVisible();
  await goTo(page, 'Invoices');
  await expect(heading(page, 'Invoices')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Submit VAT return')).toBeVisible();
  await link(page, 'Dashboard').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page).toHaveURL('/dashboard');
});

test('an unlinked company leaves the screen at once', async ({ page, portal }) => {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await signIn(page, client.email);
  await link(page, 'Submit VAT return by 7 Aug').click();
  await expect(text(page, 'Due 7 Aug 2027')).toBeVisible();

  await portal.as(ADMIN_EMAIL).call('unlinkClient', { params: { entityId: company.id, userId: client.id } });
  await expect(button(page, 'Personal. Switch company')).toBeVisible();
  await expect(text(page, 'Due 7 Aug 2027')).toHaveCount(0);
});

test('a client who opens a staff address lands on their dashboard', async ({ page, portal }) => {
  const client = await portal.addClient();
  await signIn(page, client.email, { path: '/staff/people' });
  await expect(page).toHaveURL('/dashboard');
});
