import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { filing, of } from './testing/filing';

const NOT_FOUND = { status: 404 };
const FORBIDDEN = { status: 403 };

test('describing again corrects the details until the content comes, and then changes nothing', async () => {
  const { client, director, staff, details, start } = await filing();
  const first = await start();
  expect(await start({ title: 'Fixed', taxYear: '2025-26' }, client, first.id)).toMatchObject({
    title: 'Fixed',
    taxYear: '2025-26',
    storageKey: first.storageKey,
  });
  await client.call('uploadContent', { ...of(first), body: samplePdf() });
  expect(await start({ title: 'Late' }, client, first.id)).toMatchObject({
    title: 'Fixed',
    uploadState: 'done',
  });

  for (const other of [director, staff]) {
    expect(await other.refusal('createDocument', { ...of(first), body: details })).toMatchObject(NOT_FOUND);
    expect(await other.refusal('uploadContent', { ...of(first), body: samplePdf() })).toMatchObject(
      NOT_FOUND,
    );
  }
});

test('a removed document loses its files and its title, and never comes back', async () => {
  const { portal, client, details, upload, list, storedFiles } = await filing();
  const document = await upload(samplePdf(), { title: 'Wrong one' });
  await portal.catchUp();
  await client.call('removeDocument', of(document));
  await portal.catchUp();
  expect([await list(), storedFiles()]).toEqual([[], []]);
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(/wrong one/i);
  expect(await client.refusal('createDocument', { ...of(document), body: details })).toMatchObject(NOT_FOUND);
  expect(await client.refusal('uploadContent', { ...of(document), body: samplePdf() })).toMatchObject(
    NOT_FOUND,
  );
});

test('a client removes only their own, and only until staff have opened it', async () => {
  const { client, director, staff, upload, entity } = await filing();
  const [opened, zipped, glimpsed] = [
    await upload(),
    await upload(samplePdf(), { category: 'bank' }),
    await upload(),
  ];
  expect(await director.refusal('removeDocument', of(opened))).toMatchObject(FORBIDDEN);
  expect(
    await director.refusal('updateDocument', { ...of(opened), body: { version: 1, title: 'Mine' } }),
  ).toMatchObject(FORBIDDEN);

  await staff.call('getContent', of(opened));
  await staff.call('downloadDocuments', { params: { entityId: entity.id }, query: { category: 'bank' } });
  await staff.call('getThumbnail', of(glimpsed));
  await director.call('getContent', of(glimpsed));
  for (const document of [opened, zipped]) {
    expect(await client.call('getDocument', of(document))).toMatchObject({
      isOpenedByStaff: true,
      version: 1,
    });
    expect(await client.refusal('removeDocument', of(document))).toMatchObject({ code: 'conflict' });
  }
  await client.call('removeDocument', of(glimpsed));
  await staff.call('removeDocument', of(opened));
});

test('only staff publish reports or keep a document firm-only', async () => {
  const { client, staff, details, upload, list } = await filing();
  const own = await upload();
  for (const change of [{ category: 'report' }, { isFirmOnly: true }]) {
    const body = { ...details, ...change };
    expect(
      await client.refusal('createDocument', { ...of({ id: crypto.randomUUID() }), body }),
    ).toMatchObject(FORBIDDEN);
    expect(
      await client.refusal('updateDocument', { ...of(own), body: { version: 1, ...change } }),
    ).toMatchObject(FORBIDDEN);
  }
  await staff.call('updateDocument', { ...of(own), body: { version: 1, category: 'report' } });
  expect(await list({ category: 'report' })).toMatchObject([{ id: own.id }]);
  expect(await client.refusal('removeDocument', of(own))).toMatchObject(FORBIDDEN);
});

test('a firm-only document does not exist for clients, even on a dashboard that was just read', async () => {
  const { portal, client, staff, entity, details, upload, list } = await filing();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id });
  const attachedFor = async (api) => {
    const [{ documentIds }] = (await api.call('getDashboard', { params: { entityId: entity.id } }))
      .obligations;
    expect(await api.call('getObligation', { params: { obligationId } })).toMatchObject({ documentIds });
    return documentIds;
  };
  expect(await attachedFor(client)).toEqual([]);
  const document = await upload(samplePdf(), { obligationId });
  expect(await attachedFor(client)).toEqual([document.id]);

  const socket = await listenAs(portal, client);
  await staff.call('updateDocument', { ...of(document), body: { version: 1, isFirmOnly: true } });
  expect(await socket.events()).toContainEqual({ topic: 'documents', entityId: entity.id });
  await staff.call('updateDocument', { ...of(document), body: { version: 2, title: 'Still hidden' } });
  expect(await socket.events()).toEqual([]);

  expect([await attachedFor(staff), await attachedFor(client)]).toEqual([[document.id], []]);
  expect([await list(), await list({ obligationId })]).toEqual([[], []]);
  const params = { documentId: document.id, obligationId };
  const bodies = { createDocument: details, uploadContent: samplePdf(), updateDocument: { version: 3 } };
  for (const name of [
    ...Object.keys(bodies),
    'getDocument',
    'getContent',
    'getThumbnail',
    'removeDocument',
    'attachDocument',
    'detachDocument',
  ]) {
    expect(await client.refusal(name, { params, body: bodies[name] }), name).toMatchObject(NOT_FOUND);
  }
});

