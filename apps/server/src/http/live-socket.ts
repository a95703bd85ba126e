import { LIVE_PATH } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../core/dependencies';
import { notSignedIn } from '../core/errors';
import type { LiveHub } from '../core/live';
import { requireOwnOrigin } from './origin';

const MAX_MESSAGE_BYTES = 1024;

export function registerLiveSocket(app: FastifyInstance, deps: Dependencies, live: LiveHub): void {
  app.get<{ Querystring: { ticket?: unknown } }>(
    LIVE_PATH,
    {
      websocket: true,
      async preValidation(request) {
        requireOwnOrigin(deps, request);
        request.caller = (await live.redeemTicket(String(request.query.ticket))) ?? null;
        if (!request.caller) throw notSignedIn();
      },
    },
    (socket, { caller }) => {
      // The app sends nothing on this socket.
      socket.on('message', (data: Buffer) => data.length > MAX_MESSAGE_BYTES && socket.terminate());
      if (caller) live.add(caller, socket);
    },
  );
}
