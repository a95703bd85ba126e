import type { NewDocument } from '@portal/contract';
import { useEffect, useRef } from 'react';
import { randomUuid } from '@/platform/random';
import { useSession } from '@/state/store';
import type { ApiError } from '@/state/transport';
import type { ReadyFile } from '../capture/prepare-file';

type FileAndUse = <Used>(
  file: ReadyFile,
  details: NewDocument,
  use: (documentId: string) => Promise<Used>,
) => Promise<Used>;

/**
 * Files a document for a step that needs it now, so not through the outbox. Trying again after a lost reply
 * uses the same document. If the step is refused or given up, the document is taken away again.
 */
export function useFiledAtOnce(): FileAndUse {
  const session = useSession();
  const unused = useRef(new Map<ReadyFile, string>()).current;

  // One that a lost reply did put to use is held as evidence, so the server keeps it.
  const removeUnused = useRef(() => {
    for (const documentId of unused.values()) session.call('removeDocument', { params: { documentId } });
    unused.clear();
  }).current;
  useEffect(() => removeUnused, [removeUnused]);

  async function upload(documentId: string, file: ReadyFile, body: NewDocument): Promise<void> {
    const params = { documentId };
    const described = await session.call('createDocument', { params, body });
    if (described.error) throw described.error;
    if (described.data.uploadState === 'done') return;
    const watch = { onProgress() {}, signal: new AbortController().signal };
    const { error } = await session.call('uploadContent', { params }, { upload: { ...file, ...watch } });
    if (error) throw error;
  }

  return async (file, details, use) => {
    const documentId = unused.get(file) ?? randomUuid();
    unused.set(file, documentId);
    try {
      await upload(documentId, file, details);
      const used = await use(documentId);
      unused.delete(file);
      return used;
    } catch (error) {
      if ((error as ApiError).code !== 'unreachable') removeUnused();
      throw error;
    }
  };
}
