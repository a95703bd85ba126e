import type { Flag } from './columns';

export type LeaverTables = {
  /** Those that the end of an engagement deleted, and that resuming it brings back. */
  stoppedObligations: { obligationId: string };
  /** The links of deleted accounts. A person's ID is kept for as long as any of these entities' records. */
  formerClients: { userId: string; entityId: string };
  /** Erased entities whose invoices, or whose owner's ID, must be kept a while longer. */
  unfinishedErasures: { entityId: string; isIdKept: Flag };
};
