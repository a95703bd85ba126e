import type { signInRoutes } from '@portal/contract';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notSignedIn } from '../../core/errors';
import { RateLimit } from '../../core/rate-limit';
import { transact } from '../../core/transaction';
import type { Exchange, Handlers } from '../../http/handler';
import { choosePassword, requireLinkHolder } from './choose-password';
import { findPasswordHash, findUserByEmail } from './credentials';
import { GuessLimits, networkOf } from './guess-limits';
import { isRightPassword } from './passwords';
import { sendPasswordReset, sendSignInLink } from './send-links';
import type { SessionReplies } from './session-replies';
import { endSessions, rotateSession, type Session, startSession } from './sessions';
import { signInWithCode, signInWithLink } from './sign-in-with-link';

async function tryPassword(
  deps: Dependencies,
  email: string,
  password: string,
): Promise<Session | undefined> {
  const passwordHash = await findPasswordHash(deps.db, email);
  if (!(await isRightPassword(passwordHash, password))) return undefined;
  return transact(deps, null, async (tx) => {
    // A reset may have landed while the hash was being checked.
    if ((await findPasswordHash(tx.db, email)) !== passwordHash) return undefined;
    const user = await findUserByEmail(tx.db, email);
    return user && startSession(tx, user);
  });
}

export function signInHandlers(deps: Dependencies, replies: SessionReplies): Handlers<typeof signInRoutes> {
  const passwordGuesses = new GuessLimits(deps.clock, deps.mailer ? ', or ask for a sign-in link' : '');
  const codeGuesses = new GuessLimits(deps.clock);
  const mailRequests = new RateLimit(deps.clock, { limit: 60, windowMs: 10 * MINUTE_MS });

  function admitMailRequest(exchange: Exchange): void {
    if (!deps.mailer) {
      throw new ApiError('mail_unavailable', 'This portal cannot send e-mail yet. Please contact your firm.');
    }
    mailRequests.take(networkOf(exchange));
  }

  return {
    async signIn(exchange) {
      const { email, password } = exchange.body;
      const session = await passwordGuesses.guess(exchange, email, () => tryPassword(deps, email, password));
      if (!session) throw new ApiError('wrong_credentials', 'That e-mail address or password is not right.');
      return replies.signedIn(exchange, session);
    },

    async refreshSession(exchange) {
      const token = replies.refreshTokenOf(exchange, exchange.body.refreshToken);
      if (!token) return null;
      const session = await rotateSession(deps, token, exchange.body.requestId);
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
      admitMailRequest(exchange);
      await transact(deps, null, (tx) => sendSignInLink(tx, deps.url, exchange.body));
    },

    async signInWithLink(exchange) {
      return replies.signedIn(exchange, await signInWithLink({ deps, exchange, codeGuesses }, exchange.body));
    },

    async signInWithCode(exchange) {
      const { email, code } = exchange.body;
      return replies.signedIn(exchange, await signInWithCode({ deps, exchange, codeGuesses }, email, code));
    },

    async requestPasswordReset(exchange) {
      admitMailRequest(exchange);
      await transact(deps, null, (tx) => sendPasswordReset(tx, deps.url, exchange.body.email));
    },

    async resetPassword(exchange) {
      return replies.signedIn(exchange, await choosePassword(deps, 'passwordReset', exchange.body));
    },

    async previewInvitation({ body }) {
      const { user } = await requireLinkHolder(deps, 'invitation', body.token);
      return { name: user.name, email: user.email };
    },

    async acceptInvitation(exchange) {
      return replies.signedIn(exchange, await choosePassword(deps, 'invitation', exchange.body));
    },
  };
}
