import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../../core/audit';
import { MINUTE_MS, timestampAfter } from '../../core/clock';
import type { Tx } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';
import { type InvoiceRow, setProcessing } from '../invoices';
import { withdrawReview } from './raise-review';

export type Attempt = Row<'paymentAttempts'>;

const LIVE_STATES: readonly Attempt['state'][] = ['creating', 'open', 'confirming'];
/** Stripe's least is 30 minutes. The rest allows for clock drift and a retry. */
const CHECKOUT_LIFE_MS = 35 * MINUTE_MS;

export function isLive({ state }: Attempt): boolean {
  return LIVE_STATES.includes(state);
}

export function liveAttempts(db: Database): SelectQueryBuilder<Schema, 'paymentAttempts', Attempt> {
  return db.selectFrom('paymentAttempts').selectAll().where('state', 'in', LIVE_STATES);
}

export function findAttempt(db: Database, id: string): Promise<Attempt | undefined> {
  return db.selectFrom('paymentAttempts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function latestAttempt(db: Database, invoiceId: string): Promise<Attempt | undefined> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('ordinal', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** An attempt that has ended never comes back to life, so only the latest can be live. */
export async function liveAttempt(db: Database, invoiceId: string): Promise<Attempt | undefined> {
  const latest = await latestAttempt(db, invoiceId);
  return latest && isLive(latest) ? latest : undefined;
}

/** Freezes the balance, and makes the invoice `processing`. */
export async function addAttempt(
  tx: Tx,
  invoice: InvoiceRow,
  details: Pick<Attempt, 'userId' | 'gatewayId' | 'returnTo'>,
): Promise<Attempt> {
  const { id: invoiceId, firmId, entityId } = invoice;
  const attempt: Attempt = {
    ...details,
    id: randomUUID(),
    invoiceId,
    ordinal: ((await latestAttempt(tx.db, invoiceId))?.ordinal ?? 0) + 1,
    firmId,
    entityId,
    state: 'creating',
    amountPence: invoice.balancePence,
    sessionId: null,
    sealedUrl: null,
    wasDeclined: 0,
    isCancelWanted: 0,
    paymentRef: null,
    createdAt: tx.now.toISOString(),
    expiresAt: timestampAfter(tx.now, CHECKOUT_LIFE_MS),
  };
  await tx.db.insertInto('paymentAttempts').values(attempt).execute();
  await setProcessing(tx, invoice, true);
  await audit(tx, { action: 'checkout.started', firmId, subjectId: attempt.id, relatedId: invoiceId });
  return attempt;
}

/** Every change goes through here, so an invoice has a checkout exactly while one of its attempts is live. */
export async function updateAttempt(tx: Tx, attempt: Attempt, changes: Partial<Attempt>): Promise<Attempt> {
  const { id, invoiceId, firmId, entityId } = attempt;
  const updated = { ...attempt, ...changes };
  const hasEnded = isLive(attempt) && !isLive(updated);
  await tx.db
    .updateTable('paymentAttempts')
    .set({ ...changes, ...(hasEnded && { sealedUrl: null }) })
    .where('id', '=', id)
    .execute();
  if (hasEnded) await setProcessing(tx, { id: invoiceId }, false);
  if (hasEnded || changes.paymentRef) await withdrawReview(tx, attempt, 'unconfirmed');
  if (updated.state !== attempt.state) {
    await audit(tx, { action: `checkout.${updated.state}`, firmId, subjectId: id, relatedId: invoiceId });
  }
  tx.notices.push({ event: { topic: 'invoices', entityId }, staffOf: firmId });
  return updated;
}

/** For after a wait, in which a webhook or another request may have moved the attempt on. Null if one has. */
export async function updateIfStill(
  tx: Tx,
  { id, state }: Pick<Attempt, 'id' | 'state'>,
  changes: Partial<Attempt>,
): Promise<Attempt | null> {
  const attempt = await findAttempt(tx.db, id);
  return attempt?.state === state ? updateAttempt(tx, attempt, changes) : null;
}
