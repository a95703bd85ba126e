import {
  type InputOf,
  type LiveEvent,
  type Page,
  type Route,
  type RouteName,
  routes,
  TOPICS,
  type Topic,
} from '@portal/contract';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Session } from './session';
import { reachabilityChanged } from './session-slice';
import type { ApiError } from './transport';

interface Call {
  name: RouteName;
  input: { params?: object; query?: object; body?: unknown };
}

type Tag = Topic | { type: Topic; id: string };

/** Tags a read that is not about one entity, so a change to any entity may affect it. */
const ANY_ENTITY = 'any';

const baseQuery: BaseQueryFn<Call, unknown, ApiError> = async ({ name, input }, { extra, dispatch }) => {
  const { data, error } = await (extra as Session).call(name, input as InputOf<RouteName>);
  dispatch(reachabilityChanged(error?.code !== 'unreachable'));
  return error ? { error } : { data: data ?? null };
};

function tagsShown({ name, input }: Call): Tag[] {
  const route: Route = routes[name];
  const { entityId = ANY_ENTITY } = { ...input.params } as { entityId?: string };
  return route.method === 'GET' ? route.shows.map((type) => ({ type, id: entityId })) : [];
}

function tagsChanged({ name }: Call): readonly Tag[] {
  const route: Route = routes[name];
  return route.method === 'GET' ? [] : route.changes;
}

export function tagsForEvent({ topic, entityId }: LiveEvent): Tag[] {
  return entityId ? [entityId, ANY_ENTITY].map((id) => ({ type: topic, id })) : [topic];
}

/** Three endpoints serve the whole contract. The hooks in `requests.ts` give them its types. */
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
      invalidatesTags: (_data, error, call) => (!error || error.code === 'stale' ? tagsChanged(call) : []),
    }),
  }),
});

export const refetchEverything = api.util.invalidateTags([...TOPICS]);
