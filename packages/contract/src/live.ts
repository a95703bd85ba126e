import { z } from 'zod';

/** What can change. Reads name the topics they show, and writes the topics they change. */
export const TOPICS = [
  'portal',
  'people',
  'entities',
  'obligations',
  'taxPayments',
  'documents',
  'letters',
  'idChecks',
  'firm',
  'invoices',
  'slots',
  'bookings',
  'account',
  'notifications',
  'imports',
  'register',
  'requests',
  'messages',
  'inbox',
  'operations',
] as const;
export type Topic = (typeof TOPICS)[number];

/** Says only what changed. The app fetches it again through the checked route. */
export const liveEvent = z.object({ topic: z.enum(TOPICS), entityId: z.string().optional() });
export type LiveEvent = z.infer<typeof liveEvent>;

/** The WebSocket opens here, with `?ticket=` from `createLiveTicket`. */
export const LIVE_PATH = '/api/live';

/** The socket's close code when its session has ended. */
export const LIVE_SIGNED_OUT = 4401;
