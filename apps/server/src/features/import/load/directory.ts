import type { Role } from '@portal/domain';
import { sql } from 'kysely';
import { fold } from '../../../core/search';
import type { Tx } from '../../../core/transaction';
import { type EntityFacts, type EntityRow, factsOf, referenceHash } from '../../entities';
import type { Client } from '../read/client';
import { nameKey } from '../read/repeats';

export interface KnownPerson {
  id: string;
  name: string;
  email: string;
  role: Role;
  /** They have left, or belong to another firm. */
  isUnavailable: boolean;
}

export interface KnownEntity {
  row: EntityRow;
  facts: EntityFacts;
  nameKey: string;
  clientIds: string[];
  /** Of the batch's contacts, those from whom an admin took it away. */
  unlinkedIds: string[];
}

/** The firm's records that a batch of rows could be speaking of. */
export interface Directory {
  /** By e-mail address. All of the staff are in it. */
  people: Map<string, KnownPerson>;
  entities: KnownEntity[];
}

function spellings(name: string): string[] {
  const key = nameKey(name);
  return key.endsWith('ltd') ? [key, `${key}.`, key.replace(/ltd$/, 'limited')] : [fold(name)];
}

/** Takes the same few queries for any batch. */
export async function loadDirectory(
  { db, keys }: Pick<Tx, 'db' | 'keys'>,
  firmId: string,
  clients: readonly Client[],
): Promise<Directory> {
  const each = (values: (client: Client) => (string | null | undefined)[]): string[] =>
    clients.flatMap(values).flatMap((value) => value || []);
  const emails = each(({ contacts, accountant }) => [
    ...contacts.map(({ email }) => email),
    accountant?.email,
  ]);
  const users = db.selectFrom('users').select(['id', 'name', 'email', 'role', 'firmId', 'leftAt']);
  const people = await users
    .where('email', 'in', emails)
    .union(users.where('firmId', '=', firmId).where('role', '<>', sql.lit('client')))
    .execute();

  const clientIds = people.filter(({ role }) => role === 'client').map(({ id }) => id);

  const entities = db.selectFrom('entities').selectAll();
  const inFirm = entities.where('firmId', '=', firmId);
  const utrHashes = each(({ facts }) => [facts.utr && referenceHash(keys, 'utr', facts.utr)]);
  const found = await inFirm
    .where(
      'companyNumber',
      'in',
      each(({ facts }) => [facts.companyNumber]),
    )
    .unionAll(
      inFirm.where('kind', '<>', 'personal').where(
        'sortName',
        'in',
        each(({ facts }) => spellings(facts.name)),
      ),
    )
    .unionAll(entities.where('utrHash', 'in', utrHashes))
    .unionAll(
      entities.where(
        'id',
        'in',
        each(({ portalId }) => [portalId.replace(/[^\w-]/g, '')]),
      ),
    )
    .unionAll(entities.where('ownerId', 'in', clientIds))
    .execute();
  const rows = [...new Map(found.map((row) => [row.id, row])).values()].filter(
    (row) => row.firmId === firmId,
  );

  const ids = rows.map(({ id }) => id);
  const links = await db.selectFrom('entityClients').selectAll().where('entityId', 'in', ids).execute();
  const unlinkings = await db
    .selectFrom('auditLog')
    .select(['subjectId', 'relatedId'])
    .where('relatedId', 'in', clientIds)
    .where('action', '=', 'entity.unlinked')
    .execute();

  return {
    people: new Map(
      people.map(({ firmId: theirs, leftAt, ...person }) => [
        person.email,
        { ...person, isUnavailable: theirs !== firmId || leftAt !== null },
      ]),
    ),
    entities: rows.map((row) => ({
      row,
      facts: factsOf(keys, row),
      nameKey: nameKey(row.name),
      clientIds: links.filter(({ entityId }) => entityId === row.id).map(({ userId }) => userId),
      unlinkedIds: unlinkings.flatMap(
        ({ subjectId, relatedId }) => (subjectId === row.id && relatedId) || [],
      ),
    })),
  };
}
