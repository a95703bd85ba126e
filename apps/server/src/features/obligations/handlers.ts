import type { obligationRoutes } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type Caller, requireEngaged, requireEntity } from '../../core/access';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { requireVersion } from '../../core/errors';
import type { Database } from '../../db/schema';
import type { Handlers } from '../../http/handler';
import { addObligation } from './add-obligation';
import { documentIdsOf, loadAttached } from './attached-documents';
import { changeObligation, deleteObligation } from './change-obligation';
import { dashboardReader } from './dashboard';
import { requireObligation } from './require-obligation';
import { type ObligationRow, toObligation } from './rows';

async function shownDocumentIds(db: Database, caller: Caller, row: ObligationRow): Promise<string[]> {
  return documentIdsOf(await loadAttached(db, row.entityId), row.id, isStaff(caller.role));
}

export function obligationHandlers(deps: Dependencies): Handlers<typeof obligationRoutes> {
  const readDashboard = dashboardReader(deps);

  return {
    getDashboard: ({ caller, params }) => readDashboard(caller, params.entityId),

    async getObligation({ caller, params }) {
      const { row } = await requireObligation(deps.db, caller, params.obligationId);
      const today = todayAt(deps.clock.now());
      return { ...toObligation(row, today, await shownDocumentIds(deps.db, caller, row)), today };
    },

    async createObligation({ tx, caller, params, body }) {
      const entity = await requireEntity(tx.db, caller, params.entityId);
      return toObligation(await addObligation(tx, requireEngaged(entity), body), tx.today, []);
    },

    async updateObligation({ tx, caller, params, body: { version, ...changes } }) {
      const { row, entity } = await requireObligation(tx.db, caller, params.obligationId);
      requireVersion(row, version);
      const changed = await changeObligation(tx, entity, row, changes);
      return toObligation(changed, tx.today, await shownDocumentIds(tx.db, caller, row));
    },

    async deleteObligation({ tx, caller, params }) {
      const { row, entity } = await requireObligation(tx.db, caller, params.obligationId);
      await deleteObligation(tx, entity, row);
    },
  };
}
