import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, timestampAfter } from '../../core/clock';
import { messageOf } from '../../core/errors';
import { transact } from '../../core/transaction';
import type { Sweep } from '../../http/feature';
import { receiveEvent } from './apply-event';
import { type Attempt, findAttempt, isLive, liveAttempts, updateIfStill } from './attempts';
import { askGateway } from './close-checkout';
import { eraseUnneededKeys } from './connect-stripe';
import { gatewayIds, type PaymentDependencies, providerOf } from './gateways';
import { raiseReview } from './raise-review';

/** Longer than a request to make a session can take, so whatever was making it has died. */
const CREATING_MS = MINUTE_MS;
/** How long a webhook is given before the gateway is asked. */
const WEBHOOK_GRACE_MS = 20 * SECOND_MS;
/** How long after a checkout's expiry the gateway's silence becomes a matter for staff. */
const SILENCE_MS = HOUR_MS;
/** Allows for the gateway's clock, and for an event that it lists late. */
const OVERLAP_MS = 10 * MINUTE_MS;
/** As far back as Stripe lists events. */
const EVENT_MEMORY_MS = 30 * DAY_MS;

/** Ends abandoned checkouts, carries out cancels that failed, and fetches the events of lost webhooks. */
export function checkoutSweep(payments: PaymentDependencies): Sweep {
  const { deps } = payments;
  /** When each gateway's events were last read in full. After a start, they are read from the beginning. */
  const readAt = new Map<string, string>();
  const ago = (durationMs: number): string => timestampAfter(deps.clock.now(), -durationMs);

  async function endIfDue(attempt: Attempt): Promise<void> {
    if (attempt.state === 'creating' && attempt.createdAt <= ago(CREATING_MS)) {
      await transact(deps, null, (tx) => updateIfStill(tx, attempt, { state: 'abandoned' }));
    } else if (attempt.isCancelWanted || attempt.expiresAt <= ago(0)) {
      await askGateway(payments, attempt, { expire: true, actorId: null });
    }
  }

  /** Each time while a checkout waits, and otherwise hourly, for refunds and disputes. */
  async function readEvents(gatewayId: string, waiting: readonly Attempt[]): Promise<void> {
    const lastReadAt = readAt.get(gatewayId) ?? ago(EVENT_MEMORY_MS);
    const isAwaited = waiting.some(({ createdAt }) => createdAt <= ago(WEBHOOK_GRACE_MS));
    if (!isAwaited && lastReadAt > ago(HOUR_MS)) return;

    const startedAt = ago(0);
    const sinceMs = Math.min(...[lastReadAt, ...waiting.map(({ createdAt }) => createdAt)].map(Date.parse));
    const events = await providerOf(payments, gatewayId)
      .then((provider) => provider.listEvents(new Date(sinceMs - OVERLAP_MS)))
      .catch((error: unknown) =>
        deps.log.warn(`The gateway’s events could not be read: ${messageOf(error)}`),
      );
    if (!events) return;

    let isComplete = true;
    for (const event of events) {
      await receiveEvent(payments, gatewayId, event).catch((error: unknown) => {
        isComplete = false;
        deps.log.error(`Applying gateway event ${event.id}`, error);
      });
    }
    if (isComplete) readAt.set(gatewayId, startedAt);
  }

  function reportSilence({ id }: Attempt): Promise<void> {
    return transact(deps, null, async (tx) => {
      const attempt = await findAttempt(tx.db, id);
      if (!attempt || !isLive(attempt) || attempt.paymentRef) return;
      const money = { paymentRef: null, amountPence: attempt.amountPence, currency: 'GBP' };
      await raiseReview(tx, attempt, 'unconfirmed', { kind: 'unconfirmed', ...money });
    });
  }

  async function run(): Promise<void> {
    const waiting = await liveAttempts(deps.db).where('paymentRef', 'is', null).execute();
    await Promise.all(waiting.map(endIfDue));
    for (const id of await gatewayIds(payments)) {
      await readEvents(
        id,
        waiting.filter(({ gatewayId }) => gatewayId === id),
      );
    }
    for (const attempt of waiting) if (attempt.expiresAt <= ago(SILENCE_MS)) await reportSilence(attempt);
    await eraseUnneededKeys(deps);
  }

  return { name: 'Sweeping checkouts', everyMs: 30 * SECOND_MS, run };
}
