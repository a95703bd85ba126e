import { randomUUID } from 'node:crypto';
import { audit } from '../../core/audit';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import type { Clawback } from '../../ports/payments';

type Attempt = Row<'paymentAttempts'>;
type Review = Row<'moneyReviews'>;
type Matter = Pick<Review, 'kind' | 'paymentRef' | 'amountPence' | 'currency'>;

/** The subjects that an attempt can have one review for. */
const SUBJECTS = {
  /** Paid twice, or after a void. */
  excess: ({ id }: Attempt): string => `excess ${id}`,
  wrongAmount: ({ id }: Attempt): string => `amount ${id}`,
  unconfirmed: ({ id }: Attempt): string => `unconfirmed ${id}`,
};

export function tellStaff(tx: Tx, { firmId, entityId }: Attempt): void {
  tx.notices.push({ event: { topic: 'invoices', entityId }, staffOf: firmId, isStaffOnly: true });
}

async function announce(tx: Tx, attempt: Attempt, reviewId: string): Promise<void> {
  await audit(tx, {
    action: 'money_review.raised',
    firmId: attempt.firmId,
    subjectId: reviewId,
    relatedId: attempt.invoiceId,
  });
  tellStaff(tx, attempt);
}

function findReview(
  tx: Tx,
  { gatewayId, subject }: Pick<Review, 'gatewayId' | 'subject'>,
): Promise<Review | undefined> {
  return tx.db
    .selectFrom('moneyReviews')
    .selectAll()
    .where('subject', '=', subject)
    .where('gatewayId', '=', gatewayId)
    .executeTakeFirst();
}

/** Raises a matter, unless it is known and `isNews` says that nothing has changed. Resolves to whether it did. */
async function raise(
  tx: Tx,
  about: { gatewayId: string; subject: string; attempt: Attempt | undefined },
  matter: Matter,
  isNews: (known: Review) => boolean,
): Promise<boolean> {
  const { gatewayId, subject, attempt } = about;
  const known = await findReview(tx, about);
  if (known && !isNews(known)) return false;

  const id = known?.id ?? randomUUID();
  const fields = {
    ...matter,
    raisedAt: tx.now.toISOString(),
    resolvedAt: null,
    version: (known?.version ?? 0) + 1,
  };
  await tx.db
    .insertInto('moneyReviews')
    .values({ ...fields, id, gatewayId, subject, attemptId: attempt?.id ?? null })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute();
  if (attempt) await announce(tx, attempt, id);
  return true;
}

export async function raiseReview(
  tx: Tx,
  attempt: Attempt,
  subject: keyof typeof SUBJECTS,
  matter: Matter,
): Promise<void> {
  const about = { gatewayId: attempt.gatewayId, subject: SUBJECTS[subject](attempt), attempt };
  await raise(tx, about, matter, () => false);
}

/** Takes back a review that later news has answered. */
export async function withdrawReview(
  tx: Tx,
  attempt: Attempt,
  subject: keyof typeof SUBJECTS,
  upToPence = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await tx.db
    .updateTable('moneyReviews')
    .set({ resolvedAt: tx.now.toISOString() })
    .where('subject', '=', SUBJECTS[subject](attempt))
    .where('resolvedAt', 'is', null)
    .where('amountPence', '<=', upToPence)
    .execute();
}

/** Takes a failed refund out of what was said to be refunded, so that nobody records it, and a second try is news. */
async function lowerRefunded(
  tx: Tx,
  about: Pick<Review, 'gatewayId' | 'subject'>,
  failedPence: number,
): Promise<void> {
  const known = await findReview(tx, about);
  if (!known) return;
  const amountPence = Math.max(0, known.amountPence - failedPence);
  const resolvedAt = known.resolvedAt ?? (amountPence === 0 ? tx.now.toISOString() : null);
  await tx.db
    .updateTable('moneyReviews')
    .set({ amountPence, resolvedAt, version: known.version + 1 })
    .where('id', '=', known.id)
    .execute();
}

/** A refund or dispute. One that overtakes its payment is kept out of sight until `adoptEarlyReviews`. */
export async function raiseClawback(tx: Tx, gatewayId: string, event: Clawback): Promise<void> {
  const { paymentRef, amountPence, currency } = event;
  const money = { paymentRef, amountPence, currency };
  const attempt = await tx.db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('paymentRef', '=', paymentRef)
    .where('gatewayId', '=', gatewayId)
    .executeTakeFirst();

  const refunded = { gatewayId, subject: `refund ${paymentRef}`, attempt };
  if (event.kind === 'refunded') {
    await raise(tx, refunded, { kind: 'refund', ...money }, (known) => amountPence > known.amountPence);
    // Or a colleague might refund the other payment too.
    if (attempt) await withdrawReview(tx, attempt, 'excess', amountPence);
  } else if (event.kind === 'refund_failed') {
    const about = { gatewayId, subject: `failed refund ${event.refundId}`, attempt };
    const isNew = await raise(tx, about, { kind: 'refund_failed', ...money }, () => false);
    if (isNew) await lowerRefunded(tx, refunded, amountPence);
  } else {
    const kind = ({ open: 'dispute', won: 'dispute_won', lost: 'dispute_lost' } as const)[event.outcome];
    const about = { gatewayId, subject: `dispute ${event.disputeId}`, attempt };
    await raise(tx, about, { kind, ...money }, (known) => kind !== 'dispute' && kind !== known.kind);
  }
}

export async function adoptEarlyReviews(tx: Tx, attempt: Attempt, paymentRef: string): Promise<void> {
  const adopted = await tx.db
    .updateTable('moneyReviews')
    .set({ attemptId: attempt.id })
    .where('paymentRef', '=', paymentRef)
    .where('gatewayId', '=', attempt.gatewayId)
    .where('attemptId', 'is', null)
    .returning(['id', 'kind', 'amountPence'])
    .execute();
  for (const { id, kind, amountPence } of adopted) {
    await announce(tx, attempt, id);
    if (kind === 'refund') await withdrawReview(tx, attempt, 'excess', amountPence);
  }
}
