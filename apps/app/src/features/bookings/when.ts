import { addDays, formatTimes, formatWeekday, type TimeSpan, wallClock, zoneLabel } from '@portal/domain';
import type { ViewerTime } from './use-server-now';

function dayWords(instant: Date, { zone, today }: ViewerTime): string {
  const { date } = wallClock(instant, zone);
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : formatWeekday(date, today);
}

/** "Tomorrow, 09:00 to 09:30". */
export function spanWords(span: TimeSpan, time: ViewerTime): string {
  const day = dayWords(new Date(span.start), time).replace(/^t/, 'T');
  return `${day}, ${formatTimes(span, time.zone)}`;
}

/** "tomorrow at 08:50", to go inside a sentence. */
export function instantWords(instant: Date, time: ViewerTime): string {
  const parts = [
    dayWords(instant, time),
    'at',
    wallClock(instant, time.zone).time,
    zoneLabel(instant, time.zone),
  ];
  return parts.filter(Boolean).join(' ');
}
