import { API_LEVEL, API_LEVEL_HEADER } from '@portal/contract';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../core/clock';
import { readSettings } from '../../core/settings';
import { ADMIN_EMAIL } from '../../testing';
import { openPortal } from '../../testing/vitest';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('an admin sees mail that keeps failing, hears why from a test, and sees it clear', async () => {
  const portal = await openPortal();
  const { admin, mailbox } = portal;
  async function statusLater() {
    portal.clock.advance(MINUTE_MS);
    await portal.catchUp();
    return admin.call('getSystemStatus');
  }
  mailbox.isRefusing = true;
  await portal.anonymous.call('requestPasswordReset', { body: { email: ADMIN_EMAIL } });
  await statusLater();
  const failing = await statusLater();
  expect([failing.mail.retryingCount, failing.troubles]).toEqual([1, expect.arrayContaining(['mail'])]);
  expect((await admin.refusal('sendTestMail')).message).toMatch(/did not take it: .*4\d\d/);

  mailbox.isRefusing = false;
  const recovered = await statusLater();
  expect(recovered.mail.waitingCount).toBe(0);
  expect(recovered.troubles).not.toContain('mail');
  await admin.call('sendTestMail');
  expect(mailbox.unread.at(-1)).toMatchObject({ to: [ADMIN_EMAIL], subject: 'A test from the portal' });
});

test('an address that the mail server repeats in its refusal stays out of the log', async () => {
  const portal = await openPortal();
  portal.mailbox.unknownAddresses.push(ADMIN_EMAIL);
  await portal.anonymous.call('requestPasswordReset', { body: { email: ADMIN_EMAIL } });
  await portal.catchUp();
  expect(portal.logged.map((line) => JSON.parse(line).level)).toEqual(['warn']);
  expect(portal.logged.join()).not.toContain(ADMIN_EMAIL);
});

test('an app older than the server is told to update, and a script that names no level is served', async () => {
  const { url } = await openPortal();
  const ask = (headers) => fetch(`${url}/api/portal`, { headers });
  const old = await ask({ [API_LEVEL_HEADER]: String(API_LEVEL - 1) });
  expect([old.status, (await old.json()).code]).toEqual([426, 'update_required']);
  for (const headers of [{}, { [API_LEVEL_HEADER]: String(API_LEVEL) }])
    expect((await ask(headers)).status).toBe(200);
});

test('the app-link files name the firm’s app, and are missing until it is set', async () => {
  const env = {
    PORTAL_APP_ID: 'test.example.portal',
    PORTAL_APPLE_TEAM_ID: 'AB12CD34EF',
    PORTAL_ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  };
  const [set, unset] = [await openPortal({ env }), await openPortal()];
  async function read(name) {
    expect((await fetch(`${unset.url}/.well-known/${name}`)).status).toBe(404);
    const reply = await fetch(`${set.url}/.well-known/${name}`, { redirect: 'error' });
    expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
    return reply.json();
  }
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    {
      appIDs: ['AB12CD34EF.test.example.portal'],
      components: expect.arrayContaining([{ '/': '/sign-in-link' }]),
    },
  ]);
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'test.example.portal', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect(() => readSettings({ data: 'data' }, { ...env, PORTAL_APP_ID: '' })).toThrow('PORTAL_APP_ID');
});
