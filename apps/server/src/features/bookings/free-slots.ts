import type { BookableAccountant, Page, ParsedInput, Routes, Slot } from '@portal/contract';
import {
  addDays,
  type CalendarDate,
  type Diary,
  type FreeSlot,
  freeSlotFinder,
  lastBookableDay,
  londonDate,
  londonDays,
  slotFromId,
} from '@portal/domain';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { invalidCursor } from '../../core/paging';
import { loadDiaries } from './diaries';

function inOrder(one: FreeSlot, other: FreeSlot): number {
  if (one.start !== other.start) return one.start < other.start ? -1 : 1;
  return Number(one.id > other.id) - Number(one.id < other.id);
}

/** Worked out a day at a time, so that a caller pays only for what it takes. */
function* freeSlots(
  diaries: readonly Diary[],
  from: CalendarDate,
  to: CalendarDate,
  now: Date,
): Generator<FreeSlot> {
  const finders = diaries.map((diary) => freeSlotFinder(diary, now));
  for (let day = from; day <= to; day = addDays(day, 1)) {
    yield* finders.flatMap((find) => find(day)).sort(inOrder);
  }
}

export async function listSlots(
  { db, clock }: Dependencies,
  firmId: string,
  query: ParsedInput<Routes['listSlots']>['query'],
): Promise<Page<Slot>> {
  const now = clock.now();
  const today = todayAt(now);
  const after = query.cursor ? slotFromId(query.cursor) : undefined;
  if (after === null) throw invalidCursor();
  const from = [
    query.from,
    today,
    after ? londonDate(new Date(after.start)) : today,
  ].sort()[2] as CalendarDate;
  const to = [query.to, lastBookableDay(today)].sort()[0] as CalendarDate;
  const diaries = await loadDiaries(db, {
    firmId,
    accountantId: query.accountantId,
    during: londonDays(from, to),
  });

  const items: Slot[] = [];
  for (const slot of freeSlots(diaries, from, to, now)) {
    if (after && inOrder(slot, after) <= 0) continue;
    if (items.length === query.limit) return { items, nextCursor: items.at(-1)?.id ?? null };
    items.push({ ...slot, bookingId: null });
  }
  return { items, nextCursor: null };
}

export async function listAccountants(
  { db, clock }: Dependencies,
  firmId: string,
): Promise<Page<BookableAccountant>> {
  const now = clock.now();
  const today = todayAt(now);
  const lastDay = lastBookableDay(today);
  const diaries = await loadDiaries(db, { firmId, during: londonDays(today, lastDay) });
  const items = diaries.map((diary) => {
    const [first] = freeSlots([diary], today, lastDay, now);
    return { id: diary.accountantId, name: diary.name, nextFreeAt: first?.start ?? null };
  });
  return { items, nextCursor: null };
}
