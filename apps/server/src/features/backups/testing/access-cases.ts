import type { backupRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const backupCases: CasesFor<typeof backupRoutes> = {};
