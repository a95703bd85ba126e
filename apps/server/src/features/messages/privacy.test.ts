import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../core/clock';
import { samplePdf } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { addPhone, after, tokenOf } from '../notifications/testing/phones';
import { openOffice } from './testing/open-office';
import { postAs, postFileAs, startThreadAs } from './testing/threads';

async function expectShutOut(api, thread, postId) {
  const post = { ...thread, postId };
  const fresh = { ...thread, postId: randomUUID() };
  const missing = await api.refusal('getThread', { params: { threadId: randomUUID() } });
  for (const [name, input] of [
    ['getThread', { params: thread }],
    ['listPosts', { params: thread }],
    ['getPostFile', { params: post }],
    ['removePost', { params: post }],
    ['markThreadRead', { params: thread, body: { postId } }],
    ['sendPost', { params: fresh, body: { text: 'Hello' } }],
    ['sendPostFile', { params: fresh, query: { name: 'x' }, body: samplePdf('x') }],
  ]) {
    expect(await api.refusal(name, input), name).toEqual(missing);
  }
  expect((await api.refusal('getContent', { params: { documentId: postId } })).status).toBe(404);
  expect((await api.refusal('listThreads', { query: { cursor: postId } })).status).toBe(400);
  expect(await api.call('listThreads')).toEqual({ items: [], nextCursor: null });
  expect(await api.call('countUnreadPosts')).toEqual({ count: 0 });
}

test('a co-director cannot read a thread that they are not in, or learn that it is there', async () => {
  const { portal, pushed, admin, accountant, director, coDirector, entityId } = await openOffice();
  const { id: obligationId } = await portal.addObligation({ entityId });
  await portal.addDocument({ entityId });
  for (const person of [director, coDirector]) await addPhone(portal, person);
  const params = { entityId };
  const whatTheySee = async () => [
    await coDirector.api.call('getDashboard', { params }),
    await coDirector.api.call('listDocuments', { params }),
    await coDirector.api.call('getObligation', { params: { obligationId } }),
    await coDirector.api.call('listThreads', { query: { entityId, obligationId } }),
    (await admin.call('downloadDocuments', { params })).length,
    (await admin.call('getHandoverZip', { params })).length,
  ];
  await whatTheySee();
  await portal.catchUp();
  const before = await whatTheySee();
  const [inside, outside] = [await listenAs(portal, director.api), await listenAs(portal, coDirector.api)];

  const thread = await startThreadAs(director.api, { entityId, obligationId });
  const file = await postFileAs(director.api, thread);
  await postAs(accountant.api, thread, 'An answer');
  await after(portal, 10 * MINUTE_MS);

  expect(await inside.events()).toContainEqual({ topic: 'messages' });
  expect(await outside.events()).toEqual([]);
  expect(pushed.map(({ token }) => token)).toEqual([tokenOf(director.email)]);
  expect(portal.mailbox.unread.flatMap(({ to }) => to).sort()).toEqual(
    [accountant.email, director.email].sort(),
  );
  await expectShutOut(coDirector.api, thread, file.id);
  expect(await whatTheySee()).toEqual(before);
  const takeOver = { params: thread, body: { entityId, subject: 'Mine', text: 'Mine' } };
  expect((await coDirector.api.refusal('startThread', takeOver)).status).toBe(404);
});

test.each(['unlinked', 'taken out'])(
  'someone who is %s loses the thread at once, with the mail that was waiting',
  async (how) => {
    const { portal, admin, accountant, director, coDirector, entityId } = await openOffice();
    const thread = await startThreadAs(accountant.api, { entityId, memberIds: [director.id, coDirector.id] });
    const file = await postFileAs(accountant.api, thread);
    expect(await coDirector.api.call('countUnreadPosts')).toEqual({ count: 2 });
    const live = await listenAs(portal, coDirector.api);
    const link = { params: { entityId, userId: coDirector.id } };

    if (how === 'unlinked') await admin.call('unlinkClient', link);
    else await admin.call('removeThreadMember', { params: { ...thread, userId: coDirector.id } });
    expect(await live.events()).not.toEqual([]);
    await postAs(director.api, thread, 'Now that they have gone');
    await after(portal, 10 * MINUTE_MS);

    expect(await live.events()).toEqual([]);
    expect(portal.mailbox.unread.flatMap(({ to }) => to)).not.toContain(coDirector.email);
    await expectShutOut(coDirector.api, thread, file.id);
    await admin.call('linkClient', link);
    await expectShutOut(coDirector.api, thread, file.id);
  },
);

