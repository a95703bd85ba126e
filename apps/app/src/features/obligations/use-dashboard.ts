import type { OutputOf } from '@portal/contract';
import { londonDate, statusOn } from '@portal/domain';
import { type Read, useRead } from '@/state/requests';
import { useAppSelector } from '@/state/store';

/** An entity's obligations. Offline, the saved ones are judged by the device's date, since days may have passed. */
export function useDashboard(entityId: string | undefined): Read<OutputOf<'getDashboard'>> {
  const read = useRead('getDashboard', entityId ? { params: { entityId } } : null);
  const isReachable = useAppSelector((state) => state.session.isReachable);
  if (isReachable || !read.data) return read;
  const today = londonDate(new Date());
  if (today <= read.data.today) return read;
  const obligations = read.data.obligations.map((obligation) => ({
    ...obligation,
    status: statusOn(today, obligation),
  }));
  return { ...read, data: { obligations, today } };
}
