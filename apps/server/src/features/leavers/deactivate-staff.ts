import type { StaffHandover, User } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { queueMail } from '../../core/mail';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { announceSlots, handOverBookings } from '../bookings';
import { revokeCalendarFeed } from '../calendar-feeds';
import { reassignEntities } from '../entities';
import { markDeactivated, markReactivated } from '../people';
import { cancelLinks, endSessions, envelopeFor } from '../sign-in';
import { handoverLetter } from './letters';

export type MailSettings = Pick<Dependencies, 'url' | 'mailer'>;
export const NEWS_LIFE_MS = 7 * DAY_MS;

function requireStaffAccount({ name, role, deletedAt }: Row<'users'>): void {
  if (!isStaff(role)) throw new ApiError('conflict', `${name} is a client. End their engagement instead.`);
  if (deletedAt) throw new ApiError('conflict', `${name} has deleted their account.`);
}

function requireSuccessor(tx: Tx, leaver: User, successorId: string): Promise<User> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', successorId)
    .where('id', '!=', leaver.id)
    .where('firmId', '=', leaver.firmId)
    .where('role', '!=', 'client')
    .where('leftAt', 'is', null)
    .executeTakeFirstOrThrow(() => fieldError('successorId', 'Choose another member of your current staff.'));
}

/** With no session left, the check on each request refuses them without having to know why. */
export async function shutOut(tx: Tx, { id, firmId, email }: User): Promise<void> {
  await revokeCalendarFeed(tx, { id, firmId });
  await endSessions(tx, { userId: id, firmId }, 'session.ended');
  await cancelLinks(tx, email);
}

export async function deactivateStaff(
  tx: Tx,
  { url, mailer }: MailSettings,
  leaver: Row<'users'>,
  successorId: string,
): Promise<StaffHandover> {
  requireStaffAccount(leaver);
  if (leaver.leftAt) throw new ApiError('conflict', `${leaver.name} is already deactivated.`);
  await markDeactivated(tx, leaver);
  const successor = await requireSuccessor(tx, leaver, successorId);
  await shutOut(tx, leaver);

  const entityCount = await reassignEntities(tx, leaver, successor.id);
  const { moved, cancelled } = await handOverBookings(tx, leaver, successor);
  if (mailer && entityCount + moved.length + cancelled.length > 0) {
    const wording = handoverLetter(url, successor, { leaver, entityCount, moved, cancelled });
    await queueMail(tx, { ...(await envelopeFor(tx, successor.email)), ...wording }, NEWS_LIFE_MS);
  }
  return { entityCount, movedCount: moved.length, cancelledCount: cancelled.length };
}

/** Their clients and bookings stay with whoever took them over. */
export async function reactivateStaff(tx: Tx, person: Row<'users'>): Promise<void> {
  requireStaffAccount(person);
  if (!person.leftAt) return;
  // Any that were asked for while they were out.
  await cancelLinks(tx, person.email);
  await markReactivated(tx, person);
  announceSlots(tx, person.firmId);
}
