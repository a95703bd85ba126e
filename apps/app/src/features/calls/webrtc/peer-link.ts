import type { CallRelay, CallSignal } from '@portal/contract';
import { createPeerConnection, createStream } from '@/platform/calls/peer';
import type { Outgoing } from '../call-service';

const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];

interface LinkOwner {
  /** The newest TURN credentials. */
  relay(): CallRelay;
  outgoing(): Pick<Outgoing, Kind>;
  signal(signal: CallSignal): void;
  onStream(kind: Kind, stream: MediaStream): void;
  onStateChange(): void;
}

/**
 * The peer connection to one device of the other person, on the web and on phones.
 *
 * It always has one audio and one video channel, and the camera and the screen take turns in the second, so
 * only an ICE restart needs a new offer. One side makes every offer and the other asks for them, so two never cross.
 */
export class PeerLink {
  readonly #connection: RTCPeerConnection;
  #lastStep: Promise<void> = Promise.resolve();
  #round = 0;
  #isClosed = false;
  #announceClosing = (): void => {};
  readonly #closing = new Promise<void>((resolve) => {
    this.#announceClosing = resolve;
  });

  constructor(
    readonly otherJoinId: string,
    private readonly makesOffers: boolean,
    private readonly owner: LinkOwner,
  ) {
    const connection = createPeerConnection({ ...owner.relay(), bundlePolicy: 'max-bundle' });
    this.#connection = connection;
    connection.addEventListener('connectionstatechange', () => this.#isClosed || owner.onStateChange());
    connection.addEventListener('track', ({ track }) => {
      if (!this.#isClosed) owner.onStream(track.kind as Kind, createStream([track]));
    });
    connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate?.candidate || this.#isClosed) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      owner.signal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
    });

    // Tracks that name the same stream are played in step, which keeps lips with the voice.
    const together = createStream([]);
    for (const kind of KINDS) {
      const capture = owner.outgoing()[kind];
      if (capture) connection.addTrack(capture.track, together);
      else if (makesOffers) connection.addTransceiver(kind, { streams: [together] });
    }
    if (makesOffers) this.#inTurn(() => this.#offer(false));
  }

  get state(): RTCPeerConnectionState {
    return this.#connection.connectionState;
  }

  /** Call when both sockets are open again. Restarts ICE if the media has stopped, or an answer was lost. */
  mend(): void {
    this.#inTurn(async () => {
      if (this.state === 'connected' && this.#connection.signalingState === 'stable') return;
      if (this.makesOffers) await this.#offer(true);
      else this.owner.signal({ type: 'restart' });
    });
  }

  receive(signal: CallSignal): void {
    this.#inTurn(() => this.#apply(signal));
  }

  sendNewestTracks(): Promise<void> {
    this.#inTurn(() => this.#attachTracks());
    // A step that is under way when the connection closes never ends, and a capture may be waiting on this.
    return Promise.race([this.#lastStep, this.#closing]);
  }

  close(): void {
    this.#isClosed = true;
    this.#connection.close();
    this.#announceClosing();
  }

  async #apply(signal: CallSignal): Promise<void> {
    const connection = this.#connection;
    const isAwaitingAnswer = connection.signalingState === 'have-local-offer';
    if (signal.type === 'offer' && !this.makesOffers) {
      await this.#answer(signal.round, signal.sdp);
    } else if (signal.type === 'answer' && signal.round === this.#round && isAwaitingAnswer) {
      await connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
    } else if (signal.type === 'restart' && this.makesOffers && !isAwaitingAnswer) {
      await this.#offer(true);
    } else if (signal.type === 'candidate') {
      const { candidate, sdpMid, sdpMLineIndex } = signal;
      // One that is refused belongs to a description that was lost or superseded.
      await connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex }).catch(() => {});
    }
  }

  // Each description is sent before it is set, since setting it starts the candidates that must follow it.

  async #offer(iceRestart: boolean): Promise<void> {
    if (iceRestart) this.#useNewestCredentials();
    const offer = await this.#connection.createOffer({ iceRestart });
    if (this.#isClosed) return;
    this.#round += 1;
    this.owner.signal({ type: 'offer', round: this.#round, sdp: offer.sdp ?? '' });
    await this.#connection.setLocalDescription(offer);
  }

  async #answer(round: number, sdp: string): Promise<void> {
    if (round > 1) this.#useNewestCredentials();
    await this.#connection.setRemoteDescription({ type: 'offer', sdp });
    await this.#attachTracks();
    const answer = await this.#connection.createAnswer();
    if (this.#isClosed) return;
    this.owner.signal({ type: 'answer', round, sdp: answer.sdp ?? '' });
    await this.#connection.setLocalDescription(answer);
  }

  #useNewestCredentials(): void {
    this.#connection.setConfiguration({ ...this.owner.relay(), bundlePolicy: 'max-bundle' });
  }

  async #attachTracks(): Promise<void> {
    for (const transceiver of this.#connection.getTransceivers()) {
      const track = this.owner.outgoing()[transceiver.receiver.track.kind as Kind]?.track ?? null;
      transceiver.direction = 'sendrecv';
      if (transceiver.sender.track !== track) await transceiver.sender.replaceTrack(track);
    }
  }

  /** A step that fails leaves the link unconnected, which is noticed and retried like any other drop. */
  #inTurn(step: () => Promise<void>): void {
    this.#lastStep = this.#lastStep
      .then(() => (this.#isClosed ? undefined : step()))
      .catch((error: unknown) => {
        if (!this.#isClosed) console.warn('Negotiating the call failed.', error);
      });
  }
}
