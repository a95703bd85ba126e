import { useDeferredValue } from 'react';

/** The items that can be in view at first, and the rest once that frame is painted, without holding up a tap. */
export function useFirstThenAll<Item>(items: readonly Item[], firstCount: number): readonly Item[] {
  const isAllShown = useDeferredValue(true, items.length <= firstCount);
  return isAllShown ? items : items.slice(0, firstCount);
}
