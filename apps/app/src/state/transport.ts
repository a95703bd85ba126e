import {
  type ErrorReply,
  errorReply,
  type InputOf,
  type OutputOf,
  type Route,
  type RouteName,
  requestPath,
  routes,
} from '@portal/contract';
import { portalAddress } from '@/platform/portal-address';

export type ApiError = ErrorReply | { code: 'unreachable'; message: string; fields?: undefined };

export type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

export const UNREACHABLE: ApiError = {
  code: 'unreachable',
  message: 'We can’t reach the portal. Check your connection and try again.',
};

const TIMEOUT_MS = 20_000;

/** One request. Anything but the portal's own reply, such as a Wi-Fi login page, counts as unreachable. */
export async function send<Name extends RouteName>(
  name: Name,
  input: InputOf<Name>,
  { accessToken, address = portalAddress.get() }: { accessToken?: string; address?: string | null } = {},
): Promise<Result<OutputOf<Name>>> {
  const route: Route = routes[name];
  const { body } = input as { body?: unknown };
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${address}${requestPath(route, input)}`, {
      method: route.method,
      signal: timeout.signal,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
    });
    if (response.status === 204 && !route.output) return { data: undefined as OutputOf<Name> };
    const reply = await response.json();
    return response.ok ? { data: reply } : { error: errorReply.parse(reply) };
  } catch {
    return { error: UNREACHABLE };
  } finally {
    clearTimeout(timer);
  }
}
