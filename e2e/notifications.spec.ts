import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { ADMIN_EMAIL, button, expect, field, goTo, heading, link, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

test('a reminder goes when the admin says, a failure is flagged, and the button opens the right company', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const alder = await portal.addEntity({ name: 'Alder Ltd' });
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  const jo = await portal.addClient({ name: 'Jo Example', entityIds: [alder.id, birch.id] });
  const sam = await portal.addClient({ name: 'Sam Sample', entityIds: [birch.id] });
  await addInvoice(portal, { entityId: birch.id, dueDate: '2027-01-19' });
  portal.mailbox.unknownAddresses.push(sam.email);

  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Edit reminders').click();
  await page.getByRole('switch', { name: '3 days before' }).click();
  await lookEveryWay(page, 'reminder-timing');
  await button(page, 'Save').click();
  await expect(text(page, '30, 7, 3, 1')).toBeVisible();

  portal.clock.set('2027-01-16T09:00Z');
  await portal.catchUp();
  await page.goto('/staff');
  await button(page, '1 message could not be sent').click();
  await lookEveryWay(page, 'failed-messages');
  await link(page, /E-mail to Sam Sample/).click();
  await expect(heading(page, 'Sam Sample')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await text(page, /Check their address/).scrollIntoViewIfNeeded();
  await lookEveryWay(page, 'sent-log');
  await page.goto('/staff');
  await button(page, '1 message could not be sent').click();
  await button(page, 'Dismiss').click();
  await expect(text(page, /could not be sent/)).toHaveCount(0);

  const client = await anotherBrowser();
  await client.setContent((await portal.nextMail(jo.email)).html);
  await client.goto(await link(client, 'Open it').getAttribute('href'));
  await field(client, 'E-mail').fill(jo.email);
  await button(client, 'E-mail me a sign-in link').click();
  await client.goto((await portal.nextMail(jo.email)).link);
  await button(client, 'Sign in').click();
  await expect(heading(client, /INV-0001/)).toBeVisible();
  await expect(button(client, /^Birch Ltd.*Switch company$/)).toBeVisible();

  await goTo(client, 'Settings');
  const invoices = client.getByRole('switch', { name: /^Invoices/ });
  await invoices.click();
  await expect
    .poll(async () => (await portal.as(jo.email).call('getNotificationToggles', {})).items)
    .toContainEqual({ kind: 'invoices', email: false, push: true });
  await expect(invoices).not.toBeChecked();
  await client.getByRole('radio', { name: 'On your phone' }).click();
  await expect(invoices).toBeChecked();
  await lookEveryWay(client, 'notification-toggles');
});
