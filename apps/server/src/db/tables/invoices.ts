export type InvoiceTables = {};
