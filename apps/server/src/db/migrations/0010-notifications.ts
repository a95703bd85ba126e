import type { Engine } from '../schema';

export function notifications(_engine: Engine): string[] {
  return [];
}
