import type { CallSignal } from '@portal/contract';
import { joinWindow } from '@portal/domain';
import pLimit from 'p-limit';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import type { Expiring, SharedMap } from '../../core/cluster';
import type { Dependencies } from '../../core/dependencies';
import { standingOf } from './call-access';
import { issueLivePass, LIVE_FOR_MS } from './live-pass';
import {
  giveUpSeat,
  introductions,
  isSeated,
  type Order,
  otherThan,
  type Room,
  type Seat,
  takeSeat,
  turnAway,
} from './room';
import { isOpen, type Line, Switchboard } from './switchboard';
import { relayFor } from './turn-credentials';

/** Three rounds of `keepAlive`. */
const CONNECTED_FOR_MS = MINUTE_MS;

/** Who is in each call. A room is forgotten once nobody is connected: the apps come back by themselves. */
export class Rooms {
  readonly #rooms: SharedMap<Room & Expiring>;
  readonly #switchboard: Switchboard;
  readonly #inTurn = pLimit(1);
  #hasMissedMessages = false;

  constructor(private readonly deps: Dependencies) {
    this.#rooms = deps.cluster.map('call rooms');
    this.#switchboard = new Switchboard(deps.cluster);
    deps.cluster.onReturn(() => {
      this.#hasMissedMessages = true;
    });
  }

  async isLive(bookingId: string): Promise<boolean> {
    return this.#inUse(await this.#rooms.get(bookingId)).liveUntilMs > this.#nowMs();
  }

  enter(line: Line): Promise<void> {
    const { seat } = line;
    return this.#inTurn(() => {
      this.#switchboard.lines.set(seat.id, line);
      return this.#change(seat.bookingId, (room) => {
        const orders = takeSeat(room, seat);
        return isSeated(room, seat) ? [...orders, ...this.#meet(room)] : orders;
      });
    });
  }

  pass(from: Seat, toJoinId: string, signal: CallSignal): Promise<void> {
    return this.#switchboard.pass(from, toJoinId, signal);
  }

  /** For a line that has left or lost its socket. If this fails, `review` does it again. */
  release(line: Line): Promise<void> {
    const { seat } = line;
    return this.#inTurn(async () => {
      if (!this.#switchboard.lines.has(seat.id)) return;
      let hasGivenUpSeat = false;
      await this.#change(seat.bookingId, (room) => {
        hasGivenUpSeat = line.hasLeft && isSeated(room, seat);
        if (hasGivenUpSeat) return giveUpSeat(room, seat);
        for (const each of room.seats) if (each.id === seat.id) each.connectedUntilMs = 0;
        return [];
      });
      this.#switchboard.lines.delete(seat.id);
      if (hasGivenUpSeat) line.onLeft();
    });
  }

  /** Removes those who may no longer be in a call that this server has a part in, wherever their socket is. */
  async review(): Promise<void> {
    for (const line of [...this.#switchboard.lines.values()]) if (!isOpen(line)) await this.release(line);
    if (this.#hasMissedMessages) {
      // Meeting again makes the apps repeat whatever matters.
      await this.#changeEach((room) => this.#meet(room));
      this.#hasMissedMessages = false;
    }
    for (const bookingId of this.#bookingIds()) await this.#inTurn(() => this.#review(bookingId));
  }

  /** The server sends the pings and the renewals, because a device in the background may not run its timers. */
  async keepAlive(): Promise<void> {
    const { lines } = this.#switchboard;
    try {
      await this.#changeEach((room) => this.#renew(room).filter(({ seatId }) => lines.has(seatId)));
    } finally {
      this.#switchboard.ping();
    }
  }

  /** Tells the other servers that this one's callers are no longer connected. */
  async close(): Promise<void> {
    await Promise.allSettled([...this.#switchboard.lines.values()].map((line) => this.release(line)));
  }

  async #review(bookingId: string): Promise<void> {
    const room = this.#inUse(await this.#rooms.get(bookingId));
    for (const line of this.#switchboard.linesOf(bookingId)) {
      // Another server gave its seat away, and the order to close it was lost. The app asks again.
      if (!isSeated(room, line.seat) && line.wasUnseated) line.socket.close();
      line.wasUnseated = !isSeated(room, line.seat);
    }
    for (const seat of room.seats) {
      const standing = await standingOf(this.deps, seat);
      if (typeof standing === 'string') {
        await this.#change(bookingId, (latest) =>
          isSeated(latest, seat) ? [...giveUpSeat(latest, seat), turnAway(seat, standing)] : [],
        );
        continue;
      }
      const waitsAlone = !otherThan(room, seat) && room.liveUntilMs <= this.#nowMs();
      if (waitsAlone && joinWindow(standing.booking, this.deps.clock.now()) === 'closed') {
        // The app is then refused a new token, and hangs up unless its media is still flowing.
        await this.#switchboard.carryOut([{ seatId: seat.id, end: 'close' }]);
      }
    }
  }

  async #change(bookingId: string, apply: (room: Room) => Order[]): Promise<void> {
    let orders: Order[] = [];
    await this.#rooms.change(bookingId, (stored) => {
      const room = this.#inUse(stored);
      orders = apply(room);
      for (const seat of room.seats) {
        const line = this.#switchboard.lines.get(seat.id);
        if (line && isOpen(line)) seat.connectedUntilMs = this.#nowMs() + CONNECTED_FOR_MS;
      }
      return room.seats.length > 0 ? { ...room, expiresAtMs: this.#nowMs() + DAY_MS } : undefined;
    });
    await this.#switchboard.carryOut(orders);
  }

  async #changeEach(apply: (room: Room) => Order[]): Promise<void> {
    for (const bookingId of this.#bookingIds()) await this.#inTurn(() => this.#change(bookingId, apply));
  }

  #inUse(room: Room | undefined): Room {
    const isHeld = (seat: Seat): boolean => this.#switchboard.lines.has(seat.id) || this.#isConnected(seat);
    return room?.seats.some(isHeld) ? room : { seats: [], liveUntilMs: 0 };
  }

  #meet(room: Room): Order[] {
    const renewals = this.#renew(room);
    return renewals.length > 0 ? [...renewals, ...introductions(room)] : [];
  }

  /** Does nothing unless both sides are connected. */
  #renew(room: Room): Order[] {
    if (room.seats.filter((seat) => this.#isConnected(seat)).length < 2) return [];
    room.liveUntilMs = this.#nowMs() + LIVE_FOR_MS;
    return room.seats.map((seat) => {
      const relay = relayFor(this.deps, seat.userId, seat.endsAt);
      return {
        seatId: seat.id,
        message: { type: 'renewal', livePass: issueLivePass(this.deps, seat), relay },
      };
    });
  }

  #isConnected(seat: Seat): boolean {
    const line = this.#switchboard.lines.get(seat.id);
    return line ? isOpen(line) : seat.connectedUntilMs > this.#nowMs();
  }

  #bookingIds(): Set<string> {
    return new Set([...this.#switchboard.lines.values()].map(({ seat }) => seat.bookingId));
  }

  #nowMs(): number {
    return this.deps.clock.now().getTime();
  }
}
