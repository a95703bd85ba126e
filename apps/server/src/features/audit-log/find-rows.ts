import type { AuditFilters, Page } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { type Caller, requireEntity, requirePerson } from '../../core/access';
import { pageBySequence } from '../../core/paging';
import type { Database, Row, Schema } from '../../db/schema';

export type AuditRow = Row<'auditLog'>;
type Paging = { cursor?: string; limit: number };
type Log = SelectQueryBuilder<Schema, 'auditLog', object>;
type Sequences = SelectQueryBuilder<Schema, 'auditLog', { sequence: number }>;

/** The entity itself, and those of its records whose rows may name something other than it. */
function rowsAbout(db: Database, entityId: string): Sequences {
  const rows = db.selectFrom('auditLog').select('sequence');
  const idsIn = (table: 'documents' | 'letters' | 'invoices' | 'bookings' | 'threads') =>
    db.selectFrom(table).select('id').where('entityId', '=', entityId);
  return rows
    .where('subjectId', '=', entityId)
    .unionAll(rows.where('relatedId', '=', entityId))
    .unionAll(rows.where('relatedId', 'in', idsIn('invoices')))
    .unionAll(
      (['documents', 'letters', 'invoices', 'bookings', 'threads'] as const).map((table) =>
        rows.where('subjectId', 'in', idsIn(table)),
      ),
    );
}

/** Those that one page of `log` could hold. The query is wrapped, since Kysely's cannot be awaited. */
async function rowsOfPerson(
  db: Database,
  log: Log,
  person: Row<'users'>,
  paging: Paging,
): Promise<{ rows: Sequences }> {
  const rows = db.selectFrom('auditLog').select('sequence');
  const acts = rows.where('actorId', '=', person.id);
  // An accountant has tens of thousands of acts, so only those that could reach the page are gathered.
  const { items } = await pageBySequence(log.select('sequence').where('actorId', '=', person.id), {
    ...paging,
    limit: paging.limit + 1,
  });
  const nearActs = acts.where((eb) =>
    eb.between('sequence', items.at(-1)?.sequence ?? 0, items[0]?.sequence ?? 0),
  );
  const personal = await db
    .selectFrom('entities')
    .select('id')
    .where('ownerId', '=', person.id)
    .executeTakeFirst();
  return {
    rows: (personal ? rowsAbout(db, personal.id).unionAll(nearActs) : nearActs)
      .unionAll(rows.where('subjectId', '=', person.id))
      .unionAll(rows.where('relatedId', '=', person.id)),
  };
}

/** Checks the filters, and gives what reads each page of the firm's rows that pass them. */
export async function filteredLog(
  db: Database,
  admin: Caller,
  { entityId, personId }: AuditFilters,
): Promise<(paging: Paging) => Promise<Page<AuditRow>>> {
  const entity = entityId ? await requireEntity(db, admin, entityId) : undefined;
  const person = personId ? await requirePerson(db, admin.firmId, personId) : undefined;
  return async (paging) => {
    let log: Log = db.selectFrom('auditLog').where('firmId', '=', admin.firmId);
    if (entity) log = log.where('sequence', 'in', rowsAbout(db, entity.id));
    if (person) log = log.where('sequence', 'in', (await rowsOfPerson(db, log, person, paging)).rows);
    return pageBySequence(log.selectAll(), paging);
  };
}
