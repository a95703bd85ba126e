import { expect, test } from 'vitest';
import { postWebhook } from '../../ports/local-gateway/provider';
import { stripeEvent } from '../../ports/testing/stripe-objects';
import { STRIPE_KEYS } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { addInvoice } from '../invoices/testing/add-invoice';
import { openPayingPortal } from './testing/paying';

async function storedKeyCount({ deps }) {
  const accounts = await deps.db.selectFrom('stripeAccounts').select('sealedKeys').execute();
  return accounts.filter(({ sealedKeys }) => sealedKeys).length;
}

test('pasted keys are checked with Stripe, proved by a webhook, and never shown or stored in the clear', async () => {
  const portal = await openPortal();
  const { admin, gateway } = portal;
  expect(await admin.call('getPaymentOptions')).toEqual({ card: null });
  gateway.holdWebhooks();

  const body = { secretKey: ` ${STRIPE_KEYS.secretKey}\n`, webhookSecret: `${STRIPE_KEYS.webhookSecret} ` };
  expect(await admin.call('connectStripe', { body })).toMatchObject({
    stripe: { accountName: 'Example & Co', isLive: true, lastWebhookAt: null },
    webhookUrl: `${portal.url}/api/webhooks/stripe`,
  });
  await gateway.releaseWebhooks();
  const shown = await admin.call('getGateway');
  expect(shown.stripe.lastWebhookAt).toBe(portal.clock.now().toISOString());
  expect(await admin.call('getPaymentOptions')).toEqual({ card: 'live' });
  expect(JSON.stringify([shown, portal.logged, await dumpTables(portal.deps.db)])).not.toContain('madeUp');
});

test('wrong keys are refused with the cause, and the working ones stay', async () => {
  const { admin, gateway, start, invoice } = await openPayingPortal('stripe');
  const refusal = (changes) => admin.refusal('connectStripe', { body: { ...STRIPE_KEYS, ...changes } });

  expect((await refusal({ secretKey: 'pk_test_abc' })).fields.secretKey).toContain('the publishable key');
  expect((await refusal({ webhookSecret: STRIPE_KEYS.secretKey })).fields.webhookSecret).toContain('whsec_');
  expect((await refusal({ secretKey: 'sk_live_unknown' })).fields).toEqual({
    secretKey: 'Stripe does not recognise this key.',
  });
  gateway.faults.isDown = true;
  expect((await refusal({})).code).toBe('gateway_unavailable');
  gateway.faults.isDown = false;

  await gateway.pay(await start());
  expect((await invoice()).status).toBe('paid');
});

test('Stripe is asked for one card payment in pounds, and a retry makes no second session', async () => {
  const { portal, gateway, issued, start } = await openPayingPortal('stripe');
  gateway.faults.repliesToLose = 1;
  const { attemptId } = gateway.sessionAt(await start()).request;

  const [_trial, form, ...retries] = gateway.stripe.forms;
  expect(retries).toEqual([form]);
  expect(gateway.ledger.contents.sessions.filter(({ status }) => status === 'open')).toHaveLength(1);
  expect(form).toMatchObject({
    mode: 'payment',
    'allowed_payment_method_types[0]': 'card',
    'adaptive_pricing[enabled]': 'false',
    'line_items[0][quantity]': '1',
    'line_items[0][price_data][currency]': 'gbp',
    'line_items[0][price_data][unit_amount]': '15000',
    'line_items[0][price_data][product_data][name]': `Invoice ${issued.number}`,
    'payment_intent_data[metadata][attemptId]': attemptId,
    expires_at: String(portal.clock.now().getTime() / 1000 + 35 * 60),
  });
});

test('events of the other mode, of a connected account or of another kind are answered and ignored', async () => {
  const { gateway, start, invoice } = await openPayingPortal('stripe');
  const held = gateway.holdWebhooks();
  await gateway.pay(await start());
  const send = (changes) => gateway.post(gateway.stripe.sign({ ...stripeEvent(held[0]), ...changes }));

  for (const changes of [{ livemode: false }, { account: 'acct_connected' }, { type: 'customer.created' }]) {
    expect(await send(changes)).toBe(204);
  }
  expect((await invoice()).status).toBe('processing');
  await send({ type: 'checkout.session.async_payment_succeeded' });
  expect((await invoice()).status).toBe('paid');
});

test('a payment to one firm’s account never pays another firm’s invoice', async () => {
  const { portal, gateway } = await openPayingPortal('stripe');
  const entity = await portal.addEntity({ firmId: (await portal.addFirm('Another Firm')).id });
  const { id: invoiceId } = await addInvoice(portal, { entityId: entity.id });
  const money = { paymentRef: 'pi_1', amountPence: 15_000, currency: 'GBP' };
  gateway.holdWebhooks();

  const event = gateway.ledger.record({
    kind: 'paid',
    attemptId: 'unknown',
    sessionId: 'cs_1',
    invoiceId,
    ...money,
  });
  expect(await gateway.deliver(event)).toBe(204);
  expect(await portal.deps.db.selectFrom('invoicePayments').selectAll().execute()).toEqual([]);
});

