import type { MoneyReview, Page } from '@portal/contract';
import { londonDate, pence } from '@portal/domain';
import { type SqlBool, sql } from 'kysely';
import type { Caller } from '../../core/access';
import { audit } from '../../core/audit';
import { fieldError, notFound, requireVersion } from '../../core/errors';
import { invalidCursor } from '../../core/paging';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { creditInvoice } from './apply-event';
import { type Attempt, findAttempt, isLive, updateAttempt } from './attempts';
import { tellStaff } from './raise-review';

export async function listMoneyReviews(
  db: Database,
  firmId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<MoneyReview>> {
  const [, lastAt = '', lastId = ''] = /^([\w:.-]+Z)_([\w-]+)$/.exec(cursor ?? '') ?? [];
  if (cursor && !lastId) throw invalidCursor();
  const rows = await db
    .selectFrom('moneyReviews as review')
    .innerJoin('paymentAttempts as attempt', 'attempt.id', 'review.attemptId')
    .innerJoin('invoices', 'invoices.id', 'attempt.invoiceId')
    .innerJoin('entities', 'entities.id', 'attempt.entityId')
    .select([
      'review.id',
      'review.kind',
      'review.amountPence',
      'review.currency',
      'review.raisedAt',
      'review.version',
    ])
    .select(['attempt.invoiceId', 'invoices.number as invoiceNumber', 'entities.name as entityName'])
    .select('attempt.amountPence as askedPence')
    .select((eb) => eb.fn.coalesce('review.paymentRef', 'attempt.sessionId', 'attempt.id').as('gatewayRef'))
    .where('review.resolvedAt', 'is', null)
    .where('attempt.firmId', '=', firmId)
    .where(sql<SqlBool>`(review."raisedAt", review.id) > (${lastAt}, ${lastId})`)
    .orderBy('review.raisedAt')
    .orderBy('review.id')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows
      .slice(0, limit)
      .map((row) => ({ ...row, amountPence: pence(row.amountPence), askedPence: pence(row.askedPence) })),
    nextCursor: last ? `${last.raisedAt}_${last.id}` : null,
  };
}

async function settleWrongAmount(
  tx: Tx,
  review: Row<'moneyReviews'>,
  attempt: Attempt,
  isKept: boolean | undefined,
): Promise<void> {
  const { paymentRef, amountPence, currency } = review;
  if (isKept === undefined) throw fieldError('isKept', 'Say whether this money was kept or refunded.');
  if (isKept && currency !== 'GBP')
    throw fieldError('isKept', 'Only pounds can count towards an invoice. Refund it.');
  if (isKept && paymentRef) {
    await creditInvoice(
      tx,
      attempt,
      { paymentRef, amountPence, currency },
      { paidOn: londonDate(new Date(review.raisedAt)) },
    );
  } else if (isLive(attempt)) {
    await updateAttempt(tx, attempt, { state: 'failed' });
  }
}

export async function resolveMoneyReview(
  tx: Tx,
  { firmId }: Caller,
  reviewId: string,
  { version, isKept }: { version: number; isKept?: boolean },
): Promise<void> {
  const review = await tx.db
    .selectFrom('moneyReviews')
    .selectAll()
    .where('id', '=', reviewId)
    .executeTakeFirst();
  const attempt = review?.attemptId ? await findAttempt(tx.db, review.attemptId) : undefined;
  if (!review || attempt?.firmId !== firmId) throw notFound();
  // Also when a colleague has resolved it, since they may have chosen otherwise.
  requireVersion(review, version);
  if (review.resolvedAt) return;

  if (review.kind === 'wrong_amount') await settleWrongAmount(tx, review, attempt, isKept);
  if (review.kind === 'unconfirmed' && isLive(attempt) && !attempt.paymentRef) {
    await updateAttempt(tx, attempt, { state: 'abandoned' });
  }
  await tx.db
    .updateTable('moneyReviews')
    .set({ resolvedAt: tx.now.toISOString(), version: version + 1 })
    .where('id', '=', reviewId)
    .execute();
  await audit(tx, {
    action: 'money_review.resolved',
    firmId,
    subjectId: reviewId,
    relatedId: attempt.invoiceId,
  });
  tellStaff(tx, attempt);
}