test('ID is filed only under Personal, and each view of it by staff is audited', async () => {
  const { portal, client, director, staff, person, entity, details, upload } = await filing();
  const inCompany = { ...of({ id: crypto.randomUUID() }), body: { ...details, category: 'address' } };
  expect((await client.refusal('createDocument', inCompany)).fields).toHaveProperty('entityId');
  const entityId = person.personalEntityId;
  const passport = await upload(samplePdf(), { category: 'id', entityId });
  const receipt = await upload(samplePdf(), { entityId });
  const refiling = { ...of(passport), body: { version: 1, entityId: entity.id } };
  expect((await staff.refusal('updateDocument', refiling)).fields).toHaveProperty('entityId');
  expect(await director.refusal('getThumbnail', of(passport))).toMatchObject(NOT_FOUND);

  await client.call('getContent', of(passport));
  await staff.call('getContent', of(receipt));
  for (const name of ['getContent', 'getContent', 'getThumbnail']) await staff.call(name, of(passport));
  await staff.call('downloadDocuments', { params: { entityId }, query: {} });
  const views = portal.deps.db
    .selectFrom('auditLog')
    .select(['actorId', 'subjectId'])
    .where('action', '=', 'document.viewed');
  expect(await views.execute()).toEqual(
    Array(4).fill({ actorId: (await staff.call('getMe')).id, subjectId: passport.id }),
  );
});

test('refiling needs access to both entities and the latest version, and drops attachments', async () => {
  const { portal, client, director, person, entity, upload, list } = await filing();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id });
  const document = await upload(samplePdf(), { obligationId });
  const refile = (entityId, version = 1) => ({ ...of(document), body: { version, entityId } });
  expect(await client.refusal('updateDocument', refile((await portal.addEntity()).id))).toMatchObject(
    NOT_FOUND,
  );
  expect(await client.refusal('updateDocument', refile(person.personalEntityId, 0))).toMatchObject({
    code: 'stale',
  });

  expect(await client.call('updateDocument', refile(person.personalEntityId))).toMatchObject({
    version: 2,
    obligationIds: [],
    storageKey: document.storageKey,
  });
  expect(await client.call('getContent', of(document))).toEqual(samplePdf());
  expect(await list({}, director)).toEqual([]);
  const params = { documentId: document.id, obligationId };
  expect(await client.refusal('attachDocument', { params })).toMatchObject({ code: 'conflict' });
});

test('attaching is harmless to repeat, and a client detaches only their own', async () => {
  const { portal, client, director, staff, entity, upload, list } = await filing();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id });
  const params = { documentId: (await upload()).id, obligationId };
  for (const api of [director, client]) await api.call('attachDocument', { params });
  expect(await list({ obligationId })).toMatchObject([{ obligationIds: [obligationId] }]);
  expect(await director.refusal('detachDocument', { params })).toMatchObject(FORBIDDEN);
  await client.call('detachDocument', { params });
  expect(await list()).toMatchObject([{ obligationIds: [] }]);

  await staff.call('deleteObligation', { params: { obligationId } });
  expect(await upload(samplePdf(), { obligationId })).toMatchObject({
    uploadState: 'done',
    obligationIds: [],
  });
});

test('a deadline with a document on it is not withdrawn when the one before is reopened', async () => {
  const { portal, staff } = await filing();
  const { id: entityId } = await portal.addEntity({ yearEnd: '2026-03-31', lastAccountsTo: '2025-03-31' });
  const open = async () =>
    (await staff.call('getDashboard', { params: { entityId } })).obligations.filter(({ doneOn }) => !doneOn);
  const mark = ({ id, version }, status) =>
    staff.call('updateObligation', { params: { obligationId: id }, body: { version, status } });
  const done = await mark((await open())[0], 'done');
  const [next] = await open();
  const document = await portal.addDocument({ entityId, obligationId: next.id });
  await mark(done, 'pending');
  expect(await open()).toMatchObject([{ id: done.id }, { id: next.id, documentIds: [document.id] }]);
});

test('lists come newest first, by filter and search, and a new upload shifts no page', async () => {
  const { portal, client, entity, list } = await filing();
  const add = (title, more) => portal.addDocument({ entityId: entity.id, title, ...more });
  await add('Siân’s P60', { category: 'payroll', taxYear: '2025-26' });
  await add('100% wool');
  await add('March statement', { category: 'bank' });
  const titles = async (query) => (await list(query)).map(({ title }) => title);
  expect(await titles({ search: "p60 SIAN'S" })).toEqual(['Siân’s P60']);
  expect(await titles({ search: '%' })).toEqual(['100% wool']);
  expect(await titles({ taxYear: '2026-27' })).toEqual(['March statement', '100% wool']);
  expect(await titles({ taxYear: '2025-26', category: 'bank' })).toEqual([]);

  const params = { entityId: entity.id };
  const { nextCursor } = await client.call('listDocuments', { params, query: { limit: 2 } });
  await add('Newer');
  expect(
    await client.call('listDocuments', { params, query: { limit: 2, cursor: nextCursor } }),
  ).toMatchObject({ items: [{ title: 'Siân’s P60' }], nextCursor: null });
  expect((await client.refusal('listDocuments', { params, query: { cursor: 'x' } })).fields).toHaveProperty(
    'cursor',
  );
});

test('a client’s ID cannot be refiled under someone else’s Personal', async () => {
  const portal = await openPortal();
  const [owner, other] = [await portal.addClient(), await portal.addClient()];
  const passport = await portal.addDocument({
    entityId: owner.personalEntityId,
    ownerId: owner.id,
    category: 'id',
  });
  const body = { version: passport.version, entityId: other.personalEntityId };
  expect(await portal.admin.refusal('updateDocument', { ...of(passport), body })).toMatchObject({
    fields: { entityId: expect.stringContaining('stays under their own Personal') },
  });
  expect(await portal.as(other.email).refusal('getContent', of(passport))).toMatchObject(NOT_FOUND);
});
