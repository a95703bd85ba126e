import {
  API_LEVEL,
  API_LEVEL_HEADER,
  IDEMPOTENCY_HEADER,
  type Route,
  type RouteName,
  type Routes,
  routes,
  type WriteRoute,
} from '@portal/contract';
import type { Role } from '@portal/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { type Caller, findCaller, findSession } from '../core/access';
import type { AccessTokens } from '../core/access-tokens';
import { MINUTE_MS } from '../core/clock';
import type { Dependencies } from '../core/dependencies';
import { ApiError, notSignedIn } from '../core/errors';
import { RateLimit } from '../core/rate-limit';
import { replyOnce } from '../core/stored-replies';
import { type Tx, transact } from '../core/transaction';
import { type Download, sendDownload } from './download';
import { type Handlers, Serialised } from './handler';
import { parseInput } from './input';
import { requireOwnOrigin } from './origin';
import { acceptRawBodies } from './raw-body';
import { sharedLookUp } from './shared-look-up';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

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
  // An app sends its reads in bursts.
  const sessionWithId = sharedLookUp((sessionId) => findSession(deps.db, sessionId));

  async function admit(request: FastifyRequest, route: Route, roles: readonly Role[]): Promise<void> {
    const { authorization = '' } = request.headers;
    const sessionId = BEARER.test(authorization) && (await accessTokens.sessionIdOf(authorization.slice(7)));
    const caller = sessionId && (await sessionWithId(sessionId));
    if (!caller) throw notSignedIn();
    request.caller = caller;
    if (caller.mustEnrol && !route.isOpenBeforeEnrolment) {
      throw new ApiError(
        'two_factor_required',
        'Your firm requires two-factor sign-in. Set it up to carry on.',
      );
    }
    if (!roles.includes(caller.role))
      throw new ApiError('forbidden', 'Your account is not allowed to do this.');
    userRequests.take(caller.userId);
  }

  /** Resolves to the reply as JSON. Transactions run one at a time, so a concurrent repeat finds the first. */
  function writeQueued(
    name: string,
    route: WriteRoute,
    request: FastifyRequest,
    input: object,
    handle: (tx: Tx) => Promise<unknown>,
  ): Promise<string> {
    const { userId } = request.caller as Caller;
    const key = route.needsNoKey ? undefined : request.headers[IDEMPOTENCY_HEADER];
    return transact(deps, userId, (tx) => {
      const work = async (): Promise<string> => JSON.stringify((await handle(tx)) ?? null);
      return key === undefined
        ? work()
        : replyOnce(tx, { userId, key: String(key), request: [name, input] }, work);
    });
  }

  function register(scope: FastifyInstance, name: string, route: Route): void {
    const { method, roles } = route;
    const handle = handlers[name as RouteName] as (context: object) => Promise<unknown>;
    const isQueued = route.method !== 'GET' && route.offline === 'queued' && !route.takes;
    scope.route({
      method,
      url: route.path.replace(/\{(\w+)\}/g, ':$1'),
      // HEAD would decrypt a file, and count as opening it.
      exposeHeadRoute: !route.gives,
      async onRequest(request) {
        if (Number(request.headers[API_LEVEL_HEADER]) < API_LEVEL) {
          throw new ApiError(
            'update_required',
            'Update the app to carry on. Nothing on this device is lost.',
          );
        }
        if (roles !== 'public') await admit(request, route, roles);
        else if (method !== 'GET') requireOwnOrigin(deps, request);
      },
      async handler(request, reply) {
        const input = parseInput(route, request);
        const { params, query, body } = input;
        const context = { params, query, body, caller: request.caller, request, reply };
        const result = await (isQueued
          ? writeQueued(name, route, request, input, (tx) => handle({ ...context, tx }))
          : handle(context));
        reply.header('cache-control', 'no-store');
        if (route.gives) return sendDownload(deps.log, reply, result as Download);
        if (!route.output) return reply.code(204).send();
        reply.type('application/json; charset=utf-8');
        if (isQueued) return result;
        return result instanceof Serialised ? result.bytes : JSON.stringify(result);
      },
    });
  }

  app.decorateRequest('caller', null);
  const named = Object.entries<Route>(routes);
  for (const [name, route] of named) if (!route.takes) register(app, name, route);
  app.register(async (uploads) => {
    acceptRawBodies(uploads, async ({ caller }) => {
      if (caller && !(await findCaller(deps.db, caller.sessionId))) throw notSignedIn();
    });
    for (const [name, route] of named) if (route.takes) register(uploads, name, route);
  });
}
