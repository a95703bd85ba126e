import type { Booking, InputOf } from '@portal/contract';
import type { ReactNode } from 'react';
import { type List, useList } from '@/state/requests';

export type BookingQuery = Required<Pick<InputOf<'listBookings'>['query'], 'view' | 'scope'>>;

/** Every screen asks in the same words, so that they share one saved copy. */
export function useBookings(
  view: BookingQuery['view'],
  scope: BookingQuery['scope'] = 'mine',
): List<Booking> {
  return useList('listBookings', { query: { view, scope } });
}

/** Keeps a client's consultations fetched, so that they open at once and with no connection. */
export function KeepBookings(): ReactNode {
  useBookings('upcoming');
  useBookings('past');
  return null;
}
