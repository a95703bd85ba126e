import type { InputOf, OutputOf, Page, RouteName, Routes } from '@portal/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { api } from './api';
import { useAppDispatch } from './store';
import type { ApiError } from './transport';

type ReadName = { [Name in RouteName]: Routes[Name]['method'] extends 'GET' ? Name : never }[RouteName];
type ListName = { [Name in ReadName]: OutputOf<Name> extends Page<unknown> ? Name : never }[ReadName];
type WriteName = Exclude<RouteName, ReadName>;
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

/** A failed refresh keeps the data on screen, unless the answer is that it is gone or no longer ours. */
function settle<Data>(data: Data | undefined, failure: unknown, retry: () => void): Read<Data> {
  const error = failure as ApiError | undefined;
  const isWithdrawn = error?.code === 'not_found' || error?.code === 'forbidden';
  return { data: isWithdrawn ? undefined : data, error, retry };
}

/** Reads a route and keeps it fresh. Null input waits. Never gives the data of an earlier input. */
export function useRead<Name extends ReadName>(
  name: Name,
  input: InputOf<Name> | null,
): Read<OutputOf<Name>> {
  const { currentData, error, refetch } = api.useReadQuery(input ? { name, input } : skipToken);
  return settle(currentData as OutputOf<Name> | undefined, error, refetch);
}

/** Reads a list a page at a time. The last results stay while a new search loads, so typing does not flicker. */
export function useList<Name extends ListName>(name: Name, input: InputOf<Name>): List<ItemOf<Name>> {
  const list = api.useListInfiniteQuery({ name, input });
  const pages = (list.error ? list.currentData : list.data)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items as ItemOf<Name>[]), [pages]);
  return {
    ...settle(items, list.error, list.refetch),
    hasMore: list.hasNextPage,
    loadMore: () => {
      if (list.hasNextPage && !list.isFetching) list.fetchNextPage();
    },
  };
}

export function usePrefetch(): <Name extends ReadName>(name: Name, input: InputOf<Name>) => void {
  const dispatch = useAppDispatch();
  return (name, input) => dispatch(api.util.prefetch('read', { name, input }, {}));
}

/** A function that sends a write, and rejects with an `ApiError`. What it changed is fetched again. */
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
