import type { firmRoutes } from '@portal/contract';
import {
  type Actor,
  ANY_STAFF,
  type CasesFor,
  nothing,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { FIRM_FORM, sampleLogo } from './firm-details';

const ADMINS = ['admin', 'otherAdmin'] as const;

function adminOf({ portal, actors }: World, actor: Actor) {
  return portal.as(actors[actor === 'otherAdmin' ? actor : 'admin'].email ?? '');
}

export const firmCases: CasesFor<typeof firmRoutes> = {
  getFirmDetails: { rightful: ANY_STAFF, input: nothing },
  saveFirmDetails: { rightful: ADMINS, input: () => ({ body: FIRM_FORM }) },
  getFirmLogo: {
    rightful: SIGNED_IN,
    async input(world, actor) {
      await adminOf(world, actor).call('uploadFirmLogo', { body: await sampleLogo() });
      return {};
    },
  },
  uploadFirmLogo: { rightful: ADMINS, input: async () => ({ body: await sampleLogo() }) },
  removeFirmLogo: { rightful: ADMINS, input: nothing },
};
