import { INVOICE_STATUSES, MONEY_REVIEW_KINDS } from '@portal/domain';
import { z } from 'zod';
import { id, page, pageQuery, timestamp, version } from './fields';
import { invoiceParams, storedPence } from './invoices';
import { ADMIN, EVERYONE, type Route, STAFF } from './route';

/** The events that Stripe must send to the webhook address. */
export const STRIPE_EVENTS = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'payment_intent.payment_failed',
  'charge.refunded',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.closed',
] as const;

export function checkoutResultPath(invoiceId: string): string {
  return `/invoices/${invoiceId}/result`;
}

const SECRET_KEY_HINT = 'Paste the secret key, which starts with sk_ or rk_.';
const WEBHOOK_SECRET_HINT = 'Paste the signing secret, which starts with whsec_.';

export const stripeKeys = z.object({
  secretKey: z
    .string(SECRET_KEY_HINT)
    .trim()
    .refine((key) => !key.startsWith('pk_'), {
      error: `That is the publishable key. ${SECRET_KEY_HINT}`,
      abort: true,
    })
    .regex(/^[sr]k_(live|test)_\w{1,247}$/, SECRET_KEY_HINT),
  webhookSecret: z
    .string(WEBHOOK_SECRET_HINT)
    .trim()
    .regex(/^whsec_[\w+/=]{1,249}$/, WEBHOOK_SECRET_HINT),
});
export type StripeKeys = z.infer<typeof stripeKeys>;

const gateway = z.object({
  isLocal: z.boolean().describe('True in the demo, which has a test gateway and takes only test keys'),
  stripe: z
    .object({
      accountId: z.string(),
      accountName: z.string().nullable(),
      isLive: z.boolean(),
      connectedAt: timestamp,
      lastWebhookAt: timestamp.nullable().describe('Null until a webhook has proved the signing secret'),
    })
    .nullable(),
  webhookUrl: z.string(),
});
export type Gateway = z.infer<typeof gateway>;

const checkout = z.object({
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  entityId: z.string(),
  entityName: z.string(),
  invoiceStatus: z.enum(INVOICE_STATUSES),
  stage: z
    .enum(['none', 'open', 'cancelling', 'confirming', 'held', 'succeeded', 'cancelled', 'expired', 'failed'])
    .describe('Of the latest checkout. `held` took the wrong amount, and waits for staff'),
  amountPence: storedPence.nullable(),
  wasDeclined: z.boolean().describe('A card was refused. While the checkout is open, another may be tried'),
});
export type Checkout = z.infer<typeof checkout>;

const moneyReview = z.object({
  id: z.string(),
  kind: z.enum(MONEY_REVIEW_KINDS),
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  entityName: z.string(),
  amountPence: storedPence.describe('The amount in question, in the smallest unit of `currency`'),
  currency: z.string(),
  askedPence: storedPence.describe('What the checkout asked for'),
  gatewayRef: z.string().describe('What to search for at the gateway'),
  raisedAt: timestamp,
  version: z.number().int(),
});
export type MoneyReview = z.infer<typeof moneyReview>;

const params = invoiceParams;

export const paymentRoutes = {
  getPaymentOptions: {
    method: 'GET',
    path: '/api/payment-options',
    summary: 'Whether the firm takes cards and wallets',
    roles: EVERYONE,
    output: z.object({ card: z.enum(['live', 'test']).nullable().describe('No money moves under `test`') }),
    shows: ['firm'],
  },
  startCheckout: {
    method: 'POST',
    path: '/api/invoices/{invoiceId}/checkout',
    summary: 'Start paying the balance by card or wallet. While a checkout is open, gives the same address',
    roles: ['client'],
    params,
    body: z.object({
      returnTo: z.enum(['web', 'app']).default('web').describe('Where checkout leads afterwards'),
    }),
    output: z.object({ url: z.string() }),
    errors: ['conflict', 'gateway_unavailable'],
    changes: ['invoices'],
    offline: 'blocked',
  },
  getCheckout: {
    method: 'GET',
    path: '/api/invoices/{invoiceId}/checkout',
    summary: 'How the latest checkout stands',
    roles: EVERYONE,
    params,
    output: checkout,
    shows: ['invoices'],
  },
  cancelCheckout: {
    method: 'DELETE',
    path: '/api/invoices/{invoiceId}/checkout',
    summary: 'Close the checkout at the gateway. Refused if a payment got there first',
    roles: EVERYONE,
    params,
    errors: ['conflict', 'gateway_unavailable'],
    changes: ['invoices'],
    offline: 'blocked',
  },
  getGateway: {
    method: 'GET',
    path: '/api/gateway',
    summary: 'The firm’s connection to Stripe. Keys are never given back',
    roles: ADMIN,
    output: gateway,
    shows: ['firm'],
  },
  connectStripe: {
    method: 'PUT',
    path: '/api/gateway',
    summary: 'Check keys with Stripe, and use them from now on. A practice takes only live keys',
    roles: ADMIN,
    body: stripeKeys,
    output: gateway,
    errors: ['gateway_unavailable'],
    changes: ['firm', 'invoices'],
    offline: 'blocked',
  },
  disconnectStripe: {
    method: 'DELETE',
    path: '/api/gateway',
    summary: 'Stop taking cards. Open checkouts are closed, and then the keys are erased',
    roles: ADMIN,
    changes: ['firm', 'invoices'],
    offline: 'blocked',
  },
  listMoneyReviews: {
    method: 'GET',
    path: '/api/money-reviews',
    summary: 'Card payments that need a person, oldest first',
    roles: STAFF,
    query: z.object(pageQuery),
    output: page(moneyReview),
    shows: ['invoices'],
  },
  resolveMoneyReview: {
    method: 'POST',
    path: '/api/money-reviews/{reviewId}/resolution',
    summary: 'Say that one has been dealt with',
    roles: STAFF,
    params: z.object({ reviewId: id }),
    body: z.object({
      version,
      isKept: z
        .boolean()
        .optional()
        .describe('Needed for `wrong_amount`: true counts the money towards the invoice, false if refunded'),
    }),
    errors: ['stale'],
    changes: ['invoices'],
    offline: 'blocked',
  },
} as const satisfies Record<string, Route>;
