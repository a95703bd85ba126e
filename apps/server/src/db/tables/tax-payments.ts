export type TaxPaymentTables = Record<never, never>;
