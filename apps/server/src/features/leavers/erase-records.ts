import { AML_RETENTION_YEARS, addMonths, formatDate, retentionEndsOn } from '@portal/domain';
import { requirePerson } from '../../core/access';
import { forgetChasedAddress } from '../../core/chasing-log';
import { ApiError } from '../../core/errors';
import type { NightlyTask } from '../../core/jobs';
import { type Tx, transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { eraseBookings } from '../bookings';
import { eraseDocuments } from '../documents';
import { anonymiseEntity, type EntityRow, eraseEntity } from '../entities';
import { eraseIdChecks } from '../id-checks';
import { anonymiseInvoices, eraseRepeatingInvoices, mustKeepInvoices } from '../invoices';
import { eraseLetters } from '../letters';
import { eraseThreads } from '../messages';
import { eraseObligations } from '../obligations';
import { anonymisePerson } from '../people';
import { eraseRegisterChecks } from '../register';
import { eraseRequests } from '../requests';
import { closeAccount } from './delete-account';

/** True while the records of any entity of theirs are kept, and for five years after they were unlinked from one. */
async function mustKeepId({ db, today }: Tx, userId: string): Promise<boolean> {
  const entityIds = db
    .selectFrom('entityClients')
    .select('entityId')
    .where('userId', '=', userId)
    .union(db.selectFrom('formerClients').select('entityId').where('userId', '=', userId));
  const kept = db
    .selectFrom('entities')
    .select('id')
    .where('id', 'in', entityIds)
    .where('erasedOn', 'is', null);
  if (await kept.executeTakeFirst()) return true;
  const unlinking = await db
    .selectFrom('auditLog')
    .select('sequence')
    .where('relatedId', '=', userId)
    .where('action', '=', 'entity.unlinked')
    .where('at', '>=', addMonths(today, -AML_RETENTION_YEARS * 12))
    .executeTakeFirst();
  return unlinking !== undefined;
}

/** A business that they left long ago may still hold what they signed or uploaded. */
async function isNamedInRecords(db: Database, userId: string): Promise<boolean> {
  const found = await db
    .selectFrom('letterSigners')
    .select('userId')
    .where('userId', '=', userId)
    .unionAll(db.selectFrom('documents').select('ownerId as userId').where('ownerId', '=', userId))
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

/** Removes what an erasure had to leave, as far as today allows: ID and account, then invoices, then names. */
async function finishErasure(tx: Tx, entity: EntityRow): Promise<void> {
  const { id, firmId, ownerId } = entity;
  const owner = ownerId ? await requirePerson(tx.db, firmId, ownerId) : null;
  const unfinished = tx.db.selectFrom('unfinishedErasures').select('isIdKept').where('entityId', '=', id);
  const progress = await unfinished.executeTakeFirst();
  if (!progress) return;
  if (owner && progress.isIdKept) {
    if (await mustKeepId(tx, owner.id)) return;
    await eraseIdChecks(tx, { userId: owner.id, firmId }, id);
    if (!owner.deletedAt) await closeAccount(tx, owner);
    await tx.db.updateTable('unfinishedErasures').set({ isIdKept: 0 }).where('entityId', '=', id).execute();
  }
  if (await mustKeepInvoices(tx, id)) return;
  if (owner && (await isNamedInRecords(tx.db, owner.id))) return;
  await anonymiseInvoices(tx, id);
  await anonymiseEntity(tx, entity);
  if (owner) {
    await anonymisePerson(tx, owner);
    await forgetChasedAddress(tx, owner.id);
  }
  await tx.db.deleteFrom('unfinishedErasures').where('entityId', '=', id).execute();
}

function unfinishedEntities(db: Database): Promise<EntityRow[]> {
  const ids = db.selectFrom('unfinishedErasures').select('entityId');
  return db.selectFrom('entities').selectAll().where('id', 'in', ids).execute();
}

export async function eraseRecords(tx: Tx, entity: EntityRow): Promise<void> {
  const { id, endedOn, ownerId } = entity;
  if (entity.erasedOn) return;
  if (!endedOn) throw new ApiError('conflict', 'This engagement has not ended, so its records must be kept.');
  if (retentionEndsOn(endedOn) > tx.today) {
    throw new ApiError(
      'conflict',
      `These records must be kept until ${formatDate(retentionEndsOn(endedOn))}.`,
    );
  }
  const clients = await tx.db
    .selectFrom('entityClients')
    .select('userId')
    .where('entityId', '=', id)
    .union(tx.db.selectFrom('formerClients').select('userId').where('entityId', '=', id))
    .execute();

  await eraseThreads(tx, id);
  await eraseBookings(tx, id);
  await eraseLetters(tx, id);
  await eraseRequests(tx, id);
  await eraseDocuments(tx, id, 'others');
  await eraseObligations(tx, id);
  await eraseRepeatingInvoices(tx, id);
  await eraseRegisterChecks(tx, id);
  await eraseEntity(tx, entity);
  await tx.db
    .insertInto('unfinishedErasures')
    .values({ entityId: id, isIdKept: ownerId ? 1 : 0 })
    .execute();
  for (const topic of ['documents', 'letters', 'obligations', 'bookings', 'inbox'] as const) {
    tx.notices.push({ event: { topic, entityId: id }, staffOf: entity.firmId });
  }

  // This may have been the last business that kept a director's ID.
  for (const other of await unfinishedEntities(tx.db)) {
    const isConcerned = other.id === id || clients.some(({ userId }) => userId === other.ownerId);
    if (isConcerned) await finishErasure(tx, other);
  }
}

/** Touches only what an admin has already confirmed for deletion. */
export const finishErasures: NightlyTask = async (deps) => {
  for (const entity of await unfinishedEntities(deps.db)) {
    await transact(deps, null, (tx) => finishErasure(tx, entity));
  }
};
