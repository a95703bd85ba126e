import type { registerRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const registerCases: CasesFor<typeof registerRoutes> = {};
