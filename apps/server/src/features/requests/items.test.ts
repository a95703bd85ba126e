import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { endLongAgo } from '../leavers/testing/end-long-ago';
import { addRequest, uploadToItem } from './testing/asking';
import { openDesk } from './testing/desk';

const inbox = (portal) => portal.deps.db.selectFrom('inboxItems').select(['kind', 'subjectId']).execute();
const of = ({ id }) => ({ params: { documentId: id } });

test('items are sent, returned, sent again and accepted, and the stage and the inbox follow', async () => {
  const { portal, client, request, params, upload, answer, accept, sendBack, states, stage, mailAt } =
    await openDesk();
  await upload();
  await answer(1, { type: 'text', text: '1,200 miles' });
  expect(await stage()).toBe('waiting_for_client');
  expect(await answer(2, { type: 'not_applicable' })).toMatchObject({
    status: 'in_review',
    toReviewCount: 3,
  });
  expect(await stage()).toBe('in_progress');
  expect(await inbox(portal)).toEqual([{ kind: 'answer', subjectId: request.id }]);

  await accept(1, 2);
  await sendBack(0, 'March is missing');
  expect(await stage()).toBe('waiting_for_client');
  expect(await inbox(portal)).toEqual([]);
  const told = (await mailAt('2027-01-15T10:11Z')).find(({ subject }) =>
    subject.startsWith('Please look again'),
  );
  expect(told.text).toContain('- Bank statements\nhttp');
  expect(told.text).not.toContain('March is missing');
  expect((await client.call('getRequest', { params })).items[0]).toMatchObject({
    state: 'returned',
    returnReason: 'March is missing',
  });

  await upload();
  expect(await states()).toEqual(['sent', 'accepted', 'accepted']);
  const done = await accept(0);
  expect(done.status).toBe('complete');
  expect(done.items[0]).toMatchObject({
    returnReason: null,
    documents: [{ isReturned: true }, { isReturned: false }],
  });
  expect(await stage()).toBe('in_progress');
  expect((await client.call('listMyRequests')).items).toEqual([]);
});

test('January’s upload for a tax return lands under the right person, category and the year being filed', async () => {
  const { portal, person, client, entity } = await openDesk();
  const entityId = person.personalEntityId;
  const taxReturn = await portal.addObligation({
    entityId,
    type: 'self_assessment',
    periodLabel: 'Tax return',
    dueDate: '2027-01-31',
  });
  const { items } = await addRequest(portal, taxReturn.id);

  expect(await uploadToItem(client, entity.id, items[0].id)).toMatchObject({
    entityId,
    category: 'bank',
    taxYear: '2025-26',
    obligationIds: [taxReturn.id],
  });
});

test('an upload counts once its bytes have arrived, and once only however often the outbox repeats it', async () => {
  const { client, entity, request, states, history, sendBack } = await openDesk();
  const { params } = of({ id: randomUUID() });
  const body = {
    entityId: entity.id,
    title: 'March',
    category: 'bank',
    taxYear: '2026-27',
    requestItemId: request.items[0].id,
  };
  const bytes = samplePdf();
  await client.call('createDocument', { params, body });
  expect((await states())[0]).toBe('missing');

  await client.call('uploadContent', { params, body: bytes });
  await sendBack(0, 'Blurred');
  await client.call('createDocument', { params, body });
  await client.call('uploadContent', { params, body: bytes });

  expect((await states())[0]).toBe('returned');
  expect((await history()).filter(({ type }) => type === 'uploaded')).toHaveLength(1);
});

test('an upload that was queued offline is still filed after its request has closed', async () => {
  const { portal, upload, markDone, states, answer, entity } = await openDesk();
  await markDone();
  const document = await upload();

  expect(document).toMatchObject({ uploadState: 'done', entityId: entity.id, category: 'bank' });
  expect((await states())[0]).toBe('missing');
  expect(await inbox(portal)).toEqual([{ kind: 'upload', subjectId: document.id }]);
  await expect(answer(2, { type: 'no' })).rejects.toThrow('is closed');
});

test('naming someone else’s item files the upload as described, and touches nothing of theirs', async () => {
  const { portal, request, read } = await openDesk();
  const stranger = await portal.addClient();
  const before = await read();
  const document = await uploadToItem(
    portal.as(stranger.email),
    stranger.personalEntityId,
    request.items[0].id,
  );

  expect(document).toMatchObject({
    entityId: stranger.personalEntityId,
    taxYear: '2019-20',
    obligationIds: [],
  });
  expect(await read()).toEqual(before);
});

