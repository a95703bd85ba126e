import { type Proof, RECOVERY_CODE_LENGTH, type User } from '@portal/contract';
import type { Caller } from '../../core/access';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError, notSignedIn } from '../../core/errors';
import { SharedLimit } from '../../core/rate-limit';
import { type Tx, transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Exchange } from '../../http/handler';
import { findPasswordHash, USER_COLUMNS } from './credentials';
import { deviceNameOf } from './device-name';
import { countedGuess, GuessLimits } from './guess-limits';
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
  readonly #bySession: SharedLimit;
  readonly #recoveryGuesses: GuessLimits;
  /** Six digits are too few to count by network. Whoever uses these up cannot stop a recovery code. */
  readonly #authenticatorLimits: SharedLimit[];

  constructor(private readonly deps: Dependencies) {
    const advice = ', or use a recovery code';
    this.#bySession = new SharedLimit(deps, 'guesses by session', { limit: 10, windowMs: 15 * MINUTE_MS });
    this.#recoveryGuesses = new GuessLimits(deps, 'recovery code');
    this.#authenticatorLimits = [
      new SharedLimit(deps, 'daily authenticator guesses', {
        limit: 20,
        windowMs: 24 * 60 * MINUTE_MS,
        advice,
      }),
      new SharedLimit(deps, 'authenticator guesses', { limit: 5, windowMs: 15 * MINUTE_MS, advice }),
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

  async guessInSession({ sessionId }: Caller, isRight: () => Promise<boolean>): Promise<boolean> {
    return countedGuess([[this.#bySession, sessionId]], isRight);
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
    offer.request.claimedUserId = user.id;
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
    const counts = this.#authenticatorLimits.map((limit) => [limit, user.id] as const);
    if (await countedGuess(counts, () => useAuthenticatorCode(tx, factor, code))) return;
    throw fieldError(
      'secondFactor',
      'This code is wrong or was already used. Try the next one.',
      'wrong_code',
    );
  }
}
