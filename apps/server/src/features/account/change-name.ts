import type { User } from '@portal/contract';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { queueMail } from '../../core/mail';
import type { Tx } from '../../core/transaction';
import { saveDetails } from '../people';
import { envelopeFor } from '../sign-in';

async function hasApprovedId({ db }: Tx, userId: string): Promise<boolean> {
  const approved = db
    .selectFrom('idRounds')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'approved');
  return (await approved.executeTakeFirst()) !== undefined;
}

/** Otherwise "Verified" would come to stand beside a name that nobody had checked. */
async function tellAdmins(tx: Tx, before: User, name: string): Promise<void> {
  const admins = await tx.db
    .selectFrom('users')
    .select('email')
    .where((eb) => eb.and({ firmId: before.firmId, role: 'admin' }))
    .where('leftAt', 'is', null)
    .execute();
  for (const { email } of admins) {
    const letter = {
      ...(await envelopeFor(tx, email)),
      subject: 'A client with checked ID has changed their name',
      opening: [`${before.name} (${before.email}) has changed their name to ${name}.`],
      closing: 'Their ID was approved before this. You can ask for it again from their page under People.',
    };
    await queueMail(tx, letter, 7 * DAY_MS);
  }
}

export async function changeName(
  tx: Tx,
  { mailer }: Dependencies,
  before: User,
  name: string,
): Promise<User> {
  if (name === before.name) return before;
  await saveDetails(tx, { ...before, name });
  if (mailer && (await hasApprovedId(tx, before.id))) await tellAdmins(tx, before, name);
  return { ...before, name };
}
