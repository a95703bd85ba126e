import type { Engine } from '../schema';

export function payments(_engine: Engine): string[] {
  return [];
}
