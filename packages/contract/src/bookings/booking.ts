import { BOOKING_STATUSES, SLOT_LENGTHS_MIN } from '@portal/domain';
import { z } from 'zod';
import { id, timestamp } from '../fields';

export const slotLength = z.literal(SLOT_LENGTHS_MIN, 'Choose 30 or 60 minutes.');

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
  topic: z.string(),
  status: z.enum(BOOKING_STATUSES),
  start: timestamp,
  end: timestamp,
  durationMin: slotLength,
});
export type Booking = z.infer<typeof booking>;
