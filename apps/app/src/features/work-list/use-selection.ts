import type { SelectedWork, WorkFilters } from '@portal/contract';
import { useRef, useState } from 'react';
import { useSession } from '@/state/store';
import { useAction } from '@/state/use-action';

export interface Selection {
  chosen: ReadonlyMap<string, SelectedWork>;
  /** With `isRange`, every row since the last one toggled goes the same way. */
  toggle(index: number, isRange?: boolean): void;
  add(indexes: number[]): void;
  selectAll(): void;
  isSelectingAll: boolean;
  keepOnly(ids: readonly string[]): void;
}

const NOTHING: ReadonlyMap<string, SelectedWork> = new Map();

/** It belongs to one set of filters, so that a change never reaches rows that another list showed. */
export function useSelection(rows: readonly SelectedWork[], { sort, ...query }: WorkFilters): Selection {
  const session = useSession();
  const { run, isBusy } = useAction();
  const listKey = JSON.stringify(query);
  const [held, setHeld] = useState({ listKey, chosen: NOTHING });
  if (held.listKey !== listKey) setHeld({ listKey, chosen: NOTHING });
  const { chosen } = held;
  const lastToggledId = useRef<string>(undefined);

  function set(items: readonly SelectedWork[], isChosen: boolean, base = chosen): void {
    const next = new Map(base);
    for (const { id, entityId, type } of items) {
      if (isChosen) next.set(id, { id, entityId, type });
      else next.delete(id);
    }
    setHeld({ listKey, chosen: next });
  }

  function toggle(index: number, isRange = false): void {
    const row = rows[index];
    if (!row) return;
    const last = isRange ? rows.findIndex(({ id }) => id === lastToggledId.current) : -1;
    const range = last < 0 ? [row] : rows.slice(Math.min(last, index), Math.max(last, index) + 1);
    lastToggledId.current = row.id;
    set(range, !chosen.has(row.id));
  }

  async function selectAll(): Promise<void> {
    const { data, error } = await session.call('selectWork', { query });
    if (error) throw error;
    set(data.items, true, NOTHING);
  }

  return {
    chosen,
    toggle,
    add: (indexes) =>
      set(
        indexes.flatMap((index) => rows[index] ?? []),
        true,
      ),
    selectAll: () => run(selectAll),
    isSelectingAll: isBusy,
    keepOnly: (ids) =>
      set(
        ids.flatMap((id) => chosen.get(id) ?? []),
        true,
        NOTHING,
      ),
  };
}
