import { ERROR_STATUS, type ErrorReply } from '@portal/contract';
import type { FastifyReply } from 'fastify';
import { isDiskFull } from '../core/disk-full';
import { ApiError, notFound } from '../core/errors';
import type { Log } from '../core/log';
import { RateLimitError } from '../core/rate-limit';
import { DatabaseUnavailableError } from '../db/unavailable';
import { StorageUnavailableError } from '../ports/storage';

function outageOf(part: string): ApiError {
  return new ApiError('unavailable', `The portal can’t reach its ${part} just now. Try again in a moment.`);
}

/** Fastify and its plugins mark what was the caller's fault with a 4xx `statusCode`. */
function refusalFor(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) return outageOf('database');
  if (error instanceof StorageUnavailableError) return outageOf('file store');
  if (isDiskFull(error)) {
    return new ApiError(
      'disk_full',
      'The portal’s disk is full, so it can’t save anything just now. Try again once your firm has made room.',
    );
  }
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (statusCode >= 500) return undefined;
  if (statusCode === 413) return new ApiError('too_large', 'That is too much to send at once.');
  if (!code.startsWith('FST_ERR_CTP')) return notFound();
  return new ApiError('invalid_input', 'Send the request as JSON, with Content-Type: application/json.');
}

export function replyWithError(log: Log, error: unknown, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (!refusal || isDiskFull(error))
    log.error(`${reply.request.method} ${reply.request.routeOptions.url}`, error);
  if (error instanceof StorageUnavailableError) log.warn(error.message);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);

  const body: ErrorReply = refusal
    ? { code: refusal.code, message: refusal.message, fields: refusal.fields }
    : { code: 'internal', message: 'Something went wrong on our side. Please try again.' };
  // A download that fails before its first byte has already described itself.
  reply
    .removeHeader('content-length')
    .removeHeader('content-disposition')
    .type('application/json; charset=utf-8');
  return reply.code(ERROR_STATUS[body.code]).header('cache-control', 'no-store').send(body);
}
