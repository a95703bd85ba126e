import type { Engine } from '../schema';

export function leavers(_engine: Engine): string[] {
  return [];
}
