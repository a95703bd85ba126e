import {
  ENTITY_VIEWS,
  type EntitySummary,
  type EntityView,
  type Page,
  type ParsedInput,
  type Routes,
} from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type Caller, visibleTo } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { pageByName, pageOfNamed } from '../../core/paging';
import type { Database } from '../../db/schema';
import { type Directory, readDirectory, searchDirectory } from './directory';
import type { Listing, ListingTest } from './listings';
import { toSummaries } from './replies';
import type { EntityRow } from './rows';

type Query = ParsedInput<Routes['listEntities']>['query'];

/** Ended engagements are out of the staff's working lists. */
function viewTest(view: EntityView, { userId }: Caller): ListingTest {
  switch (view) {
    case 'all':
      return ({ isEnded }) => !isEnded;
    case 'ended':
      // One whose name has been deleted has nothing left to find it by.
      return ({ isEnded, sortName }) => isEnded && sortName !== '';
    case 'mine':
      return ({ isEnded, accountantId }) => !isEnded && accountantId === userId;
    case 'overdue':
      return ({ isOverdue }) => isOverdue;
    case 'due_soon':
      return ({ isDueSoon }) => isDueSoon;
    case 'flagged':
      return ({ isEnded, isFlagged }) => !isEnded && isFlagged;
  }
}

function inView(directory: Directory, view: EntityView, caller: Caller): readonly Listing[] {
  return directory.where(view === 'mine' ? `mine ${caller.userId}` : view, viewTest(view, caller));
}

function entitiesOfPerson(db: Database, personId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('entities')
    .select('id')
    .where('accountantId', '=', personId)
    .unionAll(db.selectFrom('entityClients').select('entityId as id').where('userId', '=', personId))
    .unionAll(db.selectFrom('formerClients').select('entityId as id').where('userId', '=', personId))
    .execute();
}

/** Looking someone up among all finds ended engagements too. */
async function filteredPage(
  deps: Dependencies,
  caller: Caller,
  { view, search, personId, only, ...position }: Query,
): Promise<Page<EntityRow>> {
  const { db } = deps;
  const directory = await readDirectory(deps, caller.firmId);
  const lists: (readonly Listing[])[] = [];
  if (view !== 'all') lists.push(inView(directory, view, caller));
  if (search) lists.push(await searchDirectory(deps, directory, search));
  if (personId) lists.push(directory.among(await entitiesOfPerson(db, personId)));
  if (!isStaff(caller.role))
    lists.push(
      directory.among(await db.selectFrom('entities').select('id').where(visibleTo(caller)).execute()),
    );

  const [shortest = [], ...others] = lists.sort((one, other) => one.length - other.length);
  const sets = others.map((list) => new Set(list.map(({ id }) => id)));
  const isWanted: ListingTest = (listing) =>
    !(only && listing.isPersonal) && sets.every((set) => set.has(listing.id));
  const { items, nextCursor } = pageOfNamed(shortest, isWanted, position);
  if (items.length === 0) return { items: [], nextCursor };

  const rows = await db
    .selectFrom('entities')
    .selectAll()
    .where(
      'id',
      'in',
      items.map(({ id }) => id),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { items: items.flatMap(({ id }) => byId.get(id) ?? []), nextCursor };
}

/** What every client reads on opening the app, so it does not wait for the directory. */
function wholePage(db: Database, caller: Caller, { only, cursor, limit }: Query): Promise<Page<EntityRow>> {
  let entities = db.selectFrom('entities').selectAll().where(visibleTo(caller));
  if (isStaff(caller.role)) entities = entities.where('endedOn', 'is', null);
  if (only) entities = entities.where('kind', '!=', 'personal');
  return pageByName(entities, { cursor, limit });
}

export async function listEntities(
  deps: Dependencies,
  caller: Caller,
  query: Query,
): Promise<Page<EntitySummary>> {
  const isFiltered = query.view !== 'all' || query.search || query.personId;
  const { items, nextCursor } = await (isFiltered
    ? filteredPage(deps, caller, query)
    : wholePage(deps.db, caller, query));
  return { items: await toSummaries(deps, items, todayAt(deps.clock.now())), nextCursor };
}

export async function countEntities(deps: Dependencies, staff: Caller): Promise<Record<EntityView, number>> {
  const directory = await readDirectory(deps, staff.firmId);
  const counts = ENTITY_VIEWS.map((view) => [view, inView(directory, view, staff).length]);
  return Object.fromEntries(counts);
}
