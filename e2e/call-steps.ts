import { addConsultation } from '../apps/server/src/features/calls/testing/caller';
import { CALL_ARGS, measureCall, watchConnections } from './call-probe';
import { button, expect, signIn } from './fixtures';

export const CALL_BROWSER = {
  launchOptions: { executablePath: process.env.PORTAL_CHROMIUM || undefined, args: CALL_ARGS },
};

export const picture = (page, name: string) => page.getByRole('img', { name, exact: true });

export async function openLobby(page, email: string, path: string, turnPort?: number) {
  await page.addInitScript(watchConnections, turnPort);
  await signIn(page, email, { path });
  await expect(page.getByText(/^Microphone (on|off)$/)).toBeVisible();
}

/** Chloe Client and Alex Accountant, each at the device check. */
export async function openLobbies(portal, guest, host, turnPorts: number[] = []) {
  const made = await addConsultation(portal);
  await openLobby(guest, made.client.email, `/call/${made.booking.id}`, turnPorts[0]);
  await openLobby(host, made.accountant.email, `/staff/call/${made.booking.id}`, turnPorts[1]);
  return made;
}

export async function join(...pages) {
  for (const page of pages) await button(page, 'Join call').click();
}

export async function expectToHear(page, timeout?: number) {
  await page.waitForFunction(() => window.connections.length > 0);
  const before = await page.evaluate(measureCall);
  await expect
    .poll(async () => (await page.evaluate(measureCall)).soundEnergy, { message: 'sound', timeout })
    .toBeGreaterThan(before.soundEnergy + 0.001);
  expect(await page.evaluate(measureCall)).toMatchObject({ playerCount: 1 });
}

/** Compares what is drawn on the screen, so a frozen or blank picture fails. */
export async function expectToMove(page, name: string, timeout?: number) {
  const seen = new Set();
  const look = () =>
    picture(page, name)
      .locator('video')
      .evaluate((video) => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
        canvas.getContext('2d').drawImage(video, 0, 0, 64, 36);
        return canvas.toDataURL();
      });
  await expect
    .poll(async () => seen.add(await look()).size, { message: name, timeout, intervals: [250] })
    .toBeGreaterThan(3);
}

export async function expectMediaBothWays(guest, host, timeout?: number) {
  await Promise.all([
    expectToMove(guest, 'Alex Accountant’s camera', timeout),
    expectToMove(host, 'Chloe Client’s camera', timeout),
  ]);
  await Promise.all([expectToHear(guest, timeout), expectToHear(host, timeout)]);
}
