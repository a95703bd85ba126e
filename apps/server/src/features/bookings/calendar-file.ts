import type { ICalEventData } from 'ical-generator';
import { requirePerson } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { type BookingRow, firmNameOf } from './rows';

export type Side = 'client' | 'staff';

/** A name is written between double quotes, inside which RFC 5545 has no escape for these two. */
function quotable(name: string): string {
  return name.replaceAll('"', '”').replaceAll('\\', '/');
}

export function consultationLink(portalUrl: string, side: Side, bookingId: string): string {
  return `${portalUrl}${side === 'staff' ? '/staff' : ''}/consultations/${bookingId}`;
}

export function calendarMethod(row: BookingRow): 'REQUEST' | 'CANCEL' {
  return row.status === 'cancelled' ? 'CANCEL' : 'REQUEST';
}

/** In UTC, under the booking's own id. It leaves out the topic, since calendars are often shared. */
export function consultationEvent(
  row: BookingRow,
  side: Side,
  firmName: string,
  portalUrl: string,
): ICalEventData {
  const link = consultationLink(portalUrl, side, row.id);
  return {
    id: row.id,
    sequence: row.sequence,
    stamp: new Date(row.updatedAt),
    start: new Date(row.start),
    end: new Date(row.end),
    summary: `Consultation with ${side === 'staff' ? row.clientName : `${row.accountantName}, ${firmName}`}`,
    location: 'Video call in the client portal',
    description: `Join, or see what it is about: ${link}`,
    url: link,
  };
}

export async function calendarFile(deps: Dependencies, row: BookingRow, side: Side): Promise<string> {
  const { default: ical, ...names } = await import('ical-generator');
  const { db, settings, url } = deps;
  const firmName = await firmNameOf(db, row);
  const people = [
    await requirePerson(db, row.firmId, row.clientId),
    await requirePerson(db, row.firmId, row.accountantId),
  ];

  const calendar = ical({
    prodId: '//Client Portal//Consultations//EN',
    method: names.ICalCalendarMethod[calendarMethod(row)],
  });
  calendar.createEvent({
    ...consultationEvent(row, side, firmName, url),
    status: names.ICalEventStatus[row.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'],
    // The firm, because a calendar ignores an invitation whose organiser is its own owner.
    organizer: { name: quotable(firmName), email: settings.mail?.from ?? 'no-reply@portal.invalid' },
    attendees: people
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ name, email }) => ({
        name: quotable(name),
        email,
        status: names.ICalAttendeeStatus.ACCEPTED,
        rsvp: false,
      })),
  });
  // The library leaves the last line without its ending.
  return `${calendar.toString()}\r\n`;
}
