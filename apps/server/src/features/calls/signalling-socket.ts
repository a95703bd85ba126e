import { CALL_PATH, type CallerMessage, callerMessage } from '@portal/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { audit } from '../../core/audit';
import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notSignedIn } from '../../core/errors';
import { RateLimit, RateLimitError } from '../../core/rate-limit';
import { transact } from '../../core/transaction';
import { requireOwnOrigin } from '../../http/origin';
import { type Participant, standingOf } from './call-access';
import type { Admission, CallTokens } from './call-tokens';
import type { Rooms, Seat } from './rooms';

const POLICY_VIOLATION = 1008;

/** One try at connecting takes a few dozen. */
const MESSAGES_PER_MINUTE = 600;

function parseMessage(data: RawData): CallerMessage {
  return callerMessage.parse(JSON.parse(String(data)));
}

export function registerSignalling(
  app: FastifyInstance,
  deps: Dependencies,
  tokens: CallTokens,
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
    const seat: Seat = { ...admission, userId, makesOffers, endsAt, socket, hasAnsweredPing: true };

    function leave(): void {
      if (rooms.leave(seat)) record(participant, 'call.left');
      socket.close();
    }

    socket.on('pong', () => {
      seat.hasAnsweredPing = true;
    });
    socket.on('message', (data) => {
      if (socket.readyState !== socket.OPEN) return;
      try {
        messages.take(userId);
        const message = parseMessage(data);
        if (message.type === 'signal') rooms.pass(seat, message.to, message.signal);
        else leave();
      } catch (error) {
        socket.close(
          POLICY_VIOLATION,
          error instanceof RateLimitError ? 'Too many messages' : 'Not a signal',
        );
      }
    });
    rooms.enter(seat);
    if (!admission.isResuming) record(participant, 'call.joined');
  }

  app.get<{ Querystring: { token?: unknown } }>(
    CALL_PATH,
    {
      websocket: true,
      async preValidation(request) {
        requireOwnOrigin(deps, request);
        const admission = tokens.redeem(String(request.query.token));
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
