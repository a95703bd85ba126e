import type { ReactNode } from 'react';
import { captureOfTrack } from './browser-capture';
import type { ScreenOutcome, ScreenRequest } from './types';

/** Browsers on phones cannot share their screen. */
export function canShareScreen(): boolean {
  return navigator.mediaDevices?.getDisplayMedia !== undefined;
}

export async function captureScreen({ onStopped, signal }: ScreenRequest): Promise<ScreenOutcome> {
  if (!canShareScreen()) return { outcome: 'unavailable' };
  try {
    const [track] = (await navigator.mediaDevices.getDisplayMedia({ video: true })).getVideoTracks();
    if (!track) return { outcome: 'failed' };
    if (signal?.aborted) {
      track.stop();
      return { outcome: 'refused' };
    }
    // On a slow line, keep figures legible at the cost of smooth movement.
    track.contentHint = 'detail';
    track.addEventListener('ended', onStopped);
    return { outcome: 'started', capture: captureOfTrack(track) };
  } catch (error) {
    return { outcome: (error as Error).name === 'NotAllowedError' ? 'refused' : 'failed' };
  }
}

export function ScreenPicker(): ReactNode {
  return null;
}
