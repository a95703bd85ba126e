import type { Timestamp } from './columns';

export interface ProcessTables {
  /** What servers on one PostgreSQL share for a while: tickets, guess counts and call rooms. Empty on SQLite. */
  sharedState: {
    keyHash: string;
    sealedValue: string;
    expiresAt: Timestamp;
  };
}
