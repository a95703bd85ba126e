import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { send } from './transport';

const PART = '%PDF-1.7';

/** A reply as expo/fetch gives it when the connection drops after `PART`. Only on iOS does reading it fail. */
function cutReply(headers) {
  const fail = () => Promise.reject(new Error('unexpected end of stream'));
  return Object.assign(new Response(PART, { headers }), {
    clone: () => ({ arrayBuffer: fail }),
    ...(Platform.OS === 'ios' && { arrayBuffer: fail }),
  });
}

function download(reply) {
  Object.defineProperty(globalThis, 'fetch', { value: async () => reply, configurable: true });
  return send('getContent', { params: { documentId: randomUUID() } }, { address: 'http://127.0.0.1' });
}

test.each([
  ['a stated length', { 'content-length': '5000' }],
  ['no length', {}],
])('a file with %s that is cut short is not taken for the whole', async (_length, headers) => {
  const { data, error } = await download(cutReply({ 'content-type': 'application/pdf', ...headers }));
  expect(data).toBeUndefined();
  expect(error.code).toBe('unreachable');
});

test.each([
  ['as it is', { 'content-length': '8' }],
  ['in chunks', {}],
  ['compressed by a proxy', { 'content-length': '28', 'content-encoding': 'gzip' }],
])('a whole file is taken when it is sent %s', async (_how, headers) => {
  const { data } = await download(
    new Response(PART, { headers: { 'content-type': 'application/pdf', ...headers } }),
  );
  expect(Buffer.from(data).toString()).toBe(PART);
});
