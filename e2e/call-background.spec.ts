import { setTimeout as pause } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import { addConsultation } from '../apps/server/src/features/calls/testing/caller';
import { CALL_ARGS, measureCall, watchConnections } from './call-probe';
import { CALL_BROWSER, expectToHear, expectToMove, join, openLobby } from './call-steps';
import { test as base, button, expect, TEST_PASSWORD, text } from './fixtures';

const AWAY_MS = 60_000;
const CHECK_EVERY_MS = 5000;

const test = base.extend({
  /** Playwright keeps every page visible, so the tab that is left belongs to Puppeteer. */
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async tabbedBrowser({}, use) {
    const browser = await puppeteer.launch({
      executablePath: CALL_BROWSER.launchOptions.executablePath ?? chromium.executablePath(),
      args: ['--no-sandbox', ...CALL_ARGS],
      // Without these a hidden tab is slowed down as it is for real people.
      ignoreDefaultArgs: [
        '--disable-background-timer-throttling',
        '--disable-backgrounding-occluded-windows',
        '--disable-renderer-backgrounding',
      ],
    });
    await use(browser);
    await browser.close();
  },
});

test.use(CALL_BROWSER);
test.slow();

test('check 8: sound flows both ways for a minute while the tab is hidden, and the call is live on return', async ({
  portal,
  page: host,
  tabbedBrowser,
}) => {
  const { client, accountant, booking } = await addConsultation(portal);
  await openLobby(host, accountant.email, `/staff/call/${booking.id}`);
  await join(host);

  const guest = await tabbedBrowser.newPage();
  await guest.evaluateOnNewDocument(watchConnections);
  await guest.goto(`${portal.url}/call/${booking.id}`);
  await guest.locator('input[aria-label="E-mail"]').fill(client.email);
  await guest.locator('input[aria-label="Password"]').fill(TEST_PASSWORD);
  await guest.locator('[aria-label="Sign in"]').click();
  await guest.waitForSelector('::-p-text(Microphone on)');
  await guest.waitForSelector('::-p-text(Nobody can see)');
  await guest.locator('[aria-label="Join call"]').click();
  await Promise.all([expectToHear(guest), expectToHear(host)]);

  await (await tabbedBrowser.newPage()).bringToFront();
  await expect.poll(() => guest.evaluate(() => document.hidden)).toBe(true);
  const measureBoth = () => Promise.all([guest.evaluate(measureCall), host.evaluate(measureCall)]);
  let before = await measureBoth();
  for (const hiddenAt = performance.now(); performance.now() - hiddenAt < AWAY_MS; ) {
    await pause(CHECK_EVERY_MS);
    const now = await measureBoth();
    expect(now).toMatchObject([{ isHidden: true, playerCount: 1 }, { playerCount: 1 }]);
    for (const side of [0, 1])
      expect(now[side].soundEnergy).toBeGreaterThan(before[side].soundEnergy + 0.001);
    before = now;
  }

  await guest.bringToFront();
  await expect
    .poll(async () => (await guest.evaluate(measureCall)).frames)
    .toBeGreaterThan(before[0].frames + 3);
  expect(await guest.evaluate(measureCall)).toMatchObject({ isHidden: false, connectionCount: 1 });
  await expectToMove(host, 'Chloe Client’s camera');
  await button(host, 'Mute').click();
  await guest.waitForSelector('::-p-text(Alex Accountant is muted)');
  await guest.locator('[aria-label="Leave"]').click();
  await expect(text(host, 'They have left the call.')).toBeVisible();
});
