import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { routes } from '@portal/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../core/clock';
import { openPortal, temporaryFolder } from '../testing/vitest';

async function builtApp() {
  const webDir = await temporaryFolder();
  await mkdir(join(webDir, '_expo'));
  await writeFile(join(webDir, 'index.html'), '<title>App</title>');
  await writeFile(join(webDir, '_expo/entry-1.js'), 'plain');
  await writeFile(join(webDir, '_expo/entry-1.js.br'), brotliCompressSync('compressed'));
  return webDir;
}

test('any screen’s address gives the app, and hashed files come compressed and cached for good', async () => {
  const { url } = await openPortal({ webDir: await builtApp() });
  for (const path of ['/', '/clients/123?tab=due']) {
    const page = await fetch(url + path);
    expect([page.status, await page.text()]).toEqual([200, '<title>App</title>']);
    expect(page.headers.get('cache-control')).toBe('no-cache');
  }
  const script = await fetch(`${url}/_expo/entry-1.js`, { headers: { 'accept-encoding': 'gzip, br' } });
  expect(await script.text()).toBe('compressed');
  expect(script.headers.get('cache-control')).toContain('immutable');

  for (const path of ['/_expo/entry-0.js', '/api/nothing', '/api/entities/%zz']) {
    const missing = await fetch(url + path);
    expect([missing.status, (await missing.json()).code]).toEqual([404, 'not_found']);
    expect(missing.headers.get('cache-control')).toBe('no-store');
  }
});

test('a browser that holds the last release’s page is given the new one, though it is the same size', async () => {
  const webDir = await builtApp();
  const { url } = await openPortal({ webDir });
  const etag = (await fetch(url, { method: 'HEAD' })).headers.get('etag');
  // Left to itself, fetch would add `no-cache`, which asks for the whole page whatever the tag.
  const askAgain = () => fetch(url, { headers: { 'if-none-match': etag, 'cache-control': 'max-age=0' } });
  expect((await askAgain()).status).toBe(304);

  await writeFile(join(webDir, 'index.html'), '<title>New</title>');
  await utimes(join(webDir, 'index.html'), new Date('2100-01-01'), new Date('2100-01-01'));
  expect(await (await askAgain()).text()).toBe('<title>New</title>');
});

test('pages may run only their own scripts, and insist on https only where there is https', async () => {
  const webDir = await builtApp();
  const plain = (await fetch((await openPortal({ webDir })).url)).headers;
  expect(plain.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(plain.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(plain.has('strict-transport-security')).toBe(false);

  const secure = (await fetch((await openPortal({ webDir, env: { PORTAL_URL: 'https://portal.test' } })).url))
    .headers;
  expect(secure.get('content-security-policy')).toContain('wss://portal.test');
  expect(secure.has('strict-transport-security')).toBe(true);
});

test('a portal whose web app is not built says so', async () => {
  const { url } = await openPortal({ webDir: join(await temporaryFolder(), 'missing') });
  expect(await (await fetch(url)).text()).toContain('not built');
});

test.each([
  ['application/json', '{"email":', 400, 'invalid_input'],
  ['application/json', '[]', 400, 'invalid_input'],
  ['application/json', '', 400, 'invalid_input'],
  ['text/plain', '{}', 400, 'invalid_input'],
  ['application/json', `"${'x'.repeat(70_000)}"`, 413, 'too_large'],
])('a bad body gets a clear refusal (%#)', async (type, body, status, code) => {
  const { url } = await openPortal();
  const reply = await fetch(`${url}/api/sessions`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([reply.status, (await reply.json()).code]).toEqual([status, code]);
});

test('refusals come in order: session, role, then a malformed id', async () => {
  const portal = await openPortal();
  const client = portal.as((await portal.addClient()).email);
  const input = { params: { obligationId: "' or 1=1\0" }, body: {} };
  expect((await portal.anonymous.refusal('updateObligation', input)).status).toBe(401);
  expect((await client.refusal('updateObligation', input)).status).toBe(403);
  expect((await portal.admin.refusal('updateObligation', input)).status).toBe(404);
});

test('every field at fault gets its own message', async () => {
  const { admin } = await openPortal();
  const { fields } = await admin.refusal('createEntity', { body: { name: ' ', utr: '12', isPublic: 'yes' } });
  expect(fields).toEqual({
    name: 'Enter the name of the business.',
    kind: 'Choose a type of business.',
    utr: 'A UTR has 10 digits.',
    isPublic: 'This is missing or not valid.',
  });
});

test('a fault in the server is logged, changes nothing and tells the caller no detail', async () => {
  const portal = await openPortal();
  await sql`alter table obligations rename to elsewhere`.execute(portal.deps.db);
  const refusal = await portal.admin.refusal('createEntity', { body: { name: 'A', kind: 'llp' } });

  expect(refusal).toEqual({
    status: 500,
    code: 'internal',
    message: expect.not.stringContaining('obligations'),
  });
  expect(portal.logged.join('')).toContain('POST /api/entities failed');
  expect(await portal.deps.db.selectFrom('entities').select('id').execute()).toEqual([]);
});

test('each user has their own allowance of requests, which returns after a minute', async () => {
  const portal = await openPortal({ env: { PORTAL_RATE_LIMIT: '2' } });
  await portal.admin.call('getMe');
  await portal.admin.call('getMe');

  const { status, headers } = await portal.admin.send('getMe');
  expect([status, headers.get('retry-after')]).toEqual([429, '60']);
  expect((await portal.as((await portal.addClient()).email).send('getMe')).status).toBe(200);
  portal.clock.advance(MINUTE_MS);
  expect((await portal.admin.send('getMe')).status).toBe(200);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await openPortal()).anonymous.call('getOpenApi');
  for (const [name, route] of Object.entries(routes)) {
    expect(paths[route.path][route.method.toLowerCase()].operationId).toBe(name);
  }
  const { post } = paths['/api/entities/{entityId}/obligations'];
  expect(post.parameters).toMatchObject([
    { name: 'entityId', in: 'path', required: true },
    { name: 'idempotency-key', in: 'header' },
  ]);
  expect(post.requestBody.content['application/json'].schema.required).toEqual([
    'periodLabel',
    'dueDate',
    'type',
  ]);
  expect(Object.keys(post.responses)).toEqual(['200', '400', '401', '403', '404', '409', '413', '429']);
});

test('the service worker and the manifest are checked afresh each time, and never stood in for by the page', async () => {
  const webDir = await builtApp();
  const { url } = await openPortal({ webDir });
  const types = { 'sw.js': 'javascript', 'manifest.webmanifest': 'application/manifest+json' };
  for (const [name, type] of Object.entries(types)) {
    expect((await fetch(`${url}/${name}`)).status).toBe(404);
    await writeFile(join(webDir, name), '{}');
    const { headers } = await fetch(`${url}/${name}`);
    expect(headers.get('content-type')).toContain(type);
    expect(headers.get('cache-control')).toBe('no-cache');
  }
});
