import { concatTransformationMatrix, drawObject, PDFDocument } from '@cantoo/pdf-lib';
import { samplePdf } from '@portal/server/testing';
import Papa from 'papaparse';
import sharp from 'sharp';
import { test as base, sample } from './capture-fixtures';
import { button, expect, field, heading, PHONE, text } from './fixtures';
import { lookEveryWay } from './look';

/** A dark red square in JPEG 2000, which sharp cannot write. */
const RED_JPX =
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAIAAAACAAAwcHAAAAAAAPY29scgEAAAAAABAAAACvanAyY/9P/1EALwAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAAAwcBAQcBAQcBAf9SAAwAAAABAQUEBAAB/1wAE0BASEhQSEhQSEhQSEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAKAAB/5PPtAgFh4DfgBACf4CAgICAgICAgICAgICAgP/Z';

/** A black square in JBIG2: a page segment, then one generic region. */
const BLACK_JBIG2 =
  '000000003000010000001300000020000000200000000000000000000000000000012600010000002000000020000000200000000000000000000126a0d5fffffffffffffff8008008';

/** Scans, a photo, and a font whose shapes map to no letters. */
const WITHOUT_TEXT = /^pdf-(scan-|cmyk-image|cropped)/;

const test = base.extend<{ view: (bytes: Uint8Array) => Promise<void> }>({
  view: ({ page, portal, client }, use) =>
    use(async (bytes) => {
      const { id } = await portal.addDocument({ entityId: client.entityId, title: 'Statement', bytes });
      await page.goto(`/documents/${id}`);
    }),
});

const frame = (page) => page.getByRole('document', { name: 'Statement' });
const pageOf = (page, number) => frame(page).locator(`.page[data-page-number="${number}"]`);
const widthOf = async (locator) => (await locator.boundingBox()).width;

/** How many of a page's pixels are clearly not paper. */
function ink(page, number = 1) {
  return pageOf(page, number)
    .locator('canvas')
    .first()
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      const darkCount = data.filter((level, at) => at % 4 === 1 && level < 160).length;
      // A canvas is all black until its paper is drawn.
      return darkCount === data.length / 4 ? 0 : darkCount;
    });
}

/** Drags the mouse along a run of text, and gives what that selects. */
async function selectWords(page) {
  const words = frame(page)
    .locator('.textLayer span:not(.markedContent)')
    .filter({ hasText: /\S{2}/ })
    .first();
  await words.scrollIntoViewIfNeeded();
  await page.evaluate(() => getSelection().removeAllRanges());
  const { x, y, width, height } = await words.boundingBox();
  await page.mouse.move(x + 1, y + height / 2 - 1);
  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + height / 2 + 1, { steps: 3 });
  await page.mouse.up();
  return page.evaluate(() => getSelection().toString());
}

