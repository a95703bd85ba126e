import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/clock';
import { transact } from '../../core/transaction';
import { openPortal, temporaryFolder } from '../../testing/vitest';
import { backupStatus, startRun } from './runs';
import { backUpIfDue } from './schedule';
import { practice } from './testing/backups';

async function scheduled() {
  const made = await practice();
  const schedule = { folder: made.folder, everyHours: 24, keep: 2 };
  return {
    ...made,
    schedule,
    tick: (signal = new AbortController().signal) => backUpIfDue(made.portal.deps, schedule, signal),
    names: () =>
      readdirSync(made.folder)
        .map((name) => name.replace(/^portal-\w{8}-/, ''))
        .sort(),
  };
}

test('a server with a backup folder backs itself up, and says when', async () => {
  const folder = join(await temporaryFolder(), 'backups');
  const portal = await openPortal({ env: { PORTAL_BACKUP_DIR: folder } });
  await expect
    .poll(() => backupStatus(portal.deps), { timeout: 30_000 })
    .toEqual({
      schedule: { everyHours: 24, keep: 7 },
      isRunning: false,
      lastSuccess: { at: portal.clock.now().toISOString(), sizeBytes: expect.any(Number) },
      lastFailure: null,
    });
  expect(readdirSync(folder)).toEqual([expect.stringMatching(/^portal-\w{8}-2027-01-15T100000Z\.backup$/)]);
});

test('one backup is made each night, however many ask at once, and only this firm’s oldest are deleted', async () => {
  const { portal, folder, tick, names } = await scheduled();
  for (const name of ['mine.backup', 'portal-00000000-2020-01-01T000000Z.backup'])
    writeFileSync(join(folder, name), '');
  for (const stepMs of [0, 15 * HOUR_MS, HOUR_MS, HOUR_MS, DAY_MS]) {
    portal.clock.advance(stepMs);
    await Promise.all([tick(), tick(), tick()]);
  }
  expect(await portal.deps.db.selectFrom('backupRuns').select('id').execute()).toHaveLength(3);
  expect(names()).toEqual([
    '2020-01-01T000000Z.backup',
    '2027-01-16T020000Z.backup',
    '2027-01-17T030000Z.backup',
    'mine.backup',
  ]);
});

test('a failure is recorded, tried again an hour later, and cleared by success', async () => {
  const { portal, folder, tick, names } = await scheduled();
  rmSync(folder, { recursive: true });
  writeFileSync(folder, '');
  await expect(tick()).rejects.toThrow('The backup failed');
  expect((await backupStatus(portal.deps)).lastFailure?.problem).toContain(folder);

  rmSync(folder);
  mkdirSync(folder);
  await tick();
  expect(names()).toEqual([]);
  portal.clock.advance(HOUR_MS);
  await tick();
  expect(names()).toHaveLength(1);
  expect((await backupStatus(portal.deps)).lastFailure).toBeNull();
});

test('backups that lack a file never push out the last ones that hold it', async () => {
  const { portal, document, pathOf, tick, names } = await scheduled();
  await tick();
  rmSync(pathOf(document));
  for (let day = 0; day < 3; day += 1) {
    portal.clock.advance(DAY_MS);
    await tick();
  }
  expect(names()).toEqual([
    '2027-01-15T100000Z.backup',
    '2027-01-17T100000Z-incomplete.backup',
    '2027-01-18T100000Z-incomplete.backup',
  ]);
});

test('a run that was killed shows as failed, and what it left is cleared by the next', async () => {
  const { portal, folder, tick, names, client } = await scheduled();
  await transact(portal.deps, null, (tx) => startRun(tx, true));
  writeFileSync(
    join(folder, `portal-${client.firmId.slice(0, 8)}-2027-01-15T100000Z.backup.abcd1234.partial`),
    '',
  );
  expect(await backupStatus(portal.deps)).toMatchObject({ isRunning: true, lastFailure: null });
  portal.clock.advance(5 * MINUTE_MS);
  expect(await backupStatus(portal.deps)).toMatchObject({
    isRunning: false,
    lastFailure: { problem: expect.stringContaining('cut short') },
  });
  portal.clock.advance(55 * MINUTE_MS);
  await tick();
  expect(names()).toEqual(['2027-01-15T110000Z.backup']);
});

test('a shutdown stops a backup, leaves nothing of it, and the next start makes one', async () => {
  const { portal, tick, names } = await scheduled();
  const stopping = new AbortController();
  const { read } = portal.deps.files.storage;
  vi.spyOn(portal.deps.files.storage, 'read').mockImplementation((key) => {
    stopping.abort();
    return read(key);
  });
  await expect(tick(stopping.signal)).rejects.toThrow();
  expect(names()).toEqual([]);
  await tick();
  expect(names()).toHaveLength(1);
});
