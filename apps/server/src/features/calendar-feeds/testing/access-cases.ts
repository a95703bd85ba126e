import type { calendarFeedRoutes } from '@portal/contract';
import { type CasesFor, nothing, SIGNED_IN } from '../../../testing/access-world';

export const calendarFeedCases: CasesFor<typeof calendarFeedRoutes> = {
  getCalendarFeed: { rightful: SIGNED_IN, input: nothing },
  renewCalendarFeed: { rightful: SIGNED_IN, input: nothing },
  revokeCalendarFeed: { rightful: SIGNED_IN, input: nothing },
};
