import type { RiskDetails, RiskRecord } from '@portal/contract';
import { audit } from '../../core/audit';
import { fieldError, requireVersion } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Client, Reader } from './rounds';

type Assessment = Pick<RiskRecord, 'rating' | 'notes'>;

const BLANK: RiskRecord = { rating: null, notes: '', idExpiresOn: null, reviewOn: null, version: 0 };

export async function getRiskRecord({ db, keys }: Reader, userId: string): Promise<RiskRecord> {
  const row = await db.selectFrom('riskRecords').selectAll().where('userId', '=', userId).executeTakeFirst();
  if (!row) return BLANK;
  const { rating, notes }: Assessment = JSON.parse(keys.unseal(userId, row.sealedAssessment));
  return { rating, notes, idExpiresOn: row.idExpiresOn, reviewOn: row.reviewOn, version: row.version };
}

/** The client hears nothing, not even that something changed. With no `version`, any is accepted. */
export async function changeRiskRecord(
  tx: Tx,
  { userId, firmId }: Client,
  { version, ...changes }: Partial<RiskDetails> & { version?: number },
): Promise<RiskRecord> {
  const before = await getRiskRecord(tx, userId);
  requireVersion(before, version ?? before.version);
  if (changes.reviewOn && changes.reviewOn <= tx.today) {
    throw fieldError('reviewOn', 'Choose a date after today.');
  }
  if (Object.entries(changes).every(([name, value]) => before[name as keyof RiskDetails] === value))
    return before;

  const record = { ...before, ...changes, version: before.version + 1 };
  const { rating, notes, ...plain } = record;
  const columns = {
    ...plain,
    sealedAssessment: tx.keys.seal('idChecks', userId, JSON.stringify({ rating, notes })),
  };
  await tx.db
    .insertInto('riskRecords')
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  await audit(tx, { action: 'risk_record.changed', firmId, subjectId: userId });
  tx.notices.push({ event: { topic: 'idChecks' }, staffOf: firmId });
  return record;
}
