import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { setFirmDetails } from '../apps/server/src/features/firm/testing/firm-details';
import {
  addInvoice,
  BILLING_ADDRESS,
  USUAL_LINES,
} from '../apps/server/src/features/invoices/testing/add-invoice';
import { tokenOf } from '../apps/server/src/features/notifications/testing/phones';
import { startExpoStandIn } from '../apps/server/src/ports/testing/expo-stand-in';
import { ADMIN_EMAIL } from '../apps/server/src/testing';
import { startMailbox } from '../apps/server/src/testing/mailbox';
import { eventually, timed } from './clients';
import { figure, practiceSite } from './harness';
import { linkTo } from './network-link';
import { payingSite } from './paying-site';

const FAULTS = ['cut', 'silent'];

/** A client who is sent news of an invoice, and the log of it that staff see. */
async function billedClient(settings) {
  const site = await practiceSite('sqlite', settings);
  const person = await site.open(async (make, deps) => {
    await setFirmDetails({ deps });
    return make.addClient();
  });
  const server = await site.serve();
  const admin = await server.signIn(ADMIN_EMAIL);
  const body = { entityId: person.personalEntityId, billingAddress: BILLING_ADDRESS, lines: USUAL_LINES };
  return {
    server,
    admin,
    person,
    issue: () => admin.call('issueInvoice', { params: { invoiceId: randomUUID() }, body }),
    sentLog: async () => (await admin.call('listSentMessages', { params: { userId: person.id } })).items,
  };
}

test.each(FAULTS)('mail waits through a %s link, says why, and then goes once', async (fault) => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const link = await linkTo(mailbox.smtpUrl);
  const { server, admin, person, issue, sentLog } = await billedClient({
    PORTAL_SMTP_URL: link.url,
    PORTAL_MAIL_FROM: 'portal@example.test',
  });

  link.set(fault);
  await issue();
  await admin.call('invitePerson', { body: { name: 'Jo', email: 'jo@example.test', role: 'client' } });
  expect(await admin.refusal('sendTestMail')).toMatchObject({
    status: 503,
    message: expect.stringMatching(
      /^The mail server did not take it: .*(ECONNRESET|closed|Greeting never received)/,
    ),
  });
  await eventually(sentLog).toMatchObject([{ channel: 'email', state: 'waiting', problem: 'unreachable' }]);
  await eventually(() => admin.call('getSystemStatus')).toMatchObject({
    mail: { waitingCount: 2, retryingCount: 2 },
    troubles: expect.arrayContaining(['mail']),
  });
  expect(server.output.stderr).toContain('could not be sent by email');

  link.set('up');
  const time = await timed(() =>
    eventually(async () => (await admin.call('getSystemStatus')).mail.waitingCount).toBe(0),
  );
  expect(mailbox.unread.flatMap(({ to }) => to).sort()).toEqual([person.email, 'jo@example.test'].sort());
  expect(await sentLog()).toMatchObject([{ state: 'sent', problem: null }]);
  figure('Mail outage', `${fault} link: an invitation and an invoice went ${time} after its return`);
});

test.each(FAULTS)('a push waits through a %s link, says why, and then goes once', async (fault) => {
  const expo = await startExpoStandIn();
  onTestFinished(expo.close);
  const link = await linkTo(expo.url);
  const { server, person, issue, sentLog } = await billedClient({ EXPO_BASE_URL: new URL(link.url).origin });
  await (await server.signIn(person.email)).call('registerPushToken', { body: { token: tokenOf('phone') } });

  link.set(fault);
  await issue();
  await eventually(sentLog).toMatchObject([{ channel: 'push', state: 'waiting', problem: 'unreachable' }]);
  expect(server.output.stderr).toMatch(
    /could not be sent by push: Expo’s push service (did not answer|could not be reached: \w)/,
  );

  link.set('up');
  const time = await timed(() => eventually(sentLog).toMatchObject([{ state: 'sent', problem: null }]));
  expect(expo.accepted).toMatchObject([{ to: tokenOf('phone') }]);
  figure('Push outage', `${fault} link: sent ${time} after its return`);
});

test('while the gateway is away nobody can start to pay, and what was paid or cancelled is settled on its return', async () => {
  const { site, server, admin, gateway, link } = await payingSite(await practiceSite('sqlite'));
  const { person, invoices } = await site.open(async (make, deps) => {
    const person = await make.addClient();
    const add = async () => ({
      invoiceId: (await addInvoice({ deps }, { entityId: person.personalEntityId })).id,
    });
    return { person, invoices: [await add(), await add(), await add()] };
  });
  const [paid, cancelled, unstarted] = invoices.map((params) => ({ params, body: {} }));
  const client = await server.signIn(person.email);
  const [paidUrl, cancelledUrl] = [
    (await client.call('startCheckout', paid)).url,
    (await client.call('startCheckout', cancelled)).url,
  ];

  const times = [];
  for (const fault of FAULTS) {
    link.set(fault);
    times.push(
      await timed(async () =>
        expect(await client.refusal('startCheckout', unstarted)).toMatchObject({
          status: 503,
          message: expect.stringContaining('could not open a checkout. No money was taken'),
        }),
      ),
    );
  }
  link.set('cut');
  // Its webhook never comes.
  await gateway.pay(paidUrl);
  expect(await client.refusal('cancelCheckout', { params: cancelled.params })).toMatchObject({
    status: 503,
    message: expect.stringContaining('did not answer, so the checkout is still open'),
  });
  const voiding = { params: paid.params, body: { reason: 'Sent in error' } };
  expect(await admin.refusal('voidInvoice', voiding)).toMatchObject({ code: 'gateway_unavailable' });

  link.set('up');
  const invoice = ({ params }) => admin.call('getInvoice', { params });
  const paidOnce = { status: 'paid', payments: [{ amountPence: 15_000 }] };
  const foundIn = await timed(() => eventually(() => invoice(paid)).toMatchObject(paidOnce));
  await eventually(() => gateway.sessionAt(cancelledUrl).status).toBe('expired');
  await gateway.pay((await client.call('startCheckout', unstarted)).url);
  await gateway.releaseWebhooks();
  expect([await invoice(paid), await invoice(unstarted)]).toMatchObject([paidOnce, paidOnce]);
  expect((await admin.call('listMoneyReviews')).items).toEqual([]);
  figure(
    'Gateway outage',
    `503 in ${times.join(' and ')}; a payment with no webhook was found ${foundIn} after its return`,
  );
});
