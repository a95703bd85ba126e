import { createHash } from 'node:crypto';
import {
  type AcceptedMime,
  FILE_HEAD_BYTES,
  MAX_FILE_BYTES,
  sizeProblem,
  typeOfContent,
  typeProblem,
} from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notFound } from '../../core/errors';
import type { Bytes, Files, SealedFile } from '../../core/files';
import { type Tx, transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import {
  contentPlace,
  type DocumentRow,
  type Person,
  recordChange,
  requireDocument,
  updateRow,
} from './rows';
import { tellOfUpload } from './tell';

export interface StagedContent {
  file: SealedFile;
  storageKey: string;
  facts: { mime: AcceptedMime; sizeBytes: number; sha256: string };
}

export function requireSize(sizeBytes: number): void {
  const problem = sizeProblem(sizeBytes);
  if (problem) throw new ApiError(sizeBytes === 0 ? 'invalid_input' : 'too_large', problem);
}

function requireType(head: Uint8Array): AcceptedMime {
  const type = typeOfContent(head);
  if (type === null || type === 'image/heic') throw new ApiError('unsupported_file', typeProblem(type));
  return type;
}

/** Encrypts the bytes into storage as they come, and stops at the first sign that they will not do. */
export async function stageContent(
  files: Files,
  row: Pick<DocumentRow, 'id' | 'storageKey'>,
  bytes: Bytes,
): Promise<StagedContent> {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* checked(): AsyncIterable<Uint8Array> {
    for await (const chunk of bytes) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_FILE_BYTES)
        throw new ApiError('too_large', 'This file is over 20 MB, the most we can take.');
      if (head.length < FILE_HEAD_BYTES) {
        head = Buffer.concat([head, chunk.subarray(0, FILE_HEAD_BYTES)]);
        if (head.length >= FILE_HEAD_BYTES) requireType(head);
      }
      hash.update(chunk);
      yield chunk;
    }
    requireSize(sizeBytes);
    requireType(head);
  }

  const file = await files.stage(contentPlace(row), checked());
  const facts = { mime: requireType(head), sizeBytes, sha256: hash.digest('hex') };
  return { file, storageKey: row.storageKey, facts };
}

/** The rename is part of the transaction, so of two uploads at once only one file is ever published. */
export async function keepContent(
  tx: Tx,
  firmId: string,
  row: DocumentRow,
  { file, storageKey, facts }: StagedContent,
): Promise<DocumentRow> {
  if (row.state === 'done') {
    if (row.sha256 === facts.sha256) return row;
    throw new ApiError(
      'conflict',
      'This document already has a different file. Upload that one as a new document.',
    );
  }
  // The sweep forgot it meanwhile, and it was described again.
  if (row.storageKey !== storageKey) throw notFound();
  if (row.category === 'report' && facts.mime !== 'application/pdf') {
    throw new ApiError('unsupported_file', 'A report must be a PDF, and this is a picture.');
  }
  await file.publish();
  const done = await updateRow(tx, row, { ...facts, state: 'done', contentChecksum: file.checksum });
  await recordChange(tx, firmId, done, 'document.added');
  return done;
}

async function requireOwn(db: Database, person: Person, id: string): Promise<DocumentRow> {
  const row = await requireDocument(db, person, id);
  if (row.ownerId !== person.userId) throw notFound();
  return row;
}

export async function uploadContent(
  deps: Dependencies,
  person: Person,
  id: string,
  { bytes, declaredBytes }: { bytes: Bytes; declaredBytes: number | null },
  onArrival: (tx: Tx, row: DocumentRow) => Promise<void>,
): Promise<DocumentRow> {
  const row = await requireOwn(deps.db, person, id);
  if (declaredBytes !== null) requireSize(declaredBytes);
  const content = await stageContent(deps.files, row, bytes);
  try {
    // The upload may have taken minutes, so access is checked again.
    return await transact(deps, person.userId, async (tx) => {
      const before = await requireOwn(tx.db, person, id);
      const after = await keepContent(tx, person.firmId, before, content);
      await tellOfUpload(tx, person, before, after);
      if (before.state !== 'done') await onArrival(tx, after);
      return after;
    });
  } finally {
    await content.file.discard();
  }
}
