import type { Flag, Timestamp } from './columns';

export interface BackupTables {
  /** While one of these is live, no stored file is deleted. A backup's has the id of its run. */
  fileHolds: { id: string; heldUntil: Timestamp };
  backupRuns: {
    id: string;
    sequence: number;
    isScheduled: Flag;
    /** An `incomplete` one was written, but without some files that were missing or damaged. */
    outcome: 'running' | 'done' | 'incomplete' | 'failed';
    startedAt: Timestamp;
    sizeBytes: number | null;
    problem: string | null;
  };
}
