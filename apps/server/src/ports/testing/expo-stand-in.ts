import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ExpoPushErrorReceipt, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

type ErrorCode = NonNullable<ExpoPushErrorReceipt['details']>['error'];

export interface ExpoStandIn {
  url: string;
  requests: { path: string; authorization?: string }[];
  accepted: ExpoPushMessage[];
  /** By token. */
  ticketErrors: Map<string, ErrorCode>;
  receiptErrors: Map<string, ErrorCode>;
  isRateLimiting: boolean;
  close(): void;
}

function failure(token: string, error: ErrorCode): ExpoPushErrorReceipt {
  return { status: 'error', message: `"${token}" cannot be sent to`, details: { error } };
}

/** Expo's two push endpoints on loopback, built from its SDK's types and its documented errors. */
export async function startExpoStandIn(): Promise<ExpoStandIn> {
  const tokensByTicket = new Map<string, string>();

  function ticketFor(message: ExpoPushMessage): ExpoPushTicket {
    const token = String(message.to);
    if (expo.ticketErrors.has(token)) return failure(token, expo.ticketErrors.get(token));
    const id = randomUUID();
    tokensByTicket.set(id, token);
    expo.accepted.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(id: string): [string, ExpoPushReceipt][] {
    const token = tokensByTicket.get(id);
    if (!token) return [];
    return [
      [id, expo.receiptErrors.has(token) ? failure(token, expo.receiptErrors.get(token)) : { status: 'ok' }],
    ];
  }

  const server = createServer(async (request, response) => {
    const { url: path = '', headers } = request;
    const body = await json(headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    const reply = (status: number, content: object): void =>
      void response.writeHead(status).end(JSON.stringify(content));
    expo.requests.push({ path, authorization: headers.authorization });
    if (expo.isRateLimiting)
      return reply(429, { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down' }] });
    if (path === '/--/api/v2/push/send')
      return reply(200, { data: (body as ExpoPushMessage[]).map(ticketFor) });
    if (path !== '/--/api/v2/push/getReceipts') return reply(404, {});
    reply(200, { data: Object.fromEntries((body as { ids: string[] }).ids.flatMap(receiptFor)) });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const expo: ExpoStandIn = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    accepted: [],
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    isRateLimiting: false,
    close: () => void server.close().closeAllConnections(),
  };
  return expo;
}
