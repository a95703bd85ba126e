import type { paymentRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const paymentCases: CasesFor<typeof paymentRoutes> = {};
