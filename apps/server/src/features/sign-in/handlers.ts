import type { signInRoutes } from '@portal/contract';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notSignedIn } from '../../core/errors';
import { SharedLimit } from '../../core/rate-limit';
import { transact } from '../../core/transaction';
import type { Exchange, Handlers } from '../../http/handler';
import { choosePassword, requireLinkHolder } from './choose-password';
import { findPasswordHash, findUserByEmail } from './credentials';
import { deviceNameOf } from './device-name';
import { endSessions } from './end-sessions';
import { GuessLimits, networkOf } from './guess-limits';
import { isRightPassword } from './passwords';
import type { Proofs } from './proofs';
import { requireMailer, sendPasswordReset, sendSignInLink } from './send-links';
import type { SessionReplies } from './session-replies';
import { rotateSession, startSession } from './sessions';
import { signInWithCode, signInWithLink } from './sign-in-with-link';

/** The hash that the password matches. */
async function tryPassword(deps: Dependencies, email: string, password: string): Promise<string | undefined> {
  const passwordHash = await findPasswordHash(deps.db, email);
  return (await isRightPassword(passwordHash, password)) ? (passwordHash ?? undefined) : undefined;
}

function wrongCredentials(): ApiError {
  return new ApiError('wrong_credentials', 'That e-mail address or password is not right.');
}

export function signInHandlers(
  deps: Dependencies,
  replies: SessionReplies,
  proofs: Proofs,
): Handlers<typeof signInRoutes> {
  const passwordGuesses = new GuessLimits(deps, 'password', deps.mailer ? ', or ask for a sign-in link' : '');
  const codeGuesses = new GuessLimits(deps, 'code');
  const mailRequests = new SharedLimit(deps, 'mail by network', { limit: 60, windowMs: 10 * MINUTE_MS });

  async function admitMailRequest(exchange: Exchange): Promise<void> {
    requireMailer(deps);
    await mailRequests.take(networkOf(exchange));
  }

  return {
    async signIn(exchange) {
      const { email, password } = exchange.body;
      exchange.request.claimedUserId = (await findUserByEmail(deps.db, email))?.id;
      const passwordHash = await passwordGuesses.guess(exchange, email, () =>
        tryPassword(deps, email, password),
      );
      if (!passwordHash) throw wrongCredentials();
      const session = await transact(deps, null, async (tx) => {
        const user = await findUserByEmail(tx.db, email);
        // A reset may have landed while the hash was being checked.
        if (!user || (await findPasswordHash(tx.db, email)) !== passwordHash) throw wrongCredentials();
        return startSession(tx, user, proofs.arrival(exchange));
      });
      return replies.signedIn(exchange, session);
    },

    async refreshSession(exchange) {
      const token = replies.refreshTokenOf(exchange, exchange.body.refreshToken);
      if (!token) return null;
      const session = await rotateSession(deps, token, exchange.body.requestId, deviceNameOf(exchange));
      if (session) return replies.signedIn(exchange, session);
      replies.signedOut(exchange);
      throw notSignedIn();
    },

    async signOut(exchange) {
      const { caller } = exchange;
      await transact(deps, caller.userId, (tx) => endSessions(tx, caller, 'session.ended'));
      replies.signedOut(exchange);
    },

    async requestSignInLink(exchange) {
      await admitMailRequest(exchange);
      await transact(deps, null, (tx) => sendSignInLink(tx, deps.url, exchange.body));
    },

    async signInWithLink(exchange) {
      const attempt = { deps, exchange, codeGuesses, arrival: proofs.arrival(exchange) };
      return replies.signedIn(exchange, await signInWithLink(attempt, exchange.body));
    },

    async signInWithCode(exchange) {
      const { email, code } = exchange.body;
      const attempt = { deps, exchange, codeGuesses, arrival: proofs.arrival(exchange) };
      return replies.signedIn(exchange, await signInWithCode(attempt, email, code));
    },

    async requestPasswordReset(exchange) {
      await admitMailRequest(exchange);
      await transact(deps, null, (tx) => sendPasswordReset(tx, deps.url, exchange.body.email));
    },

    async resetPassword(exchange) {
      const session = await choosePassword(deps, 'passwordReset', exchange.body, proofs.arrival(exchange));
      return replies.signedIn(exchange, session);
    },

    async previewInvitation({ body }) {
      const { user } = await requireLinkHolder(deps, 'invitation', body.token);
      return { name: user.name, email: user.email };
    },

    async acceptInvitation(exchange) {
      const session = await choosePassword(deps, 'invitation', exchange.body, proofs.arrival(exchange));
      return replies.signedIn(exchange, session);
    },
  };
}
