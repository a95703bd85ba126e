import { ID_STATUSES, LETTER_STEP_STATES, RISK_RATINGS, UPLOAD_STEP_STATES } from '@portal/domain';
import { z } from 'zod';
import { documentReply } from './documents';
import { calendarDate, id, page, pageQuery, paragraph, storedDate, timestamp, version } from './fields';
import { type Route, STAFF } from './route';

const CLIENTS = ['client'] as const;
const status = z.enum(ID_STATUSES);

const slotDocuments = z.object({ id: documentReply.nullable(), address: documentReply.nullable() });

const myIdCheck = z.object({
  id: id.nullable().describe('The latest round. Null until there has been one'),
  userId: id,
  entityId: id.describe(
    'Your Personal entity. Upload a document of category `id` or `address` there to fill a slot',
  ),
  status,
  idDocId: id.nullable(),
  addressDocId: id.nullable(),
  reason: z.string().nullable().describe('Why it was rejected'),
  reviewedBy: id.nullable(),
  submittedAt: timestamp.nullable(),
  checkedOn: storedDate.nullable(),
  isRenewal: z.boolean().describe('The firm has asked for a fresh check after an approved one'),
  slots: slotDocuments,
  rejected: slotDocuments.nullable().describe('What was rejected. One of the two may be submitted again'),
});
export type MyIdCheck = z.infer<typeof myIdCheck>;

const idRound = z.object({
  id,
  userId: id,
  userName: z.string(),
  status,
  idDocId: id.nullable(),
  addressDocId: id.nullable(),
  reason: z.string().nullable(),
  reviewedBy: id.nullable(),
  reviewerName: z.string().nullable(),
  isCheckedElsewhere: z.boolean().describe('Approved on the strength of a check made outside the portal'),
  startedAt: timestamp,
  submittedAt: timestamp.nullable(),
  checkedOn: storedDate.nullable().describe('The day of the decision, or of the check made elsewhere'),
});
export type IdRound = z.infer<typeof idRound>;

const riskRating = z.enum(RISK_RATINGS, 'Choose a rating.');

const riskRecord = z.object({
  rating: riskRating.nullable(),
  notes: z.string(),
  idExpiresOn: storedDate.nullable(),
  reviewOn: storedDate.nullable().describe('A fresh check starts on this day, and the date is then cleared'),
  version,
});
export type RiskRecord = z.infer<typeof riskRecord>;

export const riskDetails = z.object({
  rating: riskRating.nullable(),
  notes: paragraph(4000),
  idExpiresOn: calendarDate.nullable(),
  reviewOn: calendarDate.nullable(),
});
export type RiskDetails = z.infer<typeof riskDetails>;

/** What may be recorded along with an approval. The expiry date always replaces that of the ID before. */
export const idApproval = riskDetails.omit({ notes: true }).partial();
export type IdApproval = z.infer<typeof idApproval>;

export const idCheckedElsewhere = idApproval.extend({ checkedOn: calendarDate });

const NO_REASON = 'Tell them what to put right.';
export const idRejection = z.object({ reason: z.string(NO_REASON).pipe(paragraph(500).min(1, NO_REASON)) });

const uploadStep = z.enum(UPLOAD_STEP_STATES).describe('`added` is in its slot but not yet submitted');

const onboarding = z.object({
  letter: z.object({ state: z.enum(LETTER_STEP_STATES), letterId: id.nullable() }),
  id: uploadStep,
  address: uploadStep,
  idStatus: status,
});
export type Onboarding = z.infer<typeof onboarding>;

const roundParams = z.object({ roundId: id });
const personParams = z.object({ userId: id });

