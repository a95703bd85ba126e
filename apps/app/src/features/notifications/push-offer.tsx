import type { ReactNode } from 'react';
import { Prompt } from '@/ui/prompt';
import { askForPush, hasAskedForPush, usePushPermission } from './use-push-permission';

/** The system's question comes only once, so it waits until this is tapped. After that it is left to Settings. */
export function PushOffer({ label }: { label: string }): ReactNode {
  const { permission } = usePushPermission();
  if (permission !== 'askable' || hasAskedForPush()) return null;
  return <Prompt icon="bell" tone="accent" label={label} onPress={askForPush} />;
}
