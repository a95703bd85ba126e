import { readFile } from 'node:fs/promises';
import { addBooking } from '../apps/server/src/features/bookings/testing/add-booking';
import { publishHours } from '../apps/server/src/features/bookings/testing/publish-hours';
import { button, expect, field, fill, goTo, heading, link, PHONE, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

// The journeys have two browsers, and up to sixteen accessibility scans.
test.slow();

const radio = (page, name) => page.getByRole('radio', { name });

async function practice(portal, availability = {}) {
  const accountant = await portal.addStaff({ name: 'Morgan Example' });
  await publishHours(portal, accountant, availability);
  const company = await portal.addEntity({ name: 'Alder Ltd', accountantId: accountant.id });
  const client = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  return { accountant, company, client };
}

test('check 6: of two clients who confirm one slot, one is booked and the other is told, and can go on', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { company, client } = await practice(portal);
  await publishHours(portal, await portal.addStaff({ name: 'Asha Example' }));
  const rival = await portal.addClient({ entityIds: [company.id] });
  const other = await anotherBrowser();
  await signIn(other, rival.email, { path: '/consultations/book' });
  await signIn(page, client.email);
  await goTo(page, 'Consultations');
  await expect(heading(page, 'Nothing booked')).toBeVisible();
  await link(page, 'Book a consultation').click();
  await expect(text(page, 'Morgan Example')).toBeVisible();
  await lookEveryWay(page, 'book');
  await other.setViewportSize({ width: 360, height: 640 });
  await radio(other, 'Monday 18 January').click();
  await expect(button(other, '09:00, 30 min')).toBeInViewport({ ratio: 1 });

  for (const [each, topic] of [
    [page, 'Salary or dividends?'],
    [other, 'VAT'],
  ]) {
    await radio(each, 'Tuesday 19 January, 6 free').click();
    await button(each, '09:30, 30 min').click();
    await fill(each, { Topic: topic });
  }
  // Both confirmations are on their way before either arrives, and this page's comes second.
  const held = new Promise((resolve) => page.route('**/api/bookings', resolve));
  await button(page, 'Confirm').click();
  const request = await held;
  await button(other, 'Confirm').click();
  await expect(text(other, /^Booked$/)).toBeVisible();
  await request.continue();
  await page.unroute('**/api/bookings');
  await expect(page.getByRole('alert')).toContainText('Slot no longer available');
  await expect(text(page, 'This is within 24 hours')).toHaveCount(0);
  await lookEveryWay(page, 'book-slot-taken');

  await button(page, 'Choose another time').click();
  await expect(radio(page, 'Tuesday 19 January, 5 free')).toBeChecked();
  await button(page, '10:00, 30 min').click();
  await expect(field(page, 'Topic')).toHaveValue('Salary or dividends?');
  await page.context().setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await expect(text(page, 'You can confirm once you are connected again')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Confirm').click();
  await expect(text(page, /^Booked$/)).toBeVisible();
  await lookEveryWay(page, 'consultation');

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20270119T100000Z');

  await link(page, /^Move$/).click();
  await radio(page, 'Wednesday 20 January').click();
  await button(page, '11:00, 30 min').click();
  await button(page, 'Confirm').click();
  await expect(text(page, 'Wed 20 Jan 2027')).toBeVisible();
  await button(page, 'Cancel consultation').click();
  await button(page, 'Yes, cancel it').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  await expect(heading(page, 'Nothing booked')).toBeVisible();
});

test('check 7: Join turns on by itself 10 minutes before the start, though the device’s clock is hours out', async ({
  page,
  portal,
}) => {
  const { accountant, company, client } = await practice(portal);
  const people = { clientId: client.id, accountantId: accountant.id, entityId: company.id };
  const booking = await addBooking(portal, { ...people, startsInMin: 30 });
  await page.setViewportSize(PHONE);
  await page.clock.install({ time: new Date('2027-01-15T07:00:00Z') });
  const unanswered = new Set();
  page.on('request', (request) => unanswered.add(request));
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));
  await signIn(page, client.email, { path: '/consultations' });
  await expect(text(page, 'Join opens today at 10:20')).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();

  async function pass(minutes) {
    // A jump of the clock would time them out.
    await expect.poll(() => unanswered.size).toBe(0);
    portal.clock.advance(minutes * 60_000);
    await page.clock.fastForward(minutes * 60_000);
  }
  await pass(19);
  await expect(button(page, 'Join')).toBeDisabled();
  await pass(2);
  await expect(link(page, /^Join$/)).toHaveAttribute('href', `/call/${booking.id}`);

  await addBooking(portal, { ...people, startsInMin: 4299, topic: 'Whether to register for VAT this year' });
  await expect(text(page, 'Join opens Mon 18 Jan at 09:50')).toBeVisible();
  await lookEveryWay(page, 'consultations');
  await link(page, 'Today, 10:30').click();
  await expect(text(page, 'Please contact Example & Co to cancel or move')).toBeVisible();
  await expect(button(page, 'Cancel consultation')).toHaveCount(0);

  await button(page, 'Consultations').click();
  await pass(39);
  await radio(page, 'Past').click();
  await expect(link(page, 'Today, 10:30')).toContainText('Ended');
});

