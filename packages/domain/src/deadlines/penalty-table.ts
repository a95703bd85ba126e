import type { CalendarDate } from '../dates';
import type { ObligationRule } from '../obligations';

/** Nothing announced after this is in the table. */
export const PENALTIES_CHECKED_ON: CalendarDate = '2026-08-31';

export interface Penalty {
  rules: readonly ObligationRule[];
  /** The first due date that it applies to. */
  from?: CalendarDate;
  /** Set where it is for a plc alone. */
  isPublic?: true;
  /** Fixed sums, as the total owed once a deadline is more than so many months late. */
  fixed?: readonly (readonly [afterMonths: number, pounds: number])[];
  /** The first charge, as a share of the tax unpaid. */
  percent?: number;
  /** `{0}` is the first of the fixed sums, and `{%}` the share. */
  words: string;
  source: string;
}

const ACCOUNTS_WORDS =
  '{0} for up to a month late, {1} for up to three months, {2} for up to six and {3} after that. It doubles if last year’s were late too.';
const ACCOUNTS_SOURCE = 'Companies Act 2006, s.453, and Companies House’s late filing penalties';

const RETURN_WORDS =
  '{0}, rising to {1} after three months, and more for a third late return in a row. After six months, and again after twelve, 10% of any unpaid tax is added.';
const RETURN_SOURCE = 'GOV.UK, “Corporation Tax: increases to late filing penalties”';

const TAX_RETURN_SOURCE = 'gov.uk/self-assessment-tax-returns/penalties';

/** The first entry that fits a deadline is its penalty, so the newer and the narrower come first. */
export const PENALTIES: readonly Penalty[] = [
  {
    rules: ['annual_accounts'],
    isPublic: true,
    fixed: [
      [0, 750],
      [1, 1500],
      [3, 3000],
      [6, 7500],
    ],
    words: ACCOUNTS_WORDS,
    source: ACCOUNTS_SOURCE,
  },
  {
    rules: ['annual_accounts'],
    fixed: [
      [0, 150],
      [1, 375],
      [3, 750],
      [6, 1500],
    ],
    words: ACCOUNTS_WORDS,
    source: ACCOUNTS_SOURCE,
  },
  {
    rules: ['confirmation_statement'],
    words:
      'There is no automatic penalty, but it is an offence and the company can be struck off. After a 28-day warning, Companies House may charge £250 to £2,000.',
    source: 'Companies Act 2006, s.853L; the amounts as accountants and solicitors report them',
  },
  {
    rules: ['corporation_tax_return'],
    from: '2026-04-01',
    fixed: [
      [0, 200],
      [3, 400],
    ],
    words: RETURN_WORDS,
    source: RETURN_SOURCE,
  },
  {
    rules: ['corporation_tax_return'],
    fixed: [
      [0, 100],
      [3, 200],
    ],
    words: RETURN_WORDS,
    source: RETURN_SOURCE,
  },
  {
    rules: ['corporation_tax_payment'],
    words: 'There is no penalty, but HMRC charges interest for each day that it is late.',
    source: 'HMRC’s rules, as tax advisers report them',
  },
  {
    rules: ['vat_return'],
    from: '2023-03-07',
    words:
      'One penalty point. At two points for annual returns, four for quarterly or five for monthly, HMRC charges £200, and again for each late return after that.',
    source: 'HMRC’s points system, as accountants report it',
  },
  {
    rules: ['vat_payment'],
    from: '2025-08-07',
    percent: 3,
    words:
      'Interest from the first day. Then {%} of what is unpaid after 15 days, another {%} after 30 days, and 10% a year from then on.',
    source: 'SI 2025/589',
  },
  {
    rules: ['mtd_update'],
    from: '2027-08-07',
    words: 'One penalty point. At four points HMRC charges £200.',
    source: 'HMRC’s points system, as accountants report it',
  },
  {
    rules: ['mtd_update'],
    from: '2026-08-07',
    words: 'There is no penalty for a late update in the 2026-27 tax year. Points begin the year after.',
    source: 'HMRC’s points system, as accountants report it',
  },
  {
    rules: ['fps'],
    fixed: [[0, 100]],
    words:
      '{0} a month with up to nine employees, and up to £400 with more. The first late report in a tax year is not charged.',
    source: 'HMRC, “Reporting payroll information late”',
  },
  {
    rules: ['paye_payment', 'cis_payment'],
    percent: 1,
    words:
      'Interest and, after the first late payment in a tax year, {%} of the amount, rising to 4% the more often it happens. Another 5% is added after six months, and again after twelve.',
    source: 'HMRC’s Compliance Handbook, CH152550 and CH152425',
  },
  {
    rules: ['p11d'],
    fixed: [[0, 100]],
    words: '{0} for every 50 employees, for each month or part of a month.',
    source: 'HMRC’s rules, as accountants report them',
  },
  {
    rules: ['pension_contributions', 'pension_declaration', 'pension_redeclaration'],
    words:
      'The Pensions Regulator sends a notice. Ignoring it costs £400, and then from £50 to £10,000 a day, by the number of staff.',
    source: 'SI 2010/5, regulations 12 and 13',
  },
  {
    rules: ['sa_return'],
    fixed: [
      [0, 100],
      [3, 1000],
      [6, 1300],
      [12, 1600],
    ],
    words:
      '{0}, even when no tax is owed. After three months £10 a day is added, up to {1} in all. After six months, and again after twelve, £300 or 5% of the tax is added, whichever is more.',
    source: TAX_RETURN_SOURCE,
  },
  {
    rules: ['sa_balance'],
    percent: 5,
    words:
      'Interest from the first day, and {%} of what is unpaid after 30 days, six months and twelve months. Under Making Tax Digital it is instead 3% after 15 days, 3% after 30 days and then 10% a year.',
    source: `${TAX_RETURN_SOURCE}; SI 2025/589`,
  },
  {
    rules: ['sa_first_on_account', 'sa_second_on_account'],
    words: 'HMRC charges interest for each day that it is late.',
    source: TAX_RETURN_SOURCE,
  },
  {
    rules: ['cis_return'],
    fixed: [
      [0, 100],
      [2, 300],
      [6, 600],
      [12, 900],
    ],
    words:
      '{0}, rising to {1} in all after two months. After six months, and again after twelve, £300 or 5% of the deductions is added, whichever is more.',
    source: 'gov.uk/what-you-must-do-as-a-cis-contractor/file-your-monthly-returns',
  },
];
