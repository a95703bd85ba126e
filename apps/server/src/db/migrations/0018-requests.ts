import type { Engine } from '../schema';

export function requests(_engine: Engine): string[] {
  return [];
}
