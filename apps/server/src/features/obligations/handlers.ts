import type { obligationRoutes } from '@portal/contract';
import { type Caller, requireEntity } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound, requireVersion } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { addObligation } from './add-obligation';
import { changeObligation, deleteObligation } from './change-obligation';
import { dashboardReader } from './dashboard';
import { findRow, type ObligationRow, toObligation } from './rows';

async function requireObligation(
  db: Database,
  caller: Caller,
  obligationId: string,
): Promise<{ row: ObligationRow; entity: Row<'entities'> }> {
  const row = await findRow(db, obligationId);
  if (!row) throw notFound();
  return { row, entity: await requireEntity(db, caller, row.entityId) };
}

export function obligationHandlers(deps: Dependencies): Handlers<typeof obligationRoutes> {
  const readDashboard = dashboardReader(deps);

  return {
    getDashboard: ({ caller, params }) => readDashboard(caller, params.entityId),

    async getObligation({ caller, params }) {
      const { row } = await requireObligation(deps.db, caller, params.obligationId);
      const today = todayAt(deps.clock.now());
      return { ...toObligation(row, today), today };
    },

    createObligation: ({ caller, params, body }) =>
      transact(deps, caller.userId, async (tx) => {
        const entity = await requireEntity(tx.db, caller, params.entityId);
        return toObligation(await addObligation(tx, entity, body), tx.today);
      }),

    updateObligation: ({ caller, params, body: { version, ...changes } }) =>
      transact(deps, caller.userId, async (tx) => {
        const { row, entity } = await requireObligation(tx.db, caller, params.obligationId);
        requireVersion(row, version);
        return toObligation(await changeObligation(tx, entity, row, changes), tx.today);
      }),

    deleteObligation: ({ caller, params }) =>
      transact(deps, caller.userId, async (tx) => {
        const { row, entity } = await requireObligation(tx.db, caller, params.obligationId);
        await deleteObligation(tx, entity, row);
      }),
  };
}
