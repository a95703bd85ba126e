/**
 * Each failure is the test's name, then what went wrong.
 * @typedef {{ passed: number, skipped: number, failures: string[] }} Tally
 */

/**
 * Vitest writes the same report as Jest.
 * @param {string} report
 * @returns {Tally}
 */
export function readJestReport(report) {
  /** @type {{ testResults: { name: string, assertionResults: { fullName: string, status: string, failureMessages: string[] }[] }[] }} */
  const { testResults } = JSON.parse(report);
  const tests = testResults.flatMap(({ name, assertionResults }) =>
    assertionResults.map((test) => ({ ...test, file: name })),
  );
  const passed = tests.filter(({ status }) => status === 'passed').length;
  const failures = tests
    .filter(({ status }) => status === 'failed')
    .map(({ file, fullName, failureMessages }) => [`${file}: ${fullName}`, ...failureMessages].join('\n'));
  return { passed, skipped: tests.length - passed - failures.length, failures };
}

/**
 * @typedef {{ status: string, results: { errors: { message: string }[] }[] }} BrowserTest
 * @typedef {{ file: string, title: string, tests: BrowserTest[] }} Spec
 * @typedef {{ specs?: Spec[], suites?: Suite[] }} Suite
 */

/**
 * @param {Suite} suite
 * @returns {Spec[]}
 */
const specsIn = ({ specs = [], suites = [] }) => [...specs, ...suites.flatMap(specsIn)];

/**
 * A test that passed only when tried again counts as failed.
 * @param {string} report
 * @returns {Tally}
 */
export function readPlaywrightReport(report) {
  const { stats, suites } = JSON.parse(report);
  const failures = specsIn({ suites }).flatMap(({ file, title, tests }) =>
    tests
      .filter(({ status }) => status === 'unexpected' || status === 'flaky')
      .map(({ results }) => {
        const messages = results.flatMap(({ errors }) => errors.map(({ message }) => message));
        return [`${file}: ${title}`, ...messages].join('\n');
      }),
  );
  return { passed: stats.expected, skipped: stats.skipped, failures };
}
