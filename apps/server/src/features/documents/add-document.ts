import { randomUUID } from 'node:crypto';
import type { NewDocument } from '@portal/contract';
import type { Files } from '../../core/files';
import type { Tx } from '../../core/transaction';
import type { DocumentRow, Person } from './rows';
import { describeDocument } from './save-document';
import { keepContent, stageContent } from './upload-content';

/** Both steps of an upload at once, for a small file that is already in hand. */
export async function addDocument(
  tx: Tx,
  files: Files,
  owner: Person,
  { bytes, ...details }: NewDocument & { bytes: Uint8Array },
): Promise<DocumentRow> {
  const row = await describeDocument(tx, owner, randomUUID(), details);
  const content = await stageContent(files, row, [bytes]);
  return keepContent(tx, owner.firmId, row, content).finally(content.file.discard);
}