test.describe('on a device that changes zone', () => {
  // Chromium takes only one override of its zone, so Playwright must set none.
  test.use({ timezoneId: '', portalOptions: { now: new Date('2027-03-10T15:00:00Z') } });

  test('row 2: slots are shown in the device’s zone, labelled, and are the same after switching zone and back', async ({
    page,
    portal,
  }) => {
    const { client } = await practice(portal, {
      hours: [{ weekday: 2, from: '09:00', until: '10:00', durationMin: 60 }],
    });
    const asClient = portal.as(client.email);
    const inLondon = await asClient.call('listSlots', { query: { from: '2027-03-30', to: '2027-03-30' } });
    const device = await page.context().newCDPSession(page);
    await page.clock.install();
    await signIn(page, client.email, { path: '/consultations/book' });

    for (const [timezoneId, on16th, on30th, note] of [
      ['America/New_York', '05:00', '04:00', 'Times are in New York time, not UK time.'],
      ['Europe/London', '09:00', '09:00', 'Choose a time.'],
      ['America/New_York', '05:00', '04:00', 'Times are in New York time, not UK time.'],
    ]) {
      await device.send('Emulation.setTimezoneOverride', { timezoneId });
      // An open screen notices within a minute.
      await page.clock.fastForward(60_000);
      for (const [day, time] of [
        ['Tuesday 16 March', on16th],
        ['Tuesday 30 March', on30th],
      ]) {
        await radio(page, day).click();
        await expect(heading(page, day)).toBeVisible();
        await expect(button(page, `${time}, 60 min`)).toBeVisible();
        await expect(text(page, note)).toBeVisible();
      }
    }

    await button(page, '04:00, 60 min').click();
    await fill(page, { Topic: 'Working abroad' });
    await button(page, 'Confirm').click();
    await expect(text(page, /^09:00 to 10:00$/)).toBeVisible();
    expect((await asClient.call('listBookings', { query: {} })).items).toMatchObject([
      { slotId: inLondon.items[0].id },
    ]);
  });
});

test('staff publish hours that a client sees live, take time off over a booking, and record an outcome', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { accountant, company, client } = await practice(portal, { hours: [] });
  const people = { clientId: client.id, accountantId: accountant.id, entityId: company.id };
  await addBooking(portal, { ...people, startsInMin: 4320 });
  await addBooking(portal, { ...people, startsInMin: -60 });
  const clientPage = await anotherBrowser();
  await signIn(clientPage, client.email, { path: '/consultations/book' });
  await expect(heading(clientPage, 'No times to book yet')).toBeVisible();

  await signIn(page, accountant.email, { path: '/staff/consultations' });
  await link(page, 'Availability').click();
  await button(page, /^Monday/).click();
  await button(page, 'Add hours').click();
  await button(page, 'From: 13:00').click();
  await lookEveryWay(page, 'availability-time');
  await radio(page, '11:00').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Monday 11:00 to 16:00 overlaps 09:00 to 12:00.')).toBeVisible();
  await lookEveryWay(page, 'availability-day');
  await button(page, 'From: 11:00').click();
  await radio(page, '14:00').click();
  await radio(page, '60-minute slots').last().click();
  await page.getByRole('checkbox').click();
  await button(page, 'Save').click();
  await expect(radio(clientPage, 'Tuesday 19 January, 8 free')).toBeVisible();

  await button(page, 'Add time off').click();
  await fill(page, { 'First day': '2027-01-18', 'Last day': '2027-01-19' });
  await button(page, 'Save').click();
  await expect(radio(clientPage, 'Tuesday 19 January')).toHaveCount(0);
  const covered = link(page, 'Jo Example is still booked for Mon 18 Jan, 10:00 to 10:30');
  await expect(covered).toBeVisible();
  await lookEveryWay(page, 'availability');
  await covered.click();
  await button(page, 'Cancel consultation').click();
  await button(page, 'Yes, cancel it').click();

  await radio(page, 'Past').click();
  await link(page, 'Today, 09:00').click();
  await button(page, 'Mark no-show').click();
  await expect(link(page, 'Today, 09:00')).toContainText('No-show');
  await expect(link(page, 'Mon 18 Jan')).toContainText('Cancelled');
  await lookEveryWay(page, 'staff-consultation');
});

test('the Consultations link goes back to the list as it was left', async ({ page, portal }) => {
  const { accountant, company, client } = await practice(portal);
  const people = { accountantId: accountant.id, clientId: client.id, entityId: company.id };
  await addBooking(portal, { ...people, startsInMin: -600, topic: 'Dividends' });
  await page.setViewportSize({ width: 1000, height: 800 });
  await signIn(page, client.email, { path: '/consultations' });
  await radio(page, 'Past').click();
  await link(page, /Dividends/).click();
  await expect(button(page, 'Consultations')).toBeVisible();

  await goTo(page, 'Consultations');
  await expect(button(page, 'Consultations')).toBeHidden();
  await expect(radio(page, 'Past')).toBeChecked();
});
