import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { checkFiles } from '../apps/server/src/features/backups/verify';
import { ENGINES, figure, practiceSite, type Site } from './harness';

const KILLER = new URL('./kill-at-rename.mjs', import.meta.url).href;

/** Kills the command one step later each time, until it gets to its end. Resolves to how many kills. */
async function killAtEveryStep(site: Site, args: string[], afterKill: () => Promise<void>): Promise<number> {
  for (let moment = 1; ; moment += 1) {
    const env = { KILL_AT_MOMENT: String(moment) };
    const { exitCode, stderr } = await site.run(args, { env, nodeFlags: ['--import', KILLER] });
    expect(stderr).toBe('');
    if (exitCode === 0) return moment - 1;
    expect(exitCode).toBeNull();
    await afterKill();
  }
}

const addDocument = (site: Site) =>
  site.open(async (make) => make.addDocument({ entityId: (await make.addEntity()).id }));
const filesOf = (site: Site) => site.open((_make, deps) => checkFiles(deps));

test.each(ENGINES)(
  'wherever a key rotation is killed on %s, the key file opens everything',
  async (engine) => {
    const site = await practiceSite(engine);
    await addDocument(site);
    const oldKey = readFileSync(`${site.dataDir}.key`, 'utf8');

    const kills = await killAtEveryStep(site, ['rotate-key'], async () => {
      expect(await filesOf(site)).toEqual({ count: 1, problems: [] });
    });
    expect(kills).toBeGreaterThanOrEqual(4);
    expect((await site.run(['verify'])).exitCode).toBe(0);
    expect((await site.run(['verify'], { env: { PORTAL_KEY: oldKey } })).stderr).toContain('wrong one');
    figure(
      'Key rotation killed',
      `${engine}: ${kills} kills, and the key file opened all the data after each`,
    );
  },
);

test.each(ENGINES)('a restore that is killed on %s never leaves a mixture that opens', async (engine) => {
  const site = await practiceSite(engine);
  const file = join(site.folder, 'one.backup');
  await addDocument(site);
  expect((await site.run(['backup', file])).exitCode).toBe(0);
  await addDocument(site);

  const outcomes = new Set<string>();
  const kills = await killAtEveryStep(site, ['restore', file], async () => {
    outcomes.add(await filesOf(site).then(JSON.stringify, ({ message }) => message));
  });
  expect([...outcomes]).toEqual([
    JSON.stringify({ count: 2, problems: [] }),
    expect.stringContaining('Run “portal restore” again'),
  ]);
  expect(await filesOf(site)).toEqual({ count: 1, problems: [] });
  expect((await site.run(['verify'])).exitCode).toBe(0);
  figure('Restore killed', `${engine}: ${kills} kills, each leaving the old data or a refusal to start`);
});
