import type { InvoiceDetail, TaxPayment } from '@portal/contract';
import type { Row, Schema } from '../../db/schema';
import type { AnyRow } from '../../db/snapshot';
import { signerRecordId } from '../letters/rows';

/** One CSV file. It has the table's columns, less those that only the portal needs, with sealed ones opened. */
export interface Sheet {
  name: string;
  table: keyof Schema;
  /** What a sealed column is tied to, where that is not the row's id. */
  recordIdOf?(row: AnyRow, column: string): string;
  /** Turns an opened row into the sheet's rows, which all have the same columns. */
  shape?(row: AnyRow): AnyRow[];
  /** The heading of a column that says where each row's file or folder is. */
  pathColumn?: string;
}

function parsed<Value>(json: AnyRow[string] | undefined): Partial<Value> {
  return json ? JSON.parse(String(json)) : {};
}

function linesIn(json: AnyRow[string] | undefined, paper: AnyRow): AnyRow[] {
  const { lines = [] } = parsed<InvoiceDetail>(json);
  return lines.map(({ desc, quantity, unitPricePence, vatRate, amountPence }) => ({
    ...paper,
    description: desc,
    quantity,
    unitPricePence,
    vatRate,
    amountPence,
  }));
}

function invoiceRow({ lines: _lines, heading, voidReason, ...row }: AnyRow): AnyRow[] {
  const { customer, note = null } = parsed<InvoiceDetail>(heading);
  const billedTo = [customer?.name, customer?.address].filter(Boolean).join('\n');
  return [{ ...row, billedTo, note, voidReason: voidReason ? JSON.parse(String(voidReason)) : null }];
}

/** The drawn signature is in the signed copy, and would overflow a cell. */
function signerRow({ evidence, ...row }: AnyRow): AnyRow[] {
  return [
    { ...row, evidence: evidence ? JSON.stringify({ ...parsed(evidence), strokes: undefined }) : null },
  ];
}

function taxPaymentRow({ details, ...row }: AnyRow): AnyRow[] {
  const { amountPence = null, reference = null, saidPaid } = parsed<TaxPayment>(details);
  const said = { saidPaidOn: saidPaid?.on ?? null, saidPaidPence: saidPaid?.amountPence ?? null };
  return [{ ...row, amountPence, reference, ...said }];
}

/** A deadline that was deleted or done keeps its last status and stage in the table, and would read as open. */
function deadlineRow(row: AnyRow): AnyRow[] {
  if (row.deletedAt) return [{ ...row, status: 'deleted', stage: null }];
  return [row.doneOn ? { ...row, stage: null } : row];
}

/** Spreads the named fields of a JSON column into columns of their own. */
function spreading(column: string, fields: string[]): Sheet['shape'] {
  return ({ [column]: json, ...row }) => {
    const content = parsed<AnyRow>(json);
    return [{ ...row, ...Object.fromEntries(fields.map((field) => [field, content[field] ?? null])) }];
  };
}

export const SHEETS: Sheet[] = [
  { name: 'Firm', table: 'firmDetails', recordIdOf: (row) => String(row.firmId) },
  { name: 'People', table: 'users' },
  {
    name: 'Clients',
    table: 'entities',
    recordIdOf: (row, column) => `${row.id}/${column}`,
    pathColumn: 'folder',
  },
  { name: 'Client contacts', table: 'entityClients' },
  { name: 'Former client contacts', table: 'formerClients' },
  { name: 'Deadlines', table: 'obligations', shape: deadlineRow },
  {
    name: 'Tax payments',
    table: 'taxPayments',
    recordIdOf: (row) => String(row.obligationId),
    shape: taxPaymentRow,
  },
  { name: 'Documents', table: 'documents', pathColumn: 'file' },
  { name: 'Documents attached to deadlines', table: 'attachments' },
  { name: 'Letters', table: 'letters', shape: (row) => [{ ...row, letterVersion: row.version ?? null }] },
  {
    name: 'Signatures',
    table: 'letterSigners',
    recordIdOf: (row) => signerRecordId(row as Row<'letterSigners'>),
    shape: signerRow,
  },
  { name: 'ID checks', table: 'idRounds' },
  {
    name: 'Risk assessments',
    table: 'riskRecords',
    recordIdOf: (row) => String(row.userId),
    shape: spreading('assessment', ['rating', 'notes']),
  },
  { name: 'Invoices', table: 'invoices', shape: invoiceRow, pathColumn: 'file' },
  {
    name: 'Invoice lines',
    table: 'invoices',
    shape: ({ id = null, number = null, entityId = null, lines }) =>
      linesIn(lines, { invoiceId: id, number, entityId }),
  },
  { name: 'Credit notes', table: 'creditNotes', shape: spreading('content', ['reason']), pathColumn: 'file' },
  {
    name: 'Credit note lines',
    table: 'creditNotes',
    shape: ({ id = null, number = null, content }) => linesIn(content, { creditNoteId: id, number }),
  },
  { name: 'Invoice payments', table: 'invoicePayments' },
  { name: 'Payment queries', table: 'moneyReviews' },
  { name: 'Repeating invoices', table: 'repeatingInvoices' },
  { name: 'Consultations', table: 'bookings' },
  { name: 'Working hours', table: 'availability' },
  { name: 'Requests', table: 'requests' },
  { name: 'Request items', table: 'requestItems', shape: spreading('answer', ['type', 'text']) },
  { name: 'Request uploads', table: 'requestUploads' },
  { name: 'Request templates', table: 'requestTemplates' },
  { name: 'Chasing wording', table: 'chasingWordings' },
  { name: 'Chasing history', table: 'chasingEvents' },
  { name: 'Conversations', table: 'threads' },
  { name: 'Conversation members', table: 'threadMembers' },
  { name: 'Messages', table: 'threadPosts', shape: spreading('content', ['text']), pathColumn: 'file' },
  { name: 'Sent log', table: 'messages', shape: ({ news: _news, ...row }) => [row] },
  { name: 'Audit log', table: 'auditLog' },
];

/** A test fails on any table that is neither here nor in a sheet. */
export const NOT_EXPORTED: Record<string, (keyof Schema)[]> = {
  secrets: [
    'dataKeys',
    'credentials',
    'sessions',
    'oneTimeLinks',
    'secondFactors',
    'recoveryCodes',
    'emailChanges',
    'pushDevices',
    'calendarFeeds',
    'firmCertificates',
    'stripeAccounts',
    'registerKeys',
  ],
  'exported as files or with other records': ['firms', 'firmLogos', 'signedCopies'],
  'the portal’s own workings': [
    'migrations',
    'installation',
    'jobs',
    'storedReplies',
    'sharedState',
    'entityChanges',
    'backupRuns',
    'fileHolds',
    'documentHolds',
    'paymentAttempts',
    'gatewayEvents',
    'twoFactorFirms',
    'notificationMutes',
    'reminderSchedules',
    'stoppedObligations',
    'unfinishedErasures',
    'inboxItems',
    'registerChecks',
    'imports',
    'importBatches',
    'importedRecords',
  ],
};
