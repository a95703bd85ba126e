import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../core/clock';
import { ADMIN_EMAIL, samplePdf } from '../../testing';
import { about, diaryWorld } from '../bookings/testing/diary-world';
import { submitId } from '../id-checks/testing/rounds';
import { openBilling, paying } from '../invoices/testing/billing';
import { signing } from '../letters/testing/add-letter';
import { addPhone, after, recordingPusher, tokenOf } from './testing/phones';

/** A company with two directors and an accountant, each with a phone, and a client who was never invited. */
async function open() {
  const pusher = recordingPusher();
  const { portal, issuing } = await openBilling({ pusher });
  const jo = await portal.addClient({ name: 'Jo', email: 'jo@example.test' });
  const sam = await portal.addClient({ name: 'Sam', email: 'sam@example.test' });
  const imported = await portal.addClient({ hasJoined: false });
  const asha = await portal.addStaff({ name: 'Asha', email: 'asha@example.test' });
  const clientIds = [jo.id, sam.id, imported.id];
  const { id: entityId } = await portal.addEntity({ name: 'Alder Ltd', clientIds, accountantId: asha.id });
  const emails = [jo.email, sam.email, asha.email, ADMIN_EMAIL];
  for (const email of emails) await addPhone(portal, { email });

  async function upload({ email }, details = {}) {
    const params = { documentId: randomUUID() };
    const body = { entityId, title: '£500 paper', category: 'receipts', taxYear: '2026-27', ...details };
    await portal.as(email).call('createDocument', { params, body });
    return portal.as(email).call('uploadContent', { params, body: samplePdf(params.documentId) });
  }

  return {
    portal,
    pusher,
    entityId,
    emails,
    jo,
    sam,
    asha,
    upload,
    issue: () => portal.admin.call('issueInvoice', issuing({ entityId })),
    async send(kind, signers) {
      const category = kind === 'approval' ? 'report' : 'letter';
      const { id: documentId } = await upload(asha, { category });
      const body = { kind, documentId, signerIds: signers.map(({ id }) => id) };
      return portal.as(asha.email).call('sendLetter', { params: { letterId: randomUUID() }, body });
    },
    /** Who was told what, once gathering is over. Each e-mail has its push, which opens the same screen. */
    async told() {
      await after(portal, 10 * MINUTE_MS);
      const mails = portal.mailbox.unread.splice(0).filter(({ subject }) => !subject.startsWith('Receipt'));
      const pushes = pusher.pushed.splice(0);
      const buttons = mails.map(({ to, text }) => `${tokenOf(to[0])} ${text.match(/^http\S+$/gm).at(-1)}`);
      expect(pushes.map(({ token, path }) => `${token} ${portal.url}${path}`).sort()).toEqual(buttons.sort());
      expect(JSON.stringify(pushes)).not.toContain('£');
      return mails.map(({ to, subject }) => `${to[0].split('@')[0]}: ${subject}`).sort();
    },
  };
}

test('an invoice goes to the directors, and a payment to the accountant unless they recorded it', async () => {
  const { portal, asha, issue, told } = await open();
  const invoice = await issue();
  expect(await told()).toEqual(['jo: Invoice INV-0001 for Alder Ltd', 'sam: Invoice INV-0001 for Alder Ltd']);
  await portal.as(asha.email).call('recordBankTransfer', paying(invoice, 100));
  expect(await told()).toEqual([]);
  await portal.admin.call('recordBankTransfer', paying(invoice, 200));
  expect(await told()).toEqual(['asha: Payment from Alder Ltd: invoice INV-0001']);
});

test('uploads are gathered, and go to the admins where there is no accountant', async () => {
  const { portal, jo, sam, upload, told } = await open();
  for (const person of [jo, sam, jo]) {
    await upload(person);
    await after(portal, MINUTE_MS);
  }
  await portal.as(jo.email).call('removeDocument', { params: { documentId: (await upload(jo)).id } });
  await upload(jo, { entityId: jo.personalEntityId });
  await upload(sam, { entityId: sam.personalEntityId, category: 'id' });
  expect(await told()).toEqual(['admin: 1 new document from Jo', 'asha: 3 new documents from Alder Ltd']);
  expect(await told()).toEqual([]);
});

test('a report is announced only while clients may see it', async () => {
  const { portal, asha, upload, told } = await open();
  const setFirmOnly = ({ id, version }, isFirmOnly) =>
    portal.admin.call('updateDocument', { params: { documentId: id }, body: { isFirmOnly, version } });
  const draft = await upload(asha, { category: 'report', isFirmOnly: true });
  await setFirmOnly(await upload(asha, { category: 'report' }), true);
  expect(await told()).toEqual([]);
  await setFirmOnly(draft, false);
  expect(await told()).toEqual(['jo: 1 new report for Alder Ltd', 'sam: 1 new report for Alder Ltd']);
});

