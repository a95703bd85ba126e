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

/**
 * Runs Playwright on a fresh web build. Without PORTAL_CHROMIUM, its config uses Playwright's own browser.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} [env]
 * @returns {Promise<number>} The exit code.
 */
export async function runBrowserTests(args, env = {}) {
  await buildWeb();
  const playwright = tool('@playwright/test', 'playwright');
  const chromium = process.env.PORTAL_CHROMIUM || chromiumOnPath();
  if (!chromium) await step('Installing Chromium', [...playwright, 'install', 'chromium']);
  return run([...playwright, 'test', '-c', 'e2e', ...args], { env: { ...env, PORTAL_CHROMIUM: chromium } });
}
