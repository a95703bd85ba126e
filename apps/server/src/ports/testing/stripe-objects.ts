import type Stripe from 'stripe';
import type { LocalSession } from '../local-gateway/ledger';
import type { GatewayEvent } from '../payments';

/** An event whose name and fields are checked against the SDK's types. Other fields are left out. */
type EventBody = {
  [Event in Stripe.Event as Event['type']]: { type: Event['type']; object: Partial<Event['data']['object']> };
}[Stripe.Event['type']];

export function stripeSession(session: LocalSession, origin: string): Partial<Stripe.Checkout.Session> {
  const { id, status, request } = session;
  return {
    id,
    object: 'checkout.session',
    status,
    client_reference_id: request.attemptId,
    amount_total: request.amountPence,
    currency: 'gbp',
    url: status === 'open' ? `${origin}/c/pay/${id}` : null,
  };
}

function bodyOf(event: GatewayEvent): EventBody {
  if (event.kind === 'declined') {
    return { type: 'payment_intent.payment_failed', object: { metadata: { attemptId: event.attemptId } } };
  }
  if (!('attemptId' in event)) {
    const of = { payment_intent: event.paymentRef, currency: event.currency.toLowerCase() };
    if (event.kind === 'refunded') {
      return { type: 'charge.refunded', object: { ...of, amount_refunded: event.amountPence } };
    }
    if (event.kind === 'refund_failed') {
      const refund = { ...of, id: event.refundId, amount: event.amountPence, status: 'failed' };
      return { type: 'refund.failed', object: refund };
    }
    const dispute = { ...of, id: event.disputeId, amount: event.amountPence };
    return event.outcome === 'open'
      ? { type: 'charge.dispute.created', object: { ...dispute, status: 'needs_response' } }
      : { type: 'charge.dispute.closed', object: { ...dispute, status: event.outcome } };
  }

  const unpaid = {
    id: event.sessionId,
    client_reference_id: event.attemptId,
    status: 'complete',
    payment_status: 'unpaid',
    payment_intent: null,
  } as const;
  switch (event.kind) {
    case 'paid': {
      const { paymentRef, amountPence, currency, invoiceId } = event;
      const money = {
        metadata: invoiceId ? { invoiceId } : null,
        payment_intent: paymentRef,
        amount_total: amountPence,
        currency: currency.toLowerCase(),
      };
      return { type: 'checkout.session.completed', object: { ...unpaid, ...money, payment_status: 'paid' } };
    }
    case 'pending': {
      const money = { payment_intent: 'pi_pending', amount_total: 15_000, currency: 'gbp' };
      return { type: 'checkout.session.completed', object: { ...unpaid, ...money } };
    }
    case 'failed':
      return { type: 'checkout.session.async_payment_failed', object: unpaid };
    case 'expired':
      return { type: 'checkout.session.expired', object: { ...unpaid, status: 'expired' } };
  }
}

export function stripeEvent(event: GatewayEvent, livemode = true) {
  const { type, object } = bodyOf(event);
  const created = Math.floor(Date.parse(event.at) / 1000);
  const frame: Partial<Stripe.EventBase> = { id: event.id, object: 'event', livemode };
  return { ...frame, created, type, data: { object } };
}
