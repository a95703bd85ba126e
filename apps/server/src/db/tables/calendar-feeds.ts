export type CalendarFeedTables = {};
