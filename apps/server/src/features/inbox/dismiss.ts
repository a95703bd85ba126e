import { INBOX_KINDS, mayDismissFromInbox } from '@portal/domain';
import { audit } from '../../core/audit';
import { announceInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';

/** An item that a colleague has just dealt with is passed over. */
export async function dismissItems(tx: Tx, firmId: string, ids: string[]): Promise<void> {
  const items = await tx.db
    .deleteFrom('inboxItems')
    .where('id', 'in', ids)
    .where('firmId', '=', firmId)
    .where('kind', 'in', INBOX_KINDS.filter(mayDismissFromInbox))
    .returning(['firmId', 'subjectId', 'entityId'])
    .execute();
  for (const { subjectId, entityId } of items) {
    await audit(tx, { action: 'inbox.item_dismissed', firmId, subjectId, relatedId: entityId });
  }
  announceInbox(tx, items);
}
