import { cacheHolds } from './device';
import { ADMIN_EMAIL, button, expect, field, fill, goTo, link, PHONE, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

test('staff give an amount, and the client sees how to pay it and says so, with no connection', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const person = await portal.addClient({ name: 'Jo Example' });
  const facts = { vatNumber: '999999973', services: ['vat'], vatPeriod: 'stagger_1' };
  await portal.addEntity({ name: 'Alder Ltd', clientIds: [person.id], ...facts });
  await portal.addObligation({
    entityId: person.personalEntityId,
    type: 'self_assessment',
    dueDate: '2027-01-31',
  });
  const { tasks } = await portal.as(person.email).call('listMyTasks');
  const staff = await anotherBrowser();
  await signIn(staff, ADMIN_EMAIL, { path: `/staff/obligations/${tasks.find(({ payment }) => payment).id}` });
  await button(staff, 'Enter amount').click();
  await fill(staff, { 'Amount (£)': '1.234,50' });
  await button(staff, 'Save and tell the client').click();
  await expect(text(staff, 'Use a full stop for decimals')).toBeVisible();
  await field(staff, 'Amount (£)').fill('£1,234.50');
  await button(staff, 'Save and tell the client').click();
  await expect(text(staff, '£1,234.50')).toBeVisible();

  await page.setViewportSize(PHONE);
  await signIn(page, person.email);
  await goTo(page, 'Everything due');
  await expect(link(page, /File personal tax return/)).toBeVisible();
  await lookEveryWay(page, 'everything-due');
  await link(page, /Pay VAT.*Alder Ltd.*Pay by 3 Feb to be safe.*£1,234.50/).click();
  await expect(page.getByTestId('copy-text')).toHaveText('999999973');
  await lookEveryWay(page, 'tax-payment');

  await cacheHolds(page, '999999973');
  await page.context().setOffline(true);
  await button(page, 'I have paid').click();
  await expect(text(page, /you said that this was paid/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(staff, /On 15 Jan the client said that this was paid/)).toBeVisible();
  await lookEveryWay(staff, 'tax-payment-staff');
});
