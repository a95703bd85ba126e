import { MAX_PENCE } from '@portal/domain';
import type Stripe from 'stripe';
import { z } from 'zod';
import { type GatewayEvent, type Happening, type OfMoney, UnreadableEventError } from './payments';

function idOf(paymentIntent: string | Stripe.PaymentIntent | null): string | null {
  return typeof paymentIntent === 'string' ? paymentIntent : (paymentIntent?.id ?? null);
}

function moneyOf(
  of: Stripe.Checkout.Session | Stripe.Charge | Stripe.Refund | Stripe.Dispute,
  amountPence: number | null,
): OfMoney | null {
  const paymentRef = idOf(of.payment_intent);
  if (!paymentRef || amountPence === null || !of.currency) return null;
  return { paymentRef, amountPence, currency: of.currency.toUpperCase() };
}

function ofSession(
  kind: 'paid' | 'pending' | 'failed' | 'expired',
  session: Stripe.Checkout.Session,
): Happening | null {
  if (!session.client_reference_id) return null;
  const ids = { attemptId: session.client_reference_id, sessionId: session.id };
  if (kind !== 'paid') return { kind, ...ids };
  const money = session.payment_status === 'paid' && moneyOf(session, session.amount_total);
  return money
    ? { kind, invoiceId: session.metadata?.invoiceId, ...ids, ...money }
    : { kind: 'pending', ...ids };
}

function outcomeOf({ status }: Stripe.Dispute): 'won' | 'lost' {
  // Stripe adds statuses over time. One that is not known to be good news gets a person's full attention.
  return status === 'won' || status === 'warning_closed' ? 'won' : 'lost';
}

function happeningIn(event: Stripe.Event): Happening | null {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.async_payment_succeeded':
      return ofSession('paid', event.data.object);
    case 'checkout.session.async_payment_failed':
      return ofSession('failed', event.data.object);
    case 'checkout.session.expired':
      return ofSession('expired', event.data.object);
    case 'payment_intent.payment_failed': {
      const { attemptId } = event.data.object.metadata;
      return attemptId ? { kind: 'declined', attemptId } : null;
    }
    case 'charge.refunded': {
      const money = moneyOf(event.data.object, event.data.object.amount_refunded);
      return money && { kind: 'refunded', ...money };
    }
    case 'refund.failed': {
      const refund = event.data.object;
      const money = moneyOf(refund, refund.amount);
      return money && { kind: 'refund_failed', refundId: refund.id, ...money };
    }
    case 'charge.dispute.created':
    case 'charge.dispute.closed': {
      const dispute = event.data.object;
      const money = moneyOf(dispute, dispute.amount);
      const outcome = event.type === 'charge.dispute.created' ? 'open' : outcomeOf(dispute);
      return money && { kind: 'disputed', disputeId: dispute.id, outcome, ...money };
    }
    default:
      return null;
  }
}

/** Null for another kind of event, one from the other mode, or one about a connected account. */
export function fromStripeEvent(event: Stripe.Event, isLive: boolean): GatewayEvent | null {
  const happening = event.livemode === isLive && !event.account && happeningIn(event);
  return happening ? { ...happening, id: event.id, at: new Date(event.created * 1000).toISOString() } : null;
}

const name = z.string().regex(/^\P{C}{1,500}$/u);

/** What the database can hold of an event. */
const storable = z.object({
  id: name,
  at: z.iso.datetime().regex(/^2/),
  attemptId: name.exactOptional(),
  sessionId: name.exactOptional(),
  invoiceId: name.optional(),
  paymentRef: name.exactOptional(),
  refundId: name.exactOptional(),
  disputeId: name.exactOptional(),
  currency: name.exactOptional(),
  amountPence: z.int().min(0).max(MAX_PENCE).exactOptional(),
});

/** As `fromStripeEvent`, for a body that nothing but its signature vouches for. */
export function fromStripeWebhook(body: Stripe.Event, isLive: boolean): GatewayEvent | null {
  try {
    const event = fromStripeEvent(body, isLive);
    if (event) storable.parse(event);
    return event;
  } catch (cause) {
    throw new UnreadableEventError('The event has a missing or malformed field.', { cause });
  }
}
