import type { idCheckRoutes } from '@portal/contract';
import { ADMIN_EMAIL } from '../../../testing';
import { ANY_STAFF, type CasesFor, nothing, OWN_STAFF, type World } from '../../../testing/access-world';
import { fillSlots, submitId } from './rounds';

const CLIENTS = ['linkedClient', 'unlinkedClient'] as const;
const ELSEWHERE = { checkedOn: '2026-05-01' };

const ofLinked = ({ linked }: World) => ({ params: { userId: linked.id } });
const ofNewClient = async ({ portal }: World) => ({ params: { userId: (await portal.addClient()).id } });

async function ofNewRound({ portal }: World, firmId?: string) {
  const { params } = await submitId(portal, await portal.addClient({ firmId }));
  return { params };
}

export const idCheckCases: CasesFor<typeof idCheckRoutes> = {
  getOnboarding: { rightful: CLIENTS, input: nothing },
  getMyIdCheck: { rightful: CLIENTS, input: nothing },
  submitIdCheck: {
    rightful: ['linkedClient'],
    input: async ({ portal, linked }) => ({ body: await fillSlots(portal, linked) }),
  },
  listIdQueue: {
    rightful: ANY_STAFF,
    async input(world, actor) {
      const { portal, actors, linked } = world;
      if (actor === 'accountant') {
        await submitId(portal, linked);
        await ofNewRound(world, (await portal.as(String(actors.otherAdmin.email)).call('getMe')).firmId);
      }
      return { query: {} };
    },
  },
  countIdQueue: { rightful: ANY_STAFF, input: nothing },
  getIdRound: { rightful: OWN_STAFF, input: (world) => ofNewRound(world) },
  approveIdRound: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofNewRound(world)), body: {} }),
  },
  rejectIdRound: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofNewRound(world)), body: { reason: 'Blurred' } }),
  },
  getIdHistory: { rightful: OWN_STAFF, input: ofLinked },
  renewIdCheck: {
    rightful: OWN_STAFF,
    async input(world) {
      const person = await ofNewClient(world);
      await world.portal.as(ADMIN_EMAIL).call('recordIdCheckedElsewhere', { ...person, body: ELSEWHERE });
      return person;
    },
  },
  recordIdCheckedElsewhere: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofNewClient(world)), body: ELSEWHERE }),
  },
  getRiskRecord: { rightful: OWN_STAFF, input: ofLinked },
  updateRiskRecord: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofNewClient(world)), body: { version: 0, rating: 'high' } }),
  },
};
