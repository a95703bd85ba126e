import { whyNotByCard } from '@portal/domain';
import type { Caller } from '../../core/access';
import { ApiError, messageOf } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { CheckoutRequest } from '../../ports/payments';
import { type InvoiceRow, requireInvoice } from '../invoices';
import { type Attempt, addAttempt, liveAttempt, updateAttempt, updateIfStill } from './attempts';
import { beingConfirmed, closeCheckout } from './close-checkout';
import { currentGateway, type PaymentDependencies, providerOf } from './gateways';
import { returnUrl } from './return-pages';

interface CheckoutWish extends Pick<Attempt, 'invoiceId' | 'returnTo'> {
  /** The portal's address, as the caller knows it. */
  origin: string;
}

type Start =
  | { step: 'continue'; url: string }
  | { step: 'replace' }
  | { step: 'create'; attempt: Attempt; request: CheckoutRequest };

function requirePayable({ status }: InvoiceRow): void {
  if (status === 'paid') throw new ApiError('conflict', 'This invoice has already been paid.');
  if (status === 'void') throw new ApiError('conflict', 'This invoice is void, so there is nothing to pay.');
}

function justChanged(): ApiError {
  return new ApiError('conflict', 'This invoice is being paid or changed just now. Try again in a moment.');
}

async function requestFor(
  tx: Tx,
  invoice: InvoiceRow & { entityName: string },
  attempt: Attempt,
  origin: string,
): Promise<CheckoutRequest> {
  const firm = await tx.db
    .selectFrom('firms')
    .select('name')
    .where('id', '=', invoice.firmId)
    .executeTakeFirstOrThrow();
  return {
    payeeName: firm.name,
    payerName: invoice.entityName,
    attemptId: attempt.id,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    amountPence: attempt.amountPence,
    expiresAt: attempt.expiresAt,
    successUrl: returnUrl(tx.keys, origin, attempt.id, 'done'),
    cancelUrl: returnUrl(tx.keys, origin, attempt.id, 'cancel'),
  };
}

async function rejoin(
  tx: Tx,
  invoice: InvoiceRow,
  live: Attempt,
  { returnTo }: CheckoutWish,
): Promise<Start> {
  if (live.state === 'confirming') throw beingConfirmed();
  if (!live.sealedUrl) throw justChanged();
  const isSpent = live.isCancelWanted || live.expiresAt <= tx.now.toISOString();
  if (isSpent || live.amountPence !== invoice.balancePence) return { step: 'replace' };
  if (live.returnTo !== returnTo) await updateAttempt(tx, live, { returnTo });
  return { step: 'continue', url: tx.keys.unseal(live.id, live.sealedUrl) };
}

function begin(payments: PaymentDependencies, caller: Caller, wish: CheckoutWish): Promise<Start> {
  return transact(payments.deps, caller.userId, async (tx) => {
    const invoice = await requireInvoice(tx.db, caller, wish.invoiceId);
    requirePayable(invoice);
    const live = await liveAttempt(tx.db, invoice.id);
    if (live) return rejoin(tx, invoice, live, wish);

    const gateway = await currentGateway(payments, tx.db, caller.firmId);
    if (!gateway)
      throw new ApiError('conflict', 'Your firm does not take cards. Please pay by bank transfer.');
    const obstacle = whyNotByCard(invoice.balancePence);
    if (obstacle) throw new ApiError('conflict', obstacle);
    const details = { userId: caller.userId, gatewayId: gateway.id, returnTo: wish.returnTo };
    const attempt = await addAttempt(tx, invoice, details);
    return { step: 'create', attempt, request: await requestFor(tx, invoice, attempt, wish.origin) };
  });
}

/** Gives out the session's address only once the attempt is stored as open. */
async function createSession(
  payments: PaymentDependencies,
  attempt: Attempt,
  request: CheckoutRequest,
): Promise<string> {
  const { deps } = payments;
  const change = (changes: Partial<Attempt>): Promise<Attempt | null> =>
    transact(deps, attempt.userId, (tx) => updateIfStill(tx, attempt, changes));
  const provider = providerOf(payments, attempt.gatewayId);

  const { sessionId, url } = await provider
    .then((gateway) => gateway.createSession(request))
    .catch(async (error: unknown) => {
      deps.log.warn(`The gateway did not open checkout ${attempt.id}: ${messageOf(error)}`);
      if (!(await change({ state: 'abandoned' }))) throw justChanged();
      throw new ApiError(
        'gateway_unavailable',
        'The payment service could not open a checkout. No money was taken. Please try again shortly.',
      );
    });
  const sealedUrl = deps.keys.seal('credentials', attempt.id, url);
  if (await change({ state: 'open', sessionId, sealedUrl })) return url;
  // Only tidiness: with its address unknown it cannot be paid, and will time out.
  await (await provider).expireSession(sessionId).catch(() => {});
  throw justChanged();
}

/** Resolves to the address at which to pay the balance. */
export async function startCheckout(
  payments: PaymentDependencies,
  caller: Caller,
  wish: CheckoutWish,
): Promise<string> {
  let start = await begin(payments, caller, wish);
  if (start.step === 'replace') {
    await closeCheckout(payments, wish.invoiceId, caller.userId);
    start = await begin(payments, caller, wish);
  }
  if (start.step === 'replace') throw justChanged();
  return start.step === 'continue' ? start.url : createSession(payments, start.attempt, start.request);
}
