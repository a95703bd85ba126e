import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @typedef {{ cwd?: string, env?: NodeJS.ProcessEnv, stdio?: import('node:child_process').StdioOptions }} RunOptions */

/** @type {NodeJS.Signals[]} */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Progress goes to stderr, so that stdout holds only what the command itself prints.
 * @param {string} message
 */
export function announce(message) {
  process.stderr.write(`› ${message}\n`);
}

/**
 * Runs a program to its end. A signal to stop is passed on to it, and then ends this process too.
 * @param {string[]} command
 * @param {RunOptions} [options]
 * @returns {Promise<number>} Its exit code.
 */
export function run([program = '', ...args], { cwd = ROOT, env = {}, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd, stdio, env: { ...process.env, ...env } });
  /** @type {NodeJS.Signals | undefined} */
  let received;
  /** @param {NodeJS.Signals} signal */
  const passOn = (signal) => {
    received = signal;
    child.kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);

  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code, signal) => {
      for (const stopSignal of STOP_SIGNALS) process.off(stopSignal, passOn);
      if (received) process.exit(128 + constants.signals[received]);
      resolve(code ?? 128 + (signal ? constants.signals[signal] : 0));
    });
  });
}

/**
 * Runs a step of preparation, with all its output on stderr, and stops here if it fails.
 * @param {string} title
 * @param {string[]} command
 * @param {RunOptions} [options]
 */
export async function step(title, command, options = {}) {
  announce(`${title}…`);
  const code = await run(command, { ...options, stdio: ['ignore', 2, 2] });
  if (code === 0) return;
  announce(`${title} failed. The cause is above.`);
  process.exit(code);
}

/**
 * The command for a program that an installed package provides.
 * @param {string} packageName
 * @param {string} [binName]
 * @returns {string[]}
 */
export function tool(packageName, binName = packageName) {
  const folder = join(ROOT, 'node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  return [process.execPath, join(folder, typeof bin === 'string' ? bin : bin[binName])];
}

/** npm's variables are inherited, so this checks that it started this very script. */
const isNpmScript = join(ROOT, process.env.npm_lifecycle_script?.split(' ')[1] ?? '') === process.argv[1];

/** Moves to the folder in which the user typed the command, since npm runs scripts from the root. */
export function returnToUsersFolder() {
  if (isNpmScript && process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);
}

// npm passes a signal to the shell between us, and Debian's shell dies without passing it on.
if (isNpmScript) {
  const shellId = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shellId) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
