import { OPEN_STAGES, type OpenStage } from '@portal/domain';
import { auditAll } from '../../core/audit';
import type { Tx } from '../../core/transaction';

/**
 * Moves open obligations to a stage, and gives how many moved. Those that are filed, deleted or not at one of the
 * stages in `from` stay as they are. The version stays too, so nobody's open edit goes stale.
 */
export async function setStage(
  tx: Tx,
  firmId: string,
  obligationIds: readonly string[],
  stage: OpenStage,
  from: readonly OpenStage[] = OPEN_STAGES,
): Promise<number> {
  if (obligationIds.length === 0) return 0;
  const moved = await tx.db
    .updateTable('obligations')
    .set({ stage })
    .where('id', 'in', obligationIds)
    .where('doneOn', 'is', null)
    .where('deletedAt', 'is', null)
    .where('stage', 'in', from)
    .where('stage', '<>', stage)
    .returning(['id', 'entityId'])
    .execute();
  await auditAll(
    tx,
    moved.map(({ id, entityId }) => ({
      action: `obligation.${stage}`,
      firmId,
      subjectId: id,
      relatedId: entityId,
    })),
  );
  for (const entityId of new Set(moved.map((row) => row.entityId))) {
    tx.notices.push({ event: { topic: 'obligations', entityId }, staffOf: firmId });
  }
  return moved.length;
}
