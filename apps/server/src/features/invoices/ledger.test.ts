import { pence } from '@portal/domain';
import { expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../core/clock';
import { ApiError } from '../../core/errors';
import { transact } from '../../core/transaction';
import { recordPayment, setProcessing } from '.';
import { invoiceFeature } from './feature';
import { receiptJob } from './receipt';
import { about, crediting, openBilling, paying, voiding } from './testing/billing';

const NO_MAIL = { mail: false };
const work = (unitPricePence, vatRate = '20') => [{ desc: 'Work', unitPricePence, vatRate }];
const byCard = ({ deps }, invoice, amount, reference) =>
  transact(deps, null, (tx) =>
    recordPayment(tx, invoice, { amountPence: pence(amount), method: 'card', reference }),
  );
const checkout = ({ deps }, invoice, isLive) =>
  transact(deps, null, (tx) => setProcessing(tx, invoice, isLive));

test('part payments bring the balance down, it is paid at zero, and a reversal opens it again', async () => {
  const { admin, client, add } = await openBilling(NO_MAIL);
  const invoice = await add();
  const open = { status: 'unpaid', paidPence: 5000, balancePence: 10_000, paymentRef: null, paidAt: null };
  expect(await admin.call('recordBankTransfer', paying(invoice, 5000, { reference: 'First' }))).toMatchObject(
    open,
  );

  const rest = paying(invoice, 10_000, { reference: 'Second', paidOn: '2027-01-14' });
  expect(await admin.call('recordBankTransfer', rest)).toMatchObject({
    status: 'paid',
    balancePence: 0,
    paymentRef: 'Second',
    paidAt: '2027-01-15T10:00:00.000Z',
    payments: [{ paidOn: '2027-01-15' }, { paidOn: '2027-01-14' }],
  });

  await admin.call('reversePayment', rest);
  await admin.call('recordBankTransfer', rest);
  expect(await admin.call('reversePayment', rest)).toMatchObject({
    ...open,
    payments: [{ reversedAt: null }, { reversedAt: expect.any(String) }],
  });
  expect((await client.call('getInvoice', about(invoice))).payments).toHaveLength(1);
  expect(await admin.refusal('reversePayment', paying(invoice, 1))).toMatchObject({ status: 404 });
});

test('a transfer sent twice counts once, and two people entering the same one cannot both succeed', async () => {
  const { admin, add } = await openBilling(NO_MAIL);
  const invoice = await add();
  const transfer = paying(invoice, 5000);
  await Promise.all([1, 2, 3].map(() => admin.call('recordBankTransfer', transfer)));
  expect(await admin.refusal('recordBankTransfer', { ...transfer, body: { amountPence: 1 } })).toMatchObject({
    status: 409,
  });
  const replies = await Promise.all(
    [1, 2].map(() => admin.send('recordBankTransfer', paying(invoice, 10_000))),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await admin.call('getInvoice', about(invoice))).toMatchObject({
    paidPence: 15_000,
    paymentRef: 'INV-0001',
  });
  const tomorrow = paying(await add(), 1, { paidOn: '2027-01-16' });
  expect((await admin.refusal('recordBankTransfer', tomorrow)).fields).toHaveProperty('paidOn');
});

test('an overpayment must be confirmed, and is then due back until a refund is recorded', async () => {
  const { admin, add } = await openBilling(NO_MAIL);
  const invoice = await add();
  const dueBack = async () => (await admin.call('listAllInvoices', { query: { tab: 'refund_due' } })).items;
  expect((await admin.refusal('recordBankTransfer', paying(invoice, 20_000))).message).toContain('£150.00');

  const transfer = paying(invoice, 20_000, { isOverpayment: true });
  await admin.call('recordBankTransfer', transfer);
  expect(await dueBack()).toMatchObject([{ status: 'paid', balancePence: 0, refundDuePence: 5000 }]);
  expect((await admin.refusal('recordRefund', paying(invoice, 5001))).message).toContain('Only £50.00');

  const refund = paying(invoice, 5000);
  await admin.call('recordRefund', refund);
  expect(await admin.call('recordRefund', refund)).toMatchObject({ status: 'paid', paidPence: 15_000 });
  expect(await dueBack()).toEqual([]);
  expect((await admin.refusal('reversePayment', transfer)).message).toContain('Reverse that refund first');
});

test('credit notes have their own numbers, never pass what was invoiced, and settle the invoice at zero', async () => {
  const { admin, add } = await openBilling(NO_MAIL);
  const invoice = await add({ lines: [...work(10_001), ...work(5000, 'outside')] });
  const part = crediting(invoice, work(3333));
  await admin.call('issueCreditNote', part);
  expect(await admin.call('issueCreditNote', part)).toMatchObject({
    status: 'unpaid',
    totalPence: 17_001,
    balancePence: 13_001,
    creditNotes: [{ number: 'CN-0001', netPence: 3333, vatPence: 667, totalPence: 4000 }],
  });

  const refusalOf = async (lines) =>
    (await admin.refusal('issueCreditNote', crediting(invoice, lines))).message;
  expect(await refusalOf(work(6669))).toContain('Only £66.68 before VAT');
  expect(await refusalOf(work(1, '5'))).toContain('Nothing is left');
  expect((await admin.refusal('voidInvoice', voiding(invoice))).message).toContain('has a credit note');

  expect(await admin.call('issueCreditNote', crediting(invoice))).toMatchObject({
    status: 'paid',
    creditedPence: 17_001,
    paymentRef: null,
    lines: invoice.lines,
    creditNotes: [{}, { number: 'CN-0002', netPence: 11_668, vatPence: 1333 }],
  });
  expect(await refusalOf(undefined)).toContain('credited in full');
});

test('a paid invoice cannot be voided, and crediting it leaves a refund due', async () => {
  const { admin, add } = await openBilling(NO_MAIL);
  const invoice = await add({ status: 'paid' });
  expect((await admin.refusal('voidInvoice', voiding(invoice))).message).toContain('credit note instead');
  expect(await admin.call('issueCreditNote', crediting(invoice, work(1000)))).toMatchObject({
    status: 'paid',
    refundDuePence: 1200,
    paidAt: invoice.paidAt,
  });
});

test('card money is recorded on a paid or void invoice too, and says what it found', async () => {
  const { portal, admin, add } = await openBilling(NO_MAIL);
  const [invoice, voided] = [await add(), await add({ status: 'void' })];
  expect(await checkout(portal, invoice, true)).toMatchObject({ status: 'processing', paymentRef: null });
  const first = await byCard(portal, invoice, 15_000, 'pi_1');
  expect(first).toMatchObject({
    found: { status: 'processing' },
    invoice: { status: 'paid', paymentRef: 'pi_1' },
  });
  expect(await checkout(portal, invoice, false)).toMatchObject({ status: 'paid' });

  portal.clock.advance(HOUR_MS);
  expect(await byCard(portal, invoice, 15_000, 'pi_2')).toMatchObject({
    found: { status: 'paid', balancePence: 0 },
    invoice: { paymentRef: 'pi_1', paidAt: first.invoice.paidAt, refundDuePence: 15_000 },
  });
  await expect(byCard(portal, invoice, 15_000, 'pi_2')).rejects.toThrow(/unique/i);
  const params = { invoiceId: invoice.id, paymentId: first.paymentId };
  expect(await admin.call('reversePayment', { params })).toMatchObject({
    status: 'paid',
    paymentRef: 'pi_2',
  });

  expect(await byCard(portal, voided, 15_000, 'pi_3')).toMatchObject({
    found: { status: 'void' },
    invoice: { status: 'void', paymentRef: null, paidAt: null, refundDuePence: 15_000 },
  });
});

test.each([
  ['voidInvoice', voiding, 'void'],
  ['issueCreditNote', (invoice) => crediting(invoice), 'paid'],
  ['recordBankTransfer', (invoice) => paying(invoice, 15_000), 'paid'],
])(
  '%s goes ahead on a processing invoice only once its checkout has closed',
  async (name, requestFor, status) => {
    const { portal, admin, add } = await openBilling(NO_MAIL);
    const invoice = await add();
    await checkout(portal, invoice, true);
    const { id: userId, firmId, role } = await admin.call('getMe');
    const closeCheckout = vi.fn();
    const { params, body } = requestFor(invoice);
    const { handlers } = invoiceFeature(portal.deps, { closeCheckout });
    const attempt = () =>
      handlers[name]({ caller: { userId, firmId, role }, params, body: { reference: '', ...body } });

    closeCheckout.mockRejectedValueOnce(new ApiError('gateway_unavailable', 'The gateway is down.'));
    await expect(attempt()).rejects.toThrow('The gateway is down.');
    // As when the client taps Pay again just after it closed.
    closeCheckout.mockResolvedValueOnce(undefined);
    await expect(attempt()).rejects.toThrow('paying this invoice right now');
    expect(await admin.call('getInvoice', about(invoice))).toEqual({ ...invoice, status: 'processing' });

    closeCheckout.mockImplementation((id) => checkout(portal, { id }, false));
    expect(await attempt()).toMatchObject({ status });
    await attempt();
    expect(closeCheckout.mock.calls).toEqual(Array(3).fill([invoice.id]));
  },
);

test('a correction that is refused anyway leaves the client’s checkout open', async () => {
  const { portal, admin, add } = await openBilling(NO_MAIL);
  const invoice = await add();
  await checkout(portal, invoice, true);
  const { id: userId, firmId, role } = await admin.call('getMe');
  const closeCheckout = vi.fn();
  const { handlers } = invoiceFeature(portal.deps, { closeCheckout });
  const caller = { userId, firmId, role };
  await expect(handlers.recordBankTransfer({ caller, ...paying(invoice, 15_001) })).rejects.toThrow(
    'more than',
  );
  expect(closeCheckout).not.toHaveBeenCalled();
});

test('each payment sends each of the company’s people one receipt, even through an outage and a repeated job', async () => {
  const { portal, admin, person, entityId, add } = await openBilling();
  const director = await portal.addClient({ entityIds: [entityId] });
  await portal.addClient();
  const invoice = await add();
  const transfer = paying(invoice, 5000, { reference: '<b>Ref</b>' });
  portal.mailbox.isRefusing = true;
  await admin.call('recordBankTransfer', transfer);
  await admin.call('recordBankTransfer', transfer);
  await portal.catchUp();
  await receiptJob.run(portal.deps, transfer.params);
  portal.mailbox.isRefusing = false;
  portal.clock.advance(DAY_MS);
  await portal.catchUp();

  expect(portal.mailbox.unread.flatMap(({ to }) => to).sort()).toEqual([person.email, director.email].sort());
  const mail = await portal.nextMail(person.email);
  expect(mail.subject).toBe('Receipt for £50.00: invoice INV-0001');
  expect(mail.text).toMatch(/Łódź Café Ltd.*Bank transfer.*<b>Ref<\/b>.*£100\.00 is still to pay/s);
  expect(mail.html).not.toContain('<b>');
  expect(mail.attachments).toEqual([
    {
      filename: 'INV-0001.pdf',
      contentType: 'application/pdf',
      bytes: await admin.call('getInvoicePdf', about(invoice)),
    },
  ]);

  await byCard(portal, invoice, 12_000, 'pi_1');
  expect((await portal.nextMail(person.email)).text).toContain('£20.00 is due back to you');
});
