import { samplePdf } from '@portal/server/testing';
import { submitId } from '../apps/server/src/features/id-checks/testing/rounds';
import { signing } from '../apps/server/src/features/letters/testing/add-letter';
import { button, expect, field, fill, goTo, heading, link, TEST_PASSWORD, test, text } from './fixtures';
import { chooseFile, confirmInvoice, inDialog, setUpFirm } from './staff-steps';

const JO = 'jo@example.test';
const LEE = 'lee@example.test';
const CLIENT_LIST = `Client,Contact,Email,Year End,Accountant
Alder Ltd,Jo Example,${JO},30 June,Lee Leaver
Birch Ltd,Sam Sample,sam@example.test,30 September,Lee Leaver
`;

/** Reading a list and sealing a letter each start a worker. */
const SLOW = { timeout: 60_000 };

async function join(portal, email) {
  const { token } = await portal.nextMail(email);
  await portal.anonymous.call('acceptInvitation', { body: { token, password: TEST_PASSWORD } });
}

test.use({ portalOptions: { empty: true } });

test('journey: an owner’s first week', async ({ page, portal }) => {
  test.slow();
  await page.clock.install({ time: portal.clock.now() });
  const jo = portal.as(JO);

  await test.step('set up the firm, and invite an accountant', async () => {
    await setUpFirm(page, portal);
    await expect(field(page, 'Search by client')).toHaveCount(0);
    await goTo(page, 'People');
    await button(page, 'Invite').click();
    await fill(page, { Name: 'Lee Leaver', 'E-mail': LEE });
    await page.getByRole('radio', { name: 'Accountant' }).click();
    await button(page, 'Send invitation').click();
    await button(page, 'Done').click();
    await join(portal, LEE);
  });

  await test.step('import the client list, and invite everyone on it', async () => {
    await goTo(page, 'Home');
    await link(page, 'Bring in your client list').click();
    await chooseFile(page, 'Clients.csv', Buffer.from(CLIENT_LIST));
    await button(page, 'Import 2 clients').waitFor();
    await button(page, 'Import 2 clients').click(SLOW);
    await expect(text(page, '2 clients imported')).toBeVisible(SLOW);
    await button(page, 'Invite them all').click();
    await button(page, 'Send invitations').click();
    await join(portal, JO);
  });

  await test.step('send an engagement letter, and see it signed', async () => {
    await goTo(page, 'Clients');
    await link(page, /^Alder Ltd/).click();
    await link(page, /^Letters$/).click();
    await button(page, 'Send a letter').click();
    await chooseFile(page, 'Terms.pdf', samplePdf('Our terms of engagement'));
    await expect(text(page, 'Terms.pdf')).toBeVisible();
    await button(page, 'Send').click();
    await expect(text(page, 'Waiting for 1 signature')).toBeVisible(SLOW);
    const { items } = await jo.call('listWaitingLetters', { query: {} });
    await jo.call('signLetter', signing(items[0], { signerName: 'Jo Example' }));
    await expect(button(page, 'Download the signed copy')).toBeVisible(SLOW);
  });

  await test.step('check ID', async () => {
    const { items } = await jo.call('listEntities', { query: {} });
    await submitId(portal, { email: JO, personalEntityId: items.find(({ kind }) => kind === 'personal').id });
    await goTo(page, 'Home');
    await link(page, '1 ID check to review').click();
    await link(page, /Jo Example\s*Submitted/).click();
    await button(page, 'Approve').click();
    await button(page, 'Approve ID').click();
    await expect(heading(page, 'Nothing is waiting')).toBeVisible();
  });

  await test.step('request records, ask for one more, and give longer', async () => {
    await goTo(page, 'Clients');
    await link(page, /^Alder Ltd/).click();
    await button(page, 'Request records').click();
    await inDialog(page, /File annual accounts/).click();
    await button(page, 'Send request').click();
    await link(page, /^Records for .* missing/).click();
    await button(page, 'Ask for more').click();
    await field(page, 'Item 1').fill('The van’s lease');
    await button(page, 'Send request').click();
    await expect(page.getByRole('group', { name: 'The van’s lease' })).toContainText('Missing');
    await button(page, 'Change date').click();
    await field(page, 'Wanted by').fill('2027-03-24');
    await button(page, 'Save').click();
    await expect(text(page, /^24 Mar 2027$/)).toBeVisible();
  });

  await test.step('give the firm’s details, invoice, and record the transfer', async () => {
    await goTo(page, 'Invoices');
    await button(page, 'Add the firm’s details').click();
    await page.getByRole('radio', { name: 'No', exact: true }).click();
    await fill(page, {
      'Legal name': 'Example & Co Ltd',
      Address: '1 Example Street\nExampleton EX1 1AA',
      'Account name': 'Example & Co',
      'Sort code': '00 00 00',
      'Account number': '00012345',
    });
    await button(page, 'Save').click();
    await button(page, 'New invoice').click();
    await inDialog(page, /^Alder Ltd/).click();
    await fill(page, {
      'Description, line 1': 'Annual accounts',
      'Price, line 1': '900',
      'Billing address': '2 Sample Road\nExampleton',
    });
    await button(page, 'Review').click();
    await confirmInvoice(page, 'Issue invoice');
    await button(page, 'Record a transfer').click();
    await button(page, 'Record transfer').click();
    await expect(button(page, 'Reverse the transfer of £900.00')).toBeVisible();
  });

  await test.step('the accountant leaves, and the owner takes their clients', async () => {
    await goTo(page, 'People');
    await page.getByRole('radio', { name: 'Staff' }).click();
    await link(page, /Lee Leaver/).click();
    await button(page, 'Deactivate').click();
    await button(page, /^Who takes over/).click();
    await inDialog(page, /Example Owner/).click();
    await inDialog(page, 'Deactivate').click();
    await expect(text(page, 'Deactivated on 15 Jan 2027')).toBeVisible();
  });

  await test.step('a client leaves, and so does their work', async () => {
    await goTo(page, 'Clients');
    await link(page, /^Birch Ltd/).click();
    await button(page, 'End engagement').click();
    await inDialog(page, 'End engagement').click();
    await expect(text(page, /kept until 15 Jan 2032/)).toBeVisible();
    await goTo(page, 'Home');
    await expect(link(page, 'Alder Ltd').first()).toContainText('With Example Owner');
    await expect(link(page, 'Birch Ltd')).toHaveCount(0);
  });
});
