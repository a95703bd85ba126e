import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backupStatus } from '../apps/server/src/features/backups';
import { contentsOf } from '../apps/server/src/features/backups/testing/backups';
import { ADMIN_EMAIL, type ApiClient } from '../apps/server/src/testing';
import { temporaryFolder } from '../apps/server/src/testing/vitest';
import { eventually, newDeadline, newPdf, timed } from './clients';
import { ENGINES, emptySite, figure, practiceSite, type Site } from './harness';
import { startS3, WEED } from './s3-server';

const SUCCESS = { exitCode: 0, stderr: '' };
const STARTING_DOCUMENTS = 60;

const of = (documentId: string) => ({ params: { documentId } });
const keyOf = (site: Site) => ['--key-file', `${site.dataDir}.key`];

async function addClientWithDocuments(site: Site, count: number) {
  return site.open(async (make) => {
    const { id, email } = await make.addClient({ email: `${randomUUID()}@example.test` });
    const { id: entityId } = await make.addEntity({ clientIds: [id] });
    const documents = new Map<string, Buffer>();
    while (documents.size < count) {
      const bytes = newPdf();
      documents.set((await make.addDocument({ entityId, bytes })).id, bytes);
    }
    return { email, entityId, documents };
  });
}

async function expectDocuments(
  site: Site,
  email: string,
  documents: Map<string, Buffer>,
): Promise<ApiClient> {
  expect(await site.run(['verify'])).toMatchObject(SUCCESS);
  const client = await (await site.serve()).signIn(email);
  for (const [id, bytes] of documents)
    expect((await client.call('getContent', of(id))).equals(bytes)).toBe(true);
  return client;
}

test.each(ENGINES)(
  'a backup taken under load on %s restores to an empty folder on each engine',
  async (engine) => {
    const site = await practiceSite(engine);
    const { email, entityId, documents } = await addClientWithDocuments(site, STARTING_DOCUMENTS);
    const server = await site.serve();
    const [client, staff] = [await server.signIn(email), await server.signIn(ADMIN_EMAIL)];

    async function upload(): Promise<string> {
      const [id, bytes] = [randomUUID(), newPdf()];
      const details = { entityId, title: 'Receipt', category: 'receipts', taxYear: '2026-27' };
      await client.call('createDocument', { ...of(id), body: details });
      await client.call('uploadContent', { ...of(id), body: bytes });
      sent.set(id, bytes);
      return id;
    }
    const sent = new Map(documents);
    const doomed = [await upload(), await upload(), await upload()];
    const workers = [
      async () => void (await upload()),
      async () => {
        doomed.push(await upload());
        await client.call('removeDocument', of(doomed.shift()));
      },
      () => staff.call('createObligation', newDeadline(entityId, randomUUID())),
    ];
    let isLoading = true;
    let roundCount = 0;
    const load = Promise.all(
      workers.map(async (work) => {
        for (; isLoading; roundCount += 1) await work();
      }),
    );
    const file = join(site.folder, 'one.backup');
    const backupTime = await timed(async () =>
      expect(await site.run(['backup', file])).toMatchObject(SUCCESS),
    );
    isLoading = false;
    await load;
    expect(roundCount).toBeGreaterThan(workers.length);
    await server.stop();
    const size = `${(statSync(file).size / 1024 ** 2).toFixed(0)} MB`;
    figure(
      'Backup under load',
      `${engine}: ${size} in ${backupTime}, beside ${roundCount} writes, none refused`,
    );

    for (const targetEngine of ENGINES) {
      const target = await emptySite(targetEngine);
      cpSync(`${site.dataDir}.key`, `${target.dataDir}.key`);
      const time = await timed(async () =>
        expect(await target.run(['restore', file])).toMatchObject(SUCCESS),
      );
      const rows = await target.open((_make, { db }) =>
        db.selectFrom('documents').select('id').where('state', '=', 'done').execute(),
      );
      const held = new Map([...documents, ...rows.map(({ id }) => [id, sent.get(id)])]);
      await expectDocuments(target, email, held);
      figure(
        'Restore',
        `${engine} to ${targetEngine}: ${time}, and a client opened all ${held.size} documents`,
      );
    }

    const before = contentsOf(site.dataDir);
    const wrongKey = await site.run(['restore', file], { env: { PORTAL_KEY: '0'.repeat(64) } });
    expect(wrongKey).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('wrong one') });
    const bytes = readFileSync(file);
    bytes[bytes.length - 1000] ^= 1;
    writeFileSync(file, bytes);
    expect(await site.run(['restore', file])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('damaged'),
    });
    expect(contentsOf(site.dataDir)).toEqual(before);
    const last = [...sent].filter(([id]) => doomed.includes(id));
    await expectDocuments(site, email, new Map(last));
  },
);

test('two servers on one database make one scheduled backup between them', async () => {
  const folder = await temporaryFolder();
  const site = await practiceSite('postgres', { PORTAL_BACKUP_DIR: folder });
  await addClientWithDocuments(site, 1);
  const servers = await Promise.all([site.serve(), site.serve()]);
  await eventually(() =>
    site.open(async (_make, deps) => (await backupStatus(deps)).lastSuccess),
  ).not.toBeNull();
  const [name, ...others] = readdirSync(folder);
  expect(others).toEqual([]);

  await servers[0].stop();
  const restore = ['restore', join(folder, name)];
  expect((await site.run(restore)).stderr).toContain('Stop it first');
  expect((await site.run(restore, { env: { DATABASE_URL: '' } })).stderr).toContain('Set DATABASE_URL');
  await servers[1].kill();
  expect(await site.open((_make, { db }) => db.selectFrom('backupRuns').select('id').execute())).toHaveLength(
    1,
  );
  expect(await site.run(restore)).toMatchObject(SUCCESS);
});

test.skipIf(!WEED)('a backup moves files from a disk into a bucket, and out again', async () => {
  const disk = await practiceSite('sqlite');
  const { email, documents } = await addClientWithDocuments(disk, 5);
  const [first, second] = [join(disk.folder, 'first'), join(disk.folder, 'second')];
  expect(await disk.run(['backup', first])).toMatchObject(SUCCESS);

  const s3 = await startS3();
  const bucket = await emptySite('postgres', s3.env);
  expect(await bucket.run(['restore', first, ...keyOf(disk)])).toMatchObject(SUCCESS);
  const later = await addClientWithDocuments(bucket, 1);
  expect(await bucket.run(['backup', second])).toMatchObject(SUCCESS);
  const back = await emptySite('sqlite');
  expect(await back.run(['restore', second, ...keyOf(bucket)])).toMatchObject(SUCCESS);
  await expectDocuments(back, later.email, later.documents);

  // A trial restore that was left the bucket's settings must take nothing from the portal that uses it.
  const trial = await emptySite('sqlite', s3.env);
  expect(await trial.run(['restore', first, ...keyOf(disk)])).toMatchObject(SUCCESS);
  expect(await bucket.run(['verify'])).toMatchObject(SUCCESS);

  expect((await bucket.run(['restore', first])).stdout).toContain('in the bucket');
  const [laterId] = later.documents.keys();
  expect((await s3.keys()).filter((key) => key.includes(laterId))).toEqual([
    expect.stringMatching(/^files\/before-restore-/),
  ]);
  await expectDocuments(bucket, email, documents);
});
