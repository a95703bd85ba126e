import type { CallEnding, CallServerMessage, CallSignal } from '@portal/contract';
import { type BookedTime, joinWindow } from '@portal/domain';
import type { WebSocket } from 'ws';
import type { Dependencies } from '../../core/dependencies';
import { standingOf } from './call-access';
import type { Admission } from './call-tokens';
import { issueLivePass, LIVE_FOR_MS } from './live-pass';
import { relayFor } from './turn-credentials';

const MAX_UNREAD_BYTES = 1024 * 1024;

/** One person's place in a call. It outlasts its socket, since the media may still be flowing. */
export interface Seat extends Admission {
  userId: string;
  makesOffers: boolean;
  endsAt: string;
  socket: WebSocket;
  hasAnsweredPing: boolean;
}

interface Room {
  seats: Map<string, Seat>;
  liveUntilMs: number;
}

function isConnected({ socket }: Seat): boolean {
  return socket.readyState === socket.OPEN;
}

function send({ socket }: Pick<Seat, 'socket'>, message: CallServerMessage): void {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

function turnAway(socket: WebSocket, reason: CallEnding): void {
  send({ socket }, { type: 'ended', reason });
  socket.close();
}

/** Who is in each call. Held in memory: after a restart the apps come back by themselves. */
export class Rooms {
  readonly #rooms = new Map<string, Room>();

  constructor(private readonly deps: Dependencies) {}

  isLive(bookingId: string): boolean {
    return (this.#rooms.get(bookingId)?.liveUntilMs ?? 0) > this.deps.clock.now().getTime();
  }

  /** A person is in a call from one device, the last on which they pressed Join. */
  enter(seat: Seat): void {
    const room = this.#rooms.get(seat.bookingId) ?? { seats: new Map<string, Seat>(), liveUntilMs: 0 };
    this.#rooms.set(seat.bookingId, room);
    const earlier = room.seats.get(seat.userId);
    const isOtherDevice = earlier !== undefined && earlier.joinId !== seat.joinId;
    if (isOtherDevice && seat.isResuming) {
      turnAway(seat.socket, 'replaced');
      return;
    }
    if (isOtherDevice) turnAway(earlier.socket, 'replaced');
    else earlier?.socket.terminate();
    room.seats.set(seat.userId, seat);
    room.liveUntilMs = Math.max(room.liveUntilMs, seat.liveUntilMs);

    const other = this.#otherThan(seat);
    if (!other || !isConnected(other)) return;
    this.#renew(room);
    send(seat, { type: 'peer', joinId: other.joinId, makesOffers: seat.makesOffers });
    send(other, { type: 'peer', joinId: seat.joinId, makesOffers: other.makesOffers });
  }

  pass(from: Seat, toJoinId: string, signal: CallSignal): void {
    const other = this.#otherThan(from);
    if (other?.joinId === toJoinId && this.#isSeated(from)) send(other, signal);
  }

  /** Returns false if the seat had been given up or taken already. */
  leave(seat: Seat): boolean {
    if (!this.#isSeated(seat)) return false;
    const other = this.#otherThan(seat);
    if (other) send(other, { type: 'left' });
    this.#rooms.get(seat.bookingId)?.seats.delete(seat.userId);
    return true;
  }

  /** Media does not pass through the server, so it is the other side, told `left`, that cuts it off. */
  async removeThoseWithoutAccess(): Promise<void> {
    for (const [bookingId, { seats }] of this.#rooms) {
      for (const seat of [...seats.values()]) {
        const standing = await standingOf(this.deps, seat);
        if (typeof standing === 'string') {
          if (this.leave(seat)) turnAway(seat.socket, standing);
        } else if (this.#waitsInVain(seat, standing.booking)) {
          // The app is then refused a new token, and hangs up unless its media is still flowing.
          seat.socket.close();
        }
      }
      if (![...seats.values()].some(isConnected)) this.#rooms.delete(bookingId);
    }
  }

  /** The server sends the pings and the renewals, because a device in the background may not run its timers. */
  keepAlive(): void {
    for (const room of this.#rooms.values()) {
      const connected = [...room.seats.values()].filter(isConnected);
      if (connected.length === 2) this.#renew(room);
      for (const seat of connected) {
        if (seat.hasAnsweredPing) seat.socket.ping();
        else seat.socket.terminate();
        seat.hasAnsweredPing = false;
      }
    }
  }

  #renew(room: Room): void {
    room.liveUntilMs = this.deps.clock.now().getTime() + LIVE_FOR_MS;
    for (const seat of room.seats.values()) {
      const relay = relayFor(this.deps, seat.userId, seat.endsAt);
      send(seat, { type: 'renewal', livePass: issueLivePass(this.deps, seat), relay });
    }
  }

  #waitsInVain(seat: Seat, booking: BookedTime): boolean {
    if (this.#otherThan(seat) || this.isLive(seat.bookingId)) return false;
    return joinWindow(booking, this.deps.clock.now()) === 'closed';
  }

  #isSeated(seat: Seat): boolean {
    return this.#rooms.get(seat.bookingId)?.seats.get(seat.userId) === seat;
  }

  #otherThan({ bookingId, userId }: Seat): Seat | undefined {
    return [...(this.#rooms.get(bookingId)?.seats.values() ?? [])].find((seat) => seat.userId !== userId);
  }
}
