import { CATEGORY_NAMES, type IdSlot, idSubmissionProblem } from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import { addToInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import { type DocumentRow, holdDocument, type Person, requireDocument } from '../documents';
import { latestRound, type RoundRow, recordRound, saveNextRound } from './rounds';

interface Submission {
  idDocId: string;
  addressDocId: string;
}

const FIELDS = { id: 'idDocId', address: 'addressDocId' } as const;

/** The only ID that a client can reach is in their own Personal, so the category settles whose it is. */
async function requireForSlot(
  tx: Tx,
  client: Person,
  submission: Submission,
  slot: IdSlot,
  latest: RoundRow | undefined,
): Promise<DocumentRow> {
  const field = FIELDS[slot];
  const row = await requireDocument(tx.db, client, submission[field]);
  if (row.category !== slot) throw fieldError(field, `Choose a document filed as “${CATEGORY_NAMES[slot]}”.`);
  if (row.state !== 'done') throw fieldError(field, `“${row.title}” has not finished uploading.`, 'conflict');
  if (latest && row.sequence <= latest.lastDocumentSequence && row.id !== latest[field]) {
    throw fieldError(field, `“${row.title}” is from before your last check. Add a fresh copy.`, 'conflict');
  }
  return row;
}

export async function submitRound(tx: Tx, client: Person, submission: Submission): Promise<RoundRow> {
  const { idDocId, addressDocId } = submission;
  const latest = await latestRound(tx.db, client.userId);
  const isSameAgain = latest?.idDocId === idDocId && latest.addressDocId === addressDocId;
  if (latest?.status === 'approved') {
    throw new ApiError('conflict', 'Your ID is already approved, so it cannot be changed.');
  }
  if (latest?.status === 'submitted') {
    if (isSameAgain) return latest;
    throw new ApiError('conflict', 'Your firm is already checking the documents that you submitted.');
  }
  if (isSameAgain) {
    throw new ApiError('conflict', 'These are the two documents that were rejected. Replace at least one.');
  }
  if (idDocId === addressDocId) {
    throw fieldError('addressDocId', 'Your photo ID and proof of address must be two different documents.');
  }

  const id = await requireForSlot(tx, client, submission, 'id', latest);
  const address = await requireForSlot(tx, client, submission, 'address', latest);
  const problem = idSubmissionProblem({ id, address });
  if (problem) throw new ApiError('invalid_input', problem);

  const submittedAt = tx.now.toISOString();
  const round = await saveNextRound(tx, client, latest, {
    status: 'submitted',
    idDocId,
    addressDocId,
    submittedAt,
  });
  for (const row of [id, address]) await holdDocument(tx, client.firmId, row, round.id);
  await recordRound(tx, round, 'id_check.submitted');
  await addToInbox(tx, {
    kind: 'idCheck',
    entityId: id.entityId,
    subjectId: round.id,
    fromId: client.userId,
  });
  await notify(tx, { staffForClient: client.userId }, { type: 'idSubmitted', roundId: round.id });
  return round;
}
