import { router } from 'expo-router';
import { holdCall } from '@/platform/calls/background';
import { playRemoteAudio } from '@/platform/calls/peer';
import { onPageClose } from '@/platform/page-close';
import type { AppStore } from '@/state/store';
import { toastChanged } from '@/state/toast-slice';
import type { CallService } from './call-service';
import { type Call, currentCall } from './current-call';
import { ENDINGS } from './ending-words';

function playOtherSide({ state }: CallService): () => void {
  let playing: { stream: MediaStream; stop(): void } | null = null;
  function follow(): void {
    const stream = state.get().audio;
    if (stream === (playing?.stream ?? null)) return;
    playing?.stop();
    playing = stream && { stream, stop: playRemoteAudio(stream) };
  }
  follow();
  return state.subscribe(follow);
}

/** Otherwise someone who came back would see whatever had been opened since, such as another client's records. */
function stopSharingWhenLeft({ service: { state }, media }: Call): () => void {
  let hadLeft = state.get().hasOtherLeft;
  return state.subscribe(() => {
    const { hasOtherLeft } = state.get();
    if (hasOtherLeft && !hadLeft) media.stopSharing();
    hadLeft = hasOtherLeft;
  });
}

/** Makes a call that has been joined the current one, and tidies up after it however it ends. */
export function runCall(call: Call, store: AppStore): void {
  const { service, media } = call;
  const leave = (): void => service.leave();
  const signedInId = (): string | undefined => store.getState().session.identity?.userId;
  const userId = signedInId();
  const hold = holdCall({
    title: `Call with ${call.otherName}`,
    onLeave: leave,
    onReturn: () => router.navigate(call.href),
  });

  const stops = [
    playOtherSide(service),
    stopSharingWhenLeft(call),
    onPageClose(leave),
    store.subscribe(() => signedInId() !== userId && leave()),
    service.state.subscribe(() => service.state.get().phase === 'ended' && finish()),
  ];

  function finish(): void {
    for (const stop of stops) stop();
    media.close();
    hold.release();
    currentCall.update({ call: null });
    const { ending } = service.state.get();
    if (ending) store.dispatch(toastChanged({ message: ENDINGS[ending].title, isFailure: true }));
  }

  currentCall.update({ call });
}
