import type { Timestamp } from './columns';

export interface CalendarFeedTables {
  calendarFeeds: { userId: string; tokenHash: string; createdAt: Timestamp };
}
