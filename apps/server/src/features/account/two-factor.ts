import type { Enrolment, User } from '@portal/contract';
import { Secret, TOTP } from 'otpauth';
import type { Caller } from '../../core/access';
import { audit } from '../../core/audit';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { findFirm } from '../../core/firm';
import type { Tx } from '../../core/transaction';
import {
  findSecondFactor,
  isTwoFactorRequired,
  removeSecondFactor,
  replaceRecoveryCodes,
  requireSignedInUser,
  saveSecondFactor,
  shutOutDevices,
  stepOfCode,
  tellOfChange,
} from '../sign-in';

const ticketRecord = ({ sessionId }: Caller): string => `enrolment:${sessionId}`;

async function record(tx: Tx, user: User, action: `twoFactor.${string}`): Promise<void> {
  await audit(tx, { action, firmId: user.firmId, subjectId: user.id });
  tx.notices.push({ event: { topic: 'account' }, userIds: [user.id], staffOf: user.firmId });
}

/** Nothing is stored: the key travels sealed in the ticket until it is confirmed. */
export async function startTwoFactor({ db, keys }: Dependencies, caller: Caller): Promise<Enrolment> {
  const { email } = await requireSignedInUser(db, caller);
  // The link's format uses a colon to part the issuer from the account.
  const issuer = (await findFirm(db))?.name.replaceAll(':', ' ');
  const secret = new Secret({ size: 20 });
  return {
    key: secret.base32,
    uri: new TOTP({ issuer, label: email, secret }).toString(),
    ticket: keys.seal('credentials', ticketRecord(caller), secret.base32),
  };
}

function keyIn(tx: Tx, caller: Caller, ticket: string): string {
  try {
    return tx.keys.unseal(ticketRecord(caller), ticket);
  } catch {
    throw fieldError('ticket', 'This set-up was begun somewhere else. Please start it again.');
  }
}

/** The other sessions end, because none of them has shown the new key. */
export async function turnOnTwoFactor(
  tx: Tx,
  deps: Dependencies,
  user: User,
  { caller, ticket, code }: { caller: Caller; ticket: string; code: string },
): Promise<string[]> {
  const key = keyIn(tx, caller, ticket);
  const step = stepOfCode(key, code, tx.now);
  if (step === undefined) {
    const message = 'This code is not right. Try the next one, and check that your phone sets its own time.';
    throw fieldError('code', message, 'wrong_code');
  }
  await shutOutDevices(tx, deps, user, { keptId: caller.sessionId });
  const recoveryCodes = await saveSecondFactor(tx, user.id, key, step);
  await record(tx, user, 'twoFactor.on');
  await tellOfChange(tx, deps, user, {
    subject: 'Two-factor sign-in is on',
    detail:
      'An authenticator app has been set up for you. Signing in to the client portal now needs its code.',
  });
  return recoveryCodes;
}

function notOn(): ApiError {
  return new ApiError('conflict', 'Two-factor sign-in is not on.');
}

export async function turnOffTwoFactor(tx: Tx, deps: Dependencies, user: User): Promise<void> {
  if (await isTwoFactorRequired(tx.db, user)) {
    throw new ApiError('conflict', 'Your firm requires two-factor sign-in, so it cannot be turned off.');
  }
  if (!(await removeSecondFactor(tx, user.id))) throw notOn();
  await record(tx, user, 'twoFactor.off');
  await tellOfChange(tx, deps, user, {
    subject: 'Two-factor sign-in is off',
    detail: 'Signing in to the client portal no longer needs a code from your authenticator app.',
  });
}

export async function renewRecoveryCodes(tx: Tx, user: User): Promise<string[]> {
  if (!(await findSecondFactor(tx.db, user.id))) throw notOn();
  await record(tx, user, 'twoFactor.renewed');
  return replaceRecoveryCodes(tx, user.id);
}

/** For someone who has lost their phone and codes. Their sessions end, since one may be on that phone. */
export async function resetTwoFactor(tx: Tx, deps: Dependencies, user: User): Promise<void> {
  if (!(await removeSecondFactor(tx, user.id))) throw notOn();
  await shutOutDevices(tx, deps, user);
  await record(tx, user, 'twoFactor.reset');
  await tellOfChange(tx, deps, user, {
    subject: 'Your two-factor sign-in has been reset',
    detail: 'Your firm has removed your authenticator app and signed you out. Sign in, then set it up again.',
  });
}
