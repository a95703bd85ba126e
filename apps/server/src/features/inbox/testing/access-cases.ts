import type { inboxRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const inboxCases: CasesFor<typeof inboxRoutes> = {};
