export interface IdCheckTables {
  /** `holderId` is the letter or the round of ID that relies on the document. */
  documentHolds: { documentId: string; holderId: string };
}
