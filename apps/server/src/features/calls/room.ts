import type { CallEnding, CallServerMessage } from '@portal/contract';

/** What a call token stands for. */
export interface Admission {
  sessionId: string;
  bookingId: string;
  joinId: string;
  isResuming: boolean;
  /** Until when the call counts as live, by the pass that was shown. */
  liveUntilMs: number;
}

/** One person's place in a call. It outlasts its socket, since the media may still be flowing. */
export interface Seat extends Admission {
  /** Names the socket, on whichever server has it. */
  id: string;
  userId: string;
  makesOffers: boolean;
  endsAt: string;
  /** Its server keeps moving this on, so it lapses if that server dies. */
  connectedUntilMs: number;
}

export interface Room {
  seats: Seat[];
  liveUntilMs: number;
}

/** What is to be done to one seat's socket. */
export interface Order {
  seatId: string;
  message?: CallServerMessage;
  end?: 'close' | 'terminate';
}

export function otherThan(room: Room, { userId }: Seat): Seat | undefined {
  return room.seats.find((seat) => seat.userId !== userId);
}

export function isSeated(room: Room, { id }: Seat): boolean {
  return room.seats.some((seat) => seat.id === id);
}

export function turnAway({ id }: Seat, reason: CallEnding): Order {
  return { seatId: id, message: { type: 'ended', reason }, end: 'close' };
}

/** A person is in a call from one device, the last on which they pressed Join. */
export function takeSeat(room: Room, seat: Seat): Order[] {
  const earlier = room.seats.find(({ userId }) => userId === seat.userId);
  const isOtherDevice = earlier !== undefined && earlier.joinId !== seat.joinId;
  if (isOtherDevice && seat.isResuming) return [turnAway(seat, 'replaced')];

  room.seats = [...room.seats.filter((each) => each !== earlier), seat];
  room.liveUntilMs = Math.max(room.liveUntilMs, seat.liveUntilMs);
  if (!earlier) return [];
  return [isOtherDevice ? turnAway(earlier, 'replaced') : { seatId: earlier.id, end: 'terminate' }];
}

/** Media does not pass through the server, so it is the other side, told `left`, that cuts it off. */
export function giveUpSeat(room: Room, seat: Seat): Order[] {
  room.seats = room.seats.filter(({ id }) => id !== seat.id);
  return room.seats.map(({ id }) => ({ seatId: id, message: { type: 'left' } }));
}

export function introductions(room: Room): Order[] {
  return room.seats.flatMap((seat): Order[] => {
    const other = otherThan(room, seat);
    if (!other) return [];
    return [
      { seatId: seat.id, message: { type: 'peer', joinId: other.joinId, makesOffers: seat.makesOffers } },
    ];
  });
}
