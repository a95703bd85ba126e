import { type Tidied, tidyAccountNumber, tidySortCode, tidyVatNumber } from '@portal/domain';
import { z } from 'zod';
import { id, line, paragraph, reference, version } from './fields';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

export const LOGO_MIMES = ['image/png', 'image/jpeg'] as const;
export const MAX_LOGO_BYTES = 5 * 1024 * 1024;
const MAX_ADDRESS_LINES = 8;

/** Stored with one line feed between its lines, and none blank. */
export function postalAddress(missing: string): z.ZodType<string, string> {
  return z
    .string(missing)
    .pipe(paragraph(400).min(1, missing))
    .transform((text) => text.replace(/\s*[\r\n]\s*/g, '\n'))
    .refine(
      (text) => text.split('\n').length <= MAX_ADDRESS_LINES,
      `Use ${MAX_ADDRESS_LINES} lines or fewer.`,
    );
}

const TERMS_HINT = 'Enter a whole number of days, from 0 to 365.';
export const paymentTermsDays = z.number(TERMS_HINT).int(TERMS_HINT).min(0, TERMS_HINT).max(365, TERMS_HINT);

export const bankAccount = z.object({
  accountName: z.string(),
  sortCode: z.string().describe('As in 12-34-56'),
  accountNumber: z.string(),
});
export type BankAccount = z.infer<typeof bankAccount>;

const firmDetails = z.object({
  isComplete: z
    .boolean()
    .describe('False until an admin has saved them. No invoice can be issued until then'),
  legalName: z.string(),
  address: z.string(),
  vatNumber: z.string().nullable().describe('Null for a firm that is not VAT registered'),
  bankAccount: bankAccount.nullable(),
  paymentTermsDays: z.number().int(),
  invoiceFooter: z.string(),
  logoId: id.nullable().describe('Changes with the logo'),
  version,
});
export type FirmDetails = z.infer<typeof firmDetails>;

const optional = (tidy: (text: string) => Tidied) => reference(tidy).default(null);

const BANK_FIELDS = {
  accountName: 'Enter the name on the account.',
  sortCode: 'Enter the sort code.',
  accountNumber: 'Enter the account number.',
} as const;

/** Leave all three of the bank's fields blank for no bank account. */
export const firmDetailsForm = z
  .object({
    legalName: line('Enter the firm’s legal name.'),
    address: postalAddress('Enter the firm’s address.'),
    isVatRegistered: z.boolean('Say whether the firm is VAT registered.'),
    vatNumber: optional(tidyVatNumber),
    accountName: paragraph(140)
      .regex(/^\P{Cc}*$/u, 'Use one line of plain text.')
      .default(''),
    sortCode: optional(tidySortCode),
    accountNumber: optional(tidyAccountNumber),
    paymentTermsDays,
    invoiceFooter: paragraph(300)
      .default('')
      .describe('Printed on each invoice, such as the company number and registered office'),
    version,
  })
  .superRefine((form, context) => {
    const fault = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (form.isVatRegistered && !form.vatNumber) fault('vatNumber', 'Enter the firm’s VAT number.');
    const fields = Object.keys(BANK_FIELDS) as (keyof typeof BANK_FIELDS)[];
    const blank = fields.filter((field) => !form[field]);
    if (blank.length < fields.length) for (const field of blank) fault(field, BANK_FIELDS[field]);
  });

export const firmRoutes = {
  getFirmDetails: {
    method: 'GET',
    path: '/api/firm',
    summary: 'The firm’s details, as new invoices will show them',
    roles: STAFF,
    output: firmDetails,
    shows: ['firm'],
  },
  saveFirmDetails: {
    method: 'PUT',
    path: '/api/firm',
    summary: 'Set the firm’s details. Invoices that are already issued keep the old ones',
    roles: ADMIN,
    body: firmDetailsForm,
    output: firmDetails,
    errors: ['stale'],
    changes: ['firm'],
    offline: 'blocked',
  },
  getFirmLogo: {
    method: 'GET',
    path: '/api/firm/logo',
    summary: 'The firm’s logo',
    roles: EVERYONE,
    gives: ['image/png'],
    shows: [],
  },
  uploadFirmLogo: {
    method: 'PUT',
    path: '/api/firm/logo',
    summary: 'Set the logo from a PNG or JPEG of up to 5 MB',
    roles: ADMIN,
    takes: LOGO_MIMES,
    output: firmDetails,
    errors: ['too_large', 'unsupported_file'],
    changes: ['firm'],
    offline: 'blocked',
  },
  removeFirmLogo: {
    method: 'DELETE',
    path: '/api/firm/logo',
    summary: 'Leave the logo off new invoices',
    roles: ADMIN,
    changes: ['firm'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
