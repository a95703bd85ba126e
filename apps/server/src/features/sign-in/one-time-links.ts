import type { LINK_PATHS } from '@portal/contract';
import { randomToken } from '../../core/cipher';
import { DAY_MS, MINUTE_MS, timestampAfter } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import type { Keys } from '../../core/keys';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';

type OpenedPurpose = keyof typeof LINK_PATHS;
/** A proof is sent as its code alone. */
export type LinkPurpose = OpenedPurpose | 'proof';
export type Link = Row<'oneTimeLinks'>;

export const LINK_LIFE_MS: Record<LinkPurpose, number> = {
  setUp: DAY_MS,
  invitation: 7 * DAY_MS,
  signIn: 10 * MINUTE_MS,
  passwordReset: 10 * MINUTE_MS,
  proof: 10 * MINUTE_MS,
};

const NEXT_STEPS: Record<OpenedPurpose, string> = {
  setUp: 'Sign in, or if the firm is not set up yet, restart the portal for a new link.',
  invitation: 'Sign in, or ask your firm for a new invitation.',
  signIn: 'Ask for a new one.',
  passwordReset: 'Ask for a new one.',
};

type Reader = Pick<Tx, 'db' | 'keys'>;

/** Tokens and codes are stored only like this, so a copy of the database signs nobody in. */
export function secretHash(keys: Keys, secret: string): string {
  return keys.hash('storedSecrets', secret);
}

/** Returns the token. */
export async function issueLink(
  tx: Tx,
  purpose: LinkPurpose,
  email: string,
  { code, deviceSecret }: { code?: string; deviceSecret?: string } = {},
): Promise<string> {
  const token = randomToken();
  await tx.db
    .insertInto('oneTimeLinks')
    .values({
      tokenHash: secretHash(tx.keys, token),
      purpose,
      email,
      codeHash: code ? secretHash(tx.keys, code) : null,
      deviceHash: deviceSecret ? secretHash(tx.keys, deviceSecret) : null,
      expiresAt: timestampAfter(tx.now, LINK_LIFE_MS[purpose]),
    })
    .execute();
  return token;
}

export function linkExpired(purpose: OpenedPurpose): ApiError {
  return new ApiError('link_expired', `This link has expired or was already used. ${NEXT_STEPS[purpose]}`);
}

export function liveLinks(
  { db }: Reader,
  now: Date,
  purpose: LinkPurpose,
  match: Partial<Pick<Link, 'email' | 'tokenHash'>>,
): Promise<Link[]> {
  return db
    .selectFrom('oneTimeLinks')
    .selectAll()
    .where((eb) => eb.and({ ...match, purpose }))
    .where('expiresAt', '>', now.toISOString())
    .execute();
}

/** Finds a link without using it up. */
export async function requireLink(deps: Dependencies, purpose: OpenedPurpose, token: string): Promise<Link> {
  const [link] = await liveLinks(deps, deps.clock.now(), purpose, {
    tokenHash: secretHash(deps.keys, token),
  });
  if (!link) throw linkExpired(purpose);
  return link;
}

/** Of two requests with the same link, only the first gets past this. */
export async function useUpLink(tx: Tx, purpose: OpenedPurpose, link: Link): Promise<void> {
  await tx.db
    .deleteFrom('oneTimeLinks')
    .where('tokenHash', '=', link.tokenHash)
    .returning('tokenHash')
    .executeTakeFirstOrThrow(() => linkExpired(purpose));
}

/** Cancels the links sent to an address: all of them, or those for one purpose. */
export async function cancelLinks(tx: Tx, email: string, purpose?: LinkPurpose): Promise<void> {
  await tx.db
    .deleteFrom('oneTimeLinks')
    .where((eb) => eb.and({ email, purpose }))
    .execute();
}

export async function deleteExpiredLinks({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('oneTimeLinks').where('expiresAt', '<=', clock.now().toISOString()).execute();
}
