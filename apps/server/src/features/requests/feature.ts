import type { RecordsRequest, requestRoutes } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { type Tx, transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { Sealer } from '../letters/sealing/sealer';
import { answerItem, clearAnswer } from './answer-item';
import { withdrawRequest } from './end-request';
import { findForObligation, listForEntity, listUnfinished } from './list-requests';
import { downloadProof } from './proof/download-proof';
import { chasingHistory, requireChasedObligation } from './proof/history';
import { type Reader, requestReply } from './replies';
import { acceptItems, returnItem } from './review-items';
import { type Person, type RequestRow, requireItem, requireRequest } from './rows';
import { sendRequests } from './send-requests';
import { changeChasing, nudge } from './steer-chasing';
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from './templates';
import { readChasingWording, saveChasingWording } from './wording';

export function requestFeature(deps: Dependencies): Feature<typeof requestRoutes> {
  const sealer = new Sealer(deps);
  const reader = (): Reader => ({ db: deps.db, keys: deps.keys, now: deps.clock.now() });

  function change(
    caller: Person,
    id: string,
    work: (tx: Tx, request: RequestRow) => Promise<void>,
  ): Promise<RecordsRequest> {
    return transact(deps, caller.userId, async (tx) => {
      await work(tx, await requireRequest(tx.db, caller, id));
      return requestReply(tx, caller, id);
    });
  }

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

      async answerRequestItem({ tx, caller, params, body }) {
        const placed = await requireItem(tx.db, caller, params.itemId);
        await answerItem(tx, caller, placed, body);
        return requestReply(tx, caller, placed.request.id);
      },

      clearRequestAnswer: async ({ tx, caller, params }) =>
        clearAnswer(tx, caller, await requireItem(tx.db, caller, params.itemId)),

      acceptRequestItems: ({ caller, params, body }) =>
        change(caller, params.requestId, (tx, request) => acceptItems(tx, caller, request, body.items)),

      returnRequestItem: ({ caller, params, body }) =>
        transact(deps, caller.userId, async (tx) => {
          const placed = await requireItem(tx.db, caller, params.itemId);
          await returnItem(tx, caller, placed, body);
          return requestReply(tx, caller, placed.request.id);
        }),

      changeChasing: ({ caller, params, body }) =>
        change(caller, params.requestId, (tx, request) => changeChasing(tx, caller, request, body)),

      nudgeRequest: ({ caller, params }) =>
        transact(deps, caller.userId, async (tx) =>
          nudge(tx, caller, await requireRequest(tx.db, caller, params.requestId)),
        ),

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