test('a letter goes to its signers, and their answers to the accountant', async () => {
  const { portal, jo, sam, send, told } = await open();
  const letter = await send('engagement', [jo]);
  const report = await send('approval', [sam]);
  expect(await told()).toEqual([
    'jo: 1 new report for Alder Ltd',
    'jo: Please sign: £500 paper for Alder Ltd',
    'sam: Please approve: £500 paper for Alder Ltd',
  ]);
  await portal.as(jo.email).call('signLetter', signing(letter));
  await portal
    .as(sam.email)
    .call('declineLetter', { params: { letterId: report.id }, body: { reason: 'Why?' } });
  expect(await told()).toEqual([
    'asha: Jo has signed £500 paper',
    'asha: Sam has raised a query on £500 paper',
  ]);
});

test('nobody is asked to approve a report that has since been published again', async () => {
  const { portal, jo, asha, upload, send } = await open();
  await portal.mailbox.whileDown(async () => {
    await send('approval', [jo]);
    await upload(asha, { category: 'report' });
    await portal.catchUp();
  });
  await after(portal, 10 * MINUTE_MS);
  const toJo = portal.mailbox.unread.filter(({ to }) => to[0] === jo.email);
  expect(toJo.map(({ subject }) => subject)).toEqual(['1 new report for Alder Ltd']);
});

test('an ID check is between the person and their accountant', async () => {
  const { portal, jo, told } = await open();
  const first = await submitId(portal, jo);
  expect(await told()).toEqual(['asha: Jo has sent their ID to be checked']);
  await portal.admin.call('rejectIdRound', { params: first.params, body: { reason: 'Blurred' } });
  expect(await told()).toEqual(['jo: We need your ID again']);
  const second = await submitId(portal, jo);
  await told();
  await portal.admin.call('approveIdRound', { params: second.params, body: {} });
  expect(await told()).toEqual(['jo: Your ID is approved']);
});

test('check 1: with every toggle off nothing is sent, and one turned on again brings only its own', async () => {
  const { portal, pusher, emails, jo, asha, upload, issue, send, told } = await open();
  for (const api of emails.map((email) => portal.as(email))) {
    for (const { kind } of (await api.call('getNotificationToggles', {})).items) {
      for (const channel of ['email', 'push'])
        await api.call('setNotificationToggle', { body: { kind, channel, isOn: false } });
    }
  }
  const steps = [
    async () => portal.admin.call('recordBankTransfer', paying(await issue(), 100)),
    () => upload(jo),
    () => upload(asha, { category: 'report' }),
    () => send('approval', [jo]),
  ];
  for (const step of steps) await step();
  const letter = await send('engagement', [jo]);
  const { params } = await submitId(portal, jo);
  expect(await told()).toEqual([]);
  await portal.as(jo.email).call('signLetter', signing(letter));
  await portal.admin.call('approveIdRound', { params, body: {} });
  expect(await told()).toEqual([]);

  await portal
    .as(jo.email)
    .call('setNotificationToggle', { body: { kind: 'invoices', channel: 'push', isOn: true } });
  await issue();
  await upload(asha, { category: 'report' });
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread).toEqual([]);
  expect(pusher.pushed).toMatchObject([
    { token: tokenOf(jo.email), body: 'You have a new invoice for Alder Ltd.' },
  ]);
});

test('a consultation is pushed to the other side, and both are reminded once, an hour before', async () => {
  const pusher = recordingPusher();
  const { portal, jo, sam, accountant, staff, slotsOn, book } = await diaryWorld({}, { pusher });
  for (const person of [jo, sam, accountant]) await addPhone(portal, person);
  await staff.call('setNotificationToggle', { body: { kind: 'bookings', channel: 'email', isOn: false } });
  const take = async (instant) => {
    if (instant) portal.clock.set(instant);
    await portal.catchUp();
    const sent = [...portal.mailbox.unread.splice(0), ...pusher.pushed.splice(0)];
    expect(JSON.stringify(sent)).not.toContain('Selling');
    return sent.map(({ to, token }) => to?.[0] ?? token).sort();
  };
  const [nine, halfPast] = await slotsOn('2027-03-30');
  await book(nine, jo, 'Selling my shares');
  expect(await take()).toEqual([tokenOf(accountant.email), jo.email]);
  const cancelled = await book(halfPast);
  await take();
  await staff.call('cancelBooking', about(cancelled));
  expect(await take()).toEqual([tokenOf(jo.email), jo.email]);

  expect(await take('2027-03-30T06:59Z')).toEqual([]);
  expect(await take('2027-03-30T07:00Z')).toEqual([tokenOf(accountant.email), tokenOf(jo.email), jo.email]);
  expect(await take('2027-03-30T07:45Z')).toEqual([]);
  const { items } = await staff.call('listSentMessages', { params: { userId: jo.id }, query: {} });
  expect(items.filter(({ channel, state }) => channel === 'email' && state === 'sent')).toHaveLength(4);
});
