import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../core/clock';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';

const UTR = '2234567890';

async function openPaying() {
  const portal = await openPortal();
  const person = await portal.addClient();
  const entity = await portal.addEntity({
    name: 'Example Trading Ltd',
    clientIds: [person.id],
    utr: UTR,
    vatNumber: '999999973',
    accountsOfficeReference: '123PP00000000',
    services: ['vat', 'payroll'],
    vatPeriod: 'stagger_1',
    payeFrequency: 'monthly',
  });
  const client = portal.as(person.email);
  const tasks = async () => (await client.call('listMyTasks')).tasks;
  const task = async (rule) => (await tasks()).find((one) => one.rule === rule);
  const params = { obligationId: (await task('vat_payment')).id };
  const enter = (amountPence, version) =>
    portal.admin.call('setTaxAmount', { params, body: { amountPence, reference: null, version } });
  const inbox = async () => (await portal.admin.call('listInbox', { query: { view: 'everyone' } })).items;
  return Object.assign(portal, { person, entity, client, tasks, task, params, enter, inbox });
}

test('one list has every entity’s tasks, each payment with its own reference and safe days', async () => {
  const { admin, person, entity, tasks, task, addObligation } = await openPaying();
  const personal = { entityId: person.personalEntityId };
  const { version } = await admin.call('getEntity', { params: personal });
  await admin.call('updateEntity', {
    params: personal,
    body: { version, utr: UTR, services: ['self_assessment'] },
  });
  // Easter Monday.
  await addObligation({ entityId: entity.id, type: 'corporation_tax', action: 'pay', dueDate: '2027-03-29' });

  const dates = (await tasks()).map(({ dueDate }) => dueDate);
  expect(dates).toEqual([...dates].sort());
  expect((await task('sa_return')).payment).toBeNull();
  expect((await task('sa_balance')).payment).toMatchObject({
    reference: `${UTR}K`,
    days: { fasterPayments: '2027-01-31', chaps: '2027-01-29', cardOrBacs: '2027-01-27', directDebit: null },
  });
  expect((await task('vat_payment')).payment).toMatchObject({
    reference: '999999973',
    days: { fasterPayments: '2027-02-07', cardOrBacs: '2027-02-03', directDebit: '2027-02-10' },
  });
  expect((await task('paye_payment')).payment.reference).toBe('123PP000000002709');
  expect((await task(null)).payment).toMatchObject({
    reference: null,
    days: { chaps: '2027-03-25', cardOrBacs: '2027-03-23' },
  });
});

test('a corporation tax reference must be this company’s, and a filing takes no amount', async () => {
  const { admin, entity, task, addObligation } = await openPaying();
  const { id } = await addObligation({ entityId: entity.id, type: 'corporation_tax', action: 'pay' });
  const input = (reference, obligationId = id) => ({
    params: { obligationId },
    body: { amountPence: 1, reference, version: 0 },
  });

  expect((await admin.refusal('setTaxAmount', input(UTR))).fields.reference).toContain('17 characters');
  expect((await admin.refusal('setTaxAmount', input('1111111111A00108A'))).fields.reference).toContain(UTR);
  expect((await admin.refusal('setTaxAmount', input(null, (await task('vat_return')).id))).code).toBe(
    'not_found',
  );
  await admin.call('setTaxAmount', input('22345 67890 a00108a'));
  expect((await task(null)).payment).toMatchObject({ reference: `${UTR}A00108A`, isUsualReference: false });
  expect((await admin.refusal('setTaxAmount', input(null))).code).toBe('stale');
});

test('the client is told of an amount, which is in no mail and no table in the clear', async () => {
  const portal = await openPaying();
  await portal.enter(123_456_789, 0);
  portal.clock.advance(HOUR_MS);
  await portal.catchUp();
  const mail = await portal.nextMail(portal.person.email);
  expect(mail.subject).toBe('What to pay for Example Trading Ltd');
  expect(JSON.stringify([mail, await dumpTables(portal.deps.db)])).not.toMatch(/123456789\b|1,234,567/);
  expect((await portal.task('vat_payment')).payment.amountPence).toBe(123_456_789);
});

test('“I have paid” goes to the inbox, and only staff make it done', async () => {
  const { admin, client, params, task, enter, inbox } = await openPaying();
  await enter(50_000, 0);
  await client.call('sayTaxPaid', { params, body: { amountPence: 50_000 } });
  expect(await task('vat_payment')).toMatchObject({
    status: 'pending',
    payment: { saidPaid: { on: '2027-01-15' } },
  });
  expect(await inbox()).toMatchObject([{ kind: 'taxPaid', title: expect.stringContaining('Pay VAT') }]);
  await client.call('unsayTaxPaid', { params });
  expect([(await task('vat_payment')).payment.saidPaid, await inbox()]).toEqual([null, []]);

  await client.call('sayTaxPaid', { params, body: { amountPence: 50_000 } });
  const { version } = await admin.call('getObligation', { params });
  await admin.call('updateObligation', { params, body: { version, status: 'done' } });
  await client.call('sayTaxPaid', { params, body: { amountPence: 1 } });
  expect(await inbox()).toEqual([]);
  expect(await client.call('getTaxPayment', { params })).toMatchObject({ saidPaid: { amountPence: 50_000 } });
});

test.each([50_000, null])('“I have paid” %s stops reminders, until staff ask for more', async (shown) => {
  const portal = await openPaying();
  const { client, params, enter, clock, person } = portal;
  async function reminderOn(date) {
    clock.advance(Date.parse(`${date}T10:00:00Z`) - DAY_MS - clock.now().getTime());
    await portal.catchUp();
    const before = portal.mailbox.unread.length;
    clock.advance(DAY_MS);
    await portal.catchUp();
    return portal.mailbox.unread
      .slice(before)
      .filter(({ to }) => to.includes(person.email))
      .map(({ text }) => text)
      .join();
  }
  await enter(shown, 0);
  await client.call('sayTaxPaid', { params, body: { amountPence: shown } });
  const weekBefore = await reminderOn('2027-01-31');
  expect(weekBefore).toContain('Submit VAT return');
  expect(weekBefore).not.toContain('Pay VAT');

  await enter(60_000, (await client.call('getTaxPayment', { params })).version);
  expect(await reminderOn('2027-02-06')).toContain('Pay VAT');
});

test('turning a service off keeps a deadline that has an amount', async () => {
  const { admin, entity, task, enter } = await openPaying();
  await enter(50_000, 0);
  await admin.call('updateEntity', {
    params: { entityId: entity.id },
    body: { version: entity.version, services: [] },
  });
  expect([await task('vat_return'), (await task('vat_payment')).payment.amountPence]).toEqual([
    undefined,
    50_000,
  ]);
});
