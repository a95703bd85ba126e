import type { CalendarDate } from '../dates';
import { type Pence, pence } from '../money';

export const INVOICE_STATUSES = ['unpaid', 'processing', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** `card` is anything paid through the gateway, wallets too. A `refund` is money that the firm gave back. */
export const INVOICE_PAYMENT_METHODS = ['card', 'bank_transfer', 'refund'] as const;
export type InvoicePaymentMethod = (typeof INVOICE_PAYMENT_METHODS)[number];

export const INVOICE_PAYMENT_LABELS: Record<InvoicePaymentMethod, string> = {
  card: 'Card or wallet',
  bank_transfer: 'Bank transfer',
  refund: 'Refund',
};

interface Ledger {
  totalPence: Pence;
  /** Payments, less refunds. */
  paidPence: Pence;
  creditedPence: Pence;
  isVoid: boolean;
  hasCheckout: boolean;
}

export interface Settlement {
  status: InvoiceStatus;
  /** What the client still owes. Never below zero. */
  balancePence: Pence;
  /** What the firm holds beyond what it is owed. */
  refundDuePence: Pence;
}

/** The balance is the total less payments and credit notes, and an invoice is paid when it reaches zero. */
export function settleInvoice(ledger: Ledger): Settlement {
  const owed = (ledger.isVoid ? 0 : ledger.totalPence - ledger.creditedPence) - ledger.paidPence;
  const amounts = { balancePence: pence(Math.max(owed, 0)), refundDuePence: pence(Math.max(-owed, 0)) };
  if (ledger.isVoid) return { status: 'void', ...amounts };
  if (owed <= 0) return { status: 'paid', ...amounts };
  return { status: ledger.hasCheckout ? 'processing' : 'unpaid', ...amounts };
}

interface Standing extends Pick<Ledger, 'totalPence' | 'paidPence' | 'creditedPence'> {
  status: InvoiceStatus;
  dueDate: CalendarDate;
}

export function isInvoiceOverdue(
  { status, dueDate }: Pick<Standing, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return (status === 'unpaid' || status === 'processing') && dueDate < today;
}

export const INVOICE_STANDING_LABELS = {
  unpaid: 'Unpaid',
  part_paid: 'Part paid',
  overdue: 'Overdue',
  processing: 'Processing',
  paid: 'Paid',
  credited: 'Credited',
  void: 'Void',
} as const;
export type InvoiceStanding = keyof typeof INVOICE_STANDING_LABELS;

/** The one word that says most about an invoice today. */
export function invoiceStanding(invoice: Standing, today: CalendarDate): InvoiceStanding {
  if (invoice.status === 'paid') return invoice.creditedPence === invoice.totalPence ? 'credited' : 'paid';
  if (invoice.status !== 'unpaid') return invoice.status;
  if (isInvoiceOverdue(invoice, today)) return 'overdue';
  return invoice.paidPence > 0 ? 'part_paid' : 'unpaid';
}

/** Why an invoice cannot be voided, or null if it can. */
export function voidingProblem({ status, paidPence, creditedPence }: Standing): string | null {
  if (status === 'void') return 'This invoice is already void.';
  if (creditedPence > 0)
    return 'This invoice has a credit note, so it cannot be voided. Credit the rest instead.';
  if (paidPence > 0)
    return 'This invoice has a payment, so it cannot be voided. Issue a credit note instead.';
  return null;
}
