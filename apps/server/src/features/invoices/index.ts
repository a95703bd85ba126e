export { issueCreditNote, voidInvoice } from './corrections';
export { issueInvoice } from './issue-invoice';
export { issueDueOf } from './issue-repeats';
export {
  anonymiseInvoices,
  eraseRepeatingInvoices,
  invoicePapersOf,
  mustKeepInvoices,
  stopRepeatingInvoices,
} from './leaving';
export { recordPayment, setProcessing } from './ledger';
export { createRepeatingInvoice } from './repeating';
export { selectRepeats } from './repeating-rows';
export { type InvoiceRow, requireInvoice } from './rows';
