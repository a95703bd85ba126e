import type { Engine } from '../schema';

export function letters(_engine: Engine): string[] {
  return [];
}
