import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openPayingPortal } from '../features/payments/testing/paying';
import { openPortal, temporaryFolder } from '../testing/vitest';

const hashOf = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

test('the app may use only the styles in its own page, and only the devices that calls and scans need', async () => {
  const webDir = await temporaryFolder();
  await writeFile(join(webDir, 'index.html'), '<style>\r\nbody { margin: 0 }</style>');
  const { headers } = await fetch(`${(await openPortal({ webDir })).url}/dashboard`);

  const policy = headers.get('content-security-policy');
  expect(policy.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      `style-src ${hashOf('')} ${hashOf('\nbody { margin: 0 }')}`,
    ]),
  );
  expect(policy).not.toMatch(/'unsafe-/);
  const permissions = headers.get('permissions-policy').split(', ');
  expect(permissions).toContain('geolocation=()');
  expect(permissions.filter((entry) => !entry.endsWith('=()'))).toEqual([
    'camera=(self)',
    'microphone=(self)',
    'display-capture=(self)',
  ]);
});

test('replies that are not pages, refusals included, cannot be sniffed, run or framed, and insist on https', async () => {
  const { url } = await openPortal({ env: { PORTAL_URL: 'https://portal.test' } });
  for (const path of ['/api/portal', '/api/entities', '/.well-known/assetlinks.json']) {
    expect(Object.fromEntries((await fetch(url + path)).headers), path).toMatchObject({
      'x-content-type-options': 'nosniff',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'strict-transport-security': 'max-age=31536000',
    });
  }
});

test('a plain page runs no script, and its policy allows all of its styles', async () => {
  const { gateway, start } = await openPayingPortal('local');
  const checkout = await start({ returnTo: 'app' });
  const { request } = gateway.sessionAt(checkout);
  for (const address of [checkout, request.successUrl]) {
    const reply = await fetch(address);
    const [policy, html] = [reply.headers.get('content-security-policy'), await reply.text()];
    expect(policy).toMatch(/^default-src 'none';(?!.*script-src)/);
    expect(policy).toContain(`style-src ${hashOf(/<style>(.*)<\/style>/s.exec(html)[1])};`);
    expect(html).not.toContain(' style=');
  }
});
