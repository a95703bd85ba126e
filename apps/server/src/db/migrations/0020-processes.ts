import type { Engine } from '../schema';

export function processes(_engine: Engine): string[] {
  return [];
}
