import { oneTimeLink, type User } from '@portal/contract';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { findFirm } from '../../core/firm';
import { queueMail } from '../../core/mail';
import type { Tx } from '../../core/transaction';
import { randomCode } from './codes';
import { findPasswordHash, findUserByEmail } from './credentials';
import { invitationLetter, noAccountLetter, passwordResetLetter, proofLetter, signInLetter } from './letters';
import { cancelLinks, issueLink, LINK_LIFE_MS, type LinkPurpose, liveLinks } from './one-time-links';

/** Only links that still work count, so whoever reaches the cap has that many good ones in their inbox. */
const MAX_LIVE_LINKS = 5;

export function requireMailer({ mailer }: Dependencies): void {
  if (mailer) return;
  throw new ApiError('mail_unavailable', 'This portal cannot send e-mail yet. Please contact your firm.');
}

async function isAtCap(tx: Tx, purpose: LinkPurpose, email: string): Promise<boolean> {
  return (await liveLinks(tx, tx.now, purpose, { email })).length >= MAX_LIVE_LINKS;
}

export async function envelopeFor(tx: Tx, to: string): Promise<{ to: string; firmName: string }> {
  return { to, firmName: (await findFirm(tx.db))?.name || 'Client portal' };
}

export async function sendSignInLink(
  tx: Tx,
  portalUrl: string,
  { email, deviceSecret, next }: { email: string; deviceSecret?: string; next?: string },
): Promise<void> {
  if (await isAtCap(tx, 'signIn', email)) return;
  const code = randomCode();
  const token = await issueLink(tx, 'signIn', email, { code, deviceSecret });
  const link = oneTimeLink(portalUrl, 'signIn', token, next);
  await queueMail(tx, signInLetter(await envelopeFor(tx, email), link, code), LINK_LIFE_MS.signIn);
}

export async function sendProofCode(tx: Tx, user: User): Promise<void> {
  if (await findPasswordHash(tx.db, user.email)) {
    throw new ApiError('conflict', 'You have a password, so enter that instead.');
  }
  if (await isAtCap(tx, 'proof', user.email)) return;
  const code = randomCode();
  await issueLink(tx, 'proof', user.email, { code });
  await queueMail(tx, proofLetter(await envelopeFor(tx, user.email), user, code), LINK_LIFE_MS.proof);
}

/** An unknown address takes the same steps and the same time. Only its letter differs, and holds no link. */
export async function sendPasswordReset(tx: Tx, portalUrl: string, email: string): Promise<void> {
  if (await isAtCap(tx, 'passwordReset', email)) return;
  const link = oneTimeLink(portalUrl, 'passwordReset', await issueLink(tx, 'passwordReset', email));
  const user = await findUserByEmail(tx.db, email);
  const envelope = await envelopeFor(tx, email);
  const letter = user ? passwordResetLetter(envelope, user, link) : noAccountLetter(envelope);
  await queueMail(tx, letter, LINK_LIFE_MS.passwordReset);
}

/** Replaces any earlier invitation. The person must not have joined. */
export async function sendInvitation(
  tx: Tx,
  { url, mailer }: Pick<Dependencies, 'url' | 'mailer'>,
  user: User,
): Promise<{ link: string; isMailed: boolean }> {
  await cancelLinks(tx, user.email, 'invitation');
  const link = oneTimeLink(url, 'invitation', await issueLink(tx, 'invitation', user.email));
  await audit(tx, { action: 'person.invited', firmId: user.firmId, subjectId: user.id });
  if (mailer) {
    await queueMail(
      tx,
      invitationLetter(await envelopeFor(tx, user.email), user, link),
      LINK_LIFE_MS.invitation,
      user,
    );
  }
  return { link, isMailed: mailer !== null };
}
