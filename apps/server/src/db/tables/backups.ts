export type BackupTables = Record<never, never>;
