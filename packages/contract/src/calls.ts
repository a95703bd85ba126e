import { z } from 'zod';
import { id } from './fields';
import { EVERYONE, type Route } from './route';

/** The signalling socket opens here, with `?token=` from `createCallToken`. */
export const CALL_PATH = '/api/calls/signalling';

/** A browser's offer is about 8,000 characters. */
const sdp = z.string().max(32_000);

/** Numbers the offers of one connection, so that a late answer to an earlier one is known for what it is. */
const round = z.number().int().min(1);

const iceServer = z.object({
  urls: z.array(z.string()),
  username: z.string().optional(),
  credential: z.string().optional(),
});

export const callRelay = z
  .object({ iceServers: z.array(iceServer), iceTransportPolicy: z.enum(['all', 'relay']) })
  .describe('An RTCConfiguration, with time-limited TURN credentials');
export type CallRelay = z.infer<typeof callRelay>;

const callPresence = z.object({
  isMuted: z.boolean(),
  video: z.enum(['camera', 'screen', 'paused', 'off']),
});
export type CallPresence = z.infer<typeof callPresence>;

/** What one side says to the other. The server passes it on and keeps none of it. */
const callSignal = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), round, sdp }),
  z.object({ type: z.literal('answer'), round, sdp }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(1000),
    sdpMid: z.string().max(64).nullable(),
    sdpMLineIndex: z.number().int().min(0).max(64).nullable(),
  }),
  z.object({ type: z.literal('restart') }),
  callPresence.extend({ type: z.literal('presence') }),
]);
export type CallSignal = z.infer<typeof callSignal>;

export const callerMessage = z.discriminatedUnion('type', [
  /** `to` is the other side's `joinId`, so a signal never reaches a connection that it was not meant for. */
  z.object({ type: z.literal('signal'), to: id, signal: callSignal }),
  z.object({ type: z.literal('leave') }),
]);
export type CallerMessage = z.infer<typeof callerMessage>;

const CALL_ENDINGS = ['replaced', 'cancelled', 'withdrawn'] as const;
export type CallEnding = (typeof CALL_ENDINGS)[number];

export const callServerMessage = z.union([
  callSignal,
  /** Both sides get this each time that both sockets are open. A new `joinId` needs a new connection. */
  z.object({ type: z.literal('peer'), joinId: id, makesOffers: z.boolean() }),
  z.object({ type: z.literal('left') }),
  z.object({ type: z.literal('renewal'), livePass: z.string(), relay: callRelay }),
  z.object({ type: z.literal('ended'), reason: z.enum(CALL_ENDINGS) }),
]);
export type CallServerMessage = z.infer<typeof callServerMessage>;

export const callRoutes = {
  createCallToken: {
    method: 'POST',
    path: '/api/bookings/{bookingId}/call-token',
    summary: 'A token that opens the signalling socket once, for the booking’s client or accountant',
    roles: EVERYONE,
    params: z.object({ bookingId: id }),
    body: z.object({
      joinId: id.describe('Made up at each Join, and kept for as long as the peer connection is'),
      isResuming: z
        .boolean()
        .default(false)
        .describe('True when only reopening the socket, which never displaces another device'),
      livePass: z
        .string()
        .max(200)
        .optional()
        .describe('From the last `renewal` on the socket. Needed after the end time'),
    }),
    output: z.object({ callId: id, token: z.string(), relay: callRelay }),
    errors: ['conflict'],
    changes: [],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
