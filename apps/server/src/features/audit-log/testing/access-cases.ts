import type { auditLogRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const auditLogCases: CasesFor<typeof auditLogRoutes> = {
  listAuditLog: { rightful: ['admin'], input: ({ entity }) => ({ query: { entityId: entity.id } }) },
  exportAuditLog: { rightful: ['admin'], input: ({ linked }) => ({ query: { personId: linked.id } }) },
};
