import type { InboxItem, OutputOf, Page, ParsedInput, Routes } from '@portal/contract';
import { taskName } from '@portal/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Caller } from '../../core/access';
import { pageBySequence } from '../../core/paging';
import type { Tx } from '../../core/transaction';
import type { Database, Schema } from '../../db/schema';

type Reader = Pick<Tx, 'db' | 'keys'>;
type Filter = (eb: ExpressionBuilder<Schema, 'inboxItems' | 'entities'>) => Expression<SqlBool>;

function waiting(db: Database, firmId: string) {
  return db
    .selectFrom('inboxItems')
    .innerJoin('entities', 'entities.id', 'inboxItems.entityId')
    .where('inboxItems.firmId', '=', firmId);
}

/** Their clients', and threads that they are in. An admin also has whatever has no accountant. */
function isFor({ userId, role }: Caller): Filter {
  return (eb) => {
    const inThread = eb
      .selectFrom('threadMembers')
      .select('threadId')
      .whereRef('threadId', '=', 'inboxItems.subjectId')
      .where('userId', '=', userId);
    // ID is filed under Personal, but concerns the accountant of any of the person's businesses.
    const looksAfterSender = eb
      .selectFrom('entityClients')
      .innerJoin('entities as theirs', 'theirs.id', 'entityClients.entityId')
      .select('theirs.id')
      .whereRef('entityClients.userId', '=', 'inboxItems.fromId')
      .where((inner) => inner.not(inner('theirs.accountantId', 'is distinct from', userId)));
    return eb.or([
      eb('entities.accountantId', '=', userId),
      eb('inboxItems.kind', '=', 'message').and(eb.exists(inThread)),
      eb('inboxItems.kind', '=', 'idCheck').and(eb.exists(looksAfterSender)),
      ...(role === 'admin' ? [eb('entities.accountantId', 'is', null)] : []),
    ]);
  };
}

async function titlesOf({ db, keys }: Reader, ids: string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const threads = await db
    .selectFrom('threads')
    .select(['id', 'sealedSubject'])
    .where('id', 'in', ids)
    .execute();
  const titled = await db
    .selectFrom('documents')
    .select(['id', 'title'])
    .where('id', 'in', ids)
    .unionAll(db.selectFrom('requests').select(['id', 'title']).where('id', 'in', ids))
    .unionAll(db.selectFrom('letters').select(['id', 'title']).where('id', 'in', ids))
    .execute();
  const tasks = await db
    .selectFrom('obligations')
    .select(['id', 'rule', 'type', 'action', 'periodLabel'])
    .where('id', 'in', ids)
    .execute();
  return new Map([
    ...tasks.map((task) => [task.id, `${taskName(task)}: ${task.periodLabel}`] as const),
    ...threads.map(({ id, sealedSubject }) => [id, keys.unseal(id, sealedSubject)] as const),
    ...titled.map(({ id, title }) => [id, title] as const),
  ]);
}

export async function listInbox(
  reader: Reader,
  staff: Caller,
  { view, kind, ...paging }: ParsedInput<Routes['listInbox']>['query'],
): Promise<Page<InboxItem>> {
  let query = waiting(reader.db, staff.firmId);
  if (view === 'mine') query = query.where(isFor(staff));
  if (kind) query = query.where('inboxItems.kind', 'in', kind === 'signed' ? [kind, 'declined'] : [kind]);
  const { items, nextCursor } = await pageBySequence(
    query
      .innerJoin('users', 'users.id', 'inboxItems.fromId')
      .select(['inboxItems.id', 'sequence', 'inboxItems.kind', 'subjectId', 'entityId'])
      .select(['entities.name as entityName', 'users.name as fromName', 'inboxItems.createdAt as at']),
    paging,
  );
  const titles = await titlesOf(
    reader,
    items.map(({ subjectId }) => subjectId),
  );
  return {
    items: items.map(({ sequence: _, ...item }) => ({
      ...item,
      title: item.kind === 'idCheck' ? 'Photo ID and proof of address' : (titles.get(item.subjectId) ?? ''),
    })),
    nextCursor,
  };
}

export async function countInbox(db: Database, staff: Caller): Promise<OutputOf<'countInbox'>> {
  const { mine, everyone } = await waiting(db, staff.firmId)
    .select((eb) => [eb.fn.countAll().filterWhere(isFor(staff)).as('mine'), eb.fn.countAll().as('everyone')])
    .executeTakeFirstOrThrow();
  return { mine: Number(mine), everyone: Number(everyone) };
}
