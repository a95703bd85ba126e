export { revokeCalendarFeed } from './links';
