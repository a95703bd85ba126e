import { type CalendarDate, formatDate, LONDON, WEEKDAY_NAMES, wallClock, weekdayOf } from '../dates';
import { type BookingStatus, CHANGE_NOTICE_HOURS, type TimeSpan } from './rules';

export const BOOKING_STATUS_NAMES: Record<BookingStatus, string> = {
  booked: 'Booked',
  cancelled: 'Cancelled',
  completed: 'Completed',
  no_show: 'No-show',
};

export function tooLateToChange(firmName: string): string {
  return `Please contact ${firmName} to cancel or move this consultation. It can be done here only until ${CHANGE_NOTICE_HOURS} hours before the start.`;
}

/** "Tue 23 Mar 2027", without the year when it is `today`'s. */
export function formatWeekday(date: CalendarDate, today?: CalendarDate): string {
  return `${WEEKDAY_NAMES[weekdayOf(date) - 1]?.slice(0, 3)} ${formatDate(date, today)}`;
}

/** "New York time", or null where the clocks there read the same as London's at that instant. */
export function zoneLabel(instant: Date, zone: string): string | null {
  const [there, london] = [wallClock(instant, zone), wallClock(instant, LONDON)];
  if (there.date === london.date && there.time === london.time) return null;
  // The Etc zones are named with their sign reversed.
  if (zone.startsWith('Etc/GMT')) return 'your time';
  const place = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return zone.includes('/') ? `${place} time` : zone;
}

/** "09:00 to 09:30", followed by the zone when it is not London's time. */
export function formatTimes({ start, end }: TimeSpan, zone: string): string {
  const times = `${wallClock(new Date(start), zone).time} to ${wallClock(new Date(end), zone).time}`;
  const label = zoneLabel(new Date(start), zone);
  return label ? `${times} ${label}` : times;
}

/** "Tue 23 Mar 2027, 09:00 to 09:30". */
export function formatSpan(span: TimeSpan, zone: string, today?: CalendarDate): string {
  return `${formatWeekday(wallClock(new Date(span.start), zone).date, today)}, ${formatTimes(span, zone)}`;
}
