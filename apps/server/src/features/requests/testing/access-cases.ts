import type { requestRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const requestCases: CasesFor<typeof requestRoutes> = {} as CasesFor<typeof requestRoutes>;
