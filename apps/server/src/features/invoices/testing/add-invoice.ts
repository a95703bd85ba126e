import { randomUUID } from 'node:crypto';
import { type InputOf, type InvoiceDetail, newInvoice } from '@portal/contract';
import { type CalendarDate, pence } from '@portal/domain';
import type { Dependencies } from '../../../core/dependencies';
import { transact } from '../../../core/transaction';
import { readFirmDetails } from '../../firm';
import { setFirmDetails } from '../../firm/testing/firm-details';
import { voidInvoice } from '../corrections';
import { issueInvoice } from '../issue-invoice';
import { recordPayment } from '../ledger';
import { readInvoice } from '../replies';

type Draft = InputOf<'issueInvoice'>['body'];

export const BILLING_ADDRESS = '2 Sample Road\nSampleton\nZZ2 2ZZ';

/** £125.00 and VAT: £150.00. */
export const USUAL_LINES = [{ desc: 'Bookkeeping', unitPricePence: 12_500 }];

export interface InvoiceOptions extends Partial<Draft> {
  entityId: string;
  /** In place of `lines`: one zero-rated line of this amount. */
  totalPence?: number;
  /** An earlier day makes it overdue once the 14 days' terms have passed. */
  issueDate?: CalendarDate;
  /** A bank transfer already received, for which no receipt is sent. */
  paidPence?: number;
  status?: 'paid' | 'void';
}

/** An unpaid invoice for £150.00, unless told otherwise. It fills in the firm's details if nobody has. */
export async function addInvoice(
  portal: { deps: Dependencies },
  { totalPence, issueDate, paidPence, status, ...options }: InvoiceOptions,
): Promise<InvoiceDetail> {
  const { deps } = portal;
  const entity = await deps.db
    .selectFrom('entities')
    .selectAll()
    .where('id', '=', options.entityId)
    .executeTakeFirstOrThrow();
  const { firmId } = entity;
  if (!(await readFirmDetails(deps, firmId)).isComplete) await setFirmDetails(portal, { firmId });
  const lines = totalPence
    ? [{ desc: 'Bookkeeping', unitPricePence: totalPence, vatRate: '0' }]
    : USUAL_LINES;
  const draft = newInvoice.parse({ billingAddress: BILLING_ADDRESS, lines, ...options });

  return transact(deps, null, async (tx) => {
    const { today } = tx;
    tx.isQuiet = true;
    tx.today = issueDate ?? today;
    const row = await issueInvoice(tx, entity, randomUUID(), draft);
    const amountPence = status === 'paid' ? row.totalPence : pence(paidPence ?? 0);
    if (amountPence > 0)
      await recordPayment(tx, row, { amountPence, method: 'bank_transfer', reference: '', isQuiet: true });
    if (status === 'void') await voidInvoice(tx, row, 'Sent in error');
    return readInvoice(tx, { userId: '', firmId, role: 'admin' }, row.id, today);
  });
}
