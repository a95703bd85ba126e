import { type CalendarDate, daysBetween, formatDate } from './dates';
import type { ObligationAction, ObligationRule, ObligationStatus, ObligationType } from './obligations';

interface Wording {
  name: string;
  /** What the thing is, for someone who is not an accountant. */
  meaning: string;
  /** The task for each action that the type can have. The first is the usual one. */
  tasks: Partial<Record<ObligationAction, string>>;
}

export const OBLIGATION_WORDING: Record<ObligationType, Wording> = {
  annual_accounts: {
    name: 'Annual accounts',
    meaning: 'The yearly financial statements that go to Companies House. Filing late brings a penalty.',
    tasks: { file: 'File annual accounts' },
  },
  confirmation_statement: {
    name: 'Confirmation statement',
    meaning:
      'A yearly check that Companies House has the right address, officers and owners. It is due even when nothing has changed.',
    tasks: { file: 'File confirmation statement' },
  },
  corporation_tax: {
    name: 'Corporation tax',
    meaning: 'The tax on a company’s profit. The payment is usually due before the return that reports it.',
    tasks: { pay: 'Pay corporation tax', file: 'File company tax return' },
  },
  vat: {
    name: 'VAT',
    meaning: 'The VAT you charged, less the VAT you paid, is reported and paid to HMRC for each period.',
    tasks: { file: 'Submit VAT return', pay: 'Pay VAT' },
  },
  payroll: {
    name: 'Payroll',
    meaning: 'Income tax and National Insurance are worked out on wages and passed on to HMRC.',
    tasks: { pay: 'Pay payroll taxes', file: 'Run payroll' },
  },
  fps: {
    name: 'Payday report',
    meaning: 'HMRC is told what each employee was paid, on or before payday. It calls this an FPS.',
    tasks: { file: 'Report wages to HMRC' },
  },
  eps: {
    name: 'Payroll summary',
    meaning:
      'HMRC is told of anything that lowers the payroll bill, such as maternity pay, or that nobody was paid. It calls this an EPS.',
    tasks: { file: 'Send payroll summary to HMRC' },
  },
  pension: {
    name: 'Workplace pension',
    meaning: 'Employers pay contributions into their staff’s pension scheme and report to its regulator.',
    tasks: { pay: 'Pay pension contributions', file: 'Send pension declaration' },
  },
  self_assessment: {
    name: 'Self assessment',
    meaning: 'Your personal tax return reports a tax year’s income and settles the tax on it.',
    tasks: { file: 'File personal tax return', pay: 'Pay self assessment tax' },
  },
  cis: {
    name: 'Subcontractors',
    meaning: 'Building contractors report and pay to HMRC the tax they take from subcontractors each month.',
    tasks: { file: 'Submit subcontractor return', pay: 'Pay subcontractor deductions' },
  },
  other: {
    name: 'Other',
    meaning: 'Your accountant added this deadline for you.',
    tasks: { file: 'Complete', pay: 'Pay' },
  },
};

/** The series that are not the usual work of their type. */
const RULE_WORDING: Partial<Record<ObligationRule, { task: string; meaning: string }>> = {
  vat_instalment: {
    task: 'Pay VAT instalment',
    meaning: 'Under annual accounting, VAT is paid in instalments towards the year’s bill.',
  },
  p60: {
    task: 'Give employees their P60s',
    meaning: 'Everyone employed on 5 April gets a P60, a summary of their pay and tax for the year.',
  },
  p11d: {
    task: 'Report employee benefits',
    meaning: 'HMRC is told of benefits such as company cars and health cover, on forms P11D and P11D(b).',
  },
  class_1a: {
    task: 'Pay National Insurance on benefits',
    meaning: 'Employers pay Class 1A National Insurance once a year on the benefits they gave.',
  },
  pension_redeclaration: {
    task: 'Send pension re-declaration',
    meaning:
      'Every three years, staff who left the pension scheme are put back in, and The Pensions Regulator is told. It is due even when nobody had left.',
  },
  partnership_return: {
    task: 'File partnership tax return',
    meaning:
      'The partnership reports its profit and each partner’s share. The partners pay the tax themselves.',
  },
  sa_first_on_account: {
    task: 'Make first payment on account',
    meaning: 'An advance on this tax year’s bill, usually half of last year’s.',
  },
  sa_second_on_account: {
    task: 'Make second payment on account',
    meaning: 'The second advance on the tax year’s bill, usually half of the year before’s.',
  },
  mtd_update: {
    task: 'Send quarterly income update',
    meaning: 'Under Making Tax Digital, HMRC gets your income and expenses so far this year, each quarter.',
  },
};

export interface Task {
  /** Null for a deadline that staff added. */
  rule: ObligationRule | null;
  type: ObligationType;
  action: ObligationAction;
  periodLabel: string;
  dueDate: CalendarDate;
}

export function actionsFor(type: ObligationType): ObligationAction[] {
  return Object.keys(OBLIGATION_WORDING[type].tasks) as ObligationAction[];
}

/** "Submit VAT return". A deadline of type `other` is named by its label: "Complete share transfer". */
export function taskName({ rule, type, action, periodLabel }: Omit<Task, 'dueDate'>): string {
  const { tasks, name } = OBLIGATION_WORDING[type];
  const task = (rule && RULE_WORDING[rule]?.task) ?? tasks[action] ?? name;
  return type === 'other' ? `${task} ${periodLabel}` : task;
}

export function taskMeaning({ rule, type }: Pick<Task, 'rule' | 'type'>): string {
  return (rule && RULE_WORDING[rule]?.meaning) ?? OBLIGATION_WORDING[type].meaning;
}

/** "Submit VAT return by 7 Aug". */
export function taskSentence(task: Task, today: CalendarDate): string {
  return `${taskName(task)} by ${formatDate(task.dueDate, today)}`;
}

function roughLength(days: number): string {
  if (days < 60) return days === 1 ? '1 day' : `${days} days`;
  if (days < 730) return `${Math.max(2, Math.floor(days / 30.4))} months`;
  return `${Math.floor(days / 365)} years`;
}

/** "Due today", "Due in 12 days", "3 months late". */
export function timeLeft(dueDate: CalendarDate, today: CalendarDate): string {
  const days = daysBetween(today, dueDate);
  if (days < 0) return `${roughLength(-days)} late`;
  if (days === 0) return 'Due today';
  return days === 1 ? 'Due tomorrow' : `Due in ${roughLength(days)}`;
}

export const STATUS_NAMES: Record<ObligationStatus, string> = {
  done: 'Done',
  pending: 'Pending',
  overdue: 'Overdue',
};
