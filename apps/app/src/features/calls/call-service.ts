import type { CallEnding, CallPresence } from '@portal/contract';
import type { Capture } from '@/platform/calls/types';
import type { ApiError } from '@/state/transport';
import type { Watched } from './watched';

/** What this side sends. */
export interface Outgoing {
  audio: Capture | null;
  video: Capture | null;
  presence: CallPresence;
}

/** `over` is a call that needed a new token after its time was up, and `abandoned` one that was left `lost`. */
export type Ending = CallEnding | 'over' | 'abandoned';

export interface CallState {
  /** `lost` follows the last failed try at reconnecting. */
  phase: 'waiting' | 'connecting' | 'live' | 'reconnecting' | 'lost' | 'ended';
  /** Which try this is, while reconnecting. */
  attempt: number;
  /** The other side's. */
  audio: MediaStream | null;
  video: MediaStream | null;
  presence: CallPresence | null;
  hasOtherLeft: boolean;
  /** Why the call ended, unless this person left it. */
  ending: Ending | null;
}

export const NOBODY_THERE = { audio: null, video: null, presence: null } as const;

export const BEFORE_JOINING: CallState = {
  ...NOBODY_THERE,
  phase: 'waiting',
  attempt: 0,
  hasOtherLeft: false,
  ending: null,
};

export const RECONNECT_TRIES = 3;

/** Carries one person's side of one call. */
export interface CallService {
  readonly state: Watched<CallState>;
  /** Resolves once this person is in the call, or to the reason that they are not. */
  join(): Promise<ApiError | undefined>;
  /** May be called before `join`, and again at each change. Resolves when what it replaces is out of use. */
  send(outgoing: Outgoing): Promise<void>;
  /** Starts afresh after the phase `lost`. */
  reconnect(): void;
  leave(): void;
}
