import { type CalendarDate, formatDate, weekdayOf } from '../dates';
import type { DateSource, ObligationRule } from '../obligations';
import type { Task } from '../tasks';
import { monthsAfter } from './periods';
import { earlierReturnDates } from './schedules/income-tax';
import { postalDueDate } from './schedules/payroll';
import { reenrolmentWindow } from './schedules/pensions';
import { vatDue } from './schedules/vat';

interface ExplainedDeadline extends Task {
  periodEnd: CalendarDate | null;
  dateSource: DateSource;
}

interface Period {
  end: CalendarDate;
  dueDate: CalendarDate;
  isPublic: boolean;
  /** Whether the date is the rule's own, so that its distance from the period's end means something. */
  isByRule: boolean;
}

const day = (date: CalendarDate): string => formatDate(date);

function accounts({ end, dueDate, isPublic, isByRule }: Period): string {
  const [usual, first] = isPublic ? [6, 18] : [9, 21];
  return isByRule && dueDate !== monthsAfter(end, usual)
    ? `First accounts that cover more than a year are due ${first} months after incorporation, or 3 months after the period ends if that is later. This one ends on ${day(end)}.`
    : `Accounts are due ${usual} months after the year end, which is ${day(end)}.`;
}

function companyReturn({ end, dueDate, isByRule }: Period): string {
  return isByRule && dueDate !== monthsAfter(end, 12)
    ? `A tax period cannot be longer than 12 months, so these accounts need two returns. Both are due 12 months after the accounts end. This one is for the period to ${day(end)}.`
    : `The return is due 12 months after the tax period ends on ${day(end)}.`;
}

function vat({ end, dueDate, isByRule }: Period): string {
  if (!isByRule)
    return 'VAT is due a month and 7 days after its period ends, or 2 months under annual accounting.';
  return dueDate === vatDue(end)
    ? `VAT is due a month and 7 days after its period ends on ${day(end)}.`
    : `Under annual accounting, the return and the balance are due 2 months after the VAT year ends on ${day(end)}.`;
}

function byThe22nd({ end }: Period): string {
  return `HMRC must have the money by the 22nd after the period ends on ${day(end)}. A cheque must arrive by ${day(postalDueDate(end))}.`;
}

function byThe19th({ end }: Period): string {
  return `It is due by the 19th after the tax month ends on ${day(end)}.`;
}

function taxReturn({ end }: Period): string {
  const { register, paper } = earlierReturnDates(end);
  return `An online return is due on 31 January after the tax year ends on ${day(end)}. The date for a paper return is ${day(paper)}, and for registering with HMRC ${day(register)}.`;
}

const REASONS: Record<ObligationRule, (period: Period) => string> = {
  annual_accounts: accounts,
  confirmation_statement: ({ end }) => `It is due 14 days after the review period ends on ${day(end)}.`,
  corporation_tax_payment: ({ end }) =>
    `The tax is due 9 months and a day after the tax period ends on ${day(end)}.`,
  corporation_tax_return: companyReturn,
  vat_return: vat,
  vat_payment: vat,
  vat_instalment: () => 'An instalment must reach HMRC by the last working day of its month.',
  fps: () =>
    'It is due on or before payday. If pay goes out early for a holiday, the usual payday is reported.',
  eps: byThe19th,
  paye_payment: byThe22nd,
  p60: ({ end }) => `P60s are due by 31 May after the tax year ends on ${day(end)}.`,
  p11d: ({ end }) => `The forms are due by 6 July after the tax year ends on ${day(end)}.`,
  class_1a: ({ end }) =>
    `HMRC must have the money by 22 July after the tax year ends on ${day(end)}. A cheque must arrive by 19 July.`,
  pension_contributions: () =>
    'What is taken from pay must reach the scheme by the 22nd of the next month. A scheme may set an earlier day.',
  pension_declaration: ({ end }) =>
    `It is due within 5 months of the day that pension duties start, ${day(end)}.`,
  pension_redeclaration({ end }) {
    const window = reenrolmentWindow(end);
    return `It is due within 5 months of the third anniversary, ${day(end)}. Staff are put back in on a day from ${day(window.start)} to ${day(window.end)}.`;
  },
  sa_return: taxReturn,
  partnership_return: taxReturn,
  sa_balance: ({ end }) =>
    `What is left to pay is due on 31 January after the tax year ends on ${day(end)}. A small bill can be taken through a tax code instead, if the return is filed by ${day(earlierReturnDates(end).taxCode)}.`,
  sa_first_on_account: ({ end }) => `It is due on 31 January during the tax year, which ends on ${day(end)}.`,
  sa_second_on_account: ({ end }) => `It is due on 31 July after the tax year ends on ${day(end)}.`,
  mtd_update: ({ end }) => `An update is due on the 7th of the month after the quarter ends on ${day(end)}.`,
  cis_return: byThe19th,
  cis_payment: byThe22nd,
};

type Reader = 'client' | 'staff';

export function whyThisDate(deadline: ExplainedDeadline, isPublic: boolean, reader: Reader): string {
  const { rule, periodEnd, dueDate, dateSource } = deadline;
  const byStaff = reader === 'client' ? 'Your accountant set this date.' : 'This date was set by hand.';
  if (!rule || !periodEnd) return byStaff;
  if (dateSource === 'register') return 'This is the date that Companies House gives on its register.';
  const reason = REASONS[rule]({ end: periodEnd, dueDate, isPublic, isByRule: dateSource === 'rule' });
  if (dateSource === 'staff') return `${byStaff} The usual rule: ${reason}`;
  const staysOnWeekend = weekdayOf(dueDate) > 5 && rule !== 'vat_instalment';
  return staysOnWeekend ? `${reason} The deadline does not move for falling on a weekend.` : reason;
}

/** Who answers for a filing in law, whoever sends it. */
function answerable({ rule, type }: Task): string | null {
  if (type === 'annual_accounts' || type === 'confirmation_statement') return 'the directors or members';
  if (rule === 'partnership_return') return 'the partners';
  return type === 'other' || type === 'self_assessment' ? null : 'the business';
}

export function whoMustAct(task: Task, reader: Reader): string {
  const isClient = reader === 'client';
  if (task.type === 'other') {
    return isClient
      ? 'Your accountant will tell you if anything is needed from you.'
      : 'As agreed with the client.';
  }
  if (task.action === 'pay') {
    const payee = task.type === 'pension' ? 'the pension scheme' : 'HMRC';
    return isClient
      ? `You pay ${payee} yourself. Your accountant tells you how much.`
      : `The client pays ${payee}, once you have told them how much.`;
  }
  if (task.rule === 'p60') {
    return isClient
      ? 'Your accountant prepares them, and you pass them on to your employees.'
      : 'You prepare them, and the client passes them on to their employees.';
  }
  const who = answerable(task) ?? (isClient ? 'you' : 'the client');
  const work = isClient
    ? 'Your accountant sends it, once they have what they need from you.'
    : 'You send it, once you have what you need from the client.';
  return `${work} In law it is up to ${who} to see that it is on time.`;
}
