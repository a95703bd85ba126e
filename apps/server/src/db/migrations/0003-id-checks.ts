import type { Engine } from '../schema';

export function idChecks(_engine: Engine): string[] {
  return [];
}
