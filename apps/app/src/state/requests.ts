import type { InputOf, OutputOf, Page, RouteName, Routes } from '@portal/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { api, isWithdrawn } from './api';
import { savedPath } from './saved-slice';
import { useAppDispatch, useAppSelector } from './store';
import type { ApiError, Call } from './transport';

type ReadName = { [Name in RouteName]: Routes[Name]['method'] extends 'GET' ? Name : never }[RouteName];
type ListName = { [Name in ReadName]: OutputOf<Name> extends Page<unknown> ? Name : never }[ReadName];
type WriteName = {
  [Name in RouteName]: Routes[Name] extends { offline: 'blocked' } ? Name : never;
}[RouteName];
type ItemOf<Name extends ListName> = OutputOf<Name> extends Page<infer Item> ? Item : never;

export interface Read<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  retry(): void;
}

export interface List<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** The fresh data, or else what the device saved. A failed refresh keeps it on screen, unless it was withdrawn. */
function useFreshOrSaved(call: Call | null, fresh: unknown, failure: unknown): Omit<Read<unknown>, 'retry'> {
  const path = call && savedPath(call);
  const saved = useAppSelector((state) =>
    path && fresh === undefined ? state.saved.replies[path]?.data : undefined,
  );
  const isLoadingSaved = useAppSelector((state) => state.session.identity !== null && !state.saved.isLoaded);
  const error = failure as ApiError | undefined;
  return {
    data: isWithdrawn(error) ? undefined : (fresh ?? saved),
    error: isLoadingSaved ? undefined : error,
  };
}

/** Reads a route and keeps it fresh. Null input waits. Never gives the data of an earlier input. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: InputOf<Name> | null,
): Read<OutputOf<Name>> {
  const call = input && { name, input };
  const read = api.useReadQuery(call ?? skipToken, {
    // With the status as well, a screen would be drawn again as each fetch began and ended.
    selectFromResult: ({ currentData, error }) => ({ currentData, error }),
  });
  const { data, error } = useFreshOrSaved(call, read.currentData, read.error);
  return { data: data as OutputOf<Name> | undefined, error, retry: read.refetch };
}

/** Reads a list a page at a time. The last results stay while a new search loads, so typing does not flicker. */
export function useList<Name extends ListName>(name: Name, input: InputOf<Name>): List<ItemOf<Name>> {
  const list = api.useListInfiniteQuery({ name, input });
  const isSearching = savedPath({ name, input }) === null && !list.error;
  const pages = (isSearching ? list.data : list.currentData)?.pages;
  const fresh = useMemo(() => pages && { items: pages.flatMap((page) => page.items) }, [pages]);
  const { data, error } = useFreshOrSaved({ name, input }, fresh, list.error);
  return {
    data: (data as Page<ItemOf<Name>> | undefined)?.items,
    error,
    retry: list.refetch,
    hasMore: list.hasNextPage,
    loadMore: () => {
      if (list.hasNextPage && !list.isFetching) list.fetchNextPage();
    },
  };
}

/** Sends a write that needs its answer at once, and rejects with an `ApiError`. See also `useChange`. */
export function useWrite<Name extends WriteName>(
  name: Name,
): (input: InputOf<Name>) => Promise<OutputOf<Name>> {
  const dispatch = useAppDispatch();
  return (input) =>
    // Untracked, so that passwords and tokens do not linger in the store.
    dispatch(api.endpoints.write.initiate({ name, input }, { track: false })).unwrap() as Promise<
      OutputOf<Name>
    >;
}
