import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const LOOK_EVERY_MS = 20;

/** Has a closing server wait for the requests in hand. By then Fastify is already answering new ones with 503. */
export function finishRequestsOnClose(app: FastifyInstance, graceMs: number): void {
  let openCount = 0;
  const onEnd = (): void => {
    openCount -= 1;
  };
  app.server.on('request', (_request, response) => {
    openCount += 1;
    response.on('close', onEnd);
  });
  app.addHook('preClose', async () => {
    const endAtMs = performance.now() + graceMs;
    while (openCount > 0 && performance.now() < endAtMs) await pause(LOOK_EVERY_MS);
  });
}
