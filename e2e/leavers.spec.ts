import { endLongAgo } from '../apps/server/src/features/leavers/testing/end-long-ago';
import { cacheHolds, readDevice } from './device';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  goTo,
  heading,
  link,
  signIn,
  TEST_PASSWORD,
  test,
  text,
} from './fixtures';
import { lookEveryWay } from './look';
import { inDialog } from './staff-steps';

async function expectWiped(page) {
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await readDevice(page)).names).toEqual([]);
}

test('check 3: an accountant is deactivated, a client leaves and deletes their account, and old records go', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const leaver = await portal.addStaff({ name: 'Lee Leaver' });
  await portal.addStaff({ name: 'Sam Successor' });
  const client = await portal.addClient({ name: 'Jo Example' });
  const company = await portal.addEntity({
    name: 'Alder Ltd',
    clientIds: [client.id],
    accountantId: leaver.id,
  });
  await portal.addObligation({ entityId: company.id });
  await portal.addDocument({ entityId: company.id, title: 'March statement' });
  await endLongAgo(portal, (await portal.addEntity({ name: 'Bygone Ltd' })).id);
  const other = await anotherBrowser();
  await signIn(other, leaver.email, { path: portal.url });
  await cacheHolds(other, 'Lee Leaver');

  await signIn(page, ADMIN_EMAIL, { path: `/staff/people/${leaver.id}` });
  await button(page, 'Deactivate').click();
  await button(page, /^Who takes over/).click();
  await inDialog(page, /Sam Successor/).click();
  await lookEveryWay(page, 'deactivate');
  await inDialog(page, 'Deactivate').click();
  await expect(text(page, '1 client and 0 consultations handed over')).toBeVisible();
  await expectWiped(other);
  await expect(button(page, 'Reactivate')).toBeVisible();
  await lookEveryWay(page, 'deactivated');

  await goTo(page, 'Home');
  await button(page, /due for deletion/).click();
  await lookEveryWay(page, 'retention');
  await button(page, 'Delete the records of Bygone Ltd').click();
  await button(page, 'Delete for good').click();
  await expect(text(page, 'The records of Bygone Ltd are deleted')).toBeVisible();
  await expect(button(page, /due for deletion/)).toBeHidden();

  await goTo(page, 'Clients');
  await link(page, /Alder Ltd/).click();
  await button(page, 'End engagement').click();
  await inDialog(page, 'End engagement').click();
  await expect(text(page, /kept until 15 Jan 2032/)).toBeVisible();
  await lookEveryWay(page, 'engagement-ended');
  const download = page.waitForEvent('download');
  await button(page, 'Handover ZIP').click();
  expect((await download).suggestedFilename()).toBe('Alder Ltd handover.zip');

  await signIn(other, client.email, { path: portal.url });
  await expect(text(other, 'This engagement ended on 15 Jan 2027')).toBeVisible();
  await cacheHolds(other, 'March statement');
  await goTo(other, 'Settings');
  await button(other, 'Delete my account').click();
  await lookEveryWay(other, 'delete-account');
  await button(other, 'Continue').click();
  await field(other, 'Your current password').fill(TEST_PASSWORD);
  await button(other, 'Delete for good').click();
  await expect(text(other, 'Your account has been deleted')).toBeVisible();
  await expectWiped(other);
  await goTo(page, 'Home');
  await expect(button(page, '1 account was deleted')).toBeVisible();
  await page.goto(`/staff/people/${client.id}`);
  await button(page, 'Unlink Jo Example from Alder Ltd').click();
  await inDialog(page, 'Unlink').click();
  await expect(button(page, 'Unlink Jo Example from Alder Ltd')).toBeHidden();
});
