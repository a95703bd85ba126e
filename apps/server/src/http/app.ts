import type { AddressInfo } from 'node:net';
import websocket from '@fastify/websocket';
import type { Routes } from '@portal/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import type { AccessTokens } from '../core/access-tokens';
import type { Dependencies } from '../core/dependencies';
import { CommandError, messageOf } from '../core/errors';
import type { LiveHub } from '../core/live';
import { listeningUrl, type Settings } from '../core/settings';
import { registerApi } from './api';
import { finishRequestsOnClose } from './draining';
import { replyWithError } from './error-replies';
import type { Feature } from './feature';
import type { Handlers } from './handler';
import { acceptOnlyJson } from './input';
import { registerLiveSocket } from './live-socket';
import { limitBodyTime, SLOWEST_UPLOAD_MS } from './raw-body';
import { RefusalLog } from './refusal-log';
import { registerPageHeaders, registerReplyHeaders } from './security-headers';
import { registerWebApp, stylesOfApp, WEB_DIR } from './web-app';

const MAX_BODY_BYTES = 64 * 1024;

export interface PageOptions {
  /** Adds pages beside the web app, under the same security headers. */
  extraRoutes?: (app: FastifyInstance) => void | Promise<void>;
  webDir?: string;
  /** How long requests in hand may take to finish once the server is closing. */
  graceMs?: number;
}

function refuseSchemas(): never {
  throw new Error('Give the route a zod schema in the contract, not a JSON schema.');
}

export async function buildApp(
  deps: Dependencies,
  parts: {
    handlers: Handlers<Routes>;
    accessTokens: AccessTokens;
    live: LiveHub;
    features: readonly Feature<object>[];
  },
  { extraRoutes, webDir = WEB_DIR, graceMs }: PageOptions,
): Promise<FastifyInstance> {
  const { trustedProxies } = deps.settings;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Browsers hold spare connections open, which would otherwise keep the server from stopping.
    forceCloseConnections: true,
    // Its ten seconds would also cut short the wait for requests when closing.
    pluginTimeout: 0,
    // Left to itself, Fastify loads Ajv and a serialiser for JSON schemas, which no route has.
    schemaController: { compilersFactory: { buildValidator: refuseSchemas, buildSerializer: refuseSchemas } },
    frameworkErrors: (error, _request, reply) => replyWithError(deps.log, error, reply),
  });
  const refusals = new RefusalLog(deps);
  app.decorateRequest('claimedUserId', undefined);
  app.setErrorHandler((error, request, reply) => {
    refusals.record(request, error);
    return replyWithError(deps.log, error, reply);
  });
  registerReplyHeaders(app, deps);
  if (graceMs) finishRequestsOnClose(app, graceMs);
  acceptOnlyJson(app);
  limitBodyTime(app);
  // A phone that has gone quiet would hold up a polite goodbye.
  await app.register(websocket, {
    options: { maxPayload: MAX_BODY_BYTES },
    preClose: async () => {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });
  // A refused upgrade ends its connection, which a proxy must not keep for another request.
  app.addHook('onRequest', (request, reply, done) => {
    if (request.ws) reply.header('connection', 'close');
    done();
  });

  registerApi(app, deps, parts.accessTokens, parts.handlers);
  registerLiveSocket(app, deps, parts.live);
  for (const { endpoints } of parts.features) await app.register(async (scope) => endpoints?.(scope));
  await app.register(async (pages) => {
    await registerPageHeaders(pages, deps, stylesOfApp(webDir));
    await extraRoutes?.(pages);
    for (const feature of parts.features) await pages.register(async (scope) => feature.pages?.(scope));
    await registerWebApp(pages, webDir);
  });
  return app;
}

/** Resolves to the address listened on. */
export async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new CommandError(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
    }
    throw new CommandError(`Could not listen on ${host}, port ${port}: ${messageOf(error)}.`, {
      cause: error,
    });
  }
  return listeningUrl(host, (app.server.address() as AddressInfo).port);
}
