import type { User } from '@portal/contract';
import type { Dependencies } from '../../core/dependencies';
import { findFirm } from '../../core/firm';
import { transact } from '../../core/transaction';
import { findUserByEmail, setPassword } from './credentials';
import { cancelLinks, type Link, linkExpired, requireLink, useUpLink } from './one-time-links';
import { hashChosenPassword } from './passwords';
import { type Arrival, type Session, startSession } from './sessions';
import { shutOutDevices } from './shut-out-devices';

type Purpose = 'invitation' | 'passwordReset';

export async function requireLinkHolder(
  deps: Dependencies,
  purpose: Purpose,
  token: string,
): Promise<{ link: Link; user: User }> {
  const link = await requireLink(deps, purpose, token);
  const user = await findUserByEmail(deps.db, link.email);
  if (!user) throw linkExpired(purpose);
  return { link, user };
}

/** A password or second factor that is refused leaves the link, and the old password, as they were. */
export async function choosePassword(
  deps: Dependencies,
  purpose: Purpose,
  { token, password }: { token: string; password: string },
  arrival: Arrival,
): Promise<Session> {
  const { link, user } = await requireLinkHolder(deps, purpose, token);
  const firm = await findFirm(deps.db);
  const passwordHash = await hashChosenPassword(password, [user.name, user.email, firm?.name ?? '']);

  return transact(deps, user.id, async (tx) => {
    await useUpLink(tx, purpose, link);
    await cancelLinks(tx, user.email);
    await setPassword(tx, user, passwordHash);
    await shutOutDevices(tx, deps, user);
    return startSession(tx, user, arrival);
  });
}
