import { ACCEPTED_MIMES, ENTITY_KINDS, MAX_POST_LENGTH, MAX_THREAD_MEMBERS } from '@portal/domain';
import { z } from 'zod';
import { id, line, page, pageQuery, paragraph, timestamp } from './fields';
import { EVERYONE, type Route, STAFF } from './route';

const threadMember = z.object({ id, name: z.string(), isStaff: z.boolean() });
export type ThreadMember = z.infer<typeof threadMember>;

const thread = z.object({
  id,
  entityId: id,
  entityName: z.string(),
  entityKind: z.enum(ENTITY_KINDS),
  obligationId: id.nullable(),
  subject: z.string(),
  isInternal: z.boolean().describe('For staff alone. No client can be added'),
  isClosed: z.boolean().describe('The engagement has ended, so nothing can be added'),
  members: z.array(threadMember).describe('A client is shown only the clients among them'),
  unreadCount: z.int(),
  last: z
    .object({ authorId: id, authorName: z.string(), isNote: z.boolean(), preview: z.string(), at: timestamp })
    .describe('The latest post that you may read'),
});
export type Thread = z.infer<typeof thread>;

const threadPost = z.object({
  id,
  authorId: id,
  authorName: z.string(),
  isNote: z.boolean().describe('An internal note, which only staff are ever sent'),
  isRemoved: z.boolean(),
  text: z.string().describe('Empty for a file'),
  file: z.object({ name: z.string(), mime: z.enum(ACCEPTED_MIMES), sizeBytes: z.int() }).nullable(),
  createdAt: timestamp,
});
export type ThreadPost = z.infer<typeof threadPost>;

export const postText = paragraph(MAX_POST_LENGTH).min(1, 'Write a message.');

export const newThread = z.object({
  entityId: id,
  obligationId: id.optional(),
  subject: line('Say what it is about.', 120),
  text: postText.describe('The first post, which takes the thread’s id'),
  memberIds: z
    .array(id)
    .max(MAX_THREAD_MEMBERS, `Choose ${MAX_THREAD_MEMBERS} people or fewer.`)
    .default([])
    .describe('Besides you: clients of the entity and, if you are staff, colleagues'),
  isInternal: z.boolean().default(false),
});
export type NewThread = z.infer<typeof newThread>;

const params = z.object({ threadId: z.uuid().toLowerCase() });
const postParams = params.extend({ postId: z.uuid().toLowerCase() });
const memberParams = params.extend({ userId: id });

const SHOWS = ['messages', 'entities'] as const;
const SENDS = { errors: ['conflict'], changes: ['messages'], offline: 'queued', needsNoKey: true } as const;

export const messageRoutes = {
  listThreads: {
    method: 'GET',
    path: '/api/threads',
    summary: 'Threads, latest first. A client gets those that they are in, and staff get all',
    roles: EVERYONE,
    query: z.object({
      ...pageQuery,
      entityId: id.optional(),
      obligationId: id.optional(),
      only: z.enum(['mine', 'unread']).optional(),
    }),
    output: page(thread),
    shows: SHOWS,
  },
  countUnreadPosts: {
    method: 'GET',
    path: '/api/me/unread',
    summary: 'How many posts you have not read, in all the threads that you are in',
    roles: EVERYONE,
    output: z.object({ count: z.int() }),
    shows: SHOWS,
  },
  getThread: {
    method: 'GET',
    path: '/api/threads/{threadId}',
    summary: 'One thread',
    roles: EVERYONE,
    params,
    output: thread,
    shows: SHOWS,
  },
  startThread: {
    ...SENDS,
    method: 'PUT',
    path: '/api/threads/{threadId}',
    summary: 'Start a thread under a UUID of your making. Repeating it is harmless',
    roles: EVERYONE,
    params,
    body: newThread,
    output: thread,
  },
  listPosts: {
    method: 'GET',
    path: '/api/threads/{threadId}/posts',
    summary: 'A thread’s posts, newest first',
    roles: EVERYONE,
    params,
    query: z.object(pageQuery),
    output: z.object({ entityId: id, items: z.array(threadPost), nextCursor: z.string().nullable() }),
    shows: SHOWS,
  },
  sendPost: {
    ...SENDS,
    method: 'PUT',
    path: '/api/threads/{threadId}/posts/{postId}',
    summary: 'Post a message or an internal note under a UUID of your making. Repeating it is harmless',
    roles: EVERYONE,
    params: postParams,
    body: z.object({ text: postText, isNote: z.boolean().default(false) }),
    output: threadPost,
  },
  sendPostFile: {
    ...SENDS,
    method: 'PUT',
    path: '/api/threads/{threadId}/posts/{postId}/file',
    summary: 'Post a file under a UUID of your making. Repeating it is harmless',
    roles: EVERYONE,
    params: postParams,
    query: z.object({
      name: line('Give the file a name.', 255),
      as: z.enum(['message', 'note']).default('message'),
    }),
    takes: ACCEPTED_MIMES,
    output: threadPost,
    errors: ['too_large', 'unsupported_file', 'conflict'],
  },
  getPostFile: {
    method: 'GET',
    path: '/api/threads/{threadId}/posts/{postId}/file',
    summary: 'A post’s file, exactly as it was sent',
    roles: EVERYONE,
    params: postParams,
    gives: ACCEPTED_MIMES,
    shows: [],
  },
  removePost: {
    method: 'DELETE',
    path: '/api/threads/{threadId}/posts/{postId}',
    summary: 'Erase the words or file of a post of your own. The thread shows that one was removed',
    roles: EVERYONE,
    params: postParams,
    changes: ['messages'],
    offline: 'queued',
    needsNoKey: true,
  },
  markThreadRead: {
    method: 'PUT',
    path: '/api/threads/{threadId}/read',
    summary: 'Say that you have read as far as this post',
    roles: EVERYONE,
    params,
    body: z.object({ postId: id }),
    changes: ['messages'],
    offline: 'blocked',
  },
  addThreadMember: {
    method: 'PUT',
    path: '/api/threads/{threadId}/members/{userId}',
    summary: 'Add a colleague, or a client of the entity, who can then read its earlier messages too',
    roles: STAFF,
    params: memberParams,
    errors: ['conflict'],
    changes: ['messages'],
    offline: 'blocked',
  },
  removeThreadMember: {
    method: 'DELETE',
    path: '/api/threads/{threadId}/members/{userId}',
    summary: 'Take someone out of a thread',
    roles: STAFF,
    params: memberParams,
    changes: ['messages'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
