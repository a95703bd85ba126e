import { z } from 'zod';
import { id, page, pageQuery, timestamp } from './fields';
import { ADMIN, type Route } from './route';

const auditRecord = z.object({
  id: z.string().describe('Its row number in the log'),
  at: timestamp,
  action: z.string(),
  actorName: z.string().nullable().describe('Null for the portal itself, a command or a gateway'),
  about: z
    .string()
    .nullable()
    .describe('Today’s names of the records that it concerns. The log itself holds only ids'),
});
export type AuditRecord = z.infer<typeof auditRecord>;

const filters = z.object({
  personId: id.optional().describe('What they did, and what was done to them or their Personal entity'),
  entityId: id.optional(),
});
export type AuditFilters = z.infer<typeof filters>;

export const auditLogRoutes = {
  listAuditLog: {
    method: 'GET',
    path: '/api/audit-log',
    summary: 'Who did what, newest first',
    roles: ADMIN,
    query: filters.extend(pageQuery),
    output: page(auditRecord),
    shows: ['people', 'entities', 'obligations', 'documents', 'letters', 'idChecks', 'invoices', 'bookings'],
  },
  exportAuditLog: {
    method: 'GET',
    path: '/api/audit-log/export',
    summary: 'The same as a CSV file, with each row’s ids and hash',
    roles: ADMIN,
    query: filters,
    gives: ['text/csv'],
    shows: [],
  },
} as const satisfies Record<string, Route>;
