import type { User } from '@portal/contract';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { queueMail } from '../../core/mail';
import type { Tx } from '../../core/transaction';
import { envelopeFor } from './send-links';

/** Tells a person of a change to how they sign in. These cannot be turned off. */
export async function tellOfChange(
  tx: Tx,
  { mailer }: Pick<Dependencies, 'mailer'>,
  user: Pick<User, 'name' | 'email'>,
  change: { subject: string; detail: string },
): Promise<void> {
  if (!mailer) return;
  const envelope = await envelopeFor(tx, user.email);
  const letter = {
    ...envelope,
    subject: change.subject,
    opening: [`Hello ${user.name},`, change.detail],
    closing: `If you did not expect this, contact ${envelope.firmName} straight away.`,
  };
  await queueMail(tx, letter, 3 * DAY_MS);
}
