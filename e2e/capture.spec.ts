import { PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { samplePdf } from '@portal/server/testing';
import sharp from 'sharp';
import { sample, test } from './capture-fixtures';
import { button, expect, heading, link, PHONE, text } from './fixtures';
import { lookEveryWay } from './look';

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.PORTAL_CHROMIUM || undefined,
    args: ['--use-fake-device-for-media-stream'],
  },
});

const plain = (background, width, height) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

async function openScanner(page) {
  await button(page, 'Add').click();
  await button(page, /^Scan/).click();
}

async function pick(page, files: Record<string, Buffer>) {
  await button(page, 'Add').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Pick PDF or photo/).click();
  await (await chooser).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: 'image/jpeg' })),
  );
}

/** Sends the form, and gives what reached the server, by title. */
async function send(page, portal, { email, entityId }, count = 1) {
  await button(page, 'Send').click();
  const api = portal.as(email);
  const list = async () => (await api.call('listDocuments', { params: { entityId } })).items;
  await expect.poll(list).toHaveLength(count);
  const arrived = {};
  for (const { id, title } of await list())
    arrived[title] = await api.call('getContent', { params: { documentId: id } });
  return arrived;
}

/** Holds a page of one colour before the camera each time that it is opened. */
async function showToCamera(page, colours: string[]) {
  await page.evaluate((waiting) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 2400 });
      const stream = canvas.captureStream();
      const pen = canvas.getContext('2d');
      pen.fillStyle = waiting.shift();
      pen.fillRect(0, 0, 1800, 2400);
      return stream;
    };
  }, colours);
}

async function pagesOf(bytes: Buffer) {
  const pdf = await PDFDocument.load(bytes);
  return Promise.all(
    pdf.getPages().map(async (page) => {
      const [reference] = page.node.normalizedEntries().XObject.values();
      const picture = sharp(pdf.context.lookup(reference, PDFRawStream).contents);
      const { width, height } = await picture.metadata();
      const { channels } = await picture.stats();
      const colour = channels.map(({ mean }) => (mean > 128 ? 'f' : '0')).join('');
      return { colour: `#${colour}`, width, height, turn: page.getRotation().angle };
    }),
  );
}

test('a receipt is one shutter tap from the form, and the camera is then turned off', async ({
  page,
  portal,
  client,
}) => {
  await page.setViewportSize(PHONE);
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => (globalThis.stream = await open(wanted));
  });
  await openScanner(page);
  await expect(button(page, 'Take photo')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Use 1 page').click();
  expect(await page.evaluate(() => globalThis.stream.active)).toBe(false);

  const [only, ...others] = await pagesOf(Object.values(await send(page, portal, client))[0]);
  expect(others).toEqual([]);
  expect(Math.max(only.width, only.height)).toBe(2000);
});

test('several pages, retaken, turned and reordered, arrive as one PDF', async ({ page, portal, client }) => {
  await showToCamera(page, ['#f00', '#000', '#00f', '#ff0', '#0f0']);
  await openScanner(page);
  await button(page, 'Take photo').click();
  for (const place of ['Page 2 of 2', 'Page 3 of 3', 'Page 4 of 4']) {
    await button(page, 'Add page').click();
    await button(page, 'Take photo').click();
    await expect(text(page, place)).toBeVisible();
  }
  await button(page, 'Remove').click();
  await button(page, 'Move earlier').focus();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await button(page, 'Show page 3').click();
  await button(page, 'Retake').click();
  await button(page, 'Take photo').click();
  await button(page, 'Rotate').click();

  await page.keyboard.press('Escape');
  await expect(text(page, 'Discard 3 pages?')).toBeVisible();
  await button(page, 'Keep scanning').click();
  await button(page, 'Use 3 pages').click();

  const size = { width: 1500, height: 2000 };
  expect(await pagesOf(Object.values(await send(page, portal, client))[0])).toEqual([
    { colour: '#00f', turn: 0, ...size },
    { colour: '#f00', turn: 0, ...size },
    { colour: '#0f0', turn: 90, ...size },
  ]);
});

test('the scanner is accessible, and keeps its pages as the window changes', async ({ page, client: _ }) => {
  await openScanner(page);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await lookEveryWay(page, 'scan-camera');
  await button(page, 'Take photo').click();
  await button(page, 'Add page').click();
  await button(page, 'Take photo').click();
  await button(page, 'Rotate').click();
  await lookEveryWay(page, 'scan-pages');
  await expect(button(page, 'Use 2 pages')).toBeVisible();
});

