import type { User } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import type { Tx } from '../../core/transaction';
import { cancelLinks, setPassword, tellOfChange } from '../sign-in';
import { cancelEmailChange } from './change-email';

/** Whatever was begun by someone who knew the old password is cancelled. */
export async function changePassword(
  tx: Tx,
  deps: Dependencies,
  user: User,
  passwordHash: string,
): Promise<void> {
  await setPassword(tx, user, passwordHash);
  await cancelLinks(tx, user.email);
  await cancelEmailChange(tx, user.id);
  await tellOfChange(tx, deps, user, {
    subject: 'Your password has been changed',
    detail: 'The password that you use for the client portal has just been changed.',
  });
}
