import type { Document, DocumentFilters, Page } from '@portal/contract';
import { useMemo } from 'react';
import { type List, type Read, useList, useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';

/** The documents in every list that the device has saved, newest first, while the portal cannot be reached. */
function useSavedDocuments(isNeeded: boolean): Document[] | undefined {
  const replies = useAppSelector((state) => (isNeeded ? state.saved.replies : undefined));
  return useMemo(() => {
    const lists = Object.entries(replies ?? {}).filter(([path]) => /\/documents(\?|$)/.test(path));
    const byId = new Map(
      lists.flatMap(([, { data }]) => (data as Page<Document>).items).map((item) => [item.id, item]),
    );
    return replies && [...byId.values()].sort((one, other) => other.createdAt.localeCompare(one.createdAt));
  }, [replies]);
}

function isCutOff(read: Read<unknown>): boolean {
  return read.data === undefined && read.error?.code === 'unreachable';
}

function matches(
  document: Document,
  { taxYear, category, obligationId, search = '' }: DocumentFilters,
): boolean {
  return (
    (!taxYear || document.taxYear === taxYear) &&
    (!category || document.category === category) &&
    (!obligationId || document.obligationIds.includes(obligationId)) &&
    search
      .toLowerCase()
      .split(' ')
      .every((word) => document.title.toLowerCase().includes(word))
  );
}

/** An entity's documents. Offline, a filter that was never fetched is applied to those that the device has. */
export function useDocuments(entityId: string, query: DocumentFilters & { limit?: number }): List<Document> {
  const list = useList('listDocuments', { params: { entityId }, query });
  const saved = useSavedDocuments(isCutOff(list))?.filter((document) => document.entityId === entityId);
  return saved?.length ? { ...list, data: saved.filter((document) => matches(document, query)) } : list;
}

export function useDocument(documentId: string): Read<Document> {
  const read = useRead('getDocument', { params: { documentId } });
  const saved = useSavedDocuments(isCutOff(read))?.find(({ id }) => id === documentId);
  return saved ? { ...read, data: saved } : read;
}
