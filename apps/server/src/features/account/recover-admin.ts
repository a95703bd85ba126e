import type { Dependencies } from '../../core/dependencies';
import { CommandError } from '../../core/errors';
import { transact } from '../../core/transaction';
import { getPerson } from '../people';
import { findSecondFactor, tellOfChange } from '../sign-in';
import { restoreAccess } from './restore-access';
import { resetTwoFactor } from './two-factor';

/** For whoever runs the server. The link is never mailed, since the mailbox may be what was lost or stolen. */
export function recoverAdmin(
  deps: Dependencies,
  email: string,
): Promise<{ link: string; hadSecondFactor: boolean }> {
  return transact(deps, null, async (tx) => {
    const admins = await tx.db
      .selectFrom('users')
      .select(['id', 'firmId', 'email'])
      .where('role', '=', 'admin')
      .where('leftAt', 'is', null)
      .orderBy('email')
      .execute();
    const found = admins.find((admin) => admin.email === email);
    if (!found) {
      const known = admins.map((admin) => admin.email).join(', ') || 'none, as the firm is not set up';
      throw new CommandError(`No admin has the address ${email}. The admins are: ${known}.`);
    }

    const admin = await getPerson(tx.db, found.firmId, found.id);
    const withoutMail = { ...deps, mailer: null };
    const hadSecondFactor = Boolean(await findSecondFactor(tx.db, admin.id));
    if (hadSecondFactor) await resetTwoFactor(tx, withoutMail, admin);
    const { link } = await restoreAccess(tx, withoutMail, admin, email);
    await tellOfChange(tx, deps, admin, {
      subject: 'How you sign in has been reset',
      detail:
        'Whoever runs the portal’s server has removed your password and any second factor, and signed you out. They have a link with which to choose a new password.',
    });
    return { link, hadSecondFactor };
  });
}
