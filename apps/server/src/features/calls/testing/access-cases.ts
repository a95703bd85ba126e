import type { callRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const callCases: CasesFor<typeof callRoutes> = {};
