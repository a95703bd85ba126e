import { z } from 'zod';
import { callRelay } from './calls';
import { timestamp } from './fields';
import { ADMIN, type Route } from './route';

/** The app sends API_LEVEL in this header. A request without it is never refused for its age. */
export const API_LEVEL_HEADER = 'portal-api-level';
/** Raise it with each change that an installed app would misread. The server refuses any lower. */
export const API_LEVEL = 1;

const count = z.number().int();

const systemStatus = z.object({
  database: z.enum(['sqlite', 'postgres']),
  files: z.object({ kind: z.enum(['disk', 's3']), isReachable: z.boolean() }),
  disk: z.object({ freeBytes: z.number(), totalBytes: z.number() }).describe('Of the data folder'),
  mail: z.object({
    from: z.string().nullable(),
    isSet: z.boolean(),
    waitingCount: count,
    retryingCount: count.describe('Those that have failed at least once'),
  }),
  jobs: z.object({ waitingCount: count, retryingCount: count }),
  backups: z.object({
    schedule: z.object({ everyHours: z.number(), keep: count }).nullable(),
    isRunning: z.boolean(),
    lastSuccess: z.object({ at: timestamp, sizeBytes: z.number().nullable() }).nullable(),
    lastFailure: z.object({ at: timestamp, problem: z.string() }).nullable(),
  }),
  relayUrls: z.array(z.string()),
  troubles: z.array(z.enum(['disk', 'files', 'mail', 'jobs', 'backups'])).describe('What needs an admin now'),
});
export type SystemStatus = z.infer<typeof systemStatus>;

export const operationRoutes = {
  getReadiness: {
    method: 'GET',
    path: '/api/ready',
    summary: 'Whether to send this server traffic: it reaches its database and files, and is not stopping',
    roles: 'public',
    output: z.object({ status: z.literal('ok') }),
    errors: ['unavailable'],
    shows: [],
  },
  getSystemStatus: {
    method: 'GET',
    path: '/api/system',
    summary: 'How mail, jobs, the disk and backups stand',
    roles: ADMIN,
    output: systemStatus,
    shows: ['operations'],
  },
  sendTestMail: {
    method: 'POST',
    path: '/api/system/test-mail',
    summary: 'Send the caller an e-mail now, and say what the mail server answered if it fails',
    roles: ADMIN,
    errors: ['mail_unavailable'],
    changes: [],
    offline: 'blocked',
  },
  createRelayPass: {
    method: 'POST',
    path: '/api/system/relay-passes',
    summary: 'Credentials with which a device can test the TURN server',
    roles: ADMIN,
    output: callRelay,
    changes: [],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
