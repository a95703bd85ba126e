import type { RecordsRequest, RequestItem } from '@portal/contract';
import { addDays, isChasingPaused, isStaff, nextChasingDay, taskName } from '@portal/domain';
import { todayAt } from '../../core/clock';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { toDocuments } from '../documents';
import { answerOf } from './answer-item';
import { chaseableClients, type Mailing } from './audience';
import { chasingDatesOf, itemsOf, type Person, type RequestRow, requireRequest, statusOf } from './rows';

export type Reader = Pick<Tx, 'db' | 'keys' | 'now'> & Mailing;

async function documentsByItem(
  db: Database,
  requestIds: string[],
): Promise<Map<string, RequestItem['documents']>> {
  const rows = await db
    .selectFrom('requestItems')
    .innerJoin('requestUploads', 'requestUploads.itemId', 'requestItems.id')
    .innerJoin('documents', 'documents.id', 'requestUploads.documentId')
    .selectAll('documents')
    .select(['itemId', 'isByStaff', 'isReturned'])
    .where('requestId', 'in', requestIds)
    .where('documents.state', '=', 'done')
    .orderBy('documents.sequence')
    .execute();
  const byItem = new Map<string, RequestItem['documents']>();
  for (const [index, document] of (await toDocuments(db, rows)).entries()) {
    const { itemId, isByStaff, isReturned } = rows[index] as (typeof rows)[number];
    const upload = { ...document, isByStaff: isByStaff === 1, isReturned: isReturned === 1 };
    byItem.set(itemId, [...(byItem.get(itemId) ?? []), upload]);
  }
  return byItem;
}

async function chasingReader(
  { db, now, hasMail }: Reader,
  { firmId }: Person,
  requests: readonly RequestRow[],
): Promise<(request: RequestRow) => RecordsRequest['chasing']> {
  const today = todayAt(now);
  const clients = await chaseableClients(
    { db, now },
    requests.map(({ entityId }) => entityId),
    { hasMail },
  );
  const reminders = await db
    .selectFrom('chasingEvents')
    .select((eb) => ['obligationId', eb.fn.max('at').as('at')])
    .where(
      'obligationId',
      'in',
      requests.map(({ obligationId }) => obligationId),
    )
    .where('type', '=', 'reminder')
    .where('problem', 'is', null)
    .groupBy('obligationId')
    .execute();
  const schedule = await db
    .selectFrom('reminderSchedules')
    .select('lastRunOn')
    .where('firmId', '=', firmId)
    .executeTakeFirst();
  const nextRunOn = schedule?.lastRunOn === today ? addDays(today, 1) : today;

  return (request) => {
    const dates = chasingDatesOf(request);
    const isPaused = isChasingPaused(today, dates);
    const last = reminders.find(({ obligationId }) => obligationId === request.obligationId);
    return {
      isPaused,
      resumesOn: isPaused ? dates.resumesOn : null,
      nextOn: statusOf(request) === 'open' ? nextChasingDay(nextRunOn, dates) : null,
      lastRemindedAt: last && last.at >= request.sentAt ? last.at : null,
      isReachable: clients.some(({ entityId }) => entityId === request.entityId),
    };
  };
}

export async function toRequests(
  reader: Reader,
  person: Person,
  requests: readonly RequestRow[],
): Promise<RecordsRequest[]> {
  if (requests.length === 0) return [];
  const { db, keys } = reader;
  const ids = requests.map(({ id }) => id);
  const items = await itemsOf(db, ids);
  const documents = await documentsByItem(db, ids);
  const answers = new Map(items.map((item) => [item.id, answerOf(reader, item)]));
  const senderIds = new Set([
    ...[...requests, ...items].flatMap(({ sentById }) => sentById ?? []),
    ...[...answers.values()].flatMap((answer) => answer?.byId ?? []),
  ]);
  const senders = await db
    .selectFrom('users')
    .select(['id', 'name', 'role'])
    .where('id', 'in', [...senderIds])
    .execute();
  const chasingOf = isStaff(person.role) ? await chasingReader(reader, person, requests) : () => null;

  function deedBy(userId: string, at: string): NonNullable<RequestItem['sentBy']> {
    const { name, role } = senders.find(({ id }) => id === userId) as (typeof senders)[number];
    return { name, isStaff: isStaff(role), at };
  }

  function toItem(item: (typeof items)[number]): RequestItem {
    const { id, kind, label, help, category, state, version, sealedReason, sentById, sentAt } = item;
    const answer = answers.get(id);
    return {
      id,
      kind,
      label,
      help,
      category,
      state,
      version,
      answer: answer ? { type: answer.type, text: answer.text, by: deedBy(answer.byId, answer.at) } : null,
      documents: documents.get(id) ?? [],
      sentBy: sentById && sentAt ? deedBy(sentById, sentAt) : null,
      returnReason: sealedReason && keys.unseal(id, sealedReason),
    };
  }

  return requests.map((request) => ({
    id: request.id,
    entityId: request.entityId,
    entityName: request.entityName,
    entityKind: request.entityKind,
    obligationId: request.obligationId,
    obligationName: taskName(request),
    deadline: request.deadline,
    title: request.title,
    message: request.message,
    taxYear: request.taxYear,
    wantedBy: chasingDatesOf(request).wantedBy,
    status: statusOf(request),
    missingCount: request.missingCount,
    toReviewCount: request.toReviewCount,
    items: items.filter(({ requestId }) => requestId === request.id).map(toItem),
    sentByName: deedBy(request.sentById, request.sentAt).name,
    sentAt: request.sentAt,
    chasing: chasingOf(request),
  }));
}

export async function requestReply(reader: Reader, person: Person, id: string): Promise<RecordsRequest> {
  const [reply] = await toRequests(reader, person, [await requireRequest(reader.db, person, id)]);
  return reply as RecordsRequest;
}
