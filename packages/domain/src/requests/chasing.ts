import { addDays, type CalendarDate, daysBetween } from '../dates';

export const CHASING_TONES = ['gentle', 'firm', 'urgent', 'late'] as const;
export type ChasingTone = (typeof CHASING_TONES)[number];

export const CHASING_TONE_NAMES: Record<ChasingTone, string> = {
  gentle: 'More than 14 days to go',
  firm: '14 to 4 days to go',
  urgent: 'The last 3 days',
  late: 'After the date',
};

export type ChasingWording = Record<ChasingTone, { subject: string; text: string }>;

/** What a firm may put in braces in its wording. */
export const CHASING_FIELDS = {
  request: 'The request’s title',
  date: 'The day that you need it by',
  deadline: 'The deadline itself',
} as const;
export type ChasingField = keyof typeof CHASING_FIELDS;

export const USUAL_CHASING_WORDING: ChasingWording = {
  gentle: {
    subject: 'Reminder: {request}',
    text: 'When you have a few minutes, please send us what is listed below. We would like it by {date}. A photo from your phone is fine.',
  },
  firm: {
    subject: 'Still needed by {date}: {request}',
    text: 'We cannot finish your work without what is listed below. Please send it by {date}, so that we have time to meet the deadline of {deadline}.',
  },
  urgent: {
    subject: 'Urgent, needed by {date}: {request}',
    text: 'Time is nearly up. Please send what is listed below today. If it reaches us after {date}, we may not be able to meet the deadline of {deadline}.',
  },
  late: {
    subject: 'Overdue: {request}',
    text: 'We needed what is listed below by {date}, and do not have it. Missing the deadline of {deadline} can bring penalties and interest. Please send it today, or tell us what is holding it up.',
  },
};

/** Stands in for the first three tones, which speak of a deadline that can still be met. */
export const PAST_DEADLINE_WORDING: ChasingWording[ChasingTone] = {
  subject: 'Urgent, the deadline has passed: {request}',
  text: 'The deadline of {deadline} has passed, and further delay can bring penalties and interest. Please send what is listed below as soon as you can, and by {date} at the latest.',
};

const FIELD = /\{([^{}]*)\}/g;

export function unknownChasingFields(text: string): string[] {
  return [...text.matchAll(FIELD)]
    .filter(([, name = '']) => !Object.hasOwn(CHASING_FIELDS, name))
    .map(([field]) => field);
}

export function fillChasingFields(text: string, values: Record<ChasingField, string>): string {
  return text.replace(FIELD, (_, name: ChasingField) => values[name]);
}

export function chasingToneOn(today: CalendarDate, wantedBy: CalendarDate): ChasingTone {
  const daysLeft = daysBetween(today, wantedBy);
  if (daysLeft < 0) return 'late';
  if (daysLeft <= 3) return 'urgent';
  return daysLeft <= 14 ? 'firm' : 'gentle';
}

const LEAD_DAYS = 14;
const DAYS_TO_GATHER = 7;

/** A fortnight before the deadline, or a week from now if that is later. Never after a deadline that can still be met. */
export function recordsWantedBy(
  today: CalendarDate,
  deadline: CalendarDate,
  chosen?: CalendarDate | null,
): CalendarDate {
  const usualDays = Math.max(DAYS_TO_GATHER, daysBetween(today, deadline) - LEAD_DAYS);
  const wanted = chosen ?? addDays(today, usualDays);
  return deadline >= today && wanted > deadline ? deadline : wanted;
}

export interface ChasingDates {
  /** The last day on which items were asked for or returned. */
  askedOn: CalendarDate;
  wantedBy: CalendarDate;
  isPaused: boolean;
  /** With a pause, the day on which it ends by itself. */
  resumesOn: CalendarDate | null;
}

export function isChasingPaused(
  day: CalendarDate,
  { isPaused, resumesOn }: Pick<ChasingDates, 'isPaused' | 'resumesOn'>,
): boolean {
  return isPaused && (resumesOn === null || day < resumesOn);
}

const NEAR_DAYS_LEFT = [14, 10, 7, 3, 1, 0];

function isOnSchedule(daysLeft: number): boolean {
  if (daysLeft > 56) return daysLeft % 28 === 0;
  if (daysLeft > 14) return daysLeft % 7 === 0;
  if (daysLeft >= 0) return NEAR_DAYS_LEFT.includes(daysLeft);
  return daysLeft >= -21 ? daysLeft % 3 === 0 : daysLeft % 7 === 0;
}

/** Someone who has only just been asked is left alone for three days, unless the date is upon them. */
export function isChasingDay(day: CalendarDate, dates: ChasingDates): boolean {
  const daysLeft = daysBetween(day, dates.wantedBy);
  const quietDays = daysLeft === 0 || daysLeft === 1 ? 1 : 3;
  if (isChasingPaused(day, dates) || daysBetween(dates.askedOn, day) < quietDays) return false;
  return isOnSchedule(daysLeft) || (dates.isPaused && day === dates.resumesOn);
}

/** The first chasing day from `from` on. Null during a pause that has no end. */
export function nextChasingDay(from: CalendarDate, dates: ChasingDates): CalendarDate | null {
  if (dates.isPaused && !dates.resumesOn) return null;
  let day = dates.isPaused && dates.resumesOn && dates.resumesOn > from ? dates.resumesOn : from;
  while (!isChasingDay(day, dates)) day = addDays(day, 1);
  return day;
}

export const CHASING_EVENT_TYPES = [
  'requested',
  'request_notice',
  'return_notice',
  'reminder',
  'nudged',
  'paused',
  'resumed',
  'date_changed',
  'uploaded',
  'upload_removed',
  'answered',
  'answer_cleared',
  'accepted',
  'returned',
  'withdrawn',
  'approval_asked',
  'approval_notice',
  'approved',
  'approval_declined',
  'done',
] as const;
export type ChasingEventType = (typeof CHASING_EVENT_TYPES)[number];
