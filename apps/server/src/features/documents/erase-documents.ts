import { DOCUMENT_CATEGORIES, isIdentityCategory } from '@portal/domain';
import type { Tx } from '../../core/transaction';
import { removeFiles } from './remove-document';
import { contentPlace, thumbnailPlace } from './rows';

/** Removes rows and files, held or not. The letters or rounds of ID that name them must have gone first. */
export async function eraseDocuments(tx: Tx, entityId: string, which: 'identity' | 'others'): Promise<void> {
  const categories = DOCUMENT_CATEGORIES.filter(
    (name) => isIdentityCategory(name) === (which === 'identity'),
  );
  const ids = tx.db
    .selectFrom('documents')
    .select('id')
    .where('entityId', '=', entityId)
    .where('category', 'in', categories);
  await tx.db.deleteFrom('attachments').where('entityId', '=', entityId).execute();
  await tx.db.deleteFrom('documentHolds').where('documentId', 'in', ids).execute();
  const rows = await tx.db.deleteFrom('documents').where('id', 'in', ids).returningAll().execute();
  await removeFiles(
    tx,
    rows.flatMap((row) => [contentPlace(row).storageKey, thumbnailPlace(row).storageKey]),
  );
}
