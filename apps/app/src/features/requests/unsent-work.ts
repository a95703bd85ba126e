import type { InputOf, RecordsRequest, RequestAnswer, RequestItem } from '@portal/contract';
import { isItemMissing } from '@portal/domain';
import { useMemo } from 'react';
import { type Entry, isUpload } from '@/state/outbox/entry';
import { useAppSelector } from '@/state/store';

/** An item as it will stand once this device has sent what it holds for it. */
export interface ShownItem extends Omit<RequestItem, 'answer'> {
  /** One that is still on this device has no `by`. */
  answer: (RequestAnswer & { by?: RequestItem['sentBy'] }) | null;
  /** Uploads and verdicts on their way, and anything that the server refused. */
  unsent: Entry[];
  isQueued: boolean;
}

function isFor(entry: Entry, itemId: string): boolean {
  if (isUpload(entry)) return entry.input.body.requestItemId === itemId;
  if (entry.name === 'acceptRequestItems')
    return (entry.input as InputOf<'acceptRequestItems'>).body.items.some(({ id }) => id === itemId);
  return (entry.input.params as { itemId?: string } | undefined)?.itemId === itemId;
}

export function isVerdict({ name }: Entry): boolean {
  return name === 'acceptRequestItems' || name === 'returnRequestItem';
}

export function withUnsentWork(item: RequestItem, entries: readonly Entry[]): ShownItem {
  const own = entries.filter(
    (entry) => isFor(entry, item.id) && !item.documents.some(({ id }) => id === entry.id),
  );
  const unsent = own.filter((entry) => entry.refusal || isUpload(entry) || isVerdict(entry));
  const waiting = own.filter((entry) => !entry.refusal && !isVerdict(entry));
  if (waiting.length === 0 || item.state === 'accepted') return { ...item, unsent, isQueued: false };

  const lastChange = waiting.filter((entry) => !isUpload(entry)).at(-1);
  const queuedAnswer = lastChange?.input.body as RequestAnswer | undefined;
  const hasFile = waiting.some(isUpload) || item.documents.some(({ isReturned }) => !isReturned);
  return {
    ...item,
    unsent,
    isQueued: true,
    answer: lastChange ? (queuedAnswer ?? null) : item.answer,
    state: hasFile || queuedAnswer ? 'sent' : 'missing',
  };
}

/** An item with nothing on its way stays the same object, so that answering one draws only that one again. */
export function useShownItems({ items }: RecordsRequest): ShownItem[] {
  const entries = useAppSelector((state) => state.outbox.entries);
  const atRest = useMemo(() => items.map((item) => ({ item, shown: withUnsentWork(item, []) })), [items]);
  return atRest.map(({ item, shown }) =>
    entries.some((entry) => isFor(entry, item.id)) ? withUnsentWork(item, entries) : shown,
  );
}

export function countMissing(items: readonly ShownItem[]): number {
  return items.filter(({ state }) => isItemMissing(state)).length;
}
