import type { Engine } from '../schema';

export function workStages(_engine: Engine): string[] {
  return [];
}
