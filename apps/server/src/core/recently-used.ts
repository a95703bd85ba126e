import { LRUCache } from 'lru-cache';

/** Forgets the least recently used beyond `maxCount`. LRUCache's own `max` would take room for them all at once. */
export function recentlyUsed<Value extends object>(maxCount: number): LRUCache<string, Value> {
  return new LRUCache({ maxSize: maxCount, sizeCalculation: () => 1 });
}
