import type { InputOf, Thread } from '@portal/contract';
import { useMemo } from 'react';
import { type List, useList } from '@/state/requests';
import { useUnsentThreads } from './unsent';

/** The threads that match, led by any that wait to be sent. */
export function useThreads(query: InputOf<'listThreads'>['query']): List<Thread> {
  const list = useList('listThreads', { query });
  const unsent = useUnsentThreads();
  const { entityId, obligationId } = query;
  const data = useMemo(() => {
    const waiting = unsent.filter(
      (thread) =>
        (!entityId || thread.entityId === entityId) &&
        (!obligationId || thread.obligationId === obligationId) &&
        !list.data?.some(({ id }) => id === thread.id),
    );
    return waiting.length > 0 ? [...waiting, ...(list.data ?? [])] : list.data;
  }, [list.data, unsent, entityId, obligationId]);
  return { ...list, data };
}
