import { describe, expect, test } from 'vitest';
import { GATEWAY_KINDS, openPayingPortal } from './testing/paying';

const resolution = ({ id, version }, isKept?) => ({ params: { reviewId: id }, body: { version, isKept } });

describe.each(GATEWAY_KINDS)('money from the %s gateway that needs a person', (kind) => {
  test('a wrong amount holds the invoice until staff keep it, once', async () => {
    const { admin, start, claim, invoice, stage, reviews, passMinutes } = await openPayingPortal(kind);
    const url = await start();
    await claim(url, 'paid', { amountPence: 10_000 });
    await claim(url, 'expired');
    await passMinutes(120);
    expect(await invoice()).toMatchObject({ status: 'processing', paidPence: 0 });
    expect(await stage()).toBe('held');
    const [review, ...others] = await reviews();
    expect([review, others]).toMatchObject([
      { kind: 'wrong_amount', amountPence: 10_000, askedPence: 15_000 },
      [],
    ]);

    expect((await admin.refusal('resolveMoneyReview', resolution(review))).fields).toHaveProperty('isKept');
    await admin.call('resolveMoneyReview', resolution(review, true));
    expect((await admin.refusal('resolveMoneyReview', resolution(review, true))).code).toBe('stale');
    expect(await invoice()).toMatchObject({ status: 'unpaid', balancePence: 5_000 });
    expect(await reviews()).toEqual([]);
  });

  test('another currency never counts towards the invoice', async () => {
    const { admin, start, claim, invoice, reviews } = await openPayingPortal(kind);
    await claim(await start(), 'paid', { currency: 'EUR' });
    const [review] = await reviews();
    expect(review).toMatchObject({ kind: 'wrong_amount', currency: 'EUR' });

    expect((await admin.refusal('resolveMoneyReview', resolution(review, true))).status).toBe(400);
    await admin.call('resolveMoneyReview', resolution(review, false));
    expect(await invoice()).toMatchObject({ status: 'unpaid', payments: [] });
  });

  test('a refund that overtakes its payment is kept, and comes up again only when it grows', async () => {
    const { gateway, admin, start, invoice, reviews } = await openPayingPortal(kind);
    const held = gateway.holdWebhooks();
    const money = await gateway.pay(await start());
    const refund = (amountPence) =>
      gateway.deliver(gateway.ledger.record({ kind: 'refunded', ...money, amountPence }));

    await refund(2_000);
    expect(await reviews()).toEqual([]);
    await gateway.deliver(held[0]);
    const [first] = await reviews();
    expect(first).toMatchObject({ kind: 'refund', amountPence: 2_000 });

    await refund(5_000);
    expect((await admin.refusal('resolveMoneyReview', resolution(first))).code).toBe('stale');
    await admin.call('resolveMoneyReview', resolution((await reviews())[0]));
    await refund(2_000);
    expect(await reviews()).toEqual([]);
    await refund(15_000);
    expect(await reviews()).toMatchObject([{ kind: 'refund', amountPence: 15_000 }]);
    expect((await invoice()).status).toBe('paid');
  });

  test('each refund that fails comes up once, also after staff have dealt with the refund', async () => {
    const { gateway, admin, start, invoice, reviews } = await openPayingPortal(kind);
    const money = await gateway.pay(await start());
    gateway.holdWebhooks();
    const tell = (happening) => gateway.deliver(gateway.ledger.record({ ...money, ...happening }));
    const dealWithIt = async () => admin.call('resolveMoneyReview', resolution((await reviews())[0]));

    await tell({ kind: 'refunded', amountPence: 5_000 });
    await dealWithIt();
    await tell({ kind: 'refund_failed', refundId: 're_1', amountPence: 2_000 });
    expect(await reviews()).toMatchObject([{ kind: 'refund_failed', amountPence: 2_000 }]);

    await dealWithIt();
    await tell({ kind: 'refund_failed', refundId: 're_1', amountPence: 2_000 });
    await tell({ kind: 'refund_failed', refundId: 're_2', amountPence: 3_000 });
    expect(await reviews()).toMatchObject([{ kind: 'refund_failed', amountPence: 3_000 }]);
    expect((await invoice()).status).toBe('paid');
  });

  test('a refund that fails is no longer said to be refunded, until it is tried again', async () => {
    const { gateway, start, reviews } = await openPayingPortal(kind);
    const money = await gateway.pay(await start());
    gateway.holdWebhooks();
    async function refundedAfter(happening) {
      await gateway.deliver(gateway.ledger.record({ ...money, ...happening }));
      return (await reviews())
        .filter((review) => review.kind === 'refund')
        .map((review) => review.amountPence);
    }
    const failure = { kind: 'refund_failed', refundId: 're_1', amountPence: 2_000 };

    expect(await refundedAfter({ kind: 'refunded', amountPence: 5_000 })).toEqual([5_000]);
    expect(await refundedAfter(failure)).toEqual([3_000]);
    expect(await refundedAfter(failure)).toEqual([3_000]);
    expect(await refundedAfter({ ...failure, refundId: 're_2', amountPence: 3_000 })).toEqual([]);
    expect(await refundedAfter({ kind: 'refunded', amountPence: 5_000 })).toEqual([5_000]);
  });

  test('a dispute shows its outcome, whatever order the news comes in', async () => {
    const { gateway, admin, start, invoice, reviews } = await openPayingPortal(kind);
    const money = await gateway.pay(await start());
    gateway.holdWebhooks();
    const tell = (disputeId, outcome) =>
      gateway.deliver(gateway.ledger.record({ kind: 'disputed', disputeId, outcome, ...money }));

    await tell('du_1', 'open');
    expect(await reviews()).toMatchObject([{ kind: 'dispute', amountPence: 15_000 }]);
    await tell('du_1', 'lost');
    await tell('du_2', 'won');
    await tell('du_2', 'open');
    const first = await admin.call('listMoneyReviews', { query: { limit: 1 } });
    const second = await admin.call('listMoneyReviews', { query: { limit: 1, cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map((review) => review.kind).sort()).toEqual([
      'dispute_lost',
      'dispute_won',
    ]);
    expect(second.nextCursor).toBeNull();
    expect((await invoice()).status).toBe('paid');
  });

  test('only the excess is to be refunded, and refunding it takes the request away', async () => {
    const { gateway, admin, start, claim, reviews, transfer } = await openPayingPortal(kind);
    const url = await start();
    await admin.call('recordBankTransfer', transfer(4_000));
    const money = await claim(url, 'paid');
    expect(await reviews()).toMatchObject([{ kind: 'paid_twice', amountPence: 4_000 }]);

    gateway.ledger.record({ kind: 'refunded', ...money, amountPence: 4_000 });
    await gateway.delivered();
    expect(await reviews()).toMatchObject([{ kind: 'refund', amountPence: 4_000 }]);
  });

  test('a gateway that falls silent is reported, and its word still counts after staff release the invoice', async () => {
    const { gateway, admin, start, invoice, reviews, passMinutes } = await openPayingPortal(kind);
    gateway.holdWebhooks();
    await gateway.pay(await start());
    gateway.faults.isDown = true;
    await passMinutes(94);
    expect(await reviews()).toEqual([]);
    await passMinutes(1);
    const [review] = await reviews();
    expect(review).toMatchObject({ kind: 'unconfirmed', amountPence: 15_000 });

    await admin.call('resolveMoneyReview', resolution(review));
    expect((await invoice()).status).toBe('unpaid');
    gateway.faults.isDown = false;
    await passMinutes(1);
    expect((await invoice()).status).toBe('paid');
  });

  test('the report of a silent gateway goes by itself when it answers', async () => {
    const { gateway, start, invoice, reviews, passMinutes } = await openPayingPortal(kind);
    await start();
    gateway.faults.isDown = true;
    await passMinutes(95);
    expect(await reviews()).toHaveLength(1);

    gateway.faults.isDown = false;
    await passMinutes(1);
    expect([(await invoice()).status, await reviews()]).toEqual(['unpaid', []]);
  });
});
