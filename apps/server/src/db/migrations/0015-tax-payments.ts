import type { Engine } from '../schema';

export function taxPayments(_engine: Engine): string[] {
  return [];
}
