import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, messageOf } from '../../core/errors';
import { contentPlace, findDocument } from '../documents';

interface Sent {
  documentId: string | null;
  docHash: string | null;
}

/** Hands the stored PDF to `consume`, and throws `file_changed` unless every byte is as it was sent. */
async function readChecked<Result>(
  { db, files, log }: Dependencies,
  { documentId, docHash }: Sent,
  consume: (bytes: Readable) => Promise<Result>,
): Promise<Result> {
  const document = await findDocument(db, documentId ?? '');
  try {
    if (!document) throw new Error('there is no such document');
    const hash = createHash('sha256');
    const bytes = await files.open(contentPlace(document), document.contentChecksum);
    const result = await consume(bytes.on('data', (chunk: Buffer) => hash.update(chunk)));
    if (hash.digest('hex') !== docHash) throw new Error('its SHA-256 is not the one that was recorded');
    return result;
  } catch (error) {
    log.warn(`Document ${documentId} cannot be signed: ${messageOf(error)}`);
    throw new ApiError(
      'file_changed',
      'The stored file has changed or cannot be read, so it cannot be signed. The firm needs to send it again.',
    );
  }
}

export function readOriginal(deps: Dependencies, sent: Sent): Promise<Buffer> {
  return readChecked(deps, sent, buffer);
}

export function requireUnchanged(deps: Dependencies, sent: Sent): Promise<void> {
  return readChecked(deps, sent, finished);
}
