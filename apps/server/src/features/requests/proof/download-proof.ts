import { fileNameFor, isItemMissing } from '@portal/domain';
import { audit } from '../../../core/audit';
import type { Dependencies } from '../../../core/dependencies';
import { type Tx, transact } from '../../../core/transaction';
import type { Download } from '../../../http/download';
import type { Sealer } from '../../letters/sealing/sealer';
import type { Person } from '../rows';
import type { ProofFacts } from './draw-proof';
import { chasingHistory, requireChasedObligation } from './history';

async function gatherFacts(tx: Tx, firmId: string, obligationId: string): Promise<ProofFacts> {
  const obligation = await requireChasedObligation(tx.db, firmId, obligationId);
  const items = await tx.db
    .selectFrom('requests')
    .innerJoin('requestItems', 'requestItems.requestId', 'requests.id')
    .select(['label', 'state'])
    .where('obligationId', '=', obligationId)
    .where('withdrawnAt', 'is', null)
    .orderBy('position')
    .execute();
  await audit(tx, {
    action: 'obligation.proof_made',
    firmId,
    subjectId: obligationId,
    relatedId: obligation.entityId,
  });
  return {
    obligation,
    history: await chasingHistory(tx, obligation),
    missing: items.filter(({ state }) => isItemMissing(state)).map(({ label }) => label),
  };
}

export async function downloadProof(
  deps: Dependencies,
  sealer: Sealer,
  { userId, firmId }: Person,
  obligationId: string,
): Promise<Download> {
  const facts = await transact(deps, userId, (tx) => gatherFacts(tx, firmId, obligationId));
  const { drawProof } = await import('./draw-proof');
  const bytes = await sealer.sealOwn(firmId, (firm, now) => drawProof(facts, firm, now));
  const { entityName, periodLabel } = facts.obligation;
  const mime = 'application/pdf';
  return {
    mime,
    fileName: fileNameFor(`Proof of chasing, ${entityName}, ${periodLabel}`, mime),
    bytes: Buffer.from(bytes),
  };
}
