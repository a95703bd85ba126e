import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runBrowserTests } from './lib/browser-tests.mjs';
import { buildServer } from './lib/build-server.mjs';
import { install } from './lib/install.mjs';
import { announce, ROOT, returnToUsersFolder, run, tool } from './lib/programs.mjs';

/**
 * @typedef {{ passed: number, failed: number, skipped: number }} Tally
 * @typedef {{ title: string, start(reportFile: string): Promise<number>, count(report: string): Tally }} Runner
 */

/**
 * Vitest writes the same report as Jest.
 * @param {string} report
 * @returns {Tally}
 */
function countJestReport(report) {
  const { numTotalTests: total, numPassedTests: passed, numFailedTests: failed } = JSON.parse(report);
  return { passed, failed, skipped: total - passed - failed };
}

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
    count: countJestReport,
  },
  {
    title: 'Phone screen tests',
    start: (file) =>
      run([...tool('jest'), '--json', `--outputFile=${file}`], { cwd: join(ROOT, 'apps/app') }),
    count: countJestReport,
  },
  {
    title: 'Browser tests',
    start: (file) => runBrowserTests(['--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: file }),
    count(report) {
      const { expected, unexpected, flaky, skipped } = JSON.parse(report).stats;
      return { passed: expected, failed: unexpected + flaky, skipped };
    },
  },
  {
    title: 'Fault tests',
    start: (file) => runVitest(file, '--config=faults/vitest.config.ts'),
    count: countJestReport,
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

const total = { passed: 0, failed: 0, skipped: 0 };
for (const [index, { title, start, count }] of RUNNERS.entries()) {
  announce(title);
  const file = join(reports, `${index}.json`);
  const exitCode = await start(file);
  const tally = existsSync(file) ? count(readFileSync(file, 'utf8')) : { passed: 0, failed: 0, skipped: 0 };
  // A suite that does not load, or a runner that finds nothing to run, has no failed test to show for it.
  if (tally.failed === 0 && (exitCode !== 0 || tally.passed + tally.skipped === 0)) {
    announce(`${title} did not run to the end, which counts as one failure.`);
    tally.failed = 1;
  }
  total.passed += tally.passed;
  total.failed += tally.failed;
  total.skipped += tally.skipped;
}

const hasForbiddenSkips = forbidsSkips && total.skipped > 0;
if (hasForbiddenSkips) announce('This run may not skip any test.');
console.log(`${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
process.exitCode = total.failed > 0 || hasForbiddenSkips ? 1 : 0;
