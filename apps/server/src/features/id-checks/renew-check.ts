import { audit } from '../../core/audit';
import type { NightlyTask } from '../../core/jobs';
import { untilNoneLeft } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { type Client, latestRound, recordRound, saveNextRound } from './rounds';

/** Opens both slots again for an approved client. False if a check is under way already. */
export async function renewCheck(tx: Tx, client: Client): Promise<boolean> {
  const latest = await latestRound(tx.db, client.userId);
  if (latest?.status !== 'approved') return false;
  await recordRound(
    tx,
    await saveNextRound(tx, client, latest, { status: 'not_started' }),
    'id_check.renewed',
  );
  return true;
}

/** Leaves `version` alone: midnight is no reason to refuse an edit that someone has open. */
async function renewBatch(tx: Tx, limit: number): Promise<number> {
  const clients = await tx.db
    .selectFrom('riskRecords')
    .innerJoin('users', 'users.id', 'riskRecords.userId')
    .select(['userId', 'firmId'])
    .where('reviewOn', '<=', tx.today)
    .limit(limit)
    .execute();
  for (const client of clients) {
    const { userId, firmId } = client;
    await tx.db.updateTable('riskRecords').set({ reviewOn: null }).where('userId', '=', userId).execute();
    await audit(tx, { action: 'risk_record.review_reached', firmId, subjectId: userId });
    tx.notices.push({ event: { topic: 'idChecks' }, staffOf: firmId });
    await renewCheck(tx, client);
  }
  return clients.length;
}

export const renewDueChecks: NightlyTask = async (deps) => {
  await untilNoneLeft((limit) => transact(deps, null, (tx) => renewBatch(tx, limit)));
};
