import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../core/settings';
import { diskStorage } from '../../ports/disk-storage';
import { startServer } from '../../server';
import { apiClient } from '../../testing/api-client';
import { databaseEnv } from '../../testing/vitest';
import { place } from './testing/backups';
import { writeBackup } from './write-backup';

const ROOT = fileURLToPath(new URL('../../../../../released-data', import.meta.url));
const SUCCESS = { exitCode: 0, stderr: '' };

describe.each(readdirSync(ROOT))('the data of release %s', (release) => {
  const folder = join(ROOT, release);
  const keyFile = join(folder, 'made-up-key.txt');
  const key = readFileSync(keyFile, 'utf8').trim();
  const { madeAt, password, readings } = JSON.parse(readFileSync(join(folder, 'readings.json'), 'utf8'));

  async function copyOfFolder() {
    const copy = await place({ PORTAL_KEY: key }, new Date(madeAt));
    cpSync(join(folder, 'data'), copy.dataDir, { recursive: true });
    return copy;
  }

  /** For a release that had no backup command, an archive of its tables just as they are. */
  async function archive(): Promise<string> {
    if (existsSync(join(folder, 'portal.backup'))) return join(folder, 'portal.backup');
    const { dataDir, clock, folder: scratch } = await copyOfFolder();
    const settings = readSettings({ data: dataDir }, {});
    const files = { storage: diskStorage(dataDir, { isShared: false }) };
    await writeBackup({ settings, clock, files, keys: { masterKeyText: key } }, 'run', join(scratch, 'old'));
    return join(scratch, 'old');
  }

  async function expectWhole(site: Awaited<ReturnType<typeof place>>): Promise<void> {
    expect(await site.run(['verify'])).toMatchObject(SUCCESS);
    const server = await startServer(await site.open());
    onTestFinished(server.close);
    await server.catchUp();

    for (const email of Object.keys(readings)) {
      const { accessToken } = await apiClient(server.url, async () => ({})).call('signIn', {
        body: { email, password },
      });
      expect(readings[email].filter(({ sha256 }) => sha256).length).toBeGreaterThan(3);
      for (const { path, ids = [], sha256 } of readings[email]) {
        const reply = await fetch(server.url + path, { headers: { authorization: `Bearer ${accessToken}` } });
        const bytes = Buffer.from(await reply.arrayBuffer());
        expect(reply.ok, `${path} gave ${reply.status}`).toBe(true);
        expect(
          ids.filter((id) => !bytes.includes(id)),
          `${path} has lost records`,
        ).toEqual([]);
        if (sha256) expect(createHash('sha256').update(bytes).digest('hex'), path).toBe(sha256);
      }
    }
    // An export opens every sealed value.
    expect(await site.run(['export', join(site.folder, 'export')])).toMatchObject(SUCCESS);
    expect(await site.run(['verify'])).toMatchObject(SUCCESS);
  }

  test('opens whole: where it is on SQLite, and through its archive on PostgreSQL', async () => {
    const env = await databaseEnv();
    const restored = await place(env, new Date(madeAt));
    expect(await restored.run(['restore', await archive(), '--key-file', keyFile])).toMatchObject(SUCCESS);
    if (env.DATABASE_URL) return expectWhole(restored);
    expect(await restored.run(['verify'])).toMatchObject(SUCCESS);
    await expectWhole(await copyOfFolder());
  }, 180_000);
});
