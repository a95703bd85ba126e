import { type CalendarDate, londonDate, pence } from '@portal/domain';
import { type Tx, transact } from '../../core/transaction';
import type { GatewayEvent, OfMoney, OfSession } from '../../ports/payments';
import { recordPayment } from '../invoices';
import { type Attempt, findAttempt, isLive, liveAttempt, updateAttempt } from './attempts';
import { cancelAttempt } from './close-checkout';
import type { PaymentDependencies } from './gateways';
import { adoptEarlyReviews, raiseClawback, raiseReview } from './raise-review';
import { recoverAttempt } from './recover-attempt';

/** Puts money that the gateway took on the invoice, whatever has become of the invoice meanwhile. */
export async function creditInvoice(
  tx: Tx,
  attempt: Attempt,
  money: OfMoney,
  entry: { paidOn: CalendarDate; isQuiet?: boolean },
): Promise<void> {
  const { paymentRef, amountPence, currency } = money;
  await updateAttempt(tx, attempt, { state: 'succeeded' });
  const payment = {
    ...entry,
    method: 'card',
    amountPence: pence(amountPence),
    reference: paymentRef,
  } as const;
  const { found: invoice } = await recordPayment(tx, { id: attempt.invoiceId }, payment);

  const excessPence = amountPence - invoice.balancePence;
  if (excessPence > 0) {
    const kind = invoice.status === 'void' ? 'paid_after_void' : 'paid_twice';
    await raiseReview(tx, attempt, 'excess', { kind, paymentRef, amountPence: excessPence, currency });
  }
  // A newer checkout asks for a balance that is no longer owed.
  const newer = await liveAttempt(tx.db, attempt.invoiceId);
  if (newer) await updateAttempt(tx, newer, { isCancelWanted: 1 });
}

async function applyPayment(
  tx: Tx,
  found: Attempt,
  event: OfSession & OfMoney & { at: string },
): Promise<void> {
  const { sessionId, paymentRef, amountPence, currency } = event;
  const money = { paymentRef, amountPence, currency };
  const attempt = await updateAttempt(tx, found, { sessionId, paymentRef });
  if (amountPence === attempt.amountPence && currency === 'GBP') {
    await creditInvoice(tx, attempt, money, { paidOn: londonDate(new Date(event.at)) });
  } else {
    if (isLive(attempt)) await updateAttempt(tx, attempt, { state: 'confirming' });
    await raiseReview(tx, attempt, 'wrongAmount', { kind: 'wrong_amount', ...money });
  }
  await adoptEarlyReviews(tx, attempt, paymentRef);
}

const STATE_AFTER = { pending: 'confirming', expired: 'expired', failed: 'failed' } as const;

/** Resolves to the attempt whose payment this was, if it was one. Harmless to repeat, under any event id. */
async function applyEvent(tx: Tx, gatewayId: string, event: GatewayEvent): Promise<Attempt | undefined> {
  if (!('attemptId' in event)) {
    await raiseClawback(tx, gatewayId, event);
    return;
  }
  const attempt = (await findAttempt(tx.db, event.attemptId)) ?? (await recoverAttempt(tx, gatewayId, event));
  // A session takes one payment, after which nothing else that is said of it counts.
  if (attempt?.gatewayId !== gatewayId || attempt.paymentRef) return;
  if (event.kind === 'declined') {
    if (isLive(attempt)) await updateAttempt(tx, attempt, { wasDeclined: 1 });
    return;
  }
  // The session's id is not stored yet when its event outruns the reply that made it.
  const { sessionId } = event;
  if (attempt.sessionId && attempt.sessionId !== sessionId) return;
  if (event.kind === 'paid') {
    await applyPayment(tx, attempt, event);
    return attempt;
  }
  if (isLive(attempt)) await updateAttempt(tx, attempt, { state: STATE_AFTER[event.kind], sessionId });
}

/** The one way in for a gateway's word, by webhook or from its own list. Its id and effect commit together. */
export async function receiveEvent(
  payments: PaymentDependencies,
  gatewayId: string,
  event: GatewayEvent,
): Promise<void> {
  const superseded = await transact(payments.deps, null, async (tx) => {
    const isNew = await tx.db
      .insertInto('gatewayEvents')
      .values({ gatewayId, id: event.id, receivedAt: tx.now.toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const paid = isNew && (await applyEvent(tx, gatewayId, event));
    const live = paid && (await liveAttempt(tx.db, paid.invoiceId));
    return live?.isCancelWanted ? live : undefined;
  });
  if (superseded) await cancelAttempt(payments, superseded.id, null);
}
