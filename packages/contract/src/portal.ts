import { z } from 'zod';
import { line, newPassword, secret } from './fields';
import { personDetails } from './people';
import { ADMIN, EVERYONE, type Route } from './route';
import { arrival, signedIn } from './sign-in';

const portal = z.object({
  firmName: z.string().nullable().describe('Null until the firm is set up'),
  accent: z.string().nullable().describe('The firm’s own colour, as #RRGGBB'),
  canSendMail: z.boolean(),
  demo: z
    .object({
      password: z.string(),
      accounts: z.array(z.object({ email: z.string(), description: z.string() })),
      mailboxPath: z.string(),
    })
    .nullable(),
});
export type Portal = z.infer<typeof portal>;

export const firmSetUp = personDetails.extend({
  firmName: line('Enter your firm’s name.'),
  password: newPassword,
  hasSavedKey: z.boolean().refine(Boolean, 'Save a copy of the key, then tick this box.'),
  requiresTwoFactor: z.boolean().optional().describe('Of all staff, starting with this admin'),
});

export const accentChoice = z.object({
  accent: z
    .string()
    .trim()
    .regex(/^#?([\da-f]{3}){1,2}$/i, 'Enter a colour as six letters and digits, such as #1F4E79.')
    .transform((typed) => typed.replace('#', '').replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3'))
    .transform((digits) => `#${digits.toUpperCase()}`)
    .nullable(),
});

export const portalRoutes = {
  setAccent: {
    method: 'PUT',
    path: '/api/firm/accent',
    summary: 'Set the firm’s colour, or with null go back to the usual one',
    roles: ADMIN,
    body: accentChoice,
    changes: ['portal'],
    offline: 'queued',
  },
  getHealth: {
    method: 'GET',
    path: '/api/health',
    summary: 'Whether the server and its database answer',
    roles: 'public',
    output: z.object({ status: z.literal('ok') }),
    shows: [],
  },
  getOpenApi: {
    method: 'GET',
    path: '/api/openapi.json',
    summary: 'This API as an OpenAPI document',
    roles: 'public',
    output: z.looseObject({}),
    shows: [],
  },
  getPortal: {
    method: 'GET',
    path: '/api/portal',
    summary: 'What the app needs before anyone signs in',
    roles: 'public',
    output: portal,
    shows: ['portal'],
  },
  startSetUp: {
    method: 'POST',
    path: '/api/set-up/start',
    summary: 'Check the set-up link, and give the master key for the admin to save',
    roles: 'public',
    body: z.object({ token: secret }),
    output: z.object({ masterKey: z.string() }),
    errors: ['link_expired'],
    changes: [],
    offline: 'blocked',
  },
  finishSetUp: {
    method: 'POST',
    path: '/api/set-up',
    summary: 'Make the firm and its first admin, and sign in',
    roles: 'public',
    body: firmSetUp.extend({ token: secret, deviceName: arrival.deviceName }),
    output: signedIn,
    errors: ['link_expired'],
    changes: ['portal'],
    offline: 'blocked',
  },
  createLiveTicket: {
    method: 'POST',
    path: '/api/live-tickets',
    summary: 'A ticket that opens one WebSocket within 30 seconds',
    roles: EVERYONE,
    output: z.object({ ticket: z.string() }),
    changes: [],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
