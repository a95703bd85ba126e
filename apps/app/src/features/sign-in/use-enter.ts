import type { SignedIn } from '@portal/contract';
import { router } from 'expo-router';
import { useSession } from '@/state/store';
import { takeDestination } from './destination';

/** Starts the session that a one-time link gave, and goes on to the screen that had been asked for. */
export function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const session = useSession();
  return async (signedIn) => {
    const destination = takeDestination();
    await session.begin(signedIn);
    router.replace(destination);
  };
}
