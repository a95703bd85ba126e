import { type CalendarDate, londonInstant, WEEKDAY_NAMES } from '../dates';
import type { TimeSpan } from './rules';

export const SLOT_LENGTHS_MIN = [30, 60] as const;
export type SlotLength = (typeof SLOT_LENGTHS_MIN)[number];

/** Times of day are London's wall clock, "09:30". The end of a day is "24:00". */
export interface WeeklyHours {
  /** 1 is Monday. */
  weekday: number;
  from: string;
  until: string;
  durationMin: SlotLength;
}

/** From a time on its first day until a time on its last. */
export interface TimeOff {
  firstDay: CalendarDate;
  from: string;
  lastDay: CalendarDate;
  until: string;
}

export interface Availability {
  hours: WeeklyHours[];
  timeOff: TimeOff[];
  noticeHours: number;
}

export const NO_AVAILABILITY: Availability = { hours: [], timeOff: [], noticeHours: 24 };

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** What is wrong with one stretch of hours, among all of the week's, or null. */
export function hoursProblem(stretch: WeeklyHours, week: readonly WeeklyHours[]): string | null {
  const { weekday, from, until, durationMin } = stretch;
  const named = `${WEEKDAY_NAMES[weekday - 1]} ${from} to ${until}`;
  const lengthMin = minuteOfDay(until) - minuteOfDay(from);
  if (lengthMin <= 0) return `${named} must end after it starts.`;
  if (lengthMin % durationMin !== 0) return `${named} does not divide into ${durationMin}-minute slots.`;
  const clash = week.find(
    (other) => other !== stretch && other.weekday === weekday && other.from < until && from < other.until,
  );
  return clash ? `${named} overlaps ${clash.from} to ${clash.until}.` : null;
}

export function timeOffSpan({ firstDay, from, lastDay, until }: TimeOff): TimeSpan {
  return {
    start: londonInstant(firstDay, minuteOfDay(from)).toISOString(),
    end: londonInstant(lastDay, minuteOfDay(until)).toISOString(),
  };
}

/** From the start of one London day to the end of another. */
export function londonDays(firstDay: CalendarDate, lastDay: CalendarDate): TimeSpan {
  return timeOffSpan({ firstDay, from: '00:00', lastDay, until: '24:00' });
}
