import { companyProfile, REGISTER_KEY } from '@portal/server/testing';
import { ADMIN_EMAIL, button, expect, field, goTo, heading, link, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

const NUMBER = '01234567';

test('a number fills in the company, and its filing at the register is confirmed from Home', async ({
  page,
  portal,
}) => {
  portal.register.companies.set(NUMBER, companyProfile(NUMBER));
  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Connect Companies House').click();
  await field(page, 'API key').fill(REGISTER_KEY);
  await button(page, 'Check and save').click();
  await expect(button(page, 'Replace key')).toBeVisible();

  await goTo(page, 'Clients');
  await button(page, 'Add business').click();
  const number = page.getByLabel('Company number');
  await number.fill('07654321');
  await expect(text(page, 'Companies House has no company with this number')).toBeVisible();
  await number.fill('1234567');
  await expect(field(page, 'Name')).toHaveValue('REGISTERED EXAMPLE LIMITED');
  await lookEveryWay(page, 'company-look-up');
  await page.getByRole('dialog').getByRole('button', { name: 'Add business' }).click();
  await expect(heading(page, 'REGISTERED EXAMPLE LIMITED')).toBeVisible();
  await expect(link(page, 'File annual accounts by 31 Mar Year to 30 Jun 2026')).toBeVisible();

  const accounts = {
    last_accounts: { period_end_on: '2026-06-30' },
    next_accounts: { due_on: '2028-03-31' },
  };
  portal.register.companies.set(NUMBER, companyProfile(NUMBER, { accounts }));
  await portal.catchUp();
  await goTo(page, 'Home');
  await button(page, '1 update from Companies House').click();
  await expect(text(page, 'Accounts made up to 30 Jun 2026 have been filed.')).toBeVisible();
  await lookEveryWay(page, 'register-news');
  await button(page, /^Confirm: /).click();
  await expect(text(page, 'All dealt with')).toBeVisible();
});
