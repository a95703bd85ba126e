import { MAX_REQUESTS_AT_ONCE } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, entityParams, id } from '../fields';
import { EVERYONE, type Route, STAFF } from '../route';
import { recordsRequest, requestChecklist } from './shapes';

export const newRequests = requestChecklist.extend({
  obligationIds: z
    .array(id)
    .min(1, 'Choose at least one deadline.')
    .max(MAX_REQUESTS_AT_ONCE, 'Choose 1,000 deadlines or fewer at a time.'),
  wantedBy: calendarDate
    .nullish()
    .describe('Defaults to 14 days before each deadline. It is never put after a deadline still to come'),
});
export type NewRequests = z.infer<typeof newRequests>;

const named = z.object({ obligationId: id, entityName: z.string() });

const requestsSent = z.object({
  sent: z.array(z.object({ obligationId: id, requestId: id })).describe('New, or given more items'),
  skipped: z.array(named.extend({ reason: z.enum(['already_asked', 'done', 'ended', 'removed', 'full']) })),
  unreachable: z.array(named).describe('Among `sent`, those with no client who can be written to'),
});
export type RequestsSent = z.infer<typeof requestsSent>;

const params = z.object({ requestId: id });
const SHOWS = ['requests', 'documents', 'obligations', 'entities'] as const;

export const recordsRequestRoutes = {
  sendRequests: {
    method: 'POST',
    path: '/api/requests',
    summary:
      'Send a checklist for each obligation. One that has a request gains only the items that it lacks, so repeating it is harmless',
    roles: STAFF,
    body: newRequests,
    output: requestsSent,
    changes: ['requests', 'obligations'],
    offline: 'blocked',
  },
  listMyRequests: {
    method: 'GET',
    path: '/api/requests',
    summary: 'Your requests that are open or in review, across your entities, soonest first',
    roles: ['client'],
    output: z.object({ items: z.array(recordsRequest) }),
    shows: SHOWS,
  },
  listEntityRequests: {
    method: 'GET',
    path: '/api/entities/{entityId}/requests',
    summary: 'An entity’s newest 50 requests, leaving out withdrawn ones',
    roles: EVERYONE,
    params: entityParams,
    output: z.object({ items: z.array(recordsRequest) }),
    shows: SHOWS,
  },
  getRequest: {
    method: 'GET',
    path: '/api/requests/{requestId}',
    summary: 'One request, with its items',
    roles: EVERYONE,
    params,
    output: recordsRequest,
    shows: SHOWS,
  },
  getObligationRequest: {
    method: 'GET',
    path: '/api/obligations/{obligationId}/request',
    summary: 'An obligation’s request, if it has one that is not withdrawn',
    roles: EVERYONE,
    params: z.object({ obligationId: id }),
    output: z.object({ request: recordsRequest.nullable() }),
    shows: SHOWS,
  },
  withdrawRequest: {
    method: 'DELETE',
    path: '/api/requests/{requestId}',
    summary: 'Withdraw a request. Its uploads stay filed, and its history stays in the proof of chasing',
    roles: STAFF,
    params,
    changes: ['requests', 'obligations'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
