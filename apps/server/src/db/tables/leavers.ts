export type LeaverTables = {
  /** Those that the end of an engagement deleted, and that resuming it brings back. */
  stoppedObligations: { obligationId: string };
};
