import { addDays, type CalendarDate } from './dates';
import { isStaff, type Role } from './people';

export const NOTIFICATION_CHANNELS = ['email', 'push'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

const CLIENT_KINDS = [
  'deadlines',
  'requests',
  'invoices',
  'bookings',
  'letters',
  'reports',
  'idResults',
  'messages',
] as const;
const STAFF_KINDS = ['uploads', 'signatures', 'idSubmissions', 'payments'] as const;

export const NOTIFICATION_KINDS = [...CLIENT_KINDS, ...STAFF_KINDS] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export function notificationKindsFor(role: Role): readonly NotificationKind[] {
  return isStaff(role) ? [...STAFF_KINDS, 'bookings', 'messages'] : CLIENT_KINDS;
}

export const MESSAGE_STATES = ['waiting', 'sent', 'failed'] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

export const MESSAGE_PROBLEMS = ['mail_rejected', 'unreachable', 'app_removed', 'push_refused'] as const;
export type MessageProblem = (typeof MESSAGE_PROBLEMS)[number];

/** Reminders go from the firm's hour, which is one of these, until REMINDERS_STOP_HOUR. All are London's. */
export const REMINDER_HOURS = { first: 8, last: 18 } as const;
export const REMINDERS_STOP_HOUR = 20;
export const MAX_LEAD_DAYS = 90;
export const REMINDER_DAYS_LATE: readonly number[] = [1, 7, 14, 28];

export interface ReminderTiming {
  hour: number;
  /** Days before the due date. 0 is the day itself. */
  leadDays: number[];
}

export const USUAL_REMINDER_TIMING: ReminderTiming = { hour: 9, leadDays: [30, 7, 1] };

/** Today, and the days missed since the last run, to a week of them. */
export function daysToRemindFor(today: CalendarDate, lastRunOn: CalendarDate | null): CalendarDate[] {
  const week = [0, 1, 2, 3, 4, 5, 6].map((daysAgo) => addDays(today, -daysAgo));
  return lastRunOn ? week.filter((day) => day > lastRunOn) : [today];
}

/** The due dates that earn a reminder today. */
export function dueDatesToRemind(
  today: CalendarDate,
  lastRunOn: CalendarDate | null,
  leadDays: readonly number[],
): CalendarDate[] {
  const days = daysToRemindFor(today, lastRunOn);
  const offsets = [...leadDays, ...REMINDER_DAYS_LATE.map((late) => -late)];
  return [...new Set(days.flatMap((day) => offsets.map((offset) => addDays(day, offset))))];
}
