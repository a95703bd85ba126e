import { type Pence, tidyPaymentReference } from '@portal/domain';
import { type AuditEntry, audit } from '../../core/audit';
import { ApiError, fieldError, requireVersion } from '../../core/errors';
import { addToInbox, clearFromInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import { factsOf } from '../entities';
import { findTaxDetails, saveTaxDetails, type TaxDetails } from './details';
import type { Payable } from './read-payments';

async function record(tx: Tx, { obligation, entity }: Payable, action: AuditEntry['action']): Promise<void> {
  await audit(tx, { action, firmId: entity.firmId, subjectId: obligation.id, relatedId: entity.id });
  tx.notices.push({ event: { topic: 'taxPayments', entityId: entity.id }, staffOf: entity.firmId });
}

function requireOpen({ obligation }: Payable): void {
  if (obligation.doneOn) throw new ApiError('conflict', 'This payment has been marked as done.');
}

export async function setTaxAmount(
  tx: Tx,
  payable: Payable,
  entered: Pick<TaxDetails, 'amountPence' | 'reference'> & { version: number },
): Promise<void> {
  const { obligation, entity } = payable;
  const { amountPence } = entered;
  requireOpen(payable);
  const before = await findTaxDetails(tx, obligation.id);
  requireVersion(before, entered.version);
  const { value: reference = null, problem } = entered.reference
    ? tidyPaymentReference(entered.reference, obligation, factsOf(tx.keys, entity).utr)
    : {};
  if (problem) throw fieldError('reference', problem);
  if (amountPence === before.details.amountPence && reference === before.details.reference) return;

  await saveTaxDetails(tx, obligation.id, { ...before.details, amountPence, reference }, before.version + 1);
  await record(tx, payable, 'obligation.amount_set');
  await notify(
    tx,
    { clientsOf: entity.id },
    { type: 'taxAmounts', entityId: entity.id, ids: [obligation.id] },
  );
}

/** It may have waited offline, so it names the amount that was shown. By then staff may have seen the money arrive. */
export async function sayTaxPaid(
  tx: Tx,
  payable: Payable,
  clientId: string,
  amountPence: Pence | null,
): Promise<void> {
  const { obligation, entity } = payable;
  const { details, version } = await findTaxDetails(tx, obligation.id);
  if (obligation.doneOn || details.saidPaid?.amountPence === amountPence) return;
  await saveTaxDetails(tx, obligation.id, { ...details, saidPaid: { on: tx.today, amountPence } }, version);
  await record(tx, payable, 'obligation.said_paid');
  await addToInbox(tx, { kind: 'taxPaid', entityId: entity.id, subjectId: obligation.id, fromId: clientId });
}

export async function unsayTaxPaid(tx: Tx, payable: Payable): Promise<void> {
  const { id } = payable.obligation;
  requireOpen(payable);
  const { details, version } = await findTaxDetails(tx, id);
  if (!details.saidPaid) return;
  await saveTaxDetails(tx, id, { ...details, saidPaid: null }, version);
  await record(tx, payable, 'obligation.said_unpaid');
  await clearFromInbox(tx, [id]);
}
