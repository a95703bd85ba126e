import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../dates';
import {
  chasingToneOn,
  isChasingDay,
  nextChasingDay,
  recordsWantedBy,
  unknownChasingFields,
} from './chasing';

const dates = { askedOn: '2026-10-01', wantedBy: '2027-01-17', isPaused: false, resumesOn: null };

function daysLeftAtEachReminder(changes = {}) {
  const { askedOn, wantedBy } = { ...dates, ...changes };
  return Array.from({ length: daysBetween(askedOn, wantedBy) + 36 }, (_, index) => addDays(askedOn, index))
    .filter((day) => isChasingDay(day, { ...dates, ...changes }))
    .map((day) => daysBetween(day, wantedBy));
}

test('reminders come closer together as the date nears, and thin out long after it', () => {
  expect(daysLeftAtEachReminder()).toEqual([
    84, 56, 49, 42, 35, 28, 21, 14, 10, 7, 3, 1, 0, -3, -6, -9, -12, -15, -18, -21, -28, -35,
  ]);
});

test('someone just asked is left alone for three days, but not when the date is upon them', () => {
  expect(daysLeftAtEachReminder({ askedOn: '2027-01-08' }).slice(0, 2)).toEqual([3, 1]);
  expect(daysLeftAtEachReminder({ askedOn: '2027-01-15' }).slice(0, 2)).toEqual([1, 0]);
  expect(daysLeftAtEachReminder({ askedOn: '2027-01-17' })[0]).toBe(-3);
});

test('a pause holds reminders until the day that it ends, or for good', () => {
  expect(nextChasingDay('2027-01-02', dates)).toBe('2027-01-03');
  expect(nextChasingDay('2027-01-02', { ...dates, isPaused: true, resumesOn: '2027-01-12' })).toBe(
    '2027-01-12',
  );
  expect(nextChasingDay('2027-01-02', { ...dates, isPaused: true })).toBeNull();
});

test.each([
  [15, 'gentle'],
  [14, 'firm'],
  [4, 'firm'],
  [3, 'urgent'],
  [0, 'urgent'],
  [-1, 'late'],
])('with %i days left the tone is %s', (daysLeft, tone) =>
  expect(chasingToneOn(addDays(dates.wantedBy, -daysLeft), dates.wantedBy)).toBe(tone),
);

test.each([
  ['2026-12-01', null, '2027-01-17'],
  ['2027-01-15', null, '2027-01-22'],
  ['2027-01-28', null, '2027-01-31'],
  ['2027-02-10', null, '2027-02-17'],
  ['2026-12-01', '2027-02-05', '2027-01-31'],
  ['2027-02-01', '2027-02-05', '2027-02-05'],
])('asked on %s for 31 Jan, with %s chosen, records are wanted by %s', (today, chosen, wanted) => {
  expect(recordsWantedBy(today, '2027-01-31', chosen)).toBe(wanted);
});

test('only the three fields may stand in braces', () => {
  expect(unknownChasingFields('{request} {date} {deadline} {Date} {constructor} {}')).toEqual([
    '{Date}',
    '{constructor}',
    '{}',
  ]);
});
