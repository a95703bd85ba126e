import type { ParsedInput, Routes } from '@portal/contract';
import {
  type CalendarDate,
  DEBT_AGE_LABELS,
  DEBT_AGES,
  INVOICE_STANDING_LABELS,
  invoiceStanding,
  type Pence,
  pence,
  plainPounds,
} from '@portal/domain';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { type Batches, csvDownload, inBatches, textCell } from '../../http/csv';
import type { Download } from '../../http/download';
import { listDebtors } from './aged-debt';
import { LISTED_COLUMNS } from './replies';

type Filters = ParsedInput<Routes['exportInvoices']>['query'];

const INVOICE_HEADER = [
  ...['Type', 'Number', 'Client', 'Issue date', 'Tax point', 'Due date', 'Status', 'Net', 'VAT', 'Total'],
  ...['Paid', 'Credited', 'Balance', 'Last paid on', 'Payment reference', 'Credits invoice'],
];

/** Void invoices count as nothing and credit notes as less than nothing, so each money column can be summed. */
function totalCells(paper: Record<'netPence' | 'vatPence' | 'totalPence', Pence>, sign: number): string[] {
  return [paper.netPence, paper.vatPence, paper.totalPence].map((amount) =>
    plainPounds(pence(amount * sign)),
  );
}

function invoiceBatches(db: Database, firmId: string, filters: Filters, today: CalendarDate): Batches {
  let query = db
    .selectFrom('invoices')
    .innerJoin('entities', 'entities.id', 'invoices.entityId')
    .select(LISTED_COLUMNS.filter((column) => column !== 'id'))
    .select(['sequence', 'entities.name'])
    .select((eb) =>
      eb
        .selectFrom('invoicePayments')
        .select(eb.fn.max<CalendarDate | null>(sql`"paidOn"`).as('day'))
        .whereRef('invoiceId', '=', 'invoices.id')
        .where('method', '!=', 'refund')
        .where('reversedAt', 'is', null)
        .as('lastPaidOn'),
    )
    .orderBy('sequence');
  query = filters.entityId
    ? query.where('entityId', '=', filters.entityId)
    : query.where('invoices.firmId', '=', firmId);
  if (filters.from) query = query.where('issueDate', '>=', filters.from);
  if (filters.to) query = query.where('issueDate', '<=', filters.to);
  return inBatches(
    (sequence, limit) => query.where('sequence', '>', sequence).limit(limit).execute(),
    (row) => [
      ...['Invoice', textCell(row.number), textCell(row.name), row.issueDate, row.taxPoint, row.dueDate],
      INVOICE_STANDING_LABELS[invoiceStanding(row, today)],
      ...totalCells(row, row.status === 'void' ? 0 : 1),
      ...[row.paidPence, row.creditedPence, pence(row.balancePence - row.refundDuePence)].map(plainPounds),
      ...[row.lastPaidOn ?? '', textCell(row.paymentRef ?? ''), ''],
    ],
  );
}

function creditNoteBatches(db: Database, firmId: string, filters: Filters): Batches {
  let query = db
    .selectFrom('creditNotes as note')
    .innerJoin('invoices', 'invoices.id', 'note.invoiceId')
    .innerJoin('entities', 'entities.id', 'invoices.entityId')
    .select([
      'note.sequence',
      'note.number',
      'note.issueDate',
      'note.netPence',
      'note.vatPence',
      'note.totalPence',
    ])
    .select(['invoices.number as invoiceNumber', 'entities.name'])
    .where('note.firmId', '=', firmId)
    .orderBy('note.sequence');
  if (filters.entityId) query = query.where('entityId', '=', filters.entityId);
  if (filters.from) query = query.where('note.issueDate', '>=', filters.from);
  if (filters.to) query = query.where('note.issueDate', '<=', filters.to);
  return inBatches(
    (sequence, limit) => query.where('note.sequence', '>', sequence).limit(limit).execute(),
    (row) => [
      ...['Credit note', textCell(row.number), textCell(row.name), row.issueDate, row.issueDate, '', ''],
      ...totalCells(row, -1),
      ...['', '', '', '', '', textCell(row.invoiceNumber)],
    ],
  );
}

/** With an `entityId`, the caller has checked access to it. */
export function exportInvoices(
  db: Database,
  firmId: string,
  filters: Filters,
  today: CalendarDate,
): Download {
  async function* batches(): Batches {
    yield* invoiceBatches(db, firmId, filters, today);
    yield* creditNoteBatches(db, firmId, filters);
  }
  return csvDownload(`Invoices ${today}.csv`, INVOICE_HEADER, batches());
}

export function exportAgedDebt(db: Database, firmId: string, today: CalendarDate): Download {
  async function* batches(): Batches {
    const debtors = await listDebtors(db, firmId, today);
    yield debtors.map(({ entityName, invoiceCount, penceByAge, balancePence }) => [
      textCell(entityName),
      String(invoiceCount),
      ...DEBT_AGES.map((age) => plainPounds(penceByAge[age])),
      plainPounds(balancePence),
    ]);
  }
  const header = ['Client', 'Unpaid invoices', ...DEBT_AGES.map((age) => DEBT_AGE_LABELS[age]), 'Total owed'];
  return csvDownload(`Aged debt ${today}.csv`, header, batches());
}
