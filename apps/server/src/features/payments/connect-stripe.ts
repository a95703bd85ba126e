import { randomUUID } from 'node:crypto';
import type { Gateway, StripeKeys } from '@portal/contract';
import { CARD_LIMITS } from '@portal/domain';
import type { Caller } from '../../core/access';
import { audit } from '../../core/audit';
import { HOUR_MS, timestampAfter } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError, messageOf } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { CheckoutRequest } from '../../ports/payments';
import { type Attempt, liveAttempts, updateAttempt } from './attempts';
import { cancelAttempt } from './close-checkout';
import { currentGateway, type PaymentDependencies } from './gateways';
import { WEBHOOK_PATHS } from './webhooks';

export async function describeGateway(
  { deps, local }: PaymentDependencies,
  firmId: string,
): Promise<Gateway> {
  const account = await deps.db
    .selectFrom('stripeAccounts')
    .select(['accountId', 'accountName', 'isLive', 'connectedAt', 'lastWebhookAt'])
    .where('firmId', '=', firmId)
    .where('isCurrent', '=', 1)
    .executeTakeFirst();
  return {
    isLocal: local !== undefined,
    stripe: account ? { ...account, isLive: account.isLive === 1 } : null,
    webhookUrl: deps.url + WEBHOOK_PATHS.stripe,
  };
}

/** A disconnected account keeps its keys only while they are needed to learn how a checkout ended. */
export async function eraseUnneededKeys({ db }: Dependencies): Promise<void> {
  await db
    .updateTable('stripeAccounts')
    .set({ sealedKeys: null })
    .where('isCurrent', '=', 0)
    .where('sealedKeys', 'is not', null)
    .where('id', 'not in', liveAttempts(db).clearSelect().select('gatewayId'))
    .execute();
}

/** Stops new checkouts at the firm's account, unless it is `keptId`. Resolves to those that must now be closed. */
async function retireAccount(tx: Tx, firmId: string, keptId?: string): Promise<Attempt[]> {
  tx.notices.push({ event: { topic: 'firm' }, isForEveryone: true });
  const current = await currentGateway({}, tx.db, firmId);
  if (!current || current.id === keptId) return [];
  await tx.db.updateTable('stripeAccounts').set({ isCurrent: 0 }).where('id', '=', current.id).execute();
  await audit(tx, { action: 'gateway.disconnected', firmId, subjectId: current.id });
  const live = await liveAttempts(tx.db).where('gatewayId', '=', current.id).execute();
  for (const attempt of live) await updateAttempt(tx, attempt, { isCancelWanted: 1 });
  return live;
}

async function windDown(
  payments: PaymentDependencies,
  attempts: readonly Attempt[],
  actorId: string,
): Promise<void> {
  await Promise.all(attempts.map(({ id }) => cancelAttempt(payments, id, actorId)));
  await eraseUnneededKeys(payments.deps);
}

function trialRequest({ clock, url }: Dependencies): CheckoutRequest {
  return {
    attemptId: randomUUID(),
    invoiceId: 'none',
    invoiceNumber: 'TEST',
    payerName: 'A check of the client portal’s keys',
    payeeName: '',
    amountPence: CARD_LIMITS.leastPence,
    expiresAt: timestampAfter(clock.now(), HOUR_MS),
    successUrl: url,
    cancelUrl: url,
  };
}

/** Stripe's test cards are public, so test keys must never meet a real invoice, nor live keys a made-up one. */
function requireRightMode({ local }: PaymentDependencies, isLive: boolean): void {
  if (local && isLive) throw fieldError('secretKey', 'This is a live key. The demo takes only test keys.');
  if (!local && !isLive) {
    throw fieldError(
      'secretKey',
      'This is a test key, with which any client could settle a real invoice without paying. Paste a live key, or try this one in the demo.',
    );
  }
}

/** Tries the key at all that payments need of it. Closing the trial checkout makes Stripe send a webhook, which tries the rest. */
export async function connectStripe(
  payments: PaymentDependencies,
  { firmId, userId }: Caller,
  keys: StripeKeys,
): Promise<void> {
  const { deps } = payments;
  const { stripeProvider, stripeRefusal } = await import('../../ports/stripe');
  const stripe = stripeProvider(keys, deps.clock, payments.stripeUrl ?? deps.settings.stripeUrl);
  requireRightMode(payments, stripe.isLive);

  const [account, trial] = await Promise.all([
    stripe.account(),
    stripe.createSession(trialRequest(deps)),
    stripe.listEvents(deps.clock.now()),
  ]).catch((error: unknown) => {
    const refusal = stripeRefusal(error);
    if (refusal) throw fieldError('secretKey', refusal);
    deps.log.warn(`Stripe could not be asked about new keys: ${messageOf(error)}`);
    throw new ApiError(
      'gateway_unavailable',
      'Stripe did not answer, so nothing has changed. Try again shortly.',
    );
  });

  const stranded = await transact(deps, userId, async (tx) => {
    const identity = { firmId, accountId: account.id, isLive: stripe.isLive ? 1 : 0 } as const;
    // The same account keeps its id, so its open checkouts carry on and its old payments are still recognised.
    const known = await tx.db
      .selectFrom('stripeAccounts')
      .select('id')
      .where((eb) => eb.and(identity))
      .executeTakeFirst();
    const id = known?.id ?? randomUUID();
    const live = await retireAccount(tx, firmId, id);
    const fields = {
      accountName: account.name,
      isCurrent: 1,
      sealedKeys: tx.keys.seal('credentials', id, JSON.stringify(keys)),
      connectedAt: tx.now.toISOString(),
      lastWebhookAt: null,
    } as const;
    await tx.db
      .insertInto('stripeAccounts')
      .values({ id, ...identity, ...fields })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
      .execute();
    await audit(tx, { action: 'gateway.connected', firmId, subjectId: id });
    return live;
  });
  // Nobody has the trial's address, so it may be left to time out.
  await Promise.all([
    stripe.expireSession(trial.sessionId).catch(() => {}),
    windDown(payments, stranded, userId),
  ]);
}

export async function disconnectStripe(
  payments: PaymentDependencies,
  { firmId, userId }: Caller,
): Promise<void> {
  const stranded = await transact(payments.deps, userId, (tx) => retireAccount(tx, firmId));
  await windDown(payments, stranded, userId);
}
