import type { CallSignal } from '@portal/contract';
import { AppState } from 'react-native';
import { onNetworkChange } from '@/platform/network';
import type { Session } from '@/state/session';
import type { ApiError } from '@/state/transport';
import {
  BEFORE_JOINING,
  type CallService,
  type CallState,
  type Ending,
  NOBODY_THERE,
  type Outgoing,
} from '../call-service';
import { Watched } from '../watched';
import { PeerLink } from './peer-link';
import { Retries, TRY_MS } from './retries';
import { type Heard, Signalling } from './signalling';

/** A brief gap in the signal mends by itself. */
const GRACE_MS = 1500;

const FINAL_REFUSALS: Partial<Record<ApiError['code'], Ending>> = {
  conflict: 'over',
  forbidden: 'cancelled',
  not_found: 'withdrawn',
  not_signed_in: 'withdrawn',
};

/** A call between two devices, which the portal introduces to each other. */
export class WebRtcCallService implements CallService {
  readonly state = new Watched(BEFORE_JOINING);
  readonly #signalling: Signalling;
  // The socket may have died with the media, unnoticed. Reopening it makes both sides mend the link.
  readonly #retries = new Retries(
    () => this.#signalling.open(),
    () => this.#showPhase(),
    () => this.#hangUp('abandoned'),
  );
  #outgoing: Outgoing = { audio: null, video: null, presence: { isMuted: true, video: 'off' } };
  #link: PeerLink | undefined;
  /** True from a new start until it first succeeds, which is connecting and not reconnecting. */
  #isStarting = false;
  #stopWatching = (): void => {};

  constructor(session: Session, bookingId: string) {
    this.#signalling = new Signalling(session, bookingId, {
      onMessage: (message) => this.#hear(message),
      onOpenOrClose: () => this.#review(),
      onRefusal: ({ code }) => {
        const ending = FINAL_REFUSALS[code];
        // The time being up never cuts off two people who can still hear each other.
        if (ending && !(ending === 'over' && this.#isWell())) this.#end(ending);
        else this.#review();
      },
    });
  }

  async join(): Promise<ApiError | undefined> {
    const error = await this.#signalling.open();
    if (error || this.#hasEnded()) return error;
    // A socket can die unnoticed while the device sleeps or changes network.
    const reopen = (): void => void this.#signalling.open();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && reopen());
    const stopWatchingNetwork = onNetworkChange(reopen);
    this.#stopWatching = () => {
      foreground.remove();
      stopWatchingNetwork();
    };
    return undefined;
  }

  async send(outgoing: Outgoing): Promise<void> {
    this.#outgoing = outgoing;
    await this.#link?.sendNewestTracks();
    this.#sendPresence();
  }

  reconnect(): void {
    this.#startOver(undefined);
    this.#signalling.openAfresh();
    this.#review();
  }

  leave(): void {
    this.#hangUp(null);
  }

  #hangUp(ending: Ending | null): void {
    this.#signalling.send({ type: 'leave' });
    this.#end(ending);
  }

  #hear(message: Heard): void {
    switch (message.type) {
      case 'peer':
        this.#meet(message.joinId, message.makesOffers);
        break;
      case 'presence':
        this.state.update({ presence: { isMuted: message.isMuted, video: message.video } });
        break;
      case 'left':
        this.#startOver(undefined);
        this.state.update({ hasOtherLeft: true });
        this.#review();
        break;
      case 'ended':
        this.#end(message.reason);
        break;
      default:
        this.#link?.receive(message);
    }
  }

  #meet(joinId: string, makesOffers: boolean): void {
    if (this.#link?.otherJoinId === joinId) {
      this.#link.mend();
    } else {
      this.#startOver(
        new PeerLink(joinId, makesOffers, {
          relay: () => this.#signalling.relay,
          outgoing: () => this.#outgoing,
          signal: (signal) => this.#signal(signal),
          onStream: (kind, stream) => this.state.update({ [kind]: stream }),
          onStateChange: () => this.#review(),
        }),
      );
      this.#review();
    }
    this.#sendPresence();
  }

  #startOver(link: PeerLink | undefined): void {
    this.#link?.close();
    this.#link = link;
    this.#isStarting = true;
    this.#retries.reset();
    this.state.update({ ...NOBODY_THERE, hasOtherLeft: false });
  }

  #signal(signal: CallSignal): void {
    if (this.#link) this.#signalling.send({ type: 'signal', to: this.#link.otherJoinId, signal });
  }

  #sendPresence(): void {
    this.#signal({ type: 'presence', ...this.#outgoing.presence });
  }

  /** With someone there only the media matters. Alone, the socket is all that there is. */
  #isWell(): boolean {
    return this.#link ? this.#link.state === 'connected' : this.#signalling.isOpen;
  }

  #review(): void {
    if (this.#isWell()) {
      this.#isStarting = false;
      this.#retries.reset();
    } else {
      this.#retries.begin(this.#isStarting ? TRY_MS : GRACE_MS);
    }
    this.#showPhase();
  }

  #phase(): CallState['phase'] {
    if (this.#isWell()) return this.#link ? 'live' : 'waiting';
    if (this.#retries.hasGivenUp) return 'lost';
    return this.#isStarting && this.#retries.count === 0 ? 'connecting' : 'reconnecting';
  }

  #showPhase(): void {
    this.state.update({ phase: this.#phase(), attempt: Math.max(this.#retries.count, 1) });
  }

  #hasEnded(): boolean {
    return this.state.get().phase === 'ended';
  }

  #end(ending: Ending | null): void {
    if (this.#hasEnded()) return;
    this.#stopWatching();
    this.#signalling.close();
    this.#startOver(undefined);
    this.state.update({ phase: 'ended', ending });
  }
}
