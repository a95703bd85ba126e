import type { Obligation } from '@portal/contract';
import { taskName } from '@portal/domain';
import type { Wording } from '@/state/outbox/use-change';

/** The words for a change to an obligation. */
export function about(obligation: Obligation, act: string, done: string): Wording {
  return { entityId: obligation.entityId, label: `${act}: ${taskName(obligation)}`, done };
}
