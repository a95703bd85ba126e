import {
  API_LEVEL,
  API_LEVEL_HEADER,
  type ErrorReply,
  errorReply,
  IDEMPOTENCY_HEADER,
  type InputOf,
  type OutputOf,
  type RouteFacts,
  type RouteName,
  type Routes,
  requestPath,
  routeFacts,
} from '@portal/contract';
import { readFileReply } from '@/platform/file-reply';
import { portalAddress } from '@/platform/portal-address';
import { noteOutOfDate } from './out-of-date';
import { putWithProgress, type Upload } from './upload-request';

export type ApiError = ErrorReply | { code: 'unreachable'; message: string; fields?: undefined };

export type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export type Reply<Name extends RouteName> = Routes[Name] extends { gives: unknown }
  ? Uint8Array
  : OutputOf<Name>;

/** Any route with its input, for code that serves them all. */
export interface Call {
  name: RouteName;
  input: { params?: object; query?: object; body?: unknown };
}

export interface SendOptions {
  accessToken?: string;
  address?: string;
  idempotencyKey?: string;
  upload?: Upload;
}

const UNREACHABLE: ApiError = {
  code: 'unreachable',
  message: 'We can’t reach the portal. Check your connection and try again.',
};

/** A proxy or firewall in front of the portal has rules of its own. Trying again unasked would never end. */
function refusalOfFile(status: number): ApiError {
  return status === 413
    ? { code: 'too_large', message: 'Your firm’s server refused a file of this size.' }
    : { code: 'forbidden', message: 'Your network, or your firm’s, would not let this file through.' };
}

const TIMEOUT_MS = 20_000;

function readReply(route: RouteFacts, status: number, text: string): Result<unknown> {
  if (status === 204 && !route.hasOutput) return { data: undefined };
  const isProxysRefusal = status >= 400 && status < 500 && status !== 408 && !text.startsWith('{');
  if (route.takes && isProxysRefusal) return { error: refusalOfFile(status) };
  const reply = JSON.parse(text);
  if (status < 300 && route.hasOutput) return { data: reply };
  const error = errorReply.parse(reply);
  if (error.code === 'update_required') noteOutOfDate();
  // The portal is then as good as away: kept data shows, and the outbox waits.
  const isAway = error.code === 'unavailable' || error.code === 'update_required';
  return { error: isAway ? { code: 'unreachable', message: error.message } : error };
}

async function exchange(
  route: RouteFacts,
  url: string,
  headers: Record<string, string>,
  body: unknown,
): Promise<Result<unknown>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: route.method,
      signal: timeout.signal,
      body: JSON.stringify(body),
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
    });
    if (response.ok && route.gives?.includes(response.headers.get('content-type') ?? '')) {
      // A large file on a slow connection takes as long as it takes.
      clearTimeout(timer);
      return { data: await readFileReply(response) };
    }
    return readReply(route, response.status, await response.text());
  } finally {
    clearTimeout(timer);
  }
}

/** One request. Anything but the portal's own reply, such as a Wi-Fi login page, counts as unreachable. */
export async function send<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  options: SendOptions = {},
): Promise<Result<Reply<Name>>> {
  const { accessToken, idempotencyKey, upload, address = portalAddress.get() } = options;
  const route = routeFacts[name];
  const url = `${address}${requestPath(route, input)}`;
  const headers = {
    [API_LEVEL_HEADER]: String(API_LEVEL),
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
  };
  const result = upload
    ? putWithProgress(url, headers, upload).then(({ status, text }) => readReply(route, status, text))
    : exchange(route, url, headers, (input as Call['input']).body);
  return result.catch(() => ({ error: UNREACHABLE })) as Promise<Result<Reply<Name>>>;
}
