import type {
  AcceptedMime,
  CalendarDate,
  DateSource,
  DocumentCategory,
  EntityKind,
  ObligationAction,
  ObligationRule,
  ObligationStatus,
  ObligationType,
  OpenStage,
  PayeFrequency,
  Role,
  VatPeriod,
} from '@portal/domain';
import type { Generated, Kysely, Selectable } from 'kysely';
import type { AccountTables } from './tables/account';
import type { BackupTables } from './tables/backups';
import type { BookingTables } from './tables/bookings';
import type { CalendarFeedTables } from './tables/calendar-feeds';
import type { Flag, Timestamp } from './tables/columns';
import type { FirmTables } from './tables/firm';
import type { IdCheckTables } from './tables/id-checks';
import type { ImportTables } from './tables/import';
import type { InboxTables } from './tables/inbox';
import type { InvoiceTables } from './tables/invoices';
import type { LeaverTables } from './tables/leavers';
import type { LetterTables } from './tables/letters';
import type { MessageTables } from './tables/messages';
import type { NotificationTables } from './tables/notifications';
import type { PaymentTables } from './tables/payments';
import type { ProcessTables } from './tables/processes';
import type { RegisterTables } from './tables/register';
import type { RequestTables } from './tables/requests';
import type { TaxPaymentTables } from './tables/tax-payments';

export interface Schema
  extends IdCheckTables,
    LetterTables,
    FirmTables,
    InvoiceTables,
    PaymentTables,
    BookingTables,
    AccountTables,
    NotificationTables,
    LeaverTables,
    ImportTables,
    RegisterTables,
    TaxPaymentTables,
    RequestTables,
    MessageTables,
    InboxTables,
    BackupTables,
    ProcessTables,
    CalendarFeedTables {
  migrations: { name: string };
  /** One row. `outsideWrites` counts commits by commands that ran beside the server, and `auditSeal` vouches for the audit log's last row. */
  installation: { id: 1; isDemo: Flag; outsideWrites: number; auditSeal: string | null };
  dataKeys: { id: string; purpose: string; wrapped: string };
  auditLog: {
    sequence: number;
    at: Timestamp;
    firmId: string | null;
    actorId: string | null;
    action: string;
    subjectId: string | null;
    relatedId: string | null;
    hash: string;
  };
  jobs: {
    id: string;
    sequence: number;
    kind: string;
    sealedPayload: string;
    attempts: number;
    runAt: Timestamp;
    giveUpAt: Timestamp;
  };
  firms: { id: string; name: string; accent: string | null; createdAt: Timestamp };
  users: {
    id: string;
    firmId: string;
    role: Role;
    name: string;
    email: string;
    sortName: string;
    searchText: string;
    createdAt: Timestamp;
    /** Set while they are deactivated, and once their account is deleted. */
    leftAt: Timestamp | null;
    /** From then `email` holds only the id, which is no address. */
    deletedAt: Timestamp | null;
    /** Of someone who was imported, until their invitation is sent. */
    invitation: 'held' | 'queued' | null;
  };
  /** A person has a row here once they have joined. */
  credentials: { userId: string; passwordHash: string | null; joinedAt: Timestamp };
  sessions: {
    id: string;
    userId: string;
    familyHash: string;
    tokenHash: string;
    previousTokenHash: string | null;
    /** A JSON array: the requests that were given the current token. */
    requestHashes: string;
    deviceName: string | null;
    /** Set while the firm requires two-factor sign-in of this person, and they have not set it up. */
    mustEnrol: Flag;
    rotatedAt: Timestamp;
    createdAt: Timestamp;
  };
  oneTimeLinks: {
    tokenHash: string;
    purpose: string;
    email: string;
    codeHash: string | null;
    deviceHash: string | null;
    expiresAt: Timestamp;
  };
  entities: {
    id: string;
    firmId: string;
    kind: EntityKind;
    /** The client whose Personal entity this is. */
    ownerId: string | null;
    name: string;
    sortName: string;
    searchText: string;
    companyNumber: string | null;
    sealedUtr: string | null;
    utrHash: string | null;
    sealedVatNumber: string | null;
    vatNumberHash: string | null;
    yearEnd: CalendarDate | null;
    isPublic: Flag;
    incorporatedOn: CalendarDate | null;
    lastAccountsTo: CalendarDate | null;
    lastConfirmationOn: CalendarDate | null;
    registerStatus: string | null;
    /** JSON: what the register said when it was last imported. */
    registerReading: string | null;
    isFlagged: Flag;
    sealedAccountsOfficeReference: string | null;
    /** Joined by commas, in the order of SERVICES. */
    services: string;
    tradingSince: CalendarDate | null;
    vatPeriod: VatPeriod | null;
    vatYearEnd: CalendarDate | null;
    payday: number | null;
    payeFrequency: PayeFrequency;
    pensionDutiesOn: CalendarDate | null;
    lastReenrolmentOn: CalendarDate | null;
    /** The next day on which time alone changes its deadlines. */
    rollsOn: CalendarDate | null;
    accountantId: string | null;
    version: number;
    /** Raised by a trigger whenever one of the entity's obligations or their documents changes, in any process. */
    obligationsRevision: Generated<number>;
    /** When the engagement ended, which starts the retention clock. */
    endedOn: CalendarDate | null;
    /** When its records were deleted. The row stays for its invoices and the audit log. */
    erasedOn: CalendarDate | null;
    createdAt: Timestamp;
  };
  /** Triggers give an entity the next sequence whenever it, its obligations or its contacts change, or it is removed. */
  entityChanges: { sequence: number; entityId: string };
  entityClients: { entityId: string; userId: string };
  obligations: {
    id: string;
    entityId: string;
    type: ObligationType;
    action: ObligationAction;
    rule: ObligationRule | null;
    periodLabel: string;
    hasOwnLabel: Flag;
    periodEnd: CalendarDate | null;
    dueDate: CalendarDate;
    dateSource: DateSource;
    status: ObligationStatus;
    /** Set exactly when the status is done. */
    doneOn: CalendarDate | null;
    madeUpTo: CalendarDate | null;
    /** Counts only while it is open: see `workStageOf`. */
    stage: Generated<OpenStage>;
    note: string;
    version: number;
    createdOn: CalendarDate;
    updatedAt: Timestamp;
    deletedAt: Timestamp | null;
  };
  documents: {
    id: string;
    /** Rises with each new document. */
    sequence: number;
    entityId: string;
    ownerId: string;
    title: string;
    searchText: string;
    category: DocumentCategory;
    taxYear: string;
    /** `queued` until its content has arrived. */
    state: 'queued' | 'done' | 'removed';
    storageKey: string;
    mime: AcceptedMime | null;
    sizeBytes: number;
    /** Of the content as it was sent. The checksums are of the encrypted files. */
    sha256: string | null;
    contentChecksum: string | null;
    thumbnail: 'pending' | 'ready' | 'locked' | 'none';
    thumbnailChecksum: string | null;
    thumbnailAttempts: number;
    pageCount: number | null;
    isFirmOnly: Flag;
    isOpenedByStaff: Flag;
    version: number;
    createdAt: Timestamp;
  };
  /** The obligation and the document are both of this entity. */
  attachments: { obligationId: string; documentId: string; entityId: string };
  /** The first reply to each queued write, by its idempotency key. */
  storedReplies: {
    userId: string;
    key: string;
    requestHash: string;
    sealedReply: string;
    createdAt: Timestamp;
  };
}

export type Database = Kysely<Schema>;
export type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
export type Engine = 'sqlite' | 'postgres';
