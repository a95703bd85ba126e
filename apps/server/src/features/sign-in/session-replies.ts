import { routes, type SignedIn } from '@portal/contract';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { AccessTokens } from '../../core/access-tokens';
import type { Dependencies } from '../../core/dependencies';
import type { Exchange } from '../../http/handler';
import type { Session } from './sessions';

/** The most that browsers allow. Each refresh starts it again. */
const COOKIE_LIFE_SECONDS = 400 * 24 * 60 * 60;

/** Carries the refresh token: in a cookie that scripts cannot read for a browser, else in the body. */
export interface SessionReplies {
  signedIn(exchange: Exchange, session: Session): Promise<SignedIn>;
  signedOut(exchange: Exchange): void;
  refreshTokenOf(exchange: Exchange, fromBody: string | undefined): string | undefined;
}

function isBrowser({ request }: Exchange): boolean {
  return request.headers.origin !== undefined;
}

export function sessionReplies(deps: Dependencies, accessTokens: AccessTokens): SessionReplies {
  const secure = deps.url.startsWith('https:');
  // Cookies ignore the port, so a demo on the same machine would otherwise overwrite the practice's.
  const name = `${secure ? '__Secure-' : ''}${deps.isDemo ? 'portal_demo' : 'portal'}_refresh`;

  function setCookie({ reply }: Exchange, value: string, maxAge: number): void {
    const options = { httpOnly: true, sameSite: 'strict', path: routes.refreshSession.path } as const;
    reply.header('set-cookie', stringifySetCookie({ ...options, name, value, secure, maxAge }));
  }

  return {
    async signedIn(exchange, { id, user, refreshToken }) {
      const { role, firmId } = user;
      const accessToken = await accessTokens.sign({ sessionId: id, userId: user.id, role, firmId });
      if (!isBrowser(exchange)) return { accessToken, refreshToken, user };
      setCookie(exchange, refreshToken, COOKIE_LIFE_SECONDS);
      return { accessToken, user };
    },
    signedOut(exchange) {
      if (isBrowser(exchange)) setCookie(exchange, '', 0);
    },
    refreshTokenOf(exchange, fromBody) {
      return isBrowser(exchange) ? parseCookie(exchange.request.headers.cookie ?? '')[name] : fromBody;
    },
  };
}
