import type { taxPaymentRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const taxPaymentCases: CasesFor<typeof taxPaymentRoutes> = {};
