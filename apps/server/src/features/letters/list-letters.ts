import type { Letter, Page } from '@portal/contract';
import { isStaff, type LetterKind, type LetterStep, letterStepAmong } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import { requireEntity, visibleTo } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { pageBySequence } from '../../core/paging';
import type { Database, Schema } from '../../db/schema';
import type { Person } from '../documents';
import { entitiesWithRepeatedReports, newerReports } from './newer-reports';
import { toLetters } from './replies';
import { withSigners } from './rows';

type Letters = SelectQueryBuilder<Schema, 'letters', object>;

interface Paging {
  cursor?: string;
  limit: number;
}

async function pageOf(deps: Dependencies, letters: Letters, paging: Paging): Promise<Page<Letter>> {
  const { items, nextCursor } = await pageBySequence(letters.selectAll(), paging);
  return { items: await toLetters(deps, items), nextCursor };
}

export async function listLetters(
  deps: Dependencies,
  person: Person,
  entityId: string,
  query: Paging & { kind?: LetterKind; obligationId?: string; documentId?: string },
): Promise<Page<Letter>> {
  await requireEntity(deps.db, person, entityId);
  let letters = deps.db.selectFrom('letters').where('entityId', '=', entityId);
  for (const column of ['kind', 'obligationId', 'documentId'] as const) {
    const wanted = query[column];
    if (wanted) letters = letters.where(column, '=', wanted);
  }
  return pageOf(deps, letters, query);
}

function lettersOfClient(db: Database, client: Person): Letters {
  return db
    .selectFrom('letters')
    .where('entityId', 'in', db.selectFrom('entities').select('id').where(visibleTo(client)));
}

function waitingForClient(db: Database, client: Person): Letters {
  const theirs = db
    .selectFrom('letterSigners')
    .select('letterId')
    .where('userId', '=', client.userId)
    .where('removedAt', 'is', null)
    .where('state', '=', 'waiting');
  const outdated = newerReports(db).select('asked.id').where('asked.id', 'in', theirs);
  return lettersOfClient(db, client)
    .where('status', '=', 'sent')
    .where('id', 'in', theirs)
    .where('id', 'not in', outdated);
}

/** Those that cannot be finished until staff answer a signer, name another, or send the newer report. */
function waitingForFirm(db: Database, firmId: string): Letters {
  const outdated = newerReports(db)
    .innerJoin('entities', 'entities.id', 'asked.entityId')
    .select('asked.id')
    .where('asked.entityId', 'in', entitiesWithRepeatedReports(db))
    .where('entities.firmId', '=', firmId)
    .where('entities.endedOn', 'is', null);
  const stuck = db
    .selectFrom('letters')
    .select('id')
    .where('status', '=', 'sent')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('letterSigners as signer')
          .innerJoin('users', 'users.id', 'signer.userId')
          .leftJoin('entityClients as link', (join) =>
            join.onRef('link.userId', '=', 'signer.userId').onRef('link.entityId', '=', 'letters.entityId'),
          )
          .select('signer.userId')
          .whereRef('signer.letterId', '=', 'letters.id')
          .innerJoin('entities', (join) => join.onRef('entities.id', '=', 'letters.entityId'))
          .where('entities.endedOn', 'is', null)
          .where('users.firmId', '=', firmId)
          .where('signer.removedAt', 'is', null)
          .where('signer.state', '!=', 'signed')
          .where((eb) => eb('signer.state', '=', 'declined').or('link.userId', 'is', null)),
      ),
    );
  return db.selectFrom('letters').where('id', 'in', stuck.union(outdated));
}

/** Worked out on each read, so reopening a deadline brings its approval back. One sent afterwards still waits. */
function withoutFinishedDeadlines(letters: Letters): Letters {
  return letters.where(({ not, exists, selectFrom }) => {
    const finishedSince = selectFrom('obligations')
      .select('obligations.id')
      .whereRef('obligations.id', '=', 'letters.obligationId')
      .where((eb) =>
        eb('deletedAt', 'is not', null).or(
          eb('doneOn', 'is not', null).and('letters.wasSentAfterDone', '=', 0),
        ),
      );
    return not(exists(finishedSince));
  });
}

export function listWaitingLetters(
  deps: Dependencies,
  person: Person,
  paging: Paging,
): Promise<Page<Letter>> {
  const letters = isStaff(person.role)
    ? waitingForFirm(deps.db, person.firmId)
    : waitingForClient(deps.db, person);
  return pageOf(deps, withoutFinishedDeadlines(letters), paging);
}

/** The letter step of a client's onboarding checklist. */
export async function letterStepFor(db: Database, client: Person): Promise<LetterStep> {
  const rows = await lettersOfClient(db, client)
    .selectAll()
    .where('kind', '=', 'engagement')
    .where('closedAt', 'is', null)
    .orderBy('sequence', 'desc')
    .execute();
  return letterStepAmong(await withSigners(db, rows), client.userId);
}
