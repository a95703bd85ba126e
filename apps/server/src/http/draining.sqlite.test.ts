import { once } from 'node:events';
import { connect } from 'node:net';
import Fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../core/clock';
import { finishRequestsOnClose } from './draining';

const GET = 'GET / HTTP/1.1\r\nhost: portal\r\n\r\n';

test.each([
  ['a connection that has sent nothing', '', 0, false],
  ['half a request', GET.slice(0, 20), 0, false],
  ['a request whose sender has gone', GET, 1, true],
  ['requests queued on a connection that has gone', GET.repeat(3), 3, true],
])('a stop does not wait for %s', async (_what, text, count, hangsUp) => {
  const app = Fastify({ forceCloseConnections: true, pluginTimeout: 0 });
  finishRequestsOnClose(app, HOUR_MS);
  const neverAnswer = vi.fn(() => new Promise(() => {}));
  app.get('/', neverAnswer);
  await app.listen({ host: '127.0.0.1', port: 0 });

  const accepted = once(app.server, 'connection');
  const socket = connect(app.addresses()[0].port, '127.0.0.1').on('error', () => {});
  socket.write(text);
  await accepted;
  await vi.waitFor(() => expect(neverAnswer).toHaveBeenCalledTimes(count), 10_000);
  if (hangsUp) socket.destroy();

  await app.close();
  expect(app.server.listening).toBe(false);
});
