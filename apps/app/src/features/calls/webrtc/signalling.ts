import {
  CALL_PATH,
  type CallerMessage,
  type CallRelay,
  type CallServerMessage,
  callServerMessage,
} from '@portal/contract';
import { portalAddress } from '@/platform/portal-address';
import { randomSecret } from '@/platform/random';
import { backOff, jittered } from '@/state/back-off';
import type { Session } from '@/state/session';
import type { ApiError } from '@/state/transport';

const OPEN_WITHIN_MS = 10_000;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 5000;

const NO_SOCKET: ApiError = {
  code: 'unreachable',
  message: 'We couldn’t open a connection for the call. Check your network, or try another.',
};

export type Heard = Exclude<CallServerMessage, { type: 'renewal' }>;

interface SignallingOwner {
  onMessage(message: Heard): void;
  onOpenOrClose(): void;
  /** A try at reopening the socket was refused, or failed. */
  onRefusal(error: ApiError): void;
}

/** The socket to the portal. Once it has been open, it reopens by itself until `close`. */
export class Signalling {
  relay: CallRelay = { iceServers: [], iceTransportPolicy: 'all' };
  isOpen = false;
  #joinId = randomSecret();
  #isResuming = false;
  #hasBeenOpen = false;
  #livePass: string | undefined;
  #socket: WebSocket | undefined;
  #timer: ReturnType<typeof setTimeout> | undefined;
  readonly #waits = backOff(FIRST_WAIT_MS, LONGEST_WAIT_MS);
  #latestTry = 0;

  constructor(
    private readonly session: Session,
    private readonly bookingId: string,
    private readonly owner: SignallingOwner,
  ) {}

  /** Replaces any socket that there is, with a new token and new TURN credentials. Resolves to what went wrong. */
  async open(): Promise<ApiError | undefined> {
    this.close();
    const thisTry = this.#latestTry;
    const { data, error: refusal } = await this.session.call('createCallToken', {
      params: { bookingId: this.bookingId },
      body: { joinId: this.#joinId, isResuming: this.#isResuming, livePass: this.#livePass },
    });
    if (thisTry !== this.#latestTry) return NO_SOCKET;
    if (data) this.relay = data.relay;
    const error = data ? await this.#connect(data.token) : refusal;
    if (error && this.#hasBeenOpen && thisTry === this.#latestTry) {
      this.#openLater();
      this.owner.onRefusal(error);
    }
    return error;
  }

  /** Opens it as a new arrival, for whom the other side makes a new connection. */
  openAfresh(): void {
    this.#joinId = randomSecret();
    this.#isResuming = false;
    void this.open();
  }

  /** A message that cannot be sent is dropped. What matters is said again when the two sides next meet. */
  send(message: CallerMessage): void {
    if (this.isOpen) this.#socket?.send(JSON.stringify(message));
  }

  close(): void {
    this.#latestTry += 1;
    this.isOpen = false;
    clearTimeout(this.#timer);
    const socket = this.#socket;
    this.#socket = undefined;
    socket?.close();
  }

  #connect(token: string): Promise<ApiError | undefined> {
    const address = portalAddress.get()?.replace(/^http/, 'ws');
    const socket = new WebSocket(`${address}${CALL_PATH}?token=${encodeURIComponent(token)}`);
    this.#socket = socket;
    socket.onmessage = ({ data }) => socket === this.#socket && this.#hear(data);
    return new Promise((resolve) => {
      this.#timer = setTimeout(() => resolve(NO_SOCKET), OPEN_WITHIN_MS);
      socket.onopen = () => {
        if (socket !== this.#socket) return;
        clearTimeout(this.#timer);
        this.isOpen = this.#isResuming = this.#hasBeenOpen = true;
        this.#waits.reset();
        resolve(undefined);
        this.owner.onOpenOrClose();
      };
      socket.onclose = () => {
        resolve(NO_SOCKET);
        if (socket !== this.#socket || !this.isOpen) return;
        this.#openLater();
        this.owner.onOpenOrClose();
      };
    });
  }

  #hear(text: string): void {
    // A newer server may say things that this app does not know.
    const message = callServerMessage.safeParse(JSON.parse(text)).data;
    if (message?.type === 'renewal') {
      this.#livePass = message.livePass;
      this.relay = message.relay;
    } else if (message) {
      this.owner.onMessage(message);
    }
  }

  #openLater(): void {
    this.close();
    this.#timer = setTimeout(() => this.open(), jittered(this.#waits.nextWaitMs()));
  }
}
