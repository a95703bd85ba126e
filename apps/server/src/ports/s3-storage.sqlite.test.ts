import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '../testing/vitest';
import { s3Storage } from './s3-storage';
import { StorageUnavailableError } from './storage';

type Answer = (request: IncomingMessage, response: ServerResponse) => void;

const reset: Answer = (request) => request.socket.resetAndDestroy();
const internalError: Answer = (request, response) =>
  request.resume().on('end', () => {
    response.writeHead(500).end('<Error><Code>InternalError</Code><Message>Try again</Message></Error>');
  });

/** Gives each of these answers once, and then takes what it is sent. */
async function storeThatFirst(failures: Answer[]) {
  const taken: Buffer[] = [];
  const server = createServer(async (request, response) => {
    const failure = failures.shift();
    if (failure) return failure(request, response);
    taken.push(await buffer(request));
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const settings = { endpoint, bucket: 'files', region: 'us-east-1', accessKeyId: 'a', secretAccessKey: 'b' };
  return { taken, storage: s3Storage(settings, await temporaryFolder()) };
}

test.each([10, 3_000_001])(
  'an upload of %i bytes that fails is sent again, whole and quietly',
  async (size) => {
    const notices = [vi.spyOn(console, 'warn'), vi.spyOn(process, 'emitWarning')];
    const { storage, taken } = await storeThatFirst([internalError, reset]);
    const bytes = randomBytes(size);
    await storage.stage('a/b', [bytes]);
    expect(taken.map((each) => each.equals(bytes))).toEqual([true]);
    for (const notice of notices) expect(notice).not.toHaveBeenCalled();
  },
);

test('after three failures the store counts as unavailable', async () => {
  const { storage, taken } = await storeThatFirst([internalError, internalError, internalError]);
  await expect(storage.stage('a/b', [Buffer.from('x')])).rejects.toThrow(StorageUnavailableError);
  expect(taken).toEqual([]);
});
