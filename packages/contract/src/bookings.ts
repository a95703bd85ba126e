import { BOOKING_STATUSES, MAX_TOPIC_LENGTH, SLOT_LENGTHS_MIN } from '@portal/domain';
import { z } from 'zod';
import { id, timestamp } from './fields';
import { EVERYONE, type Route } from './route';

const durationMin = z.literal(SLOT_LENGTHS_MIN, 'Choose 30 or 60 minutes.');

export const booking = z.object({
  id,
  slotId: id,
  callId: id.describe('The same as `id`'),
  clientId: id,
  clientName: z.string(),
  accountantId: id,
  accountantName: z.string(),
  entityId: id,
  entityName: z.string(),
  topic: z.string().describe(`Up to ${MAX_TOPIC_LENGTH} characters`),
  status: z.enum(BOOKING_STATUSES),
  start: timestamp,
  end: timestamp,
  durationMin,
});
export type Booking = z.infer<typeof booking>;

const params = z.object({ bookingId: id });

export const bookingRoutes = {
  getBooking: {
    method: 'GET',
    path: '/api/bookings/{bookingId}',
    summary: 'One consultation, for the client who booked it and the firm’s staff',
    roles: EVERYONE,
    params,
    output: booking,
    shows: ['bookings', 'entities'],
  },
} as const satisfies Record<string, Route>;
