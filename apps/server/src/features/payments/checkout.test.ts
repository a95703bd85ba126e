import { describe, expect, test } from 'vitest';
import { addInvoice } from '../invoices/testing/add-invoice';
import { GATEWAY_KINDS, openPayingPortal } from './testing/paying';

const UNPAID = { status: 'unpaid', paymentRef: null, paidAt: null, payments: [] };

describe.each(GATEWAY_KINDS)('through the %s gateway', (kind) => {
  test('check 4: £150.00 is processing from Pay until the webhook, and then paid', async () => {
    const { gateway, start, invoice, stage, refusedStart } = await openPayingPortal(kind);
    const url = await start();
    expect(gateway.sessionAt(url).request.amountPence).toBe(15_000);
    gateway.holdWebhooks();
    const { paymentRef } = await gateway.pay(url);

    const back = await fetch(gateway.sessionAt(url).request.successUrl, { redirect: 'manual' });
    expect(back.headers.get('location')).toBe(`/invoices/${(await invoice()).id}/result`);
    expect(await invoice()).toMatchObject({ ...UNPAID, status: 'processing' });
    expect(await stage()).toBe('confirming');
    expect(await refusedStart()).toMatchObject({
      status: 409,
      message: expect.stringContaining('being confirmed'),
    });

    await gateway.releaseWebhooks();
    expect(await invoice()).toMatchObject({
      status: 'paid',
      paymentRef,
      balancePence: 0,
      payments: [{ method: 'card', amountPence: 15_000, reference: paymentRef }],
    });
    expect((await refusedStart()).message).toBe('This invoice has already been paid.');
  });

  test('check 5, field fault 16: three cancels and a timeout leave the invoice exactly as it was', async () => {
    const { gateway, start, cancel, invoice, stage, passMinutes } = await openPayingPortal(kind);
    const before = await invoice();
    const followBackLink = (url) => fetch(gateway.sessionAt(url).request.cancelUrl, { redirect: 'manual' });
    gateway.holdWebhooks();
    for (const leave of [cancel, followBackLink, cancel]) {
      const url = await start();
      await leave(url);
      expect(gateway.sessionAt(url).status).toBe('expired');
      expect(await invoice()).toEqual(before);
      expect(await stage()).toBe('cancelled');
    }

    await start();
    await passMinutes(34);
    expect(await stage()).toBe('open');
    await passMinutes(1);
    expect(await stage()).toBe('expired');
    expect(await invoice()).toEqual(before);
    expect(before).toMatchObject(UNPAID);
  });

  test('checkout charges the balance, and is refused with the reason where it cannot', async () => {
    const { portal, gateway, admin, client, entity, start, transfer } = await openPayingPortal(kind);
    await admin.call('recordBankTransfer', transfer(4_999));
    expect(gateway.sessionAt(await start()).request.amountPence).toBe(10_001);

    for (const [options, reason] of [
      [{ status: 'paid' }, 'already been paid'],
      [{ status: 'void' }, 'is void'],
      [{ totalPence: 29 }, 'at least 30p'],
      [{ totalPence: 100_000_000 }, 'under £1,000,000'],
    ]) {
      const before = await addInvoice(portal, { entityId: entity.id, ...options });
      const params = { invoiceId: before.id };
      const refusal = await client.refusal('startCheckout', { params });
      expect(refusal).toMatchObject({ status: 409, message: expect.stringContaining(reason) });
      expect(await admin.call('getInvoice', { params })).toEqual(before);
    }
    for (const totalPence of [30, 99_999_999]) {
      const { id } = await addInvoice(portal, { entityId: entity.id, totalPence });
      const { url } = await client.call('startCheckout', { params: { invoiceId: id } });
      expect(gateway.sessionAt(url).request.amountPence).toBe(totalPence);
    }
  });

  test('field fault 11: two directors share one checkout, and a second capture is kept for a refund', async () => {
    const { portal, gateway, client, entity, params, start, cancel, claim, invoice, reviews } =
      await openPayingPortal(kind);
    const director = portal.as((await portal.addClient({ entityIds: [entity.id] })).email);
    const earlier = await start();
    await cancel();
    await director.call('getPaymentOptions');

    const taps = await Promise.all(
      [client, director, client, director].map((who) => who.send('startCheckout', { params })),
    );
    const urls = new Set(taps.filter(({ status }) => status !== 409).map(({ body }) => body.url));
    const { url } = await director.call('startCheckout', { params });
    expect([...urls]).toEqual([url]);
    expect(gateway.ledger.contents.sessions.filter(({ status }) => status === 'open')).toHaveLength(1);

    const first = await gateway.pay(url);
    const second = await claim(earlier, 'paid');
    expect(await invoice()).toMatchObject({
      status: 'paid',
      paymentRef: first.paymentRef,
      refundDuePence: 15_000,
    });
    expect(await reviews()).toMatchObject([
      { kind: 'paid_twice', amountPence: 15_000, gatewayRef: second.paymentRef, entityName: 'Alder Ltd' },
    ]);
  });

  test('a declined card leaves the checkout open for another', async () => {
    const { gateway, client, params, start, invoice } = await openPayingPortal(kind);
    const url = await start();
    gateway.ledger.decline(gateway.sessionAt(url));
    await gateway.delivered();
    expect(await client.call('getCheckout', { params })).toMatchObject({
      invoiceStatus: 'processing',
      stage: 'open',
      wasDeclined: true,
    });

    await gateway.pay(await start());
    expect((await invoice()).status).toBe('paid');
  });

  test('once a payment has got there first, nobody can cancel, void or record a transfer', async () => {
    const { gateway, admin, client, params, start, invoice, voiding, transfer } =
      await openPayingPortal(kind);
    gateway.holdWebhooks();
    await gateway.pay(await start());

    const refusals = [
      await client.refusal('cancelCheckout', { params }),
      await admin.refusal('voidInvoice', voiding),
      await admin.refusal('recordBankTransfer', transfer(15_000)),
    ];
    for (const { message } of refusals) expect(message).toContain('is being confirmed');
    expect((await invoice()).status).toBe('processing');
    await gateway.releaseWebhooks();
    expect(await invoice()).toMatchObject({ status: 'paid', paidPence: 15_000 });
  });

  test('a cancel during an outage changes nothing yet, and is carried out afterwards, across a restart', async () => {
    const { portal, gateway, admin, client, params, start, refusedStart, invoice, stage, voiding } =
      await openPayingPortal(kind);
    const url = await start();
    gateway.faults.isDown = true;

    expect(await client.refusal('cancelCheckout', { params })).toMatchObject({ code: 'gateway_unavailable' });
    expect(await admin.refusal('voidInvoice', voiding)).toMatchObject({ code: 'gateway_unavailable' });
    expect(await refusedStart()).toMatchObject({ code: 'gateway_unavailable' });
    await portal.catchUp();
    expect([(await invoice()).status, await stage()]).toEqual(['processing', 'cancelling']);

    await portal.stop();
    gateway.faults.isDown = false;
    await portal.restart();
    expect(gateway.sessionAt(url).status).toBe('expired');
    expect(await invoice()).toMatchObject(UNPAID);
  });

  test('when the gateway is down or its reply is lost, the invoice is unpaid and can be paid afresh', async () => {
    const { gateway, start, refusedStart, invoice } = await openPayingPortal(kind);
    for (const faults of [{ isDown: true }, { isDown: false, repliesToLose: 2 }]) {
      Object.assign(gateway.faults, faults);
      expect(await refusedStart()).toMatchObject({
        status: 503,
        message: expect.stringContaining('No money was taken'),
      });
      expect(await invoice()).toMatchObject(UNPAID);
    }
    gateway.faults.repliesToLose = 0;
    await gateway.pay(await start());
    expect((await invoice()).status).toBe('paid');
  });

  test('an address is never given out for an invoice that was voided while it was being made', async () => {
    const { gateway, admin, refusedStart, invoice, voiding } = await openPayingPortal(kind);
    gateway.faults.beforeReply = () => admin.call('voidInvoice', voiding);

    expect((await refusedStart()).status).toBe(409);
    expect((await invoice()).status).toBe('void');
    expect(gateway.ledger.contents.sessions.filter(({ status }) => status === 'open')).toEqual([]);
  });

  test('Pay after the checkout has timed out makes a new one, which the old one’s expiry leaves alone', async () => {
    const { portal, gateway, start, stage } = await openPayingPortal(kind);
    gateway.holdWebhooks();
    const old = await start();
    portal.clock.advance(36 * 60_000);
    const fresh = await start();
    expect(fresh).not.toBe(old);

    await gateway.releaseWebhooks();
    await fetch(gateway.sessionAt(old).request.cancelUrl, { redirect: 'manual' });
    expect(await stage()).toBe('open');
    expect(await start()).toBe(fresh);
  });
});

