import type { BookingStatus } from '@portal/domain';
import type { Timestamp } from './columns';

export interface BookingTables {
  /** `hours` and `timeOff` are JSON arrays. Slots follow from them, and are not stored. */
  availability: {
    accountantId: string;
    hours: string;
    timeOff: string;
    noticeHours: number;
    version: number;
  };
  bookings: {
    id: string;
    firmId: string;
    slotId: string;
    clientId: string;
    accountantId: string;
    entityId: string;
    sealedTopic: string;
    status: BookingStatus;
    start: Timestamp;
    end: Timestamp;
    /** The calendar invitation's SEQUENCE, raised by a move or a cancellation. */
    sequence: number;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
}
