import { auditAll } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import { eraseObligations } from '../obligations';
import type { EntityRow } from './rows';

/** For undoing an import: only for entities that no other record names. */
export async function removeEntities(tx: Tx, entities: readonly EntityRow[]): Promise<void> {
  const ids = entities.map(({ id }) => id);
  if (ids.length === 0) return;
  await eraseObligations(tx, ...ids);
  await tx.db.deleteFrom('entityClients').where('entityId', 'in', ids).execute();
  await tx.db.deleteFrom('entities').where('id', 'in', ids).execute();
  await auditAll(
    tx,
    entities.map(({ id, firmId }) => ({ action: 'entity.removed', firmId, subjectId: id })),
  );
}

/** Unlike an admin's unlinking, this says that the links should never have been made. */
export async function removeLinks(
  tx: Tx,
  { id, firmId }: EntityRow,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await tx.db.deleteFrom('entityClients').where('entityId', '=', id).where('userId', 'in', userIds).execute();
  await auditAll(
    tx,
    userIds.map((relatedId) => ({ action: 'entity.link_undone', firmId, subjectId: id, relatedId })),
  );
}
