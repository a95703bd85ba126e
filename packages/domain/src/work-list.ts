import { addDays, type CalendarDate, taxYearOf, weekdayOf } from './dates';

export const WEEKS_AHEAD = 12;

/** From today to Sunday, and then whole weeks. */
export function weeksAhead(today: CalendarDate): { from: CalendarDate; to: CalendarDate }[] {
  const sunday = addDays(today, 7 - weekdayOf(today));
  return Array.from({ length: WEEKS_AHEAD }, (_, week) => ({
    from: week === 0 ? today : addDays(sunday, week * 7 - 6),
    to: addDays(sunday, week * 7),
  }));
}

/** The 31 January of this tax year. Until 5 April that is the one just gone, whose late returns are still wanted. */
export function januaryDeadline(today: CalendarDate): CalendarDate {
  return `${Number(taxYearOf(today).slice(0, 4)) + 1}-01-31`;
}

/** Being late costs the firm something even where no penalty is known. */
const BASE_COST_PENCE = 50_00;
/** Stops the last few days from outweighing everything else. */
const EASING_DAYS = 7;

export interface WorkRisk {
  missingCount: number;
  daysLeft: number;
  penaltyPence: number;
}

/** Higher is riskier. It serves only to put work in order. */
export function workRiskScore({ missingCount, daysLeft, penaltyPence }: WorkRisk): number {
  return ((BASE_COST_PENCE + penaltyPence) * (1 + missingCount)) / (Math.max(daysLeft, 0) + EASING_DAYS);
}
