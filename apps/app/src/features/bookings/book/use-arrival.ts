import type { Booking } from '@portal/contract';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '@/state/use-action';
import { useBookings } from '../keep-bookings';

/**
 * Leaves for the consultation once the server has it in the slot that was tried. That news comes as the reply,
 * which is passed to `arrive`, or in the list of consultations when the reply was lost.
 */
export function useArrival(
  message: string,
  closeSheet: () => void,
): { expect(slotId: string): void; arrive(booking: Booking): void } {
  const toast = useToast();
  const [triedSlotId, expect] = useState<string>();
  const [replied, arrive] = useState<Booking>();
  const listed = useBookings('upcoming').data?.find(({ slotId }) => slotId === triedSlotId);
  const bookingId = (replied ?? listed)?.id;

  const leave = useEffectEvent((id: string) => {
    closeSheet();
    toast(message);
    router.dismissTo(`/consultations/${id}`);
  });
  useEffect(() => {
    if (bookingId) leave(bookingId);
  }, [bookingId]);
  return { expect, arrive };
}
