import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import { eraseDocuments } from '../documents';
import type { Client } from './rounds';

/** A person's rounds, risk record, and the ID filed under their Personal entity. */
export async function eraseIdChecks(tx: Tx, { userId, firmId }: Client, personalId: string): Promise<void> {
  await tx.db.deleteFrom('idRounds').where('userId', '=', userId).execute();
  await tx.db.deleteFrom('riskRecords').where('userId', '=', userId).execute();
  await eraseDocuments(tx, personalId, 'identity');
  await audit(tx, { action: 'id_check.erased', firmId, subjectId: userId });
  tx.notices.push({ event: { topic: 'idChecks' }, staffOf: firmId });
}
