import { z } from 'zod';
import { proof } from './account';
import { entityParams, id, storedDate } from './fields';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

const handover = z.object({
  entityCount: z.number().int().describe('Clients handed over'),
  movedCount: z.number().int().describe('Upcoming consultations handed over'),
  cancelledCount: z.number().int().describe('Those that clashed with the successor’s diary'),
});
export type StaffHandover = z.infer<typeof handover>;

const named = z.object({ id, name: z.string() });

const leaverReviews = z.object({
  dueForDeletion: z.array(named.extend({ endedOn: storedDate })).describe('The oldest 100'),
  deletedAccounts: z.array(named).describe('People who deleted their account in the last 14 days'),
});

export const deactivation = z.object({ successorId: z.uuid('Choose who takes over.') });

const ofPerson = { roles: ADMIN, params: z.object({ userId: id }), offline: 'blocked' } as const;
const ofEntity = { roles: ADMIN, params: entityParams, errors: ['conflict'], offline: 'blocked' } as const;

export const leaverRoutes = {
  deactivateStaff: {
    ...ofPerson,
    method: 'POST',
    path: '/api/people/{userId}/deactivation',
    summary: 'Shut a member of staff out at once, and hand their clients and consultations to another',
    body: deactivation,
    output: handover,
    errors: ['conflict'],
    changes: ['people', 'entities', 'bookings', 'slots'],
  },
  reactivateStaff: {
    ...ofPerson,
    method: 'DELETE',
    path: '/api/people/{userId}/deactivation',
    summary: 'Let a deactivated member of staff sign in again',
    errors: ['conflict'],
    changes: ['people', 'slots'],
  },
  endEngagement: {
    ...ofEntity,
    method: 'PUT',
    path: '/api/entities/{entityId}/ending',
    summary: 'Stop an entity’s deadlines, reminders and repeating invoices, and start its retention clock',
    changes: ['entities', 'obligations', 'invoices'],
  },
  resumeEngagement: {
    ...ofEntity,
    method: 'DELETE',
    path: '/api/entities/{entityId}/ending',
    summary: 'Undo the end of an engagement. Deadlines come back; repeating invoices stay stopped',
    changes: ['entities', 'obligations'],
  },
  getHandoverZip: {
    method: 'GET',
    path: '/api/entities/{entityId}/handover',
    summary: 'An entity’s documents, signed letters and invoices, without firm-only papers or ID',
    roles: STAFF,
    params: entityParams,
    gives: ['application/zip'],
    shows: [],
  },
  eraseRecords: {
    ...ofEntity,
    method: 'POST',
    path: '/api/entities/{entityId}/erasure',
    summary: 'Delete for good the records of an engagement that ended five years ago',
    changes: ['entities', 'people', 'obligations', 'documents', 'letters', 'bookings', 'idChecks'],
  },
  getLeaverReviews: {
    method: 'GET',
    path: '/api/leaver-reviews',
    summary: 'Records whose retention is over, and accounts that were lately deleted',
    roles: ADMIN,
    output: leaverReviews,
    shows: ['entities', 'people'],
  },
  deleteAccount: {
    method: 'POST',
    path: '/api/me/deletion',
    summary: 'Delete the signed-in person’s account. The firm keeps the records that it must',
    roles: EVERYONE,
    body: proof,
    errors: ['wrong_proof', 'wrong_code', 'second_factor_needed', 'conflict'],
    changes: [],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
