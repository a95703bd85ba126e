import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { install } from './lib/install.mjs';
import { announce, ROOT, step } from './lib/programs.mjs';

// Installs the package outside the checkout, as a firm would, and uses what it installed.

const { values } = parseArgs({ options: { git: { type: 'boolean' }, tarball: { type: 'string' } } });
const folder = mkdtempSync(join(tmpdir(), 'portal-package-'));
/** @type {import('node:child_process').ChildProcess[]} */
const servers = [];
process.on('exit', () => {
  for (const server of servers) server.kill('SIGKILL');
  rmSync(folder, { recursive: true, force: true });
});

/** @returns {Promise<string>} What to give `npm install`. */
async function source() {
  if (values.git) return `git+${pathToFileURL(ROOT)}`;
  if (values.tarball) return values.tarball;
  await install();
  await step('Packing', ['npm', 'pack', '--loglevel=error', '--pack-destination', folder]);
  return join(folder, ...readdirSync(folder));
}

/**
 * Runs a command of the installed `portal` that serves, for as long as `use` takes.
 * @param {string} command
 * @param {(url: string) => Promise<void>} use
 */
async function whileRunning(command, use) {
  announce(`portal ${command}, on Node ${process.versions.node}…`);
  const server = spawn(join(folder, 'bin/portal'), [command, '--port', '0'], {
    cwd: folder,
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  servers.push(server);
  const exit = once(server, 'exit');
  let url;
  for await (const line of createInterface(server.stdout)) {
    url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) break;
  }
  server.stdout.resume();
  await use(url ?? assert.fail(`portal ${command} ended before it was ready.`));
  server.kill('SIGTERM');
  assert.deepEqual(await exit, [0, null]);
}

/**
 * @param {string} url
 * @param {RequestInit} [options]
 */
async function fetchWell(url, options) {
  const reply = await fetch(url, options);
  assert.ok(reply.ok, `${url} answered ${reply.status}.`);
  return reply;
}

/** @param {string} url */
async function openWebApp(url) {
  const page = await (await fetchWell(`${url}/sign-in`)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0, 'The page names no script.');
  for (const path of scripts) await fetchWell(url + path);
  const worker = await (await fetchWell(`${url}/sw.js`)).text();
  const kept = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  assert.ok(
    kept.some((path) => /\.(ttf|woff2)$/.test(path ?? '')),
    'The web app lists no font.',
  );
  for (const path of kept) await fetchWell(`${url}/${path}`, { method: 'HEAD' });
}

/**
 * An invoice is drawn with the server's fonts, and a thumbnail by a worker.
 * @param {string} url
 */
async function useAsClient(url) {
  const session = await fetchWell(`${url}/api/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'client@demo.test', password: 'demo-password' }),
  });
  const headers = { authorization: `Bearer ${JSON.parse(await session.text()).accessToken}` };
  /** @param {string} path */
  const read = async (path) => (await fetchWell(`${url}/api${path}`, { headers })).text();
  /** @param {string} path */
  const first = async (path) => JSON.parse(await read(path)).items[0].id;

  const entityId = await first('/entities?only=businesses');
  assert.match(await read(`/invoices/${await first(`/entities/${entityId}/invoices`)}/pdf`), /^%PDF/);
  assert.ok(await read(`/documents/${await first(`/entities/${entityId}/documents`)}/thumbnail`));
}

const flags = [
  '--global',
  '--install-links',
  '--prefix',
  folder,
  '--no-audit',
  '--no-fund',
  '--loglevel=error',
];
await step('Installing', ['npm', 'install', ...flags, await source()], { cwd: folder });
await whileRunning('serve', openWebApp);
await whileRunning('demo', async (url) => {
  await openWebApp(url);
  await useAsClient(url);
});
announce('The installed package works.');
