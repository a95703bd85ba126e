import { addMonths } from '@portal/domain';
import { transact } from '../../../core/transaction';
import type { TestPortal } from '../../../testing';
import { endEngagement } from '../engagement';

/** Ends an engagement exactly five years before the portal's today. */
export function endLongAgo(portal: TestPortal, entityId: string): Promise<void> {
  return transact(portal.deps, null, async (tx) => {
    const entities = tx.db.selectFrom('entities').selectAll();
    const entity = await entities.where('id', '=', entityId).executeTakeFirstOrThrow();
    await endEngagement({ ...tx, today: addMonths(tx.today, -60) }, entity);
  });
}
