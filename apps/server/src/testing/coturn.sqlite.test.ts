import { createHmac, X509Certificate } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
import { connect } from 'node:tls';
import ipaddr from 'ipaddr.js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { type Coturn, SHIPPED_COTURN_FILE, startCoturn } from './coturn';
import { turnClient } from './turn-client';

const settings = readFileSync(SHIPPED_COTURN_FILE, 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'));
const valuesOf = (name: string) =>
  settings.filter((line) => line.startsWith(`${name}=`)).map((line) => line.slice(name.length + 1));

async function relay(options?: Parameters<typeof startCoturn>[0]) {
  const coturn = await startCoturn(options);
  onTestFinished(coturn.stop);
  return coturn;
}

function client(coturn: Coturn, { secret = coturn.secret, secondsLeft = 600, user = 'someone' } = {}) {
  const username = `${Math.floor(Date.now() / 1000) + secondsLeft}:${user}`;
  return turnClient(coturn.port, username, createHmac('sha1', secret).update(username).digest('base64'));
}

async function loopbackPeer() {
  const peer = createSocket('udp4');
  onTestFinished(() => void peer.close());
  await once(peer.bind(0, '127.0.0.1'), 'listening');
  return peer;
}

test('coturn understands every line, and serves TLS with the certificate that it is given', async () => {
  const coturn = await relay({ relaysToLoopback: false });
  const socket = connect({
    host: '127.0.0.1',
    port: coturn.tlsPort,
    servername: 'localhost',
    ca: coturn.certificate,
  });
  await once(socket, 'secureConnect');
  expect(socket.getPeerX509Certificate()?.fingerprint).toBe(
    new X509Certificate(coturn.certificate).fingerprint,
  );
  socket.destroy();

  await vi.waitFor(() => {
    for (const range of valuesOf('denied-peer-ip')) expect(coturn.log()).toContain(`Black listing: ${range}`);
  });
  expect(coturn.log()).not.toMatch(/Bad configuration|Wrong address|ERROR/);
});

test('only current credentials made with the secret get a relay', async () => {
  const coturn = await relay({ relaysToLoopback: false });
  expect(await (await client(coturn)).allocate()).toBe('ok');
  expect(await (await client(coturn, { secret: 'another secret' })).allocate()).toBe(401);
  expect(await (await client(coturn, { secondsLeft: -60 })).allocate()).toBe(401);
});

test('as shipped, with no secret set, it relays for nobody', async () => {
  const coturn = await relay({ hasSecret: false });
  expect(await (await client(coturn, { secret: '' })).allocate()).toBe(401);
});

test('it refuses to relay to its own machine', async () => {
  const caller = await client(await relay({ relaysToLoopback: false }));
  await caller.allocate();
  expect(await caller.permit((await loopbackPeer()).address().port)).toBe(403);
});

test('with only that refusal lifted it relays, so no other range swallows all of IPv4', async () => {
  const caller = await client(await relay());
  const peer = await loopbackPeer();
  await caller.allocate();
  expect(await caller.permit(peer.address().port)).toBe('ok');
  caller.send(peer.address().port, 'hello');
  expect(String((await once(peer, 'message'))[0])).toBe('hello');
});

test('one person cannot take more than their quota, and does not use up anyone else’s', async () => {
  const coturn = await relay();
  const quota = Number(valuesOf('user-quota')[0]);
  for (let taken = 0; taken < quota; taken += 1) expect(await (await client(coturn)).allocate()).toBe('ok');
  expect(await (await client(coturn)).allocate()).toBe(486);
  expect(await (await client(coturn, { user: 'someone-else' })).allocate()).toBe('ok');
});

test('by its text, the file denies private and reserved ranges from end to end, and no public one', () => {
  const family = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');
  const denied = { ipv4: new BlockList(), ipv6: new BlockList() };
  for (const range of valuesOf('denied-peer-ip')) {
    const [first = '', last = ''] = range.split('-');
    denied[family(first)].addRange(first, last, family(first));
  }
  const isDenied = (address: string) => denied[family(address)].check(address, family(address));

  const reserved = `0.0.0.0/8 10.0.0.0/8 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12 192.0.0.0/24
    192.0.2.0/24 192.88.99.0/24 192.168.0.0/16 198.18.0.0/15 198.51.100.0/24 203.0.113.0/24 240.0.0.0/4
    ::1/128 ::ffff:0:0/96 64:ff9b::/96 100::/64 2001::/23 2001:db8::/32 2002::/16 fc00::/7 fe80::/10`;
  for (const block of reserved.split(/\s+/)) {
    const kind = block.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;
    const ends = [kind.networkAddressFromCIDR(block), kind.broadcastAddressFromCIDR(block)].map(String);
    expect(ends.filter(isDenied), block).toEqual(ends);
  }
  const justOutside = ['9.255.255.255', '11.0.0.0', '100.128.0.0', '172.32.0.0', '2001:200::', '2a00::1'];
  expect(justOutside.filter(isDenied)).toEqual([]);
});

test('the file keeps its guards, and has no setting that lifts one', () => {
  expect(settings).toEqual(
    expect.arrayContaining([
      'no-cli',
      'no-tcp-relay',
      'no-multicast-peers',
      'no-tlsv1',
      'no-tlsv1_1',
      'proc-user=turnserver',
    ]),
  );
  for (const quota of ['total-quota', 'max-bps']) expect(Number(valuesOf(quota)[0])).toBeGreaterThan(0);
  const unsafe =
    /^(allow-loopback-peers|allowed-peer-ip|server-relay|no-auth|web-admin|cli|static-auth-secret)/;
  expect(settings.filter((line) => unsafe.test(line))).toEqual([]);
});
