import {
  type InputOf,
  type LiveEvent,
  type Page,
  type RouteName,
  routeFacts,
  TOPICS,
  type Topic,
} from '@portal/contract';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { replyChanged, savedPath } from './saved-slice';
import type { Session } from './session';
import { type Identity, reachabilityChanged, type SessionState } from './session-slice';
import type { ApiError, Call } from './transport';

type Tag = Topic | { type: Topic; id: string };

/** Tags a read that is not about one entity, so a change to any entity may affect it. */
const ANY_ENTITY = 'any';

/** Whether the answer is that the thing is gone, or no longer ours. */
export function isWithdrawn(error: ApiError | undefined): boolean {
  return error?.code === 'not_found' || error?.code === 'forbidden';
}

function entityIdIn(value: unknown): string | undefined {
  return (value as { entityId?: string } | undefined)?.entityId;
}

const baseQuery: BaseQueryFn<Call, unknown, ApiError> = async (call, { extra, dispatch, getState }) => {
  const identity = (): Identity | null => (getState() as { session: SessionState }).session.identity;
  const asker = identity();
  const { data, error } = await (extra as Session).call(call.name, call.input as InputOf<RouteName>);
  dispatch(reachabilityChanged(error?.code !== 'unreachable'));

  const route = routeFacts[call.name];
  const path =
    route.method === 'GET' && route.hasOutput && asker && asker === identity() ? savedPath(call) : null;
  if (path && (!error || isWithdrawn(error))) {
    const entityId = entityIdIn(call.input.params) ?? entityIdIn(data);
    dispatch(replyChanged({ path, reply: error ? null : { entityId, data } }));
  }
  return error ? { error } : { data: data ?? null };
};

export function tagsShown({ name, input }: Call): Tag[] {
  const route = routeFacts[name];
  const id = entityIdIn(input.params) ?? ANY_ENTITY;
  return route.method === 'GET' ? route.topics.map((type) => ({ type, id })) : [];
}

export function tagsChanged(name: RouteName): Tag[] {
  const route = routeFacts[name];
  return route.method === 'GET' ? [] : [...route.topics];
}

export function tagsForEvent({ topic, entityId }: LiveEvent): Tag[] {
  return entityId ? [entityId, ANY_ENTITY].map((id) => ({ type: topic, id })) : [topic];
}

/** A few general endpoints serve the whole contract. The hooks in `requests.ts` give them its types. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  keepUnusedDataFor: 60 * 60,
  endpoints: (build) => ({
    read: build.query<unknown, Call>({
      query: (call) => call,
      providesTags: (_data, _error, call) => tagsShown(call),
    }),
    list: build.infiniteQuery<Page<unknown>, Call, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.nextCursor },
      query: ({ queryArg: { name, input }, pageParam }) => ({
        name,
        input: { ...input, query: { ...input.query, cursor: pageParam } },
      }),
      providesTags: (_data, _error, call) => tagsShown(call),
    }),
    write: build.mutation<unknown, Call>({
      query: (call) => call,
      invalidatesTags: (_data, error, { name }) => (error ? [] : tagsChanged(name)),
    }),
    thumbnail: build.query<string, string>({
      query: (documentId) => ({ name: 'getThumbnail', input: { params: { documentId } } }),
      transformResponse: (bytes: Uint8Array) =>
        `data:image/jpeg;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`,
      providesTags: (_data, error) => (error ? ['documents'] : []),
      keepUnusedDataFor: 120,
    }),
  }),
});

export const refetchEverything = api.util.invalidateTags([...TOPICS]);
