import { BUSINESS_KINDS } from '@portal/domain';
import { z } from 'zod';
import { id, line, page, pageQuery, storedDate, timestamp } from './fields';
import { ADMIN, type Route, STAFF } from './route';

export const REGISTER_PROBLEMS = ['key_refused', 'rate_limited', 'down'] as const;
export type RegisterProblem = (typeof REGISTER_PROBLEMS)[number];

const registerLink = z.object({
  savedAt: timestamp.nullable().describe('When the API key was saved. Null without one'),
  problem: z.enum(REGISTER_PROBLEMS).nullable().describe('What stopped the last check, if anything did'),
  companyCount: z.number().int().describe('Current clients with a company number'),
  checkedCount: z.number().int().describe('How many of those have been checked today'),
});
export type RegisterLink = z.infer<typeof registerLink>;

export const registerKey = z.object({
  apiKey: line('Paste the API key.', 200).regex(/^[\w-]+$/, 'A key has only letters, digits and hyphens.'),
});

const registerCompany = z.object({
  name: z.string(),
  companyNumber: z.string(),
  kind: z.enum(BUSINESS_KINDS),
  isPublic: z.boolean(),
  registerStatus: z.string(),
  yearEnd: storedDate.nullable().describe('Only its day and month count'),
  incorporatedOn: storedDate.nullable(),
  lastAccountsTo: storedDate.nullable(),
  lastConfirmationOn: storedDate.nullable(),
});
export type RegisterCompany = z.infer<typeof registerCompany>;

const registerNews = z.object({
  id: id.describe('Changes whenever the news does'),
  entityId: id,
  entityName: z.string(),
  companyNumber: z.string(),
  news: z.array(z.string()).describe('What differs, in sentences'),
  canConfirm: z.boolean().describe('False when the register has no such company'),
});
export type RegisterNews = z.infer<typeof registerNews>;

const params = z.object({ newsId: id });

export const registerRoutes = {
  getRegisterLink: {
    method: 'GET',
    path: '/api/company-register',
    summary: 'Whether the firm has a Companies House key, and how the daily check stands',
    roles: STAFF,
    output: registerLink,
    shows: ['register'],
  },
  saveRegisterKey: {
    method: 'PUT',
    path: '/api/company-register/key',
    summary: 'Check a Companies House API key, and keep it',
    roles: ADMIN,
    body: registerKey,
    errors: ['register_unavailable'],
    changes: ['register'],
    offline: 'blocked',
  },
  removeRegisterKey: {
    method: 'DELETE',
    path: '/api/company-register/key',
    summary: 'Forget the key, which stops look-ups and the daily check',
    roles: ADMIN,
    changes: ['register'],
    offline: 'blocked',
  },
  lookUpCompany: {
    method: 'POST',
    path: '/api/company-register/look-ups',
    summary: 'Ask Companies House about a company number. Nothing is saved',
    roles: STAFF,
    body: z.object({ companyNumber: line('Enter a company number.', 40) }),
    output: registerCompany,
    errors: ['conflict', 'register_unavailable'],
    changes: [],
    offline: 'blocked',
  },
  listRegisterNews: {
    method: 'GET',
    path: '/api/company-register/news',
    summary: 'Filings and changes at Companies House that wait for staff, by company name',
    roles: STAFF,
    query: z.object(pageQuery),
    output: page(registerNews),
    shows: ['register', 'entities'],
  },
  confirmRegisterNews: {
    method: 'POST',
    path: '/api/company-register/news/{newsId}/confirmation',
    summary: 'Take the register’s details. A deadline that it shows as filed is done, and the next appears',
    roles: STAFF,
    params,
    errors: ['conflict'],
    changes: ['register', 'entities', 'obligations'],
    offline: 'queued',
  },
  ignoreRegisterNews: {
    method: 'DELETE',
    path: '/api/company-register/news/{newsId}',
    summary: 'Change nothing, and hear no more until the register says something else',
    roles: STAFF,
    params,
    changes: ['register'],
    offline: 'queued',
  },
} as const satisfies Record<string, Route>;
