import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../testing/vitest';

test('the package leaves out the secrets that a firm keeps in deploy/', async () => {
  const { files } = JSON.parse(readFileSync(new URL('../../../../package.json', import.meta.url), 'utf8'));
  const cwd = await temporaryFolder();
  writeFileSync(join(cwd, 'package.json'), JSON.stringify({ name: 'portal', version: '1.0.0', files }));
  mkdirSync(join(cwd, 'deploy'));
  for (const name of ['.env', 'master.key', 'example.env']) writeFileSync(join(cwd, 'deploy', name), 'x');

  const { stdout } = await promisify(execFile)('npm', ['pack', '--dry-run', '--json', '--offline'], { cwd });
  expect(JSON.parse(stdout)[0].files.map(({ path }) => path)).toEqual(['deploy/example.env', 'package.json']);
});
