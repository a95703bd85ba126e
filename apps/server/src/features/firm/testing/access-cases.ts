import type { firmRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const firmCases: CasesFor<typeof firmRoutes> = {};
