import type { Tx } from '../../core/transaction';
import type { GatewayEvent } from '../../ports/payments';
import type { Attempt } from './attempts';
import { LOCAL_GATEWAY_ID } from './gateways';

/** A restored backup lacks the checkouts begun since. Gives the payment of one an ended attempt to belong to. */
export async function recoverAttempt(
  tx: Tx,
  gatewayId: string,
  event: GatewayEvent,
): Promise<Attempt | undefined> {
  if (event.kind !== 'paid' || !event.invoiceId) return;
  const ownFirm = tx.db.selectFrom('stripeAccounts').select('firmId').where('id', '=', gatewayId);
  const invoice = await tx.db
    .selectFrom('invoices')
    .select(['id as invoiceId', 'firmId', 'entityId'])
    .where('id', '=', event.invoiceId)
    .$if(gatewayId !== LOCAL_GATEWAY_ID, (query) => query.where('firmId', 'in', ownFirm))
    .executeTakeFirst();
  if (!invoice) return;

  const others = await tx.db
    .selectFrom('paymentAttempts')
    .select('ordinal')
    .where('invoiceId', '=', invoice.invoiceId)
    .execute();
  const attempt: Attempt = {
    ...invoice,
    id: event.attemptId,
    // Before the others, so that a live one stays the latest.
    ordinal: Math.min(1, ...others.map(({ ordinal }) => ordinal)) - 1,
    userId: null,
    gatewayId,
    state: 'abandoned',
    amountPence: event.amountPence,
    sessionId: event.sessionId,
    sealedUrl: null,
    returnTo: 'web',
    wasDeclined: 0,
    isCancelWanted: 0,
    paymentRef: null,
    createdAt: event.at,
    expiresAt: event.at,
  };
  // A session that another attempt has was not lost.
  const added = await tx.db
    .insertInto('paymentAttempts')
    .values(attempt)
    .onConflict((conflict) => conflict.column('sessionId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return added && attempt;
}
