import { once } from 'node:events';
import { LIVE_PATH, type LiveEvent } from '@portal/contract';
import { WebSocket } from 'ws';
import type { ApiClient, TestPortal } from '.';

export async function openSocket(portal: TestPortal, ticket: string, origin?: string): Promise<WebSocket> {
  const socket = new WebSocket(`${portal.url.replace('http', 'ws')}${LIVE_PATH}?ticket=${ticket}`, {
    origin,
  });
  await once(socket, 'open');
  return socket;
}

export interface LiveClient {
  /** All that the server has sent since the last call. */
  events(): Promise<LiveEvent[]>;
  closeCode: Promise<number>;
}

export async function listenAs(portal: TestPortal, api: ApiClient): Promise<LiveClient> {
  const { ticket } = await api.call('createLiveTicket');
  await portal.catchUp();
  const socket = await openSocket(portal, ticket);
  const received: LiveEvent[] = [];
  socket.on('message', (data) => received.push(JSON.parse(String(data))));
  return {
    async events() {
      await portal.catchUp();
      // The pong comes after everything that was sent before it, so silence can be told from delay.
      socket.ping();
      await once(socket, 'pong');
      return received.splice(0);
    },
    closeCode: new Promise((resolve) => socket.once('close', resolve)),
  };
}
