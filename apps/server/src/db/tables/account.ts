import type { Timestamp } from './columns';

export interface AccountTables {
  /** A person has a row here while they use two-factor sign-in. */
  secondFactors: {
    userId: string;
    sealedKey: string;
    /** The 30-second step of the last code accepted. Only later ones are good. */
    lastStep: number;
  };
  /** Those not used yet. */
  recoveryCodes: { userId: string; codeHash: string };
  /** The firms that require two-factor sign-in of their staff. */
  twoFactorFirms: { firmId: string };
  /** Goes when the session that asked for it ends. */
  emailChanges: { userId: string; sessionId: string; email: string; codeHash: string; expiresAt: Timestamp };
}
