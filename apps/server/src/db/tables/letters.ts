import type { CalendarDate, LetterKind, LetterStatus, SignerState, SigningMethod } from '@portal/domain';
import type { Generated } from 'kysely';
import type { Flag, Timestamp } from './columns';

export type LetterTables = {
  /** Engagement letters and report approvals. */
  letters: {
    id: string;
    /** Rises with each new letter. */
    sequence: number;
    entityId: string;
    kind: LetterKind;
    title: string;
    version: number;
    status: LetterStatus;
    /** These three are null for one that was signed elsewhere. */
    documentId: string | null;
    docHash: string | null;
    pageCount: number | null;
    obligationId: string | null;
    /** Its deadline was already done, as for an amended return. */
    wasSentAfterDone: Generated<Flag>;
    replacedById: string | null;
    signedAt: Timestamp | null;
    signedOn: CalendarDate | null;
    sentById: string;
    sentAt: Timestamp;
    closedAt: Timestamp | null;
  };
  /** A signature never changes, and a signer who is taken off keeps their row. */
  letterSigners: {
    letterId: string;
    position: number;
    userId: string;
    state: SignerState;
    method: SigningMethod | null;
    signedName: string | null;
    signedAt: Timestamp | null;
    signedOn: CalendarDate | null;
    scanDocumentId: string | null;
    sealedEvidence: string | null;
    declinedAt: Timestamp | null;
    sealedReason: string | null;
    removedAt: Timestamp | null;
  };
  /** One for each time that a letter became fully signed. Its file exists once it has a checksum. */
  signedCopies: {
    id: string;
    letterId: string;
    signatureCount: number;
    storageKey: string;
    checksum: string | null;
    sizeBytes: number;
  };
  /** A firm has one for each name that it has sealed under. */
  firmCertificates: {
    firmId: string;
    firmName: string;
    /** DER, in base64. */
    certificate: string;
    sealedPrivateKey: string;
    createdAt: Timestamp;
  };
};
