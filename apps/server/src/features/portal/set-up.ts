import { type firmSetUp, oneTimeLink } from '@portal/contract';
import type { z } from 'zod';
import type { Dependencies } from '../../core/dependencies';
import { findFirm } from '../../core/firm';
import { transact } from '../../core/transaction';
import { firmCertificate } from '../letters';
import { createUser } from '../people';
import {
  type Arrival,
  cancelLinks,
  hashChosenPassword,
  issueLink,
  requireLink,
  type Session,
  setTwoFactorRequired,
  startSession,
  useUpLink,
} from '../sign-in';
import { setUpFirm } from './create-firm';

/** The set-up link is printed, not mailed. */
const NO_ADDRESS = '';

/** Replaces any earlier link, unless a server that printed one may still be running. Null once the firm is set up. */
export function issueSetUpLink(deps: Dependencies): Promise<string | null> {
  return transact(deps, null, async (tx) => {
    if ((await findFirm(tx.db))?.name) return null;
    if (!deps.cluster.hadOthers) await cancelLinks(tx, NO_ADDRESS, 'setUp');
    return oneTimeLink(deps.url, 'setUp', await issueLink(tx, 'setUp', NO_ADDRESS));
  });
}

export async function finishSetUp(
  deps: Dependencies,
  {
    token,
    firmName,
    name,
    email,
    password,
    requiresTwoFactor,
  }: z.output<typeof firmSetUp> & { token: string },
  arrival: Arrival,
): Promise<Session> {
  const link = await requireLink(deps, 'setUp', token);
  const passwordHash = await hashChosenPassword(password, [firmName, name, email]);
  return transact(deps, null, async (tx) => {
    await useUpLink(tx, 'setUp', link);
    await cancelLinks(tx, NO_ADDRESS, 'setUp');
    const firm = await setUpFirm(tx, firmName);
    await firmCertificate(tx, firm.id);
    const { user } = await createUser(tx, firm.id, { role: 'admin', name, email, passwordHash });
    if (requiresTwoFactor) await setTwoFactorRequired(tx, firm.id, true);
    return startSession(tx, user, arrival);
  });
}
