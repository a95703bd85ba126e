import type { CallServerMessage, CallSignal } from '@portal/contract';
import type { WebSocket } from 'ws';
import type { Channel, Cluster } from '../../core/cluster';
import type { Order, Seat } from './room';

const MAX_UNREAD_BYTES = 1024 * 1024;

/** A seat whose socket is on this server. */
export interface Line {
  seat: Seat;
  socket: WebSocket;
  hasAnsweredPing: boolean;
  hasLeft: boolean;
  /** Whether its seat was missing at the last review. */
  wasUnseated?: boolean;
  /** Called once leaving has given up the seat. */
  onLeft(): void;
}

interface Passed {
  bookingId: string;
  fromUserId: string;
  toJoinId: string;
  signal: CallSignal;
}

export function isOpen({ socket }: Line): boolean {
  return socket.readyState === socket.OPEN;
}

function send({ socket }: Line, message: CallServerMessage): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Gets a message to a caller's socket, on this server or another. */
export class Switchboard {
  /** By seat. */
  readonly lines = new Map<string, Line>();
  readonly #orders: Channel<Order[]>;
  readonly #signals: Channel<Passed>;

  constructor(cluster: Cluster) {
    this.#orders = cluster.channel('call orders');
    this.#signals = cluster.channel('call signals');
    this.#orders.listen((orders) => this.#carryOutHere(orders));
    this.#signals.listen((passed) => this.#passHere(passed));
  }

  async carryOut(orders: Order[]): Promise<void> {
    const elsewhere = orders.filter(({ seatId }) => !this.lines.has(seatId));
    this.#carryOutHere(orders);
    if (elsewhere.length > 0) await this.#orders.tell(elsewhere);
  }

  async pass({ bookingId, userId }: Seat, toJoinId: string, signal: CallSignal): Promise<void> {
    const passed = { bookingId, fromUserId: userId, toJoinId, signal };
    if (!this.#passHere(passed)) await this.#signals.tell(passed);
  }

  linesOf(bookingId: string): Line[] {
    return [...this.lines.values()].filter(({ seat }) => seat.bookingId === bookingId);
  }

  /** Drops those that did not answer last time. */
  ping(): void {
    for (const line of [...this.lines.values()].filter(isOpen)) {
      if (line.hasAnsweredPing) line.socket.ping();
      else line.socket.terminate();
      line.hasAnsweredPing = false;
    }
  }

  #carryOutHere(orders: Order[]): void {
    for (const { seatId, message, end } of orders) {
      const line = this.lines.get(seatId);
      if (line && message) send(line, message);
      if (line && end) line.socket[end]();
    }
  }

  #passHere({ bookingId, fromUserId, toJoinId, signal }: Passed): boolean {
    const line = this.linesOf(bookingId).find(
      (each) => isOpen(each) && each.seat.joinId === toJoinId && each.seat.userId !== fromUserId,
    );
    if (line) send(line, signal);
    return line !== undefined;
  }
}
