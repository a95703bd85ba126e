import type { Flag, Timestamp } from './columns';

export interface ImportTables {
  imports: {
    id: string;
    sequence: number;
    firmId: string;
    /** Who started it, or its undoing. Null for the command. */
    actorId: string | null;
    fileName: string;
    state: 'loading' | 'loaded' | 'stopped' | 'undoing' | 'undone';
    /** Rows while it loads, and records while it is undone. */
    stepCount: number;
    stepsDone: number;
    /** JSON. */
    counts: string;
    createdAt: Timestamp;
  };
  /** The rows still to load, as read from the chosen columns. Once loaded, only their problems remain. */
  importBatches: { importId: string; isLoaded: Flag; position: number; sealed: string };
  /** What undoing needs. It holds ids and keyed hashes, and no names. */
  importedRecords: {
    importId: string;
    isKept: Flag;
    step: number;
    subjectId: string;
    fingerprint: string;
    /** JSON: what was added to an entity that was already here. */
    additions: string | null;
  };
}
