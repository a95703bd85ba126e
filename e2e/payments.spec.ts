import { STRIPE_KEYS } from '@portal/server/testing';
import { setFirmDetails } from '../apps/server/src/features/firm/testing/firm-details';
import { addInvoice } from '../apps/server/src/features/invoices/testing/add-invoice';
import { appIsKept } from './device';
import { ADMIN_EMAIL, button, expect, fill, heading, link, PHONE, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

async function owingClient(portal) {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ entityIds: [company.id] });
  const { id: invoiceId } = await addInvoice(portal, { entityId: company.id });
  return {
    email: client.email,
    path: `/invoices/${invoiceId}`,
    params: { invoiceId },
    onServer: () => portal.as(ADMIN_EMAIL).call('getInvoice', { params: { invoiceId } }),
  };
}

test.describe('through the local gateway', () => {
  test.use({ portalOptions: { gateway: 'local' }, viewport: PHONE, serviceWorkers: 'allow' });

  test('check 4: £150.00 paid with a test card shows processing, then paid after the webhook', async ({
    page,
    portal,
  }) => {
    const { email, path, onServer } = await owingClient(portal);
    await signIn(page, email, { path });
    await expect(text(page, 'You are paying for Alder Ltd.')).toBeVisible();
    await lookEveryWay(page, 'pay');
    await appIsKept(page);
    portal.gateway.holdWebhooks();
    await button(page, 'Pay £150.00').click();

    await page.getByLabel('Is declined').check();
    await button(page, 'Pay £150.00').click();
    await expect(page.getByRole('alert')).toHaveText('That card was declined. Try another.');
    await lookEveryWay(page, 'test-checkout');
    await page.getByLabel('4242 4242 4242 4242').check();
    await button(page, 'Pay £150.00').click();

    await expect(heading(page, 'Processing your payment')).toBeVisible();
    expect(await onServer()).toMatchObject({ status: 'processing', paymentRef: null });
    await portal.gateway.releaseWebhooks();
    await expect(heading(page, 'Paid')).toBeVisible();
    await lookEveryWay(page, 'payment-result');

    await button(page, 'View invoice').click();
    await expect(text(page, /^Settled on/)).toBeVisible();
    await expect(button(page, /^Pay £/)).toHaveCount(0);
    expect(await onServer()).toMatchObject({ status: 'paid', paymentRef: expect.stringMatching(/^pi_/) });
  });

  test('check 5: a cancelled checkout leaves the invoice unpaid, with no paymentRef', async ({
    page,
    portal,
    context,
  }) => {
    const { email, path, onServer } = await owingClient(portal);
    await signIn(page, email, { path });
    await button(page, 'Pay £150.00').click();
    await link(page, 'Cancel and go back').click();
    await expect(heading(page, 'Payment cancelled')).toBeVisible();
    expect(await onServer()).toMatchObject({ status: 'unpaid', paymentRef: null });

    // The browser's own Back is not a cancel.
    await button(page, 'Try again').click();
    await link(page, 'Cancel and go back').waitFor();
    await page.goBack();
    await expect(heading(page, 'Payment in progress')).toBeVisible();
    await page.goto(path);
    await expect(button(page, 'Continue paying £150.00')).toBeVisible();
    await lookEveryWay(page, 'pay-in-progress');
    await button(page, 'Cancel payment').click();
    await expect(button(page, 'Pay £150.00')).toBeEnabled();
    expect(await onServer()).toMatchObject({ status: 'unpaid', paymentRef: null });

    await context.setOffline(true);
    await expect(button(page, 'Pay £150.00')).toBeDisabled();
    await expect(text(page, 'You can pay as soon as you’re connected again.')).toBeVisible();
    await context.setOffline(false);
    await button(page, 'Pay £150.00').click();
    await button(page, 'Pay with the test wallet').click();
    await expect(heading(page, 'Paid')).toBeVisible();
  });
});

test('the admin connects Stripe, a Pay button appears, and a dispute reaches Staff Home', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { email, path, params } = await owingClient(portal);
  const client = await anotherBrowser();
  await signIn(client, email, { path: portal.url + path });
  await expect(text(client, 'Sort code')).toBeVisible();
  await expect(button(client, /^Pay £/)).toHaveCount(0);

  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Connect Stripe').click();
  await expect(text(page, `${portal.url}/api/webhooks/stripe`)).toBeVisible();
  await fill(page, { 'Signing secret': STRIPE_KEYS.webhookSecret, 'Secret key': 'sk_test_madeUp' });
  await button(page, 'Check and save').click();
  await expect(text(page, /^This is a test key/)).toBeVisible();
  await fill(page, { 'Secret key': 'sk_live_wrong' });
  await button(page, 'Check and save').click();
  await expect(text(page, 'Stripe does not recognise this key.')).toBeVisible();
  await lookEveryWay(page, 'connect-stripe');
  await fill(page, { 'Secret key': STRIPE_KEYS.secretKey });
  await button(page, 'Check and save').click();
  await expect(text(page, 'Keys saved')).toBeVisible();
  await expect(text(page, 'Waiting to hear from Stripe')).toHaveCount(0);
  await button(page, 'Change keys').scrollIntoViewIfNeeded();
  await lookEveryWay(page, 'stripe-connected');
  await expect(button(client, 'Pay £150.00')).toBeVisible();

  await link(page, 'Home').click();
  const { url } = await portal.as(email).call('startCheckout', { params, body: { returnTo: 'app' } });
  const money = await portal.gateway.pay(url);
  await client.goto(portal.gateway.sessionAt(url).request.successUrl);
  await expect(link(client, 'Return to the app')).toHaveAttribute('href', `clientportal:/${path}/result`);
  await lookEveryWay(client, 'back-to-app');

  portal.gateway.ledger.record({ kind: 'disputed', disputeId: 'du_1', outcome: 'open', ...money });
  await button(page, '1 payment needs a look').click();
  await expect(text(page, '£150.00 is disputed')).toBeVisible();
  await lookEveryWay(page, 'money-to-review');
  await button(page, /^Open invoice/).click();
  await expect(page).toHaveURL(`/staff${path}`);
  await link(page, 'Home').click();
  await button(page, '1 payment needs a look').click();
  await button(page, 'Mark as dealt with').click();
  await expect(heading(page, 'All dealt with')).toBeVisible();
  await expect(button(page, /needs a look/)).toHaveCount(0);
});

test('an admin carries on the firm’s own numbers, and a client is told when a PDF names an old account', async ({
  page,
  portal,
  anotherBrowser,
}) => {
  const { email, path } = await owingClient(portal);
  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Edit numbering').click();
  await fill(page, { 'Next invoice': 'ab-1' });
  await button(page, 'Save').click();
  await expect(text(page, /INV-0001 has been issued/)).toBeVisible();
  await lookEveryWay(page, 'numbering');
  await fill(page, { 'Next invoice': 'ab-1042' });
  await button(page, 'Save').click();
  await expect(text(page, 'AB-1042')).toBeVisible();

  const client = await anotherBrowser();
  await signIn(client, email, { path: portal.url + path });
  await expect(text(client, 'Sort code')).toBeVisible();
  const warning = text(client, 'The bank details on the PDF are out of date');
  await expect(warning).toHaveCount(0);
  await setFirmDetails(portal, { accountNumber: '76543210' });
  await expect(warning).toBeVisible();
});
