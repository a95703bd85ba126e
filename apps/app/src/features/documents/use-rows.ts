import type { Document, NewDocument } from '@portal/contract';
import { useMemo } from 'react';
import { isUpload, type UploadEntry } from '@/state/outbox/entry';
import type { List } from '@/state/requests';
import { useAppSelector } from '@/state/store';

export type DocumentOrUpload = Document | UploadEntry;

export function isUnsent(row: DocumentOrUpload): row is UploadEntry {
  return 'recordId' in row;
}

/** A list of documents with the uploads that belong in it on top. They show even when the list cannot load. */
export function useWithUploads(
  list: List<Document>,
  where: Partial<Pick<NewDocument, 'entityId' | 'obligationId' | 'category'>>,
): List<DocumentOrUpload> {
  const entries = useAppSelector((state) => state.outbox.entries);
  const { entityId, obligationId, category } = where;
  const data = useMemo(() => {
    const uploads = entries.filter(isUpload).filter(({ id, input: { body } }) => {
      const belongs =
        body.entityId === entityId &&
        body.obligationId === (obligationId ?? body.obligationId) &&
        body.category === (category ?? body.category);
      return belongs && !list.data?.some((document) => document.id === id);
    });
    return uploads.length > 0 ? [...uploads.reverse(), ...(list.data ?? [])] : list.data;
  }, [entries, list.data, entityId, obligationId, category]);
  return { ...list, data };
}
