import type { Page, ParsedInput, Person, Routes } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { IS_STAFF } from '../../core/access';
import { notFound } from '../../core/errors';
import { pageByName } from '../../core/paging';
import { containsWord, searchWords } from '../../core/search';
import type { Database, Schema } from '../../db/schema';
import { USER_COLUMNS } from '../sign-in';

type PersonRow = Omit<Person, 'hasJoined' | 'isDeleted' | 'awaitsInvitation'> & {
  invitation: string | null;
  sortName: string;
  joinedAt: string | null;
  deletedAt: string | null;
};

function peopleOf(db: Database, firmId: string): SelectQueryBuilder<Schema, 'users', PersonRow> {
  return db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'sortName', 'leftAt', 'deletedAt', 'invitation'])
    .select((eb) =>
      eb.selectFrom('credentials').select('joinedAt').whereRef('userId', '=', 'users.id').as('joinedAt'),
    )
    .where('firmId', '=', firmId);
}

function toPerson({ sortName: _, joinedAt, deletedAt, invitation, ...user }: PersonRow): Person {
  const isDeleted = deletedAt !== null;
  const hasJoined = joinedAt !== null;
  const awaitsInvitation = invitation === 'held' && !hasJoined;
  return { ...user, email: isDeleted ? '' : user.email, hasJoined, awaitsInvitation, isDeleted };
}

export async function getPerson(db: Database, firmId: string, userId: string): Promise<Person> {
  return toPerson(await peopleOf(db, firmId).where('id', '=', userId).executeTakeFirstOrThrow(notFound));
}

export async function listPeople(
  db: Database,
  firmId: string,
  { search, group, ...position }: ParsedInput<Routes['listPeople']>['query'],
): Promise<Page<Person>> {
  let people = peopleOf(db, firmId);
  if (group === 'left') people = people.where('leftAt', 'is not', null).where('sortName', '!=', '');
  else if (group === 'staff') people = people.where(IS_STAFF).where('leftAt', 'is', null);
  else if (group) people = people.where('role', '=', 'client').where('leftAt', 'is', null);
  else if (!search) people = people.where('leftAt', 'is', null);
  for (const word of searchWords(search)) people = people.where(containsWord('searchText', word));

  const { items, nextCursor } = await pageByName(people, position);
  return { items: items.map(toPerson), nextCursor };
}