export const idCheckRoutes = {
  getOnboarding: {
    method: 'GET',
    path: '/api/onboarding',
    summary: 'Where you stand on each step of the onboarding checklist',
    roles: CLIENTS,
    output: onboarding,
    shows: ['letters', 'idChecks', 'documents', 'entities'],
  },
  getMyIdCheck: {
    method: 'GET',
    path: '/api/id-checks/mine',
    summary: 'Your ID check, and what is in its two slots',
    roles: CLIENTS,
    output: myIdCheck,
    shows: ['idChecks', 'documents'],
  },
  submitIdCheck: {
    method: 'POST',
    path: '/api/id-checks/mine',
    summary: 'Submit two of your documents for the firm to check. Repeating it is harmless',
    roles: CLIENTS,
    body: z.object({
      idDocId: z.uuid('Add your photo ID.').toLowerCase(),
      addressDocId: z.uuid('Add your proof of address.').toLowerCase(),
    }),
    output: myIdCheck,
    errors: ['conflict'],
    changes: ['idChecks', 'documents'],
    offline: 'blocked',
  },
  listIdQueue: {
    method: 'GET',
    path: '/api/id-checks',
    summary: 'The rounds that wait for a decision, longest wait first',
    roles: STAFF,
    query: z.object(pageQuery),
    output: page(idRound),
    shows: ['idChecks', 'people'],
  },
  countIdQueue: {
    method: 'GET',
    path: '/api/id-checks/count',
    summary: 'How many rounds wait for a decision',
    roles: STAFF,
    output: z.object({ waiting: z.number().int() }),
    shows: ['idChecks'],
  },
  getIdRound: {
    method: 'GET',
    path: '/api/id-checks/{roundId}',
    summary: 'One round, with its documents and the round that has waited longest besides it',
    roles: STAFF,
    params: roundParams,
    output: idRound.extend({ documents: slotDocuments, nextRoundId: id.nullable() }),
    shows: ['idChecks', 'people'],
  },
  approveIdRound: {
    method: 'POST',
    path: '/api/id-checks/{roundId}/approval',
    summary: 'Approve a round that is waiting',
    roles: STAFF,
    params: roundParams,
    body: idApproval,
    errors: ['stale'],
    changes: ['idChecks'],
    offline: 'blocked',
  },
  rejectIdRound: {
    method: 'POST',
    path: '/api/id-checks/{roundId}/rejection',
    summary: 'Reject a round that is waiting. The client sees the reason, and both slots open again',
    roles: STAFF,
    params: roundParams,
    body: idRejection,
    errors: ['stale'],
    changes: ['idChecks'],
    offline: 'blocked',
  },
  getIdHistory: {
    method: 'GET',
    path: '/api/people/{userId}/id-checks',
    summary: 'A client’s status and every round, latest first',
    roles: STAFF,
    params: personParams,
    output: z.object({ status, rounds: z.array(idRound) }),
    shows: ['idChecks', 'people'],
  },
  renewIdCheck: {
    method: 'POST',
    path: '/api/people/{userId}/id-checks',
    summary: 'Ask an approved client for fresh documents now',
    roles: STAFF,
    params: personParams,
    errors: ['conflict'],
    changes: ['idChecks'],
    offline: 'blocked',
  },
  recordIdCheckedElsewhere: {
    method: 'POST',
    path: '/api/people/{userId}/id-checks/elsewhere',
    summary: 'Record that a client’s ID was checked outside the portal, so that they are not asked for it',
    roles: STAFF,
    params: personParams,
    body: idCheckedElsewhere,
    errors: ['conflict'],
    changes: ['idChecks'],
    offline: 'blocked',
  },
  getRiskRecord: {
    method: 'GET',
    path: '/api/people/{userId}/risk',
    summary: 'A client’s risk rating, notes, ID expiry and review date',
    roles: STAFF,
    params: personParams,
    output: riskRecord,
    shows: ['idChecks'],
  },
  updateRiskRecord: {
    method: 'PATCH',
    path: '/api/people/{userId}/risk',
    summary: 'Change a client’s risk record. The client is never told',
    roles: STAFF,
    params: personParams,
    body: riskDetails.partial().extend({ version }),
    output: riskRecord,
    errors: ['stale'],
    changes: ['idChecks'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
