import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import contentDisposition from 'content-disposition';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { filesUnder, filing, of, sha256 } from './testing/filing';

test('a title with commas, accents and slashes saves under a sensible name', async () => {
  const { client, upload } = await filing();
  const names = {
    "Siân's P60, 2025/26 – £ copy": "Siân's P60, 2025-26 – £ copy.pdf",
    '../"Łódź"; 100%41 🧾.PDF': '-Łódź-; 100%41 🧾.pdf',
  };
  for (const [title, name] of Object.entries(names)) {
    const { headers } = await client.send('getContent', of(await upload(samplePdf(), { title })));
    expect(headers.get('content-disposition')).toMatch(/^[\x20-\x7e]+$/);
    expect(contentDisposition.parse(headers.get('content-disposition'))).toEqual({
      type: 'attachment',
      parameters: { filename: name },
    });
  }
});

test('a ZIP holds what matches, byte for byte, under names that cannot clash or escape', async () => {
  const { portal, staff, entity } = await filing();
  const titles = ['Till', 'till', 'Till (2)', 'Till', '../../etc/passwd', 'Siân'];
  const bodies = titles.map((_, index) => samplePdf(`File ${index}`, { sizeBytes: 70_000 * index }));
  for (const [index, title] of titles.entries())
    await portal.addDocument({ entityId: entity.id, title, bytes: bodies[index] });
  await portal.addDocument({ entityId: entity.id, taxYear: '2020-21' });

  const zip = (taxYear) =>
    staff.send('downloadDocuments', { params: { entityId: entity.id }, query: { taxYear } });
  const { body, headers } = await zip('2026-27');
  expect(headers.get('content-disposition')).toContain(`${entity.name} 2026-27.zip`);
  const names = ['Till', 'till (2)', 'Till (2) (2)', 'Till (3)', '-..-etc-passwd', 'Siân'];
  expect(Object.entries(unzipSync(body)).map(([name, bytes]) => [name, sha256(bytes)])).toEqual(
    names.map((name, index) => [`2026-27/Receipts/${name}.pdf`, sha256(bodies[index])]),
  );
  expect(unzipSync((await zip('2001-02')).body)).toEqual({});
});

test('no content, title or thumbnail can be read in the data folder', async () => {
  const { portal, client, upload } = await filing();
  const document = await upload(samplePdf('Secret-sums'), { title: 'Secret-title' });
  const thumbnail = await client.call('getThumbnail', of(document));
  const paths = filesUnder(portal.dataDir);
  expect(paths).toContain(`files/${document.storageKey}.thumbnail`);
  for (const path of paths) {
    const stored = readFileSync(join(portal.dataDir, path));
    for (const secret of [
      'Secret-',
      'secret-',
      '%PDF-',
      thumbnail.subarray(0, 12),
      thumbnail.subarray(-24),
    ]) {
      expect(stored.includes(secret), path).toBe(false);
    }
  }
});

test('a stored file that is changed, cut, swapped or missing gives an error and no content', async () => {
  const { portal, client, staff, entity, upload, pathOf } = await filing();
  const bytes = samplePdf('True', { sizeBytes: 200_000 });
  const [other, document] = [await upload(samplePdf('Other')), await upload(bytes)];
  await portal.catchUp();
  const path = pathOf(document);
  const whole = readFileSync(path);
  const flipped = (at) => whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
  const damaged = [0, 40, 250, 70_000, whole.length - 1].map(flipped);
  damaged.push(
    whole.subarray(0, 0),
    whole.subarray(0, 66_000),
    whole.subarray(0, -1),
    readFileSync(pathOf(other)),
  );

  for (const stored of [...damaged, null]) {
    if (stored) writeFileSync(path, stored);
    else rmSync(path);
    expect(await client.refusal('getContent', of(document))).toMatchObject({ status: 500, code: 'internal' });
    await expect(
      staff.call('downloadDocuments', { params: { entityId: entity.id }, query: {} }),
    ).rejects.toThrow();
  }
  expect(portal.logged.join()).toContain(`${document.storageKey} is damaged`);
  copyFileSync(`${pathOf(other)}.thumbnail`, `${path}.thumbnail`);
  expect(await client.refusal('getThumbnail', of(document))).toMatchObject({ status: 500 });

  writeFileSync(path, whole);
  expect(sha256(await client.call('getContent', of(document)))).toBe(sha256(bytes));
});

test('a swapped file does not open even if its checksum is swapped with it', async () => {
  const { portal, client, upload, pathOf } = await filing();
  const [other, document] = [await upload(samplePdf('Other')), await upload(samplePdf('Truth'))];
  await portal.catchUp();
  copyFileSync(pathOf(other), pathOf(document));
  const contentChecksum = sha256(readFileSync(pathOf(other)));
  await portal.deps.db.updateTable('documents').set({ contentChecksum }).execute();
  expect(await client.refusal('getContent', of(document))).toMatchObject({ status: 500 });
});

test('files of sizes around a frame come back whole, also to a reader who dawdles', async () => {
  const { files } = (await filing()).portal.deps;
  for (const size of [1, 65_535, 65_536, 65_537, 131_072, 262_144, 3_000_000]) {
    const place = { storageKey: `sizes/${size}`, recordId: 'record' };
    const bytes = Buffer.alloc(size, `${size}`);
    const file = await files.stage(place, [bytes]);
    await file.publish();
    async function* slowly() {
      for await (const chunk of await files.open(place, file.checksum)) {
        for (let turn = 0; turn < 30; turn++) await new Promise(setImmediate);
        yield chunk;
      }
    }
    expect(sha256(await buffer(slowly()))).toBe(sha256(bytes));
  }
});
