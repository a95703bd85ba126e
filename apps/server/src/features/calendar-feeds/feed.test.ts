import ICAL from 'ical.js';
import { expect, test, vi } from 'vitest';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { addBooking } from '../bookings/testing/add-booking';

const NAME = 'Łódź; Café, \\n "BEGIN:VEVENT" Ltd';

async function eventsAt(url) {
  const reply = await fetch(url);
  expect(reply.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const calendar = new ICAL.Component(ICAL.parse(await reply.text()));
  expect(calendar.hasProperty('method')).toBe(false);
  return calendar.getAllSubcomponents('vevent').map((event) => {
    const { uid, summary, startDate, endDate } = new ICAL.Event(event);
    return { uid, summary, start: String(startDate), end: String(endDate) };
  });
}

async function withFeed() {
  const portal = await openPortal();
  const [client, accountant] = [await portal.addClient(), await portal.addStaff()];
  const { id: entityId } = await portal.addEntity({
    name: NAME,
    clientIds: [client.id],
    accountantId: accountant.id,
  });
  const task = await portal.addObligation({ entityId, dueDate: '2027-08-07', note: 'A private note' });
  await portal.addObligation({ entityId: (await portal.addEntity()).id });
  const booking = await addBooking(portal, {
    entityId,
    clientId: client.id,
    accountantId: accountant.id,
    startsInMin: 60,
  });
  const linkOf = async ({ email }) => (await portal.as(email).call('renewCalendarFeed')).url;
  return { portal, client, accountant, entityId, task, booking, linkOf };
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a feed holds a person’s own deadlines as whole days and their consultations, on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const { client, accountant, task, booking, linkOf } = await withFeed();
    for (const person of [client, accountant]) {
      const url = await linkOf(person);
      expect(await eventsAt(url)).toMatchObject([
        { uid: task.id, summary: `Submit VAT return: ${NAME}`, start: '2027-08-07', end: '2027-08-08' },
        { uid: booking.id, start: '2027-01-15T11:00:00Z' },
      ]);
      expect(await (await fetch(url)).text()).not.toContain('private note');
    }
    vi.unstubAllEnvs();
  },
);

test('what is done, or no longer theirs to see, leaves the feed', async () => {
  const { portal, client, accountant, entityId, task, linkOf } = await withFeed();
  const [theirs, staffs] = [await linkOf(client), await linkOf(accountant)];
  await portal.admin.call('unlinkClient', { params: { entityId, userId: client.id } });
  expect(await eventsAt(theirs)).toEqual([]);
  expect(await eventsAt(staffs)).toMatchObject([{ uid: task.id }]);
  await portal.admin.call('updateObligation', {
    params: { obligationId: task.id },
    body: { version: task.version, status: 'done' },
  });
  expect(await eventsAt(staffs)).toEqual([]);
});

test('a link is not stored, and stops when it is replaced or revoked', async () => {
  const { portal, client, linkOf } = await withFeed();
  const [first, second] = [await linkOf(client), await linkOf(client)];
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toContain(second.split('/').at(-2));
  expect([(await fetch(first)).status, (await fetch(second)).status]).toEqual([404, 200]);
  await portal.as(client.email).call('revokeCalendarFeed');
  expect((await fetch(second)).status).toBe(404);
  expect(await portal.as(client.email).call('getCalendarFeed')).toEqual({ createdAt: null });
});
