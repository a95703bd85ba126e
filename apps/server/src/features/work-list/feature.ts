import { MAX_WORK_SELECTION, type workListRoutes } from '@portal/contract';
import { workStageOf } from '@portal/domain';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { requireObligation } from '../obligations';
import { assignWork, changeWork } from './change-work';
import { exportWork } from './export-work';
import { candidatesOf, workFinder } from './find-work';
import { orderedWork, toWorkItems } from './list-work';
import { setStage } from './set-stage';
import { summariseWork } from './summarise-work';

export function workListFeature(deps: Dependencies): Feature<typeof workListRoutes> {
  const { db } = deps;
  const findWork = workFinder(deps);

  return {
    handlers: {
      async listWork({ caller, query }) {
        const work = await findWork(caller, query);
        const { items, nextCursor } = orderedWork(work, query);
        return { items: await toWorkItems(db, items, work.today), nextCursor };
      },

      summariseWork: async ({ caller, query }) => summariseWork(await findWork(caller, query)),

      async selectWork({ caller, query }) {
        const { rows, isMatch } = candidatesOf(await findWork(caller, query));
        const matching = rows.filter(isMatch);
        if (matching.length > MAX_WORK_SELECTION) {
          const most = MAX_WORK_SELECTION.toLocaleString('en-GB');
          throw new ApiError(
            'invalid_input',
            `Up to ${most} can be selected at once. Narrow the list first.`,
          );
        }
        return { items: matching.map(({ id, entityId, type }) => ({ id, entityId, type })) };
      },

      async exportWork({ caller, query }) {
        const { firmId, userId } = caller;
        const work = await findWork(caller, query);
        const { items } = orderedWork(work, { ...query, limit: work.listed.sorted.length });
        await transact(deps, userId, (tx) => audit(tx, { action: 'work_list.exported', firmId }));
        return exportWork(db, items, work.today);
      },

      changeWork: ({ caller, body }) => changeWork(deps, caller, body.obligationIds, body.change),

      assignWork: ({ caller, body }) => assignWork(deps, caller, body.obligationIds, body.accountantId),

      async getWorkStage({ caller, params }) {
        const { row } = await requireObligation(db, caller, params.obligationId);
        return { stage: workStageOf(row) };
      },

      async setWorkStage({ tx, caller, params, body }) {
        const { row } = await requireObligation(tx.db, caller, params.obligationId);
        await setStage(tx, caller.firmId, [row.id], body.stage);
      },
    },
  };
}
