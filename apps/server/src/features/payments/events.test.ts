import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { GATEWAY_KINDS, openPayingPortal } from './testing/paying';

describe.each(GATEWAY_KINDS)('events from the %s gateway', (kind) => {
  test('field fault 10: late bad news of either attempt does not undo a payment', async () => {
    const { portal, gateway, start, cancel, claim, invoice } = await openPayingPortal(kind);
    const first = await start();
    await cancel();
    const second = await start();
    await gateway.pay(second);
    const paid = await invoice();
    portal.clock.advance(60_000);

    for (const url of [first, second]) {
      gateway.ledger.decline(gateway.sessionAt(url));
      for (const news of ['failed', 'expired', 'pending']) await claim(url, news);
    }
    expect(paid.status).toBe('paid');
    expect(await invoice()).toEqual(paid);
  });

  test('field fault 12: money for a cancelled checkout pays the invoice, and closes the newer one', async () => {
    const { gateway, start, cancel, claim, invoice, reviews } = await openPayingPortal(kind);
    const cancelled = await start();
    await cancel();
    expect(gateway.sessionAt(cancelled).status).toBe('expired');
    const newer = await start();

    const { paymentRef } = await claim(cancelled, 'paid');
    expect(await invoice()).toMatchObject({ status: 'paid', paymentRef });
    expect(gateway.sessionAt(newer).status).toBe('expired');
    expect(await reviews()).toEqual([]);
  });

  test('field fault 12: money for a void invoice leaves it void, and staff are told', async () => {
    const { gateway, admin, start, claim, invoice, reviews, voiding } = await openPayingPortal(kind);
    const url = await start();
    await admin.call('voidInvoice', voiding);
    expect(gateway.sessionAt(url).status).toBe('expired');

    await claim(url, 'paid');
    expect(await invoice()).toMatchObject({ status: 'void', paymentRef: null, refundDuePence: 15_000 });
    expect(await reviews()).toMatchObject([{ kind: 'paid_after_void', amountPence: 15_000 }]);
    const { entityId, number } = await invoice();
    expect((await admin.call('listAuditLog', { query: { entityId } })).items).toContainEqual(
      expect.objectContaining({ action: 'money_review.raised', about: `${number} · Alder Ltd` }),
    );
  });

  test('field fault 13: one payment told six times, under two ids, is recorded and receipted once', async () => {
    const { portal, gateway, person, start, invoice, reviews } = await openPayingPortal(kind, { mail: true });
    const held = gateway.holdWebhooks();
    await gateway.pay(await start());
    const [event] = held;

    const repeats = [...Array(5).fill(event), { ...event, id: 'evt_another' }];
    expect(await Promise.all(repeats.map(gateway.deliver))).toEqual(Array(6).fill(204));
    await portal.catchUp();
    expect((await invoice()).payments).toHaveLength(1);
    expect((await portal.nextMail(person.email)).subject).toContain('Receipt for £150.00');
    await portal.catchUp();
    expect(portal.mailbox.unread).toMatchObject([{ subject: 'Payment from Alder Ltd: invoice INV-0001' }]);
    expect(await reviews()).toEqual([]);
  });

  test('field fault 14: a webhook that outruns the reply which made its session still pays', async () => {
    const { gateway, refusedStart, invoice } = await openPayingPortal(kind);
    gateway.faults.beforeReply = ({ id }) => gateway.pay(id);

    expect((await refusedStart()).status).toBe(409);
    expect(await invoice()).toMatchObject({ status: 'paid', paidPence: 15_000 });
  });

  test('lost webhooks are recovered from the gateway’s own list, however far down it they are', async () => {
    const { gateway, start, invoice, reviews, passMinutes } = await openPayingPortal(kind);
    gateway.holdWebhooks();
    const money = await gateway.pay(await start());
    for (let count = 0; count < 120; count++)
      gateway.ledger.record({ kind: 'declined', attemptId: 'not-ours' });

    await passMinutes(0.5);
    expect(await invoice()).toMatchObject({ status: 'paid', paymentRef: money.paymentRef });

    gateway.ledger.record({ kind: 'refunded', ...money });
    await passMinutes(60);
    expect(await reviews()).toMatchObject([{ kind: 'refund' }]);
  });

  test('a payment that a restored backup has never heard of is found at start, and closes the newer checkout', async () => {
    const { portal, gateway, start, invoice } = await openPayingPortal(kind);
    gateway.holdWebhooks();
    const forgotten = await start();
    await portal.deps.db.deleteFrom('paymentAttempts').execute();
    const newer = await start();
    const { paymentRef } = await gateway.pay(forgotten);

    await portal.restart();
    await gateway.releaseWebhooks();
    expect(await invoice()).toMatchObject({ status: 'paid', paymentRef, paidPence: 15_000 });
    expect(gateway.sessionAt(newer).status).toBe('expired');
  });

  test('a method that takes time is never timed out, and its failure frees the invoice', async () => {
    const { gateway, start, claim, invoice, stage, passMinutes } = await openPayingPortal(kind);
    const url = await start();
    gateway.sessionAt(url).status = 'complete';
    await claim(url, 'pending');
    await passMinutes(3 * 24 * 60);
    expect([(await invoice()).status, await stage()]).toEqual(['processing', 'confirming']);

    await claim(url, 'failed');
    await claim(url, 'pending');
    expect([(await invoice()).status, await stage()]).toEqual(['unpaid', 'failed']);
  });

  test('a webhook that is unsigned, altered, old or about another session changes nothing', async () => {
    const { portal, gateway, start, invoice } = await openPayingPortal(kind);
    const held = gateway.holdWebhooks();
    await gateway.pay(await start());
    const [event] = held;
    const signed = gateway.sign(event);

    expect(await gateway.post({ ...signed, headers: {} })).toBe(400);
    expect(await gateway.post({ ...signed, body: '' })).toBe(400);
    expect(await gateway.post({ ...signed, body: signed.body.replace('15000', '15001') })).toBe(400);
    expect(await gateway.deliver({ ...event, id: 'evt_1', sessionId: 'cs_other' })).toBe(204);
    expect(
      await gateway.deliver({ ...event, id: 'evt_2', attemptId: 'not-ours', invoiceId: 'not-ours' }),
    ).toBe(204);
    portal.clock.advance(301_000);
    expect(await gateway.post(signed)).toBe(400);
    expect(await invoice()).toMatchObject({ status: 'processing', payments: [] });
  });

  test('a webhook that cannot be stored is answered 500, and counts when it is sent again', async () => {
    const { portal, gateway, start, invoice } = await openPayingPortal(kind);
    const held = gateway.holdWebhooks();
    await gateway.pay(await start());

    await sql`alter table "invoicePayments" rename to broken`.execute(portal.deps.db);
    expect(await gateway.deliver(held[0])).toBe(500);
    await sql`alter table broken rename to "invoicePayments"`.execute(portal.deps.db);
    expect((await invoice()).status).toBe('processing');

    expect(await gateway.deliver(held[0])).toBe(204);
    expect((await invoice()).status).toBe('paid');
  });
});
