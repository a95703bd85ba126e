/** By days past the due date. */
export const DEBT_AGES = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type DebtAge = (typeof DEBT_AGES)[number];

export const DEBT_AGE_LABELS: Record<DebtAge, string> = {
  notDue: 'Not yet due',
  upTo30: '1–30 days',
  upTo60: '31–60 days',
  upTo90: '61–90 days',
  over90: 'Over 90 days',
};

/** The first and last day overdue of each age. Null is open-ended. */
export const DEBT_AGE_DAYS: Record<DebtAge, readonly [first: number | null, last: number | null]> = {
  notDue: [null, 0],
  upTo30: [1, 30],
  upTo60: [31, 60],
  upTo90: [61, 90],
  over90: [91, null],
};
