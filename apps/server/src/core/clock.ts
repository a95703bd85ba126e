import { type CalendarDate, londonDate } from '@portal/domain';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

let remembered: { hour: number; date: CalendarDate } | undefined;

/** The date in London. It changes only on the hour, so the zone is looked up once an hour. */
export function todayAt(now: Date): CalendarDate {
  const hour = Math.floor(now.getTime() / HOUR_MS);
  if (remembered?.hour !== hour) remembered = { hour, date: londonDate(now) };
  return remembered.date;
}

export function timestampAfter(now: Date, durationMs: number): string {
  return new Date(now.getTime() + durationMs).toISOString();
}
