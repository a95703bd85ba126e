import { mayChangeDocument, mayRemoveDocument } from '@portal/domain';
import { DAY_MS, timestampAfter } from '../../core/clock';
import { ApiError } from '../../core/errors';
import { areFilesHeld } from '../../core/file-holds';
import { clearFromInbox } from '../../core/inbox';
import { enqueue, type JobKind, type NightlyTask } from '../../core/jobs';
import { type Tx, transact } from '../../core/transaction';
import { dropAttachments } from './attachments';
import { requireNotHeld } from './holds';
import {
  auditDocument,
  contentPlace,
  type DocumentRow,
  ownershipOf,
  type Person,
  recordChange,
  thumbnailPlace,
  updateRow,
} from './rows';

const WAIT_FOR_CONTENT_MS = 30 * DAY_MS;
const KEEP_TRYING_MS = 365 * DAY_MS;
const SWEEP_BATCH = 200;

export const removeFilesJob: JobKind<string[]> = {
  kind: 'removeFiles',
  mustWait: areFilesHeld,
  async run({ files }, storageKeys) {
    for (const key of storageKeys) await files.storage.remove(key);
  },
};

/** Once the transaction has committed. */
export async function removeFiles(tx: Tx, storageKeys: string[]): Promise<void> {
  if (storageKeys.length > 0) await enqueue(tx, removeFilesJob, storageKeys, KEEP_TRYING_MS);
}

/** The row stays as a tombstone with nothing personal in it, so that a late retry cannot bring it back. */
export async function removeDocument(tx: Tx, person: Person, row: DocumentRow): Promise<void> {
  if (!mayChangeDocument(person, ownershipOf(row))) {
    throw new ApiError('forbidden', 'You can remove only the documents that you uploaded.');
  }
  await requireNotHeld(tx.db, row, 'removed');
  if (!mayRemoveDocument(person, ownershipOf(row))) {
    throw new ApiError('conflict', 'Your accountant has already opened this. Ask them to remove it.');
  }
  await dropAttachments(tx, row);
  await updateRow(tx, row, {
    state: 'removed',
    title: '',
    searchText: '',
    sha256: null,
    contentChecksum: null,
    thumbnail: 'none',
    thumbnailChecksum: null,
  });
  await clearFromInbox(tx, [row.id]);
  await recordChange(tx, person.firmId, row, 'document.removed');
  const storageKeys = [contentPlace(row).storageKey, thumbnailPlace(row).storageKey];
  await removeFiles(tx, storageKeys);
}

/** These leave no tombstone, so a phone that has been away for longer can still start its upload again. */
async function forgetAbandoned(tx: Tx, removeFile: (key: string) => Promise<void>): Promise<number> {
  const rows = await tx.db
    .selectFrom('documents')
    .innerJoin('entities', 'entities.id', 'documents.entityId')
    .selectAll('documents')
    .select('entities.firmId')
    .where('thumbnail', '=', 'pending')
    .where('state', '=', 'queued')
    .where('documents.createdAt', '<', timestampAfter(tx.now, -WAIT_FOR_CONTENT_MS))
    .limit(SWEEP_BATCH)
    .execute();
  for (const row of rows) {
    // There is one only after a crash between rename and commit. A job could delete a later upload's.
    await removeFile(row.storageKey);
    await dropAttachments(tx, row);
    await tx.db.deleteFrom('documents').where('id', '=', row.id).execute();
    await auditDocument(tx, row.firmId, row, 'document.abandoned');
  }
  return rows.length;
}

export const sweepUploads: NightlyTask = async (deps) => {
  const { storage } = deps.files;
  await storage.sweep();
  let count: number;
  do count = await transact(deps, null, (tx) => forgetAbandoned(tx, (key) => storage.remove(key)));
  while (count === SWEEP_BATCH);
};
