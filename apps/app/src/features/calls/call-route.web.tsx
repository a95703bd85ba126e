import { lazy, type ReactNode, Suspense } from 'react';
import { Skeleton } from '@/ui/states';

const CallScreen = lazy(async () => ({ default: (await import('./call-screen')).CallScreen }));

/** The screen and the engine are a chunk of their own, which few visits need. */
export function CallRoute(): ReactNode {
  return (
    <Suspense fallback={<Skeleton />}>
      <CallScreen />
    </Suspense>
  );
}
