import { z } from 'zod';
import { timestamp } from './fields';
import { EVERYONE, type Route } from './route';

const FEED = { path: '/api/calendar-feed', roles: EVERYONE } as const;
const CHANGE = { ...FEED, changes: ['account'], offline: 'blocked' } as const;

export const calendarFeedRoutes = {
  getCalendarFeed: {
    ...FEED,
    method: 'GET',
    summary: 'Whether you have a calendar link',
    output: z.object({ createdAt: timestamp.nullable() }),
    shows: ['account'],
  },
  renewCalendarFeed: {
    ...CHANGE,
    method: 'POST',
    summary:
      'Make a private link to your deadlines and consultations. It is shown once, and any earlier one stops',
    output: z.object({ url: z.url() }),
  },
  revokeCalendarFeed: { ...CHANGE, method: 'DELETE', summary: 'Stop your calendar link' },
} as const satisfies Record<string, Route>;
