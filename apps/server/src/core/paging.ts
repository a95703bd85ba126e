import { id, type Page } from '@portal/contract';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { type ApiError, fieldError } from './errors';
import { firstIndexWhere } from './sorted';

interface Named {
  id: string;
  sortName: string;
}

export function invalidCursor(): ApiError {
  return fieldError('cursor', 'This place in the list is not valid. Start again from the first page.');
}

function positionOf(cursor: string): Named {
  const [, lastId, sortName] = /^(\S+) (\P{Cc}*)$/u.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (lastId && sortName !== undefined && id.safeParse(lastId).success) return { id: lastId, sortName };
  throw invalidCursor();
}

function toNamedPage<Item extends Named>(rows: Item[], limit: number): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(`${last.id} ${last.sortName}`).toString('base64url') : null,
  };
}

/** One page in name order. The cursor marks a position, so rows added meanwhile repeat or hide nothing. */
export async function pageByName<DB, Table extends keyof DB, Item extends Named>(
  query: SelectQueryBuilder<DB, Table, Item>,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Item>> {
  const after = cursor ? positionOf(cursor) : null;
  const rest = after ? query.where(sql<SqlBool>`("sortName", id) > (${after.sortName}, ${after.id})`) : query;
  const rows = await rest
    .orderBy(sql`"sortName", id`)
    .limit(limit + 1)
    .execute();
  return toNamedPage(rows, limit);
}

export function byName(one: Named, other: Named): number {
  if (one.sortName !== other.sortName) return one.sortName < other.sortName ? -1 : 1;
  return one.id === other.id ? 0 : one.id < other.id ? -1 : 1;
}

/** The same, of the items that pass a test, from a list that is already in name order. */
export function pageOfNamed<Item extends Named>(
  sorted: readonly Item[],
  isWanted: (item: Item) => boolean,
  { cursor, limit }: { cursor?: string; limit: number },
): Page<Item> {
  const after = cursor ? positionOf(cursor) : null;
  const start = after ? firstIndexWhere(sorted, (item) => byName(item, after) > 0) : 0;
  const rows: Item[] = [];
  for (const item of sorted.slice(start)) if (isWanted(item) && rows.push(item) > limit) break;
  return toNamedPage(rows, limit);
}

/** One page of rows that have a `sequence`, newest first unless told otherwise. */
export async function pageBySequence<DB, Table extends keyof DB, Item extends { sequence: number }>(
  query: SelectQueryBuilder<DB, Table, Item>,
  { cursor, limit }: { cursor?: string; limit: number },
  order: 'asc' | 'desc' = 'desc',
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) throw invalidCursor();
  const isBeyond = sql<SqlBool>`sequence ${sql.raw(order === 'desc' ? '<' : '>')} cast(${Number(cursor)} as bigint)`;
  const rows = await (cursor ? query.where(isBeyond) : query)
    .orderBy(sql`sequence`, order)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? String(last.sequence) : null };
}
