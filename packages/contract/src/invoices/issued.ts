import { INVOICE_PAYMENT_METHODS, INVOICE_STATUSES } from '@portal/domain';
import { z } from 'zod';
import {
  calendarDate,
  entityParams,
  id,
  pageQuery,
  paragraph,
  searchText,
  storedDate,
  timestamp,
} from '../fields';
import { bankAccount, postalAddress } from '../firm';
import { EVERYONE, type Route, STAFF } from '../route';
import { draftLines, pricedLines, storedPence } from './amounts';

const invoice = pricedLines.extend({
  id,
  entityId: id,
  entityName: z.string(),
  number: z.string().describe('Also the reference to quote on a bank transfer'),
  currency: z.literal('GBP'),
  issueDate: storedDate,
  taxPoint: storedDate,
  dueDate: storedDate,
  status: z.enum(INVOICE_STATUSES),
  paidPence: storedPence.describe('Payments, less refunds'),
  creditedPence: storedPence,
  balancePence: storedPence.describe('What is still owed. Never below zero'),
  refundDuePence: storedPence.describe('What was paid beyond what is owed'),
  paymentRef: z.string().nullable().describe('Set only while the status is paid'),
  paidAt: timestamp.nullable(),
  repeatingInvoiceId: id.nullable(),
  repeatOn: storedDate.nullable().describe('The date in its series that a repeating invoice is for'),
});
export type Invoice = z.infer<typeof invoice>;

const invoicePayment = z.object({
  id,
  method: z.enum(INVOICE_PAYMENT_METHODS),
  amountPence: storedPence.describe('Above zero, for a refund too'),
  reference: z.string(),
  paidOn: storedDate,
  reversedAt: timestamp.nullable().describe('Once reversed it no longer counts, and only staff see it'),
});
export type InvoicePayment = z.infer<typeof invoicePayment>;

const creditNote = pricedLines.extend({ id, number: z.string(), issueDate: storedDate, reason: z.string() });
export type CreditNote = z.infer<typeof creditNote>;

const today = storedDate.describe('The date in London, by which to judge overdue');

const currentAccount = bankAccount.nullable().describe('The firm’s account as it is today');

export const invoiceDetail = invoice.extend({
  supplier: z.object({ name: z.string(), address: z.string(), vatNumber: z.string().nullable() }),
  customer: z.object({ name: z.string(), address: z.string() }),
  note: z.string(),
  bankAccount: currentAccount,
  hasBankAccountChanged: z
    .boolean()
    .describe('True if the PDF names an account that the firm no longer gives'),
  payments: z.array(invoicePayment),
  creditNotes: z.array(creditNote),
  voidedAt: timestamp.nullable(),
  voidReason: z.string().nullable(),
  today,
});
export type InvoiceDetail = z.infer<typeof invoiceDetail>;

/** What a single invoice and a repeating one both need. */
export const invoiceContent = z.object({
  billingAddress: postalAddress('Enter the client’s billing address.'),
  lines: draftLines,
  note: paragraph(1000).default('').describe('Printed under the lines'),
});

export const newInvoice = invoiceContent.extend({
  entityId: id,
  taxPoint: calendarDate.optional().describe('Defaults to the issue date, which is always today'),
  dueDate: calendarDate.optional().describe('Defaults to the firm’s usual terms'),
});
export type NewInvoice = z.infer<typeof newInvoice>;

export const INVOICE_TABS = ['unpaid', 'overdue', 'paid', 'refund_due'] as const;
export type InvoiceTab = (typeof INVOICE_TABS)[number];

const listQuery = z.object({
  tab: z
    .enum(INVOICE_TABS)
    .optional()
    .describe('`unpaid` includes processing, and `paid` includes void. Leave it out for all'),
  search: searchText.describe('An invoice number, or words in the entity’s name'),
  ...pageQuery,
});

const invoicePage = z.object({
  items: z.array(invoice),
  nextCursor: z.string().nullable(),
  owed: z
    .object({ count: z.number().int(), balancePence: storedPence, overduePence: storedPence })
    .describe('Of all the unpaid invoices, whatever the tab, search or page'),
  bankAccount: currentAccount,
  today,
});
export type InvoicePage = z.infer<typeof invoicePage>;

export const invoiceParams = z.object({ invoiceId: z.uuid().toLowerCase() });

export const issuedInvoiceRoutes = {
  listInvoices: {
    method: 'GET',
    path: '/api/entities/{entityId}/invoices',
    summary: 'An entity’s invoices, newest first',
    roles: EVERYONE,
    params: entityParams,
    query: listQuery,
    output: invoicePage,
    shows: ['invoices', 'entities', 'firm'],
  },
  listAllInvoices: {
    method: 'GET',
    path: '/api/invoices',
    summary: 'The invoices of all the caller’s entities, newest first. For staff, the whole firm’s',
    roles: EVERYONE,
    query: listQuery,
    output: invoicePage,
    shows: ['invoices', 'entities', 'firm'],
  },
  getInvoice: {
    method: 'GET',
    path: '/api/invoices/{invoiceId}',
    summary: 'One invoice, with its payments and credit notes',
    roles: EVERYONE,
    params: invoiceParams,
    output: invoiceDetail,
    shows: ['invoices', 'entities', 'firm'],
  },
  getInvoicePdf: {
    method: 'GET',
    path: '/api/invoices/{invoiceId}/pdf',
    summary: 'The invoice as a PDF',
    roles: EVERYONE,
    params: invoiceParams,
    gives: ['application/pdf'],
    shows: [],
  },
  getInvoiceDefaults: {
    method: 'GET',
    path: '/api/entities/{entityId}/invoice-defaults',
    summary: 'What a new invoice to this entity starts from',
    roles: STAFF,
    params: entityParams,
    output: z.object({
      customerName: z.string(),
      billingAddress: z.string().describe('The last one used, or blank'),
      isVatRegistered: z.boolean(),
      paymentTermsDays: z.number().int(),
      problem: z.string().nullable().describe('Why no invoice can be issued yet'),
      today,
    }),
    shows: ['invoices', 'entities', 'firm'],
  },
  issueInvoice: {
    method: 'PUT',
    path: '/api/invoices/{invoiceId}',
    summary:
      'Issue an invoice under a UUID of your making. Repeating it is harmless, and changing it is refused',
    roles: STAFF,
    params: invoiceParams,
    body: newInvoice,
    output: invoiceDetail,
    errors: ['conflict'],
    changes: ['invoices'],
    offline: 'queued',
    needsNoKey: true,
  },
} as const satisfies Record<string, Route>;