test('an internal note changes nothing that a client in the thread can see', async () => {
  const { portal, pushed, admin, accountant, director, entityId } = await openOffice();
  await addPhone(portal, director);
  const thread = await startThreadAs(director.api, { entityId });
  await startThreadAs(director.api, { entityId, subject: 'A later one' });
  const whatTheySee = async () => [
    await director.api.call('listThreads'),
    await director.api.call('listThreads', { query: { limit: 1 } }),
    await director.api.call('listPosts', { params: thread, query: { limit: 1 } }),
    await director.api.call('countUnreadPosts'),
  ];
  const before = await whatTheySee();
  const live = await listenAs(portal, director.api);

  const note = await postAs(admin, thread, 'Between us', true);
  const file = await postFileAs(admin, thread, { as: 'note' });
  await admin.call('removePost', { params: { ...thread, postId: note.id } });
  const internal = await startThreadAs(admin, { entityId, isInternal: true });
  await after(portal, 10 * MINUTE_MS);

  expect(await whatTheySee()).toEqual(before);
  expect(await live.events()).toEqual([]);
  expect(pushed).toEqual([]);
  expect(portal.mailbox.unread.flatMap(({ to }) => to)).toEqual([accountant.email]);
  for (const [name, input, status] of [
    ['getPostFile', { params: { ...thread, postId: file.id } }, 404],
    ['markThreadRead', { params: thread, body: { postId: file.id } }, 404],
    ['sendPost', { params: { ...thread, postId: file.id }, body: { text: 'Again' } }, 404],
    ['listPosts', { params: thread, query: { cursor: file.id } }, 400],
    ['getThread', { params: internal }, 404],
    ['sendPost', { params: { ...thread, postId: randomUUID() }, body: { text: 'x', isNote: true } }, 403],
  ]) {
    expect((await director.api.refusal(name, input)).status, name).toBe(status);
  }
  expect(
    (await accountant.api.call('listPosts', { params: thread })).items.map(({ isNote }) => isNote),
  ).toEqual([true, true, false]);
  expect(
    await admin.refusal('addThreadMember', { params: { ...internal, userId: director.id } }),
  ).toMatchObject({
    message: expect.stringContaining('staff only'),
  });
});

test('a client who is added later reads the earlier messages, but not the notes', async () => {
  const { accountant, director, coDirector, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, { entityId, text: 'First' });
  await postAs(accountant.api, thread, 'Between us', true);
  await accountant.api.call('addThreadMember', { params: { ...thread, userId: coDirector.id } });

  expect((await coDirector.api.call('listPosts', { params: thread })).items).toMatchObject([
    { text: 'First' },
  ]);
  expect(await coDirector.api.call('countUnreadPosts')).toEqual({ count: 1 });
});

test('subjects, words, file names and files are sealed at rest', async () => {
  const { portal, director, entityId } = await openOffice();
  const thread = await startThreadAs(director.api, {
    entityId,
    subject: 'zebra subject',
    text: 'zebra words',
  });
  await postFileAs(director.api, thread, { name: 'zebra name', body: Buffer.from('%PDF-1.7 zebra file') });

  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toContain('zebra');
  const entries = await readdir(portal.dataDir, { recursive: true, withFileTypes: true });
  const stored = entries.filter((entry) => entry.isFile() && entry.parentPath.endsWith('messages'));
  expect(stored).toHaveLength(1);
  expect((await readFile(join(stored[0].parentPath, stored[0].name))).includes('zebra')).toBe(false);
});
