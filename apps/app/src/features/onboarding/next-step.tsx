import type { ReactNode } from 'react';
import { useRead } from '@/state/requests';
import { Prompt } from '@/ui/prompt';
import { nextStepOf, stepsOf } from './steps';

/** For the screen of a step that is finished: leads straight on to the next, if there is one to do. */
export function NextStep({ afterHref }: { afterHref: string }): ReactNode {
  const onboarding = useRead('getOnboarding', {}).data;
  // The checklist may be a moment behind the screen that asks.
  const next = onboarding && nextStepOf(stepsOf(onboarding).filter(({ href }) => href !== afterHref));
  return next && <Prompt tone="accent" icon={next.icon} label={`Next: ${next.title}`} href={next.href} />;
}
