import type { MyIdCheck, Onboarding } from '@portal/contract';
import { areIdSlotsOpen, ID_SLOTS, type IdSlot, uploadStepState } from '@portal/domain';
import type { Caller } from '../../core/access';
import { notFound } from '../../core/errors';
import type { Database } from '../../db/schema';
import type { DocumentRow } from '../documents';
import { letterStepFor } from '../letters';
import {
  documentsOfRound,
  inSlots,
  latestRound,
  type Reader,
  type RoundRow,
  reasonOf,
  statusOf,
} from './rounds';

async function personalEntityId(db: Database, userId: string): Promise<string> {
  const personal = db.selectFrom('entities').select('id').where('ownerId', '=', userId);
  return (await personal.executeTakeFirstOrThrow(notFound)).id;
}

/** An open slot holds the newest document of its category that has reached Personal since the last round. */
async function documentsInOpenSlots(
  db: Database,
  entityId: string,
  latest: RoundRow | undefined,
): Promise<DocumentRow[]> {
  const rows = await db
    .selectFrom('documents')
    .selectAll()
    .where('entityId', '=', entityId)
    .where('state', '=', 'done')
    .where('sequence', '>', latest?.lastDocumentSequence ?? 0)
    .where('category', 'in', ID_SLOTS)
    .where('isFirmOnly', '=', 0)
    .orderBy('sequence', 'desc')
    .execute();
  return ID_SLOTS.flatMap((slot) => rows.find(({ category }) => category === slot) ?? []);
}

export async function getMyIdCheck(reader: Reader, userId: string): Promise<MyIdCheck> {
  const { db } = reader;
  const entityId = await personalEntityId(db, userId);
  const latest = await latestRound(db, userId);
  const status = statusOf(latest);
  const sent = await inSlots(db, latest ? await documentsOfRound(db, latest) : []);
  const slots = areIdSlotsOpen(status)
    ? await inSlots(db, await documentsInOpenSlots(db, entityId, latest))
    : sent;
  return {
    id: latest?.id ?? null,
    userId,
    entityId,
    status,
    idDocId: slots.id?.id ?? null,
    addressDocId: slots.address?.id ?? null,
    reason: latest ? reasonOf(reader, latest) : null,
    reviewedBy: latest?.reviewedBy ?? null,
    submittedAt: latest?.submittedAt ?? null,
    checkedOn: latest?.checkedOn ?? null,
    isRenewal: latest?.status === 'not_started',
    slots,
    rejected: status === 'rejected' ? sent : null,
  };
}

export async function getOnboarding(db: Database, caller: Caller): Promise<Onboarding> {
  const latest = await latestRound(db, caller.userId);
  const idStatus = statusOf(latest);
  const added = areIdSlotsOpen(idStatus)
    ? await documentsInOpenSlots(db, await personalEntityId(db, caller.userId), latest)
    : [];
  const stepFor = (slot: IdSlot): Onboarding[IdSlot] =>
    uploadStepState(
      idStatus,
      added.some(({ category }) => category === slot),
    );
  const { state, letterId } = await letterStepFor(db, caller);
  return { letter: { state, letterId }, id: stepFor('id'), address: stepFor('address'), idStatus };
}
