import type {
  CalendarDate,
  MessageProblem,
  MessageState,
  NotificationChannel,
  NotificationKind,
} from '@portal/domain';
import type { Flag, Timestamp } from './columns';

export interface NotificationTables {
  /** A row goes with its session. */
  pushDevices: { sessionId: string; userId: string; tokenHash: string; sealedToken: string };
  /** The toggles that are off. */
  notificationMutes: { userId: string; kind: NotificationKind; channel: NotificationChannel };
  reminderSchedules: {
    firmId: string;
    hour: number;
    /** A JSON array. */
    leadDays: string;
    lastRunOn: CalendarDate | null;
    /** Consultations that start by this time have had their reminder. */
    bookingsRemindedTo: Timestamp | null;
  };
  /** Both the queue and the sent log: one row for each e-mail, and for each push to one device. */
  messages: {
    id: string;
    /** Rises with each new message. */
    sequence: number;
    firmId: string;
    userId: string;
    channel: NotificationChannel;
    tokenHash: string | null;
    /** Waiting messages with the same key, to the same inbox or device, go as one. */
    gatherKey: string | null;
    /** JSON, which is put into words when it is sent. Null for a letter that the mail job carries. */
    sealedNews: string | null;
    /** Null until it has been tried. */
    sealedTitle: string | null;
    state: MessageState;
    problem: MessageProblem | null;
    isFlagged: Flag;
    attempts: number;
    /** Null unless it is in this queue. */
    runAt: Timestamp | null;
    triedAt: Timestamp | null;
    /** The push service's, until its receipt has been read. */
    ticketId: string | null;
    createdAt: Timestamp;
  };
}
