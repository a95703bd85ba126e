import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../core/clock';
import { addLetter, signing } from '../../letters/testing/add-letter';
import { readByPoppler } from '../../letters/testing/poppler';
import { addPhone, after, recordingPusher } from '../../notifications/testing/phones';
import { openDesk } from '../testing/desk';

const download = ({ admin, obligation }) =>
  admin.call('downloadProofOfChasing', { params: { obligationId: obligation.id } });

test('one sealed PDF lists each request, reminder, failed delivery, upload and approval, after the sent log has gone', async () => {
  const desk = await openDesk();
  const { portal, admin, client, person, entity, obligation, mailAt } = desk;
  await mailAt('2027-01-19T09:00Z');
  portal.mailbox.unknownAddresses.push(person.email);
  await mailAt('2027-01-26T09:00Z');
  portal.mailbox.unknownAddresses.length = 0;
  const { sha256 } = await desk.upload(client, 'Wyciąg 銀行');
  await desk.answer(1, { type: 'text', text: 'A line of the answer\n'.repeat(150) });
  await desk.accept(0, 1);
  await portal.addDocument({ entityId: entity.id, obligationId: obligation.id, title: 'Loose receipt' });
  const letter = await addLetter(portal, {
    entityId: entity.id,
    kind: 'approval',
    obligationId: obligation.id,
    signerIds: [person.id],
  });
  await client.call('signLetter', signing(letter));
  await desk.markDone();
  await admin.call('endEngagement', { params: { entityId: entity.id } });
  await mailAt('2029-06-01T09:00Z');
  expect((await admin.call('listSentMessages', { params: { userId: person.id }, query: {} })).items).toEqual(
    [],
  );

  const summaries = (await desk.history()).map(({ summary }) => summary);
  expect(summaries).toEqual([
    'Test Admin asked for records',
    'Request sent to Dee Rector by e-mail',
    'Reminder sent to Dee Rector by e-mail',
    'Reminder to Dee Rector by e-mail failed: the mail server rejected it',
    'Dee Rector uploaded a document',
    'Dee Rector answered',
    'Test Admin accepted',
    'Dee Rector uploaded a document',
    'Test Admin asked for approval',
    'Dee Rector approved',
    'Test Admin marked the deadline done',
  ]);
  const bytes = await download(desk);
  const pdf = await readByPoppler(bytes);
  const text = pdf.text(1, pdf.pageCount);
  const facts = [
    'Example Widgets Ltd',
    '19 Jan 2027, 09:00:00 GMT',
    `To: ${person.email}`,
    sha256,
    'Wyciąg',
    '銀行',
    'Still not received Did you buy a van?',
  ];
  for (const words of [...summaries, ...facts]) expect(text).toContain(words);
  expect(text.match(/A line of the answer/g)).toHaveLength(150);
  expect(pdf.signatures()).toEqual([
    expect.stringMatching(/Example & Co.*Total document signed.*Signature is Valid/s),
  ]);

  const altered = Buffer.from(bytes);
  altered[10] ^= 1;
  expect((await readByPoppler(altered)).signatures()).toEqual([expect.stringContaining('Digest Mismatch')]);
});

test('the e-mail that asks for approval is listed too', async () => {
  const { portal, admin, person, entity, obligation, history } = await openDesk();
  const report = await portal.addDocument({ entityId: entity.id, category: 'report' });
  portal.mailbox.unknownAddresses.push(person.email);
  await admin.call('sendLetter', {
    params: { letterId: randomUUID() },
    body: { kind: 'approval', documentId: report.id, obligationId: obligation.id, signerIds: [person.id] },
  });
  await portal.catchUp();

  expect((await history()).filter(({ isFailure }) => isFailure)).toMatchObject([{ type: 'approval_notice' }]);
});

test('a push that its receipt shows to have failed is listed as failed, not as sent', async () => {
  const pusher = recordingPusher();
  pusher.receipts = async (ids) =>
    new Map(ids.map((id) => [id, { status: 'gone', reason: 'DeviceNotRegistered' }]));
  const { portal, person, mailAt, history } = await openDesk({ pusher });
  await addPhone(portal, person);
  await mailAt('2027-01-19T09:00Z');
  await after(portal, 16 * MINUTE_MS);

  expect((await history()).filter(({ summary }) => summary.includes('phone'))).toMatchObject([
    { isFailure: true, summary: expect.stringContaining('the app had been removed') },
  ]);
});

test('a reminder about several things is in each one’s proof, which names no other business', async () => {
  const { portal, admin, person, mailAt, history } = await openDesk();
  const other = await portal.addEntity({ name: 'Other Ventures Ltd', clientIds: [person.id] });
  const { id } = await portal.addObligation({ entityId: other.id, dueDate: '2027-01-26' });
  expect(await mailAt('2027-01-19T09:00Z')).toHaveLength(1);

  const { items } = await admin.call('getChasingHistory', { params: { obligationId: id } });
  expect(items).toMatchObject([{ type: 'reminder', details: [`To: ${person.email}`] }]);
  expect((await history()).at(-1).details).toContain('Named: Bank statements');
});
