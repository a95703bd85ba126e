import { CHANGE_NOTICE_HOURS, formatSpan, JOIN_EARLY_MIN, LONDON } from '@portal/domain';
import { requirePerson } from '../../core/access';
import { wantsMail } from '../../core/audience';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type JobKind } from '../../core/jobs';
import { type Letter, queueMail } from '../../core/mail';
import { notify } from '../../core/notify';
import { type Tx, transact } from '../../core/transaction';
import { calendarFile, calendarMethod, consultationLink, type Side } from './calendar-file';
import { type BookingRow, firmNameOf } from './rows';

type Change = 'booked' | 'moved' | 'reassigned' | 'cancelled';

const NEWS: Record<Change, string> = {
  booked: 'is booked for',
  moved: 'has moved to',
  reassigned: 'was booked with a member of staff who has left. It goes ahead on',
  cancelled: 'is cancelled. It was booked for',
};

function closingFor(change: Change, side: Side): string {
  if (change === 'cancelled') {
    return side === 'client' ? 'You can book another time in the portal.' : 'You need do nothing more.';
  }
  const joining = `It is a video call in the portal. You can join from ${JOIN_EARLY_MIN} minutes before the start.`;
  if (side === 'staff') return joining;
  return `${joining} You can move or cancel it there until ${CHANGE_NOTICE_HOURS} hours before. Declining in your calendar does not cancel it.`;
}

async function invitationFor(
  deps: Dependencies,
  row: BookingRow,
  change: Change,
  side: Side,
): Promise<Letter | null> {
  const reader = await requirePerson(
    deps.db,
    row.firmId,
    side === 'client' ? row.clientId : row.accountantId,
  );
  if (reader.leftAt) return null;
  const other = side === 'client' ? row.accountantName : row.clientName;
  const when = `${formatSpan(row, LONDON)} UK time`;
  const link = consultationLink(deps.url, side, row.id);
  return {
    to: reader.email,
    firmName: await firmNameOf(deps.db, row),
    subject: `Consultation ${change}: ${when}`,
    opening: [`Hello ${reader.name},`, `Your consultation with ${other} ${NEWS[change]} ${when}.`],
    button: change === 'cancelled' ? undefined : { label: 'Open the consultation', link },
    closing: closingFor(change, side),
    invitation: { method: calendarMethod(row), content: await calendarFile(deps, row, side) },
  };
}

function timeLeftMs(tx: Tx, row: BookingRow): number {
  return Date.parse(row.end) - tx.now.getTime();
}

/** Writes both letters outside the booking's own transaction. Each is then sent, and retried, by itself. */
export const invitationsJob: JobKind<{ row: BookingRow; change: Change }> = {
  kind: 'booking-invitations',
  async run(deps, { row, change }) {
    if (!deps.mailer) return;
    const letters = [
      { id: row.clientId, letter: await invitationFor(deps, row, change, 'client') },
      { id: row.accountantId, letter: await invitationFor(deps, row, change, 'staff') },
    ];
    await transact(deps, null, async (tx) => {
      for (const { id, letter } of letters) {
        if (letter && (await wantsMail(tx, id, 'bookings')))
          await queueMail(tx, letter, timeLeftMs(tx, row), { id, firmId: row.firmId });
      }
    });
  },
};

/** Nobody is written to about a consultation whose time is over. */
export async function queueInvitations(tx: Tx, row: BookingRow, change: Change): Promise<void> {
  if (timeLeftMs(tx, row) <= 0) return;
  await enqueue(tx, invitationsJob, { row, change }, timeLeftMs(tx, row));
  const { id: bookingId, sequence } = row;
  await notify(tx, [row.clientId, row.accountantId], { type: 'booking', change, bookingId, sequence });
}
