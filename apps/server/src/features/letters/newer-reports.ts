import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Schema } from '../../db/schema';

type Tables = Schema & { asked: Schema['letters']; sent: Schema['documents']; newer: Schema['documents'] };

/**
 * Each approval that still matters (`asked`), beside any report that was published again after it (`newer`).
 * It is worked out on each read, so removing or renaming a mistaken upload gives the approval back.
 */
export function newerReports(db: Database): SelectQueryBuilder<Tables, 'asked' | 'sent' | 'newer', object> {
  return db
    .selectFrom('letters as asked')
    .innerJoin('documents as sent', 'sent.id', 'asked.documentId')
    .innerJoin('documents as newer', (join) =>
      join
        .onRef('newer.entityId', '=', 'asked.entityId')
        .on('newer.state', '=', 'done')
        .onRef('newer.sequence', '>', 'sent.sequence')
        .on('newer.category', '=', 'report')
        .on('newer.isFirmOnly', '=', 0)
        .onRef('newer.searchText', '=', 'sent.searchText')
        .onRef('newer.taxYear', '=', 'sent.taxYear')
        .onRef('newer.sha256', '!=', 'sent.sha256'),
    )
    .where('asked.kind', '=', 'approval')
    .where('asked.closedAt', 'is', null)
    .where(({ and, or, not, exists, selectFrom, eb }) => {
      const openDeadline = selectFrom('obligations')
        .select('id')
        .whereRef('id', '=', 'asked.obligationId')
        .where('doneOn', 'is', null)
        .where('deletedAt', 'is', null);
      const sentItself = selectFrom('letters').select('id').whereRef('documentId', '=', 'newer.id');
      const deadlines = selectFrom('attachments')
        .select('documentId')
        .whereRef('documentId', '=', 'newer.id');
      return and([
        or([eb('asked.status', '=', 'sent'), exists(openDeadline)]),
        not(exists(sentItself)),
        or([not(exists(deadlines)), exists(deadlines.whereRef('obligationId', '=', 'asked.obligationId'))]),
      ]);
    });
}

/** Only these can have a newer report. One pass over a small index finds them, however many approvals there have been. */
export function entitiesWithRepeatedReports(
  db: Database,
): SelectQueryBuilder<Schema, 'documents', { entityId: string }> {
  return db
    .selectFrom('documents')
    .select('entityId')
    .where((eb) => eb('category', '=', sql.lit('report')))
    .groupBy(['entityId', 'taxYear', 'searchText'])
    .having((eb) => eb(eb.fn.countAll(), '>', eb.lit(1)));
}
