import type { ComponentType, ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { mediaDevices, ScreenCapturePickerView } from 'react-native-webrtc';
import { broadcastFolder, captureBroadcast } from './broadcast';
import { captureOf } from './phone-capture';
import type { ScreenOutcome, ScreenRequest } from './types';

export function canShareScreen(): boolean {
  return Platform.OS === 'android' || broadcastFolder() !== undefined;
}

/** react-native-webrtc shows Android's prompt, and starts its capture service only once that is accepted. */
async function captureProjection(): Promise<ScreenOutcome> {
  try {
    return { outcome: 'started', capture: captureOf(await mediaDevices.getDisplayMedia({})) };
  } catch (error) {
    // The refusal is in the message, not the name.
    return { outcome: (error as Error).message === 'NotAllowedError' ? 'refused' : 'failed' };
  }
}

/** Asks afresh each time. To stop, close the capture: a disabled track cannot be started again. */
export async function captureScreen({ onStopped, signal }: ScreenRequest): Promise<ScreenOutcome> {
  const result = await (Platform.OS === 'ios' ? captureBroadcast(signal) : captureProjection());
  if (result.outcome !== 'started') return result;
  const { capture } = result;
  if (signal?.aborted) {
    capture.close();
    return { outcome: 'refused' };
  }
  capture.track.addEventListener('ended', () => {
    capture.close();
    onStopped();
  });
  return result;
}

const PickerView = ScreenCapturePickerView as ComponentType<ViewProps>;

/** Must be mounted while `captureScreen` runs, since iOS opens its prompt only from this unseen view. */
export function ScreenPicker(): ReactNode {
  if (Platform.OS !== 'ios') return null;
  return <PickerView aria-hidden style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }} />;
}
