import type { RequestItemState } from '@portal/domain';
import { useState } from 'react';

/**
 * Sorts items by state, but never moves one down while the screen is open. Otherwise finishing an item would slide
 * the next one's button under the finger.
 */
export function useSteadyOrder<Item extends { id: string; state: RequestItemState }>(
  items: readonly Item[],
  states: readonly RequestItemState[],
): Item[] {
  const [ranks] = useState(() => new Map<string, number>());
  const rankOf = ({ id }: Item): number => ranks.get(id) ?? states.length;
  for (const item of items) ranks.set(item.id, Math.min(rankOf(item), states.indexOf(item.state)));
  return [...items].sort((one, other) => rankOf(one) - rankOf(other));
}