test('a file that is private, or described again as private, never shows in the request', async () => {
  const { admin, client, person, request, read } = await openDesk();
  const before = await read();
  const details = { entityId: request.entityId, title: 'Private', category: 'other', taxYear: '2025-26' };
  const forItem = { ...details, requestItemId: request.items[0].id };
  const ways = [
    [client, [forItem, { ...details, entityId: person.personalEntityId }]],
    [admin, [forItem, { ...details, isFirmOnly: true }]],
    [admin, [{ ...forItem, isFirmOnly: true }]],
  ];
  for (const [api, bodies] of ways) {
    const params = { documentId: randomUUID() };
    for (const body of bodies) await api.call('createDocument', { params, body });
    const { entityId, isFirmOnly = false } = bodies.at(-1);
    expect(await api.call('uploadContent', { params, body: samplePdf() })).toMatchObject({
      entityId,
      isFirmOnly,
    });
    expect(await read()).toEqual(before);
  }
});

test('an item is wanted again when its only file is removed, refiled or hidden, or its answer is taken back', async () => {
  const { admin, client, person, request, upload, answer, states, read, sendBack } = await openDesk();
  const ways = [
    (document) => client.call('removeDocument', of(document)),
    (document) =>
      client.call('updateDocument', {
        ...of(document),
        body: { version: 1, entityId: person.personalEntityId },
      }),
    (document) => admin.call('updateDocument', { ...of(document), body: { version: 1, isFirmOnly: true } }),
  ];
  for (const takeAway of ways) {
    await takeAway(await upload());
    expect((await read()).items[0]).toMatchObject({ state: 'missing', documents: [], sentBy: null });
  }
  await client.call('updateDocument', { ...of(await upload()), body: { version: 1, title: 'Renamed' } });
  expect((await states())[0]).toBe('sent');
  await sendBack(0, 'Wrong account');
  await client.call('removeDocument', of(await upload()));
  await answer(2, { type: 'yes' });
  await client.call('clearRequestAnswer', { params: { itemId: request.items[2].id } });

  expect(await states()).toEqual(['returned', 'missing', 'missing']);
  expect(await read()).toMatchObject({ missingCount: 3, toReviewCount: 0 });
});

test('staff cannot accept what changed after they looked, and a client cannot change what was accepted', async () => {
  const { admin, client, params, upload, answer, accept, states, sendBack } = await openDesk();
  const { id, version } = (await answer(2, { type: 'no' })).items[2];
  await answer(2, { type: 'yes', text: 'In March' });
  await expect(
    admin.call('acceptRequestItems', { params, body: { items: [{ id, version }] } }),
  ).rejects.toThrow('has changed since you saw it');
  await expect(sendBack(1, 'No')).rejects.toThrow('has not sent this');

  const document = await upload();
  await accept(0, 2);
  await answer(2, { type: 'yes', text: 'In March' });
  await expect(answer(2, { type: 'no' })).rejects.toThrow('already been accepted');
  await expect(client.call('removeDocument', of(document))).rejects.toThrow('already opened');
  expect(await states()).toEqual(['accepted', 'missing', 'accepted']);
});

test('an answer must suit its question, and is stored encrypted', async () => {
  const { portal, answer, sendBack } = await openDesk();
  await expect(answer(2, { type: 'text', text: 'Maybe' })).rejects.toThrow('Answer yes or no');
  await expect(answer(1, { type: 'yes' })).rejects.toThrow('not a yes or no');
  await expect(answer(1, { type: 'text', text: '  ' })).rejects.toThrow('Type your answer');

  await answer(1, { type: 'text', text: 'Nine thousand miles' });
  await sendBack(1, 'Surely fewer');
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(/Nine thousand|Surely fewer/);
});

test('what staff send for a client is labelled as theirs, and stays out of the inbox', async () => {
  const { portal, admin, client, params, upload, answer, history } = await openDesk();
  await upload(admin);
  await answer(2, { type: 'no' }, admin);

  const { items } = await client.call('getRequest', { params });
  const byStaff = { state: 'sent', sentBy: { name: 'Test Admin', isStaff: true } };
  expect(items).toMatchObject([{ ...byStaff, documents: [{ isByStaff: true }] }, { sentBy: null }, byStaff]);
  expect((await history()).slice(-2).map(({ summary }) => summary)).toEqual([
    'Test Admin uploaded a document for the client',
    'Test Admin answered for the client',
  ]);
  expect(await inbox(portal)).toEqual([]);
});

