import { DEBT_AGES } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, id, pageQuery, storedDate } from '../fields';
import { type Route, STAFF } from '../route';
import { storedPence } from './amounts';

const debt = z.object({
  invoiceCount: z.number().int(),
  balancePence: storedPence,
  penceByAge: z.record(z.enum(DEBT_AGES), storedPence).describe('By days past the due date'),
});
export type Debt = z.infer<typeof debt>;

const debtor = debt.extend({ entityId: id, entityName: z.string() });
export type Debtor = z.infer<typeof debtor>;

export const debtRoutes = {
  getAgedDebt: {
    method: 'GET',
    path: '/api/aged-debt',
    summary: 'Who owes what, by age, with the largest balance first',
    roles: STAFF,
    query: z.object(pageQuery),
    output: z.object({
      items: z.array(debtor),
      nextCursor: z.string().nullable(),
      total: debt.extend({ entityCount: z.number().int() }).describe('Of the whole firm, on every page'),
      today: storedDate,
    }),
    shows: ['invoices', 'entities'],
  },
  exportAgedDebt: {
    method: 'GET',
    path: '/api/aged-debt.csv',
    summary: 'Who owes what, by age, for a spreadsheet',
    roles: STAFF,
    gives: ['text/csv'],
    shows: [],
  },
  exportInvoices: {
    method: 'GET',
    path: '/api/invoices.csv',
    summary: 'Invoices and then credit notes, in number order, for a spreadsheet',
    roles: STAFF,
    query: z.object({
      entityId: id.optional(),
      from: calendarDate.optional().describe('The first issue date'),
      to: calendarDate.optional().describe('The last issue date'),
    }),
    gives: ['text/csv'],
    shows: [],
  },
} as const satisfies Record<string, Route>;
