import { BOOKING_OUTCOMES, MAX_TOPIC_LENGTH } from '@portal/domain';
import { z } from 'zod';
import { email, id, page, pageQuery, paragraph, timestamp } from '../fields';
import { EVERYONE, type Route, STAFF } from '../route';
import { booking } from './booking';

export const newBooking = z.object({
  slotId: id,
  entityId: id,
  topic: paragraph(MAX_TOPIC_LENGTH).min(1, 'Say what you would like to talk about.'),
});

const params = z.object({ bookingId: id });

export const consultationRoutes = {
  getTime: {
    method: 'GET',
    path: '/api/time',
    summary: 'The portal’s clock, by which joining and cancelling are judged',
    roles: EVERYONE,
    output: z.object({ now: timestamp }),
    shows: ['portal'],
  },
  listBookings: {
    method: 'GET',
    path: '/api/bookings',
    summary: 'Your consultations: those still to end, soonest first, or all the rest, latest first',
    roles: EVERYONE,
    query: z.object({
      ...pageQuery,
      view: z.enum(['upcoming', 'past']).default('upcoming'),
      scope: z.enum(['mine', 'firm']).default('mine').describe('Staff may ask for the whole firm’s'),
    }),
    output: page(booking),
    shows: ['bookings', 'entities'],
  },
  getBooking: {
    method: 'GET',
    path: '/api/bookings/{bookingId}',
    summary: 'One consultation, for the client who booked it and the firm’s staff',
    roles: EVERYONE,
    params,
    output: booking,
    shows: ['bookings', 'entities'],
  },
  getBookingCalendar: {
    method: 'GET',
    path: '/api/bookings/{bookingId}/calendar',
    summary: 'A consultation as an iCalendar file',
    roles: EVERYONE,
    params,
    gives: ['text/calendar; charset=utf-8'],
    shows: ['bookings'],
  },
  createBooking: {
    method: 'POST',
    path: '/api/bookings',
    summary: 'Book a free slot. Sent again, it replies with the same booking',
    roles: ['client'],
    body: newBooking,
    output: booking,
    errors: ['slot_taken', 'conflict'],
    changes: ['bookings', 'slots'],
    offline: 'blocked',
  },
  moveBooking: {
    method: 'PUT',
    path: '/api/bookings/{bookingId}/slot',
    summary: 'Move to another of the same accountant’s slots, until 24 hours before the start',
    roles: ['client'],
    params,
    body: z.object({ slotId: id }),
    output: booking,
    errors: ['slot_taken', 'conflict'],
    changes: ['bookings', 'slots'],
    offline: 'blocked',
  },
  cancelBooking: {
    method: 'POST',
    path: '/api/bookings/{bookingId}/cancellation',
    summary: 'Cancel and free the slot: a client until 24 hours before the start, and staff at any time',
    roles: EVERYONE,
    params,
    output: booking,
    errors: ['conflict'],
    changes: ['bookings', 'slots'],
    offline: 'blocked',
  },
  setBookingOutcome: {
    method: 'PUT',
    path: '/api/bookings/{bookingId}/outcome',
    summary: 'Mark a consultation that has started as completed or a no-show',
    roles: STAFF,
    params,
    body: z.object({ status: z.enum(BOOKING_OUTCOMES, 'Choose completed or no-show.') }),
    output: booking,
    errors: ['conflict'],
    changes: ['bookings'],
    offline: 'queued',
  },
  startTrialBooking: {
    method: 'POST',
    path: '/api/demo/bookings',
    summary: 'In the demo only: a consultation that starts now, between a client and a member of staff',
    roles: EVERYONE,
    body: z.object({ withEmail: email }),
    output: booking,
    changes: ['bookings'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
