import type { StyleProp, ViewStyle } from 'react-native';

/** One running microphone, camera or screen, in a stream of its own. */
export interface Capture {
  track: MediaStreamTrack;
  stream: MediaStream;
  /** Use this, not `track.stop()`, which on a phone leaves the device held. Safe to call twice. */
  close(): void;
}

/** `failed` is a device that is broken or in use by another app. */
export type DeviceProblem = 'denied' | 'missing' | 'failed';
export type DeviceOutcome = { outcome: 'opened'; capture: Capture } | { outcome: DeviceProblem };

export interface Devices {
  microphone: DeviceOutcome;
  camera: DeviceOutcome;
}

export type Facing = 'user' | 'environment';

export type ScreenProblem = 'refused' | 'unavailable' | 'failed';
export type ScreenOutcome = { outcome: 'started'; capture: Capture } | { outcome: ScreenProblem };

export interface ScreenRequest {
  /** Called when the system stops a share that had started. The capture is already closed. */
  onStopped(): void;
  /** Withdraws a request that is still waiting, which then counts as refused. */
  signal?: AbortSignal;
}

export interface VideoViewProps {
  /** Only its picture is used: see `playRemoteAudio`. */
  stream: MediaStream;
  label: string;
  mirror?: boolean;
  fit: 'cover' | 'contain';
  /** Set on a picture that lies over another, which Android must be told. */
  isOnTop?: boolean;
  onFirstFrame?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface OngoingCall {
  /** The heading of Android's notification. */
  title: string;
  onLeave(): void;
  onReturn(): void;
}

export interface CallHold {
  release(): void;
}
