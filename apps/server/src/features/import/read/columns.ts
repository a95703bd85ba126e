import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField, SERVICE_NAMES, SERVICES } from '@portal/domain';
import { readHeading } from '../sheet/headings.js';
import type { Sheet } from '../sheet/sheet-reader';

/** Each column's field, or null where it is left out. */
export type Mapping = (ImportField | null)[];

/** The columns of Companies House's company data product that are read. `Returns.*` is stale, so it is not. */
export const EXTRACT_COLUMNS = {
  name: 'CompanyName',
  companyNumber: 'CompanyNumber',
  kind: 'CompanyCategory',
  status: 'CompanyStatus',
  incorporatedOn: 'IncorporationDate',
  yearEndDay: 'Accounts.AccountRefDay',
  yearEndMonth: 'Accounts.AccountRefMonth',
  lastAccountsTo: 'Accounts.LastMadeUpDate',
  accountsDue: 'Accounts.NextDueDate',
  lastConfirmationOn: 'ConfStmtLastMadeUpDate',
  confirmationDue: 'ConfStmtNextDueDate',
} as const satisfies Partial<Record<ImportField, string>>;
export type ExtractField = keyof typeof EXTRACT_COLUMNS;

/** What practice software and people call each field. Where a file has several, the first listed is used. */
const ALIASES: Partial<Record<ImportField, string>> = {
  name: 'Client, Account name, Organization name, Organisation name, Business name, Entity name, Company name, Company, Business, Organisation, Organization, Customer name, Customer, Name',
  kind: 'Entity type, Business structure, Business type, Account type, Company type, Legal form, Type, Kind',
  companyNumber:
    'Registered number, Company no, Co no, Company registration number, Company reg no, Registration number, Companies House number, CRN',
  utr: 'Company UTR, Partnership/Trust UTR, Partnership UTR, UTR number, UTR no, Unique taxpayer reference, Tax reference',
  personalUtr: 'Personal UTR number',
  vatNumber: 'VAT registration number, VAT no, VAT reg no, VAT reg number, VRN',
  taxNumber: 'Tax number',
  yearEnd:
    'Year end date, Financial year end, Fiscal year end, Accounting year end, Accounts year end, Accounting reference date, ARD, YE',
  yearEndDay: 'Fiscal year end day',
  yearEndMonth: 'Fiscal year end month',
  services: 'Service, Services provided',
  vatPeriod:
    'VAT stagger, VAT quarter, VAT quarter end, VAT qtr, VAT qtr end, VAT period, VAT periods, VAT period end, VAT frequency',
  payeReference: 'PAYE employers reference, Employer PAYE reference, PAYE ref',
  accountsOfficeReference: 'PAYE accounts office reference, Accounts office ref',
  payday: 'Pay date',
  payeFrequency: 'PAYE frequency',
  pensionDutiesOn: 'Staging date, Duties start date',
  tradingSince: 'Date of trading, Trading start date',
  incorporatedOn: 'Date of incorporation, Incorporated',
  lastAccountsTo: 'Last accounts, Last accounts date',
  accountsDue: 'Accounts due date, Next accounts due',
  accountant: 'Manager, Account manager, Client manager, Assigned to, Accountant name',
  accountantEmail: 'Manager email',
  contactName: 'Contact, Full name, Director, Director name',
  firstName: 'First name, Forename, Given name',
  lastName: 'Last name, Surname, Family name, Contact surname',
  email: 'Email, Email address, Contact email address, Client email',
  reference: 'Internal reference, Client ID, Client identifier, Client code, Client ref, Reference',
  vat: 'VAT registered, VAT returns',
  payroll: 'PAYE',
  corporation_tax: 'CT600',
  self_assessment: 'SA100',
  pension: 'Auto enrolment',
};

export const CONTACT_FIELDS = ['contactName', 'firstName', 'lastName', 'email', 'personalUtr'] as const;
/** A file may have a UTR for each kind of client, and a VAT frequency beside a period's end. */
const REPEATING: readonly ImportField[] = [...CONTACT_FIELDS, 'utr', 'vatPeriod'];

function keyOf(heading: string): string {
  return readHeading(heading).key;
}

function namesOf(field: ImportField): string[] {
  const service = SERVICES.find((name) => name === field);
  return [
    IMPORT_FIELD_NAMES[field],
    ...(ALIASES[field]?.split(', ') ?? []),
    EXTRACT_COLUMNS[field as ExtractField] ?? [],
    service ? [service, SERVICE_NAMES[service]] : [],
  ].flat();
}

const KNOWN = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    namesOf(field).map((name, rank) => [keyOf(name), { field, rank }] as const),
  ),
);
export const KNOWN_HEADING_KEYS: ReadonlySet<string> = new Set(KNOWN.keys());

