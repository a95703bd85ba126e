import { SERVICE_NAMES, SERVICES, type Service } from './deadlines/services';

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 30_000;
export const IMPORT_UNDO_DAYS = 30;

const FACT_NAMES = {
  name: 'Client name',
  kind: 'Client type',
  companyNumber: 'Company number',
  utr: 'UTR',
  vatNumber: 'VAT number',
  yearEnd: 'Year end',
  services: 'Services',
  accountant: 'Accountant',
  contactName: 'Contact name',
  email: 'Contact e-mail',
  firstName: 'Contact first name',
  lastName: 'Contact last name',
  personalUtr: 'Personal UTR',
  taxNumber: 'UTR or VAT number',
  accountantEmail: 'Accountant e-mail',
  yearEndDay: 'Year end day',
  yearEndMonth: 'Year end month',
  vatPeriod: 'VAT quarters',
  vatYearEnd: 'VAT year end',
  payeReference: 'PAYE reference',
  accountsOfficeReference: 'Accounts Office reference',
  payday: 'Payday',
  payeFrequency: 'PAYE paid',
  pensionDutiesOn: 'Pension duties start',
  lastReenrolmentOn: 'Last re-enrolment',
  tradingSince: 'Trading since',
  incorporatedOn: 'Incorporated on',
  lastAccountsTo: 'Last accounts made up to',
  lastConfirmationOn: 'Last confirmation statement',
  accountsDue: 'Accounts due',
  confirmationDue: 'Confirmation statement due',
  status: 'Companies House status',
  reference: 'Client reference',
  portalId: 'Portal ID',
} as const;

/** What a column of a client list can hold. A service is a column of yes and no. */
export type ImportField = keyof typeof FACT_NAMES | Service;

/** Also the headings of the template and the export. */
export const IMPORT_FIELD_NAMES = {
  ...FACT_NAMES,
  ...Object.fromEntries(SERVICES.map((service) => [service, `${SERVICE_NAMES[service]} (yes or no)`])),
} as Record<ImportField, string>;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_NAMES) as [ImportField, ...ImportField[]];
