import { useSyncExternalStore } from 'react';

let isOutOfDate = false;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The server has refused this release of the app. That holds until the app is started again. */
export function noteOutOfDate(): void {
  isOutOfDate = true;
  for (const listener of listeners) listener();
}

export function useIsOutOfDate(): boolean {
  return useSyncExternalStore(subscribe, () => isOutOfDate);
}
