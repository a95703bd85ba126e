import { addConsultation } from '../apps/server/src/features/calls/testing/caller';
import { measureCall } from './call-probe';
import {
  CALL_BROWSER,
  expectMediaBothWays,
  expectToHear,
  expectToMove,
  join,
  openLobbies,
  openLobby,
  picture,
} from './call-steps';
import { button, expect, goTo, heading, link, test, text } from './fixtures';
import { lookEveryWay } from './look';

test.use(CALL_BROWSER);
test.slow();

/** Lists the page's microphones, cameras and screens that are running, in `window.capturing()`. */
function watchCaptures() {
  const tracks = [];
  for (const name of ['getUserMedia', 'getDisplayMedia']) {
    const open = navigator.mediaDevices[name].bind(navigator.mediaDevices);
    navigator.mediaDevices[name] = async (wanted) => {
      if (window.refuse?.(name, wanted)) throw new DOMException('Permission denied', 'NotAllowedError');
      const stream = await open(wanted);
      tracks.push(...stream.getTracks());
      return stream;
    };
  }
  window.capturing = () => tracks.filter((track) => track.readyState === 'live').map((track) => track.kind);
}

const capturing = (page) => expect.poll(() => page.evaluate(() => window.capturing()));

test('two people meet, mute, share a screen and look at other screens while they talk', async ({
  portal,
  page: guest,
  anotherBrowser,
}) => {
  const host = await anotherBrowser();
  for (const page of [guest, host]) await page.addInitScript(watchCaptures);
  await openLobbies(portal, guest, host);
  await expectToMove(guest, 'Your camera');

  await join(guest);
  await expect(text(guest, 'Waiting for Alex Accountant…')).toBeVisible();

  await join(host);
  await expectMediaBothWays(guest, host);
  expect((await guest.evaluate(measureCall)).route).not.toContain('relay');

  await button(host, 'Mute').click();
  await expect(text(guest, 'Alex Accountant is muted')).toBeVisible();
  await expect
    .poll(async () => {
      const before = await guest.evaluate(measureCall);
      // The pretend microphone beeps every second, and 100 packets last two.
      await expect
        .poll(async () => (await guest.evaluate(measureCall)).audioPackets)
        .toBeGreaterThan(before.audioPackets + 100);
      return (await guest.evaluate(measureCall)).soundEnergy - before.soundEnergy;
    })
    .toBeLessThan(0.0001);
  await lookEveryWay(guest, 'call');
  await button(host, 'Unmute').click();

  await button(guest, 'Stop video').click();
  await expect(text(host, 'Chloe Client’s camera is off')).toBeVisible();
  await capturing(guest).toEqual(['audio']);
  await button(guest, 'Start video').click();

  await host.evaluate(() => Object.assign(window, { refuse: (name) => name === 'getDisplayMedia' }) && null);
  await button(host, 'Share screen').click();
  await expect(text(host, 'Your screen is not being shared')).toBeVisible();
  await expectMediaBothWays(guest, host);

  await host.evaluate(() => delete window.refuse);
  await button(host, 'Share screen').click();
  await expect(text(guest, 'Alex Accountant is sharing their screen')).toBeVisible();
  await expectToMove(guest, 'Alex Accountant’s screen');
  await button(guest, 'Enlarge').click();
  await expectToMove(guest.getByRole('dialog'), 'Alex Accountant’s screen');
  await lookEveryWay(guest, 'call-shared-screen');
  const sentSurface = () =>
    window.connections[0]
      .getSenders()
      .find(({ track }) => track.kind === 'video')
      .track.getSettings().displaySurface;
  expect(await host.evaluate(sentSurface)).toBe('monitor');
  await goTo(host, 'People');
  await button(host, 'Stop sharing').click();
  await capturing(host).toEqual(['audio', 'video']);

  await goTo(guest, 'Dashboard');
  await goTo(guest, 'Documents');
  await expect(link(guest, /In a call with Alex Accountant/)).toBeVisible();
  await Promise.all([expectToHear(guest), expectToHear(host)]);
  await lookEveryWay(guest, 'call-bar');
  await link(guest, /Return to the call/).click();
  await expectToMove(guest, 'Alex Accountant’s camera');

  await goTo(host, 'Settings');
  await button(host, 'Sign out').click();
  await expect(text(guest, 'They have left the call.')).toBeVisible();
  await capturing(host).toEqual([]);

  await button(guest, 'Leave').click();
  await expect(heading(guest, 'You left the call')).toBeVisible();
  await capturing(guest).toEqual([]);
  await expect(guest.locator('audio')).toHaveCount(0);
});

