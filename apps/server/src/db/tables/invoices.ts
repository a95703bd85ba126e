import type {
  CalendarDate,
  InvoicePaymentMethod,
  InvoiceStatus,
  Pence,
  RepeatInterval,
} from '@portal/domain';
import type { Flag, Timestamp } from './columns';

interface Numbered {
  id: string;
  firmId: string;
  /** Runs from 1 within the firm, with no gaps. */
  sequence: number;
  number: string;
  issueDate: CalendarDate;
  netPence: Pence;
  vatPence: Pence;
  totalPence: Pence;
  /** Tells a repeat of the request that made this row from a different one under the same id. */
  requestHash: string;
  createdAt: Timestamp;
}

export interface InvoiceTables {
  /** Never deleted. After issue, only the columns from `paidPence` to `sealedVoidReason` change. */
  invoices: Numbered & {
    entityId: string;
    taxPoint: CalendarDate;
    dueDate: CalendarDate;
    repeatingInvoiceId: string | null;
    repeatOn: CalendarDate | null;
    /** JSON: the lines and each rate's VAT. */
    sealedLines: string;
    /** JSON: the supplier, customer, bank account and note, as they were at issue. */
    sealedHeading: string;
    paidPence: Pence;
    creditedPence: Pence;
    balancePence: Pence;
    refundDuePence: Pence;
    status: InvoiceStatus;
    /** Whether a checkout is live. It can outlast `processing`, when other money settles the invoice. */
    hasCheckout: Flag;
    paymentRef: string | null;
    paidAt: Timestamp | null;
    voidedAt: Timestamp | null;
    sealedVoidReason: string | null;
  };
  /** `sealedContent` is JSON: the reason, the lines and each rate's VAT. */
  creditNotes: Numbered & { invoiceId: string; sealedContent: string };
  invoicePayments: {
    id: string;
    invoiceId: string;
    /** Runs from 1 within the invoice. */
    position: number;
    method: InvoicePaymentMethod;
    amountPence: Pence;
    reference: string;
    paidOn: CalendarDate;
    isReceiptDue: Flag;
    reversedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  repeatingInvoices: {
    id: string;
    firmId: string;
    entityId: string;
    interval: RepeatInterval;
    /** 31 is the last day of any month. */
    repeatDay: number;
    /** Null once it has stopped or ended. */
    nextOn: CalendarDate | null;
    endsOn: CalendarDate | null;
    lastOn: CalendarDate | null;
    paymentTermsDays: number;
    /** JSON: the billing address, lines and note. */
    sealedContent: string;
    requestHash: string;
    version: number;
    createdAt: Timestamp;
  };
}
