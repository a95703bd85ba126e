import type { notificationRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const notificationCases: CasesFor<typeof notificationRoutes> = {};
