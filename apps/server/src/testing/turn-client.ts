import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

// Just enough of RFC 8656 to ask a relay on loopback for things, and to read its answer.

const COOKIE = Buffer.from('2112a442', 'hex');
const [ALLOCATE, CREATE_PERMISSION, SEND] = [0x0003, 0x0008, 0x0016];
const [USERNAME, INTEGRITY, ERROR, PEER, DATA, REALM, NONCE, TRANSPORT] = [
  6, 8, 9, 0x12, 0x13, 0x14, 0x15, 0x19,
];

const uint16 = (value: number): Buffer => Buffer.from([value >> 8, value & 0xff]);

function attribute(type: number, value: Buffer): Buffer {
  return Buffer.concat([uint16(type), uint16(value.length), value, Buffer.alloc(-value.length & 3)]);
}

function message(type: number, attributes: Buffer[], key?: Buffer): Buffer {
  const body = Buffer.concat(attributes);
  const length = uint16(body.length + (key ? 24 : 0));
  const unsigned = Buffer.concat([uint16(type), length, COOKIE, randomBytes(12), body]);
  if (!key) return unsigned;
  return Buffer.concat([unsigned, attribute(INTEGRITY, createHmac('sha1', key).update(unsigned).digest())]);
}

function attributesOf(reply: Buffer): Map<number, Buffer> {
  const found = new Map<number, Buffer>();
  for (let at = 20; at < reply.length; ) {
    const length = reply.readUInt16BE(at + 2);
    found.set(reply.readUInt16BE(at), reply.subarray(at + 4, at + 4 + length));
    at += 4 + length + (-length & 3);
  }
  return found;
}

/** 127.0.0.1 and the port, masked with the cookie. */
function loopbackPeer(port: number): Buffer {
  return attribute(PEER, Buffer.from([0, 1, ...uint16(port ^ 0x2112), 127 ^ 0x21, 0x12, 0xa4, 1 ^ 0x42]));
}

/** Each request gives `ok`, or the relay's error code. */
export interface TurnClient {
  allocate(): Promise<'ok' | number>;
  permit(peerPort: number): Promise<'ok' | number>;
  send(peerPort: number, text: string): void;
}

export async function turnClient(port: number, username: string, password: string): Promise<TurnClient> {
  const socket = createSocket('udp4');
  onTestFinished(() => void socket.close());
  await once(socket.bind(0, '127.0.0.1'), 'listening');

  async function exchange(request: Buffer): Promise<Map<number, Buffer>> {
    // The relay's UDP port can open a moment after its TCP port.
    const send = (): void => socket.send(request, port, '127.0.0.1');
    const resending = setInterval(send, 500);
    send();
    try {
      for (;;) {
        const [reply] = (await once(socket, 'message')) as [Buffer];
        if (reply.subarray(8, 20).equals(request.subarray(8, 20))) return attributesOf(reply);
      }
    } finally {
      clearInterval(resending);
    }
  }

  const udp = attribute(TRANSPORT, Buffer.from([17, 0, 0, 0]));
  const challenge = await exchange(message(ALLOCATE, [udp]));
  const [realm, nonce] = [challenge.get(REALM), challenge.get(NONCE)];
  if (!realm || !nonce) throw new Error('The relay asked for no credentials.');
  const key = createHash('md5').update(`${username}:${realm}:${password}`).digest();
  const identity = [
    attribute(USERNAME, Buffer.from(username)),
    attribute(REALM, realm),
    attribute(NONCE, nonce),
  ];

  async function request(type: number, detail: Buffer): Promise<'ok' | number> {
    const error = (await exchange(message(type, [detail, ...identity], key))).get(ERROR);
    return error ? error.readUInt8(2) * 100 + error.readUInt8(3) : 'ok';
  }

  return {
    allocate: () => request(ALLOCATE, udp),
    permit: (peerPort) => request(CREATE_PERMISSION, loopbackPeer(peerPort)),
    send(peerPort, text) {
      socket.send(
        message(SEND, [loopbackPeer(peerPort), attribute(DATA, Buffer.from(text))]),
        port,
        '127.0.0.1',
      );
    },
  };
}
