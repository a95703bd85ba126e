import type { InboxKind } from '@portal/domain';
import type { Timestamp } from './columns';

export interface InboxTables {
  /** What clients have sent and staff have yet to deal with. */
  inboxItems: {
    /** Changes when the item is renewed, so that dismissing the older news leaves the newer. */
    id: string;
    sequence: number;
    firmId: string;
    entityId: string;
    kind: InboxKind;
    /** The document, request, thread, letter or round of ID. */
    subjectId: string;
    fromId: string;
    createdAt: Timestamp;
  };
}
