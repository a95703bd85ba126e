import {
  DATE_SOURCES,
  OBLIGATION_ACTIONS,
  OBLIGATION_RULES,
  OBLIGATION_STATUSES,
  OBLIGATION_TYPES,
} from '@portal/domain';
import { z } from 'zod';
import { calendarDate, entityParams, id, line, paragraph, storedDate, timestamp, version } from './fields';
import { EVERYONE, type Route, STAFF } from './route';

export const obligation = z.object({
  id,
  entityId: id,
  type: z.enum(OBLIGATION_TYPES),
  action: z.enum(OBLIGATION_ACTIONS),
  rule: z.enum(OBLIGATION_RULES).nullable().describe('Null for a deadline that staff added'),
  periodLabel: z.string(),
  periodEnd: storedDate.nullable(),
  dueDate: storedDate,
  dateSource: z.enum(DATE_SOURCES),
  status: z.enum(OBLIGATION_STATUSES),
  doneOn: storedDate.nullable(),
  note: z.string(),
  documentIds: z.array(id),
  version,
  updatedAt: timestamp,
});
export type Obligation = z.infer<typeof obligation>;

const today = storedDate.describe('The date in London, by which overdue was judged');

const editable = z.object({
  periodLabel: line('Say which period this is for, such as “Quarter to 30 Jun”.', 80),
  dueDate: calendarDate,
  note: paragraph(2000),
});

export const newObligation = editable.extend({
  type: z.enum(OBLIGATION_TYPES, 'Choose what is due.'),
  action: z.enum(OBLIGATION_ACTIONS).optional().describe('Defaults to the usual action for the type'),
  note: editable.shape.note.default(''),
});

const obligationChanges = editable.partial().extend({
  version,
  status: z
    .enum(['pending', 'done'], 'Choose pending or done. Overdue follows from the due date.')
    .optional(),
  confirmationDate: calendarDate
    .optional()
    .describe('With `done`, the date a confirmation statement was made up to. The next one runs from it'),
});

const params = z.object({ obligationId: id });

export const obligationRoutes = {
  getDashboard: {
    method: 'GET',
    path: '/api/entities/{entityId}/dashboard',
    summary: 'All that is open and what was done in the last 12 months, by due date',
    roles: EVERYONE,
    params: entityParams,
    output: z.object({ obligations: z.array(obligation), today }),
    shows: ['obligations', 'entities'],
  },
  getObligation: {
    method: 'GET',
    path: '/api/obligations/{obligationId}',
    summary: 'One obligation',
    roles: EVERYONE,
    params,
    output: obligation.extend({ today }),
    shows: ['obligations', 'entities'],
  },
  createObligation: {
    method: 'POST',
    path: '/api/entities/{entityId}/obligations',
    summary: 'Add a deadline by hand',
    roles: STAFF,
    params: entityParams,
    body: newObligation,
    output: obligation,
    changes: ['obligations'],
    offline: 'queued',
  },
  updateObligation: {
    method: 'PATCH',
    path: '/api/obligations/{obligationId}',
    summary: 'Change an obligation. Marking one of a series done brings the next',
    roles: STAFF,
    params,
    body: obligationChanges,
    output: obligation,
    errors: ['stale'],
    changes: ['obligations'],
    offline: 'queued',
  },
  deleteObligation: {
    method: 'DELETE',
    path: '/api/obligations/{obligationId}',
    summary: 'Delete an obligation. That period never comes back, and its series moves on to the next',
    roles: STAFF,
    params,
    changes: ['obligations'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
