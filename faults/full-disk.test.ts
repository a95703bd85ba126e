import { randomUUID } from 'node:crypto';
import { chownSync, mkdirSync, openSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../apps/server/src/demo/random';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../apps/server/src/testing';
import { temporaryFolder } from '../apps/server/src/testing/vitest';
import { prepareBrowser } from '../scripts/lib/browser-tests.mjs';
import { clientWork } from './client-work';
import { eventually, newDeadline, newPdf, through, timed } from './clients';
import { addFirm, ENGINES, emptySite, figure } from './harness';
import { payingSite } from './paying-site';
import { mountSmallDisk } from './small-disk';

const FULL = { status: 507, code: 'disk_full', message: expect.stringContaining('disk is full') };
const SOUND = { exitCode: 0, stderr: '' };

const of = (documentId: string) => ({ params: { documentId } });

async function siteOnSmallDisk(engine, context) {
  const site = await emptySite(engine);
  const disk = mountSmallDisk(site.dataDir, context);
  await addFirm(site);
  const client = await site.open((make) => make.addClient());
  const details = {
    entityId: client.personalEntityId,
    title: 'Receipt',
    category: 'receipts',
    taxYear: '2026-27',
  };
  return { site, disk, client, details };
}

/** A database goes on taking writes while the space that its files already hold lasts. */
async function writeUntilRefused(api, entityId) {
  const saved = [];
  for (;;) {
    const { status, body } = await api.send('createObligation', newDeadline(entityId, randomUUID()));
    if (status !== 200) return { saved, refusal: { status, ...body } };
    expect(saved.push(body.id)).toBeLessThan(2000);
  }
}

test('on a full disk every kind of write names the cause, and goes through once there is room', async (context) => {
  const { site, disk } = await siteOnSmallDisk('sqlite', context);
  const practice = await payingSite(site);
  const { client, works } = await clientWork(practice, seededRandom('disk'));
  const prepare = () =>
    site.open(async (make, deps) => {
      const deeds = [];
      for (const work of works) deeds.push(await work.prepare({ ...make, deps }));
      return deeds;
    });
  const [before, during] = [await prepare(), await prepare()];
  for (const deed of before) await deed.send();

  disk.fill();
  const { saved, refusal } = await writeUntilRefused(practice.admin, client.entityId);
  expect(refusal).toEqual(FULL);
  for (const deed of during) await expect(deed.send()).rejects.toThrow(/507.*disk is full/);
  for (const deed of before) await deed.check();
  expect((await practice.admin.call('getSystemStatus')).disk.freeBytes).toBe(0);

  disk.makeRoom();
  const time = await timed(() => Promise.all(during.map((deed) => deed.send())));
  for (const deed of [...before, ...during]) await deed.check();
  const stored = await site.open((_make, { db }) =>
    db.selectFrom('obligations').select('id').where('type', '=', 'other').execute(),
  );
  expect(stored.map(({ id }) => id).sort()).toEqual(saved.sort());
  expect(await site.run(['verify'])).toMatchObject(SOUND);
  expect(practice.server.output.stderr).toContain('The disk is full.');
  figure(
    'Full disk',
    `an upload, a payment, a booking and a signing got 507, and went in ${time} once there was room`,
  );
});

test('on a full disk that also holds the log, people stay signed in and go on reading', async (context) => {
  const { site, disk, client, details } = await siteOnSmallDisk('sqlite', context);
  const bytes = newPdf();
  const [receipt, passport] = await site.open(async (make) => {
    const filing = { entityId: details.entityId, ownerId: client.id, bytes };
    return [await make.addDocument(filing), await make.addDocument({ ...filing, category: 'id' })];
  });
  const log = join(site.dataDir, 'log');
  const server = await site.serve({ logFd: openSync(log, 'a') });
  const { anonymous } = server;
  const refresh = ({ refreshToken }) => anonymous.call('refreshSession', { body: { refreshToken } });
  const first = await anonymous.call('signIn', { body: { email: ADMIN_EMAIL, password: TEST_PASSWORD } });
  await through(server, first).call('getThumbnail', of(receipt.id));

  disk.fill();
  expect((await writeUntilRefused(through(server, first), details.entityId)).refusal).toEqual(FULL);
  // The smallest writes fit where that one did not.
  let session = first;
  for (let last = null; session.refreshToken !== last; session = await refresh(session))
    last = session.refreshToken;
  const staff = through(server, session);
  expect((await staff.call('getContent', of(receipt.id))).equals(bytes)).toBe(true);
  expect((await staff.call('listDocuments', { params: { entityId: details.entityId } })).items).toHaveLength(
    2,
  );
  await staff.call('createLiveTicket');
  await anonymous.call('getReadiness');
  expect(await staff.refusal('getContent', of(passport.id))).toEqual(FULL);
  expect(readFileSync(log, 'utf8')).toBe('');

  disk.makeRoom();
  const renewed = await refresh(session);
  expect(renewed.refreshToken).not.toBe(session.refreshToken);
  expect((await through(server, renewed).call('getContent', of(passport.id))).equals(bytes)).toBe(true);
});

test.for(ENGINES)(
  'an upload that fills the disk on %s leaves nothing behind, and can be sent again',
  async (engine, context) => {
    const { site, disk, client, details } = await siteOnSmallDisk(engine, context);
    const api = await (await site.serve()).signIn(client.email);
    const upload = { ...of(randomUUID()), body: newPdf(10_000_000) };
    const { params } = upload;
    await api.call('createDocument', { params, body: details });

    disk.fill(3_000_000);
    expect(await api.refusal('uploadContent', upload)).toEqual(FULL);
    expect(readdirSync(join(site.dataDir, 'incoming'))).toEqual([]);
    await api.call('createDocument', { ...of(randomUUID()), body: details });

    disk.makeRoom();
    await api.call('uploadContent', upload);
    expect((await api.call('getContent', { params })).equals(upload.body)).toBe(true);
    expect(await site.run(['verify'])).toMatchObject(SOUND);
  },
);

test('a thumbnail that had no room is drawn once there is', async (context) => {
  const { site, disk, client, details } = await siteOnSmallDisk('postgres', context);
  const api = await (await site.serve()).signIn(client.email);
  const { id } = await site.open(async (make) => {
    const document = await make.addDocument({ entityId: details.entityId });
    disk.fill();
    return document;
  });
  for (let attempt = 0; attempt < 4; attempt++)
    expect(await api.refusal('getThumbnail', of(id))).toEqual(FULL);
  disk.makeRoom();
  expect((await api.call('getThumbnail', of(id))).toString('hex', 0, 2)).toBe('ffd8');
});

test('a full disk under PostgreSQL’s tables is named too', async (context) => {
  const folder = await temporaryFolder();
  const disk = mountSmallDisk(folder, context);
  const site = await emptySite('postgres');
  await addFirm(site);
  const client = await site.open(async (make, { db }) => {
    const [{ setting }] = (
      await sql`select setting from pg_settings where name = 'data_directory'`.execute(db)
    ).rows;
    const [space, name] = [join(folder, 'space'), sql.id(randomUUID())];
    mkdirSync(space);
    chownSync(space, statSync(setting).uid, statSync(setting).gid);
    await sql`create tablespace ${name} location ${sql.lit(space)}`.execute(db);
    await sql`alter table obligations set tablespace ${name}`.execute(db);
    return make.addClient();
  });
  const staff = await (await site.serve()).signIn(ADMIN_EMAIL);

  disk.fill();
  const { saved, refusal } = await writeUntilRefused(staff, client.personalEntityId);
  expect(refusal).toEqual(FULL);
  await staff.call('getDashboard', { params: { entityId: client.personalEntityId } });

  disk.makeRoom();
  saved.push((await staff.call('createObligation', newDeadline(client.personalEntityId))).id);
  const stored = await site.open((_make, { db }) =>
    db.selectFrom('obligations').select('id').where('type', '=', 'other').execute(),
  );
  expect(stored.map(({ id }) => id).sort()).toEqual(saved.sort());
  expect(await site.run(['verify'])).toMatchObject(SOUND);
});

test('in Chromium, an upload waits in the outbox through a reload, and goes by itself once there is room', async (context) => {
  const { site, disk, client, details } = await siteOnSmallDisk('sqlite', context);
  const browser = await chromium.launch({ executablePath: (await prepareBrowser()).PORTAL_CHROMIUM });
  onTestFinished(() => browser.close());
  const server = await site.serve();
  const staff = await server.signIn(ADMIN_EMAIL);
  const page = await browser.newPage({ serviceWorkers: 'block', viewport: { width: 390, height: 800 } });
  page.setDefaultTimeout(90_000);
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const banner = page.getByRole('alert').filter({ hasText: 'out of space. 1 waiting' });
  await page.goto(`${server.url}/documents`);
  await page.getByLabel('E-mail', { exact: true }).fill(client.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await press('Sign in');
  await press('Add');

  disk.fill();
  await writeUntilRefused(staff, details.entityId);
  const buffer = newPdf();
  const chooser = page.waitForEvent('filechooser');
  await press(/^Pick PDF or photo/);
  await (await chooser).setFiles({ name: 'Lease.pdf', mimeType: 'application/pdf', buffer });
  await press('Send');
  await banner.waitFor();
  await page.reload();
  await banner.waitFor();
  expect(await banner.textContent()).not.toContain('Offline');

  disk.makeRoom();
  const time = await timed(() => page.getByRole('link', { name: /Lease.*Uploaded/ }).waitFor());
  await eventually(() => banner.count()).toBe(0);
  const { items } = await staff.call('listDocuments', { params: { entityId: details.entityId } });
  expect(items).toHaveLength(1);
  expect((await staff.call('getContent', of(items[0].id))).equals(buffer)).toBe(true);
  figure('Full disk', `the app sent its upload ${time} after there was room`);
});
