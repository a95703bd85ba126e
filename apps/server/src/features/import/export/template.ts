import { XLSX_MIME } from '@portal/contract';
import { IMPORT_FIELD_NAMES, type ImportField, SERVICE_NAMES } from '@portal/domain';
import type { Download } from '../../../http/download';

const DATE = 'A date, such as 31/03/2026.';

const GUIDE = {
  name: 'The only column that must be filled in. Repeat a client’s row for each further contact.',
  kind: 'Limited company, Public limited company, LLP, Partnership, Sole trader, Individual or Other.',
  companyNumber: 'As at Companies House.',
  utr: 'The 10-digit tax reference.',
  yearEnd: 'A day and a month, such as 31 March.',
  services: `Any of these, with semicolons between: ${Object.values(SERVICE_NAMES).join('; ')}.`,
  contactName: 'Someone who will see this client in the portal.',
  email: 'Nobody is e-mailed until you choose to invite them.',
  accountant: 'The name of a member of your staff.',
  accountantEmail: 'Their address, if two share a name or they are not in the portal yet.',
  vatNumber: 'Nine digits, with or without GB.',
  vatPeriod: 'The months in which quarters end, such as Mar/Jun/Sep/Dec. Or Monthly, or Annual.',
  vatYearEnd: 'For annual VAT: the month in which its year ends.',
  accountsOfficeReference: 'The 13 characters quoted when paying PAYE.',
  payday: 'The day of the month, or Last day.',
  payeFrequency: 'Monthly or Quarterly. If it is empty, monthly.',
  pensionDutiesOn: DATE,
  lastReenrolmentOn: DATE,
  tradingSince: `${DATE} Only where trade began after incorporation.`,
  incorporatedOn: DATE,
  lastAccountsTo: `${DATE} The end of the last year filed at Companies House.`,
  lastConfirmationOn: `${DATE} The date that it was made up to.`,
} satisfies Partial<Record<ImportField, string>>;

export const TEMPLATE_FIELDS = Object.keys(GUIDE) as (keyof typeof GUIDE)[];

/** It has no example rows, which someone would forget to delete. */
export async function template(): Promise<Download> {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  const heading = (field: ImportField): { value: string; fontWeight: 'bold' } => ({
    value: IMPORT_FIELD_NAMES[field],
    fontWeight: 'bold',
  });
  const bytes = await writeWorkbook([
    {
      sheet: 'Clients',
      data: [TEMPLATE_FIELDS.map(heading)],
      columns: TEMPLATE_FIELDS.map(() => ({ width: 26 })),
      stickyRowsCount: 1,
    },
    {
      sheet: 'Guide',
      data: TEMPLATE_FIELDS.map((field) => [heading(field), { value: GUIDE[field], wrap: true }]),
      columns: [{ width: 30 }, { width: 100 }],
    },
  ]).toBuffer();
  return { mime: XLSX_MIME, fileName: 'Client list.xlsx', bytes };
}
