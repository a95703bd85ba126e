import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { messages } from '../../db/migrations/0019-messages';
import { listenAs } from '../../testing/live-client';
import { filing, of } from '../documents/testing/filing';
import { submitId } from '../id-checks/testing/rounds';
import { of as ofLetter, signingDesk } from '../letters/testing/signing-desk';
import { openOffice } from '../messages/testing/open-office';
import { postAs, startThreadAs } from '../messages/testing/threads';
import { openDesk } from '../requests/testing/desk';

const inboxOf = async (api, query = {}) =>
  (await api.call('listInbox', { query: { view: 'everyone', ...query } })).items;
const dismiss = (api, items) => api.call('dismissInboxItems', { body: { ids: items.map(({ id }) => id) } });

test('a client’s upload waits until staff open it, download it in a ZIP, or it is removed', async () => {
  const { staff, client, person, entity, upload } = await filing();
  const [opened, removed, refiled] = [
    await upload(),
    await upload(),
    await upload(undefined, { title: 'P60' }),
  ];
  await upload(undefined, {}, staff);
  await client.call('getContent', of(opened));
  expect((await inboxOf(staff)).map(({ subjectId }) => subjectId)).toEqual([
    refiled.id,
    removed.id,
    opened.id,
  ]);

  await staff.call('getContent', of(opened));
  await client.call('removeDocument', of(removed));
  const entityId = person.personalEntityId;
  await client.call('updateDocument', { ...of(refiled), body: { entityId, version: refiled.version } });
  await staff.call('downloadDocuments', { params: { entityId: entity.id } });
  expect(await inboxOf(staff)).toMatchObject([
    { kind: 'upload', title: 'P60', entityId, fromName: person.name },
  ]);

  await staff.call('downloadDocuments', { params: { entityId } });
  expect(await inboxOf(staff)).toEqual([]);
});

test('a thread is one item, which a reply clears, but not reading it or a note', async () => {
  const { portal, accountant, director, entityId } = await openOffice();
  const [staffLive, clientLive] = [
    await listenAs(portal, accountant.api),
    await listenAs(portal, director.api),
  ];
  const thread = await startThreadAs(director.api, { entityId, subject: 'Dividends' });
  const last = await postAs(director.api, thread, 'And another thing');
  await accountant.api.call('markThreadRead', { params: thread, body: { postId: last.id } });
  await postAs(accountant.api, thread, 'Ask Sam', true);
  expect(await inboxOf(accountant.api)).toMatchObject([
    { kind: 'message', subjectId: thread.threadId, title: 'Dividends' },
  ]);
  expect(await staffLive.events()).toContainEqual({ topic: 'inbox' });
  expect(await clientLive.events()).not.toContainEqual({ topic: 'inbox' });

  await postAs(accountant.api, thread, 'Here is the answer');
  expect(await inboxOf(accountant.api)).toEqual([]);
});

test('a request’s uploads and answers are one item, until none is left to review', async () => {
  const { admin, request, upload, answer, accept, sendBack } = await openDesk();
  await upload();
  await answer(2, { type: 'yes' });
  await accept(0);
  expect(await inboxOf(admin)).toMatchObject([
    { kind: 'answer', subjectId: request.id, title: 'Records for your VAT return' },
  ]);

  await sendBack(2, 'Which van?');
  expect(await inboxOf(admin)).toEqual([]);
});

test('answers that nobody reviewed come back when their deadline is reopened', async () => {
  const { admin, obligation, request, answer, markDone } = await openDesk();
  const params = { obligationId: obligation.id };
  await answer(2, { type: 'yes' });
  await markDone();

  const { version } = await admin.call('getObligation', { params });
  await admin.call('updateObligation', { params, body: { status: 'pending', version } });
  const { items } = await admin.call('listInbox', { query: { view: 'everyone' } });
  expect(items).toMatchObject([{ kind: 'answer', subjectId: request.id, fromName: 'Dee Rector' }]);
});

