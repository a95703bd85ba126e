import type { Engine } from '../schema';

export function accountSecurity(_engine: Engine): string[] {
  return [];
}
