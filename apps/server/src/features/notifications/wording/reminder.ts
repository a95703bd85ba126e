import {
  type CalendarDate,
  counted,
  formatDate,
  formatPence,
  pence,
  taskName,
  timeLeft,
} from '@portal/domain';
import { visibleTo } from '../../../core/access';
import { timeLeftFor } from './lateness';
import { listWanted, toChase, wordChasing } from './requests';
import { forWhom, type NamedEntity, type Reading, type Worded, type Wording } from './wording';

interface Due extends Omit<NamedEntity, 'id'> {
  title: string;
  dueDate: CalendarDate;
  timeLeft: string;
  path: string;
  obligationId?: string;
}

async function openDeadlines({ db, reader, wants, today }: Reading, ids: string[]): Promise<Due[]> {
  if (!wants('deadlines')) return [];
  const rows = await db
    .selectFrom('obligations')
    .select(['id', 'entityId', 'rule', 'type', 'action', 'periodLabel', 'dueDate'])
    .where('id', 'in', ids)
    .where('status', '!=', 'done')
    .where('deletedAt', 'is', null)
    .where(
      'id',
      'not in',
      db
        .selectFrom('taxPayments')
        .select('obligationId')
        .where('obligationId', 'in', ids)
        .where('isSettled', '=', 1),
    )
    .execute();
  return ofVisible({ db, reader }, rows, (row) => ({
    title: taskName(row),
    timeLeft: timeLeftFor(row, today),
    path: `/obligations/${row.id}`,
    obligationId: row.id,
  }));
}

async function unpaidInvoices({ db, reader, wants, today }: Reading, ids: string[]): Promise<Due[]> {
  if (!wants('invoices')) return [];
  const rows = await db
    .selectFrom('invoices')
    .select(['id', 'entityId', 'number', 'balancePence', 'dueDate'])
    .where('id', 'in', ids)
    .where('balancePence', '>', pence(0))
    .execute();
  return ofVisible({ db, reader }, rows, ({ id, number, balancePence, dueDate }) => ({
    title: `Pay ${formatPence(balancePence)} on invoice ${number}`,
    timeLeft: timeLeft(dueDate, today),
    path: `/invoices/${id}`,
  }));
}

async function ofVisible<Item extends { entityId: string; dueDate: CalendarDate }>(
  { db, reader }: Pick<Reading, 'db' | 'reader'>,
  items: Item[],
  describe: (item: Item) => Pick<Due, 'title' | 'timeLeft' | 'path' | 'obligationId'>,
): Promise<Due[]> {
  if (items.length === 0) return [];
  const entities = await db
    .selectFrom('entities')
    .select(['id', 'name', 'kind'])
    .where(visibleTo(reader))
    .where('endedOn', 'is', null)
    .execute();
  return items.flatMap((item) => {
    const entity = entities.find(({ id }) => id === item.entityId);
    return entity ? { ...entity, dueDate: item.dueDate, ...describe(item) } : [];
  });
}

async function wordDue(reading: Reading, ids: string[]): Promise<Wording | null> {
  const { today } = reading;
  const deadlines = await openDeadlines(reading, ids);
  const invoices = await unpaidInvoices(reading, ids);
  const all = [...deadlines, ...invoices].sort((one, other) => one.dueDate.localeCompare(other.dueDate));
  const [first] = all;
  if (!first) return null;

  const tally = [
    deadlines.length > 0 && counted(deadlines.length, 'deadline'),
    invoices.length > 0 && counted(invoices.length, 'unpaid invoice'),
  ]
    .filter(Boolean)
    .join(' and ');
  const isAlone = all.length === 1;
  const when = `${first.dueDate < today ? 'was' : 'is'} due on ${formatDate(first.dueDate, today)}`;
  return {
    subject: `Reminder: ${isAlone ? first.title + forWhom(first) : tally}`,
    push: isAlone
      ? `You have ${tally}${forWhom(first)}. It ${when}.`
      : `You have ${tally}. The first ${when}.`,
    paragraphs: [`You have ${tally} to see to.`],
    items: all.map((due) => ({
      title: due.title + forWhom(due),
      detail: `${formatDate(due.dueDate)} · ${due.timeLeft}`,
      path: due.path,
      obligationId: due.obligationId,
    })),
    action: isAlone ? 'Open it' : 'Start with the first',
    path: first.path,
    chasing: 'reminder',
  };
}

/** Missing records lead, and stand in for their own deadline's line. */
export async function wordReminder(reading: Reading, ids: string[]): Worded {
  const wanted = await toChase(reading, ids);
  const due = await wordDue(
    reading,
    ids.filter((id) => !wanted.some(({ request }) => request.obligationId === id)),
  );
  const [first] = wanted;
  if (!first) return due;

  const { subject, push, paragraphs } = await wordChasing(reading, first);
  const items = [...wanted.map((one) => listWanted(one, reading.today)), ...(due?.items ?? [])];
  const others = items.length - 1;
  const more = counted(others, 'more thing');
  return {
    subject: others > 0 ? `${subject}, and ${more}` : subject,
    push: others > 0 ? `${push} You have ${more} to see to.` : push,
    paragraphs:
      others > 0
        ? [
            ...paragraphs,
            `After it, with ${others === 1 ? 'its own date, is' : 'their own dates, are'} ${more} to see to.`,
          ]
        : paragraphs,
    items,
    action: 'Send what is missing',
    path: first.path,
    chasing: 'reminder',
  };
}
