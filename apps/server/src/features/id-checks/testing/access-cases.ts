import type { idCheckRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const idCheckCases: CasesFor<typeof idCheckRoutes> = {};
