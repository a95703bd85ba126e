import { MAX_REQUEST_ITEMS, REQUEST_ANSWER_TYPES } from '@portal/domain';
import { z } from 'zod';
import { id, paragraph, version } from '../fields';
import { EVERYONE, type Route, STAFF } from '../route';
import { recordsRequest } from './shapes';

export const requestAnswer = z
  .object({
    type: z.enum(REQUEST_ANSWER_TYPES, 'Choose an answer.'),
    text: paragraph(4000).default('').describe('The answer itself for `text`, and otherwise a note'),
  })
  .refine(({ type, text }) => type !== 'text' || text !== '', { path: ['text'], error: 'Type your answer.' });
export type RequestAnswer = z.infer<typeof requestAnswer>;

const NO_REASON = 'Tell them what to put right.';
export const requestItemReturn = z.object({
  reason: z.string(NO_REASON).pipe(paragraph(500).min(1, NO_REASON)),
});

const params = z.object({ itemId: id });
const query = z.object({
  seenVersion: z.coerce
    .number<number>()
    .int()
    .optional()
    .describe('The item’s `version` as you saw it. Someone else’s later answer is then never replaced'),
});
const CHANGES = ['requests', 'obligations'] as const;

/** A file is sent to an item by `createDocument`, with `requestItemId`. */
export const requestItemRoutes = {
  answerRequestItem: {
    method: 'PUT',
    path: '/api/request-items/{itemId}/answer',
    summary: 'Answer an item or mark it not applicable, until it is accepted. Staff answer for the client',
    roles: EVERYONE,
    params,
    query,
    body: requestAnswer,
    output: recordsRequest,
    errors: ['stale', 'conflict'],
    changes: CHANGES,
    offline: 'queued',
  },
  clearRequestAnswer: {
    method: 'DELETE',
    path: '/api/request-items/{itemId}/answer',
    summary: 'Take back an answer that has not been accepted',
    roles: EVERYONE,
    params,
    query,
    errors: ['stale', 'conflict'],
    changes: CHANGES,
    offline: 'queued',
  },
  acceptRequestItems: {
    method: 'POST',
    path: '/api/requests/{requestId}/acceptance',
    summary: 'Accept items as you saw them. A missing one may be accepted too, as when it came by post',
    roles: STAFF,
    params: z.object({ requestId: id }),
    body: z.object({
      items: z.array(z.object({ id, version })).min(1, 'Choose an item.').max(MAX_REQUEST_ITEMS),
    }),
    output: recordsRequest,
    errors: ['stale', 'conflict'],
    changes: [...CHANGES, 'documents'],
    offline: 'queued',
  },
  returnRequestItem: {
    method: 'POST',
    path: '/api/request-items/{itemId}/return',
    summary: 'Return an item that was sent or accepted. The client sees the reason, and it is chased again',
    roles: STAFF,
    params,
    body: requestItemReturn.extend({ version }),
    output: recordsRequest,
    errors: ['stale', 'conflict'],
    changes: CHANGES,
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
