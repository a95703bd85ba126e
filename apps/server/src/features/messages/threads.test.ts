import { randomUUID } from 'node:crypto';
import { MAX_POST_LENGTH } from '@portal/domain';
import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../core/clock';
import { samplePdf } from '../../testing';
import { endLongAgo } from '../leavers/testing/end-long-ago';
import { addPhone, after } from '../notifications/testing/phones';
import { openOffice } from './testing/open-office';
import { postAs, postFileAs, startThreadAs } from './testing/threads';

const unreadOf = async ({ api }) => (await api.call('countUnreadPosts')).count;

async function storedKeys(portal) {
  await portal.catchUp();
  const keys = [];
  for await (const { key } of portal.deps.files.storage.list()) keys.push(key);
  return keys;
}

test('each member has their own unread count, which reading lowers and an older reading cannot raise', async () => {
  const { accountant, director, coDirector, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId, memberIds: [coDirector.id] });
  const second = await postAs(accountant.api, thread, 'Second');
  await postAs(director.api, thread, 'Third');
  expect(await Promise.all([director, coDirector, accountant].map(unreadOf))).toEqual([1, 3, 2]);

  await coDirector.api.call('markThreadRead', { params: thread, body: { postId: second.id } });
  await coDirector.api.call('markThreadRead', { params: thread, body: { postId: thread.threadId } });
  expect(await Promise.all([director, coDirector, accountant].map(unreadOf))).toEqual([1, 1, 2]);
  expect((await coDirector.api.call('listThreads', { query: { only: 'unread' } })).items).toMatchObject([
    { unreadCount: 1, last: { authorName: 'Dana Director', preview: 'Third' } },
  ]);
});

test('a thread, a message and a file that are sent twice arrive once', async () => {
  const { accountant, director, entityId } = await openOffice();
  const thread = { threadId: randomUUID() };
  const bytes = samplePdf('Made-up payslip');
  const file = { ...thread, postId: randomUUID() };
  for (const [name, input] of [
    ['startThread', { params: thread, body: { entityId, subject: 'Pay', text: 'One' } }],
    ['sendPost', { params: { ...thread, postId: randomUUID() }, body: { text: '<b>Two</b> 👍\nŁódź' } }],
    ['sendPostFile', { params: file, query: { name: '../May & June.PNG' }, body: bytes }],
  ]) {
    const [first, again] = await Promise.all([
      director.api.call(name, input),
      director.api.call(name, input),
    ]);
    expect(again).toEqual(first);
  }
  expect((await accountant.api.call('listPosts', { params: thread })).items).toMatchObject([
    { file: { name: '-May & June.pdf', mime: 'application/pdf', sizeBytes: bytes.length } },
    { text: '<b>Two</b> 👍\nŁódź' },
    { text: 'One' },
  ]);
  expect(await accountant.api.call('getPostFile', { params: file })).toEqual(Buffer.from(bytes));
  expect(await unreadOf(accountant)).toBe(3);
});

test('posts and threads page without a gap or a repeat while more arrive', async () => {
  const { director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId, subject: 'A', text: '1' });
  for (const subject of ['B', 'C']) await startThreadAs(director.api, { entityId, subject });
  for (const text of ['2', '3']) await postAs(director.api, thread, text);
  const posts = await director.api.call('listPosts', { params: thread, query: { limit: 2 } });
  const threads = await director.api.call('listThreads', { query: { limit: 2 } });
  await postAs(director.api, thread, '4');

  const olderPosts = await director.api.call('listPosts', {
    params: thread,
    query: { cursor: posts.nextCursor },
  });
  const olderThreads = await director.api.call('listThreads', { query: { cursor: threads.nextCursor } });
  expect([...posts.items, ...olderPosts.items].map(({ text }) => text)).toEqual(['3', '2', '1']);
  expect([...threads.items, ...olderThreads.items].map(({ subject }) => subject)).toEqual(['A', 'C', 'B']);
  expect([olderPosts.nextCursor, olderThreads.nextCursor]).toEqual([null, null]);
});

test('a burst sends one push and one e-mail, which hold nothing of the messages', async () => {
  const { portal, pushed, accountant, director, entityId } = await openOffice();
  await addPhone(portal, director);
  const thread = await startThreadAs(accountant.api, {
    entityId,
    memberIds: [director.id],
    subject: 'zebra',
    text: 'zebra',
  });
  await postFileAs(accountant.api, thread, { name: 'zebra' });
  await after(portal, 10 * SECOND_MS);
  await postAs(accountant.api, thread, 'zebra');
  await after(portal, 10 * SECOND_MS);
  expect(pushed).toMatchObject([{ body: 'You have 3 new messages for Two Directors Ltd.' }]);

  await after(portal, 10 * MINUTE_MS);
  await after(portal, 30 * MINUTE_MS);
  expect(portal.mailbox.unread).toMatchObject([
    {
      subject: '3 new messages for Two Directors Ltd',
      text: expect.stringContaining(`${portal.url}/messages/${thread.threadId}`),
    },
  ]);
  expect(pushed).toHaveLength(1);
  expect(JSON.stringify([portal.mailbox.unread, pushed])).not.toContain('zebra');
});

