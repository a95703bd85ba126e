import { ROLES } from '@portal/domain';
import { z } from 'zod';
import { email, id, line, page, pageQuery, searchText, timestamp } from './fields';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

export const user = z.object({
  id,
  firmId: id,
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  createdAt: timestamp,
});
export type User = z.infer<typeof user>;

const person = user.extend({
  hasJoined: z.boolean().describe('False until they accept their invitation or first sign in'),
  awaitsInvitation: z.boolean().describe('True of someone imported, until they are invited or sign in'),
  leftAt: timestamp.nullable().describe('When they were deactivated, or deleted their account'),
  isDeleted: z.boolean().describe('If so, `email` is empty'),
});
export type Person = z.infer<typeof person>;

export const invitation = z.object({
  person,
  link: z.string().describe('Lets its holder choose the password. Shown once'),
  isMailed: z.boolean().describe('False when no mail server is set, so the link must be passed on by hand'),
});
export type Invitation = z.infer<typeof invitation>;

export const personDetails = z.object({ name: line('Enter a name.'), email });

export const newInvitation = personDetails.extend({
  role: z.enum(ROLES, 'Choose a role.'),
  entityIds: z.array(id).max(100).default([]).describe('The businesses to link a client to'),
});

const params = z.object({ userId: id });

export const peopleRoutes = {
  getMe: {
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in person',
    roles: EVERYONE,
    output: user,
    shows: ['people'],
  },
  listPeople: {
    method: 'GET',
    path: '/api/people',
    summary: 'The firm’s clients and staff by name, searched by name or e-mail address',
    roles: STAFF,
    query: z.object({
      ...pageQuery,
      search: searchText,
      group: z
        .enum(['clients', 'staff', 'left'])
        .optional()
        .describe('Those who have left show only under `left`, or in a search with no group'),
    }),
    output: page(person),
    shows: ['people'],
  },
  getPerson: {
    method: 'GET',
    path: '/api/people/{userId}',
    summary: 'One client or member of staff',
    roles: STAFF,
    params,
    output: person,
    shows: ['people'],
  },
  updatePerson: {
    method: 'PATCH',
    path: '/api/people/{userId}',
    summary:
      'Correct a name or, until they join, an address. A new address cancels links sent to the old one',
    roles: ADMIN,
    params,
    body: personDetails.partial(),
    output: person,
    errors: ['conflict'],
    changes: ['people', 'entities'],
    offline: 'blocked',
  },
  invitePerson: {
    method: 'POST',
    path: '/api/invitations',
    summary: 'Add a client or member of staff, and invite them. A client gets a Personal entity',
    roles: ADMIN,
    body: newInvitation,
    output: invitation,
    errors: ['conflict'],
    changes: ['people', 'entities'],
    offline: 'blocked',
  },
  renewInvitation: {
    method: 'POST',
    path: '/api/people/{userId}/invitation',
    summary: 'Replace the invitation of someone who has not joined',
    roles: ADMIN,
    params,
    output: invitation,
    errors: ['conflict'],
    changes: ['people'],
    offline: 'blocked',
  },
  countUninvited: {
    method: 'GET',
    path: '/api/bulk-invitations',
    summary: 'How many imported clients have not been invited, and how many invitations wait to be sent',
    roles: ADMIN,
    output: z.object({ uninvited: z.number().int(), queued: z.number().int() }),
    shows: ['people', 'entities'],
  },
  inviteUninvited: {
    method: 'POST',
    path: '/api/bulk-invitations',
    summary: 'E-mail an invitation to every imported client who has had none',
    roles: ADMIN,
    body: z.object({
      count: z.number().int().describe('As last shown. If it has changed, nobody is invited'),
    }),
    errors: ['stale', 'mail_unavailable'],
    changes: ['people'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
