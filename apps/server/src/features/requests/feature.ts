import type { RecordsRequest, requestRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { Sealer } from '../letters/sealing/sealer';
import { answerItem, clearAnswer } from './answer-item';
import { withdrawRequest } from './end-request';
import { findForObligation, listForEntity, listUnfinished } from './list-requests';
import { nudge, nudgeWork } from './nudge';
import { downloadProof } from './proof/download-proof';
import { chasingHistory, requireChasedObligation } from './proof/history';
import { type Reader, requestReply } from './replies';
import { acceptItems, returnItem } from './review-items';
import { type Person, requireItem, requireRequest } from './rows';
import { sendRequests } from './send-requests';
import { changeChasing } from './steer-chasing';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates';
import { readChasingWording, saveChasingWording } from './wording';

export function requestFeature(deps: Dependencies): Feature<typeof requestRoutes> {
  const sealer = new Sealer(deps);
  const hasMail = Boolean(deps.mailer);
  const reader = (): Reader => ({ db: deps.db, keys: deps.keys, now: deps.clock.now(), hasMail });

  const replyIn = (tx: Tx, caller: Person, id: string): Promise<RecordsRequest> =>
    requestReply({ ...tx, hasMail }, caller, id);

  return {
    close: () => sealer.close(),
    handlers: {
      listRequestTemplates: async ({ caller }) => ({ items: await listTemplates(deps.db, caller.firmId) }),

      createRequestTemplate: ({ caller, body }) =>
        transact(deps, caller.userId, (tx) => createTemplate(tx, caller.firmId, body)),

      updateRequestTemplate: ({ caller, params, body }) =>
        transact(deps, caller.userId, (tx) => updateTemplate(tx, caller.firmId, params.templateId, body)),

      deleteRequestTemplate: ({ caller, params }) =>
        transact(deps, caller.userId, (tx) => deleteTemplate(tx, caller.firmId, params.templateId)),

      sendRequests: ({ caller, body }) => sendRequests(deps, caller, body),

      listMyRequests: async ({ caller }) => ({ items: await listUnfinished(reader(), caller) }),

      listEntityRequests: async ({ caller, params }) => ({
        items: await listForEntity(reader(), caller, params.entityId),
      }),

      getRequest: ({ caller, params }) => requestReply(reader(), caller, params.requestId),

      getObligationRequest: async ({ caller, params }) => ({
        request: await findForObligation(reader(), caller, params.obligationId),
      }),

      withdrawRequest: ({ caller, params }) =>
        transact(deps, caller.userId, async (tx) =>
          withdrawRequest(tx, caller, await requireRequest(tx.db, caller, params.requestId)),
        ),

      async answerRequestItem({ tx, caller, params, query, body }) {
        const placed = await requireItem(tx.db, caller, params.itemId);
        await answerItem(tx, caller, placed, body, query.seenVersion);
        return replyIn(tx, caller, placed.request.id);
      },

      clearRequestAnswer: async ({ tx, caller, params, query }) =>
        clearAnswer(tx, caller, await requireItem(tx.db, caller, params.itemId), query.seenVersion),

      async acceptRequestItems({ tx, caller, params: { requestId }, body }) {
        await acceptItems(tx, caller, await requireRequest(tx.db, caller, requestId), body.items);
        return replyIn(tx, caller, requestId);
      },

      async returnRequestItem({ tx, caller, params, body }) {
        const placed = await requireItem(tx.db, caller, params.itemId);
        await returnItem(tx, caller, placed, body);
        return replyIn(tx, caller, placed.request.id);
      },

      async changeChasing({ tx, caller, params: { requestId }, body }) {
        await changeChasing(tx, caller, await requireRequest(tx.db, caller, requestId), body);
        return replyIn(tx, caller, requestId);
      },

      nudgeRequest: ({ caller, params }) =>
        transact(deps, caller.userId, async (tx) =>
          nudge(tx, caller, await requireRequest(tx.db, caller, params.requestId), { hasMail }),
        ),

      nudgeWork: ({ caller, body }) => nudgeWork(deps, caller, body.obligationIds, { hasMail }),

      getChasingWording: ({ caller }) => readChasingWording(deps.db, caller.firmId),

      saveChasingWording: ({ caller, body }) =>
        transact(deps, caller.userId, (tx) => saveChasingWording(tx, caller.firmId, body)),

      getChasingHistory: async ({ caller, params }) => ({
        items: await chasingHistory(
          deps,
          await requireChasedObligation(deps.db, caller.firmId, params.obligationId),
        ),
      }),

      downloadProofOfChasing: ({ caller, params }) =>
        downloadProof(deps, sealer, caller, params.obligationId),
    },
  };
}
