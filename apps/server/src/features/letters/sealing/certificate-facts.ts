import type { Dependencies } from '../../../core/dependencies';
import type { Row } from '../../../db/schema';
import { type Evidence, type LetterRow, type SignerRow, signerRecordId } from '../rows';

export type Signing = Pick<SignerRow, 'signedName' | 'signedAt' | 'signedOn'> & Evidence;

/** All that a certificate page says. */
export interface CertificateFacts {
  firmId: string;
  entityName: string;
  sentByName: string;
  letter: LetterRow;
  signings: Signing[];
}

export async function certificateFacts(
  { db, keys }: Dependencies,
  copy: Row<'signedCopies'>,
): Promise<CertificateFacts> {
  const { firmId, entityName, sentByName, ...letter } = await db
    .selectFrom('letters')
    .innerJoin('entities', 'entities.id', 'letters.entityId')
    .innerJoin('users', 'users.id', 'letters.sentById')
    .selectAll('letters')
    .select(['entities.firmId', 'entities.name as entityName', 'users.name as sentByName'])
    .where('letters.id', '=', copy.letterId)
    .executeTakeFirstOrThrow();
  // Anyone added after this copy was ordered has a later position.
  const signers = await db
    .selectFrom('letterSigners')
    .selectAll()
    .where('letterId', '=', letter.id)
    .where('state', '=', 'signed')
    .orderBy('position')
    .limit(copy.signatureCount)
    .execute();
  const signings = signers.map((signer) => {
    const { signedName, signedAt, signedOn, sealedEvidence } = signer;
    const evidence = JSON.parse(keys.unseal(signerRecordId(signer), sealedEvidence ?? '')) as Evidence;
    return { ...evidence, signedName, signedAt, signedOn };
  });
  return { firmId, entityName, sentByName, letter, signings };
}
