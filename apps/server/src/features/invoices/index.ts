export { issueCreditNote, voidInvoice } from './corrections';
export { issueInvoice } from './issue-invoice';
export { recordPayment, setProcessing } from './ledger';
export { createRepeatingInvoice } from './repeating';
export { findInvoice, type InvoiceRow, requireInvoice } from './rows';
