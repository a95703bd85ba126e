import { ADMIN_EMAIL, button, expect, field, heading, link, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

test('staff turn on services, see what a new year end will move, and the client is told why', async ({
  page,
  portal,
}) => {
  const facts = { name: 'Alder Ltd', yearEnd: '2026-03-31', lastAccountsTo: '2026-03-31' };
  const company = await portal.addEntity(facts);
  const client = await portal.addClient({ entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, periodLabel: 'Winter quarter', dueDate: '2027-02-07' });
  await signIn(page, ADMIN_EMAIL, { path: `/staff/entities/${company.id}` });
  const turnOn = (name) => page.getByRole('switch', { name }).click();

  await button(page, 'Edit services').click();
  await turnOn(/^Corporation tax/);
  await turnOn(/^VAT/);
  await expect(text(page, 'VAT has no deadlines until its periods are chosen.')).toBeVisible();
  await button(page, 'VAT periods: Not set').click();
  await button(page, 'Quarters to Mar, Jun, Sep and Dec').click();
  await turnOn(/^Payroll Payday/);
  await field(page, 'Accounts Office reference').fill('123PA12345678');
  await button(page, 'Save').click();
  await expect(text(page, 'not a valid Accounts Office reference')).toBeVisible();
  await field(page, 'Accounts Office reference').fill('123pw12345678');
  await lookEveryWay(page, 'services');
  await button(page, 'Save').click();
  await expect(heading(page, 'Will be added (6)')).toBeVisible();
  await expect(heading(page, 'Already added by hand (1)')).toBeVisible();
  await button(page, 'Save changes').click();
  await expect(link(page, /Give employees their P60s by 31 May/)).toBeVisible();
  await expect(link(page, /Submit VAT return by 7 Feb/)).toHaveCount(1);
  await expect(text(page, '123PW12345678')).toBeVisible();

  await button(page, 'Edit details').click();
  await field(page, 'Year end').fill('2026-12-31');
  await button(page, 'Save').click();
  await expect(heading(page, 'Will move (2)')).toBeVisible();
  await expect(text(page, 'was 1 Jan 2028')).toBeVisible();
  await lookEveryWay(page, 'deadline-changes');
  await button(page, 'Back to the form').click();
  await expect(field(page, 'Year end')).toHaveValue('2026-12-31');
  await button(page, 'Save').click();
  await button(page, 'Save changes').click();
  await expect(link(page, /Pay corporation tax by 1 Oct/)).toBeVisible();

  await page.goto('/staff/account');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, client.email, { path: '/dashboard' });
  await link(page, /File company tax return by 31 Mar/).click();
  await expect(text(page, 'due 12 months after the tax period ends on 31 Mar 2026')).toBeVisible();
  await expect(text(page, '£200, rising to £400 after three months')).toBeVisible();
  await heading(page, 'What being late costs').scrollIntoViewIfNeeded();
  await lookEveryWay(page, 'deadline-explained');
});
