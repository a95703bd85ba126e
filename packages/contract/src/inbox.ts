import { INBOX_KINDS } from '@portal/domain';
import { z } from 'zod';
import { id, page, pageQuery, timestamp } from './fields';
import { type Route, STAFF } from './route';

export const MAX_DISMISSED_AT_ONCE = 500;

export const INBOX_VIEWS = ['mine', 'everyone'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

const inboxItem = z.object({
  id,
  kind: z.enum(INBOX_KINDS),
  subjectId: id.describe('The thread, request, document, letter or round of ID'),
  title: z.string().describe('The subject’s own'),
  entityId: id,
  entityName: z.string(),
  fromName: z.string(),
  at: timestamp,
});
export type InboxItem = z.infer<typeof inboxItem>;

export const inboxRoutes = {
  listInbox: {
    method: 'GET',
    path: '/api/inbox',
    summary: 'What clients have sent and nobody has dealt with, newest first',
    roles: STAFF,
    query: z.object({
      ...pageQuery,
      view: z.enum(INBOX_VIEWS).default('mine'),
      kind: z.enum(INBOX_KINDS).optional().describe('`signed` brings `declined` with it'),
    }),
    output: page(inboxItem),
    shows: ['inbox', 'entities'],
  },
  countInbox: {
    method: 'GET',
    path: '/api/inbox/counts',
    summary: 'How many items are waiting',
    roles: STAFF,
    output: z.object({ mine: z.int(), everyone: z.int() }),
    shows: ['inbox', 'entities'],
  },
  dismissInboxItems: {
    method: 'POST',
    path: '/api/inbox/dismiss',
    summary: 'Mark items as dealt with, for all staff. An ID check stays until it is decided',
    roles: STAFF,
    body: z.object({ ids: z.array(id).min(1).max(MAX_DISMISSED_AT_ONCE) }),
    changes: ['inbox'],
    offline: 'queued',
    needsNoKey: true,
  },
} as const satisfies Record<string, Route>;
