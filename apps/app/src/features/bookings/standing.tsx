import type { Booking } from '@portal/contract';
import { BOOKING_STATUS_NAMES, type BookingStatus, joinOpensAt, joinWindow } from '@portal/domain';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/state/store';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import type { ViewerTime } from './use-server-now';
import { useSide } from './use-side';
import { instantWords } from './when';

export interface BookingProps {
  booking: Booking;
  time: ViewerTime;
}

const LOOKS: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  booked: { tone: 'accent', icon: 'calendar' },
  completed: { tone: 'good', icon: 'done' },
  cancelled: { tone: 'muted', icon: 'cancelled' },
  no_show: { tone: 'warning', icon: 'noVideo' },
};

export function standingOf({ booking, time }: BookingProps): { label: string; tone: Tone; icon: IconName } {
  const hasEnded = booking.status === 'booked' && joinWindow(booking, time.now) === 'closed';
  if (hasEnded) return { label: 'Ended', tone: 'muted', icon: 'clock' };
  return { label: BOOKING_STATUS_NAMES[booking.status], ...LOOKS[booking.status] };
}

export function BookingBadge(props: BookingProps): ReactNode {
  return <Badge {...standingOf(props)} />;
}

/** The Join button and the words that go with it. Null where there is no call for this person to join. */
export function useJoin({
  booking,
  time,
}: BookingProps): { button: ReactNode; note: string; isOpen: boolean } | null {
  const side = useSide();
  const isReachable = useAppSelector((state) => state.session.isReachable);
  const window = joinWindow(booking, time.now);
  if (window === 'closed' || !side.isOwn(booking)) return null;

  const whenOpen = isReachable ? 'You can join now' : 'You can join once you are back online';
  const isOpen = window === 'open' && isReachable;
  return {
    isOpen,
    note: window === 'open' ? whenOpen : `Join opens ${instantWords(joinOpensAt(booking), time)}`,
    button: (
      <Button kind="primary" icon="video" label="Join" href={side.callPathOf(booking)} isDisabled={!isOpen} />
    ),
  };
}
