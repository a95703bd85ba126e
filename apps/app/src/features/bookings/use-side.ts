import type { Booking } from '@portal/contract';
import { isStaff } from '@portal/domain';
import { useIdentity } from '@/state/store';

interface Side {
  isStaffSide: boolean;
  listPath: string;
  pathOf(booking: Pick<Booking, 'id'>): string;
  callPathOf(booking: Pick<Booking, 'id'>): string;
  /** The name of whoever is at the other end. */
  otherIn(booking: Booking): string;
  /** False for staff who are looking at a colleague's. */
  isOwn(booking: Booking): boolean;
}

/** What differs between a client's consultations and a member of staff's. */
export function useSide(): Side {
  const { role, userId } = useIdentity();
  const isStaffSide = isStaff(role);
  const root = isStaffSide ? '/staff' : '';
  return {
    isStaffSide,
    listPath: `${root}/consultations`,
    pathOf: ({ id }) => `${root}/consultations/${id}`,
    callPathOf: ({ id }) => `${root}/call/${id}`,
    otherIn: (booking) => (isStaffSide ? booking.clientName : booking.accountantName),
    isOwn: ({ clientId, accountantId }) => userId === clientId || userId === accountantId,
  };
}
