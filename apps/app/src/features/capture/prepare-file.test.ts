import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pickFiles, pickPhotos } from '@/platform/pick-files';
import { cachedFiles, photo, picker, sharp } from '@/testing/capture-stand-ins';
import { prepareFiles } from './prepare-file';

const samples = process.env.PORTAL_SAMPLES;
const withSamples = samples ? test : test.skip;
const sample = (name) => readFileSync(join(samples, 'files', name));
const factsOf = ({ bytes }) => sharp(Buffer.from(bytes)).metadata();

async function pick(files, open = pickFiles) {
  picker.willReturn(Object.entries(files).map(([name, bytes]) => ({ name, bytes })));
  const result = await prepareFiles(await open());
  expect(cachedFiles()).toEqual([]);
  return result;
}

test('a cancelled picker gives no files', async () => {
  expect([await pickFiles(), await pickPhotos()]).toEqual([[], []]);
});

test('a PDF passes byte for byte, and each bad file beside it is refused with its cause', async () => {
  const pdf = Buffer.from('From the bank\n%PDF-1.7 and so on');
  const { ready, refused } = await pick({
    'empty.pdf': Buffer.alloc(0),
    'statement.pdf': pdf,
    'words.pdf': Buffer.from('Only words'),
    'cut.jpg': (await photo()).subarray(0, 100),
  });
  expect(ready).toEqual([{ name: 'statement.pdf', mime: 'application/pdf', bytes: new Uint8Array(pdf) }]);
  expect(refused).toEqual([
    { name: 'empty.pdf', problem: 'This file is empty.' },
    { name: 'words.pdf', problem: expect.stringContaining('not a PDF, JPEG or PNG') },
    { name: 'cut.jpg', problem: expect.stringContaining('may be damaged') },
  ]);
});

test('a file over 20 MB is refused without being read, and its copy is deleted', async () => {
  const file = { name: 'big.pdf', sizeBytes: 25 * 1024 * 1024, read: jest.fn(), discard: jest.fn() };
  const { refused } = await prepareFiles([file]);
  expect(refused[0].problem).toBe('This file is 25 MB. The most we can take is 20 MB.');
  expect(file.read).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});

test('a photo held sideways is shrunk by its upright shape, and a small one is not enlarged', async () => {
  const sideways = await sharp(Buffer.from(await photo('red', 4000, 3000)))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { ready } = await pick({ 'a.jpg': sideways, 'b.jpg': await photo('red', 300, 200) }, pickPhotos);
  expect(await Promise.all(ready.map(factsOf))).toMatchObject([
    { width: 1500, height: 2000 },
    { width: 300, height: 200 },
  ]);
});

test('a 200-megapixel photo is refused before it is decoded', async () => {
  const { refused } = await pick({ 'huge.jpg': await photo('white', 16320, 12240) });
  expect(refused[0].problem).toContain('This picture is 200 megapixels');
});

withSamples('a HEIC named .jpg becomes a JPEG, and a PNG named .jpg stays a PNG', async () => {
  const { ready } = await pick({
    'photo.jpg': sample('heic-iphone.heic'),
    'map.jpg': sample('png-alpha-map.png'),
  });
  expect(ready.map(({ name, mime }) => [name, mime])).toEqual([
    ['photo.jpg', 'image/jpeg'],
    ['map.png', 'image/png'],
  ]);
  expect(await Promise.all(ready.map(factsOf))).toMatchObject([
    { format: 'jpeg', height: 2000 },
    { format: 'png' },
  ]);
});
