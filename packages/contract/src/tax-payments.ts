import { z } from 'zod';
import { id, line, storedDate, version } from './fields';
import { penceFrom, storedPence } from './invoices/amounts';
import { obligation } from './obligations';
import { EVERYONE, type Route, STAFF } from './route';

const taxPayment = z.object({
  amountPence: storedPence.nullable().describe('Null until staff enter it'),
  reference: z.string().nullable().describe('What to quote with the payment'),
  isUsualReference: z.boolean().describe('False when staff typed it'),
  days: z
    .object({
      fasterPayments: storedDate,
      chaps: storedDate,
      cardOrBacs: storedDate,
      directDebit: storedDate.nullable().describe('When HMRC collects VAT by Direct Debit'),
    })
    .describe('The last day to send the money in each way, with weekends and bank holidays counted'),
  saidPaid: z.object({ on: storedDate, amountPence: storedPence.nullable() }).nullable(),
  version: version.describe('Of what staff entered'),
});
export type TaxPayment = z.infer<typeof taxPayment>;

const clientTask = obligation
  .pick({ id: true, entityId: true, rule: true, type: true, action: true, periodLabel: true })
  .extend({ dueDate: storedDate, status: obligation.shape.status, payment: taxPayment.nullable() });
export type ClientTask = z.infer<typeof clientTask>;

const amountPence = penceFrom(0, 'Enter 0 if there is nothing to pay.').nullable();

export const taxAmount = z.object({
  amountPence,
  reference: line('Enter the reference.', 40).nullable().describe('Null for the usual one'),
});

const params = z.object({ obligationId: id });
const shows = ['taxPayments', 'obligations', 'entities'] as const;

export const taxPaymentRoutes = {
  listMyTasks: {
    method: 'GET',
    path: '/api/tasks/mine',
    summary: 'All that is open for any of the caller’s entities, by due date, with what there is to pay',
    roles: ['client'],
    output: z.object({ tasks: z.array(clientTask), today: storedDate }),
    shows,
  },
  getTaxPayment: {
    method: 'GET',
    path: '/api/obligations/{obligationId}/payment',
    summary: 'How much, by when and with what reference, for an obligation to pay',
    roles: EVERYONE,
    params,
    output: taxPayment,
    shows,
  },
  setTaxAmount: {
    method: 'PUT',
    path: '/api/obligations/{obligationId}/payment',
    summary: 'Give the amount and reference, and tell the client',
    roles: STAFF,
    params,
    body: taxAmount.extend({ version }),
    errors: ['stale', 'conflict'],
    changes: ['taxPayments'],
    offline: 'queued',
  },
  sayTaxPaid: {
    method: 'PUT',
    path: '/api/obligations/{obligationId}/payment/said-paid',
    summary: 'Say that it has been paid. Reminders stop, and staff mark it done',
    roles: ['client'],
    params,
    body: z.object({ amountPence: amountPence.describe('The amount that was shown') }),
    changes: ['taxPayments'],
    offline: 'queued',
  },
  unsayTaxPaid: {
    method: 'DELETE',
    path: '/api/obligations/{obligationId}/payment/said-paid',
    summary: 'Take that back, as the client or as staff who find that HMRC does not have it',
    roles: EVERYONE,
    params,
    errors: ['conflict'],
    changes: ['taxPayments', 'inbox'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
