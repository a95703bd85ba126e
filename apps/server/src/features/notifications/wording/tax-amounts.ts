import { counted, formatDate, taskName } from '@portal/domain';
import { openObligations } from '../../obligations';
import { findVisible, forWhom, type Reading, type Worded } from './wording';

/** The figures stay in the portal. */
export async function wordTaxAmounts(reading: Reading, news: { entityId: string; ids: string[] }): Worded {
  const entity = await findVisible(reading, news.entityId);
  const tasks = await openObligations(reading.db)
    .select(['id', 'rule', 'type', 'action', 'periodLabel', 'dueDate'])
    .where('id', 'in', news.ids)
    .orderBy('dueDate')
    .execute();
  const [first] = tasks;
  if (!entity || !first || !reading.wants('deadlines')) return null;
  const update = `Your accountant has updated ${counted(tasks.length, 'payment')}${forWhom(entity)}.`;
  return {
    subject: `What to pay${forWhom(entity)}`,
    push: update,
    paragraphs: [update, 'The portal shows how much, the last safe day to pay, and the reference to quote.'],
    items: tasks.map((task) => ({
      title: taskName(task),
      detail: `${task.periodLabel} · due ${formatDate(task.dueDate)}`,
      path: `/obligations/${task.id}`,
    })),
    action: 'See what to pay',
    path: tasks.length === 1 ? `/obligations/${first.id}` : '/everything-due',
  };
}
