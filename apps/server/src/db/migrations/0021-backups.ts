import type { Engine } from '../schema';

export function backups(_engine: Engine): string[] {
  return [];
}
