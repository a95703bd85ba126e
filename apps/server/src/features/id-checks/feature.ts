import type { idCheckRoutes } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { type Caller, requirePerson } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notFound } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Feature } from '../../http/feature';
import type { Thumbnails } from '../documents';
import { approveRound, recordCheckedElsewhere, rejectRound } from './decide-round';
import { countQueue, getHistory, getRound, listQueue } from './find-rounds';
import { getMyIdCheck, getOnboarding } from './my-check';
import { renewCheck, renewDueChecks } from './renew-check';
import { changeRiskRecord, getRiskRecord } from './risk-record';
import type { Client } from './rounds';
import { submitRound } from './submit-round';

async function requireClient(db: Database, { firmId }: Caller, userId: string): Promise<Client> {
  if (isStaff((await requirePerson(db, firmId, userId)).role)) throw notFound();
  return { userId, firmId };
}

export function idCheckFeature(deps: Dependencies, thumbnails: Thumbnails): Feature<typeof idCheckRoutes> {
  const { db } = deps;
  return {
    nightly: [renewDueChecks],
    handlers: {
      getOnboarding: ({ caller }) => getOnboarding(db, caller),

      getMyIdCheck: ({ caller }) => getMyIdCheck(deps, caller.userId),

      async submitIdCheck({ caller, body }) {
        await Promise.all([body.idDocId, body.addressDocId].map((id) => thumbnails.requireTried(caller, id)));
        return transact(deps, caller.userId, async (tx) => {
          await submitRound(tx, caller, body);
          return getMyIdCheck(tx, caller.userId);
        });
      },

      listIdQueue: ({ caller, query }) => listQueue(deps, caller.firmId, query),

      countIdQueue: async ({ caller }) => ({ waiting: await countQueue(db, caller.firmId) }),

      getIdRound: ({ caller, params }) => getRound(deps, caller.firmId, params.roundId),

      approveIdRound: ({ caller, params, body }) =>
        transact(deps, caller.userId, (tx) => approveRound(tx, caller, params.roundId, body)),

      rejectIdRound: ({ caller, params, body }) =>
        transact(deps, caller.userId, (tx) => rejectRound(tx, caller, params.roundId, body.reason)),

      getIdHistory: async ({ caller, params }) =>
        getHistory(deps, await requireClient(db, caller, params.userId)),

      renewIdCheck: ({ caller, params }) =>
        transact(deps, caller.userId, async (tx) => {
          const isRenewed = await renewCheck(tx, await requireClient(tx.db, caller, params.userId));
          if (!isRenewed) throw new ApiError('conflict', 'A check is already under way for this client.');
        }),

      recordIdCheckedElsewhere: ({ caller, params, body }) =>
        transact(deps, caller.userId, async (tx) =>
          recordCheckedElsewhere(tx, caller, await requireClient(tx.db, caller, params.userId), body),
        ),

      getRiskRecord: async ({ caller, params }) =>
        getRiskRecord(deps, (await requireClient(db, caller, params.userId)).userId),

      updateRiskRecord: async ({ tx, caller, params, body }) =>
        changeRiskRecord(tx, await requireClient(tx.db, caller, params.userId), body),
    },
  };
}
