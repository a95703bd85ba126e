import type { ReactNode } from 'react';

export function KeepBookings(): ReactNode {
  return null;
}
