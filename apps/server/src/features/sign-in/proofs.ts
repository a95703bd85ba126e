import { type Proof, RECOVERY_CODE_LENGTH, type User } from '@portal/contract';
import type { Caller } from '../../core/access';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError, notSignedIn } from '../../core/errors';
import { RateLimit } from '../../core/rate-limit';
import { type Tx, transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Exchange } from '../../http/handler';
import { findPasswordHash, USER_COLUMNS } from './credentials';
import { deviceNameOf } from './device-name';
import { GuessLimits } from './guess-limits';
import { cancelLinks, liveLinks, secretHash } from './one-time-links';
import { isRightPassword } from './passwords';
import { findSecondFactor, useAuthenticatorCode, useRecoveryCode } from './second-factors';
import type { Arrival } from './sessions';

type Offer = Exchange & { body: { secondFactor?: string; deviceName?: string } };

/** The person behind a session that still stands. */
export function requireSignedInUser(db: Database, { sessionId }: Caller): Promise<User> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', 'in', db.selectFrom('sessions').select('userId').where('id', '=', sessionId))
    .executeTakeFirstOrThrow(notSignedIn);
}

/** Checks what people offer to show who they are, and counts their wrong guesses. One serves the whole portal. */
export class Proofs {
  readonly #bySession: RateLimit;
  readonly #recoveryGuesses: GuessLimits;
  /** Six digits are too few to count by network. Whoever uses these up cannot stop a recovery code. */
  readonly #authenticatorLimits: RateLimit[];

  constructor(private readonly deps: Dependencies) {
    const { clock } = deps;
    const advice = ', or use a recovery code';
    this.#bySession = new RateLimit(clock, { limit: 10, windowMs: 15 * MINUTE_MS });
    this.#recoveryGuesses = new GuessLimits(clock);
    this.#authenticatorLimits = [
      new RateLimit(clock, { limit: 20, windowMs: 24 * 60 * MINUTE_MS, advice }),
      new RateLimit(clock, { limit: 5, windowMs: 15 * MINUTE_MS, advice }),
    ];
  }

  /** What `startSession` needs of a request to sign in. */
  arrival(offer: Offer): Arrival {
    return {
      deviceName: deviceNameOf(offer),
      requireSecondFactor: (tx, user) => this.#requireSecondFactor(tx, user, offer),
    };
  }

  /** Does `work` once the caller has proved afresh who they are. If it throws, no code is used up. */
  async transact<Result>(
    offer: Exchange & { caller: Caller; body: Proof },
    work: (tx: Tx, user: User) => Promise<Result>,
  ): Promise<Result> {
    const { deps } = this;
    const { caller, body } = offer;
    const { email } = await requireSignedInUser(deps.db, caller);
    const passwordHash = await findPasswordHash(deps.db, email);
    if (passwordHash) await this.#requirePassword(caller, passwordHash, body);

    return transact(deps, caller.userId, async (tx) => {
      const user = await requireSignedInUser(tx.db, caller);
      if ((await findPasswordHash(tx.db, user.email)) !== passwordHash) {
        throw new ApiError('wrong_proof', 'Your password has just been changed. Please try again.');
      }
      if (!passwordHash) await this.#useMailCode(tx, caller, user, body);
      await this.#requireSecondFactor(tx, user, offer);
      return work(tx, user);
    });
  }

  /** A guess counts before it is checked, so that many sent at once gain nothing. A right one is given back. */
  async guessInSession({ sessionId }: Caller, isRight: () => Promise<boolean>): Promise<boolean> {
    return guess([this.#bySession], sessionId, isRight);
  }

  async #requirePassword(caller: Caller, passwordHash: string, { currentPassword }: Proof): Promise<void> {
    if (!currentPassword) throw fieldError('currentPassword', 'Enter your current password.', 'wrong_proof');
    if (await this.guessInSession(caller, () => isRightPassword(passwordHash, currentPassword))) return;
    throw fieldError('currentPassword', 'That password is not right.', 'wrong_proof');
  }

  async #useMailCode(tx: Tx, caller: Caller, { email }: User, { mailCode }: Proof): Promise<void> {
    if (!mailCode) throw fieldError('mailCode', 'Ask for a code by e-mail, then enter it.', 'wrong_proof');
    const isRight = await this.guessInSession(caller, async () => {
      const live = await liveLinks(tx, tx.now, 'proof', { email });
      return live.some(({ codeHash }) => codeHash === secretHash(tx.keys, mailCode));
    });
    if (!isRight) throw fieldError('mailCode', 'This code is wrong or has expired.', 'wrong_proof');
    await cancelLinks(tx, email, 'proof');
  }

  async #requireSecondFactor(tx: Tx, user: User, offer: Offer): Promise<void> {
    const factor = await findSecondFactor(tx.db, user.id);
    if (!factor) return;
    const code = offer.body.secondFactor;
    if (!code) {
      throw fieldError('secondFactor', 'Enter the code from your authenticator app.', 'second_factor_needed');
    }
    if (code.length === RECOVERY_CODE_LENGTH) {
      const tryCode = async (): Promise<true | undefined> =>
        (await useRecoveryCode(tx, user, code)) || undefined;
      if (await this.#recoveryGuesses.guess(offer, user.email, tryCode)) return;
      throw fieldError('secondFactor', 'This recovery code is wrong or was already used.', 'wrong_code');
    }
    if (await guess(this.#authenticatorLimits, user.id, () => useAuthenticatorCode(tx, factor, code))) return;
    throw fieldError(
      'secondFactor',
      'This code is wrong or was already used. Try the next one.',
      'wrong_code',
    );
  }
}

async function guess(
  limits: readonly RateLimit[],
  key: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  for (const limit of limits) limit.check(key);
  for (const limit of limits) limit.take(key);
  const isRight = await check();
  if (isRight) for (const limit of limits) limit.giveBack(key);
  return isRight;
}
