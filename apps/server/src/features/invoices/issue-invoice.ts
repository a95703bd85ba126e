import type { FirmDetails, NewInvoice, OutputOf } from '@portal/contract';
import {
  addDays,
  type CalendarDate,
  type DraftLine,
  type PricedLines,
  pence,
  priceLines,
  pricingProblem,
} from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { readFirmDetails } from '../firm';
import { nextNumber } from './numbering';
import {
  alreadyDone,
  findInvoice,
  type Heading,
  hashRequest,
  headingOf,
  type InvoiceRow,
  type Reader,
  recordChange,
  sealJson,
} from './rows';

export type Customer = Pick<Row<'entities'>, 'id' | 'firmId' | 'name'>;

const FIRM_NOT_READY =
  'An invoice must show the firm’s legal name, address and any VAT number. An admin needs to add them under Firm details first.';

export async function invoiceDefaults(
  reader: Reader,
  entity: Customer,
  today: CalendarDate,
): Promise<OutputOf<'getInvoiceDefaults'>> {
  const firm = await readFirmDetails(reader, entity.firmId);
  const last = await reader.db
    .selectFrom('invoices')
    .select(['id', 'sealedHeading'])
    .where('entityId', '=', entity.id)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    customerName: entity.name,
    billingAddress: last ? headingOf(reader.keys, last).customer.address : '',
    isVatRegistered: firm.vatNumber !== null,
    paymentTermsDays: firm.paymentTermsDays,
    problem: firm.isComplete ? null : FIRM_NOT_READY,
    today,
  };
}

/** Prices the lines, or refuses with the reason that they would not make a valid invoice. */
export function requireIssuable(firm: FirmDetails, lines: readonly DraftLine[]): PricedLines {
  if (!firm.isComplete) throw new ApiError('conflict', FIRM_NOT_READY);
  const priced = priceLines(lines, firm.vatNumber !== null);
  const problem = pricingProblem(priced);
  if (problem) throw fieldError('lines', problem);
  return priced;
}

/** Issues it today under the next number. The same `id` and draft again give back the first invoice. */
export async function issueInvoice(
  tx: Tx,
  entity: Customer,
  id: string,
  draft: Omit<NewInvoice, 'entityId'>,
  series?: { repeatingInvoiceId: string; repeatOn: CalendarDate },
): Promise<InvoiceRow> {
  const requestHash = hashRequest(tx, [entity.id, draft]);
  const earlier = await findInvoice(tx.db, id);
  if (earlier?.requestHash === requestHash) return earlier;
  if (earlier) throw alreadyDone('This invoice has already been issued');

  const firm = await readFirmDetails(tx, entity.firmId);
  const { lines, vatBands, ...totals } = requireIssuable(firm, draft.lines);
  const dueDate = draft.dueDate ?? addDays(tx.today, firm.paymentTermsDays);
  if (dueDate < tx.today)
    throw fieldError('dueDate', 'The due date cannot be before today, when it is issued.');
  // Issuing a VAT invoice sets the tax point if nothing has yet (VAT Regulations 1995, reg 90(1)).
  const taxPoint = draft.taxPoint ?? tx.today;
  if (firm.vatNumber && taxPoint > tx.today) {
    throw fieldError(
      'taxPoint',
      'The tax point cannot be after today: issuing a VAT invoice sets it, even for work still to come.',
    );
  }

  const heading: Heading = {
    supplier: { name: firm.legalName, address: firm.address, vatNumber: firm.vatNumber },
    customer: { name: entity.name, address: draft.billingAddress },
    note: draft.note,
    bankAccount: firm.bankAccount,
    footer: firm.invoiceFooter,
    logoId: firm.logoId,
  };
  const row: InvoiceRow = {
    id,
    firmId: entity.firmId,
    entityId: entity.id,
    ...(await nextNumber(tx.db, 'invoices', entity.firmId)),
    issueDate: tx.today,
    taxPoint,
    dueDate,
    ...totals,
    repeatingInvoiceId: series?.repeatingInvoiceId ?? null,
    repeatOn: series?.repeatOn ?? null,
    sealedLines: sealJson(tx.keys, id, { lines, vatBands }),
    sealedHeading: sealJson(tx.keys, id, heading),
    paidPence: pence(0),
    creditedPence: pence(0),
    balancePence: totals.totalPence,
    refundDuePence: pence(0),
    status: 'unpaid',
    hasCheckout: 0,
    paymentRef: null,
    paidAt: null,
    voidedAt: null,
    sealedVoidReason: null,
    requestHash,
    createdAt: tx.now.toISOString(),
  };
  await tx.db.insertInto('invoices').values(row).execute();
  await recordChange(tx, row, 'invoice.issued');
  await notify(tx, { clientsOf: entity.id }, { type: 'invoice', invoiceId: id });
  return row;
}
