import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Exchange } from '../../http/handler';
import { findUserByEmail, markJoined } from './credentials';
import type { GuessLimits } from './guess-limits';
import { type Link, liveLinks, requireLink, secretHash, useUpLink } from './one-time-links';
import { type Arrival, type Session, startSession } from './sessions';

export interface LinkAttempt {
  deps: Dependencies;
  exchange: Exchange;
  codeGuesses: GuessLimits;
  arrival: Arrival;
}

function wrongCode(): ApiError {
  return fieldError(
    'code',
    'This code is wrong or has expired. Check it, or ask for a new one.',
    'wrong_code',
  );
}

/** The address is proved by now, so it is safe to say that the firm does not know it. */
function redeem({ deps, arrival }: LinkAttempt, link: Link): Promise<Session> {
  return transact(deps, null, async (tx) => {
    const user = await findUserByEmail(tx.db, link.email);
    if (!user) throw new ApiError('not_invited', 'Your firm has not added you yet');
    await useUpLink(tx, 'signIn', link);
    await markJoined(tx, user);
    return startSession(tx, user, arrival);
  });
}

/** Any of the address's live codes will do, since people mix up two e-mails that arrive together. */
export async function signInWithCode(attempt: LinkAttempt, email: string, code: string): Promise<Session> {
  const { deps, exchange, codeGuesses } = attempt;
  exchange.request.claimedUserId = (await findUserByEmail(deps.db, email))?.id;
  const codeHash = secretHash(deps.keys, code);
  const link = await codeGuesses.guess(exchange, email, async () => {
    const links = await liveLinks(deps, deps.clock.now(), 'signIn', { email });
    return links.find((live) => live.codeHash === codeHash);
  });
  if (!link) throw wrongCode();
  return redeem(attempt, link);
}

/** Mail scanners open links and press buttons, so the token alone gets nothing and uses nothing up. */
export async function signInWithLink(
  attempt: LinkAttempt,
  { token, deviceSecret, code }: { token: string; deviceSecret?: string; code?: string },
): Promise<Session> {
  const { deps } = attempt;
  const link = await requireLink(deps, 'signIn', token);
  if (deviceSecret && secretHash(deps.keys, deviceSecret) === link.deviceHash) return redeem(attempt, link);
  if (code) return signInWithCode(attempt, link.email, code);
  throw new ApiError('code_needed', 'To sign in on this device, enter the code from the e-mail.');
}
