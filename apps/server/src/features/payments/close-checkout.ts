import { ApiError, messageOf } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { SessionStatus } from '../../ports/payments';
import { type Attempt, findAttempt, isLive, liveAttempt, updateAttempt, updateIfStill } from './attempts';
import { type PaymentDependencies, providerOf } from './gateways';

export function beingConfirmed(): ApiError {
  return new ApiError('conflict', 'A card payment for this invoice has been made, and is being confirmed.');
}

/** Asks the gateway how an open attempt stands, after having it expired if `expire`. Never rejects for an outage. */
export async function askGateway(
  payments: PaymentDependencies,
  attempt: Attempt,
  { expire, actorId }: { expire: boolean; actorId: string | null },
): Promise<void> {
  const { deps } = payments;
  const { sessionId } = attempt;
  if (attempt.state !== 'open' || !sessionId) return;

  let status: SessionStatus;
  try {
    const provider = await providerOf(payments, attempt.gatewayId);
    const ask = (): Promise<SessionStatus> => provider.sessionStatus(sessionId);
    // A refusal to expire is the same for "already paid" as for "already expired".
    status = await (expire ? provider.expireSession(sessionId).then(() => 'expired' as const, ask) : ask());
  } catch (error) {
    deps.log.warn(`The gateway could not be asked about checkout ${attempt.id}: ${messageOf(error)}`);
    return;
  }
  if (status === 'open') return;
  const state = status === 'expired' ? 'expired' : 'confirming';
  await transact(deps, actorId, (tx) => updateIfStill(tx, attempt, { state }));
}

/** The wish is stored first, so that the sweep carries it out if the gateway or this process is down. */
export async function cancelAttempt(
  payments: PaymentDependencies,
  attemptId: string,
  actorId: string | null,
): Promise<void> {
  const attempt = await transact(payments.deps, actorId, async (tx) => {
    const found = await findAttempt(tx.db, attemptId);
    // Nobody has been given its address, so the gateway need not agree.
    if (found?.state === 'creating')
      return updateAttempt(tx, found, { state: 'abandoned', isCancelWanted: 1 });
    return found?.state === 'open' ? updateAttempt(tx, found, { isCancelWanted: 1 }) : undefined;
  });
  if (attempt) await askGateway(payments, attempt, { expire: true, actorId });
}

/** Resolves once the invoice's checkout, if it has one, can no longer be paid and has not been. */
export async function closeCheckout(
  payments: PaymentDependencies,
  invoiceId: string,
  actorId: string | null = null,
): Promise<void> {
  const { db } = payments.deps;
  const live = await liveAttempt(db, invoiceId);
  if (!live) return;
  await cancelAttempt(payments, live.id, actorId);

  const attempt = (await findAttempt(db, live.id)) ?? live;
  if (attempt.state === 'confirming') throw beingConfirmed();
  if (attempt.state === 'succeeded')
    throw new ApiError('conflict', 'This invoice has just been paid by card.');
  if (isLive(attempt)) {
    throw new ApiError(
      'gateway_unavailable',
      'The payment service did not answer, so the checkout is still open. It will be closed as soon as it does.',
    );
  }
}
