import { addDays, type CalendarDate } from '../dates';
import type { Deadline, FilingFacts } from './facts';
import { earlierOf, lastDayOfMonthsFrom } from './periods';

/** Companies Act 2006, s.853A. */
export const DAYS_TO_CONFIRM = 14;

/** Older companies took their first review period from an annual return, which these facts do not hold. */
const STATEMENTS_BEGAN = '2016-07-01';

function reviewPeriodFrom(start: CalendarDate): Deadline {
  const periodEnd = lastDayOfMonthsFrom(start, 12);
  return { periodEnd, dueDate: addDays(periodEnd, DAYS_TO_CONFIRM) };
}

/** The confirmation statement that follows the last one filed, or null when the facts do not say. */
export function nextConfirmation(facts: FilingFacts, today: CalendarDate): Deadline | null {
  if (facts.lastConfirmationOn) return reviewPeriodFrom(addDays(facts.lastConfirmationOn, 1));
  if (!facts.incorporatedOn || facts.incorporatedOn < STATEMENTS_BEGAN) return null;

  // Any early filing restarts the cycle, so later years cannot be told from the incorporation date.
  const first = reviewPeriodFrom(facts.incorporatedOn);
  return facts.registerStatus !== null || first.dueDate >= today ? first : null;
}

/** A statement is never dated in the future, so one filed early is taken to be made up to today. */
export function usualConfirmationDate(periodEnd: CalendarDate, today: CalendarDate): CalendarDate {
  return earlierOf(today, periodEnd);
}