test('nothing is sent to someone who has read it, or has turned messages off', async () => {
  const { portal, accountant, director, coDirector, entityId } = await openOffice();
  await coDirector.api.call('setNotificationToggle', {
    body: { kind: 'messages', channel: 'email', isOn: false },
  });
  const thread = await startThreadAs(accountant.api, { entityId, memberIds: [director.id, coDirector.id] });
  await director.api.call('markThreadRead', { params: thread, body: { postId: thread.threadId } });
  await after(portal, 10 * MINUTE_MS);
  expect(portal.mailbox.unread).toEqual([]);
});

test('a client’s message reaches whoever is their accountant now, or else the admins', async () => {
  const { portal, admin, director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId });
  const successor = await portal.addStaff();
  await admin.call('assignAccountant', { params: { entityId }, body: { accountantId: successor.id } });
  await postAs(director.api, thread, 'Anyone there?');
  expect(await unreadOf({ api: portal.as(successor.email) })).toBe(1);
  expect(await unreadOf({ api: admin })).toBe(0);
  const mine = async (api) => (await api.call('listThreads', { query: { only: 'mine' } })).items;
  expect(await mine(portal.as(successor.email))).toMatchObject([{ id: thread.threadId }]);
  expect(await mine(admin)).toEqual([]);

  await startThreadAs(director.api, { entityId: director.personalEntityId });
  expect(await unreadOf({ api: admin })).toBe(1);
});

test('only its writer can remove a post, which takes its file and cannot be undone by a late repeat', async () => {
  const { portal, accountant, director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId });
  const params = { ...thread, postId: (await postFileAs(director.api, thread)).id };
  expect(await storedKeys(portal)).toHaveLength(1);
  expect((await accountant.api.refusal('removePost', { params })).status).toBe(403);

  await director.api.call('removePost', { params });
  const repeat = await director.api.call('sendPostFile', {
    params,
    query: { name: 'x' },
    body: samplePdf('x'),
  });
  expect(repeat).toMatchObject({ isRemoved: true, file: null, text: '' });
  expect((await accountant.api.refusal('getPostFile', { params })).status).toBe(404);
  expect(await unreadOf(accountant)).toBe(1);
  expect(await storedKeys(portal)).toEqual([]);
});

test('bad input is refused with its cause, and leaves nothing behind', async () => {
  const { portal, accountant, director, entityId } = await openOffice();
  const stranger = await portal.addClient();
  const start = ({ api }, details) =>
    api.refusal('startThread', {
      params: { threadId: randomUUID() },
      body: { entityId, subject: 'A', text: 'B', ...details },
    });
  expect((await start(accountant, {})).fields).toEqual({
    memberIds: 'Choose at least one client to write to.',
  });
  expect((await start(accountant, { memberIds: [stranger.id] })).message).toContain('not linked');
  expect((await start(director, { memberIds: [stranger.id] })).message).toContain('not linked');
  expect((await start(director, { isInternal: true })).status).toBe(403);
  expect((await start(director, { text: ' \n ' })).fields).toEqual({ text: 'Write a message.' });
  expect((await start(director, { text: 'x'.repeat(MAX_POST_LENGTH + 1) })).fields.text).toContain('10,000');
  expect((await accountant.api.call('listThreads')).items).toEqual([]);

  const thread = await startThreadAs(director.api, { entityId });
  await expect(postFileAs(director.api, thread, { body: Buffer.from('<html>') })).rejects.toThrow(
    'not a PDF',
  );
  expect((await director.api.call('listPosts', { params: thread })).items).toHaveLength(1);
  expect(await storedKeys(portal)).toEqual([]);
});

test('a thread belongs to an obligation of its own entity only', async () => {
  const { portal, director, entityId } = await openOffice();
  const own = await portal.addObligation({ entityId });
  const other = await portal.addObligation({ entityId: director.personalEntityId });
  const { threadId } = await startThreadAs(director.api, { entityId, obligationId: own.id });
  await startThreadAs(director.api, { entityId, obligationId: other.id });

  const about = async ({ id }) =>
    (await director.api.call('listThreads', { query: { obligationId: id } })).items;
  expect(await about(own)).toMatchObject([{ id: threadId }]);
  expect(await about(other)).toEqual([]);
});

test('an ended engagement’s threads are read-only and send nothing, and go with its records', async () => {
  const { portal, admin, accountant, director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId });
  await postFileAs(accountant.api, thread);
  await postAs(director.api, thread, 'Thanks');
  await endLongAgo(portal, entityId);
  await after(portal, 10 * MINUTE_MS);

  expect(portal.mailbox.unread.filter(({ subject }) => subject.includes('message'))).toEqual([]);
  expect(await director.api.call('getThread', { params: thread })).toMatchObject({ isClosed: true });
  await expect(postAs(director.api, thread, 'More')).rejects.toThrow('has ended');
  await expect(startThreadAs(director.api, { entityId })).rejects.toThrow('has ended');

  await admin.call('eraseRecords', { params: { entityId } });
  expect((await admin.call('listThreads')).items).toEqual([]);
  expect(await admin.call('countInbox')).toEqual({ mine: 0, everyone: 0 });
  expect(await unreadOf(accountant)).toBe(0);
  expect(await storedKeys(portal)).toEqual([]);
});
