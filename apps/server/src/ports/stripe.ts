import { STRIPE_EVENTS, type StripeKeys } from '@portal/contract';
import Stripe from 'stripe';
import { type Clock, SECOND_MS } from '../core/clock';
import {
  BadSignatureError,
  type CheckoutRequest,
  type PaymentProvider,
  UnreadableEventError,
} from './payments';
import { fromStripeEvent, fromStripeWebhook } from './stripe-events';

export interface StripeProvider extends PaymentProvider {
  isLive: boolean;
  account(): Promise<{ id: string; name: string | null }>;
}

/** The SDK's own 80 seconds would outlast the person who is waiting. */
const TIMEOUT_MS = 6 * SECOND_MS;

function toSeconds(instant: Date | string): number {
  return Math.floor(new Date(instant).getTime() / SECOND_MS);
}

function sessionParams(request: CheckoutRequest): Stripe.Checkout.SessionCreateParams {
  const metadata = { attemptId: request.attemptId, invoiceId: request.invoiceId };
  const name = `Invoice ${request.invoiceNumber}`;
  return {
    mode: 'payment',
    // Apple Pay and Google Pay come with cards.
    allowed_payment_method_types: ['card'],
    adaptive_pricing: { enabled: false },
    line_items: [
      {
        quantity: 1,
        price_data: {
          currency: 'gbp',
          unit_amount: request.amountPence,
          product_data: { name, description: request.payerName },
        },
      },
    ],
    client_reference_id: request.attemptId,
    metadata,
    payment_intent_data: { metadata, description: name },
    expires_at: toSeconds(request.expiresAt),
    success_url: request.successUrl,
    cancel_url: request.cancelUrl,
  };
}

/** What Stripe found wrong with a request, or null if it gave no verdict and may only be out of reach. */
export function stripeRefusal(error: unknown): string | null {
  const { errors } = Stripe;
  // Its own words for these two quote part of the key.
  if (error instanceof errors.StripeAuthenticationError) return 'Stripe does not recognise this key.';
  if (error instanceof errors.StripePermissionError) {
    return 'This key must be allowed to write Checkout Sessions, and to read Events and the account.';
  }
  return error instanceof errors.StripeInvalidRequestError ? `Stripe says: ${error.message}` : null;
}

export function stripeProvider(keys: StripeKeys, clock: Clock, apiUrl: string): StripeProvider {
  const { protocol, hostname, port } = new URL(apiUrl);
  const isPlain = protocol === 'http:';
  const stripe = new Stripe(keys.secretKey, {
    protocol: isPlain ? 'http' : 'https',
    host: hostname,
    port: port || (isPlain ? 80 : 443),
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
  });
  const isLive = /^[sr]k_live_/.test(keys.secretKey);

  return {
    isLive,

    async account() {
      const { id, business_profile, settings } = await stripe.accounts.retrieveCurrent();
      return { id, name: business_profile?.name ?? settings?.dashboard.display_name ?? null };
    },

    async createSession(request) {
      const options = { idempotencyKey: request.attemptId, maxNetworkRetries: 1 };
      const { id, url } = await stripe.checkout.sessions.create(sessionParams(request), options);
      if (!url) throw new Error('Stripe gave no address for the checkout.');
      return { sessionId: id, url };
    },

    async expireSession(sessionId) {
      await stripe.checkout.sessions.expire(sessionId);
    },

    async sessionStatus(sessionId) {
      const { status } = await stripe.checkout.sessions.retrieve(sessionId);
      // A status that is new to us may still be payable.
      return (['complete', 'expired'] as const).find((ended) => ended === status) ?? 'open';
    },

    async listEvents(since) {
      const query = { types: [...STRIPE_EVENTS], created: { gte: toSeconds(since) }, limit: 100 };
      const newestFirst = [];
      for await (const event of stripe.events.list(query)) newestFirst.push(fromStripeEvent(event, isLive));
      return newestFirst.filter((event) => event !== null).reverse();
    },

    readWebhook(body, headers) {
      let event: Stripe.Event;
      try {
        event = stripe.webhooks.constructEvent(
          body,
          String(headers['stripe-signature'] ?? ''),
          keys.webhookSecret,
          undefined,
          undefined,
          clock.now().getTime(),
        );
      } catch (error) {
        // The body is parsed only once its signature holds. A broken header throws errors of several kinds.
        throw error instanceof SyntaxError ? new UnreadableEventError() : new BadSignatureError();
      }
      return fromStripeWebhook(event, isLive);
    },
  };
}
