import type { Engine } from '../schema';

export function imports(_engine: Engine): string[] {
  return [];
}
