import { OBLIGATION_ACTIONS, OBLIGATION_TYPES, OPEN_STAGES, WORK_STAGES } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, id, page, pageQuery, searchText, storedDate } from './fields';
import { obligation } from './obligations';
import { ADMIN, type Route, STAFF } from './route';

export const MAX_WORK_SELECTION = 10_000;
export const MAX_WORK_CHANGES = 500;

const count = z.number().int();
const openStage = z.enum(OPEN_STAGES, 'Choose a stage. To file a deadline, mark it as done.');

const workItem = obligation
  .pick({
    id: true,
    entityId: true,
    type: true,
    action: true,
    rule: true,
    periodLabel: true,
    dueDate: true,
    status: true,
    doneOn: true,
  })
  .extend({
    entityName: z.string(),
    accountantName: z.string().nullable(),
    stage: z.enum(WORK_STAGES),
    isApproved: z.boolean().describe('Every report that was sent for approval has been approved'),
    missingCount: count.describe('Requested items that the client has yet to send'),
    penaltyPence: count.describe('The penalty at stake. 0 where none is known'),
  });
export type WorkItem = z.infer<typeof workItem>;

export const WORK_SORTS = ['due', 'risk'] as const;

export const workFilters = z.object({
  search: searchText.describe('As in the list of entities'),
  type: z.enum(OBLIGATION_TYPES, 'Choose a type from the list.').optional(),
  action: z
    .enum([...OBLIGATION_ACTIONS, 'tax_return'], 'Choose file, pay or tax_return.')
    .optional()
    .describe('`tax_return` is the filing of a personal, partnership or company tax return'),
  accountant: id.optional().describe('The id of a member of staff, `me` or `none`'),
  stage: z
    .enum(WORK_STAGES, 'Choose a stage from the list.')
    .optional()
    .describe('Without it, all that is open. `filed` gives what was done in the last 12 months'),
  from: calendarDate.optional().describe('Due on or after'),
  to: calendarDate.optional().describe('Due on or before'),
  sort: z.enum(WORK_SORTS, 'Sort by due or risk.').optional().describe('By due date unless told otherwise'),
});
export type WorkFilters = z.infer<typeof workFilters>;

const stageCounts = z.record(z.enum(OPEN_STAGES), count);

const workSummary = z.object({
  today: storedDate,
  total: count.describe('How many match every filter'),
  entityCount: count.describe('How many entities those belong to'),
  stages: stageCounts.describe('Open work that matches every filter but the stage'),
  overdue: stageCounts.describe('Open work that matches every filter but the dates, as `weeks` is'),
  weeks: z.array(z.object({ from: storedDate, to: storedDate, stages: stageCounts })),
  january: z
    .object({ dueDate: storedDate, count })
    .describe('The firm’s open self assessment returns that are due by 31 January, whatever the filters'),
});
export type WorkSummary = z.infer<typeof workSummary>;

const selectedWork = workItem.pick({ id: true, entityId: true, type: true });
export type SelectedWork = z.infer<typeof selectedWork>;

const obligationIds = z
  .array(id)
  .min(1, 'Choose at least one deadline.')
  .max(MAX_WORK_CHANGES, `Change ${MAX_WORK_CHANGES} deadlines or fewer in one request.`);

const workChange = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('stage'), stage: openStage }),
    z.object({ kind: z.literal('move'), dueDate: calendarDate }),
    z.object({ kind: z.literal('done') }),
    z.object({ kind: z.literal('reopen') }),
  ],
  'Choose stage, move, done or reopen.',
);
export type WorkChange = z.infer<typeof workChange>;

export const workOutcome = z.object({
  doneCount: count.describe('How many are now as asked, including any that already were'),
  skipped: z.array(z.object({ id, name: z.string(), reason: z.string() })),
});
export type WorkOutcome = z.infer<typeof workOutcome>;

const params = z.object({ obligationId: id });

export const workListRoutes = {
  listWork: {
    method: 'GET',
    path: '/api/work',
    summary: 'The firm’s obligations, by due date or by risk',
    roles: STAFF,
    query: workFilters.extend(pageQuery),
    output: page(workItem),
    shows: ['obligations', 'entities', 'people', 'requests', 'letters', 'taxPayments'],
  },
  summariseWork: {
    method: 'GET',
    path: '/api/work/summary',
    summary: 'The same work, counted by stage and by week',
    roles: STAFF,
    query: workFilters.omit({ sort: true }),
    output: workSummary,
    shows: ['obligations', 'entities', 'requests'],
  },
  selectWork: {
    method: 'GET',
    path: '/api/work/selection',
    summary: `The ids of all that match, up to ${MAX_WORK_SELECTION}`,
    roles: STAFF,
    query: workFilters.omit({ sort: true }),
    output: z.object({ items: z.array(selectedWork) }),
    shows: [],
  },
  exportWork: {
    method: 'GET',
    path: '/api/work/export',
    summary: 'All that match, as a CSV file',
    roles: STAFF,
    query: workFilters,
    gives: ['text/csv'],
    shows: [],
  },
  changeWork: {
    method: 'POST',
    path: '/api/work/changes',
    summary: 'Make one change to many obligations. Any that cannot take it are skipped. Safe to repeat',
    roles: STAFF,
    body: z.object({ obligationIds, change: workChange }),
    output: workOutcome,
    changes: ['obligations'],
    offline: 'blocked',
  },
  assignWork: {
    method: 'POST',
    path: '/api/work/assignments',
    summary: 'Assign the entities that these obligations belong to. Safe to repeat',
    roles: ADMIN,
    body: z.object({ obligationIds, accountantId: id.nullable() }),
    output: workOutcome,
    changes: ['entities'],
    offline: 'blocked',
  },
  getWorkStage: {
    method: 'GET',
    path: '/api/obligations/{obligationId}/stage',
    summary: 'Where the work on an obligation stands',
    roles: STAFF,
    params,
    output: z.object({ stage: z.enum(WORK_STAGES) }),
    shows: ['obligations', 'requests'],
  },
  setWorkStage: {
    method: 'PUT',
    path: '/api/obligations/{obligationId}/stage',
    summary: 'Set the stage of an open obligation. One that is done stays filed',
    roles: STAFF,
    params,
    body: z.object({ stage: openStage }),
    changes: ['obligations'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
