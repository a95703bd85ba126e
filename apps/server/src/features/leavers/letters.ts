import type { User } from '@portal/contract';
import { formatSpan, isStaff, LONDON } from '@portal/domain';
import type { Letter } from '../../core/mail';
import type { BookingRow } from '../bookings';

type Wording = Omit<Letter, 'to' | 'firmName'>;

interface Handover {
  leaver: User;
  entityCount: number;
  moved: readonly BookingRow[];
  cancelled: readonly BookingRow[];
}

export function handoverLetter(portalUrl: string, successor: User, handover: Handover): Wording {
  const { leaver, entityCount, moved, cancelled } = handover;
  return {
    subject: `You have taken over from ${leaver.name}`,
    opening: [
      `Hello ${successor.name},`,
      `${leaver.name} has left. Clients that are now yours: ${entityCount}. Consultations that are now yours: ${moved.length}.`,
      ...cancelled.map(
        (row) =>
          `The consultation with ${row.clientName} on ${formatSpan(row, LONDON)} UK time clashed with your diary, so it is cancelled. They have been asked to book again.`,
      ),
    ],
    button: { label: 'See your clients', link: `${portalUrl}/staff/clients?view=mine` },
    closing: 'Each consultation that is now yours comes as a calendar invitation of its own.',
  };
}

export function accountDeletedLetter(portalUrl: string, reader: User, person: User): Wording {
  return {
    subject: `${person.name} has deleted their account`,
    opening: [
      `Hello ${reader.name},`,
      `${person.name} has deleted their portal account. Any upcoming consultations of theirs are cancelled.`,
    ],
    button: { label: 'Open their page', link: `${portalUrl}/staff/people/${person.id}` },
    closing: isStaff(person.role)
      ? 'Their clients are now unassigned.'
      : 'Their records are kept, and their engagements go on until an admin ends them.',
  };
}
