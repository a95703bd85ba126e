import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** `cut` resets connections and refuses new ones. `silent` closes nothing and passes nothing, like a pulled cable. */
export type LinkState = 'up' | 'cut' | 'silent';

export interface NetworkLink {
  /** The address that was given, by way of this link. */
  url: string;
  /** How many connections it has been asked for. */
  connectionCount: number;
  set(state: LinkState): void;
}

/** A way to a server on loopback that a test can break. */
export async function linkTo(url: string): Promise<NetworkLink> {
  const address = new URL(url);
  const port = Number(address.port);
  const pairs = new Set<{ near: Socket; far?: Socket; isDead: boolean }>();
  let state: LinkState = 'up';

  const server = createServer({ noDelay: true }, (near) => {
    link.connectionCount += 1;
    near.on('error', () => {});
    if (state === 'cut') return void near.resetAndDestroy();
    const far = state === 'up' ? connect({ port, host: '127.0.0.1', noDelay: true }) : undefined;
    const pair = { near, far, isDead: !far };
    pairs.add(pair);
    if (!far) return;
    far.on('error', () => {});
    near.pipe(far).pipe(near);
    near.on('close', () => far.destroy());
    far.on('close', () => pair.isDead || near.end());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  address.port = String((server.address() as AddressInfo).port);

  const link: NetworkLink = {
    url: address.href,
    connectionCount: 0,
    set(next) {
      state = next;
      if (next === 'up') return;
      for (const pair of pairs) {
        pair.isDead = true;
        pair.near.unpipe();
        // The far end gives up on a silent peer by itself, through TCP keepalives that loopback would answer.
        pair.far?.unpipe().destroy();
        if (next === 'cut') pair.near.destroy();
      }
    },
  };
  onTestFinished(() => {
    link.set('cut');
    server.close();
  });
  return link;
}
