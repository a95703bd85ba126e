import {
  ERROR_STATUS,
  type ErrorCode,
  errorReply,
  IDEMPOTENCY_HEADER,
  type Route,
  routes,
} from '@portal/contract';
import { z } from 'zod';

type Json = Record<string, unknown>;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const { $schema: _, ...rest } = z.toJSONSchema(schema, { io });
  return rest;
}

function content(schema: object): Json {
  return { content: { 'application/json': { schema } } };
}

function rawContent(mimes: readonly string[]): Json {
  return { content: Object.fromEntries(mimes.map((mime) => [mime, {}])) };
}

function takesKey(route: Route): boolean {
  return route.method !== 'GET' && route.offline === 'queued' && !route.needsNoKey;
}

const KEY_PARAMETER = {
  name: IDEMPOTENCY_HEADER,
  in: 'header',
  description: 'Sent again with the same key, the request gets its first reply and changes nothing',
  schema: { type: 'string', maxLength: 200 },
};

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query'): Json[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function errorResponses(route: Route): Json {
  const codes = new Set<ErrorCode>(route.errors);
  if (route.roles !== 'public') codes.add('not_signed_in').add('forbidden').add('rate_limited');
  else if (route.method !== 'GET') codes.add('forbidden').add('rate_limited');
  if (route.roles !== 'public' && !route.isOpenBeforeEnrolment) codes.add('two_factor_required');
  if (route.params) codes.add('not_found');
  if (route.query || route.body || route.takes || takesKey(route)) codes.add('invalid_input');
  if (route.body) codes.add('too_large');
  if (takesKey(route)) codes.add('conflict');

  const responses: Json = {};
  for (const code of codes) {
    const status = ERROR_STATUS[code];
    const description = [...codes].filter((other) => ERROR_STATUS[other] === status).join(', ');
    responses[status] = { description, ...content({ $ref: '#/components/schemas/Error' }) };
  }
  return responses;
}

function operation(name: string, route: Route): Json {
  const reply = route.output
    ? content(jsonSchema(route.output, 'output'))
    : route.gives && rawContent(route.gives);
  const body = route.body ? content(jsonSchema(route.body, 'input')) : route.takes && rawContent(route.takes);
  const success = { [reply ? 200 : 204]: { description: 'Done', ...reply } };
  return {
    operationId: name,
    summary: route.summary,
    description: route.roles === 'public' ? 'Needs no sign-in.' : `Roles: ${route.roles.join(', ')}.`,
    security: route.roles === 'public' ? [] : [{ accessToken: [] }],
    parameters: [
      ...parameters(route.params, 'path'),
      ...parameters(route.query, 'query'),
      ...(takesKey(route) ? [KEY_PARAMETER] : []),
    ],
    requestBody: body && { required: true, ...body },
    responses: { ...success, ...errorResponses(route) },
  };
}

export function openApiDocument(url: string): Json {
  const paths: Record<string, Json> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    paths[route.path] = { ...paths[route.path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Client portal API', version: '1' },
    servers: [{ url }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorReply, 'output') },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
