import type { Engine } from '../schema';

export function bookings(_engine: Engine): string[] {
  return [];
}
