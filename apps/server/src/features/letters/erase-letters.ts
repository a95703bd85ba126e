import type { Tx } from '../../core/transaction';
import { removeFiles } from '../documents';

/** With their signatures and signed copies. The originals are documents, and are erased as such. */
export async function eraseLetters(tx: Tx, entityId: string): Promise<void> {
  const ids = tx.db.selectFrom('letters').select('id').where('entityId', '=', entityId);
  const copies = await tx.db
    .deleteFrom('signedCopies')
    .where('letterId', 'in', ids)
    .returning('storageKey')
    .execute();
  await tx.db.deleteFrom('letterSigners').where('letterId', 'in', ids).execute();
  await tx.db.deleteFrom('letters').where('entityId', '=', entityId).execute();
  await removeFiles(
    tx,
    copies.map((copy) => copy.storageKey),
  );
}
