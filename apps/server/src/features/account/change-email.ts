import type { User } from '@portal/contract';
import { audit } from '../../core/audit';
import { MINUTE_MS, timestampAfter } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { fieldError } from '../../core/errors';
import { queueMail } from '../../core/mail';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { saveDetails } from '../people';
import { cancelLinks, envelopeFor, inFours, randomCode, secretHash, tellOfChange } from '../sign-in';

const CODE_LIFE_MS = 10 * MINUTE_MS;

export function findEmailChange(
  db: Database,
  now: Date,
  userId: string,
): Promise<Row<'emailChanges'> | undefined> {
  return db
    .selectFrom('emailChanges')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
}

export async function cancelEmailChange(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom('emailChanges').where('userId', '=', userId).execute();
  tx.notices.push({ event: { topic: 'account' }, userIds: [userId] });
}

export async function deleteExpiredEmailChanges({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('emailChanges').where('expiresAt', '<=', clock.now().toISOString()).execute();
}

/** The letter names nobody and holds no link, since a slip in the address sends it to a stranger. */
export async function requestEmailChange(
  tx: Tx,
  user: User,
  sessionId: string,
  email: string,
): Promise<void> {
  if (email === user.email) throw fieldError('email', 'That is already your address.');
  const code = randomCode();
  await cancelEmailChange(tx, user.id);
  await tx.db
    .insertInto('emailChanges')
    .values({
      userId: user.id,
      sessionId,
      email,
      codeHash: secretHash(tx.keys, code),
      expiresAt: timestampAfter(tx.now, CODE_LIFE_MS),
    })
    .execute();
  const envelope = await envelopeFor(tx, email);
  const letter = {
    ...envelope,
    subject: `Confirm your new address for ${envelope.firmName}`,
    opening: ['You asked to use this address for the client portal. The code works once, for 10 minutes.'],
    code: { introduction: 'Type this code in Settings:', value: inFours(code) },
    closing: 'Never share the code, even with us. If you did not ask for this, you can ignore it.',
  };
  await queueMail(tx, letter, CODE_LIFE_MS);
}

/** The new address is proved by now, so it is safe to say that it is taken. */
export async function moveToEmail(tx: Tx, deps: Dependencies, before: User, email: string): Promise<User> {
  if (await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) {
    throw fieldError('code', 'Another account already has this address. Ask your firm for help.', 'conflict');
  }
  const user = { ...before, email };
  await saveDetails(tx, user);
  await cancelEmailChange(tx, user.id);
  for (const address of [before.email, email]) await cancelLinks(tx, address);
  await audit(tx, { action: 'email.changed', firmId: user.firmId, subjectId: user.id });
  await tellOfChange(tx, deps, before, {
    subject: 'Your e-mail address has been changed',
    detail: `You now sign in to the client portal as ${email}, and our e-mails go there.`,
  });
  return user;
}
