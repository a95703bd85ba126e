import type { AuditFilters } from '@portal/contract';
import type { SelectQueryBuilder } from 'kysely';
import { type Caller, requireEntity, requirePerson } from '../../core/access';
import type { Database, Row, Schema } from '../../db/schema';

export type AuditRow = Row<'auditLog'>;
type Log = SelectQueryBuilder<Schema, 'auditLog', AuditRow>;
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

function rowsOfPerson(db: Database, personId: string, personalEntityId: string | undefined): Sequences {
  const rows = db.selectFrom('auditLog').select('sequence');
  const theirActs = rows.where('actorId', '=', personId);
  return (personalEntityId ? rowsAbout(db, personalEntityId).unionAll(theirActs) : theirActs)
    .unionAll(rows.where('subjectId', '=', personId))
    .unionAll(rows.where('relatedId', '=', personId));
}

/** The firm's rows that pass the filters. The query is wrapped, since Kysely's cannot be awaited. */
export async function filteredLog(db: Database, admin: Caller, filters: AuditFilters): Promise<{ log: Log }> {
  let log = db.selectFrom('auditLog').selectAll().where('firmId', '=', admin.firmId);
  if (filters.entityId) {
    const { id } = await requireEntity(db, admin, filters.entityId);
    log = log.where('sequence', 'in', rowsAbout(db, id));
  }
  if (filters.personId) {
    const { id } = await requirePerson(db, admin.firmId, filters.personId);
    const personal = await db
      .selectFrom('entities')
      .select('id')
      .where('ownerId', '=', id)
      .executeTakeFirst();
    log = log.where('sequence', 'in', rowsOfPerson(db, id, personal?.id));
  }
  return { log };
}
