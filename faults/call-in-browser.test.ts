import { chromium } from '@playwright/test';
import { CALL_PATH, LIVE_PATH } from '@portal/contract';
import { expect, onTestFinished, test } from 'vitest';
import { TEST_PASSWORD } from '../apps/server/src/testing';
import { freePort } from '../apps/server/src/testing/free-port';
import { CALL_ARGS, measureCall, watchConnections } from '../e2e/call-probe';
import { prepareBrowser } from '../scripts/lib/browser-tests.mjs';
import { startBalancer } from './balancer';
import { addPeople, eventually, newDeadline, timed } from './clients';
import { figure, practiceSite } from './harness';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function expectSoundAndPicture(page) {
  await page.waitForFunction(() => window.connections.length > 0);
  const before = await page.evaluate(measureCall);
  await eventually(async () => {
    const { frames, soundEnergy } = await page.evaluate(measureCall);
    return { sees: frames > before.frames + 3, hears: soundEnergy > before.soundEnergy + 0.001 };
  }).toEqual({ sees: true, hears: true });
}

test('in Chromium, a call and an open dashboard carry on while each server in turn is killed', async () => {
  const { PORTAL_CHROMIUM } = await prepareBrowser();
  const balancer = await startBalancer();
  const site = await practiceSite('postgres', { PORTAL_URL: balancer.url });
  const { client, accountant, booking } = await addPeople(site);
  const servers = new Map();
  async function addServer() {
    const port = await freePort();
    servers.set(port, await site.serve({ port }));
    balancer.ports.push(port);
    return servers.get(port);
  }
  const [first] = [await addServer(), await addServer()];
  const staff = await first.signIn(accountant.email);

  const browser = await chromium.launch({
    executablePath: PORTAL_CHROMIUM,
    args: CALL_ARGS,
  });
  onTestFinished(() => browser.close());
  async function signIn(email, path) {
    const page = await browser.newPage({ serviceWorkers: 'block' });
    page.setDefaultTimeout(90_000);
    await page.addInitScript(watchConnections);
    await page.goto(balancer.url + path);
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await button(page, 'Sign in').click();
    return page;
  }
  const portsOf = (path) => balancer.sockets.filter((socket) => socket.path === path).map(({ port }) => port);

  const dashboard = await signIn(client.email, '/');
  await eventually(() => portsOf(LIVE_PATH)).toHaveLength(1);
  const guest = await signIn(client.email, `/call/${booking.id}`);
  const host = await signIn(accountant.email, `/staff/call/${booking.id}`);
  for (const page of [guest, host]) {
    await page.getByText('Microphone on').waitFor();
    await button(page, 'Join call').click();
  }
  await Promise.all([guest, host].map(expectSoundAndPicture));
  const originals = [...balancer.ports];
  expect(portsOf(CALL_PATH)).toEqual(originals);

  for (const [round, port] of originals.entries()) {
    if (round > 0) await addServer();
    await servers.get(port).kill();
    const [press, state] = round === 0 ? ['Mute', 'visible'] : ['Unmute', 'hidden'];
    const signalledIn = await timed(async () => {
      await button(host, press).click();
      await guest.getByText('Alex Accountant is muted').waitFor({ state });
    });
    await expectSoundAndPicture(host);
    const label = `Quarter ${round + 1}`;
    await staff.call('createObligation', newDeadline(booking.entityId, label));
    await dashboard.getByText(label).first().waitFor();
    figure('Two servers', `in Chromium, "${press}" reached the other side ${signalledIn} after a kill`);
  }

  await expectSoundAndPicture(guest);
  for (const page of [guest, host])
    expect(await page.evaluate(measureCall)).toMatchObject({ connectionCount: 1 });

  // As for a read that was on a server when it died, while the page's socket was on another.
  let wasDropped = false;
  await dashboard.route(
    `**/${booking.entityId}/dashboard`,
    (route) => {
      wasDropped = true;
      return route.abort();
    },
    { times: 1 },
  );
  await staff.call('createObligation', newDeadline(booking.entityId, 'Quarter 3'));
  await dashboard.getByText('Quarter 3').first().waitFor();
  expect(wasDropped).toBe(true);

  await dashboard.reload();
  await dashboard.getByText('Quarter 2').first().waitFor();
});
