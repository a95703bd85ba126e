import { tidyPaperNumber } from '@portal/domain';
import { z } from 'zod';
import { reference } from '../fields';
import { ADMIN, type Route, STAFF } from '../route';

const nextNumbers = z.object({ invoices: z.string(), creditNotes: z.string() });
export type NextNumbers = z.infer<typeof nextNumbers>;

const nextNumber = reference(tidyPaperNumber).pipe(z.string('Enter the next number.'));
export const nextNumbersForm = z.object({ invoices: nextNumber, creditNotes: nextNumber });

export const numberingRoutes = {
  getNextNumbers: {
    method: 'GET',
    path: '/api/next-numbers',
    summary: 'The numbers that the next invoice and the next credit note will have',
    roles: STAFF,
    output: nextNumbers,
    shows: ['invoices', 'firm'],
  },
  setNextNumbers: {
    method: 'PATCH',
    path: '/api/next-numbers',
    summary: 'Carry on the firm’s own sequence. The digits at the end must be above any already issued',
    roles: ADMIN,
    body: nextNumbersForm.partial(),
    output: nextNumbers,
    changes: ['firm'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
