import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const LOOK_EVERY_MS = 20;

/** Has a closing server wait for the requests in hand. By then Fastify is already answering new ones with 503. */
export function finishRequestsOnClose(app: FastifyInstance, graceMs: number): void {
  // Replies go in order, so a connection is busy until its latest has gone, or it closes.
  const latest = new Map<Socket, ServerResponse>();
  app.server.on('connection', (socket) => socket.on('close', () => latest.delete(socket)));
  app.server.on('request', ({ socket }, response) => latest.set(socket, response));
  app.addHook('preClose', async () => {
    const endAtMs = performance.now() + graceMs;
    const isBusy = (): boolean => [...latest.values()].some((response) => !response.writableFinished);
    while (isBusy() && performance.now() < endAtMs) await pause(LOOK_EVERY_MS);
  });
}
