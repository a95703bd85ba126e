import type { AuditRecord } from '@portal/contract';
import { taskName } from '@portal/domain';
import type { Database } from '../../db/schema';
import type { AuditRow } from './find-rows';

interface Named {
  id: string;
  name: string | null;
  entityId?: string;
}

async function recordsAmong(db: Database, ids: string[]): Promise<Named[]> {
  const tasks = await db
    .selectFrom('obligations')
    .select(['id', 'entityId', 'rule', 'type', 'action', 'periodLabel'])
    .where('id', 'in', ids)
    .execute();
  const bookings = await db
    .selectFrom('bookings')
    .select(['id', 'entityId'])
    .where('id', 'in', ids)
    .execute();
  return [
    ...tasks.map((task) => ({ ...task, name: taskName(task) })),
    ...bookings.map((booking) => ({ ...booking, name: null })),
    ...(await db.selectFrom('users').select(['id', 'name']).where('id', 'in', ids).execute()),
    ...(await db
      .selectFrom('documents')
      .select(['id', 'entityId', 'title as name'])
      .where('id', 'in', ids)
      .execute()),
    ...(await db
      .selectFrom('letters')
      .select(['id', 'entityId', 'title as name'])
      .where('id', 'in', ids)
      .execute()),
    ...(await db
      .selectFrom('invoices')
      .select(['id', 'entityId', 'number as name'])
      .where('id', 'in', ids)
      .execute()),
  ];
}

/** The log holds only ids, so names are looked up as they are now. What has been erased has none. */
export async function nameRows(
  db: Database,
  rows: readonly AuditRow[],
): Promise<(AuditRecord & { row: AuditRow })[]> {
  const ids = [...new Set(rows.flatMap((row) => [row.actorId, row.subjectId, row.relatedId]))].filter(
    (id) => id !== null,
  );
  const records = ids.length > 0 ? await recordsAmong(db, ids) : [];
  const entityIds = [...ids, ...records.flatMap(({ entityId }) => entityId ?? [])];
  const entities =
    ids.length > 0
      ? await db.selectFrom('entities').select(['id', 'name']).where('id', 'in', entityIds).execute()
      : [];
  const byId = new Map<string | null | undefined, Named>(
    [...records, ...entities].map((record) => [record.id, record]),
  );

  return rows.map((row) => {
    const concerned = [byId.get(row.subjectId), byId.get(row.relatedId)];
    const names = [...concerned, ...concerned.map((record) => byId.get(record?.entityId))].map(
      (record) => record?.name,
    );
    return {
      row,
      id: String(row.sequence),
      at: row.at,
      action: row.action,
      actorName: row.actorId && (byId.get(row.actorId)?.name ?? 'Someone since erased'),
      about: [...new Set(names.filter(Boolean))].join(' · ') || null,
    };
  });
}
