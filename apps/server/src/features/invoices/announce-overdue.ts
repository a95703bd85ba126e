import { addDays } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import { IS_OWED } from './list-invoices';

/** Overdue is judged at each read and never stored, so all that midnight needs is for open screens to look again. */
export async function announceOverdue(deps: Dependencies): Promise<void> {
  await transact(deps, null, async (tx) => {
    const rows = await tx.db
      .selectFrom('invoices')
      .leftJoin('entityClients', 'entityClients.entityId', 'invoices.entityId')
      .select(['firmId', 'userId'])
      .distinct()
      .where(IS_OWED)
      .where('dueDate', '=', addDays(tx.today, -1))
      .execute();
    for (const firmId of new Set(rows.map((row) => row.firmId))) {
      const userIds = rows.flatMap((row) => (row.firmId === firmId && row.userId ? [row.userId] : []));
      tx.notices.push({ event: { topic: 'invoices' }, staffOf: firmId, userIds });
    }
  });
}
