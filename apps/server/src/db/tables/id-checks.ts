import type { CalendarDate, IdStatus } from '@portal/domain';
import type { Timestamp } from './columns';

export interface IdCheckTables {
  /** `holderId` is the letter or the round of ID that relies on the document. */
  documentHolds: { documentId: string; holderId: string };
  /** A person's latest round gives their status. An approved one with no documents was checked elsewhere. */
  idRounds: {
    id: string;
    /** Rises with each new round and each submission, so it orders both a history and the queue. */
    sequence: number;
    firmId: string;
    userId: string;
    status: IdStatus;
    idDocId: string | null;
    addressDocId: string | null;
    /** Only documents of a later sequence can fill the slots that this round opens. */
    lastDocumentSequence: number;
    sealedReason: string | null;
    reviewedBy: string | null;
    startedAt: Timestamp;
    submittedAt: Timestamp | null;
    checkedOn: CalendarDate | null;
  };
  riskRecords: {
    userId: string;
    /** JSON: the rating and the notes. */
    sealedAssessment: string;
    idExpiresOn: CalendarDate | null;
    reviewOn: CalendarDate | null;
    version: number;
  };
}
