import type { Timestamp } from './columns';

export interface CalendarFeedTables {
  calendarFeeds: {
    userId: string;
    /** The session that made it, which may have ended since. */
    sessionId: string;
    tokenHash: string;
    createdAt: Timestamp;
  };
}
