import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { filing, of, sha256 } from './testing/filing';
import { difference } from './testing/pixels';

const samples = process.env.PORTAL_SAMPLES;
const read = (name) => readFileSync(join(samples, 'files', name));
const MIMES = { pdf: 'application/pdf', jpg: 'image/jpeg', png: 'image/png' };

function displayedShape(sample) {
  const [width, height] = sample.pages
    ? sample.displayed_page_sizes_pt.split(';')[0].split('x')
    : [sample.displayed_width, sample.displayed_height];
  return width / height;
}

describe.skipIf(!samples)('real files', () => {
  test('each comes back byte for byte, with a thumbnail of its shape or a lock', async () => {
    const { portal, client, upload } = await filing();
    const manifest = Papa.parse(read('manifest.csv').toString(), { header: true, skipEmptyLines: true }).data;
    const accepted = manifest.filter(({ file }) => !file.endsWith('.heic'));
    expect(accepted.length).toBeGreaterThan(25);

    for (const sample of accepted) {
      const { file } = sample;
      const { id, mime } = await upload(read(file));
      expect(mime, file).toBe(MIMES[file.slice(-3)]);
      expect(sha256(await client.call('getContent', of({ id }))), file).toBe(sample.sha256);
      await portal.catchUp();
      const document = await client.call('getDocument', of({ id }));
      if (sample.needs_password === 'yes') {
        expect(document.thumbnail, file).toBe('locked');
        continue;
      }
      expect(document, file).toMatchObject({ thumbnail: 'ready', pageCount: Number(sample.pages || 1) });
      const thumbnail = sharp(await client.call('getThumbnail', of({ id })));
      const { width, height } = await thumbnail.metadata();
      expect(width / height, file).toBeCloseTo(displayedShape(sample), 1);
      expect((await thumbnail.stats()).channels[0].min, `${file} is not blank`).toBeLessThan(245);
    }
  });

  test('the eight orientations show the same upright scene', async () => {
    const { client, upload } = await filing();
    const upright = read('jpeg-orientation-1.jpg');
    expect(await difference(read('jpeg-orientation-2.jpg'), upright)).toBeGreaterThan(15);
    for (let orientation = 1; orientation <= 8; orientation++) {
      const thumbnail = await client.call(
        'getThumbnail',
        of(await upload(read(`jpeg-orientation-${orientation}.jpg`))),
      );
      expect(await difference(thumbnail, upright), `orientation ${orientation}`).toBeLessThan(5);
    }
  });

  test('an iPhone’s HEIC that claims to be a JPEG is refused as what it is', async () => {
    const { client, start } = await filing();
    const input = { ...of(await start({ title: 'photo.jpg' })), body: read('heic-iphone.heic') };
    expect(await client.with({ 'content-type': 'image/jpeg' }).refusal('uploadContent', input)).toMatchObject(
      { status: 415, message: expect.stringContaining('HEIC') },
    );
  });
});
