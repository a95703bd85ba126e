import type {
  AskedItem,
  CalendarDate,
  ChasingEventType,
  MessageProblem,
  NotificationChannel,
  RequestItemState,
} from '@portal/domain';
import type { Generated } from 'kysely';
import type { Flag, Timestamp } from './columns';

export interface RequestTables {
  /** The firm's own, and its edits of shipped ones under their ids. `details` is JSON. */
  requestTemplates: { firmId: string; id: string; details: string; version: number };
  /** `wording` is JSON. A firm with no row has the usual wording. */
  chasingWordings: { firmId: string; wording: string };
  /** An obligation has at most one that is not withdrawn. */
  requests: {
    id: string;
    entityId: string;
    obligationId: string;
    title: string;
    message: string;
    taxYear: string;
    askedOn: CalendarDate;
    wantedBy: CalendarDate;
    /** These two follow the items. */
    missingCount: number;
    toReviewCount: number;
    isPaused: Flag;
    resumesOn: CalendarDate | null;
    sentById: string;
    sentAt: Timestamp;
    withdrawnAt: Timestamp | null;
  };
  requestItems: AskedItem & {
    id: string;
    requestId: string;
    position: number;
    state: Generated<RequestItemState>;
    /** JSON. */
    sealedAnswer: string | null;
    /** A returned answer stays for the client to correct, but no longer counts. */
    isAnswerReturned: Generated<Flag>;
    sealedReason: string | null;
    sentById: string | null;
    sentAt: Timestamp | null;
    version: Generated<number>;
  };
  /** A row counts once its document's content has arrived. */
  requestUploads: { documentId: string; itemId: string; isByStaff: Flag; isReturned: Flag };
  /** What the proof of chasing lists. It outlasts the sent log, and goes with its obligation. */
  chasingEvents: {
    id: string;
    sequence: number;
    obligationId: string;
    type: ChasingEventType;
    at: Timestamp;
    /** Who did it or, for a message, who was written to. */
    personId: string;
    /** A JSON array of lines. */
    sealedDetails: string;
    documentId: string | null;
    messageId: string | null;
    channel: NotificationChannel | null;
    /** Set for a message that failed. */
    problem: MessageProblem | null;
  };
}
