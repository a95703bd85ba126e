import {
  ENTITY_VIEWS,
  type EntitySummary,
  type EntityView,
  type Page,
  type ParsedInput,
  type Routes,
} from '@portal/contract';
import { type CalendarDate, isStaff, tidyUtr, tidyVatNumber } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import { type Caller, visibleTo } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { pageByName } from '../../core/paging';
import { containsWord, searchWords } from '../../core/search';
import type { Database, Schema } from '../../db/schema';
import { entityIdsDueSoon, entityIdsOverdue } from '../obligations';
import { toSummaries } from './replies';
import { referenceHash } from './rows';

type Entities = SelectQueryBuilder<Schema, 'entities', object>;

/** Ended engagements are out of the staff's working lists, but `isLookingUp` finds them among all. */
function entitiesIn(
  db: Database,
  caller: Caller,
  view: EntityView,
  today: CalendarDate,
  isLookingUp = false,
): Entities {
  const visible = db.selectFrom('entities').where(visibleTo(caller));
  const engaged = visible.where('endedOn', 'is', null);
  switch (view) {
    case 'all':
      return isLookingUp || !isStaff(caller.role) ? visible : engaged;
    case 'ended':
      // One whose name has been deleted has nothing left to find it by.
      return visible.where('endedOn', 'is not', null).where('sortName', '!=', '');
    case 'mine':
      return engaged.where('accountantId', '=', caller.userId);
    case 'overdue':
      return visible.where('id', 'in', entityIdsOverdue(db, today));
    case 'due_soon':
      return visible.where('id', 'in', entityIdsDueSoon(db, today));
    case 'flagged':
      return engaged.where('isFlagged', '=', 1);
  }
}

function matching({ db, keys }: Dependencies, entities: Entities, search: string): Entities {
  const links = db.selectFrom('entityClients').select('entityId');
  const withContact = (word: string): typeof links =>
    links.where(
      'userId',
      'in',
      db.selectFrom('users').select('id').where(containsWord('users.searchText', word)),
    );
  const utr = tidyUtr(search).value;
  const vatNumber = tidyVatNumber(search).value;

  return entities.where((eb) => {
    const words = searchWords(search).map((word) =>
      eb.or([containsWord('entities.searchText', word), eb('id', 'in', withContact(word))]),
    );
    const ways = [eb.and(words)];
    if (utr) ways.push(eb('utrHash', '=', referenceHash(keys, 'utr', utr)));
    if (vatNumber) ways.push(eb('vatNumberHash', '=', referenceHash(keys, 'vatNumber', vatNumber)));
    return eb.or(ways);
  });
}

export async function searchEntityIds(deps: Dependencies, firmId: string, search: string): Promise<string[]> {
  const entities = deps.db.selectFrom('entities').where('firmId', '=', firmId);
  return (await matching(deps, entities, search).select('id').execute()).map(({ id }) => id);
}

export async function listEntities(
  deps: Dependencies,
  caller: Caller,
  { view, search, personId, only, ...position }: ParsedInput<Routes['listEntities']>['query'],
): Promise<Page<EntitySummary>> {
  const today = todayAt(deps.clock.now());
  let entities = entitiesIn(deps.db, caller, view, today, Boolean(search || personId));
  if (search) entities = matching(deps, entities, search);
  if (only) entities = entities.where('kind', '!=', 'personal');
  if (personId) {
    const linked = deps.db
      .selectFrom('entityClients')
      .select('entityId')
      .where('userId', '=', personId)
      .unionAll(deps.db.selectFrom('formerClients').select('entityId').where('userId', '=', personId));
    entities = entities.where((eb) => eb('accountantId', '=', personId).or('id', 'in', linked));
  }
  const { items, nextCursor } = await pageByName(entities.selectAll(), position);
  return { items: await toSummaries(deps, items, today), nextCursor };
}

export async function countEntities(
  { db, clock }: Dependencies,
  caller: Caller,
): Promise<Record<EntityView, number>> {
  const today = todayAt(clock.now());
  const counts = ENTITY_VIEWS.map((view) =>
    entitiesIn(db, caller, view, today).select(db.fn.countAll<number>().as('count')).as(view),
  );
  return (await db.selectNoFrom(counts).executeTakeFirstOrThrow()) as Record<EntityView, number>;
}
