import type { accountRoutes } from '@portal/contract';
import { TEST_PASSWORD } from '../../../testing';
import { type Actor, type CasesFor, nothing, SIGNED_IN, type World } from '../../../testing/access-world';
import { addSecondFactor, authenticatorCode, enrolmentFor, newDevice } from './two-factor';

const ADMINS = ['admin', 'otherAdmin'] as const;
const proof = { currentPassword: TEST_PASSWORD };
const apiOf = ({ portal, actors }: World, actor: Actor) => portal.as(actors[actor].email ?? '');
const moveTo = (actor: Actor) => ({ body: { ...proof, email: `${actor.toLowerCase()}@moved.test` } });

async function proofWithSecondFactor(world: World, actor: Actor) {
  const { id } = await apiOf(world, actor).call('getMe');
  const { key } = await addSecondFactor(world.portal, id);
  return { body: { ...proof, secondFactor: authenticatorCode(world.portal, key) } };
}

export const accountCases: CasesFor<typeof accountRoutes> = {
  getAccount: { rightful: SIGNED_IN, input: nothing },
  updateProfile: { rightful: SIGNED_IN, input: () => ({ body: { name: 'New Name' } }) },
  requestProofCode: {
    rightful: SIGNED_IN,
    async input(world, actor) {
      const { id } = await apiOf(world, actor).call('getMe');
      const { db } = world.portal.deps;
      await db.updateTable('credentials').set({ passwordHash: null }).where('userId', '=', id).execute();
      return {};
    },
  },
  changePassword: {
    rightful: SIGNED_IN,
    input: () => ({ body: { ...proof, password: 'otter-granite-violin-7', endsOtherSessions: true } }),
  },
  requestEmailChange: { rightful: SIGNED_IN, input: (_, actor) => moveTo(actor) },
  confirmEmailChange: {
    rightful: SIGNED_IN,
    async input(world, actor) {
      await apiOf(world, actor).call('requestEmailChange', moveTo(actor));
      return { body: { code: (await world.portal.nextMail(moveTo(actor).body.email)).code } };
    },
  },
  cancelEmailChange: { rightful: SIGNED_IN, input: nothing },
  listDevices: { rightful: SIGNED_IN, input: nothing },
  signOutDevice: {
    rightful: ['linkedClient'],
    async input({ portal, linked }) {
      const { items } = await (await newDevice(portal, linked.email)).call('listDevices');
      return { params: { sessionId: items[0]?.id ?? '' } };
    },
  },
  signOutOtherDevices: { rightful: SIGNED_IN, input: nothing },
  startTwoFactor: { rightful: SIGNED_IN, input: nothing },
  turnOnTwoFactor: {
    rightful: SIGNED_IN,
    input: async (world, actor) => ({ body: (await enrolmentFor(world.portal, apiOf(world, actor))).body }),
  },
  turnOffTwoFactor: { rightful: SIGNED_IN, input: proofWithSecondFactor },
  renewRecoveryCodes: { rightful: SIGNED_IN, input: proofWithSecondFactor },
  getTwoFactorPolicy: { rightful: ADMINS, input: nothing },
  setTwoFactorPolicy: { rightful: ADMINS, input: () => ({ body: { isRequired: true } }) },
  getPersonTwoFactor: { rightful: ['admin'], input: ({ linked }) => ({ params: { userId: linked.id } }) },
  restoreAccess: {
    rightful: ['admin'],
    async input({ portal }) {
      const { id: userId, email } = await portal.addClient();
      return { params: { userId }, body: { ...proof, email } };
    },
  },
  resetTwoFactor: {
    rightful: ['admin'],
    async input({ portal }) {
      const { id: userId } = await portal.addClient();
      await addSecondFactor(portal, userId);
      return { params: { userId }, body: proof };
    },
  },
};
