export const BOOKING_STATUSES = ['booked', 'cancelled', 'completed', 'no_show'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_OUTCOMES = ['completed', 'no_show'] as const;
export type BookingOutcome = (typeof BOOKING_OUTCOMES)[number];

export const MAX_TOPIC_LENGTH = 300;
export const JOIN_EARLY_MIN = 10;
export const CHANGE_NOTICE_HOURS = 24;
/** Keeps one client from taking the whole diary. */
export const MAX_UPCOMING_BOOKINGS = 10;

export const SLOT_TAKEN = 'Slot no longer available';

/** Two instants as ISO text in UTC. It holds its start and not its end. */
export interface TimeSpan {
  start: string;
  end: string;
}

export interface BookedTime extends TimeSpan {
  status: BookingStatus;
}

export function spansOverlap(one: TimeSpan, other: TimeSpan): boolean {
  return one.start < other.end && other.start < one.end;
}

export function joinOpensAt({ start }: Pick<TimeSpan, 'start'>): Date {
  return new Date(Date.parse(start) - JOIN_EARLY_MIN * 60_000);
}

export type JoinWindow = 'early' | 'open' | 'closed';

/** Open from 10 minutes before the start until the end, for as long as the booking stands. */
export function joinWindow(booking: BookedTime, now: Date): JoinWindow {
  if (booking.status !== 'booked' || now.getTime() >= Date.parse(booking.end)) return 'closed';
  return now < joinOpensAt(booking) ? 'early' : 'open';
}

/** The last instant at which the client may cancel or move it. */
export function changeDeadline({ start }: Pick<TimeSpan, 'start'>): Date {
  return new Date(Date.parse(start) - CHANGE_NOTICE_HOURS * 3_600_000);
}

export function canClientChange(booking: BookedTime, now: Date): boolean {
  return booking.status === 'booked' && now <= changeDeadline(booking);
}

/** An outcome can be recorded, and corrected, from the start onwards. */
export function canRecordOutcome(booking: BookedTime, now: Date): boolean {
  return booking.status !== 'cancelled' && now.getTime() >= Date.parse(booking.start);
}
