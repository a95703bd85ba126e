import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { samplePdf, TEST_PASSWORD } from '../apps/server/src/testing';
import { addPeople, eventually, through } from './clients';
import { practiceSite } from './harness';

test('asked to stop, the server says that it is not ready, finishes the upload in hand, and exits well', async () => {
  const site = await practiceSite('sqlite');
  const { entity, accountant } = await addPeople(site);
  const server = await site.serve();
  const session = await server.anonymous.call('signIn', {
    body: { email: accountant.email, password: TEST_PASSWORD },
  });
  const params = { documentId: randomUUID() };
  const details = { entityId: entity.id, title: 'Receipt', category: 'receipts', taxYear: '2026-27' };
  await through(server, session).call('createDocument', { params, body: details });

  const bytes = Buffer.from(samplePdf('Receipt'));
  const upload = request(`${server.url}/api/documents/${params.documentId}/content`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-length': bytes.length,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write(bytes.subarray(0, 100));
  expect((await fetch(`${server.url}/api/ready`)).status).toBe(200);

  const stopped = server.stop();
  await eventually(async () => (await fetch(`${server.url}/api/ready`)).status).toBe(503);
  const [reply] = await once(upload.end(bytes.subarray(100)), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect((await stopped).exitCode).toBe(0);

  const restarted = await site.serve();
  const kept = await through(restarted, session).call('getContent', { params });
  expect(Buffer.from(kept)).toEqual(bytes);
});

test('a second signal of either kind ends it without waiting', async () => {
  const server = await (await practiceSite('sqlite')).serve();
  const stalled = request(`${server.url}/api/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-length': 100, expect: '100-continue' },
  }).on('error', () => {});
  await once(stalled, 'continue');

  process.kill(server.pid, 'SIGINT');
  await eventually(async () => (await fetch(`${server.url}/api/ready`)).status).toBe(503);
  expect((await server.stop()).exitCode).toBeNull();
});
