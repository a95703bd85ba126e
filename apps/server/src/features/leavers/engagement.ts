import { requirePerson } from '../../core/access';
import { ApiError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { type EntityRow, setEndedOn } from '../entities';
import { stopRepeatingInvoices } from '../invoices';
import { resumeObligations, stopObligations } from '../obligations';

/** Repeating it leaves the retention clock as it was. */
export async function endEngagement(tx: Tx, entity: EntityRow): Promise<void> {
  if (entity.endedOn) return;
  await setEndedOn(tx, entity, tx.today);
  await stopObligations(tx, entity);
  await stopRepeatingInvoices(tx, entity.id);
}

/** A person has only the one Personal entity, so while they have an account it can start again, empty. */
export async function resumeEngagement(tx: Tx, entity: EntityRow): Promise<void> {
  if (!entity.endedOn) return;
  if (entity.erasedOn) {
    const owner = entity.ownerId && (await requirePerson(tx.db, entity.firmId, entity.ownerId));
    if (!owner || owner.deletedAt) {
      throw new ApiError('conflict', 'These records have been deleted. Add the client afresh.');
    }
    await tx.db.deleteFrom('unfinishedErasures').where('entityId', '=', entity.id).execute();
  }
  await resumeObligations(tx, await setEndedOn(tx, entity, null));
}
