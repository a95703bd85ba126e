import type { calendarFeedRoutes } from '@portal/contract';
import type { CasesFor } from '../../../testing/access-world';

export const calendarFeedCases: CasesFor<typeof calendarFeedRoutes> = {};
