import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { readSettings } from '../apps/server/src/core/settings';
import { of, sha256 } from '../apps/server/src/features/documents/testing/filing';
import { openStorage } from '../apps/server/src/ports/open-storage';
import { MissingFileError } from '../apps/server/src/ports/storage';
import { samplePdf } from '../apps/server/src/testing';
import { temporaryFolder } from '../apps/server/src/testing/vitest';
import { addPeople, eventually, through, timed } from './clients';
import { emptySite, figure, practiceSite } from './harness';
import { linkTo } from './network-link';
import { startS3, WEED } from './s3-server';

const withS3 = test.skipIf(!WEED);

withS3('two servers with no folder in common share a bucket, and outlast its outage', async () => {
  const s3 = await startS3();
  const link = await linkTo(s3.env.PORTAL_S3_ENDPOINT);
  const site = await practiceSite('postgres', {
    ...s3.env,
    PORTAL_S3_ENDPOINT: link.url,
    PORTAL_KEY: 'ab'.repeat(32),
  });
  const { client, entity } = await addPeople(site);
  const [one, two] = await Promise.all([site.serve(), (await emptySite('sqlite', site.env)).serve()]);
  const api = await one.signIn(client.email);
  const elsewhere = through(two, api);
  const details = { entityId: entity.id, title: 'Receipt', category: 'receipts', taxYear: '2026-27' };
  const describe = () => api.call('createDocument', { ...of({ id: randomUUID() }), body: details });

  const [small, large] = [await describe(), await describe()];
  const bytes = samplePdf('Made-up words');
  const padded = Buffer.concat([bytes, randomBytes(19 * 1024 * 1024)]);
  await elsewhere.call('uploadContent', { ...of(small), body: bytes });
  expect((await api.call('getThumbnail', of(small))).subarray(0, 2).toString('hex')).toBe('ffd8');
  const upIn = await timed(() => api.call('uploadContent', { ...of(large), body: padded }));
  await one.kill();
  const downIn = await timed(async () =>
    expect(sha256(await elsewhere.call('getContent', of(large)))).toBe(sha256(padded)),
  );

  const late = await elsewhere.call('createDocument', { ...of({ id: randomUUID() }), body: details });
  const outage = { status: 503, code: 'unavailable', message: expect.stringContaining('its file store') };
  link.set('cut');
  expect(await elsewhere.refusal('getContent', of(small))).toEqual(outage);
  expect(await elsewhere.refusal('uploadContent', { ...of(late), body: bytes })).toEqual(outage);
  link.set('up');
  await elsewhere.call('uploadContent', { ...of(late), body: bytes });
  expect(sha256(await elsewhere.call('getContent', of(late)))).toBe(sha256(bytes));
  expect((await site.run(['verify'])).exitCode).toBe(0);

  await elsewhere.call('removeDocument', of(small));
  await eventually(async () => (await s3.keys()).filter((key) => key.includes(small.storageKey))).toEqual([]);
  expect(await s3.keys()).toContain(`files/${late.storageKey}`);
  expect([existsSync(join(site.dataDir, 'files')), readdirSync(join(site.dataDir, 'incoming'))]).toEqual([
    false,
    [],
  ]);
  figure('S3', `19 MB uploaded through one server in ${upIn}, and read through the other in ${downIn}`);
});

withS3(
  'a bucket keeps the storage port’s promises, and a server refuses one that it cannot use',
  async () => {
    const s3 = await startS3();
    const site = await practiceSite('sqlite');
    const { entity } = await addPeople(site);
    await site.open((make) => make.addDocument({ entityId: entity.id }));
    for (const [changes, words] of [
      [{ PORTAL_S3_SECRET_ACCESS_KEY: 'wrong' }, /signature.*Check the PORTAL_S3_ settings/],
      [{ PORTAL_S3_BUCKET: 'no-such-bucket' }, /“no-such-bucket”.*does not exist/],
      [{}, /The bucket is empty, and the portal’s files are in/],
    ]) {
      const ending = await site.run(['serve', '--port', '0'], { env: { ...s3.env, ...changes } });
      expect(ending).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(words) });
    }

    const storage = await openStorage(readSettings({ data: await temporaryFolder() }, s3.env));
    async function* breaking() {
      yield Buffer.from('half');
      throw new Error('cut off');
    }
    await expect(storage.stage('a/broken', breaking())).rejects.toThrow('cut off');
    const [kept, dropped] = [
      await storage.stage('a/b', [Buffer.from('kept')]),
      await storage.stage('a/b', [Buffer.from('no')]),
    ];
    await expect(buffer(storage.read('a/b'))).rejects.toThrow(MissingFileError);
    await storage.sweep();
    await kept.publish();
    await Promise.all([kept.discard(), dropped.discard(), storage.remove('a/missing')]);

    expect(String(await buffer(storage.read('a/b')))).toBe('kept');
    const listed = [];
    for await (const file of storage.list()) listed.push(file);
    expect([listed, await s3.keys()]).toEqual([[{ key: 'a/b', sizeBytes: 4 }], ['files/a/b']]);
  },
);
