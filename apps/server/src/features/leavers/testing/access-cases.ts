import type { leaverRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const leaverCases: CasesFor<typeof leaverRoutes> = {};
