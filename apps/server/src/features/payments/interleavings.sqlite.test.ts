import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDependencies } from '../../core/dependencies';
import { readSettings } from '../../core/settings';
import { DEFAULT_NOW } from '../../testing';
import { testClock } from '../../testing/clock';
import { factories } from '../../testing/factories';
import { temporaryFolder } from '../../testing/vitest';
import { addInvoice } from '../invoices/testing/add-invoice';
import { simulate } from './testing/simulation';

const WEIGHTS = {
  tapPay: 9,
  tapCancel: 4,
  cardApproved: 4,
  cardDeclined: 1,
  checkoutTimesOut: 2,
  minutePasses: 1,
  voidInvoice: 1,
  transferPart: 2,
  transferAll: 1,
  webhook: 7,
  sweep: 2,
  outageStartsOrEnds: 1,
  gatewayCheats: 1,
  waitEnds: 7,
  waitFails: 2,
  serverCrashes: 1,
};

const step = fc.record({
  move: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move))),
  choice: fc.nat(11),
  waits: fc.constantFrom(9, 9, 9, 0, 1, 2),
});

/** A database with no server around it, so that nothing runs but what the test starts. */
async function openStage() {
  const clock = testClock(DEFAULT_NOW);
  const logged = [];
  const settings = readSettings({ data: `${await temporaryFolder()}/data` }, {});
  const stderr = { write: (text) => logged.push(text) };
  const deps = await openDependencies(settings, { kind: 'practice', clock, stderr });
  onTestFinished(() => deps.db.destroy());
  await sql`pragma synchronous = off`.execute(deps.db);
  const make = factories(() => deps);
  const { id: firmId } = await make.addFirm('Example & Co');
  const [client, staff] = [await make.addClient(), await make.addStaff()];
  const asCaller = ({ id, role }) => ({ sessionId: '', userId: id, firmId, role });
  return {
    deps,
    clock,
    logged,
    entityId: client.personalEntityId,
    client: asCaller(client),
    staff: asCaller(staff),
  };
}

async function books(db, invoiceId) {
  const { rows } = await sql`
    select status, "paymentRef", "paidAt", "paidPence", "refundDuePence", "hasCheckout",
      (select count(*) from "paymentAttempts"
        where "invoiceId" = invoices.id and +state in ('creating', 'open', 'confirming')) as "liveCount",
      (select group_concat(reference || ' ' || "amountPence") from "invoicePayments"
        where "invoiceId" = invoices.id and method = 'card') as cards
    from invoices where id = ${invoiceId}`.execute(db);
  return { ...rows[0], cards: rows[0].cards?.split(',').sort() ?? [] };
}

function openReviews(db, invoiceId) {
  return db
    .selectFrom('paymentAttempts')
    .innerJoin('moneyReviews', 'attemptId', 'paymentAttempts.id')
    .select(['kind', 'moneyReviews.amountPence'])
    .where('invoiceId', '=', invoiceId)
    .where('resolvedAt', 'is', null)
    .execute();
}

test('in 1,000 interleavings every penny is recorded once, one checkout is live at most, and paid stays paid', async () => {
  const stage = await openStage();
  const { db } = stage.deps;
  const endings = { unpaid: 0, paid: 0, void: 0, paid_twice: 0, paid_after_void: 0, foundBySweep: 0 };

  async function play(steps) {
    // A run that failed may have left one behind, which would confuse the runs that shrink it.
    await sql`update "paymentAttempts" set state = 'abandoned' where state in ('creating', 'open', 'confirming')`.execute(
      db,
    );
    const { id: invoiceId } = await addInvoice(stage, { entityId: stage.entityId });
    const { moves, truth, payable, taken, calmDown } = simulate({ ...stage, invoiceId });
    const takenCards = () => taken().map(({ paymentRef, amountPence }) => `${paymentRef} ${amountPence}`);
    let last = await books(db, invoiceId);

    async function check() {
      const now = await books(db, invoiceId);
      expect(Math.max(payable().length, now.liveCount), 'live checkouts').toBeLessThanOrEqual(1);
      expect(now.liveCount, 'a payable checkout is known to be live').toBeGreaterThanOrEqual(
        payable().length,
      );
      expect(
        takenCards()
          .filter((card) => now.cards.includes(card))
          .sort(),
        'payments',
      ).toEqual(now.cards);
      if (last.status === 'paid' || last.status === 'void') {
        expect([now.status, now.paymentRef, now.paidAt]).toEqual([last.status, last.paymentRef, last.paidAt]);
      } else if (now.status !== 'paid' && now.status !== 'void') {
        expect([now.status, now.paymentRef]).toEqual([now.liveCount ? 'processing' : 'unpaid', null]);
      }
      last = now;
    }

    for (const { move, ...how } of steps) {
      await moves[move](how);
      await check();
    }
    const heardOf = last.cards.length;
    await calmDown();
    await check();

    const sum = (items) => items.reduce((total, { amountPence }) => total + amountPence, 0);
    const reviews = await openReviews(db, invoiceId);
    expect(last.cards, 'every penny that the gateway took').toEqual(takenCards().sort());
    expect(last).toMatchObject({
      liveCount: 0,
      hasCheckout: 0,
      paidPence: sum(taken()) + truth.transferredPence,
    });
    expect(last.status === 'paid').toBe(last.status !== 'void' && last.paidPence >= 15_000);
    expect(sum(reviews), 'staff are told of every penny too many').toBe(last.refundDuePence);
    if (!truth.hasGatewayCheated) expect(last.refundDuePence, 'paid too much').toBe(0);

    for (const ending of [last.status, ...reviews.map(({ kind }) => kind)]) endings[ending] += 1;
    if (last.cards.length > heardOf) endings.foundBySweep += 1;
  }

  const steps = fc.array(step, { maxLength: 36, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 2027, numRuns: 1000, unbiased: true });

  expect(stage.logged.filter((line) => line.includes(' failed: '))).toEqual([]);
  for (const [ending, count] of Object.entries(endings)) expect(count, ending).toBeGreaterThan(10);
}, 300_000);
