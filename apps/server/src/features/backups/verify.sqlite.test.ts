import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { practice } from './testing/backups';

test('verify finds a damaged page that no start-up would read', async () => {
  const { portal } = await practice();
  const { rows } = await sql`select rootpage from sqlite_master where name = 'obligations'`.execute(
    portal.deps.db,
  );
  await portal.stop();
  const file = join(portal.dataDir, 'portal.db');
  const bytes = readFileSync(file);
  bytes[(rows[0].rootpage - 1) * 4096 + 2000] ^= 1;
  writeFileSync(file, bytes);
  const { exitCode, stdout, stderr } = await portal.runCli(['verify']);
  expect(exitCode).toBe(1);
  expect(stderr).toContain('database');
  expect(stdout).not.toContain('The database is whole');
  expect(stdout).toContain('The audit log is whole');
});
