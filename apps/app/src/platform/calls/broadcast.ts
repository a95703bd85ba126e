import { type Directory, File, Paths } from 'expo-file-system';
import { AppState, NativeModules } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { captureOf } from './phone-capture';
import type { ScreenOutcome } from './types';

/** Empty files that targets/screen-share/SampleHandler.swift leaves in the app group's folder, in this order. */
const MARKS = ['broadcast-started', 'broadcast-connected', 'broadcast-sending'] as const;
type Mark = (typeof MARKS)[number];

/** The prompt's countdown lasts three seconds, and may go on after it is put away. */
const AFTER_PROMPT_MS = 5000;
/** For a prompt that does not make the app inactive, and so cannot be seen to close. */
const UNSEEN_PROMPT_MS = 30_000;
const FIRST_FRAME_WITHIN_MS = 5000;
const POLL_MS = 100;

/** The folder shared with the broadcast extension. A build without the extension has none. */
export function broadcastFolder(): Directory | undefined {
  return Object.values(Paths.appleSharedContainers)[0];
}

async function waitUntil(isDone: () => boolean): Promise<void> {
  while (!isDone()) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
}

/** iOS never reports a refusal, so one is inferred from time passing after the prompt has gone. */
async function prompt(isAnswered: () => boolean): Promise<void> {
  let deadline = Date.now() + UNSEEN_PROMPT_MS;
  const subscription = AppState.addEventListener('change', (state) => {
    deadline = state === 'inactive' ? Number.POSITIVE_INFINITY : Date.now() + AFTER_PROMPT_MS;
  });
  try {
    // The library ignores the view tag, and uses the picker that was mounted last.
    NativeModules.ScreenCapturePickerViewManager.show(0);
    await waitUntil(() => isAnswered() || Date.now() > deadline);
  } finally {
    subscription.remove();
  }
}

/** On iOS `getDisplayMedia` gives a live track whatever the person answers, so the extension's word is taken. */
export async function captureBroadcast(signal?: AbortSignal): Promise<ScreenOutcome> {
  const folder = broadcastFolder();
  if (!folder) return { outcome: 'unavailable' };
  const has = (mark: Mark): boolean => new File(folder, mark).exists;
  try {
    for (const mark of MARKS.filter(has)) new File(folder, mark).delete();
    await prompt(() => has('broadcast-started') || signal?.aborted === true);
    if (signal?.aborted || !has('broadcast-started')) return { outcome: 'refused' };

    // Closing a capture that the extension never reached blocks all of WebRTC: SocketConnection.m waits on a
    // thread that it has not started. So none is opened before consent, and an unreached one is left alone.
    const capture = captureOf(await mediaDevices.getDisplayMedia({}));
    const hasEnded = (): boolean => capture.track.readyState === 'ended';
    const deadline = Date.now() + FIRST_FRAME_WITHIN_MS;
    await waitUntil(() => has('broadcast-sending') || hasEnded() || Date.now() > deadline);
    if (has('broadcast-sending') && !hasEnded()) return { outcome: 'started', capture };
    if (has('broadcast-connected')) capture.close();
    return { outcome: 'failed' };
  } catch {
    return { outcome: 'failed' };
  }
}
