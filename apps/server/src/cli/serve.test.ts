import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { DAY_MS } from '../core/clock';
import { openDependencies } from '../core/dependencies';
import { readSettings } from '../core/settings';
import { DEFAULT_NOW, TEST_PASSWORD } from '../testing';
import { apiClient } from '../testing/api-client';
import { testClock } from '../testing/clock';
import { databaseEnv, openPortal, temporaryFolder } from '../testing/vitest';
import { runPortal } from './program';

const FIRM = {
  firmName: 'Madeup & Co',
  name: 'Ada',
  email: 'ada@x.test',
  password: TEST_PASSWORD,
  hasSavedKey: true,
};

async function installation() {
  const data = join(await temporaryFolder(), 'data');
  const database = await databaseEnv();
  const clock = testClock(DEFAULT_NOW);

  /** Runs `portal serve` until `whileRunning` is done. */
  async function serve({ args = [], env = {}, whileRunning = async () => {} } = {}) {
    const written = { stdout: '', stderr: '' };
    const exitCode = await runPortal(['serve', '--data', data, '--port', '0', ...args], {
      clock,
      env: { ...database, ...env },
      stdout: { write: (text) => (written.stdout += text) },
      stderr: { write: (text) => (written.stderr += text) },
      untilStopped: () => {
        const api = apiClient(/running at (\S+)/.exec(written.stdout)[1], async () => ({}));
        return whileRunning(api, /\/set-up#(\S+)/.exec(written.stdout)?.[1]);
      },
    });
    return { exitCode, ...written };
  }
  const open = (kind) =>
    openDependencies(readSettings({ data }, database), { kind, clock, stderr: process.stderr });
  return { keyFile: `${data}.key`, data, clock, serve, open };
}

function expectOneLine({ exitCode, stderr }, text) {
  expect(stderr).toMatch(/^error: [^\n]+\n$/);
  expect(stderr).toContain(text);
  expect(exitCode).toBe(1);
}

test('the first start leads from a one-time link to the firm and its admin', async () => {
  const { serve, keyFile } = await installation();
  const first = await serve({
    async whileRunning(api, token) {
      expect(await api.call('getPortal')).toEqual({
        firmName: null,
        accent: null,
        canSendMail: false,
        demo: null,
      });
      const { masterKey } = await api.call('startSetUp', { body: { token } });
      expect(`${masterKey}\n`).toBe(await readFile(keyFile, 'utf8'));
      const unsaved = await api.refusal('finishSetUp', { body: { ...FIRM, token, hasSavedKey: false } });
      expect(unsaved.fields).toHaveProperty('hasSavedKey');

      const both = ['ada@x.test', 'bob@x.test'].map((email) =>
        api.send('finishSetUp', { body: { ...FIRM, token, email } }),
      );
      expect((await Promise.all(both)).map(({ status }) => status).sort()).toEqual([200, 400]);
      expect(await api.refusal('startSetUp', { body: { token } })).toMatchObject({ code: 'link_expired' });
    },
  });
  expect(first).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('No mail server') });
  const spentLink = { level: 'refusal', code: 'link_expired' };
  expect(
    first.stderr
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([spentLink, spentLink]);

  const second = await serve({
    whileRunning: async (api) =>
      expect(await api.call('getPortal')).toMatchObject({ firmName: FIRM.firmName }),
  });
  expect(second.stdout).not.toContain('set-up');
});

test('a set-up link dies with a restart or after a day', async () => {
  const { serve, clock } = await installation();
  const [, earlier] = /#(\S+)/.exec((await serve()).stdout);
  await serve({
    async whileRunning(api, token) {
      expect(await api.refusal('startSetUp', { body: { token: earlier } })).toMatchObject({
        code: 'link_expired',
      });
      clock.advance(DAY_MS);
      expect(await api.refusal('startSetUp', { body: { token } })).toMatchObject({ code: 'link_expired' });
    },
  });
});

test('with the key missing or wrong it stops, and the saved copy opens the data again', async () => {
  const { serve, keyFile } = await installation();
  await serve();
  const saved = await readFile(keyFile, 'utf8');

  await rm(keyFile);
  expectOneLine(await serve(), 'The master key is missing');
  expect(existsSync(keyFile)).toBe(false);
  await writeFile(keyFile, 'ab'.repeat(32));
  expectOneLine(await serve(), 'is the wrong one');
  expectOneLine(await serve({ env: { PORTAL_KEY: 'hunter2' } }), 'PORTAL_KEY does not hold a master key');

  expect(await serve({ env: { PORTAL_KEY: saved } })).toMatchObject({ exitCode: 0 });
  await writeFile(keyFile, `\uFEFF${saved.trim()}\r\n`);
  expect(await serve()).toMatchObject({ exitCode: 0 });
});

test.each([
  [{ env: { PORTAL_URL: 'portal.example.com' } }, 'PORTAL_URL must be'],
  [{ env: { PORTAL_URL: 'https://example.com/portal' } }, 'with no path'],
  [{ env: { PORTAL_URL: 'http://portal.example.com' } }, 'https'],
  [{ args: ['--host', '0.0.0.0'] }, 'https'],
  [{ args: ['--port', '70000'] }, '0 to 65535'],
  [{ env: { PORTAL_RATE_LIMIT: 'lots' } }, 'PORTAL_RATE_LIMIT must be'],
  [{ env: { PORTAL_TRUST_PROXY: 'everyone' } }, 'PORTAL_TRUST_PROXY must be'],
  [{ env: { PORTAL_SMTP_URL: 'localhost' } }, 'PORTAL_SMTP_URL must'],
  [{ env: { PORTAL_SMTP_URL: 'smtp://127.0.0.1' } }, 'needs PORTAL_MAIL_FROM'],
  [{ env: { DATABASE_URL: 'mysql://127.0.0.1/db' } }, 'DATABASE_URL must'],
])('the bad setting %j stops it with one line, before anything is written', async (options, text) => {
  const { serve, data } = await installation();
  expectOneLine(await serve(options), text);
  expect(existsSync(data)).toBe(false);
});

test('a port in use, or a database that does not answer, stops it with one line', async () => {
  const { serve } = await installation();
  const other = await openPortal();
  const { port } = new URL(other.url);
  expectOneLine(await serve({ args: ['--port', port] }), `Port ${port} is in use`);

  await other.stop();
  const refused = await serve({ env: { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${port}/db` } });
  expectOneLine(refused, 'Could not open the database at DATABASE_URL');
  expect(refused.stderr).not.toContain('hunter2');
});

test('a demo and a practice refuse each other’s data', async () => {
  const demo = await installation();
  await (await demo.open('demo')).db.destroy();
  expectOneLine(await demo.serve(), 'holds a demo');

  const practice = await installation();
  await practice.serve();
  await expect(practice.open('demo')).rejects.toThrow('holds a real practice');
});
