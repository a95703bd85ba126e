import { randomUUID } from 'node:crypto';
import type { Letter, letterRoutes } from '@portal/contract';
import {
  type CasesFor,
  ENTITY_VIEWERS,
  OWN_STAFF,
  ofEntity,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { addLetter, signing } from './add-letter';

const of = ({ id }: Letter) => ({ params: { letterId: id } });

function sent({ portal, entity, linked }: World, ...otherIds: string[]): Promise<Letter> {
  return addLetter(portal, { entityId: entity.id, signerIds: [linked.id, ...otherIds] });
}

/** A letter that waits for its client, and one that waits for the firm, in each firm and for each client. */
async function waitingEverywhere({ portal, actors, linked, unlinked }: World): Promise<object> {
  const other = portal.as(actors.otherAdmin.email ?? '');
  const { firmId } = (await other.call('listEntities')).items[0] ?? {};
  const stranger = await portal.addClient({ firmId });
  for (const { id, email, personalEntityId: entityId } of [linked, unlinked, stranger]) {
    await addLetter(portal, { entityId, signerIds: [id] });
    const declined = await addLetter(portal, { entityId, signerIds: [id] });
    await portal.as(email).call('declineLetter', { ...of(declined), body: { reason: 'Too dear' } });
  }
  return {};
}

export const letterCases: CasesFor<typeof letterRoutes> = {
  listLetters: {
    rightful: ENTITY_VIEWERS,
    async input(world) {
      await sent(world);
      return { ...ofEntity(world), query: {} };
    },
  },
  listWaitingLetters: {
    rightful: SIGNED_IN,
    input: async (world) => ({ query: await waitingEverywhere(world) }),
  },
  getLetter: { rightful: ENTITY_VIEWERS, input: async (world) => of(await sent(world)) },
  getSignedCopy: {
    rightful: ENTITY_VIEWERS,
    input: async (world) =>
      of(await world.portal.as(world.linked.email).call('signLetter', signing(await sent(world)))),
  },
  sendLetter: {
    rightful: OWN_STAFF,
    async input({ portal, entity, linked }) {
      const { id: documentId } = await portal.addDocument({ entityId: entity.id, category: 'letter' });
      return {
        params: { letterId: randomUUID() },
        body: { kind: 'engagement', documentId, signerIds: [linked.id] },
      };
    },
  },
  signLetter: { rightful: ['linkedClient'], input: async (world) => signing(await sent(world)) },
  declineLetter: {
    rightful: ['linkedClient'],
    input: async (world) => ({ ...of(await sent(world)), body: { reason: 'The fee is wrong.' } }),
  },
  addLetterSigner: {
    rightful: OWN_STAFF,
    async input(world) {
      const { id: userId } = await world.portal.addClient({ entityIds: [world.entity.id] });
      return { params: { letterId: (await sent(world)).id, userId }, body: {} };
    },
  },
  removeLetterSigner: {
    rightful: OWN_STAFF,
    async input(world) {
      const { id: userId } = await world.portal.addClient({ entityIds: [world.entity.id] });
      return { params: { letterId: (await sent(world, userId)).id, userId } };
    },
  },
  recordPaperSignature: {
    rightful: OWN_STAFF,
    input: async (world) => ({
      params: { letterId: (await sent(world)).id, userId: world.linked.id },
      body: { signedOn: '2027-01-14' },
    }),
  },
  withdrawLetter: { rightful: OWN_STAFF, input: async (world) => of(await sent(world)) },
  markSignedElsewhere: {
    rightful: OWN_STAFF,
    input: (world) => ({ ...ofEntity(world), body: { signedOn: '2024-05-01' } }),
  },
};
