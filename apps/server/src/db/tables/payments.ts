import type { MoneyReviewKind } from '@portal/domain';
import type { Flag, Timestamp } from './columns';

/** One mode, live or test, of one Stripe account that the firm has connected. */
interface StripeAccountsTable {
  id: string;
  firmId: string;
  accountId: string;
  accountName: string | null;
  isLive: Flag;
  /** Only the current one takes new checkouts. */
  isCurrent: Flag;
  /** Null once it is disconnected and its last checkout has ended. */
  sealedKeys: string | null;
  connectedAt: Timestamp;
  lastWebhookAt: Timestamp | null;
}

/** One checkout. The first three states are live, and an invoice has at most one live attempt. */
interface PaymentAttemptsTable {
  id: string;
  invoiceId: string;
  /** Counts up from 1 for each invoice. */
  ordinal: number;
  firmId: string;
  entityId: string;
  /** Null, with an `ordinal` below 1, for one that was known only to the gateway. */
  userId: string | null;
  /** A row of `stripeAccounts`, or `local`. */
  gatewayId: string;
  state: 'creating' | 'open' | 'confirming' | 'succeeded' | 'expired' | 'failed' | 'abandoned';
  amountPence: number;
  sessionId: string | null;
  sealedUrl: string | null;
  returnTo: 'web' | 'app';
  wasDeclined: Flag;
  isCancelWanted: Flag;
  /** Set once, when the gateway says that it took money. */
  paymentRef: string | null;
  createdAt: Timestamp;
  expiresAt: Timestamp;
}

interface GatewayEventsTable {
  gatewayId: string;
  id: string;
  receivedAt: Timestamp;
}

interface MoneyReviewsTable {
  id: string;
  gatewayId: string;
  /** What it is about, so that one matter is raised once. */
  subject: string;
  /** Null while the payment that a refund or dispute names has not been heard of. */
  attemptId: string | null;
  paymentRef: string | null;
  kind: MoneyReviewKind;
  amountPence: number;
  currency: string;
  raisedAt: Timestamp;
  resolvedAt: Timestamp | null;
  version: number;
}

export type PaymentTables = {
  stripeAccounts: StripeAccountsTable;
  paymentAttempts: PaymentAttemptsTable;
  gatewayEvents: GatewayEventsTable;
  moneyReviews: MoneyReviewsTable;
};
