import { once } from 'node:events';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { MAX_FILE_BYTES } from '@portal/domain';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import { samplePdf } from '../../testing';
import { filing, of, sha256 } from './testing/filing';

const MEGABYTE = 1024 * 1024;
const SOON = { timeout: 20_000 };
const png = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();

test('a document is listed once its content has come, and gives the same bytes back', async () => {
  const { client, director, entity, start, list, storedFiles, portal } = await filing();
  const started = await start();
  const storageKey = `${entity.firmId}/${entity.id}/2026-27/${started.id}`;
  expect(started).toMatchObject({ uploadState: 'queued', mime: null, storageKey });
  expect(await list()).toEqual([]);
  expect(await director.refusal('getDocument', of(started))).toMatchObject({ status: 404 });
  expect(await client.refusal('getContent', of(started))).toMatchObject({ status: 404 });

  const bytes = samplePdf('Hello', { sizeBytes: MAX_FILE_BYTES });
  const done = await client.call('uploadContent', { ...of(started), body: bytes });
  expect(done).toMatchObject({
    uploadState: 'done',
    mime: 'application/pdf',
    sizeBytes: MAX_FILE_BYTES,
    sha256: sha256(bytes),
  });
  expect(storedFiles()).toContain(storageKey);
  await portal.restart();
  expect(await list({}, director)).toMatchObject([{ id: done.id, thumbnail: 'ready', pageCount: 1 }]);
  expect(sha256(await director.call('getContent', of(done)))).toBe(sha256(bytes));
});

test.each([undefined, 'application/json', 'image/jpeg', 'text/plain; charset=utf-16', 'not a type'])(
  'a PNG sent as %s is stored as a PNG',
  async (type) => {
    const { start, openUpload } = await filing();
    const { sending, answer } = await openUpload(await start(), type ? { 'content-type': type } : {});
    sending.end(await png());
    expect(await answer).toMatchObject({ status: 200, mime: 'image/png' });
  },
);

test('a file that will not do is refused with its cause, and the right one can still follow', async () => {
  const { client, start, storedFiles, partialFiles, portal } = await filing();
  const document = await start();
  const refusals = [
    [Buffer.alloc(0), 400, 'This file is empty.'],
    [Buffer.from('<script>'), 415, 'not a PDF, JPEG or PNG'],
    [Buffer.alloc(5 * MEGABYTE, 'MZ'), 415, 'not a PDF, JPEG or PNG'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'HEIC'],
    [samplePdf('Big', { sizeBytes: MAX_FILE_BYTES + 1 }), 413, '20 MB'],
    [samplePdf('Big', { sizeBytes: 25 * MEGABYTE }), 413, 'This file is 25 MB'],
  ];
  for (const [body, status, cause] of refusals) {
    expect(await client.refusal('uploadContent', { ...of(document), body })).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  }
  expect([storedFiles(), partialFiles(), portal.logged]).toEqual([[], [], []]);
  await client.call('uploadContent', { ...of(document), body: samplePdf() });
});

test('too much is refused before it has all been sent, whether declared or counted', async () => {
  const { start, openUpload, partialFiles, storedFiles } = await filing();
  const declared = await openUpload(await start(), { 'content-length': 25 * MEGABYTE });
  declared.sending.flushHeaders();
  expect(await declared.answer).toMatchObject({ status: 413, code: 'too_large' });

  const counted = await openUpload(await start());
  counted.sending.write(samplePdf('Big', { sizeBytes: 21 * MEGABYTE }));
  expect(await counted.answer).toMatchObject({ status: 413, message: expect.stringContaining('over 20 MB') });

  const empty = await openUpload(await start(), { 'transfer-encoding': 'chunked' });
  empty.sending.end();
  expect(await empty.answer).toMatchObject({ status: 400, message: 'This file is empty.' });
  expect([storedFiles(), partialFiles()]).toEqual([[], []]);
});

test('a cut upload leaves nothing, and retries after a cut or a lost reply leave one document', async () => {
  const { portal, client, start, openUpload, list, storedFiles, partialFiles } = await filing();
  const bytes = samplePdf('Statement', { sizeBytes: 2 * MEGABYTE });
  const document = await start();
  const { sending } = await openUpload(document, { 'content-length': bytes.length });
  sending.write(bytes.subarray(0, MEGABYTE));
  await vi.waitFor(() => expect(partialFiles()).toHaveLength(1), SOON);
  sending.destroy();
  await vi.waitFor(() => expect(partialFiles()).toEqual([]), SOON);
  expect([storedFiles(), await list()]).toEqual([[], []]);

  for (let attempt = 0; attempt < 2; attempt++) {
    await start({}, client, document.id);
    await client.call('uploadContent', { ...of(document), body: bytes });
  }
  await portal.catchUp();
  expect(await list()).toMatchObject([{ id: document.id, sha256: sha256(bytes), version: 1 }]);
  expect(storedFiles()).toEqual([document.storageKey, `${document.storageKey}.thumbnail`]);
  expect([partialFiles(), portal.logged]).toEqual([[], []]);
});

