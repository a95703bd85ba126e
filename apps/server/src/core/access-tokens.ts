import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller } from './access';
import { type Clock, MINUTE_MS, SECOND_MS } from './clock';
import { recentlyUsed } from './recently-used';

const LIFE_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const AUDIENCE = 'portal-api';

/** A good token only names a session. Whether that session still stands is for the database to say. */
export class AccessTokens {
  readonly #key: Promise<webcrypto.CryptoKey>;
  readonly #verified = recentlyUsed<{ sid: string; exp: number }>(10_000);

  constructor(
    key: Buffer,
    private readonly clock: Clock,
  ) {
    this.#key = subtle.importKey('raw', key, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
  }

  async sign({ sessionId, userId, role, firmId }: Caller): Promise<string> {
    const now = this.clock.now();
    return new SignJWT({ sid: sessionId, role, firmId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setAudience(AUDIENCE)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + LIFE_MS))
      .sign(await this.#key);
  }

  /** Undefined for a token that is forged, malformed or expired. */
  async sessionIdOf(token: string): Promise<string | undefined> {
    const claims = this.#verified.get(token) ?? (await this.#verify(token));
    return claims && claims.exp * SECOND_MS > this.clock.now().getTime() ? claims.sid : undefined;
  }

  async #verify(token: string): Promise<{ sid: string; exp: number } | undefined> {
    try {
      const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, await this.#key, {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        requiredClaims: ['sid', 'exp'],
        currentDate: this.clock.now(),
      });
      const claims = { sid: payload.sid, exp: payload.exp };
      this.#verified.set(token, claims);
      return claims;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }
}
