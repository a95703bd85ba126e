import type { IncomingHttpHeaders } from 'node:http';

export interface CheckoutRequest {
  /** Also the idempotency key: the same request again gives the same session. */
  attemptId: string;
  invoiceId: string;
  invoiceNumber: string;
  payerName: string;
  payeeName: string;
  amountPence: number;
  expiresAt: string;
  successUrl: string;
  /** Only a link back. The session stays payable until it is expired. */
  cancelUrl: string;
}

/** `complete` means that the form was finished. Only an event says that money moved. */
export type SessionStatus = 'open' | 'complete' | 'expired';

export interface OfSession {
  attemptId: string;
  sessionId: string;
}

/** `amountPence` is in the smallest unit of `currency`, which is an upper-case ISO code. */
export interface OfMoney {
  paymentRef: string;
  amountPence: number;
  currency: string;
}

/** Money on its way back to the client. It names the payment, not the attempt. */
export type Clawback =
  /** The amount is all that has been refunded so far. */
  | ({ kind: 'refunded' } & OfMoney)
  /** The amount is that one refund's. */
  | ({ kind: 'refund_failed'; refundId: string } & OfMoney)
  | ({ kind: 'disputed'; disputeId: string; outcome: 'open' | 'won' | 'lost' } & OfMoney);

export type Happening =
  | ({ kind: 'paid'; invoiceId?: string } & OfSession & OfMoney)
  /** `pending` is a finished form whose method takes time, and `failed` is that method's refusal. */
  | ({ kind: 'pending' | 'failed' | 'expired' } & OfSession)
  /** One card was refused. The session stays open for another. */
  | { kind: 'declined'; attemptId: string }
  | Clawback;

/** Events may be repeated, late, out of order or lost, and two ids may tell of one happening. */
export type GatewayEvent = Happening & { id: string; at: string };

export class BadSignatureError extends Error {}

/** The gateway signed it, but it is not shaped as its kind of event should be. */
export class UnreadableEventError extends Error {}

/** Any call may fail, even after it has taken effect. */
export interface PaymentProvider {
  createSession(request: CheckoutRequest): Promise<{ sessionId: string; url: string }>;
  /** Rejects unless the session was open, without saying whether it was paid or had expired. */
  expireSession(sessionId: string): Promise<void>;
  sessionStatus(sessionId: string): Promise<SessionStatus>;
  /** The gateway's own record of what it has sent, oldest first. */
  listEvents(since: Date): Promise<GatewayEvent[]>;
  /** Null for an event that is of no concern. Throws `BadSignatureError` unless the gateway sent it lately. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): GatewayEvent | null;
}
