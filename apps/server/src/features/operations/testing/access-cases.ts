import type { operationRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const operationCases: CasesFor<typeof operationRoutes> = {};
