import { expect, test } from 'vitest';
import { transact } from '../../core/transaction';
import { openPortal } from '../../testing/vitest';
import { createEntities } from '../entities';
import { rollForward } from './roll-forward';

const VAT = { services: ['vat'], vatPeriod: 'stagger_1' };

/** On 15 January 2027. */
async function business(facts) {
  const portal = await openPortal({ now: new Date('2027-01-15T10:00:00Z') });
  const { admin } = portal;
  const { id } = await admin.call('createEntity', {
    body: { name: 'Acme', kind: 'limited_company', ...facts },
  });
  const params = { entityId: id };
  const entity = () => admin.call('getEntity', { params });
  const open = async () =>
    (await admin.call('getDashboard', { params })).obligations.filter(({ status }) => status !== 'done');
  return {
    portal,
    params,
    entity,
    open,
    dates: async () => (await open()).map(({ rule, dueDate }) => `${rule} ${dueDate}`).sort(),
    find: async (rule) => (await open()).find((obligation) => obligation.rule === rule),
    preview: async (body) => (await admin.call('previewEntityChange', { params, body })).changes,
    edit: ({ id, version }, body) =>
      admin.call('updateObligation', { params: { obligationId: id }, body: { version, ...body } }),
    editFacts: async (body) =>
      admin.call('updateEntity', { params, body: { version: (await entity()).version, ...body } }),
  };
}

test('a preview writes nothing, and saving then does just what it said', async () => {
  const acme = await business({
    services: ['corporation_tax', 'p11d'],
    yearEnd: '2026-03-31',
    lastAccountsTo: '2026-03-31',
  });
  const [before, entity] = [await acme.open(), await acme.entity()];
  const body = { ...VAT, services: ['vat', 'corporation_tax'], yearEnd: '2026-12-31' };

  const changes = await acme.preview(body);
  expect(
    changes.map(({ change, rule, dueDate, before }) => [change, rule, dueDate, before?.dueDate]),
  ).toEqual([
    ['add', 'vat_return', '2027-02-07', undefined],
    ['add', 'vat_payment', '2027-02-07', undefined],
    ['withdraw', 'p11d', '2027-07-06', undefined],
    ['withdraw', 'class_1a', '2027-07-22', undefined],
    ['move', 'annual_accounts', '2027-09-30', '2027-12-31'],
    ['move', 'corporation_tax_payment', '2027-10-01', '2028-01-01'],
  ]);
  expect([await acme.open(), await acme.entity()]).toEqual([before, entity]);

  await acme.editFacts(body);
  expect(await acme.dates()).toEqual([
    'annual_accounts 2027-09-30',
    'corporation_tax_payment 2027-10-01',
    'corporation_tax_return 2027-03-31',
    'vat_payment 2027-02-07',
    'vat_return 2027-02-07',
  ]);
  expect(await acme.preview(body)).toEqual([]);
});

test('marking one done brings the next, and the nights bring the rest, however many were missed', async () => {
  const acme = await business(VAT);
  await acme.edit(await acme.find('vat_return'), { status: 'done' });
  expect(await acme.dates()).toEqual(['vat_payment 2027-02-07', 'vat_return 2027-05-07']);

  const { version } = await acme.entity();
  acme.portal.clock.set('2027-08-08T03:00:00Z');
  await acme.portal.catchUp();
  expect(await acme.dates()).toEqual([
    'vat_payment 2027-02-07',
    'vat_payment 2027-05-07',
    'vat_payment 2027-08-07',
    'vat_payment 2027-11-07',
    'vat_return 2027-05-07',
    'vat_return 2027-08-07',
    'vat_return 2027-11-07',
  ]);
  expect(await acme.entity()).toMatchObject({ version });
});

test('two nightly runs at once roll every entity just once, and pass over an ended engagement', async () => {
  const { portal, entity } = await business({});
  const { firmId } = await entity();
  const details = { name: 'Builder', kind: 'sole_trader', services: ['cis'], payeFrequency: 'quarterly' };
  const [ended] = await transact(portal.deps, null, (tx) =>
    createEntities(tx, firmId, Array(101).fill({ details })),
  );
  await portal.deps.db
    .updateTable('entities')
    .set({ endedOn: '2027-01-15' })
    .where('id', '=', ended.id)
    .execute();

  const later = { ...portal.deps, clock: { now: () => new Date('2027-02-03T03:00:00Z') } };
  await Promise.all([rollForward(later), rollForward(later)]);
  const added = await portal.deps.db
    .selectFrom('obligations')
    .select(['entityId', 'dueDate'])
    .where('createdOn', '=', '2027-02-03')
    .execute();
  expect(added.map(({ dueDate }) => dueDate).sort()).toEqual([
    ...Array(100).fill('2027-03-19'),
    ...Array(100).fill('2027-04-22'),
  ]);
  expect(added.map(({ entityId }) => entityId)).not.toContain(ended.id);
});

