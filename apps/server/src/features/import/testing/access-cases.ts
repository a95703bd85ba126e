import type { importRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const importCases: CasesFor<typeof importRoutes> = {};