test('Back asks before it loses a scan', async ({ page, client: _ }) => {
  await link(page, 'Dashboard').click();
  await link(page, 'Documents').click();
  await openScanner(page);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Use 1 page')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(text(page, 'Discard 1 page?')).toBeVisible();
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('it is explained, and the picker still works', async ({ page, context, portal, client }) => {
    await context.grantPermissions([]);
    await openScanner(page);
    await expect(heading(page, 'The camera is not allowed')).toBeVisible();
    await lookEveryWay(page, 'scan-refused');
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Pick a file instead').click();
    await (await chooser).setFiles({ name: 'P60.pdf', mimeType: 'application/pdf', buffer: samplePdf() });
    expect(await send(page, portal, client)).toEqual({ P60: samplePdf() });
  });
});

test('HEIC named .jpg arrives as JPEG, a PNG as PNG, and no location tag goes with them', async ({
  page,
  portal,
  client,
}) => {
  const files = { 'flower.jpg': sample('heic-iphone.heic'), 'harbour.jpg': sample('jpeg-phone-gps.jpg') };
  for (const original of Object.values(files)) expect((await sharp(original).metadata()).exif).toBeDefined();
  await pick(page, { ...files, 'map.jpg': sample('png-alpha-map.png') });
  const { flower, harbour, map } = await send(page, portal, client, 3);

  const facts = await Promise.all([flower, harbour, map].map((bytes) => sharp(bytes).metadata()));
  expect(facts).toMatchObject([
    { format: 'jpeg', width: 1549, height: 2000 },
    { format: 'jpeg', width: 2000, height: 858 },
    { format: 'png', width: 640, height: 682, hasAlpha: true },
  ]);
  expect(facts.flatMap(({ exif, xmp }) => exif ?? xmp ?? [])).toEqual([]);
  expect((await sharp(flower).stats()).entropy).toBeGreaterThan(5);
});

test('photos in all eight orientations arrive upright and unmirrored', async ({ page, portal, client }) => {
  const names = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `jpeg-orientation-${number}.jpg`);
  await pick(page, Object.fromEntries(names.map((name) => [name, sample(name)])));
  const glance = (bytes) => sharp(bytes).resize(30, 20, { fit: 'fill' }).raw().toBuffer();
  const upright = await glance(sample(names[0]));

  for (const [title, bytes] of Object.entries<Buffer>(await send(page, portal, client, 8))) {
    expect(await sharp(bytes).metadata(), title).toMatchObject({ width: 1800, height: 1200 });
    const difference = (await glance(bytes)).reduce(
      (sum, level, at) => sum + Math.abs(level - upright[at]),
      0,
    );
    expect(difference / upright.length, title).toBeLessThan(5);
  }
});

test('each bad file is refused with its cause, and a 50-megapixel photo beside them is shrunk', async ({
  page,
  portal,
  client,
}) => {
  const large = await plain('teal', 8160, 6120);
  await pick(page, {
    'huge.jpg': await plain('white', 16320, 12240),
    'empty.pdf': Buffer.alloc(0),
    'words.pdf': Buffer.from('Only words'),
    'cut.jpg': large.subarray(0, large.length / 2),
    'large.jpg': large,
  });
  for (const problem of [
    /huge.jpg.*is 200 megapixels/,
    /empty.pdf.*is empty/,
    /words.pdf.*not a PDF, JPEG or PNG/,
    /cut.jpg.*may be damaged/,
  ]) {
    await expect(page.getByRole('alert').filter({ hasText: problem })).toBeVisible();
  }
  const arrived = await send(page, portal, client);
  expect(await sharp(arrived.large).metadata()).toMatchObject({ width: 2000, height: 1500 });
});

test('files dragged over the list show where they will go, and are added when dropped', async ({
  page,
  portal,
  client,
}) => {
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    for (const name of ['March.pdf', 'April.pdf']) transfer.items.add(new File([content], name));
    return transfer;
  }, samplePdf().toString());
  const drag = (type) => heading(page, 'Documents').dispatchEvent(type, { dataTransfer });
  const overlay = text(page, /^Drop files.*Alder Ltd/);

  await drag('dragenter');
  await expect(overlay).toBeVisible();
  await drag('dragleave');
  await expect(overlay).toBeHidden();
  await drag('dragenter');
  await drag('drop');
  await expect(overlay).toBeHidden();
  expect(await send(page, portal, client, 2)).toEqual({ March: samplePdf(), April: samplePdf() });
});