test('a phone is led back to the app, and only the back link’s own token cancels', async () => {
  const { gateway, issued, start, stage } = await openPayingPortal('local');
  await start();
  const { successUrl, cancelUrl } = gateway.sessionAt(await start({ returnTo: 'app' })).request;

  for (const url of [successUrl.replace('/done/', '/cancel/'), cancelUrl.slice(0, -1)]) {
    expect((await fetch(url)).status).toBe(404);
  }
  await fetch(cancelUrl, { method: 'HEAD' });
  const page = await (await fetch(successUrl)).text();
  expect(page).toContain(`href="clientportal://invoices/${issued.id}/result"`);
  expect(await stage()).toBe('open');
});

test('the local gateway’s page keeps names as text, and takes nothing once it has closed', async () => {
  const { portal, client, person, gateway } = await openPayingPortal('local');
  const entity = await portal.addEntity({ name: '<b>Łódź & Co</b>', clientIds: [person.id] });
  const params = { invoiceId: (await addInvoice(portal, { entityId: entity.id })).id };
  const { url } = await client.call('startCheckout', { params });
  expect(await (await fetch(url)).text()).toContain('&#60;b&#62;Łódź &#38; Co');

  await client.call('cancelCheckout', { params });
  const reply = await fetch(url, { method: 'POST', body: new URLSearchParams({ card: 'approved' }) });
  expect(await reply.text()).toContain('This checkout has closed');
  expect(gateway.ledger.contents.events.map(({ kind }) => kind)).toEqual(['expired']);
});
