import type { Engine } from '../schema';

export function services(_engine: Engine): string[] {
  return [];
}
