import { samplePdf } from '@portal/server/testing';
import { identityCardPhoto } from '../apps/server/src/demo/paper';
import { submitId } from '../apps/server/src/features/id-checks/testing/rounds';
import { addLetter, signing } from '../apps/server/src/features/letters/testing/add-letter';
import { readDevice } from './device';
import {
  ADMIN_EMAIL,
  button,
  expect,
  field,
  fill,
  goTo,
  heading,
  link,
  PHONE,
  signIn,
  test,
  text,
} from './fixtures';
import { lookEveryWay } from './look';

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.PORTAL_CHROMIUM || undefined,
    args: ['--use-fake-device-for-media-stream'],
  },
});

async function choose(page, slot: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, `Choose file: ${slot}`).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await expect(page.getByRole('group', { name: slot }).getByTestId('slot-preview')).toBeVisible();
}

test('check 12: staff reject an ID check, the client sees why with both slots open, and approval ends onboarding', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  test.slow();
  const client = await portal.addClient({ name: 'Jo Example' });
  await page.setViewportSize(PHONE);
  await signIn(page, client.email);
  await expect(link(page, '0 of 3 steps done')).toBeVisible();
  await link(page, '0 of 3 steps done').click();
  await expect(text(page, 'Waiting for your firm')).toBeVisible();
  await lookEveryWay(page, 'onboarding');
  await link(page, 'Upload photo ID').click();
  await choose(page, 'Photo ID', 'card.jpg', await identityCardPhoto('Jo Example'));
  await expect(button(page, 'Submit for checking')).toBeDisabled();
  await lookEveryWay(page, 'id-check');
  await choose(page, 'Proof of address', 'bill.pdf', samplePdf('Gas bill, 2019'));
  await button(page, 'Submit for checking').click();
  await expect(text(page, 'Your firm is checking these')).toBeVisible();
  expect((await readDevice(page)).fileHashes).toEqual([]);

  const staff = await anotherBrowser();
  await signIn(staff, ADMIN_EMAIL);
  await link(staff, '1 ID check to review').click();
  await link(staff, /Jo Example\s*Submitted/).click();
  await expect(staff.getByRole('group', { name: 'Photo ID' })).toContainText('Picture');
  await expect(staff.getByRole('group', { name: 'Proof of address' })).toContainText('Page 1 of 1');
  await lookEveryWay(staff, 'id-review');
  await button(staff, 'Reject').click();
  await staff.getByRole('radio', { name: 'Proof too old' }).click();
  await button(staff, 'Reject ID').click();
  await expect(heading(staff, 'Nothing is waiting')).toBeVisible();

  await expect(
    page.getByRole('alert').filter({ hasText: 'Your proof of address is too old.' }),
  ).toBeVisible();
  await expect(button(page, /^Take photo/)).toHaveCount(2);
  await lookEveryWay(page, 'id-check-rejected');
  await button(page, 'Use the one I sent before: Photo ID').click();
  await button(page, 'Take photo: Proof of address').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use 1 page').click();
  await button(page, 'Submit for checking').click();

  await link(staff, /Jo Example\s*Submitted/).click();
  await button(staff, 'Approve').click();
  await button(staff, 'Approve ID').click();
  await expect(text(page, 'There is nothing more to send')).toBeVisible();
  await expect(button(page, /^(Take photo|Choose file|Replace|Submit)/)).toHaveCount(0);

  await goTo(page, 'Dashboard');
  await expect(link(page, 'Waiting for your engagement letter')).toBeVisible();
  const letter = await addLetter(portal, { entityId: client.personalEntityId, signerIds: [client.id] });
  await expect(link(page, 'Sign your engagement letter')).toContainText('2 of 3 steps done');
  await portal.as(client.email).call('signLetter', signing(letter));
  await expect(link(page, 'steps done')).toHaveCount(0);
});

test('staff who decide second are told so, and a person’s page keeps the history and the risk record', async ({
  page,
  portal,
}) => {
  const client = await portal.addClient({ name: 'Jo Example' });
  const { params } = await submitId(portal, client);
  const colleague = await portal.addStaff({ name: 'Sam Sample' });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/id-checks' });
  await expect(link(page, 'Jo Example')).toBeVisible();
  await lookEveryWay(page, 'id-queue');
  await link(page, 'Jo Example').click();
  await button(page, 'Approve').click();
  await portal.as(colleague.email).call('rejectIdRound', { params, body: { reason: 'Too dark to read.' } });
  await button(page, 'Approve ID').click();
  await expect(text(page, 'Sam Sample has already rejected this')).toBeVisible();
  await button(page, 'Cancel').click();

  await link(page, 'History').click();
  await button(page, 'Checked elsewhere').click();
  await fill(page, { 'Checked on': '2026-12-01', 'ID expires': '2031-05-04' });
  await button(page, 'Record check').click();
  await button(page, 'Assess risk').click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await field(page, 'Notes').fill('Takes a lot of cash.');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const words of [
    'Checked elsewhere on 1 Dec 2026',
    'Too dark to read.',
    '4 May 2031',
    'Medium',
    'Takes a lot of cash.',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await lookEveryWay(page, 'person-id-check');
});
