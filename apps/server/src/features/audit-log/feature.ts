import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { auditLogRoutes } from '@portal/contract';
import { describeAuditAction } from '@portal/domain';
import { audit } from '../../core/audit';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { invalidCursor } from '../../core/paging';
import { transact } from '../../core/transaction';
import { type Batches, csvDownload, textCell } from '../../http/csv';
import type { Feature } from '../../http/feature';
import { filteredLog } from './find-rows';
import { nameRows } from './name-rows';

const BATCH_SIZE = 500;
const HEADER = [
  'Row',
  'Time (UTC)',
  'Who',
  'What',
  'About',
  'Code',
  'Actor id',
  'Subject id',
  'Related id',
  'Hash',
];

export function auditLogFeature(deps: Dependencies): Feature<typeof auditLogRoutes> {
  const { db } = deps;
  return {
    handlers: {
      async listAuditLog({ caller, query: { cursor, limit, ...filters } }) {
        if (cursor && !/^\d{1,9}$/.test(cursor)) throw invalidCursor();
        const { log } = await filteredLog(db, caller, filters);
        const rest = cursor ? log.where('sequence', '<', Number(cursor)) : log;
        const rows = await rest.limit(limit + 1).execute();
        const items = (await nameRows(db, rows.slice(0, limit))).map(({ row, ...record }) => record);
        return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
      },

      async exportAuditLog({ caller, query }) {
        const { log } = await filteredLog(db, caller, query);
        const entry = { firmId: caller.firmId, subjectId: query.entityId, relatedId: query.personId };
        await transact(deps, caller.userId, (tx) => audit(tx, { action: 'audit_log.exported', ...entry }));

        async function* batches(): Batches {
          let rows = await log.limit(BATCH_SIZE).execute();
          for (let last = rows.at(-1); last; last = rows.at(-1)) {
            yield (await nameRows(db, rows)).map(({ id, at, action, actorName, about, row }) => [
              id,
              at,
              ...[actorName ?? '', describeAuditAction(action), about ?? '', action].map(textCell),
              ...[row.actorId, row.subjectId, row.relatedId, row.hash].map((text) => textCell(text ?? '')),
            ]);
            await yieldToRequests();
            rows = await log.where('sequence', '<', last.sequence).limit(BATCH_SIZE).execute();
          }
        }
        return csvDownload(`Audit log ${todayAt(deps.clock.now())}.csv`, HEADER, batches());
      },
    },
  };
}
