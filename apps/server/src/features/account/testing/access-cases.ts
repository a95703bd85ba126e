import type { accountRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const accountCases: CasesFor<typeof accountRoutes> = {};
