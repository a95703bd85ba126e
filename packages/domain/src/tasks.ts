import { type CalendarDate, daysBetween, formatDate } from './dates';
import type { ObligationAction, ObligationStatus, ObligationType } from './obligations';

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

export interface Task {
  type: ObligationType;
  action: ObligationAction;
  periodLabel: string;
  dueDate: CalendarDate;
}

export function actionsFor(type: ObligationType): ObligationAction[] {
  return Object.keys(OBLIGATION_WORDING[type].tasks) as ObligationAction[];
}

/** "Submit VAT return". A deadline of type `other` is named by its label: "Complete share transfer". */
export function taskName({ type, action, periodLabel }: Omit<Task, 'dueDate'>): string {
  const { tasks, name } = OBLIGATION_WORDING[type];
  const task = tasks[action] ?? name;
  return type === 'other' ? `${task} ${periodLabel}` : task;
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
