import { accentColours } from '@portal/domain';
import { compileOnce } from '../db/compile-once';
import type { Database } from '../db/schema';
import type { Mail } from '../ports/mail';
import type { Tx } from './transaction';

export const LOGO_CID = 'logo@portal';

export interface Letterhead {
  logoId: string | null;
  /** A colour on which white text is readable. */
  accent: string;
}

const selectLetterhead = compileOnce((db) =>
  db
    .selectFrom('firms')
    .leftJoin('firmDetails', 'firmDetails.firmId', 'firms.id')
    .select(['logoId', 'accent'])
    .orderBy('firms.createdAt')
    .limit(1),
);

/** Of the firm that this installation serves. */
export async function readLetterhead(db: Database): Promise<Letterhead> {
  const [firm] = await selectLetterhead(db);
  return { logoId: firm?.logoId ?? null, accent: accentColours(firm?.accent ?? null).light.accent };
}

/** The logo rides in the message, so that showing it fetches nothing. */
export async function withLogo(
  { db, keys }: Pick<Tx, 'db' | 'keys'>,
  mail: Mail,
  logoId: string | null | undefined,
): Promise<Mail> {
  if (!logoId) return mail;
  const { sealedPng } = await db
    .selectFrom('firmLogos')
    .select('sealedPng')
    .where('id', '=', logoId)
    .executeTakeFirstOrThrow();
  return { ...mail, logo: { cid: LOGO_CID, base64Png: keys.unseal(logoId, sealedPng) } };
}
