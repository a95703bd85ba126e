import type { SignedIn } from '@portal/contract';
import { router } from 'expo-router';
import { useSession } from '@/state/store';

/** Starts the session that a one-time link gave, and leaves the link's screen behind. */
export function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const session = useSession();
  return async (signedIn) => {
    await session.begin(signedIn);
    router.replace('/');
  };
}
