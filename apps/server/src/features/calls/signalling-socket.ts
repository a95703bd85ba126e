import { randomUUID } from 'node:crypto';
import { CALL_PATH, type CallerMessage, callerMessage } from '@portal/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { audit } from '../../core/audit';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notSignedIn } from '../../core/errors';
import { RateLimit, RateLimitError } from '../../core/rate-limit';
import type { Tickets } from '../../core/tickets';
import { transact } from '../../core/transaction';
import { DatabaseUnavailableError } from '../../db/unavailable';
import { requireOwnOrigin } from '../../http/origin';
import { type Participant, standingOf } from './call-access';
import type { Admission, Seat } from './room';
import type { Rooms } from './rooms';
import { isOpen, type Line } from './switchboard';

const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

/** One try at connecting takes a few dozen. */
const MESSAGES_PER_MINUTE = 600;

function parseMessage(data: RawData): CallerMessage {
  return callerMessage.parse(JSON.parse(String(data)));
}

export function registerSignalling(
  app: FastifyInstance,
  deps: Dependencies,
  tokens: Tickets<Admission>,
  rooms: Rooms,
): void {
  const messages = new RateLimit(deps.clock, { limit: MESSAGES_PER_MINUTE, windowMs: MINUTE_MS });
  const admitted = new WeakMap<FastifyRequest, Participant & { admission: Admission }>();

  function record({ caller, booking }: Participant, action: 'call.joined' | 'call.left'): void {
    transact(deps, caller.userId, (tx) =>
      audit(tx, { action, firmId: caller.firmId, subjectId: booking.id }),
    ).catch((error: unknown) => deps.log.error('Auditing a call', error));
  }

  function serve(socket: WebSocket, participant: Participant, admission: Admission): void {
    const { userId } = participant.caller;
    const { accountantId, end: endsAt } = participant.booking;
    const makesOffers = userId === accountantId;
    const seat: Seat = { ...admission, id: randomUUID(), userId, makesOffers, endsAt, connectedUntilMs: 0 };
    const onLeft = (): void => record(participant, 'call.left');
    const line: Line = { seat, socket, hasAnsweredPing: true, hasLeft: false, onLeft };

    /** The app opens another socket, and then says again whatever was lost. */
    function giveUp(error: unknown): void {
      if (!(error instanceof DatabaseUnavailableError)) deps.log.error('Signalling', error);
      socket.close(TRY_AGAIN_LATER);
    }

    function leave(): void {
      line.hasLeft = true;
      rooms.release(line).then(() => socket.close(), giveUp);
    }

    socket.on('pong', () => {
      line.hasAnsweredPing = true;
    });
    socket.on('close', () => rooms.release(line).catch(giveUp));
    socket.on('message', (data) => {
      if (!isOpen(line) || line.hasLeft) return;
      try {
        messages.take(userId);
        const message = parseMessage(data);
        if (message.type === 'signal') rooms.pass(seat, message.to, message.signal).catch(giveUp);
        else leave();
      } catch (error) {
        socket.close(
          POLICY_VIOLATION,
          error instanceof RateLimitError ? 'Too many messages' : 'Not a signal',
        );
      }
    });
    // Nothing that it says is read until it has a seat, or has been refused one.
    socket.pause();
    rooms
      .enter(line)
      .catch(giveUp)
      .finally(() => socket.resume());
    if (!admission.isResuming) record(participant, 'call.joined');
  }

  app.get<{ Querystring: { token?: unknown } }>(
    CALL_PATH,
    {
      websocket: true,
      async preValidation(request) {
        requireOwnOrigin(deps, request);
        const admission = await tokens.redeem(String(request.query.token));
        const standing = admission && (await standingOf(deps, admission));
        if (!admission || typeof standing !== 'object') throw notSignedIn();
        admitted.set(request, { ...standing, admission });
      },
    },
    (socket, request) => {
      const found = admitted.get(request);
      if (found) serve(socket, found, found.admission);
    },
  );
}
