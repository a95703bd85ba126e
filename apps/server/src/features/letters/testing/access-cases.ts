import type { letterRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const letterCases: CasesFor<typeof letterRoutes> = {};