async function pinchApart(page) {
  const { x, y, width, height } = await frame(page).boundingBox();
  const screen = await page.context().newCDPSession(page);
  const fingers = (gap) => [-gap, gap].map((by, id) => ({ id, x: x + width / 2 + by, y: y + height / 2 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(50) });
  for (const gap of [70, 85, 100])
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('every sample PDF is drawn, and its text can be selected', async ({ page, view }) => {
  test.slow();
  const { data } = Papa.parse<Record<string, string>>(sample('manifest.csv').toString(), { header: true });
  const pdfs = data.filter((row) => row.needs_password === 'no');
  expect(pdfs.length).toBeGreaterThan(10);
  for (const { file, pages } of pdfs) {
    await test.step(file, async () => {
      await view(sample(file));
      await expect(text(page, `Page 1 of ${pages}`)).toBeVisible();
      await expect.poll(() => ink(page)).toBeGreaterThan(20);
      // The text is laid out after the ink, and again when the page is fitted, so a drag can come too soon.
      if (!WITHOUT_TEXT.test(file)) await expect.poll(() => selectWords(page), file).toMatch(/\S/);
    });
  }
});

for (const [Filter, bytes, facts] of [
  ['JPXDecode', Buffer.from(RED_JPX, 'base64'), {}],
  ['JBIG2Decode', Buffer.from(BLACK_JBIG2, 'hex'), { ColorSpace: 'DeviceGray', BitsPerComponent: 1 }],
] as const) {
  test(`a scan that needs ${Filter} is drawn`, async ({ page, view }) => {
    const pdf = await PDFDocument.create();
    const sheet = pdf.addPage([200, 200]);
    const image = pdf.context.stream(bytes, { Subtype: 'Image', Width: 32, Height: 32, Filter, ...facts });
    const name = sheet.node.newXObject('Scan', pdf.context.register(image));
    sheet.pushOperators(concatTransformationMatrix(100, 0, 0, 100, 50, 50), drawObject(name));
    await view(await pdf.save());
    await expect.poll(() => ink(page)).toBeGreaterThan(10_000);
  });
}

test('a long PDF draws only the pages near view, with our own fonts, and works by keyboard', async ({
  page,
  portal,
  view,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  await view(samplePdf('Balance brought forward', { pageCount: 300 }));
  await expect.poll(() => selectWords(page)).toContain('brought');
  await frame(page).focus();
  await page.keyboard.press('End');
  await expect(text(page, 'Page 300 of 300')).toBeVisible();
  await expect.poll(() => ink(page, 300)).toBeGreaterThan(20);

  expect(await frame(page).locator('canvas').count()).toBeLessThan(15);
  expect(requested.filter((url) => url.includes('LiberationSans-Regular'))).not.toEqual([]);
  expect(requested.filter((url) => !url.includes(portal.url))).toEqual([]);
});

test.describe('on a touch screen', () => {
  test.use({ viewport: PHONE, hasTouch: true });
  const picture = () =>
    sharp({ create: { width: 1500, height: 1000, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();

  for (const [kind, make, part] of [
    ['PDF', samplePdf, '.page'],
    ['picture', picture, 'img'],
  ] as const) {
    test(`a ${kind} fits the width, and zooms by button and by pinch`, async ({ page, view }) => {
      await view(await make());
      await expect(text(page, /^(Page 1 of 1|Picture)$/)).toBeVisible();
      const room = await frame(page).evaluate((element) => element.clientWidth - 24);
      const zoom = async () => (await widthOf(frame(page).locator(part))) / room;
      await expect.poll(zoom).toBeCloseTo(1, 1);
      await button(page, 'Zoom in').click();
      await expect.poll(zoom).toBeCloseTo(1.5, 1);
      await button(page, '150%. Zoom to fit').click();
      await expect.poll(zoom).toBeCloseTo(1, 1);
      await pinchApart(page);
      await expect.poll(zoom).toBeCloseTo(2, 1);
      await expect(button(page, '200%. Zoom to fit')).toBeVisible();
    });
  }
});

test('a locked PDF asks for its password until it is right', async ({ page, view }) => {
  await view(sample('pdf-password-rc4.pdf'));
  await field(page, 'PDF password').fill('a guess');
  await button(page, 'Open').click();
  await expect(text(page, 'That password didn’t open it')).toBeVisible();
  await field(page, 'PDF password').fill('openpassword');
  await page.keyboard.press('Enter');
  expect(await selectWords(page)).toContain('ipsum');
  expect(await ink(page)).toBeGreaterThan(20);
});

test('a damaged PDF or picture says so', async ({ page, view }) => {
  await view(Buffer.from('%PDF-1.7 and nothing more'));
  await expect(heading(page, 'This PDF can’t be shown')).toBeVisible();
  await view(Buffer.from('\xff\xd8\xff and nothing more', 'latin1'));
  await expect(heading(page, 'This picture can’t be shown')).toBeVisible();
});

test('a viewer that fails to load does not blame the file, and can be retried', async ({ page, view }) => {
  await page.route('**/show-pdf-*', (route) => route.abort(), { times: 1 });
  await view(samplePdf());
  await expect(heading(page, 'The viewer didn’t load')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(text(page, 'Page 1 of 1')).toBeVisible();
});

for (const [name, file, ready] of [
  ['viewer-pdf', 'pdf-google-docs.pdf', 'Page 1 of 1'],
  ['viewer-picture', 'jpeg-orientation-6.jpg', /^Picture$/],
  ['viewer-locked', 'pdf-password-rc4.pdf', 'This PDF needs a password'],
] as const) {
  test(`${name} is accessible`, async ({ page, view }) => {
    await view(sample(file));
    await expect(text(page, ready)).toBeVisible();
    await lookEveryWay(page, name);
  });
}
