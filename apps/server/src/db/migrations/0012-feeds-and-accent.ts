import type { Engine } from '../schema';

export function feedsAndAccent(_engine: Engine): string[] {
  return [];
}
