import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, step } from './programs.mjs';
import { whenStale } from './stamps.mjs';

const SQLITE = 'better-sqlite3-multiple-ciphers';

/** npm passes its own flags down: `-s` would hide why an install failed, and `-g` would install elsewhere. */
const NPM_FLAGS = [
  '--include=dev',
  '--no-audit',
  '--no-fund',
  '--loglevel=error',
  '--global=false',
  '--install-links=false',
];

/** @returns {string[]} */
function npm() {
  const script = process.env.npm_execpath;
  return script?.endsWith('npm-cli.js') ? [process.execPath, script] : ['npm'];
}

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
function packagesIn(lockFile) {
  const path = join(ROOT, lockFile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** npm lists what it put in node_modules when an install has finished, whoever started it. */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(([path, wanted]) => {
    if (!path.includes('node_modules/')) return true;
    const found = installed[path];
    return found ? found.version === wanted.version : wanted.optional;
  });
}

/** Brings node_modules into line with the lock file and with this version of Node. */
export async function install() {
  if (!isInstalled()) {
    // `npm ci` begins by deleting node_modules, from under anything that is running.
    const verb = existsSync(join(ROOT, 'node_modules')) ? 'install' : 'ci';
    const title = 'Installing dependencies (a few minutes, if SQLite has to be compiled)';
    await step(title, [...npm(), verb, ...NPM_FLAGS]);
  }

  const runtime = `${process.platform} ${process.arch} ${process.versions.modules}`;
  await whenStale(`node_modules/${SQLITE}/.built-for`, runtime, async () => {
    const probe = [process.execPath, '-e', `require('${SQLITE}')(':memory:')`];
    if ((await run(probe, { stdio: 'ignore' })) === 0) return;
    await step('Compiling SQLite for this version of Node', [...npm(), 'rebuild', SQLITE, ...NPM_FLAGS]);
  });
}
