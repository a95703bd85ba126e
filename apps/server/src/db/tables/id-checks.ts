export type IdCheckTables = {};
