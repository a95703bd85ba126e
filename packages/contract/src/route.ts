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
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route with no output replies 204. */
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
}

export type Route = ReadRoute | WriteRoute;

type InputPart = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

/** What a handler receives, tidied and checked. */
export type ParsedInput<R> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteOutput<R> = R extends { output: infer Schema } ? z.output<Schema> : undefined;

/** The path and query string of one request. */
export function requestPath(route: Route, input: { params?: object; query?: object }): string {
  const params: Record<string, unknown> = { ...input.params };
  const path = route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}
