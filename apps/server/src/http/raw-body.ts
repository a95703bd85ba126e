import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { HOUR_MS, MINUTE_MS } from '../core/clock';
import { ApiError } from '../core/errors';

declare module 'fastify' {
  interface FastifyInstance {
    afterRawBody(request: FastifyRequest): Promise<void>;
  }
}

/** Node has one limit for every request, so it has to suit 20 MB at 3 kB a second. */
export const SLOWEST_UPLOAD_MS = 2 * HOUR_MS;

/** Any other body must arrive in this time, and an upload may go this long without a byte. */
const PATIENCE_MS = MINUTE_MS;

const timers = new WeakMap<IncomingMessage, NodeJS.Timeout>();

/** Drops a request whose body is a minute in coming. Only `rawBody` gives more time. */
export function limitBodyTime(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw }, _reply, done) => {
    if (raw.headers['content-length'] || raw.headers['transfer-encoding']) {
      const timer = setTimeout(() => raw.complete || raw.destroy(), PATIENCE_MS).unref();
      timers.set(raw, timer);
      raw.once('close', () => clearTimeout(timer));
    }
    done();
  });
}

/** Lets the routes of `app` take any body unread, whatever its Content-Type says. `afterRawBody` may still refuse it. */
export function acceptRawBodies(app: FastifyInstance, afterRawBody: FastifyInstance['afterRawBody']): void {
  app.decorate('afterRawBody', afterRawBody);
  app.addHook('onRequest', (request, _reply, done) => {
    request.raw.headers['content-type'] = 'application/octet-stream';
    done();
  });
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));
  app.addHook('onSend', async (request, reply, payload) =>
    typeof payload === 'string' && !request.raw.readableEnded ? earlyReply(request, reply, payload) : payload,
  );
}

/**
 * Sends the whole reply now, but ends it only when the rest of the body has been thrown away. Closing on
 * unread bytes resets the connection, and a sender that was still writing would never see the reply.
 */
function earlyReply({ raw }: FastifyRequest, reply: FastifyReply, text: string): Readable {
  async function* replyThenWait(): AsyncIterable<string> {
    yield text;
    await finished(raw.resume()).catch(() => {});
  }
  reply.header('content-length', Buffer.byteLength(text));
  return Readable.from(replyThenWait());
}

/** The body as it arrives. Giving up on it leaves the connection open for the refusal. */
export async function* rawBody(request: FastifyRequest): AsyncIterable<Buffer> {
  const { raw } = request;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      timers.get(raw)?.refresh();
      yield chunk;
    }
  } catch (error) {
    if (raw.complete) throw error;
    throw new ApiError('invalid_input', 'The upload was cut short. Please try again.');
  }
  // It may have taken hours, in which its sender can have been signed out.
  await request.server.afterRawBody(request);
}
