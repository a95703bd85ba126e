export const calendarFeedRoutes = {};
