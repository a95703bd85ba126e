import { CHASING_EVENT_TYPES, unknownChasingFields } from '@portal/domain';
import { z } from 'zod';
import { calendarDate, id, line, paragraph, storedDate, timestamp } from '../fields';
import { ADMIN, type Route, STAFF } from '../route';
import { workOutcome } from '../work-list';
import { newRequests } from './requests';
import { recordsRequest } from './shapes';

function withKnownFields(text: z.ZodString): z.ZodString {
  return text.superRefine((value, context) => {
    const [field] = unknownChasingFields(value);
    if (!field) return;
    const message = `${field} cannot be filled in. Use {request}, {date} or {deadline}.`;
    context.addIssue({ code: 'custom', message });
  });
}

const toneWording = z.object({
  subject: withKnownFields(line('Write a subject.', 120)),
  text: withKnownFields(paragraph(1000).min(1, 'Write the message.')),
});

export const chasingWording = z.object({
  gentle: toneWording,
  firm: toneWording,
  urgent: toneWording,
  late: toneWording,
});

const chasingEvent = z.object({
  at: timestamp,
  type: z.enum(CHASING_EVENT_TYPES),
  summary: z.string().describe('A sentence fit to show'),
  details: z.array(z.string()),
  isFailure: z.boolean().describe('A message that could not be delivered'),
});
export type ChasingEvent = z.infer<typeof chasingEvent>;

const params = z.object({ requestId: id });
const obligationParams = z.object({ obligationId: id });

export const chasingRoutes = {
  changeChasing: {
    method: 'PATCH',
    path: '/api/requests/{requestId}/chasing',
    summary: 'Pause or resume chasing, or move the day that the records are wanted by',
    roles: STAFF,
    params,
    body: z.object({
      isPaused: z.boolean().optional(),
      resumesOn: calendarDate
        .nullish()
        .describe('With `isPaused`, the day on which the pause ends by itself'),
      wantedBy: calendarDate.optional(),
    }),
    output: recordsRequest,
    errors: ['conflict'],
    changes: ['requests'],
    offline: 'queued',
  },
  nudgeRequest: {
    method: 'POST',
    path: '/api/requests/{requestId}/nudge',
    summary: 'Remind its clients now. Anyone who has had today’s reminder gets it with tomorrow’s',
    roles: STAFF,
    params,
    output: z.object({ people: z.array(z.object({ name: z.string(), goesOn: storedDate })) }),
    errors: ['conflict'],
    changes: ['requests'],
    offline: 'blocked',
  },
  nudgeWork: {
    method: 'POST',
    path: '/api/work/nudges',
    summary: 'Nudge the requests of many obligations, in one message a person. Safe to repeat',
    roles: STAFF,
    body: z.object({ obligationIds: newRequests.shape.obligationIds }),
    output: workOutcome,
    changes: ['requests'],
    offline: 'blocked',
  },
  getChasingWording: {
    method: 'GET',
    path: '/api/firm/chasing-wording',
    summary: 'The subject and text of a reminder about a request, as the date nears',
    roles: STAFF,
    output: chasingWording,
    shows: ['firm'],
  },
  saveChasingWording: {
    method: 'PUT',
    path: '/api/firm/chasing-wording',
    summary: 'Set that wording',
    roles: ADMIN,
    body: chasingWording,
    changes: ['firm'],
    offline: 'blocked',
  },
  getChasingHistory: {
    method: 'GET',
    path: '/api/obligations/{obligationId}/chasing',
    summary: 'Each request, reminder, failed delivery, upload and approval for an obligation, oldest first',
    roles: STAFF,
    params: obligationParams,
    output: z.object({ items: z.array(chasingEvent) }),
    shows: ['requests', 'notifications', 'documents', 'letters', 'obligations'],
  },
  downloadProofOfChasing: {
    method: 'GET',
    path: '/api/obligations/{obligationId}/chasing.pdf',
    summary: 'That history as a PDF, sealed with the firm’s certificate',
    roles: STAFF,
    params: obligationParams,
    gives: ['application/pdf'],
    shows: [],
  },
} as const satisfies Record<string, Route>;
