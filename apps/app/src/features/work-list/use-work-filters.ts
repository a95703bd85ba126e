import { type WorkFilters, workFilters } from '@portal/contract';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

const NAMES = workFilters.keyof().options;
/** A new address draws every mounted screen again, which a search's results should not wait for. */
const TYPING_PAUSE_MS = 300;

export type ChangeFilters = (changes: WorkFilters) => void;

/** As changes, these clear every filter. The order stays. */
export const NO_FILTERS: WorkFilters = Object.fromEntries(
  NAMES.filter((name) => name !== 'sort').map((name) => [name, undefined]),
);

export function isFiltered({ sort, ...filters }: WorkFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** What makes no sense in an address is left out, and the controls show what remains. */
function filtersIn(address: Record<string, unknown>): WorkFilters {
  const filters: WorkFilters = Object.fromEntries(
    NAMES.map((name) => [name, workFilters.shape[name].safeParse(address[name]).data || undefined]),
  );
  const isBackwards = filters.from && filters.to && filters.from > filters.to;
  return isBackwards ? { ...filters, from: undefined, to: undefined } : filters;
}

/** Kept in the address, so that a reload, a bookmark or a colleague sees the same list. */
export function useWorkFilters(): [WorkFilters, ChangeFilters] {
  const address = useLocalSearchParams();
  const [filters, setFilters] = useState(() => filtersIn(address));
  useFocusEffect(
    useCallback(() => {
      if (!filters.search) return router.setParams(filters);
      const timer = setTimeout(() => router.setParams(filters), TYPING_PAUSE_MS);
      return () => clearTimeout(timer);
    }, [filters]),
  );
  const change: ChangeFilters = useCallback(
    (changes) =>
      setFilters((was) => {
        const next = { ...was, ...changes };
        return NAMES.every((name) => next[name] === was[name]) ? was : next;
      }),
    [],
  );
  return [filters, change];
}
