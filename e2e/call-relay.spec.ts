import { startCoturn } from '../apps/server/src/testing/coturn';
import { measureCall } from './call-probe';
import { CALL_BROWSER, expectMediaBothWays, join, openLobbies, picture } from './call-steps';
import { test as base, button, expect, text } from './fixtures';
import { lookEveryWay } from './look';
import { openPathTo } from './network-path';

const TRY_MS = 8000;
/** Long enough for a drop to be noticed, and for all three tries. */
const GIVES_UP_WITHIN_MS = 50_000;

/** Moves the pages' clocks on by so many tries, in place of waiting for them to fail. */
async function skipTries(pages, count: number) {
  for (let skipped = 0; skipped < count; skipped++) {
    await Promise.all(pages.map((page) => page.clock.fastForward(TRY_MS)));
  }
}

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async coturn({}, use) {
    const coturn = await startCoturn();
    await use(coturn);
    await coturn.stop();
  },
  async paths({ coturn }, use) {
    const paths = [await openPathTo(coturn.port), await openPathTo(coturn.port)];
    await use(paths);
    for (const path of paths) path.close();
  },
  // coturn judges credentials by the real time.
  portalOptions: ({ coturn }, use) =>
    use({
      now: new Date(),
      env: { PORTAL_TURN_URLS: coturn.url, PORTAL_TURN_SECRET: coturn.secret, PORTAL_TURN_ONLY: 'true' },
    }),
});

test.use(CALL_BROWSER);
test.slow();

test('row 49: with coturn stopped a relayed call says so in a set time, and with it running it connects', async ({
  portal,
  coturn,
  page: guest,
  anotherBrowser,
}) => {
  const host = await anotherBrowser();
  for (const page of [guest, host]) await page.clock.install();
  await openLobbies(portal, guest, host);
  await coturn.stop();
  await join(host, guest);
  for (const page of [guest, host]) await page.waitForFunction(() => window.connections.length > 0);
  // The first try and three more.
  await skipTries([guest, host], 4);
  for (const page of [guest, host])
    await expect(text(page, 'The call has lost its connection')).toBeVisible();
  await lookEveryWay(guest, 'call-lost');

  await coturn.start();
  await button(guest, 'Reconnect').click();
  await expectMediaBothWays(guest, host);
  for (const page of [guest, host])
    expect((await page.evaluate(measureCall)).route).toEqual(['relay', 'relay']);
});

test('row 48: media returns both ways after either side changes network, or both, and otherwise there is Reconnect', async ({
  portal,
  paths,
  page: guest,
  anotherBrowser,
}) => {
  const host = await anotherBrowser();
  const [guestPath, hostPath] = paths;
  for (const page of [guest, host]) await page.clock.install();
  await openLobbies(portal, guest, host, [guestPath.port, hostPath.port]);
  await join(host, guest);
  await expectMediaBothWays(guest, host);

  for (const dropped of [[guestPath], [hostPath], paths]) {
    const before = await guest.evaluate(measureCall);
    for (const path of dropped) path.changeNetwork();
    await expect
      .poll(async () => (await guest.evaluate(measureCall)).iceName, { timeout: GIVES_UP_WITHIN_MS })
      .not.toBe(before.iceName);
    await expectMediaBothWays(guest, host, GIVES_UP_WITHIN_MS);
  }
  for (const page of [guest, host])
    expect(await page.evaluate(measureCall)).toMatchObject({ connectionCount: 1 });

  let tries = 0;
  guest.on('request', (request) => request.url().endsWith('/call-token') && tries++);
  guestPath.setDown(true);
  for (const page of [guest, host]) {
    await expect(text(page, /^Reconnecting… try \d of 3$/)).toBeVisible({ timeout: GIVES_UP_WITHIN_MS });
  }
  await expect(async () => {
    await guest.clock.fastForward(TRY_MS / 4);
    expect(await text(guest, 'Reconnecting… try 3 of 3').count()).toBe(1);
  }).toPass({ intervals: [250], timeout: GIVES_UP_WITHIN_MS });
  await skipTries([guest, host], 4);
  for (const page of [guest, host]) await expect(button(page, 'Reconnect')).toBeVisible();
  expect(tries).toBe(3);

  guestPath.setDown(false);
  await button(host, 'Reconnect').click();
  await expectMediaBothWays(guest, host);
});

test('when the other device dies without a word, the call ends by itself and can be rejoined', async ({
  portal,
  paths,
  page: guest,
  anotherBrowser,
}) => {
  const host = await anotherBrowser();
  const [, hostPath] = paths;
  await guest.clock.install();
  await openLobbies(portal, guest, host, [undefined, hostPath.port]);
  await join(host, guest);
  await expect(picture(guest, 'Alex Accountant’s camera')).toBeVisible({ timeout: GIVES_UP_WITHIN_MS });
  const tracks = await guest.evaluateHandle(() =>
    window.connections
      .at(-1)
      .getSenders()
      .map(({ track }) => track),
  );
  const trackStates = () => tracks.evaluate((all) => all.map(({ readyState }) => readyState));

  await host.context().setOffline(true);
  hostPath.setDown(true);
  await expect(text(guest, /^Reconnecting… try \d of 3$/)).toBeVisible({ timeout: GIVES_UP_WITHIN_MS });
  await skipTries([guest], 4);
  await expect(button(guest, 'Reconnect')).toBeVisible();
  expect(await trackStates()).toEqual(['live', 'live']);

  await guest.clock.fastForward('05:00');
  await expect(text(guest, 'The connection did not come back')).toBeVisible();
  await expect.poll(trackStates).toEqual(['ended', 'ended']);
  await button(guest, 'Rejoin').click();
  await expect(button(guest, 'Join call')).toBeVisible();
});
