import type { Booking } from '@portal/contract';
import { joinOpensAt, joinWindow } from '@portal/domain';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/state/requests';
import { Button } from '@/ui/button';
import { usePageTitle } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useViewerTime } from '../bookings/use-server-now';
import { useSide } from '../bookings/use-side';
import { instantWords } from '../bookings/when';
import { type Call, useCurrentCall } from './current-call';
import { ENDINGS } from './ending-words';
import { LiveCall } from './live-call';
import { Lobby } from './lobby';
import { NoCall } from './no-call';

/** How long after its end time a consultation may still have a call going on. The server has the last word. */
const REJOIN_OFFERED_MS = 2 * 60 * 60_000;

function BeforeCall({ booking, isRejoining }: { booking: Booking; isRejoining: boolean }): ReactNode {
  const side = useSide();
  const time = useViewerTime();
  const [wantsIn, setWantsIn] = useState(isRejoining);
  const { clientName, accountantName } = booking;

  if (!side.isOwn(booking)) {
    return (
      <NoCall
        title="This call is private"
        message={`Only ${clientName} and ${accountantName} can join it.`}
      />
    );
  }
  if (booking.status === 'cancelled') {
    return <NoCall title="This consultation was cancelled" message="There is no call to join." />;
  }
  const window = joinWindow(booking, time.now);
  if (window === 'closed' && !wantsIn) {
    const mayBeRunningOver = time.now.getTime() < Date.parse(booking.end) + REJOIN_OFFERED_MS;
    return (
      <NoCall title="This consultation has ended" message="Its call can no longer be started.">
        {mayBeRunningOver && (
          <Button label="Rejoin a call that is running over" onPress={() => setWantsIn(true)} />
        )}
      </NoCall>
    );
  }
  const otherName = side.otherIn(booking);
  const href = side.callPathOf(booking);
  return (
    <Lobby
      invitation={{ booking, otherName, href }}
      opensAt={window === 'early' ? instantWords(joinOpensAt(booking), time) : null}
    />
  );
}

function AfterCall({ call, onRejoin }: { call: Call; onRejoin(): void }): ReactNode {
  const { ending } = call.service.state.get();
  const words = ending
    ? ENDINGS[ending]
    : { title: 'You left the call', message: 'Your camera and microphone are off.' };
  return (
    <NoCall {...words}>
      {(!ending || ending === 'replaced' || ending === 'abandoned') && (
        <Button label="Rejoin" onPress={onRejoin} />
      )}
    </NoCall>
  );
}

function CallInView({ bookingId }: { bookingId: string }): ReactNode {
  const booking = useRead('getBooking', { params: { bookingId } });
  const current = useCurrentCall();
  const [last, setLast] = useState<Call | 'rejoining'>();

  if (current?.booking.id === bookingId) {
    if (last !== current) setLast(current);
    return <LiveCall call={current} />;
  }
  if (current) {
    return (
      <NoCall
        title="You are in another call"
        message={`Leave your call with ${current.otherName} to join this one.`}
      />
    );
  }
  if (typeof last === 'object') return <AfterCall call={last} onRejoin={() => setLast('rejoining')} />;
  return (
    <Loaded from={booking}>
      {(data) => <BeforeCall booking={data} isRejoining={last === 'rejoining'} />}
    </Loaded>
  );
}

/** A screen stays mounted behind the others, where it must hold no camera and draw no video. */
export function CallScreen(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  usePageTitle('Call');
  return useIsFocused() && <CallInView key={bookingId} bookingId={bookingId} />;
}
