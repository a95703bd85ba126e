export type FirmTables = {};
