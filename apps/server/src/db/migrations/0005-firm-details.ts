import type { Engine } from '../schema';

export function firmDetails(_engine: Engine): string[] {
  return [];
}
