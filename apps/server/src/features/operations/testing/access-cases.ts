import type { operationRoutes } from '@portal/contract';
import { type CasesFor, nothing } from '../../../testing/access-world';

const forAdmins = { rightful: ['admin', 'otherAdmin'], input: nothing } as const;

export const operationCases: CasesFor<typeof operationRoutes> = {
  getSystemStatus: forAdmins,
  sendTestMail: forAdmins,
  createRelayPass: forAdmins,
};