/** The register's own layout, in which an empty filing means "none" and not "unknown". */
export function isExtract(headings: readonly string[]): boolean {
  const keys = headings.map(keyOf);
  const has = (field: ExtractField): boolean => keys.includes(keyOf(EXTRACT_COLUMNS[field]));
  const ownColumns = ['yearEndMonth', 'lastAccountsTo', 'lastConfirmationOn', 'accountsDue'] as const;
  return has('name') && has('companyNumber') && ownColumns.some(has);
}

/** A few of a column's values. */
export function examplesOf({ rows }: Sheet, column: number, count: number): string[] {
  const values = rows.slice(0, 1000).map(({ cells }) => cells[column]?.slice(0, 80) ?? '');
  return [...new Set(values.filter(Boolean))].slice(0, count);
}

/** A column headed only "VAT" or "PAYE" may hold yes and no, references or periods. */
function byContent(field: ImportField, examples: string[]): ImportField {
  const has = (pattern: RegExp): boolean => examples.some((text) => pattern.test(text));
  if (field === 'vat' && has(/\d{3} ?\d{4}/)) return 'vatNumber';
  if (field === 'vat' && has(/month|stagger|annual|jan|feb|mar/i)) return 'vatPeriod';
  return field === 'payroll' && has(/^\d{3}\//) ? 'payeReference' : field;
}

/** The field that each heading suggests. */
export function suggestMapping(sheet: Sheet): Mapping {
  const { headings } = sheet;
  const keys = headings.map(keyOf);
  const found = headings.map((heading) => {
    const { key, contact } = readHeading(heading);
    const known = KNOWN.get(key);
    if (contact === 1 || !known || REPEATING.includes(known.field)) return known;
    return key === 'name' ? KNOWN.get('contactname') : undefined;
  });
  const columnsOf = (field: ImportField): number[] =>
    found.flatMap((known, at) => (known?.field === field ? at : []));

  // Xero's contact is the client itself, while a plain "Name" beside a company's is a person's.
  const xeroName = keys.indexOf('contactname');
  const isXero = headings[xeroName]?.startsWith('*') || columnsOf('firstName').length > 0;
  if (xeroName !== -1 && isXero && columnsOf('name').length === 0) found[xeroName] = KNOWN.get('name');
  if (columnsOf('name').some((at) => keys[at] !== 'name')) {
    for (const at of columnsOf('name')) if (keys[at] === 'name') found[at] = KNOWN.get('contactname');
  }

  const hasRegisterStatus = isExtract(headings);
  return found.map((known, at) => {
    if (!known || (keys[at] === 'companystatus' && !hasRegisterStatus)) return null;
    const isOutranked = found.some((other) => other?.field === known.field && other.rank < known.rank);
    if (isOutranked && !REPEATING.includes(known.field)) return null;
    return byContent(known.field, examplesOf(sheet, at, 20));
  });
}

function extractProblem(mapping: Mapping): string | null {
  const fields = Object.keys(EXTRACT_COLUMNS) as ExtractField[];
  const twice = fields.find((field) => mapping.indexOf(field) !== mapping.lastIndexOf(field));
  if (twice) return `The file has two columns named ${EXTRACT_COLUMNS[twice]}. Remove one.`;
  // The rules can stand in for the due dates. Any other missing column would read as "never filed".
  const missing = fields.filter((field) => !mapping.includes(field) && !field.endsWith('Due'));
  const names = missing.map((field) => EXTRACT_COLUMNS[field]).join(', ');
  return names ? `The file lacks columns that deadlines are worked out from: ${names}.` : null;
}

/** Why the file cannot be read with these columns, or null. */
export function mappingProblem({ headings, rows }: Sheet, mapping: Mapping): string | null {
  if (mapping.length !== headings.length) {
    return `The file has ${headings.length} columns, but fields were given for ${mapping.length}.`;
  }
  if (!(['name', 'contactName', 'lastName'] as const).some((field) => mapping.includes(field))) {
    return `No column is known to hold the client’s name. Head it “${IMPORT_FIELD_NAMES.name}”, or choose it under Columns in the app.`;
  }
  const isRegister = isExtract(headings);
  if (rows.length === 0) return `The file has headings but no ${isRegister ? 'companies' : 'clients'}.`;
  if (isRegister) return extractProblem(mapping);
  if (
    mapping.includes('status') &&
    !(mapping.includes('lastAccountsTo') && mapping.includes('lastConfirmationOn'))
  ) {
    return 'A Companies House status needs columns for both last filings, or each company would read as never having filed. Leave the status out.';
  }
  return null;
}
