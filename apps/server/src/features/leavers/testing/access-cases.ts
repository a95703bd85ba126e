import type { leaverRoutes } from '@portal/contract';
import { TEST_PASSWORD } from '../../../testing';
import { type CasesFor, nothing, OWN_STAFF, ofEntity, SIGNED_IN } from '../../../testing/access-world';
import { endLongAgo } from './end-long-ago';

export const leaverCases: CasesFor<typeof leaverRoutes> = {
  deactivateStaff: {
    rightful: ['admin'],
    input: async ({ portal, accountant }) => ({
      params: { userId: (await portal.addStaff()).id },
      body: { successorId: accountant.id },
    }),
  },
  reactivateStaff: {
    rightful: ['admin'],
    input: ({ accountant }) => ({ params: { userId: accountant.id } }),
  },
  endEngagement: { rightful: ['admin'], input: ofEntity },
  resumeEngagement: { rightful: ['admin'], input: ofEntity },
  getHandoverZip: { rightful: OWN_STAFF, input: ofEntity },
  eraseRecords: {
    rightful: ['admin'],
    async input(world) {
      await endLongAgo(world.portal, world.entity.id);
      return ofEntity(world);
    },
  },
  getLeaverReviews: { rightful: ['admin', 'otherAdmin'], input: nothing },
  deleteAccount: {
    rightful: SIGNED_IN,
    async input({ portal, actors }, actor) {
      if (actor === 'admin' || actor === 'otherAdmin') {
        const { firmId } = await portal.as(actors[actor].email ?? '').call('getMe');
        await portal.addStaff({ firmId, role: 'admin' });
      }
      return { body: { currentPassword: TEST_PASSWORD } };
    },
  },
};
