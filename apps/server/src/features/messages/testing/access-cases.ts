import type { messageRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const messageCases: CasesFor<typeof messageRoutes> = {};
