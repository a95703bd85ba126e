import type { workListRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const workListCases: CasesFor<typeof workListRoutes> = {};
