import { type ChasingWording, USUAL_CHASING_WORDING } from '@portal/domain';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';

export async function readChasingWording(db: Database, firmId: string): Promise<ChasingWording> {
  const row = await db
    .selectFrom('chasingWordings')
    .select('wording')
    .where('firmId', '=', firmId)
    .executeTakeFirst();
  return row ? JSON.parse(row.wording) : USUAL_CHASING_WORDING;
}

export async function saveChasingWording(tx: Tx, firmId: string, chosen: ChasingWording): Promise<void> {
  const wording = JSON.stringify(chosen);
  await tx.db
    .insertInto('chasingWordings')
    .values({ firmId, wording })
    .onConflict((conflict) => conflict.column('firmId').doUpdateSet({ wording }))
    .execute();
  await audit(tx, { action: 'firm.chasing_wording_changed', firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'firm' }, staffOf: firmId });
}
