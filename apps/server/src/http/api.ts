import { type Route, type RouteName, type Routes, routes } from '@portal/contract';
import type { Role } from '@portal/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Caller, findCaller } from '../core/access';
import type { AccessTokens } from '../core/access-tokens';
import { MINUTE_MS } from '../core/clock';
import type { Dependencies } from '../core/dependencies';
import { ApiError, notSignedIn } from '../core/errors';
import { RateLimit } from '../core/rate-limit';
import { type Handlers, Serialised } from './handler';
import { parseInput } from './input';
import { requireOwnOrigin } from './origin';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
const BEARER = /^bearer /i;

/** Serves every route of the contract. Refusals come in a fixed order: session, role, input, ownership. */
export function registerApi(
  app: FastifyInstance,
  deps: Dependencies,
  accessTokens: AccessTokens,
  handlers: Handlers<Routes>,
): void {
  const userRequests = new RateLimit(deps.clock, {
    limit: deps.settings.requestsPerMinute,
    windowMs: MINUTE_MS,
  });

  async function admit(request: FastifyRequest, roles: readonly Role[]): Promise<void> {
    const { authorization = '' } = request.headers;
    const sessionId = BEARER.test(authorization) && (await accessTokens.sessionIdOf(authorization.slice(7)));
    const caller = sessionId && (await findCaller(deps.db, sessionId));
    if (!caller) throw notSignedIn();
    if (!roles.includes(caller.role))
      throw new ApiError('forbidden', 'Your account is not allowed to do this.');
    userRequests.take(caller.userId);
    request.caller = caller;
  }

  app.decorateRequest('caller', null);
  for (const [name, route] of Object.entries<Route>(routes)) {
    const { method, roles } = route;
    const handle = handlers[name as RouteName] as (context: object) => Promise<unknown>;
    app.route({
      method,
      url: route.path.replace(/\{(\w+)\}/g, ':$1'),
      async onRequest(request) {
        if (roles !== 'public') await admit(request, roles);
        else if (method !== 'GET') requireOwnOrigin(deps, request);
      },
      async handler(request, reply) {
        const { params, query, body } = parseInput(route, request);
        const result = await handle({ params, query, body, caller: request.caller, request, reply });
        reply.headers(API_HEADERS);
        if (!route.output) return reply.code(204).send();
        reply.type('application/json; charset=utf-8');
        return result instanceof Serialised ? result.bytes : JSON.stringify(result);
      },
    });
  }
}
