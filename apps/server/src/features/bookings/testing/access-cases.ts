import type { bookingRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const bookingCases: CasesFor<typeof bookingRoutes> = {};
