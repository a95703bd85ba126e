import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runBrowserTests } from './lib/browser-tests.mjs';
import { buildServer } from './lib/build-server.mjs';
import { install } from './lib/install.mjs';
import { announce, ROOT, returnToUsersFolder, run, tool } from './lib/programs.mjs';
import { readJestReport, readPlaywrightReport } from './lib/test-reports.mjs';

/**
 * @typedef {import('./lib/test-reports.mjs').Tally} Tally
 * @typedef {{ title: string, start(reportFile: string): Promise<number>, read(report: string): Tally }} Runner
 */

const MAX_FAILURE_LENGTH = 3000;

/**
 * @param {string} reportFile
 * @param {string[]} args
 */
function runVitest(reportFile, ...args) {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`];
  return run([...tool('vitest'), 'run', ...reporters, ...args]);
}

/** @type {Runner[]} */
const RUNNERS = [
  {
    title: 'Domain and server tests',
    start: (file) => runVitest(file),
    read: readJestReport,
  },
  {
    title: 'Phone screen tests',
    start: (file) =>
      run([...tool('jest'), '--json', `--outputFile=${file}`], { cwd: join(ROOT, 'apps/app') }),
    read: readJestReport,
  },
  {
    title: 'Browser tests',
    start: (file) => runBrowserTests(['--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: file }),
    read: readPlaywrightReport,
  },
  {
    title: 'Fault tests',
    start: (file) => runVitest(file, '--config=faults/vitest.config.ts'),
    read: readJestReport,
  },
];

const args = process.argv.slice(2);
if (args.some((arg) => arg !== '--no-skips')) {
  announce(
    '`npm test` takes only --no-skips. For some of the tests, use `npx vitest run PATH` or `npm run test:e2e`.',
  );
  process.exit(2);
}
const forbidsSkips = args.length > 0 || process.env.CI === 'true';

returnToUsersFolder();
if (process.env.PORTAL_SAMPLES) process.env.PORTAL_SAMPLES = resolve(process.env.PORTAL_SAMPLES);

await install();
await buildServer();

const reports = mkdtempSync(join(tmpdir(), 'portal-reports-'));
process.on('exit', () => rmSync(reports, { recursive: true, force: true }));

/** @type {Tally} */
const total = { passed: 0, skipped: 0, failures: [] };
for (const [index, { title, start, read }] of RUNNERS.entries()) {
  announce(title);
  const file = join(reports, `${index}.json`);
  const exitCode = await start(file);
  const tally = existsSync(file) ? read(readFileSync(file, 'utf8')) : { passed: 0, skipped: 0, failures: [] };
  // A suite that does not load, or a runner that finds nothing to run, has no failed test to show for it.
  if (tally.failures.length === 0 && (exitCode !== 0 || tally.passed + tally.skipped === 0)) {
    total.failures.push(`${title} did not run to the end, or had an error outside any test.`);
  }
  total.passed += tally.passed;
  total.skipped += tally.skipped;
  total.failures.push(...tally.failures);
}

// They are said again last, since a log this long is often cut down to its end.
for (const failure of total.failures) console.log(`\nFailed: ${failure.slice(0, MAX_FAILURE_LENGTH)}\n`);

const hasForbiddenSkips = forbidsSkips && total.skipped > 0;
if (hasForbiddenSkips) announce('This run may not skip any test.');
console.log(`${total.passed} passed, ${total.failures.length} failed, ${total.skipped} skipped`);
process.exitCode = total.failures.length > 0 || hasForbiddenSkips ? 1 : 0;
