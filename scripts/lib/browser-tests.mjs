import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { buildWeb } from './build-web.mjs';
import { run, step, tool } from './programs.mjs';

function chromiumOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}

const playwright = () => tool('@playwright/test', 'playwright');

/**
 * Builds the web app, and finds or installs a browser. Without PORTAL_CHROMIUM, Playwright uses its own.
 * @returns {Promise<NodeJS.ProcessEnv>}
 */
export async function prepareBrowser() {
  await buildWeb();
  const chromium = process.env.PORTAL_CHROMIUM || chromiumOnPath();
  if (!chromium) await step('Installing Chromium', [...playwright(), 'install', 'chromium']);
  return { PORTAL_CHROMIUM: chromium };
}

/**
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 * @returns {Promise<number>} The exit code.
 */
export async function runBrowserTests(args, env = {}) {
  return run([...playwright(), 'test', '-c', 'e2e', ...args], {
    env: { ...env, ...(await prepareBrowser()) },
  });
}
