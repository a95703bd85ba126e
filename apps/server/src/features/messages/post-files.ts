import { fileNameFor } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import type { Bytes } from '../../core/files';
import { transact } from '../../core/transaction';
import type { Download } from '../../http/download';
import { type Person, requireSize, stageContent } from '../documents';
import { contentOf, type PostRow, requirePost } from './rows';
import { insertPost, type PostPlace, requireOpening } from './send-post';

/** The file belongs to its post alone. It is no document, so no shelf or ZIP of the entity has it. */
export async function sendFile(
  deps: Dependencies,
  author: Person,
  place: PostPlace,
  { name, bytes, declaredBytes }: { name: string; bytes: Bytes; declaredBytes: number | null },
): Promise<PostRow> {
  const { thread } = await requireOpening(deps.db, author, place);
  if (declaredBytes !== null) requireSize(declaredBytes);
  const storageKey = [thread.firmId, thread.entityId, 'messages', place.postId].join('/');
  const { file, facts } = await stageContent(deps.files, { id: place.postId, storageKey }, bytes);
  const { mime, sizeBytes } = facts;
  try {
    // The upload may have taken minutes, so access is checked again.
    return await transact(deps, author.userId, async (tx) => {
      const opening = await requireOpening(tx.db, author, place);
      if (opening.earlier) return opening.earlier;
      await file.publish();
      const content = { text: '', file: { name: fileNameFor(name, mime), mime, sizeBytes } };
      return insertPost(tx, author, opening, place, content, { storageKey, checksum: file.checksum });
    });
  } finally {
    await file.discard();
  }
}

export async function downloadFile(
  { db, keys, files }: Dependencies,
  person: Person,
  place: Omit<PostPlace, 'isNote'>,
): Promise<Download> {
  const { post } = await requirePost(db, person, place);
  const file = contentOf(keys, post)?.file;
  if (!file || !post.storageKey) throw notFound();
  const bytes = await files.open({ storageKey: post.storageKey, recordId: post.id }, post.checksum);
  return { mime: file.mime, fileName: file.name, sizeBytes: file.sizeBytes, bytes };
}
