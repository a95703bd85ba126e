import type { Engine } from '../schema';

export function invoices(_engine: Engine): string[] {
  return [];
}