test.each([
  ['filed', ({ markDone }) => markDone()],
  [
    'deleted',
    ({ admin, obligation }) => admin.call('deleteObligation', { params: { obligationId: obligation.id } }),
  ],
])('answers that nobody reviewed leave once their deadline is %s', async (_, finish) => {
  const desk = await openDesk();
  await desk.answer(2, { type: 'yes' });
  expect(await inboxOf(desk.admin)).toHaveLength(1);

  await finish(desk);
  expect(await inboxOf(desk.admin)).toEqual([]);
});

test('dismissing what was seen leaves what has come since, and another firm cannot dismiss it', async () => {
  const { portal, accountant, director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId });
  const seen = await inboxOf(accountant.api);
  await postAs(director.api, thread, 'One more question');
  await dismiss(accountant.api, seen);
  const outsider = await portal.addStaff({ firmId: (await portal.addFirm('Another Firm')).id });
  await dismiss(portal.as(outsider.email), await inboxOf(accountant.api));
  expect(await inboxOf(accountant.api)).toHaveLength(1);

  await dismiss(accountant.api, await inboxOf(accountant.api));
  expect(await inboxOf(accountant.api)).toEqual([]);
});

test('a signature does not hide a refusal, and withdrawing a letter clears it', async () => {
  const { staff, ann, bob, sent } = await signingDesk();
  const [letter, other] = [await sent([ann, bob]), await sent([bob], { kind: 'approval' })];
  await bob.decline(letter, 'The fee is wrong');
  await ann.sign(letter);
  await bob.decline(other, 'Not mine');
  await staff.call('withdrawLetter', ofLetter(other));
  expect(await inboxOf(staff, { kind: 'signed' })).toMatchObject([
    { kind: 'signed', fromName: 'Ann', title: letter.title },
    { kind: 'declined', fromName: 'Bob', subjectId: letter.id },
  ]);
  expect(await inboxOf(staff, { kind: 'upload' })).toEqual([]);
});

test('an ID check is for the accountant of the person’s business, and stays until it is decided', async () => {
  const { portal, accountant, director } = await openOffice();
  await submitId(portal, director);
  const items = await inboxOf(accountant.api, { view: 'mine' });
  expect(items).toMatchObject([{ kind: 'idCheck', fromName: 'Dana Director' }]);
  await dismiss(accountant.api, items);
  expect(await inboxOf(accountant.api)).toEqual(items);

  await accountant.api.call('approveIdRound', { params: { roundId: items[0].subjectId }, body: {} });
  expect(await inboxOf(accountant.api)).toEqual([]);
});

test('“mine” is one’s own clients and threads, and for an admin the clients with no accountant', async () => {
  const { portal, admin, accountant, director, entityId } = await openOffice();
  const colleague = await portal.addStaff();
  await startThreadAs(director.api, { entityId, subject: 'Company' });
  const shared = await startThreadAs(director.api, { entityId, subject: 'Payroll' });
  await startThreadAs(director.api, { entityId: director.personalEntityId, subject: 'Personal' });
  await admin.call('addThreadMember', { params: { ...shared, userId: colleague.id } });

  const titles = async (api) => (await inboxOf(api, { view: 'mine' })).map(({ title }) => title);
  expect(await titles(accountant.api)).toEqual(['Payroll', 'Company']);
  expect(await titles(portal.as(colleague.email))).toEqual(['Payroll']);
  expect(await titles(admin)).toEqual(['Personal']);
  expect(await accountant.api.call('countInbox')).toEqual({ mine: 2, everyone: 3 });
});

test('the migration fills the inbox with the uploads and ID that were already waiting', async () => {
  const { portal, staff, person, upload } = await filing();
  await staff.call('getContent', of(await upload()));
  await upload();
  portal.clock.advance(1);
  await submitId(portal, person);
  const expected = (await inboxOf(staff)).map(({ id, ...item }) => item);
  await portal.deps.db.deleteFrom('inboxItems').execute();

  await sql.raw(messages(inject('postgresUrl') ? 'postgres' : 'sqlite').at(-1)).execute(portal.deps.db);
  expect(expected).toHaveLength(2);
  expect(await inboxOf(staff)).toMatchObject(expected);
});
