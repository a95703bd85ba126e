import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { samplePdf } from '../../testing';
import { listenAs } from '../../testing/live-client';
import { ThumbnailDrawer } from './draw-thumbnail';
import { filing, of } from './testing/filing';
import { difference } from './testing/pixels';

const plain = (width, height, background) =>
  sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });

function spyOnDrawing() {
  const draw = vi.spyOn(ThumbnailDrawer.prototype, 'draw');
  onTestFinished(() => draw.mockRestore());
  return draw;
}

/** For each EXIF orientation, how a camera stores an upright scene: mirrored or not, then turned clockwise. */
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

test('a photo’s thumbnail is upright and unmirrored in all eight orientations', async () => {
  const { client, upload } = await filing();
  const corner = { input: await plain(300, 200, 'black').png().toBuffer(), left: 0, top: 0 };
  const upright = await plain(600, 400, 'white').composite([corner]).jpeg().toBuffer();
  for (const [index, [isMirrored, degrees]] of STORED_AS.entries()) {
    const mirrored = await sharp(upright).flop(isMirrored).toBuffer();
    const photo = await sharp(mirrored)
      .rotate(degrees)
      .withMetadata({ orientation: index + 1 })
      .toBuffer();
    const thumbnail = await client.call('getThumbnail', of(await upload(photo)));
    const { format, width, height, exif } = await sharp(thumbnail).metadata();
    expect([format, width, height, exif]).toEqual(['jpeg', 320, 213, undefined]);
    expect(await difference(thumbnail, upright), `orientation ${index + 1}`).toBeLessThan(5);
  }
});

test('what is transparent is shown on white', async () => {
  const { client, upload } = await filing();
  const thumbnail = await client.call(
    'getThumbnail',
    of(await upload(await plain(40, 40, '#0000').png().toBuffer())),
  );
  expect((await sharp(thumbnail).stats()).channels[0].min).toBeGreaterThan(250);
});

test('a PDF that needs a password is locked, and one that only restricts copying is drawn', async () => {
  const { portal, client, upload, list } = await filing();
  const protectedBy = (options) => {
    const pdf = new PdfDocument(options).text('Balance').addPage();
    pdf.end();
    return buffer(pdf);
  };
  const locked = await upload(await protectedBy({ userPassword: 'open' }));
  await upload(await protectedBy({ ownerPassword: 'owner', permissions: { copying: false } }));
  await portal.catchUp();
  expect(await list()).toMatchObject([
    { thumbnail: 'ready', pageCount: 2 },
    { thumbnail: 'locked', pageCount: null },
  ]);
  expect(await client.refusal('getThumbnail', of(locked))).toMatchObject({ status: 404 });
});

test('a file that cannot be drawn is still done, and the next one gets its thumbnail', async () => {
  const { portal, client, upload, list } = await filing();
  spyOnDrawing().mockRejectedValueOnce(new Error('Invalid SOS parameters for sequential JPEG'));
  const photo = await plain(40, 40, 'red').jpeg().toBuffer();
  for (const bytes of [photo, Buffer.from('%PDF-1.4 and no more'), photo.subarray(0, 20)]) {
    const document = await upload(bytes);
    await portal.catchUp();
    expect((await list())[0]).toMatchObject({ id: document.id, uploadState: 'done', thumbnail: 'none' });
    expect(await client.call('getContent', of(document))).toEqual(bytes);
  }
  await client.call('getThumbnail', of(await upload()));
});

test('a 200-megapixel photo is shrunk', async () => {
  const { client, upload } = await filing();
  const document = await upload(
    await plain(16_320, 12_240, 'teal').jpeg({ optimiseCoding: false }).toBuffer(),
  );
  const [thumbnail] = await Promise.all([
    client.call('getThumbnail', of(document)),
    client.call('getHealth'),
  ]);
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 240 });
});

test('a drawing that outlasts its time limit is stopped, and the pool goes on', async () => {
  const { portal, client, upload } = await filing();
  const timeout = vi.spyOn(AbortSignal, 'timeout');
  onTestFinished(() => timeout.mockRestore());
  timeout.mockImplementationOnce(() => {
    const controller = new AbortController();
    setImmediate(() => controller.abort());
    return controller.signal;
  });
  const slow = await upload();
  await portal.catchUp();
  expect(await client.call('getDocument', of(slow))).toMatchObject({ thumbnail: 'none' });
  await client.call('getThumbnail', of(await upload()));
});

test('mail does not wait for a thumbnail, and its readiness is announced', async () => {
  const { portal, client, person, entity, upload } = await filing();
  const socket = await listenAs(portal, client);
  let finish = () => {};
  const drawing = new Promise((resolve) => {
    finish = () => resolve({ jpeg: Buffer.from('picture'), pageCount: 1 });
  });
  spyOnDrawing().mockReturnValueOnce(drawing);
  const document = await upload();
  await portal.anonymous.call('requestSignInLink', { body: { email: person.email } });
  await portal.nextMail(person.email);
  expect(await client.call('getDocument', of(document))).toMatchObject({ thumbnail: 'pending' });

  finish();
  const event = { topic: 'documents', entityId: entity.id };
  expect((await socket.events()).filter(({ topic }) => topic === 'documents')).toEqual([event, event]);
});

test('thumbnails still owed are made after a restart, except for a file that keeps ending the process', async () => {
  const { portal, entity, list } = await filing();
  await portal.addDocument({ entityId: entity.id, bytes: samplePdf('Six', { pageCount: 6 }) });
  const fatal = await portal.addDocument({ entityId: entity.id });
  await portal.deps.db
    .updateTable('documents')
    .set({ thumbnailAttempts: 3 })
    .where('id', '=', fatal.id)
    .execute();
  await portal.restart();
  expect(await list()).toMatchObject([
    { thumbnail: 'none' },
    { thumbnail: 'ready', pageCount: 6, version: 1 },
  ]);
});