test('an answer that staff gave keeps its label when the client adds a file', async () => {
  const { admin, upload, answer, read } = await openDesk();
  await answer(0, { type: 'text', text: 'On its way, they say' }, admin);
  await upload();

  expect((await read()).items[0]).toMatchObject({
    answer: { by: { name: 'Test Admin', isStaff: true } },
    sentBy: { name: 'Dee Rector', isStaff: false },
  });
});

test('a tax return that the engine made files under its own year, and stays when its service is turned off', async () => {
  const { portal, admin, person, client } = await openDesk();
  const params = { entityId: person.personalEntityId };
  async function setServices(services) {
    const { version } = await admin.call('getEntity', { params });
    await admin.call('updateEntity', { params, body: { version, services } });
  }
  await setServices(['self_assessment']);
  const { obligations } = await admin.call('getDashboard', { params });
  const taxReturn = obligations.find(({ rule, dueDate }) => rule === 'sa_return' && dueDate === '2027-01-31');
  const { id, taxYear } = await addRequest(portal, taxReturn.id);
  await setServices([]);

  expect(taxYear).toBe('2025-26');
  expect(await client.call('getRequest', { params: { requestId: id } })).toMatchObject({
    obligationId: taxReturn.id,
  });
});

test('deleting a client’s records takes their requests and the record of chasing too', async () => {
  const { portal, admin, entity, upload, answer } = await openDesk();
  await upload();
  await answer(2, { type: 'no' });
  await endLongAgo(portal, entity.id);
  await admin.call('eraseRecords', { params: { entityId: entity.id } });

  const { requests, requestItems, requestUploads, chasingEvents, inboxItems } = await dumpTables(
    portal.deps.db,
  );
  expect([...requests, ...requestItems, ...requestUploads, ...chasingEvents, ...inboxItems]).toEqual([]);
});

test('a change that waited offline replaces its writer’s own answer, and nobody else’s', async () => {
  const { admin, client, request, answer, read } = await openDesk();
  const late = (seenVersion) => ({ params: { itemId: request.items[2].id }, query: { seenVersion } });
  await client.call('answerRequestItem', { ...late(1), body: { type: 'yes' } });
  await client.call('answerRequestItem', { ...late(1), body: { type: 'no' } });
  const { version } = (await answer(2, { type: 'yes', text: 'By phone: in March' }, admin)).items[2];

  const stale = { code: 'stale' };
  expect(
    await client.refusal('answerRequestItem', { ...late(version - 1), body: { type: 'no' } }),
  ).toMatchObject(stale);
  expect(await client.refusal('clearRequestAnswer', late(version - 1))).toMatchObject(stale);
  expect((await read()).items[2].answer).toMatchObject({ type: 'yes', text: 'By phone: in March' });

  await client.call('answerRequestItem', { ...late(version), body: { type: 'no' } });
  expect((await read()).items[2].answer).toMatchObject({ type: 'no' });
});

test('an acceptance that arrives after the request is withdrawn changes nothing', async () => {
  const { admin, params, answer, accept, states } = await openDesk();
  await answer(2, { type: 'no' });
  await admin.call('withdrawRequest', { params });

  await expect(accept(2)).rejects.toThrow('has been withdrawn');
  expect((await states())[2]).toBe('sent');
});

test('a former director who is made anonymous leaves no name or address in the company’s record of chasing', async () => {
  const { portal, admin, person, entity, history, mailAt } = await openDesk();
  const told = async () => JSON.stringify(await history());
  expect(await told()).toContain(person.email);
  await admin.call('unlinkClient', { params: { entityId: entity.id, userId: person.id } });
  await endLongAgo(portal, person.personalEntityId);
  await admin.call('eraseRecords', { params: { entityId: person.personalEntityId } });
  await mailAt('2032-01-17T10:00Z');

  expect(await told()).toContain('Named: Bank statements');
  expect(await told()).not.toContain(person.email);
  expect(await told()).not.toContain(person.name);
});
