import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../core/clock';
import { enqueue } from '../../core/jobs';
import { mailJob } from '../../core/mail';
import { transact } from '../../core/transaction';
import { sampleLogo } from '../firm/testing/firm-details';
import { openBilling, paying } from '../invoices/testing/billing';
import { after } from './testing/phones';

const logOf = async ({ admin }, { id }, query = {}) =>
  admin.call('listSentMessages', { params: { userId: id }, query });

test('check 2: a rejected address fails at once and is flagged, and the others are still mailed', async () => {
  const { portal, admin, person, entityId, issuing } = await openBilling();
  const gone = await portal.addClient({ entityIds: [entityId] });
  portal.mailbox.unknownAddresses.push(gone.email, 'typo@example.test');
  const invoice = await admin.call('issueInvoice', issuing());
  await portal.catchUp();
  await admin.call('recordBankTransfer', paying(invoice, 100));
  await admin.call('invitePerson', { body: { name: 'Ty Po', email: 'typo@example.test', role: 'client' } });
  await portal.catchUp();
  portal.mailbox.unknownAddresses.length = 0;
  await after(portal, HOUR_MS);

  expect(portal.mailbox.unread.map(({ to }) => to)).toEqual([[person.email], [person.email]]);
  const titles = ['Receipt for £1.00: invoice INV-0001', 'Invoice INV-0001 for Łódź Café Ltd'];
  const first = await logOf(portal, person, { limit: 1 });
  const rest = await logOf(portal, person, { cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject(titles.map((title) => ({ title, state: 'sent' })));

  const failed = await admin.call('listFailedMessages', {});
  expect(failed.items.map(({ userName }) => userName).sort()).toEqual([gone.name, gone.name, 'Ty Po']);
  await admin.call('dismissFailedMessages', { body: { ids: failed.items.map(({ id }) => id) } });
  expect(await admin.call('listFailedMessages', {})).toEqual({ total: 0, items: [] });
  expect((await logOf(portal, gone)).items).toMatchObject(
    titles.map((title) => ({ title, state: 'failed', problem: 'mail_rejected' })),
  );
});

test('check 2: while the mail server is down the gaps grow, and a restart loses nothing', async () => {
  const { portal, admin, person, issuing } = await openBilling();
  await portal.mailbox.whileDown(async () => {
    await admin.call('issueInvoice', issuing());
    for (const seconds of [0, 5, 9, 1, 19]) await after(portal, seconds * SECOND_MS);
    await portal.restart();
  });
  expect(portal.logged.filter((line) => line.includes('could not be sent'))).toHaveLength(3);
  await after(portal, SECOND_MS);
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread).toMatchObject([{ to: [person.email] }]);
  expect((await logOf(portal, person)).items).toMatchObject([{ state: 'sent', problem: null }]);
});

test('a receipt that was held up does not reach a director who has been unlinked since', async () => {
  const { portal, admin, person, entityId, add } = await openBilling();
  const former = await portal.addClient({ entityIds: [entityId] });
  await portal.mailbox.whileDown(async () => {
    await admin.call('recordBankTransfer', paying(await add(), 100));
    await portal.catchUp();
  });
  await admin.call('unlinkClient', { params: { entityId, userId: former.id } });
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread.map(({ to }) => to)).toEqual([[person.email]]);
  expect((await logOf(portal, former)).items).toEqual([]);
});

test('mail that was held up does not reach staff who have left since, or an address that was corrected', async () => {
  const { portal, admin } = await openBilling();
  const successor = await portal.addStaff();
  const invite = async (email, role) =>
    (await admin.call('invitePerson', { body: { name: 'Jo', email, role } })).person.id;
  await portal.mailbox.whileDown(async () => {
    const leaver = { userId: await invite('leaver@example.test', 'accountant') };
    const mistyped = { userId: await invite('stranger@example.test', 'client') };
    await portal.catchUp();
    await admin.call('deactivateStaff', { params: leaver, body: { successorId: successor.id } });
    await admin.call('updatePerson', { params: mistyped, body: { email: 'jo@example.test' } });
    await admin.call('renewInvitation', { params: mistyped });
    await portal.catchUp();
  });
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread.map(({ to }) => to)).toEqual([['jo@example.test']]);
});

test('what never gets through is given up and flagged', async () => {
  const { portal, admin, issuing } = await openBilling();
  await portal.mailbox.whileDown(async () => {
    await admin.call(
      'recordBankTransfer',
      paying(await admin.call('issueInvoice', issuing({ dueDate: '2027-06-01' })), 100),
    );
    await portal.catchUp();
    await after(portal, 7 * DAY_MS);
  });
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread).toEqual([]);
  expect((await admin.call('listFailedMessages', {})).items).toMatchObject([
    { problem: 'unreachable' },
    { problem: 'unreachable' },
  ]);
});

test('check 4: mail carries the logo, the accent colour and a text part, and users’ text stays text', async () => {
  const { portal, admin, draft, issuing } = await openBilling();
  await admin.call('uploadFirmLogo', { body: await sampleLogo() });
  await portal.deps.db.updateTable('firms').set({ accent: '#6B2145' }).execute();
  const name = '<a href="https://evil.test">王</a>\r\nBcc: x@evil.test';
  const client = await portal.addClient({ name });
  const { id: entityId } = await portal.addEntity({ name, clientIds: [client.id] });
  await admin.call('issueInvoice', issuing({ ...draft, entityId, dueDate: '2027-01-17' }));
  await portal.catchUp();
  await after(portal, DAY_MS);
  await portal.anonymous.call('requestSignInLink', { body: { email: client.email } });
  await portal.catchUp();

  const logo = await admin.call('getFirmLogo', {});
  expect(portal.mailbox.unread).toHaveLength(3);
  for (const mail of portal.mailbox.unread) {
    expect(mail).toMatchObject({
      to: [client.email],
      from: '"Example & Co" <portal@example.test>',
      logo,
      attachments: [],
    });
    expect(mail.html).toContain('<img src=');
    expect(mail.html).toContain('background:#6B2145');
    expect(mail.html).not.toContain('<a href="https://evil');
  }
  const [invoice, reminder] = portal.mailbox.unread;
  expect(invoice.subject).toBe(`Invoice INV-0001 for ${name.replace('\r\n', ' ')}`);
  expect(reminder.text).toContain('Hello <a href="https://evil.test">王</a>');
});

test('a mail job that the last release queued is still sent', async () => {
  const { portal, person } = await openBilling();
  const mail = {
    to: person.email,
    senderName: 'Example & Co',
    subject: 'Hello',
    text: 'Hi',
    html: '<p>Hi</p>',
  };
  await transact(portal.deps, null, (tx) => enqueue(tx, mailJob, mail, HOUR_MS));
  expect(await portal.nextMail(person.email)).toMatchObject({ subject: 'Hello', logo: null });
});
