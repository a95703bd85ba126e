import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import type { AppStore } from '@/state/store';
import type { ApiError } from '@/state/transport';
import type { CallService } from './call-service';
import { type Call, currentCall } from './current-call';
import { LocalMedia } from './local-media';
import { runCall } from './run-call';
import { WebRtcCallService } from './webrtc/webrtc-call-service';

export type Invitation = Omit<Call, 'service' | 'media'>;

/** Opens the devices for as long as the component is mounted, unless a call has taken them over. */
export function useLocalMedia(): LocalMedia | undefined {
  const [media, setMedia] = useState<LocalMedia>();
  useEffect(() => {
    const opened = new LocalMedia();
    opened.open();
    setMedia(opened);
    return () => {
      if (currentCall.get().call?.media !== opened) opened.close();
    };
  }, []);
  return media;
}

interface Joining {
  isJoining: boolean;
  error: ApiError | undefined;
  join(): Promise<void>;
}

/** Going to another screen before the portal has answered calls the joining off. */
export function useJoining(invitation: Invitation, media: LocalMedia): Joining {
  const store = useStore() as AppStore;
  const [{ isJoining, error }, setProgress] = useState<Omit<Joining, 'join'>>({
    isJoining: false,
    error: undefined,
  });
  const pending = useRef<CallService>(undefined);
  useEffect(() => () => pending.current?.leave(), []);

  async function join(): Promise<void> {
    if (pending.current) return;
    const service = new WebRtcCallService(store.session, invitation.booking.id);
    const stopFeeding = media.feed(service);
    pending.current = service;
    setProgress({ isJoining: true, error });
    const failure = await service.join();
    pending.current = undefined;
    if (failure || service.state.get().phase === 'ended') {
      stopFeeding();
      service.leave();
      setProgress({ isJoining: false, error: failure });
    } else {
      media.forgetCameraProblem();
      runCall({ ...invitation, service, media }, store);
    }
  }

  return { isJoining, error, join };
}
