export type Order<Item> = (one: Item, other: Item) => number;

/** Where a test that fails for the first items, and holds for all the rest, starts to hold. */
export function firstIndexWhere<Item>(sorted: readonly Item[], holds: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(sorted[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A new list, made without comparing the items that stay. No two items may tie in `order`. */
export function replaceSorted<Item>(
  sorted: readonly Item[],
  removed: readonly Item[],
  added: readonly Item[],
  order: Order<Item>,
): Item[] {
  const placeOf = (wanted: Item): number => firstIndexWhere(sorted, (item) => order(item, wanted) >= 0);
  const isRemoved = new Uint8Array(sorted.length);
  for (const item of removed) isRemoved[placeOf(item)] = 1;

  const result: Item[] = [];
  let next = 0;
  function keepUpTo(end: number): void {
    for (; next < end; next++) if (!isRemoved[next]) result.push(sorted[next] as Item);
  }
  for (const item of added.toSorted(order)) {
    keepUpTo(placeOf(item));
    result.push(item);
  }
  keepUpTo(sorted.length);
  return result;
}