test('of uploads at once, those with the first bytes succeed and the others change nothing', async () => {
  const { portal, client, start, list, partialFiles } = await filing();
  const id = crypto.randomUUID();
  await Promise.all([1, 2, 3].map(() => start({}, client, id)));
  const bodies = ['A', 'B', 'A', 'B', 'A', 'B'].map((text) => samplePdf(text, { sizeBytes: 300_000 }));
  const answers = await Promise.all(
    bodies.map((body) => client.send('uploadContent', { ...of({ id }), body })),
  );

  const kept = await client.call('getContent', of({ id }));
  expect(answers.map(({ status }) => status)).toEqual(bodies.map((body) => (body.equals(kept) ? 200 : 409)));
  await portal.catchUp();
  expect([await list(), partialFiles()]).toMatchObject([[{ sha256: sha256(kept) }], []]);
});

test('an upload may take as long as it keeps coming, and is dropped after a minute of silence', async () => {
  const { start, openUpload, partialFiles } = await filing();
  const bytes = samplePdf('Slow', { sizeBytes: 10_000 });
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  const { sending, answer } = await openUpload(await start());
  timers.mockClear();
  sending.write(bytes.subarray(0, 2000));
  await vi.waitFor(() => expect(partialFiles()).toHaveLength(1), SOON);

  const index = timers.mock.calls.findIndex(([, delayMs]) => delayMs === MINUTE_MS);
  const refresh = vi.spyOn(timers.mock.results[index].value, 'refresh');
  sending.write(bytes.subarray(2000, 4000));
  await vi.waitFor(() => expect(refresh).toHaveBeenCalled(), SOON);

  const [expire] = timers.mock.calls[index];
  expire();
  expect(await answer).toMatchObject({ error: { code: 'ECONNRESET' } });
  await vi.waitFor(() => expect(partialFiles()).toEqual([]), SOON);
});

test('a sender that writes everything before it reads still gets its refusal', async () => {
  const { start, openUpload } = await filing();
  const { sending, answer } = await openUpload(await start(), { connection: 'close' });
  sending.once('socket', (socket) => socket.once('connect', () => socket.pause()));
  await once(sending.end(samplePdf('Big', { sizeBytes: 25 * MEGABYTE })), 'finish');
  sending.socket.resume();
  expect(await answer).toMatchObject({ status: 413 });
});

test('access that ends during an upload ends the upload', async () => {
  const { staff, entity, person, start, openUpload, partialFiles, storedFiles } = await filing();
  const { sending, answer } = await openUpload(await start());
  sending.write(samplePdf());
  await vi.waitFor(() => expect(partialFiles()).toHaveLength(1), SOON);
  await staff.call('unlinkClient', { params: { entityId: entity.id, userId: person.id } });
  sending.end();
  expect(await answer).toMatchObject({ status: 404 });
  expect([storedFiles(), partialFiles()]).toEqual([[], []]);
});

test('an upload whose sender is signed out meanwhile is refused', async () => {
  const { portal, person, start, openUpload, partialFiles, storedFiles } = await filing();
  const { sending, answer } = await openUpload(await start());
  sending.write(samplePdf());
  await vi.waitFor(() => expect(partialFiles()).toHaveLength(1), SOON);
  await portal.deps.db.deleteFrom('sessions').where('userId', '=', person.id).execute();
  sending.end();
  expect(await answer).toMatchObject({ status: 401 });
  expect([storedFiles(), partialFiles()]).toEqual([[], []]);
});

test('what a crash left is swept at start, and a document with no content after 30 days', async () => {
  const { portal, client, start, upload, list, pathOf, storedFiles, partialFiles } = await filing();
  const kept = await upload();
  const abandoned = await start();
  await portal.stop();
  const half = join(portal.dataDir, 'incoming', 'half');
  writeFileSync(half, 'half a file');
  if (portal.deps.settings.databaseUrl) {
    // On PostgreSQL it could be another server's upload, until it is too old for that.
    await portal.restart();
    expect(partialFiles()).toHaveLength(1);
    utimesSync(half, 0, new Date(Date.now() - DAY_MS));
  }
  mkdirSync(dirname(pathOf(abandoned)), { recursive: true });
  writeFileSync(pathOf(abandoned), 'renamed, but never committed');

  portal.clock.advance(29 * DAY_MS);
  await portal.restart();
  expect(partialFiles()).toEqual([]);
  await client.call('getDocument', of(abandoned));

  portal.clock.advance(2 * DAY_MS);
  await portal.catchUp();
  expect(await client.refusal('getDocument', of(abandoned))).toMatchObject({ status: 404 });
  expect(storedFiles()).toEqual([kept.storageKey, `${kept.storageKey}.thumbnail`]);

  await start({}, client, abandoned.id);
  await client.call('uploadContent', { ...of(abandoned), body: samplePdf() });
  expect(await list()).toHaveLength(2);
});

test('a report must be a PDF', async () => {
  const { staff, start, upload } = await filing();
  const report = await start({ category: 'report' }, staff);
  expect(await staff.refusal('uploadContent', { ...of(report), body: await png() })).toMatchObject({
    code: 'unsupported_file',
  });
  const picture = await upload(await png());
  const refusal = await staff.refusal('updateDocument', {
    ...of(picture),
    body: { version: 1, category: 'report' },
  });
  expect(refusal.fields).toHaveProperty('category');
});
