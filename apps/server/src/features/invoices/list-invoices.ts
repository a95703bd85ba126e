import type { InvoicePage, InvoiceTab, ParsedInput, Routes } from '@portal/contract';
import { type CalendarDate, isStaff, type Pence, splitPaperNumber } from '@portal/domain';
import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { visibleTo } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { pageBySequence } from '../../core/paging';
import { containsWord, searchWords } from '../../core/search';
import type { Database, Schema } from '../../db/schema';
import { namedEntities } from '../entities';
import { readFirmDetails } from '../firm';
import { LISTED_COLUMNS, toInvoice } from './replies';
import type { Viewer } from './rows';

type Invoices = SelectQueryBuilder<Schema, 'invoices', object>;

const FEW_ENTITIES = 1000;

/** The zeros are written out, or the partial indexes could not be used. */
export const IS_OWED = sql<SqlBool>`"balancePence" > 0`;
const IS_REFUND_DUE = sql<SqlBool>`"refundDuePence" > 0`;

/** The sum of the balances that meet a condition. PostgreSQL would give an uncast sum as text. */
export function balanceWhere(condition: Expression<SqlBool>): RawBuilder<Pence> {
  return sql<Pence>`cast(coalesce(sum("balancePence") filter (where ${condition}), 0) as bigint)`;
}

function inTab(invoices: Invoices, tab: InvoiceTab | undefined, today: CalendarDate): Invoices {
  switch (tab) {
    case undefined:
      return invoices;
    case 'unpaid':
      return invoices.where(IS_OWED);
    case 'overdue':
      return invoices.where(IS_OWED).where('dueDate', '<', today);
    case 'paid':
      return invoices.where('status', 'in', ['paid', 'void']);
    case 'refund_due':
      return invoices.where(IS_REFUND_DUE);
  }
}

function visibleInvoices(db: Database, viewer: Viewer): Invoices {
  const invoices = db.selectFrom('invoices');
  return isStaff(viewer.role)
    ? invoices.where('invoices.firmId', '=', viewer.firmId)
    : invoices.where('entityId', 'in', db.selectFrom('entities').select('id').where(visibleTo(viewer)));
}

/** The digits are enough. Whatever is typed before them must agree, give or take case and punctuation. */
async function numbered(all: Invoices, search: string): Promise<{ id: string }[]> {
  const { digits, sequence } = splitPaperNumber(search);
  if (!/^\d{1,9}$/.test(digits)) return [];
  const prefixOf = (number: string): string =>
    splitPaperNumber(number)
      .prefix.replace(/[\s#/-]/g, '')
      .toUpperCase();
  const rows = await all.select(['id', 'number']).where('sequence', '=', sequence).execute();
  return rows.filter(({ number }) => ['', prefixOf(number)].includes(prefixOf(search)));
}

/** With few entities that match, it is quickest to start from them. With many, the newest invoices soon fill a page. */
async function matching(
  deps: Dependencies,
  viewer: Viewer,
  all: Invoices,
  search: string,
): Promise<Invoices> {
  const numberedIds = (await numbered(all, search)).map(({ id }) => id);
  const named = await namedEntities(deps, viewer.firmId, search);
  const isFew = named.length <= FEW_ENTITIES;
  // Those entities are the firm's, and naming the firm as well would have the database walk its invoices.
  const invoices = isFew && isStaff(viewer.role) ? deps.db.selectFrom('invoices') : all;
  return invoices.where((eb) => {
    const ways: Expression<SqlBool>[] = numberedIds.map((id) => eb('invoices.id', '=', id));
    if (!isFew) {
      const words = searchWords(search).map((word) => containsWord('searchText', word));
      const entity = eb.selectFrom('entities').select('entities.id').whereRef('entities.id', '=', 'entityId');
      ways.push(eb.exists(entity.where(eb.and(words))));
    } else if (named.length > 0)
      ways.push(
        eb(
          'entityId',
          'in',
          named.map(({ id }) => id),
        ),
      );
    return eb.or(ways);
  });
}

async function readPage(db: Database, firmId: string, page: readonly { sequence: number }[]) {
  if (page.length === 0) return [];
  return db
    .selectFrom('invoices')
    .select([...LISTED_COLUMNS, 'sequence', 'sealedLines'])
    .select(sql<string>`(select name from entities where entities.id = invoices."entityId")`.as('entityName'))
    .where('firmId', '=', firmId)
    .where(
      'sequence',
      'in',
      page.map(({ sequence }) => sequence),
    )
    .orderBy('sequence', 'desc')
    .execute();
}

/** With an `entityId`, the caller has checked access to it. */
export async function listInvoices(
  deps: Dependencies,
  viewer: Viewer,
  {
    entityId,
    tab,
    search,
    cursor,
    limit,
  }: ParsedInput<Routes['listInvoices']>['query'] & { entityId?: string },
): Promise<InvoicePage> {
  const { db, keys } = deps;
  const today = todayAt(deps.clock.now());
  const all = entityId
    ? db.selectFrom('invoices').where('entityId', '=', entityId)
    : visibleInvoices(db, viewer);

  let listed = search ? await matching(deps, viewer, all, search) : all;
  if (search && entityId) listed = listed.where('entityId', '=', entityId);
  // The page is found in the indexes, so that only its own wide rows are read.
  const page = await pageBySequence(inTab(listed, tab, today).select('sequence'), { cursor, limit });
  const items = await readPage(db, viewer.firmId, page.items);

  const owed = await all
    .where(IS_OWED)
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      balanceWhere(IS_OWED).as('balancePence'),
      balanceWhere(eb('dueDate', '<', today)).as('overduePence'),
    ])
    .executeTakeFirstOrThrow();
  return {
    items: items.map((row) => toInvoice(keys, row)),
    nextCursor: page.nextCursor,
    owed,
    bankAccount: (await readFirmDetails(deps, viewer.firmId)).bankAccount,
    today,
  };
}
