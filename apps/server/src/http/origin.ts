import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../core/dependencies';
import { ApiError } from '../core/errors';
import { isLoopback } from '../core/settings';

function isOwnOrigin({ url, settings }: Dependencies, origin: string, host: string | undefined): boolean {
  if (origin === url) return true;
  if (!URL.canParse(origin)) return false;
  const [given, own] = [new URL(origin), new URL(url)];
  if (isLoopback(given.hostname) && isLoopback(own.hostname)) {
    // The port differs from the server's own when it is reached through a tunnel.
    return given.protocol === own.protocol && (given.port === own.port || given.host === host);
  }
  // Only a demo listens beyond loopback with no address set, and it answers to any of the machine's names.
  return !settings.publicUrl && !isLoopback(settings.host) && origin === `http://${host}`;
}

/** Browsers name the page that made a request. Phones and scripts name none, or the portal itself. */
export function requireOwnOrigin(deps: Dependencies, { headers }: FastifyRequest): void {
  if (headers.origin === undefined || isOwnOrigin(deps, headers.origin, headers.host)) return;
  throw new ApiError('forbidden', `Open the portal at ${deps.url} and try again.`);
}
