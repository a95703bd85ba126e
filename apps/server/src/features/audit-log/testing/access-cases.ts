import type { auditLogRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const auditLogCases: CasesFor<typeof auditLogRoutes> = {};
