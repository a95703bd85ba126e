import { Agent, request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Route } from '@portal/contract';
import { inAddress } from './values';

/** Far beyond the slowest reply on a busy machine. */
const HANG_MS = 60_000;

export interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export interface RawReply {
  /** 0 if no reply came. */
  status: number;
  text: string;
}

const agent = new Agent({ keepAlive: true });

/** Sends the path and body exactly as given, which `fetch` would tidy or refuse. */
export function sendRaw(url: string, { method, path, headers, body }: RawRequest): Promise<RawReply> {
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const options = {
    method,
    path,
    agent,
    headers: { ...length, ...headers },
    signal: AbortSignal.timeout(HANG_MS),
  };
  return new Promise<RawReply>((resolve, reject) => {
    request(url, options, (reply) => {
      // Fastify closes the connection after this refusal, without saying so.
      if (reply.statusCode === 431) reply.req.shouldKeepAlive = false;
      buffer(reply).then((bytes) => resolve({ status: reply.statusCode ?? 0, text: String(bytes) }), reject);
    })
      .on('error', reject)
      .end(body);
  }).catch((error) => ({ status: 0, text: String(error) }));
}

export function requestOf(route: Route, { params, query, body }): RawRequest {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => inAddress(params?.[name]));
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((one) => `${name}=${inAddress(one)}`));
  return {
    method: route.method,
    path: pairs.length > 0 ? `${path}?${pairs.join('&')}` : path,
    headers: { 'content-type': 'application/json' },
    body: route.takes ? body : JSON.stringify(body),
  };
}

/** What is wrong with a reply, if anything, in a line that says how to get it again. */
export function faultIn(sent: RawRequest, { status, text }: RawReply): string | undefined {
  if (status > 0 && status < 500) return undefined;
  const { authorization, ...headers } = sent.headers ?? {};
  const shown = JSON.stringify([sent.body?.slice(0, 400).toString(), headers]).slice(0, 600);
  return `${sent.method} ${sent.path.slice(0, 200)} ${shown} gave ${status} ${text.slice(0, 80)}`;
}
