import { useSyncExternalStore } from 'react';
import type { Watched } from './watched';

export function useWatched<State extends object>({ subscribe, get }: Watched<State>): State {
  return useSyncExternalStore(subscribe, get);
}
