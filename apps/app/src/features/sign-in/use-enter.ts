import { type SignedIn, screenPath } from '@portal/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useSession } from '@/state/store';
import { takeDestination } from './destination';

/** Starts the session that a one-time link gave, and goes on to the screen that had been asked for. */
export function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const session = useSession();
  const next = screenPath.safeParse(useLocalSearchParams().next).data;
  return async (signedIn) => {
    const kept = takeDestination();
    await session.begin(signedIn);
    router.replace(next ?? kept);
  };
}
