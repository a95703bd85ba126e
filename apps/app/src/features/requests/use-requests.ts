import type { RecordsRequest } from '@portal/contract';
import { type CalendarDate, isStaff, londonDate } from '@portal/domain';
import { useRead } from '@/state/requests';
import { useIdentity } from '@/state/store';
import { useDashboard } from '../obligations/use-dashboard';

/** A client's unfinished requests. They are kept on the device, so each opens at once and with no connection. */
export function useMyRequests(): RecordsRequest[] {
  return useRead('listMyRequests', isStaff(useIdentity().role) ? null : {}).data?.items ?? [];
}

/** The portal's date, or the device's until that is known. */
export function useToday({ entityId }: Pick<RecordsRequest, 'entityId'>): CalendarDate {
  return useDashboard(entityId).data?.today ?? londonDate(new Date());
}

export function isClosedRequest({ status }: RecordsRequest): boolean {
  return status === 'closed' || status === 'withdrawn';
}
