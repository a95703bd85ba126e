import { addDays, type CalendarDate, londonDate, londonInstant, weekdayOf } from '../dates';
import { type Availability, londonDays, minuteOfDay, type SlotLength, timeOffSpan } from './availability';
import { spansOverlap, type TimeSpan } from './rules';

export const BOOKING_HORIZON_DAYS = 365;

export interface FreeSlot extends TimeSpan {
  id: string;
  accountantId: string;
  durationMin: SlotLength;
}

/** One accountant's hours, and the times that are already booked with them. */
export interface Diary extends Availability {
  accountantId: string;
  booked: readonly TimeSpan[];
}

/** Slots are not stored. An id spells out whose it is, when and how long, so it is the same for everyone. */
export function slotAt(accountantId: string, startMs: number, durationMin: SlotLength): FreeSlot {
  return {
    id: `${accountantId}_${Math.floor(startMs / 60_000)}_${durationMin}`,
    accountantId,
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + durationMin * 60_000).toISOString(),
    durationMin,
  };
}

/** The slot that an id describes, whether or not anyone offers it. */
export function slotFromId(id: string): FreeSlot | null {
  const [, accountantId, minute, length] = /^(.+)_([1-9]\d{7})_(30|60)$/.exec(id) ?? [];
  return accountantId ? slotAt(accountantId, Number(minute) * 60_000, Number(length) as SlotLength) : null;
}

export function lastBookableDay(today: CalendarDate): CalendarDate {
  return addDays(today, BOOKING_HORIZON_DAYS);
}

function weeklySlotsOn({ accountantId, hours }: Diary, day: CalendarDate): FreeSlot[] {
  const weekday = weekdayOf(day);
  const slots: FreeSlot[] = [];
  for (const { from, until, durationMin } of hours.filter((stretch) => stretch.weekday === weekday)) {
    for (let minute = minuteOfDay(from); minute < minuteOfDay(until); minute += durationMin) {
      const startMs = londonInstant(day, minute).getTime();
      const lengthMs = londonInstant(day, minute + durationMin).getTime() - startMs;
      // A slot that the clocks change in would not last as long as it says.
      if (lengthMs === durationMin * 60_000) slots.push(slotAt(accountantId, startMs, durationMin));
    }
  }
  return slots;
}

/** Gives the free slots of any London day. The caller keeps within `lastBookableDay`. */
export function freeSlotFinder(diary: Diary, now: Date): (day: CalendarDate) => FreeSlot[] {
  const noticeEnds = new Date(now.getTime() + diary.noticeHours * 3_600_000);
  const earliest = new Date(Math.max(noticeEnds.getTime(), now.getTime() + 1)).toISOString();
  const busy = [...diary.booked, ...diary.timeOff.map(timeOffSpan)];
  return (day) => {
    const wholeDay = londonDays(day, day);
    const busyThatDay = busy.filter((span) => spansOverlap(span, wholeDay));
    return weeklySlotsOn(diary, day).filter(
      (slot) => slot.start >= earliest && !busyThatDay.some((span) => spansOverlap(span, slot)),
    );
  };
}

export function isSlotFree(diary: Diary, slot: FreeSlot, now: Date): boolean {
  const day = londonDate(new Date(slot.start));
  if (day > lastBookableDay(londonDate(now))) return false;
  return freeSlotFinder(diary, now)(day).some(({ id }) => id === slot.id);
}
