import type { requestRoutes } from '@portal/contract';
import { USUAL_CHASING_WORDING } from '@portal/domain';
import { ADMIN_EMAIL } from '../../../testing';
import {
  ANY_STAFF,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  type World,
} from '../../../testing/access-world';
import { addRequest, CHECKLIST } from './asking';

const TEMPLATE = { ...CHECKLIST, obligationType: null };
const NOT_APPLICABLE = { type: 'not_applicable' } as const;

async function newRequest({ portal, entity }: World) {
  const request = await addRequest(portal, (await portal.addObligation({ entityId: entity.id })).id);
  return { ...request, itemId: request.items[0]?.id ?? '' };
}

async function answeredItem(world: World) {
  const params = { itemId: (await newRequest(world)).itemId };
  await world.portal
    .as(world.linked.email)
    .call('answerRequestItem', { params, query: {}, body: NOT_APPLICABLE });
  return { params };
}

const ofRequest = async (world: World) => ({ params: { requestId: (await newRequest(world)).id } });

const ofObligation = async (world: World) => ({
  params: { obligationId: (await newRequest(world)).obligationId },
});

async function ofTemplate({ portal }: World) {
  const { id } = await portal.as(ADMIN_EMAIL).call('createRequestTemplate', { body: TEMPLATE });
  return { params: { templateId: id } };
}

export const requestCases: CasesFor<typeof requestRoutes> = {
  listRequestTemplates: { rightful: ANY_STAFF, input: nothing },
  createRequestTemplate: { rightful: ANY_STAFF, input: () => ({ body: TEMPLATE }) },
  updateRequestTemplate: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofTemplate(world)), body: { ...TEMPLATE, version: 1 } }),
  },
  deleteRequestTemplate: { rightful: OWN_STAFF, input: ofTemplate },
  sendRequests: {
    rightful: OWN_STAFF,
    async input({ portal, entity }) {
      const { id } = await portal.addObligation({ entityId: entity.id });
      return { body: { ...CHECKLIST, obligationIds: [id] } };
    },
  },
  listMyRequests: {
    rightful: ['linkedClient', 'unlinkedClient'],
    async input(world) {
      const { portal, unlinked } = world;
      await addRequest(portal, (await portal.addObligation({ entityId: unlinked.personalEntityId })).id);
      await newRequest(world);
      return {};
    },
  },
  listEntityRequests: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({ params: { entityId: (await newRequest(world)).entityId } }),
  },
  getRequest: { rightful: ENTITY_VIEWERS, input: ofRequest },
  getObligationRequest: { rightful: ENTITY_VIEWERS, input: ofObligation },
  withdrawRequest: { rightful: OWN_STAFF, input: ofRequest },
  answerRequestItem: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({
      params: { itemId: (await newRequest(world)).itemId },
      query: {},
      body: NOT_APPLICABLE,
    }),
  },
  clearRequestAnswer: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({ ...(await answeredItem(world)), query: {} }),
  },
  acceptRequestItems: {
    rightful: OWN_STAFF,
    async input(world) {
      const { id, itemId } = await newRequest(world);
      return { params: { requestId: id }, body: { items: [{ id: itemId, version: 1 }] } };
    },
  },
  returnRequestItem: {
    rightful: OWN_STAFF,
    input: async (world) => ({
      ...(await answeredItem(world)),
      body: { reason: 'It does apply.', version: 2 },
    }),
  },
  changeChasing: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofRequest(world)), body: { isPaused: true } }),
  },
  nudgeRequest: { rightful: OWN_STAFF, input: ofRequest },
  nudgeWork: {
    rightful: OWN_STAFF,
    input: async (world) => ({ body: { obligationIds: [(await newRequest(world)).obligationId] } }),
  },
  getChasingWording: { rightful: ANY_STAFF, input: nothing },
  saveChasingWording: { rightful: ['admin', 'otherAdmin'], input: () => ({ body: USUAL_CHASING_WORDING }) },
  getChasingHistory: { rightful: OWN_STAFF, input: ofObligation },
  downloadProofOfChasing: { rightful: OWN_STAFF, input: ofObligation },
};