test('new keys for the same account keep a checkout alive, even if its webhook has the old signature', async () => {
  const { admin, gateway, start, invoice, passMinutes } = await openPayingPortal('stripe');
  const url = await start();
  gateway.stripe.accounts.clear();
  gateway.stripe.accounts.set('rk_live_rolled', 'acct_first');
  await admin.call('connectStripe', { body: { secretKey: 'rk_live_rolled', webhookSecret: 'whsec_rolled' } });

  expect(await start()).toBe(url);
  await gateway.pay(url);
  expect((await invoice()).status).toBe('processing');
  await passMinutes(0.5);
  expect((await invoice()).status).toBe('paid');
});

test('changing to another account closes the old one’s checkouts there, and erases its keys', async () => {
  const { portal, admin, gateway, start, invoice } = await openPayingPortal('stripe');
  const url = await start();
  gateway.stripe.accounts.set('sk_live_other', 'acct_other');
  await admin.call('connectStripe', { body: { secretKey: 'sk_live_other', webhookSecret: 'whsec_other' } });

  expect(gateway.sessionAt(url).status).toBe('expired');
  expect((await invoice()).status).toBe('unpaid');
  expect(await storedKeyCount(portal)).toBe(1);
  expect(await admin.call('getPaymentOptions')).toEqual({ card: 'live' });
});

test('disconnecting during an outage keeps the keys until the last checkout has been heard of', async () => {
  const { portal, admin, gateway, start, invoice } = await openPayingPortal('stripe');
  const url = await start();
  gateway.faults.isDown = true;
  await admin.call('disconnectStripe');
  await portal.catchUp();
  expect(await admin.call('getPaymentOptions')).toEqual({ card: null });
  expect(await storedKeyCount(portal)).toBe(1);

  await gateway.pay(url);
  expect((await invoice()).status).toBe('paid');
  await portal.catchUp();
  expect(await storedKeyCount(portal)).toBe(0);
});

test('with no gateway there is no checkout, and a real portal has no test gateway', async () => {
  const { portal, admin, refusedStart } = await openPayingPortal('stripe');
  await admin.call('disconnectStripe');

  expect((await refusedStart()).message).toContain('pay by bank transfer');
  for (const path of ['/api/webhooks/local', '/demo/checkout/cs_test_1']) {
    expect((await fetch(portal.url + path, { method: 'POST' })).status).toBe(404);
  }
});

test('a practice refuses test keys, so no test card can settle a real invoice', async () => {
  const { admin, gateway } = await openPortal();
  for (const secretKey of ['sk_test_madeUp', 'rk_test_madeUp']) {
    gateway.stripe.accounts.set(secretKey, 'acct_first');
    const { fields } = await admin.refusal('connectStripe', { body: { ...STRIPE_KEYS, secretKey } });
    expect(fields.secretKey).toContain('This is a test key');
  }
  expect(await admin.call('getPaymentOptions')).toEqual({ card: null });
  expect(gateway.stripe.forms).toEqual([]);
});

test('the demo refuses live keys, takes payments through Stripe with test keys, and then goes back to its own gateway', async () => {
  const { portal, admin, gateway, entity, client, start, invoice } = await openPayingPortal('local');
  const { fields } = await admin.refusal('connectStripe', { body: STRIPE_KEYS });
  expect(fields.secretKey).toContain('only test keys');
  expect(gateway.stripe.forms).toEqual([]);

  const localUrl = await start();
  gateway.stripe.accounts.set('sk_test_madeUp', 'acct_first');
  await admin.call('connectStripe', { body: { ...STRIPE_KEYS, secretKey: 'sk_test_madeUp' } });
  await gateway.delivered();
  expect(await start()).toBe(localUrl);
  await client.call('cancelCheckout', { params: { invoiceId: (await invoice()).id } });
  await gateway.delivered();
  expect(await client.call('getPaymentOptions')).toEqual({ card: 'test' });

  const held = gateway.holdWebhooks();
  const stripeUrl = await start();
  expect(stripeUrl).toContain('/c/pay/');
  await gateway.pay(stripeUrl);
  await gateway.deliver(held[0]);
  expect((await invoice()).status, 'one gateway cannot speak for the other').toBe('processing');
  await postWebhook(`${portal.url}/api/webhooks/stripe`, gateway.stripe.sign(stripeEvent(held[0], false)));
  expect((await invoice()).status).toBe('paid');

  await admin.call('disconnectStripe');
  const params = { invoiceId: (await addInvoice(portal, { entityId: entity.id })).id };
  expect((await client.call('startCheckout', { params, body: {} })).url).toContain('/demo/checkout/');
});
