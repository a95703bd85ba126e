// Shared by routes.spec.ts and the phone app's routes.test.tsx.
import { readdirSync } from 'node:fs';

export const ROLES = ['client', 'accountant', 'admin'];

const HOMES = { client: 'Dashboard', accountant: 'Work list', admin: 'Work list', visitor: 'Sign in' };

const forAdmins = (heading: string) => ({ admin: heading, accountant: 'This is for admins' });

/** Each route's main heading, under the roles that may see it. Anyone else is sent to their home screen. */
const CASES = [
  { roles: [], headings: { '/': null } },
  { roles: ['visitor'], headings: { '/sign-in': 'Sign in' } },
  {
    roles: [...ROLES, 'visitor'],
    headings: {
      '/+not-found': 'There is no such page',
      '/invitation': 'This link no longer works',
      '/set-up': 'This link no longer works',
      '/reset-password': 'Choose a new password',
      '/sign-in-link': 'Welcome',
    },
  },
  {
    roles: ['client'],
    headings: {
      '/dashboard': 'Dashboard',
      '/obligations/[obligationId]': 'Submit VAT return',
      '/requests/[requestId]': 'Records for your VAT return',
      '/everything-due': 'Everything due',
      '/onboarding': 'Getting started',
      '/id-check': 'ID check',
      '/letters': 'Letters and approvals',
      '/letters/[letterId]': 'Engagement letter',
      '/documents': 'Documents',
      '/documents/[documentId]': 'March statement',
      '/reports': 'Reports',
      '/reports/[documentId]': 'Annual accounts',
      '/messages': 'Messages',
      '/messages/[threadId]': 'A question',
      '/invoices': 'Invoices',
      '/invoices/[invoiceId]': 'INV-0001',
      '/invoices/[invoiceId]/result': 'Payment',
      '/consultations': 'Consultations',
      '/consultations/[bookingId]': 'Consultation',
      '/consultations/book': 'Book a consultation',
      '/consultations/move/[bookingId]': 'Move your consultation',
      '/call/[bookingId]': 'Call with Morgan Example',
      '/details': 'Details',
      '/account': 'Settings',
      '/more': 'More',
    },
  },
  {
    roles: ['accountant', 'admin'],
    headings: {
      '/staff': 'Work list',
      '/staff/work/[obligationId]': 'Submit VAT return',
      '/staff/clients': 'Clients',
      '/staff/obligations/[obligationId]': 'Submit VAT return',
      '/staff/requests/[requestId]': 'Records for your VAT return',
      '/staff/entities/[entityId]': 'Alder Ltd',
      '/staff/entities/[entityId]/documents': 'Documents',
      '/staff/entities/[entityId]/documents/[documentId]': 'March statement',
      '/staff/entities/[entityId]/reports': 'Reports',
      '/staff/entities/[entityId]/reports/[documentId]': 'Annual accounts',
      '/staff/entities/[entityId]/invoices': 'Invoices',
      '/staff/entities/[entityId]/invoices/[invoiceId]': 'INV-0001',
      '/staff/entities/[entityId]/letters': 'Letters and approvals',
      '/staff/entities/[entityId]/letters/[letterId]': 'Engagement letter',
      '/staff/inbox': 'Inbox',
      '/staff/invoices': 'Invoices',
      '/staff/invoices/[invoiceId]': 'INV-0001',
      '/staff/messages': 'Messages',
      '/staff/messages/[threadId]': 'A question',
      '/staff/consultations': 'Consultations',
      '/staff/consultations/[bookingId]': 'Consultation',
      '/staff/consultations/hours': 'Availability',
      '/staff/call/[bookingId]': { accountant: 'Call with Jo Example', admin: 'This call is private' },
      '/staff/id-checks': 'ID checks',
      '/staff/id-checks/[roundId]': 'Jo Example',
      '/staff/people': 'People',
      '/staff/people/[userId]': 'Jo Example',
      '/staff/checklists': 'Checklists',
      '/staff/account': 'Settings',
      '/staff/more': 'More',
      '/staff/import': forAdmins('Import'),
      '/staff/import/[importId]': forAdmins('Clients.csv'),
      '/staff/firm': forAdmins('Firm'),
      '/staff/system': forAdmins('System'),
      '/staff/audit-log': forAdmins('Audit log'),
    },
  },
];

/** The titles of the app's error and not-found states. */
export const FAILURES = /^(This didn’t load|This isn’t here|Something went wrong|The viewer didn’t load)$/;

export const ROUTES_WITH_CASES = CASES.flatMap(({ headings }) => Object.keys(headings)).sort();

/** The routes that the files in the app's `app` folder make. */
export function routesIn(folder: string) {
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

/** Every route as an address of `addOneOfEverything`'s records, with the heading that this role should find there. */
export function visitsOf(role: string, ids: Record<string, string>) {
  return CASES.flatMap(({ roles, headings }) =>
    Object.entries(headings).map(([route, heading]) => {
      const params = { ...ids };
      if (route.includes('/reports/')) params.documentId = ids.reportId;
      if (route.includes('/call/')) params.bookingId = ids.callId;
      const isAllowed = roles.includes(role);
      return {
        route,
        path: route.replace(/\[(\w+)\]/g, (_all, name) => params[name]).replace('+not-found', 'nowhere'),
        title: isAllowed ? (heading[role] ?? heading) : HOMES[role],
        isAllowed,
        isPublic: roles.includes('visitor'),
      };
    }),
  );
}
