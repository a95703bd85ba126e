import { type CalendarDate, payingDays, type Task, timeLeft, unlessDirectDebit } from '@portal/domain';
import { BANK_HOLIDAYS } from '../../../core/bank-holidays';

/** "Due in 7 days", "1 day late, unless you pay by Direct Debit". */
export function timeLeftFor(task: Omit<Task, 'periodLabel'>, today: CalendarDate): string {
  const unless = task.dueDate < today ? unlessDirectDebit(payingDays(task, BANK_HOLIDAYS), today) : '';
  return timeLeft(task.dueDate, today) + unless;
}
