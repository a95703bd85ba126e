import type { Slot } from '@portal/contract';
import { addDays, type CalendarDate, endOfMonth, wallClock } from '@portal/domain';
import { useMemo } from 'react';
import { type Read, useRead } from '@/state/requests';
import type { ViewerTime } from '../use-server-now';
import { monthOf } from './month-calendar';

/** One accountant's free slots in a month, by their day in the viewer's zone. */
export function useFreeDays(
  accountantId: string,
  month: CalendarDate,
  { now, zone }: ViewerTime,
): Read<Map<CalendarDate, Slot[]>> {
  // The viewer's month can begin and end a day away from London's.
  const query = { accountantId, from: addDays(month, -1), to: addDays(endOfMonth(month), 1) };
  const read = useRead('listSlots', { query });
  const slots = read.data?.items;
  const data = useMemo(() => {
    if (!slots) return undefined;
    const days = new Map<CalendarDate, Slot[]>();
    for (const slot of slots) {
      const start = new Date(slot.start);
      const { date } = wallClock(start, zone);
      if (start > now && monthOf(date) === month) days.set(date, [...(days.get(date) ?? []), slot]);
    }
    return days;
  }, [slots, month, now, zone]);
  return { ...read, data };
}
