import type { Capture } from './types';

export function captureOfTrack(track: MediaStreamTrack): Capture {
  return { track, stream: new MediaStream([track]), close: () => track.stop() };
}
