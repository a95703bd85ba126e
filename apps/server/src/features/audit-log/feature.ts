import type { auditLogRoutes } from '@portal/contract';
import { describeAuditAction } from '@portal/domain';
import { audit } from '../../core/audit';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { batchSizes } from '../../core/slices';
import { transact } from '../../core/transaction';
import { type Batches, csvDownload, textCell } from '../../http/csv';
import type { Feature } from '../../http/feature';
import { filteredLog } from './find-rows';
import { nameRows } from './name-rows';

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
        const readPage = await filteredLog(db, caller, filters);
        const { items, nextCursor } = await readPage({ cursor, limit });
        return { items: (await nameRows(db, items)).map(({ row, ...record }) => record), nextCursor };
      },

      async exportAuditLog({ caller, query }) {
        const readPage = await filteredLog(db, caller, query);
        const entry = { firmId: caller.firmId, subjectId: query.entityId, relatedId: query.personId };
        await transact(deps, caller.userId, (tx) => audit(tx, { action: 'audit_log.exported', ...entry }));

        async function* batches(): Batches {
          let cursor: string | undefined;
          for await (const limit of batchSizes()) {
            const { items, nextCursor } = await readPage({ cursor, limit });
            yield (await nameRows(db, items)).map(({ id, at, action, actorName, about, row }) => [
              id,
              at,
              ...[actorName ?? '', describeAuditAction(action), about ?? '', action].map(textCell),
              ...[row.actorId, row.subjectId, row.relatedId, row.hash].map((text) => textCell(text ?? '')),
            ]);
            if (!nextCursor) return;
            cursor = nextCursor;
          }
        }
        return csvDownload(`Audit log ${todayAt(deps.clock.now())}.csv`, HEADER, batches());
      },
    },
  };
}
