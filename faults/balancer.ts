import { once } from 'node:events';
import { createServer, type IncomingMessage, request } from 'node:http';
import { type AddressInfo, connect, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export interface Balancer {
  url: string;
  /** The servers behind it. */
  ports: number[];
  /** Each WebSocket that it has passed on, in order. */
  sockets: { path: string; port: number }[];
}

/** A proxy with no sticky sessions: each request goes to the next server that will take a connection. */
export async function startBalancer(): Promise<Balancer> {
  const turns = new Map<string, number>();

  async function connectNext(lane: string): Promise<Socket> {
    const turn = turns.get(lane) ?? 0;
    turns.set(lane, turn + 1);
    for (const offset of balancer.ports.keys()) {
      const socket = connect(balancer.ports[(turn + offset) % balancer.ports.length] as number, '127.0.0.1');
      if (await once(socket, 'connect').catch(() => false)) return socket;
    }
    throw new Error('No server is up.');
  }

  const server = createServer(async (incoming, outgoing) => {
    const socket = await connectNext('requests').catch(() => undefined);
    if (!socket) return void outgoing.writeHead(502).end();
    const { method, url: path, headers } = incoming;
    const passed = request({ method, path, headers, createConnection: () => socket }, (reply) => {
      reply.on('error', () => outgoing.destroy());
      reply.pipe(outgoing.writeHead(reply.statusCode as number, reply.headers));
    });
    incoming.pipe(passed.on('error', () => outgoing.destroy()));
    outgoing.on('close', () => socket.destroy());
  });

  server.on('upgrade', async ({ url = '', headers }: IncomingMessage, near: Socket) => {
    near.on('error', () => {});
    const [path = ''] = url.split('?');
    const far = await connectNext(path).catch(() => undefined);
    if (!far) return void near.destroy();
    balancer.sockets.push({ path, port: far.remotePort as number });
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    far.on('error', () => {}).write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    near.pipe(far).pipe(near);
    near.on('close', () => far.destroy());
    far.on('close', () => near.destroy());
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const balancer: Balancer = { url, ports: [], sockets: [] };
  return balancer;
}