test('a call runs on past its end time and through a restart of the server', async ({
  portal,
  page: guest,
  anotherBrowser,
}) => {
  const host = await anotherBrowser();
  const { booking } = await openLobbies(portal, guest, host);
  await join(host, guest);
  await expectMediaBothWays(guest, host);
  const { iceName } = await guest.evaluate(measureCall);

  portal.clock.set(new Date(Date.parse(booking.end) + 20 * 60_000));
  await portal.catchUp();
  // This goes through the server, so the passes that it sent first have arrived.
  for (const page of [guest, host]) await button(page, 'Stop video').click();
  for (const page of [guest, host]) await expect(text(page, /’s camera is off$/)).toBeVisible();

  await portal.stop();
  await Promise.all([expectToHear(guest), expectToHear(host)]);
  for (const page of [guest, host]) await button(page, 'Start video').click();
  await portal.restart();
  await expectMediaBothWays(guest, host);
  expect(await guest.evaluate(measureCall)).toMatchObject({ connectionCount: 1, iceName });

  await guest.reload();
  await expect(text(host, 'They have left the call.')).toBeVisible();
  await button(guest, 'Rejoin a call that is running over').click();
  await join(guest);
  await expectMediaBothWays(guest, host);
});

test('a call survives a refused camera and a failed token, and a second device takes it over', async ({
  portal,
  page: guest,
  anotherBrowser,
}) => {
  const [host, laptop] = [await anotherBrowser(), await anotherBrowser()];
  const { client, accountant, booking } = await addConsultation(portal);
  for (const page of [guest, host]) {
    await page.addInitScript(watchCaptures);
    await page.addInitScript(() => Object.assign(window, { refuse: (_name, wanted) => wanted.video }));
  }
  await openLobby(guest, client.email, `/call/${booking.id}`);
  await expect(text(guest, 'The camera is not allowed')).toBeVisible();
  await expect(text(guest, /The call works with sound only\. Open this site’s settings/)).toBeVisible();
  await guest.route('**/call-token', (route) => route.abort(), { times: 1 });
  await join(guest);
  await expect(text(guest, 'Can’t start call, retry')).toBeVisible();
  await lookEveryWay(guest, 'call-lobby');
  await button(guest, 'Retry').click();
  await openLobby(host, accountant.email, `/staff/call/${booking.id}`);
  await join(host);
  await Promise.all([expectToHear(guest), expectToHear(host)]);

  for (const page of [guest, host]) {
    await page.evaluate(() => delete window.refuse);
    await button(page, 'Start video').click();
  }
  await expectMediaBothWays(guest, host);

  await openLobby(laptop, client.email, `/call/${booking.id}`);
  await join(laptop);
  await expect(heading(guest, 'The call moved to your other device')).toBeVisible();
  await capturing(guest).toEqual([]);
  await expectMediaBothWays(laptop, host);

  await portal.as(accountant.email).call('cancelBooking', { params: { bookingId: booking.id } });
  for (const page of [laptop, host])
    await expect(text(page, 'This consultation was cancelled or moved.')).toBeVisible();
  await expect(picture(laptop, 'Your camera')).toHaveCount(0);
});
