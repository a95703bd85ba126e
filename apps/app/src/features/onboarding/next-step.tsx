import type { ReactNode } from 'react';
import { useList, useRead } from '@/state/requests';
import { Prompt } from '@/ui/prompt';
import { nextStepOf, stepsOf } from './steps';

/** For the screen of a step that is finished: leads straight on to the next, if there is one to do. */
export function NextStep({ afterHref }: { afterHref: string }): ReactNode {
  const onboarding = useRead('getOnboarding', {}).data;
  const letters = useList('listWaitingLetters', { query: {} }).data;
  // The checklist may be a moment behind the screen that asks.
  const next = onboarding && nextStepOf(stepsOf(onboarding).filter(({ href }) => href !== afterHref));
  if (!next) return null;
  // Straight after one letter, another company's would look like the same one again.
  const letter = next.id === 'letter' && letters?.find(({ id }) => id === onboarding.letter.letterId);
  const label = letter ? `Next: Sign for ${letter.entityName}` : `Next: ${next.title}`;
  return <Prompt tone="accent" icon={next.icon} label={label} href={next.href} />;
}