test('a hand-added deadline joins its service, with its date and note, and is not repeated', async () => {
  const acme = await business({});
  const body = { type: 'vat', periodLabel: 'Q4', dueDate: '2027-02-05', note: 'Mine' };
  const { id } = await acme.portal.admin.call('createObligation', { params: acme.params, body });
  expect(await acme.preview(VAT)).toMatchObject([
    { change: 'adopt', dueDate: '2027-02-05' },
    { change: 'add' },
  ]);
  await acme.editFacts(VAT);
  expect(await acme.open()).toMatchObject([{ ...body, id, rule: 'vat_return' }, { rule: 'vat_payment' }]);
});

test('turning a service off keeps a deadline that has a note, a stage or a document', async () => {
  const acme = await business({ ...VAT, services: ['vat', 'p11d'] });
  await acme.edit(await acme.find('vat_return'), { note: 'Waiting for the till reports' });
  const [p11d, payment] = [await acme.find('p11d'), await acme.find('vat_payment')];
  await acme.portal.deps.db
    .updateTable('obligations')
    .set({ stage: 'in_progress' })
    .where('id', '=', p11d.id)
    .execute();
  await acme.portal.addDocument({ ...acme.params, obligationId: payment.id });
  await acme.editFacts({ services: [] });
  expect(await acme.dates()).toEqual(['p11d 2027-07-06', 'vat_payment 2027-02-07', 'vat_return 2027-02-07']);
});

test('an amount to pay stays with its period when the year end changes', async () => {
  const acme = await business({
    services: ['corporation_tax'],
    yearEnd: '2026-03-31',
    lastAccountsTo: '2026-03-31',
  });
  const { id } = await acme.find('corporation_tax_payment');
  const body = { amountPence: 840_000, reference: null, version: 0 };
  await acme.portal.admin.call('setTaxAmount', { params: { obligationId: id }, body });
  await acme.editFacts({ yearEnd: '2026-12-31' });
  expect((await acme.open()).filter(({ action }) => action === 'pay')).toMatchObject([
    { periodEnd: '2026-12-31' },
    { id, periodEnd: '2027-03-31' },
  ]);
});

test('a Personal entity has no deadlines until self assessment is on, and takes no business service', async () => {
  const { portal } = await business({});
  const params = { entityId: (await portal.addClient()).personalEntityId };
  const dates = async () =>
    (await portal.admin.call('getDashboard', { params })).obligations.map(({ dueDate }) => dueDate);
  const turnOn = (services) => portal.admin.call('updateEntity', { params, body: { version: 1, services } });

  await expect(turnOn(['vat'])).rejects.toThrow('"services":"VAT is not a service');
  expect(await dates()).toEqual([]);
  await turnOn(['self_assessment']);
  expect(await dates()).toEqual(['2027-01-31', '2027-01-31']);
});

test('a change of kind drops the services that the new kind cannot have', async () => {
  const acme = await business({ ...VAT, services: ['vat', 'corporation_tax'], yearEnd: '2026-03-31' });
  expect(await acme.editFacts({ kind: 'sole_trader' })).toMatchObject({ services: ['vat'] });
  expect(await acme.dates()).toEqual(['vat_payment 2027-02-07', 'vat_return 2027-02-07']);
});

test('the Accounts Office reference is tidied and stored sealed, and impossible facts are refused by name', async () => {
  const acme = await business({
    accountsOfficeReference: '123 pw 1234 5678',
    incorporatedOn: '2020-01-01',
    pensionDutiesOn: '2021-01-01',
  });
  expect(await acme.entity()).toMatchObject({ accountsOfficeReference: '123PW12345678' });
  expect(
    JSON.stringify(await acme.portal.deps.db.selectFrom('entities').selectAll().execute()),
  ).not.toContain('PW1234');

  for (const [field, value] of [
    ['accountsOfficeReference', '123PA12345678'],
    ['payday', 32],
    ['tradingSince', '2019-12-31'],
    ['lastReenrolmentOn', '2020-12-31'],
    ['lastReenrolmentOn', '2027-01-16'],
  ]) {
    const refusal = `"fields":{"${field}":`;
    await expect(acme.preview({ [field]: value })).rejects.toThrow(refusal);
    await expect(acme.editFacts({ [field]: value })).rejects.toThrow(refusal);
  }
});

test('a hand-added Class 1A or 1B payment is not given the reference for PAYE', async () => {
  const { portal, params } = await business({
    services: ['payroll'],
    accountsOfficeReference: '123PG00012345',
  });
  const references = [];
  for (const periodLabel of ['Class 1A NIC 2026-27', 'PSA Class 1B', 'June']) {
    const body = { type: 'payroll', action: 'pay', periodLabel, dueDate: '2027-07-22' };
    const { id } = await portal.admin.call('createObligation', { params, body });
    references.push((await portal.admin.call('getTaxPayment', { params: { obligationId: id } })).reference);
  }
  expect(references).toEqual([null, null, '123PG00012345']);
});

test('a VAT instalment is due before the bank holiday weekend that ends its month', async () => {
  const acme = await business({ ...VAT, vatPeriod: 'annual_quarterly', vatYearEnd: '2027-01-31' });
  expect(await acme.find('vat_instalment')).toMatchObject({ periodEnd: '2027-05-31', dueDate: '2027-05-28' });
});
