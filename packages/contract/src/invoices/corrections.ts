import { z } from 'zod';
import { calendarDate, line, paragraph } from '../fields';
import { EVERYONE, type Route, STAFF } from '../route';
import { draftLines, positivePence } from './amounts';
import { invoiceDetail, invoiceParams } from './issued';

export const voidingForm = z.object({ reason: line('Say why. The client will see this.', 300) });

export const newCreditNote = voidingForm.extend({
  lines: draftLines.optional().describe('Leave out to credit all that is left'),
});

export const newRefund = z.object({
  amountPence: positivePence,
  paidOn: calendarDate.optional().describe('Defaults to today'),
  reference: paragraph(140)
    .regex(/^\P{Cc}*$/u, 'Use one line of plain text.')
    .default(''),
});

export const newBankTransfer = newRefund.extend({
  isOverpayment: z.boolean().default(false).describe('Needed to record more than the balance'),
});

const creditNoteParams = invoiceParams.extend({ creditNoteId: z.uuid().toLowerCase() });
const paymentParams = invoiceParams.extend({ paymentId: z.uuid().toLowerCase() });

/** Each needs the invoice as it stands now, and most must first close its checkout at the gateway. */
const correction = {
  roles: STAFF,
  output: invoiceDetail,
  errors: ['conflict', 'gateway_unavailable'],
  changes: ['invoices'],
  offline: 'blocked',
} as const;

export const correctionRoutes = {
  voidInvoice: {
    ...correction,
    method: 'POST',
    path: '/api/invoices/{invoiceId}/void',
    summary: 'Void an invoice that has no payment or credit note. Its number is never used again',
    params: invoiceParams,
    body: voidingForm,
  },
  issueCreditNote: {
    ...correction,
    method: 'PUT',
    path: '/api/invoices/{invoiceId}/credit-notes/{creditNoteId}',
    summary: 'Credit all or part of an invoice, under a UUID of your making. Repeating it is harmless',
    params: creditNoteParams,
    body: newCreditNote,
  },
  getCreditNotePdf: {
    method: 'GET',
    path: '/api/invoices/{invoiceId}/credit-notes/{creditNoteId}/pdf',
    summary: 'The credit note as a PDF',
    roles: EVERYONE,
    params: creditNoteParams,
    gives: ['application/pdf'],
    shows: [],
  },
  recordBankTransfer: {
    ...correction,
    method: 'PUT',
    path: '/api/invoices/{invoiceId}/payments/{paymentId}',
    summary: 'Record a bank transfer, under a UUID of your making. Repeating it is harmless',
    params: paymentParams,
    body: newBankTransfer,
  },
  recordRefund: {
    ...correction,
    method: 'PUT',
    path: '/api/invoices/{invoiceId}/refunds/{paymentId}',
    summary:
      'Record that the firm gave back what was overpaid, under a UUID of your making. It moves no money',
    params: paymentParams,
    body: newRefund,
    errors: ['conflict'],
  },
  reversePayment: {
    ...correction,
    method: 'POST',
    path: '/api/invoices/{invoiceId}/payments/{paymentId}/reversal',
    summary: 'Reverse a payment or refund that was recorded in error or taken back. It moves no money',
    params: paymentParams,
  },
} as const satisfies Record<string, Route>;
