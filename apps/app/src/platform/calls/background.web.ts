import type { CallHold, OngoingCall } from './types';

/** A browser keeps a hidden tab's call going by itself. */
export function holdCall(_call: OngoingCall): CallHold {
  return { release: () => {} };
}

export const canChooseSpeaker: boolean = false;

export function setSpeaker(_isOn: boolean): void {}

/** A hidden tab on a computer keeps its camera. A phone's browser mutes the track. */
export function watchCameraPause(track: MediaStreamTrack, onChange: (isPaused: boolean) => void): () => void {
  const report = (): void => onChange(track.muted);
  track.addEventListener('mute', report);
  track.addEventListener('unmute', report);
  return () => {
    track.removeEventListener('mute', report);
    track.removeEventListener('unmute', report);
  };
}
