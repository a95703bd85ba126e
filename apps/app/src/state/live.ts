import { LIVE_PATH, liveEvent } from '@portal/contract';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/platform/network';
import { portalAddress } from '@/platform/portal-address';
import { api, refetchEverything, tagsForEvent } from './api';
import { backOff, jittered } from './back-off';
import { useRetryOfMissedReads } from './missed-reads';
import type { Outbox } from './outbox/outbox';
import type { Session } from './session';
import { reachabilityChanged } from './session-slice';
import { type AppDispatch, useAppDispatch, useAppSelector, useOutbox, useSession } from './store';

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;
const LOOK_AGAIN_MS = 10_000;

interface LiveChannel {
  /**
   * After a lost request the app counts as offline, and a socket that stays open would never say otherwise.
   * The outbox keeps its own waits, or a file that is always cut off would be sent without end.
   */
  refetchIfOpen(): void;
  close(): void;
}

function openLiveChannel(session: Session, outbox: Outbox, dispatch: AppDispatch): LiveChannel {
  const waits = backOff(FIRST_WAIT_MS, LONGEST_WAIT_MS);
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestAttempt = 0;

  function disconnect(): void {
    latestAttempt += 1;
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function connectLater(): void {
    timer = setTimeout(connect, jittered(waits.nextWaitMs()));
  }

  /** Asking for the ticket is also how an ended session, or a server that has gone away, is noticed. */
  async function connect(): Promise<void> {
    disconnect();
    const attempt = latestAttempt;
    const { data, error } = await session.call('createLiveTicket', {});
    if (attempt !== latestAttempt) return;
    dispatch(reachabilityChanged(error?.code !== 'unreachable'));
    if (error?.code === 'two_factor_required') dispatch(api.util.invalidateTags(['account']));
    if (error) return connectLater();

    const address = portalAddress.get()?.replace(/^http/, 'ws');
    socket = new WebSocket(`${address}${LIVE_PATH}?ticket=${encodeURIComponent(data.ticket)}`);
    socket.onclose = connectLater;
    socket.onopen = () => {
      waits.reset();
      dispatch(refetchEverything);
      outbox.send();
    };
    socket.onmessage = (message) => {
      // A newer server may speak of topics that this app does not show.
      const event = liveEvent.safeParse(JSON.parse(message.data)).data;
      if (event) dispatch(api.util.invalidateTags(tagsForEvent(event)));
    };
  }

  // A socket can die unnoticed while the device sleeps.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && connect());
  const stopWatching = onNetworkChange(connect);
  connect();
  return {
    refetchIfOpen() {
      if (socket && socket.readyState === socket.OPEN) dispatch(refetchEverything);
    },
    close() {
      stopWatching();
      foreground.remove();
      disconnect();
    },
  };
}

/** Keeps what is on screen in step with the server for as long as the component is mounted. */
export function useLiveUpdates(): void {
  const session = useSession();
  const outbox = useOutbox();
  const dispatch = useAppDispatch();
  useRetryOfMissedReads();
  const channel = useRef<LiveChannel>(undefined);
  useEffect(() => {
    channel.current = openLiveChannel(session, outbox, dispatch);
    return channel.current.close;
  }, [session, outbox, dispatch]);

  const isReachable = useAppSelector((state) => state.session.isReachable);
  useEffect(() => {
    if (isReachable) return;
    const timer = setInterval(() => channel.current?.refetchIfOpen(), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isReachable]);
}
