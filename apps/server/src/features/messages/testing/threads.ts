import { randomUUID } from 'node:crypto';
import type { InputOf, ThreadPost } from '@portal/contract';
import { type ApiClient, samplePdf } from '../../../testing';

export async function startThreadAs(
  api: ApiClient,
  details: Partial<InputOf<'startThread'>['body']> & { entityId: string },
): Promise<{ threadId: string }> {
  const params = { threadId: randomUUID() };
  await api.call('startThread', { params, body: { subject: 'A question', text: 'Hello', ...details } });
  return params;
}

export function postAs(
  api: ApiClient,
  thread: { threadId: string },
  text: string,
  isNote = false,
): Promise<ThreadPost> {
  return api.call('sendPost', { params: { ...thread, postId: randomUUID() }, body: { text, isNote } });
}

export function postFileAs(
  api: ApiClient,
  thread: { threadId: string },
  {
    body = samplePdf('Made-up attachment'),
    ...query
  }: Partial<InputOf<'sendPostFile'>['query']> & { body?: Uint8Array } = {},
): Promise<ThreadPost> {
  const params = { ...thread, postId: randomUUID() };
  return api.call('sendPostFile', { params, query: { name: 'Attachment.pdf', ...query }, body });
}
