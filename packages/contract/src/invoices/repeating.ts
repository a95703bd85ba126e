import { REPEAT_INTERVALS } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, id, page, pageQuery, storedDate, version } from '../fields';
import { paymentTermsDays } from '../firm';
import { type Route, STAFF } from '../route';
import { pricedLines } from './amounts';
import { invoiceContent } from './issued';

const interval = z.enum(REPEAT_INTERVALS, 'Choose how often it repeats.');

const repeatingInvoice = pricedLines.extend({
  id,
  entityId: id,
  entityName: z.string(),
  interval,
  nextOn: storedDate.nullable().describe('Null once it has stopped or ended'),
  endsOn: storedDate.nullable(),
  lastOn: storedDate.nullable().describe('The latest date in the series that has its invoice'),
  paymentTermsDays: z.number().int(),
  billingAddress: z.string(),
  note: z.string(),
  problem: z.string().nullable().describe('Why its next invoice cannot be issued as it stands'),
  version,
});
export type RepeatingInvoice = z.infer<typeof repeatingInvoice>;

const editable = invoiceContent.extend({
  interval,
  nextOn: calendarDate.describe('Today or later. If it is today, that invoice is issued at once'),
  endsOn: calendarDate.nullable().describe('No invoice is issued for a later date'),
  paymentTermsDays,
  note: invoiceContent.shape.note.unwrap(),
});

export const newRepeatingInvoice = editable.extend({
  entityId: id,
  endsOn: editable.shape.endsOn.default(null),
  paymentTermsDays: paymentTermsDays.optional().describe('Defaults to the firm’s usual terms'),
  note: invoiceContent.shape.note,
});
export type NewRepeatingInvoice = z.infer<typeof newRepeatingInvoice>;

export const repeatingInvoiceChanges = editable.partial().extend({ version });

const params = z.object({ repeatingInvoiceId: z.uuid().toLowerCase() });
const path = '/api/repeating-invoices/{repeatingInvoiceId}';

export const repeatingInvoiceRoutes = {
  listRepeatingInvoices: {
    method: 'GET',
    path: '/api/repeating-invoices',
    summary: 'The repeating invoices that are running, by entity name',
    roles: STAFF,
    query: z.object({ entityId: id.optional(), ...pageQuery }),
    output: page(repeatingInvoice),
    shows: ['invoices', 'entities', 'firm'],
  },
  getRepeatingInvoice: {
    method: 'GET',
    path,
    summary: 'One repeating invoice',
    roles: STAFF,
    params,
    output: repeatingInvoice,
    shows: ['invoices', 'entities', 'firm'],
  },
  createRepeatingInvoice: {
    method: 'PUT',
    path,
    summary: 'Start a repeating invoice, under a UUID of your making. Repeating the request is harmless',
    roles: STAFF,
    params,
    body: newRepeatingInvoice,
    output: repeatingInvoice,
    errors: ['conflict'],
    changes: ['invoices'],
    offline: 'queued',
    needsNoKey: true,
  },
  updateRepeatingInvoice: {
    method: 'PATCH',
    path,
    summary: 'Change the invoices still to come',
    roles: STAFF,
    params,
    body: repeatingInvoiceChanges,
    output: repeatingInvoice,
    errors: ['stale', 'conflict'],
    changes: ['invoices'],
    offline: 'queued',
  },
  stopRepeatingInvoice: {
    method: 'DELETE',
    path,
    summary: 'Issue no more. Those already issued stay',
    roles: STAFF,
    params,
    changes: ['invoices'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
