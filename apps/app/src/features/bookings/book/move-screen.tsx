import type { Booking, Slot } from '@portal/contract';
import { canClientChange, formatSpan } from '@portal/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead, useWrite } from '@/state/requests';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { TooLateToChange } from '../too-late-to-change';
import { useViewerTime } from '../use-server-now';
import { ConfirmSheet, useAttempt } from './confirm-sheet';
import { SlotPicker } from './slot-picker';
import { useArrival } from './use-arrival';

function MovingSteps({ booking }: { booking: Booking }): ReactNode {
  const time = useViewerTime();
  const move = useWrite('moveBooking');
  const attempt = useAttempt();
  const [slot, setSlot] = useState<Slot>();
  const arrival = useArrival('Consultation moved', () => setSlot(undefined));
  if (booking.status !== 'booked')
    return <Notice tone="muted">This consultation is no longer booked, so it cannot be moved.</Notice>;
  if (!slot && !canClientChange(booking, time.now)) return <TooLateToChange />;

  function pick(picked: Slot): void {
    attempt.reset();
    setSlot(picked);
  }

  function confirm(slotId: string): void {
    arrival.expect(slotId);
    attempt.send(() => move({ params: { bookingId: booking.id }, body: { slotId } }).then(arrival.arrive));
  }

  const current = formatSpan(booking, time.zone, time.today);
  // Opens on the month that it is in now.
  const accountant = { id: booking.accountantId, name: booking.accountantName, nextFreeAt: booking.start };
  return (
    <>
      <Notice tone="accent" icon="calendar" title={`${current}, with ${booking.accountantName}`}>
        You keep this time until you confirm another.
      </Notice>
      <SlotPicker accountant={accountant} time={time} onPick={pick} />
      {slot && (
        <ConfirmSheet
          title="Move to this time?"
          slot={slot}
          detail={`Instead of ${current}`}
          time={time}
          attempt={attempt}
          onConfirm={() => confirm(slot.id)}
          onClose={() => setSlot(undefined)}
        />
      )}
    </>
  );
}

export function MoveScreen(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const read = useRead('getBooking', { params: { bookingId } });
  return (
    <Screen
      title="Move your consultation"
      back={{ label: 'Back', href: `/consultations/${bookingId}` }}
      maxWidth={920}
    >
      <Loaded from={read}>{(booking) => <MovingSteps booking={booking} />}</Loaded>
    </Screen>
  );
}
