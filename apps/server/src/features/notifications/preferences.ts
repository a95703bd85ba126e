import { createHash } from 'node:crypto';
import type { OutputOf, ParsedInput, Routes } from '@portal/contract';
import { notificationKindsFor } from '@portal/domain';
import type { Caller } from '../../core/access';
import { mutedKinds } from '../../core/audience';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';

export async function readToggles(
  db: Database,
  { userId, role }: Caller,
): Promise<OutputOf<'getNotificationToggles'>> {
  const [email, push] = await Promise.all([mutedKinds(db, userId, 'email'), mutedKinds(db, userId, 'push')]);
  return {
    items: notificationKindsFor(role).map((kind) => ({
      kind,
      email: !email.includes(kind),
      push: !push.includes(kind),
    })),
  };
}

export async function setToggle(
  tx: Tx,
  { userId, role }: Caller,
  { kind, channel, isOn }: ParsedInput<Routes['setNotificationToggle']>['body'],
): Promise<void> {
  if (!notificationKindsFor(role).includes(kind))
    throw fieldError('kind', 'You are never sent this kind of message.');
  const mute = { userId, kind, channel };
  await tx.db
    .deleteFrom('notificationMutes')
    .where((eb) => eb.and(mute))
    .execute();
  if (!isOn) await tx.db.insertInto('notificationMutes').values(mute).execute();
  tx.notices.push({ event: { topic: 'notifications' }, userIds: [userId] });
}

/** A phone has one token, so whoever registered it before is no longer the one holding the phone. */
export async function registerDevice(tx: Tx, { sessionId, userId }: Caller, token: string): Promise<void> {
  const tokenHash = createHash('sha256').update(token).digest('base64url');
  await tx.db
    .deleteFrom('pushDevices')
    .where((eb) => eb.or({ sessionId, tokenHash }))
    .execute();
  const sealedToken = tx.keys.seal('notifications', sessionId, token);
  await tx.db.insertInto('pushDevices').values({ sessionId, userId, tokenHash, sealedToken }).execute();
}

/** Removes a person's push tokens, toggles and sent log, and with the log whatever was waiting to go to them. */
export async function forgetNotifications(tx: Tx, userId: string): Promise<void> {
  for (const table of ['pushDevices', 'notificationMutes', 'messages'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
