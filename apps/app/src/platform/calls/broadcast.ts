import { type Directory, File, Paths } from 'expo-file-system';
import { AppState, NativeModules } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { captureOf } from './phone-capture';
import type { ScreenOutcome } from './types';

/** Empty files that targets/screen-share/SampleHandler.swift leaves in the app group's folder, in this order. */
const MARKS = ['broadcast-started', 'broadcast-connected', 'broadcast-sending'] as const;
type Mark = (typeof MARKS)[number];

/** iOS never reports a refusal. Its countdown lasts three seconds, and goes on after the prompt is put away. */
const REFUSED_AFTER_MS = 6000;
const FIRST_FRAME_WITHIN_MS = 5000;
const POLL_MS = 100;

/** The folder shared with the broadcast extension. A build without the extension has none. */
export function broadcastFolder(): Directory | undefined {
  return Object.values(Paths.appleSharedContainers)[0];
}

/** Time is counted only while `counts` holds. */
async function waitUntil(
  isDone: () => boolean,
  limitMs: number,
  counts: () => boolean = () => true,
): Promise<void> {
  for (let waitedMs = 0; waitedMs < limitMs && !isDone(); waitedMs += counts() ? POLL_MS : 0) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** On iOS `getDisplayMedia` gives a live track whatever the person answers, so the extension's word is taken. */
export async function captureBroadcast(signal?: AbortSignal): Promise<ScreenOutcome> {
  const folder = broadcastFolder();
  if (!folder) return { outcome: 'unavailable' };
  const has = (mark: Mark): boolean => new File(folder, mark).exists;
  try {
    for (const mark of MARKS.filter(has)) new File(folder, mark).delete();

    // The library ignores the view tag, and uses the picker that was mounted last.
    NativeModules.ScreenCapturePickerViewManager.show(0);
    const isAnswered = (): boolean => has('broadcast-started') || signal?.aborted === true;
    await waitUntil(isAnswered, REFUSED_AFTER_MS, () => AppState.currentState !== 'inactive');
    if (signal?.aborted || !has('broadcast-started')) return { outcome: 'refused' };

    // Closing a capture that the extension never reached blocks all of WebRTC: SocketConnection.m waits on a
    // thread that it has not started. So none is opened before consent, and an unreached one is left alone.
    const capture = captureOf(await mediaDevices.getDisplayMedia({}));
    const hasEnded = (): boolean => capture.track.readyState === 'ended';
    await waitUntil(() => has('broadcast-sending') || hasEnded(), FIRST_FRAME_WITHIN_MS);
    if (has('broadcast-sending') && !hasEnded()) return { outcome: 'started', capture };
    if (has('broadcast-connected')) capture.close();
    return { outcome: 'failed' };
  } catch {
    return { outcome: 'failed' };
  }
}
