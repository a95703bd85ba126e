import { audit } from '../../../core/audit';
import type { Tx } from '../../../core/transaction';

export interface FirmCertificate {
  firmName: string;
  /** DER. */
  certificate: Buffer;
  /** PKCS #8. */
  privateKey: Buffer;
}

/** The certificate in the firm's present name, which is made if there is none. */
export async function firmCertificate(tx: Tx, firmId: string): Promise<FirmCertificate> {
  const firm = tx.db.selectFrom('firms').select('name').where('id', '=', firmId);
  const { name: firmName } = await firm.executeTakeFirstOrThrow();
  const known = await tx.db
    .selectFrom('firmCertificates')
    .selectAll()
    .where((eb) => eb.and({ firmId, firmName }))
    .executeTakeFirst();
  if (known) {
    const privateKey = Buffer.from(tx.keys.unseal(known.certificate, known.sealedPrivateKey), 'base64');
    return { firmName, certificate: Buffer.from(known.certificate, 'base64'), privateKey };
  }

  const made = await (await import('./new-certificate')).newCertificate(firmName, tx.now);
  const certificate = made.certificate.toString('base64');
  const sealedPrivateKey = tx.keys.seal('signing', certificate, made.privateKey.toString('base64'));
  await tx.db
    .insertInto('firmCertificates')
    .values({ firmId, firmName, certificate, sealedPrivateKey, createdAt: tx.now.toISOString() })
    .execute();
  await audit(tx, { action: 'firm.certificate_made', firmId, subjectId: firmId });
  return { firmName, ...made };
}
