import type { workListRoutes } from '@portal/contract';
import { ANY_STAFF, type CasesFor, OWN_STAFF, type World } from '../../../testing/access-world';

const everything = () => ({ query: {} });
const ofObligation = ({ obligation }: World) => ({ params: { obligationId: obligation.id } });

export const workListCases: CasesFor<typeof workListRoutes> = {
  listWork: { rightful: ANY_STAFF, input: everything },
  summariseWork: { rightful: ANY_STAFF, input: everything },
  selectWork: { rightful: ANY_STAFF, input: everything },
  exportWork: { rightful: ANY_STAFF, input: everything },
  changeWork: {
    rightful: OWN_STAFF,
    input: ({ obligation }, actor) => ({
      body: {
        obligationIds: [obligation.id],
        change: { kind: 'stage', stage: actor === 'admin' ? 'in_progress' : 'waiting_for_client' },
      },
    }),
  },
  assignWork: {
    rightful: ['admin'],
    input: ({ obligation }) => ({ body: { obligationIds: [obligation.id], accountantId: null } }),
  },
  getWorkStage: { rightful: OWN_STAFF, input: ofObligation },
  setWorkStage: {
    rightful: OWN_STAFF,
    input: (world, actor) => ({
      ...ofObligation(world),
      body: { stage: actor === 'admin' ? 'in_progress' : 'waiting_for_client' },
    }),
  },
};
