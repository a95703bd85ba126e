import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const LOOK_EVERY_MS = 20;

/** Has a closing server wait for the requests in hand. By then Fastify is already answering new ones with 503. */
export function finishRequestsOnClose(app: FastifyInstance, graceMs: number): void {
  // By connection, since a reply that is queued behind another never hears that its connection has closed.
  const inHand = new Map<Socket, Set<ServerResponse>>();
  app.server.on('connection', (socket) => {
    inHand.set(socket, new Set());
    socket.on('close', () => inHand.delete(socket));
  });
  app.server.on('request', ({ socket }, response) => {
    inHand.get(socket)?.add(response);
    response.on('close', () => inHand.get(socket)?.delete(response));
  });
  app.addHook('preClose', async () => {
    const endAtMs = performance.now() + graceMs;
    const isBusy = (): boolean => [...inHand.values()].some((responses) => responses.size > 0);
    while (isBusy() && performance.now() < endAtMs) await pause(LOOK_EVERY_MS);
  });
}
