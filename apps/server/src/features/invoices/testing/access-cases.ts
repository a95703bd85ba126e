import type { invoiceRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const invoiceCases: CasesFor<typeof invoiceRoutes> = {};
