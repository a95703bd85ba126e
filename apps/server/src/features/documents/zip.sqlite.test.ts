import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { zipOf } from './zip';

test.each([100, 101, 2000])('a ZIP of %i files with long names is as long as it says', async (count) => {
  const files = { open: async () => Readable.from([Buffer.from('four')]) };
  const row = {
    title: '🧾'.repeat(60),
    category: 'address',
    taxYear: '2026-27',
    mime: 'image/png',
    sizeBytes: 4,
    createdAt: '2027-01-15',
  };
  const { bytes, sizeBytes } = await zipOf(files, 'Acme', Array(count).fill(row));
  const zip = await buffer(bytes);
  expect(zip.length).toBe(sizeBytes);
  expect(Object.keys(unzipSync(zip))).toHaveLength(count);
});
