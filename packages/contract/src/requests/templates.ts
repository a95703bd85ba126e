import { OBLIGATION_TYPES } from '@portal/domain';
import { z } from 'zod';
import { id, version } from '../fields';
import { type Route, STAFF } from '../route';
import { requestChecklist } from './shapes';

export const requestTemplateDetails = requestChecklist.extend({
  obligationType: z.enum(OBLIGATION_TYPES).nullable().describe('It is offered first for this type'),
});
export type RequestTemplateDetails = z.infer<typeof requestTemplateDetails>;

const requestTemplate = requestTemplateDetails.extend({
  id,
  isShipped: z.boolean(),
  isEdited: z.boolean().describe('For a shipped one, that the firm has changed it'),
  version,
});
export type RequestTemplate = z.infer<typeof requestTemplate>;

const params = z.object({ templateId: id });

export const requestTemplateRoutes = {
  listRequestTemplates: {
    method: 'GET',
    path: '/api/request-templates',
    summary: 'The firm’s checklists: the shipped ones, then its own by title',
    roles: STAFF,
    output: z.object({ items: z.array(requestTemplate) }),
    shows: ['requests'],
  },
  createRequestTemplate: {
    method: 'POST',
    path: '/api/request-templates',
    summary: 'Add a template',
    roles: STAFF,
    body: requestTemplateDetails,
    output: requestTemplate,
    changes: ['requests'],
    offline: 'blocked',
  },
  updateRequestTemplate: {
    method: 'PUT',
    path: '/api/request-templates/{templateId}',
    summary: 'Change a template. Requests already sent stay as they were',
    roles: STAFF,
    params,
    body: requestTemplateDetails.extend({ version }),
    output: requestTemplate,
    errors: ['stale'],
    changes: ['requests'],
    offline: 'blocked',
  },
  deleteRequestTemplate: {
    method: 'DELETE',
    path: '/api/request-templates/{templateId}',
    summary: 'Delete a template of the firm’s own, or put a shipped one back as it came',
    roles: STAFF,
    params,
    changes: ['requests'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
