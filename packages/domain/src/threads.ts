import { formatWeekday } from './bookings';
import { type CalendarDate, daysBetween, formatDate, LONDON, wallClock } from './dates';

export const MAX_POST_LENGTH = 10_000;
export const MAX_THREAD_MEMBERS = 50;

const PREVIEW_LENGTH = 120;
const RUN_GAP_MS = 5 * 60_000;

/** One line that stands for a post in a list. Null is a post that was removed. */
export function postPreview(content: { text: string; file: { name: string } | null } | null): string {
  if (!content) return 'Message removed';
  const line = (content.file?.name ?? content.text).slice(0, PREVIEW_LENGTH * 4).replace(/\s+/g, ' ');
  return [...line].slice(0, PREVIEW_LENGTH).join('');
}

/** "Today", "Yesterday", or the weekday and date. */
export function postDayName(date: CalendarDate, today: CalendarDate): string {
  return ['Today', 'Yesterday'][daysBetween(date, today)] ?? formatWeekday(date, today);
}

/** As short as a list needs: the time today, and otherwise the day. Both are London's. */
export function briefMoment(at: string, today: CalendarDate): string {
  const { date, time } = wallClock(new Date(at), LONDON);
  return [time, 'Yesterday'][daysBetween(date, today)] ?? formatDate(date, today);
}

interface Written {
  authorId: string;
  isNote: boolean;
  createdAt: string;
}

/** Whether a post follows on from the one before, and so needs no name above it. */
export function continuesRun(earlier: Written | undefined, post: Written): boolean {
  if (earlier?.authorId !== post.authorId || earlier.isNote !== post.isNote) return false;
  return Date.parse(post.createdAt) - Date.parse(earlier.createdAt) < RUN_GAP_MS;
}
