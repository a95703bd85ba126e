import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { api, tagsShown } from './api';
import type { AppState } from './reducer';
import { useAppDispatch, useAppSelector } from './store';
import type { ApiError, Call } from './transport';

export const RETRY_AFTER_MS = 3000;

function missedReads(state: AppState): Call[] {
  return Object.values(state.api.queries).flatMap((query) => {
    const isMissed = query?.status === 'rejected' && (query.error as ApiError).code === 'unreachable';
    return isMissed && query.endpointName !== 'thumbnail' ? [query.originalArgs as Call] : [];
  });
}

/**
 * Asks again for a read that got no answer while others did, as when one of several servers dies under it.
 * The app is then not offline and its socket may never close, so nothing else would.
 */
export function useRetryOfMissedReads(): void {
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const hasMissed = useAppSelector((state) => state.session.isReachable && missedReads(state).length > 0);
  useEffect(() => {
    if (!hasMissed) return;
    const retry = (): unknown =>
      dispatch(api.util.invalidateTags(missedReads(store.getState()).flatMap(tagsShown)));
    const timer = setTimeout(retry, RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [hasMissed, store, dispatch]);
}
