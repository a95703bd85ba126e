import type { Route } from '@portal/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { ApiError, notFound } from '../core/errors';

/** Stands in for zod's own wording wherever the contract gives none. */
const PLAIN_MESSAGES = { error: (): string => 'This is missing or not valid.' };

function parseFields(schema: z.ZodType, input: unknown): unknown {
  const { data, error } = schema.safeParse(input ?? {}, PLAIN_MESSAGES);
  if (!error) return data;

  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  const [first, ...others] = Object.values(fields);
  if (!first) throw new ApiError('invalid_input', 'Send the request as a JSON object.');
  throw new ApiError(
    'invalid_input',
    others.length > 0 ? 'Some of these details need correcting.' : first,
    fields,
  );
}

export function parseInput(
  route: Route,
  request: FastifyRequest,
): Record<'params' | 'query' | 'body', unknown> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw notFound();
  return {
    params: params?.data,
    query: route.query && parseFields(route.query, request.query),
    body: route.body && parseFields(route.body, request.body),
  };
}

/** Takes only JSON, which a form on another site cannot send, and treats an empty body as none. */
export function acceptOnlyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else parseJson(request, text, done);
  });
}
