import { ROLES, type Role } from '@portal/domain';
import type { z } from 'zod';
import type { ErrorCode } from './errors';
import type { Topic } from './live';

export const EVERYONE: readonly Role[] = ROLES;
export const STAFF: readonly Role[] = ['accountant', 'admin'];
export const ADMIN: readonly Role[] = ['admin'];

interface BaseRoute {
  /** Parameters are written `{name}`. */
  path: `/api/${string}`;
  summary: string;
  roles: readonly Role[] | 'public';
  /** Open to staff who must first set up two-factor sign-in. Any other route refuses them. */
  isOpenBeforeEnrolment?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** For a body of raw bytes: the types accepted, whatever the request says it holds. */
  takes?: readonly string[];
  /** For a reply of raw bytes: the types it may have. */
  gives?: readonly string[];
  /** A route with neither this nor `gives` replies 204. */
  output?: z.ZodType;
  /** Codes beyond those that any route can give. */
  errors?: readonly ErrorCode[];
}

export interface ReadRoute extends BaseRoute {
  method: 'GET';
  shows: readonly Topic[];
}

export interface WriteRoute extends BaseRoute {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  changes: readonly Topic[];
  /** Whether the write may wait for a connection, or needs its answer at once. */
  offline: 'queued' | 'blocked';
  /** For a queued write that its own id makes safe to repeat. IDEMPOTENCY_HEADER is ignored on it. */
  needsNoKey?: true;
}

/** A queued write carries this header. Sent again with the same key, it gets its first reply and changes nothing. */
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export type Route = ReadRoute | WriteRoute;

/** What it takes to call a route and keep its reply: plain data, without the schemas, which are slow to build. */
export interface RouteFacts extends Pick<Route, 'method' | 'path' | 'takes' | 'gives'> {
  isPublic: boolean;
  hasOutput: boolean;
  /** Those that a read shows, or a write changes. */
  topics: readonly Topic[];
}

export function factsOf(route: Route): RouteFacts {
  const { method, path, takes, gives, roles, output } = route;
  const topics = route.method === 'GET' ? route.shows : route.changes;
  return {
    method,
    path,
    takes,
    gives,
    isPublic: roles === 'public',
    hasOutput: output !== undefined,
    topics,
  };
}

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives, tidied and checked. */
export type ParsedInput<R> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteOutput<R> = R extends { output: infer Schema } ? z.output<Schema> : undefined;

/** The path and query string of one request. */
export function requestPath(route: Pick<Route, 'path'>, input: { params?: object; query?: object }): string {
  const params: Record<string, unknown> = { ...input.params };
  const path = route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
