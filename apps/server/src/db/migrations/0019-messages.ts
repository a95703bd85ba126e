import type { Engine } from '../schema';

export function messages(_engine: Engine): string[] {
  return [];
}
