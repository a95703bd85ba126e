import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, LONDON, wallClock } from '../dates';
import { formatSpan, freeSlotFinder, joinWindow, slotAt, slotFromId, timeOfDay, zoneLabel } from '.';

const LONG_AGO = new Date('2020-01-01');

function slotsOn(day, stretches) {
  const hours = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
    stretches.map((stretch) => ({ weekday, ...stretch })),
  );
  return freeSlotFinder(
    { accountantId: 'asha', hours, timeOff: [], noticeHours: 0, booked: [] },
    LONG_AGO,
  )(day);
}

test.each([
  ['2027-03-23T08:49:59.999Z', 'booked', 'early'],
  ['2027-03-23T08:50Z', 'booked', 'open'],
  ['2027-03-23T09:29:59.999Z', 'booked', 'open'],
  ['2027-03-23T09:30Z', 'booked', 'closed'],
  ['2027-03-23T09:00Z', 'cancelled', 'closed'],
])('at %s, joining a %s consultation from 09:00 to 09:30 is %s', (now, status, expected) => {
  expect(joinWindow({ ...slotAt('asha', Date.parse('2027-03-23T09:00Z'), 30), status }, new Date(now))).toBe(
    expected,
  );
});

test('row 2: a slot is shown in the viewer’s zone, which is named unless its clocks match London’s', () => {
  const nine = [{ from: '09:00', until: '09:30', durationMin: 30 }];
  const slots = [...slotsOn('2027-03-16', nine), ...slotsOn('2027-03-30', nine)];
  expect(slots.map((slot) => formatSpan(slot, 'America/New_York'))).toEqual([
    'Tue 16 Mar 2027, 05:00 to 05:30 New York time',
    'Tue 30 Mar 2027, 04:00 to 04:30 New York time',
  ]);
  expect(slots.map((slot) => formatSpan(slot, LONDON))).toEqual([
    'Tue 16 Mar 2027, 09:00 to 09:30',
    'Tue 30 Mar 2027, 09:00 to 09:30',
  ]);
  expect(formatSpan(slots[1], 'Pacific/Honolulu')).toBe('Mon 29 Mar 2027, 22:00 to 22:30 Honolulu time');
  expect(slots.map(({ start }) => zoneLabel(new Date(start), 'UTC'))).toEqual([null, 'UTC']);
});

test('the hour that the clocks skip has no slot, and the hour that they repeat is not offered twice', () => {
  const night = [{ from: '00:00', until: '03:00', durationMin: 60 }];
  const startsOn = (day) => slotsOn(day, night).map(({ start }) => start.slice(8, 16));
  expect(startsOn('2027-03-28')).toEqual(['28T00:00', '28T01:00']);
  expect(startsOn('2027-10-31')).toEqual(['30T23:00', '31T02:00']);
});

test('around any clock change, slots never overlap, start at a published time, and are named by their ids', () => {
  const changes = fc.constantFrom('2027-03-28', '2027-10-31', '2028-03-26', '2028-10-29');
  const lengths = fc.array(fc.constantFrom(30, 60), { minLength: 48, maxLength: 48 });
  const property = fc.property(changes, lengths, (change, durations) => {
    const stretches = [];
    let minute = 0;
    for (const durationMin of durations) {
      if (minute + durationMin > 24 * 60) continue;
      stretches.push({ from: timeOfDay(minute), until: timeOfDay(minute + durationMin), durationMin });
      minute += durationMin;
    }
    const slots = [-1, 0, 1].flatMap((days) => slotsOn(addDays(change, days), stretches));
    expect(slots.length).toBeGreaterThanOrEqual(3 * stretches.length - 2);
    expect(slots.filter((slot, index) => index > 0 && slot.start < slots[index - 1].end)).toEqual([]);
    expect(slots.map(({ id }) => slotFromId(id))).toEqual(slots);
    const published = stretches.map(({ from }) => from);
    expect(slots.filter(({ start }) => !published.includes(wallClock(new Date(start), LONDON).time))).toEqual(
      [],
    );
  });
  fc.assert(property, { seed: 6, numRuns: 60 });
});
