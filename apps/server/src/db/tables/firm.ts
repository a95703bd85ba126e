export interface FirmTables {
  /** A replaced logo stays, for the invoices that were issued under it. */
  firmLogos: { id: string; firmId: string; sealedPng: string };
  firmDetails: {
    firmId: string;
    /** JSON. Null while there is only a logo. */
    sealedDetails: string | null;
    logoId: string | null;
    /** The numbers that an admin last chose to carry on from. */
    invoicesFrom: string | null;
    creditNotesFrom: string | null;
    version: number;
  };
}
