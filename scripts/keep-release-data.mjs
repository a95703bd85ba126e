// Makes released-data/NAME from this checkout's build, or from another release's dist/portal.js.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildServer, SERVER_PATH } from './lib/build-server.mjs';
import { announce, ROOT } from './lib/programs.mjs';
import { surveyApi } from './lib/survey-api.mjs';

const ACCOUNTS = ['admin@demo.test', 'client@demo.test'];
const PASSWORD = 'demo-password';

const [name = '', portal = SERVER_PATH] = process.argv.slice(2);
const target = join(ROOT, 'released-data', name);
if (!/^\w[\w.-]*$/.test(name) || existsSync(target)) {
  announce('Usage: npm run keep-release-data -- NEW-NAME [path/to/portal.js]');
  process.exit(2);
}
if (portal === SERVER_PATH) await buildServer();

const scratch = mkdtempSync(join(tmpdir(), 'portal-release-'));
const data = join(scratch, 'data');
const env = { PORTAL_RATE_LIMIT: '100000000' };
const demo = spawn(process.execPath, [portal, 'demo', '--clients', '1', '--port', '0', '--data', data], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('exit', () => {
  demo.kill('SIGKILL');
  rmSync(scratch, { recursive: true, force: true });
});

/** @returns {Promise<string>} */
async function addressOfDemo() {
  for await (const line of createInterface(demo.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (url) return url;
  }
  throw new Error('The demo ended without listening.');
}

const url = await addressOfDemo();
/** @type {Record<string, import('./lib/survey-api.mjs').Reading[]>} */
const readings = {};
for (const email of ACCOUNTS) {
  announce(`Reading it as ${email}…`);
  const reply = await fetch(`${url}/api/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: PASSWORD }),
  });
  if (!reply.ok) throw new Error(`Signing in gave ${reply.status}.`);
  readings[email] = await surveyApi(
    url,
    /** @type {{ accessToken: string }} */ (await reply.json()).accessToken,
  );
}
demo.kill();
await once(demo, 'exit');

/** @param {string[]} args */
const runPortal = (...args) => execFileSync(process.execPath, [portal, ...args], { env, encoding: 'utf8' });
mkdirSync(target, { recursive: true });
cpSync(data, join(target, 'data'), { recursive: true, filter: (path) => !path.endsWith('server.lock') });
cpSync(`${data}.key`, join(target, 'made-up-key.txt'));
if (/^ +backup /m.test(runPortal('--help')))
  runPortal('backup', join(target, 'portal.backup'), '--data', data);
const facts = { madeAt: new Date().toISOString(), password: PASSWORD, readings };
writeFileSync(join(target, 'readings.json'), `${JSON.stringify(facts)}\n`);
announce(`Made released-data/${name}. Commit it, and never change it.`);
