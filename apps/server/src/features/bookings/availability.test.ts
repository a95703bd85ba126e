import { expect, test } from 'vitest';
import { listenAs } from '../../testing/live-client';
import { about, diaryWorld } from './testing/diary-world';
import { everyDay, publishHours } from './testing/publish-hours';

const tuesday = (from, until, durationMin) => ({ weekday: 2, from, until, durationMin });
const timesOf = (slots) => slots.map(({ start }) => start.slice(11, 16));

test('row 1: Tuesday 09:00 stays 09:00 in London across both clock changes, and each can be booked', async () => {
  const { slotsOn, book } = await diaryWorld({ hours: [tuesday('09:00', '10:00', 60)] });
  const slots = [
    ...(await slotsOn('2027-03-20', '2027-03-31')),
    ...(await slotsOn('2027-10-25', '2027-11-05')),
  ];
  const starts = ['2027-03-23T09', '2027-03-30T08', '2027-10-26T08', '2027-11-02T09'].map(
    (hour) => `${hour}:00:00.000Z`,
  );
  expect(slots).toMatchObject(starts.map((start) => ({ start, bookingId: null })));
  for (const slot of slots)
    expect(await book(slot)).toMatchObject({ status: 'booked', start: slot.start, durationMin: 60 });
});

test('row 7: overlapping hours are refused, and so is a slot that overlaps a booking from earlier hours', async () => {
  const { portal, accountant, staff, asSam, asJo, slotsOn, request, book } = await diaryWorld({
    hours: [tuesday('10:00', '11:30', 30)],
  });
  const hours = [tuesday('10:00', '11:00', 60), tuesday('10:30', '11:00', 30)];
  expect(
    await staff.refusal('updateAvailability', {
      params: { userId: accountant.id },
      body: { version: 1, hours },
    }),
  ).toMatchObject({
    status: 400,
    message: 'Tuesday 10:00 to 11:00 overlaps 10:30 to 11:00.',
  });

  const [, halfPast] = await slotsOn('2027-01-19');
  await publishHours(portal, accountant, { hours: [hours[0]] });
  const [wholeHour] = await slotsOn('2027-01-19');
  const replies = await Promise.all([
    asSam.send('createBooking', request(halfPast)),
    asJo.send('createBooking', request(wholeHour)),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([409, 200]);

  await publishHours(portal, accountant, { hours: [tuesday('10:00', '11:30', 30)] });
  const left = await slotsOn('2027-01-19');
  expect(timesOf(left)).toEqual(['11:00']);
  expect(await asSam.refusal('createBooking', request(halfPast))).toMatchObject({ code: 'slot_taken' });
  await book(left[0]);
});

test('new hours and time off drop no booking, and the reply names those that time off covers', async () => {
  const { portal, accountant, asJo, slotsOn, book } = await diaryWorld();
  const [covered, clear] = [
    await book((await slotsOn('2027-01-19'))[3]),
    await book((await slotsOn('2027-01-19'))[0]),
  ];
  const timeOff = [{ firstDay: '2027-01-19', from: '10:30', lastDay: '2027-01-21' }];
  expect((await publishHours(portal, accountant, { timeOff })).coveredBookings).toEqual([covered]);
  expect(timesOf(await slotsOn('2027-01-19', '2027-01-21'))).toEqual(['09:30', '10:00']);
  expect(await slotsOn('2027-01-22')).toHaveLength(6);

  await publishHours(portal, accountant, { hours: [] });
  expect((await asJo.call('listBookings', { query: {} })).items).toEqual([clear, covered]);
  expect((await asJo.call('listAccountants')).items).toEqual([]);

  portal.clock.set('2027-01-22T00:00Z');
  expect((await publishHours(portal, accountant)).timeOff).toEqual([]);
});

test('slots start after the minimum notice and within a year, and the server holds to both', async () => {
  const { portal, accountant, asJo, slotsOn, request } = await diaryWorld();
  const today = await slotsOn('2027-01-01', '2027-01-15');
  expect(timesOf(today)).toEqual(['10:30', '11:00', '11:30']);

  await publishHours(portal, accountant, { noticeHours: 25 });
  expect(timesOf(await slotsOn('2027-01-15', '2027-01-16'))).toEqual(['11:00', '11:30']);
  expect((await asJo.call('listAccountants')).items).toEqual([
    { id: accountant.id, name: 'Asha Example', nextFreeAt: '2027-01-16T11:00:00.000Z' },
  ]);
  expect(await asJo.refusal('createBooking', request(today[0]))).toMatchObject({ code: 'slot_taken' });

  const farthest = await slotsOn('2028-01-15', '2099-01-01');
  expect(farthest).toHaveLength(6);
  portal.clock.set('2027-01-14T10:00Z');
  expect(await asJo.refusal('createBooking', request(farthest[0]))).toMatchObject({ code: 'slot_taken' });
});

test('pages of several accountants’ slots join up in order', async () => {
  const { portal, asJo } = await diaryWorld();
  await publishHours(portal, await portal.addStaff(), { hours: everyDay('09:00', '11:00', 60) });
  const query = { from: '2027-02-01', to: '2027-02-03' };
  const { items: all } = await asJo.call('listSlots', { query });
  expect(all).toHaveLength(24);

  const paged = [];
  let cursor: string | undefined;
  do {
    const page = await asJo.call('listSlots', { query: { ...query, limit: 5, cursor } });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(all);
  expect(await asJo.refusal('listSlots', { query: { ...query, cursor: 'x' } })).toMatchObject({
    status: 400,
  });
  expect((await asJo.refusal('listSlots', { query: { ...query, to: '2027-01-01' } })).message).toBe(
    'The last date is before the first.',
  );
});

test('bad hours are refused by name, a stale edit is refused, and only an admin keeps another’s diary', async () => {
  const { portal, accountant, staff, jo } = await diaryWorld();
  const params = { userId: accountant.id };
  const cases = [
    [{ hours: [tuesday('12:00', '09:00', 30)] }, 'Tuesday 12:00 to 09:00 must end after it starts.'],
    [
      { hours: [tuesday('09:00', '10:30', 60)] },
      'Tuesday 09:00 to 10:30 does not divide into 60-minute slots.',
    ],
    [{ hours: [tuesday('9am', '10:00', 30)] }, 'Use a time on the hour or half hour, such as 09:30.'],
    [{ hours: [tuesday('09:00', '10:30', 45)] }, 'Choose 30 or 60 minutes.'],
    [{ timeOff: [{ firstDay: '2027-02-02', lastDay: '2027-02-01' }] }, 'Time off must end after it starts.'],
    [{ timeOff: [{ firstDay: '2027-02-30', lastDay: '2027-03-01' }] }, 'Choose a real date.'],
    [{ timeOff: [null] }, 'This is missing or not valid.'],
    [{ noticeHours: -1 }, 'Use a whole number of hours, from 0 to 720.'],
  ];
  for (const [changes, message] of cases) {
    expect(
      await staff.refusal('updateAvailability', { params, body: { version: 1, ...changes } }),
    ).toMatchObject({ status: 400, message });
  }
  const stale = { params, body: { version: 0, hours: [] } };
  expect(await staff.refusal('updateAvailability', stale)).toMatchObject({ code: 'stale' });
  expect(await portal.as((await portal.addStaff()).email).refusal('updateAvailability', stale)).toMatchObject(
    { status: 404 },
  );
  expect(await portal.admin.refusal('getAvailability', { params: { userId: jo.id } })).toMatchObject({
    status: 404,
  });
});

test('a co-director hears only that free times changed, and another firm hears nothing', async () => {
  const { portal, staff, asJo, asSam, slotsOn, request, book } = await diaryWorld();
  const { id: firmId } = await portal.addFirm('Another Firm');
  const outsider = await portal.addClient({ firmId });
  const listeners = await Promise.all(
    [asJo, staff, asSam, portal.as(outsider.email)].map((api) => listenAs(portal, api)),
  );
  const [first, second] = await slotsOn('2027-01-19');
  const booking = await book(first);

  const [bookings, slots] = [{ topic: 'bookings' }, { topic: 'slots' }];
  expect(await Promise.all(listeners.map((listener) => listener.events()))).toEqual([
    [bookings, slots],
    [bookings, slots],
    [slots],
    [],
  ]);
  expect(await asSam.refusal('getBooking', about(booking))).toMatchObject({ status: 404 });
  expect((await asSam.call('listBookings', { query: { scope: 'firm' } })).items).toEqual([]);

  const theirs = portal.as(outsider.email);
  const query = { from: '2027-01-19', to: '2027-01-19', accountantId: booking.accountantId };
  expect((await theirs.call('listSlots', { query })).items).toEqual([]);
  const body = { ...request(second).body, entityId: outsider.personalEntityId };
  expect(await theirs.refusal('createBooking', { body })).toMatchObject({ status: 404 });
});
