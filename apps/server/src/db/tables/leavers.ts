export type LeaverTables = {};
