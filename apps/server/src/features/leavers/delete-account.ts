import type { User } from '@portal/contract';
import { queueMail } from '../../core/mail';
import { deleteRepliesOf } from '../../core/stored-replies';
import type { Tx } from '../../core/transaction';
import { closeDiary } from '../bookings';
import { dropLinksOf, reassignEntities } from '../entities';
import { leaveThreads } from '../messages';
import { forgetNotifications } from '../notifications';
import { markDeleted } from '../people';
import { envelopeFor, removeCredentials, removeSecondFactor } from '../sign-in';
import { type MailSettings, NEWS_LIFE_MS, shutOut } from './deactivate-staff';
import { accountDeletedLetter } from './letters';

/** Removes all that makes the person a user of the portal. The firm's records of them stay. */
export async function closeAccount(tx: Tx, user: User): Promise<void> {
  await markDeleted(tx, user);
  await shutOut(tx, user);
  await removeCredentials(tx, user.id);
  await removeSecondFactor(tx, user.id);
  await deleteRepliesOf(tx, user.id);
  await forgetNotifications(tx, user.id);
  await leaveThreads(tx, user.id);
  await closeDiary(tx, user);
  await reassignEntities(tx, user, null);
  for (const entityId of await dropLinksOf(tx, user)) {
    await tx.db.insertInto('formerClients').values({ userId: user.id, entityId }).execute();
  }
}

/** The admins, and the accountants of the person's entities. */
function staffToTell({ db }: Tx, { id, firmId }: User): Promise<User[]> {
  const accountantIds = db
    .selectFrom('formerClients')
    .innerJoin('entities', 'entities.id', 'formerClients.entityId')
    .select('accountantId')
    .where('userId', '=', id);
  return db
    .selectFrom('users')
    .selectAll()
    .where('firmId', '=', firmId)
    .where('leftAt', 'is', null)
    .where((eb) => eb('role', '=', 'admin').or('id', 'in', accountantIds))
    .execute();
}

export async function deleteAccount(tx: Tx, { url, mailer }: MailSettings, user: User): Promise<void> {
  await closeAccount(tx, user);
  if (!mailer) return;
  for (const reader of await staffToTell(tx, user)) {
    const envelope = await envelopeFor(tx, reader.email);
    await queueMail(tx, { ...envelope, ...accountDeletedLetter(url, reader, user) }, NEWS_LIFE_MS);
  }
}
