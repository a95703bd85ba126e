import { randomUUID } from 'node:crypto';
import { daysBetween, londonDate } from '@portal/domain';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../core/clock';
import { setFirmDetails } from '../firm/testing/firm-details';
import { issueDueRepeats } from './issue-repeats';
import { openBilling } from './testing/billing';

async function openRepeats() {
  const billing = await openBilling();
  const { portal, admin, draft } = billing;
  const moveTo = (date) => portal.clock.advance(daysBetween(londonDate(portal.clock.now()), date) * DAY_MS);
  return {
    ...billing,
    moveTo,
    starting: (body) => ({
      params: { repeatingInvoiceId: randomUUID() },
      body: { ...draft, interval: 'monthly', ...body },
    }),
    async issuedBy(date) {
      moveTo(date);
      await portal.catchUp();
      return (await admin.call('listAllInvoices', { query: { limit: 500 } })).items.toReversed();
    },
  };
}

test('one that starts today is issued at once, and only once however often it is sent', async () => {
  const { admin, starting, issuedBy } = await openRepeats();
  const request = starting({ nextOn: '2027-01-15', paymentTermsDays: 7 });
  await admin.call('createRepeatingInvoice', request);
  expect(await admin.call('createRepeatingInvoice', request)).toMatchObject({
    lastOn: '2027-01-15',
    nextOn: '2027-02-15',
  });
  expect(await issuedBy('2027-02-14')).toMatchObject([{ totalPence: 15_000, dueDate: '2027-01-22' }]);
  expect(await issuedBy('2027-02-15')).toMatchObject([{}, { number: 'INV-0002', issueDate: '2027-02-15' }]);
});

test('after downtime each missed month end gets one invoice, dated today with its full terms', async () => {
  const { portal, admin, starting, moveTo, issuedBy } = await openRepeats();
  await admin.call('createRepeatingInvoice', starting({ nextOn: '2027-01-31' }));
  await portal.stop();
  moveTo('2027-05-02');
  await portal.restart();
  await Promise.all([issueDueRepeats(portal.deps), issueDueRepeats(portal.deps)]);
  await portal.restart();

  const today = { issueDate: '2027-05-02', taxPoint: '2027-05-02', dueDate: '2027-05-16' };
  expect(await issuedBy('2027-05-02')).toMatchObject(
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'].map((repeatOn) => ({ repeatOn, ...today })),
  );
});

test('quarterly and yearly ones keep their dates, and end when told to', async () => {
  const { admin, starting, issuedBy } = await openRepeats();
  await admin.call('createRepeatingInvoice', starting({ interval: 'yearly', nextOn: '2027-03-01' }));
  await admin.call(
    'createRepeatingInvoice',
    starting({ interval: 'quarterly', nextOn: '2027-06-30', endsOn: '2027-12-31' }),
  );
  const dates = (await issuedBy('2028-07-01')).map(({ repeatOn }) => repeatOn);
  expect(dates.sort()).toEqual(['2027-03-01', '2027-06-30', '2027-09-30', '2027-12-31', '2028-03-01']);
  expect((await admin.call('listRepeatingInvoices')).items).toMatchObject([{ nextOn: '2029-03-01' }]);
});

test('an edit changes only what it names and only what is to come, and a stop ends it', async () => {
  const { admin, starting, issuedBy } = await openRepeats();
  const { params, body } = starting({ nextOn: '2027-01-30', endsOn: '2030-01-01', note: 'Kept' });
  const created = await admin.call('createRepeatingInvoice', { params, body });
  await issuedBy('2027-01-30');
  const edit = (changes) => ({ params, body: { version: created.version + 1, ...changes } });
  expect(await admin.refusal('updateRepeatingInvoice', edit({ version: created.version }))).toMatchObject({
    code: 'stale',
  });
  expect((await admin.refusal('updateRepeatingInvoice', edit({ nextOn: '2027-01-30' }))).message).toContain(
    'has been issued',
  );

  const lines = [{ desc: 'New fee', unitPricePence: 20_000 }];
  expect(await admin.call('updateRepeatingInvoice', edit({ lines, nextOn: '2027-02-28' }))).toMatchObject({
    note: 'Kept',
    endsOn: '2030-01-01',
    billingAddress: created.billingAddress,
  });
  const expected = [
    { repeatOn: '2027-01-30', totalPence: 15_000 },
    { repeatOn: '2027-02-28', totalPence: 24_000 },
    { repeatOn: '2027-03-30', totalPence: 24_000 },
  ];
  expect(await issuedBy('2027-03-30')).toMatchObject(expected);
  await admin.call('stopRepeatingInvoice', { params });
  expect(await issuedBy('2027-09-01')).toMatchObject(expected);
  expect((await admin.refusal('updateRepeatingInvoice', edit({}))).message).toContain('has stopped');
});

test('a start in the past, an end before the start and an empty total are refused', async () => {
  const { admin, starting } = await openRepeats();
  const fieldsOf = async (body) =>
    Object.keys((await admin.refusal('createRepeatingInvoice', starting(body))).fields);
  expect(await fieldsOf({ nextOn: '2027-01-14' })).toEqual(['nextOn']);
  expect(await fieldsOf({ nextOn: '2027-02-01', endsOn: '2027-01-31' })).toEqual(['endsOn']);
  expect(await fieldsOf({ nextOn: '2027-02-01', lines: [{ desc: 'Free', unitPricePence: 0 }] })).toEqual([
    'lines',
  ]);
});

test('VAT follows the firm’s registration, and a series that cannot be issued holds up no other', async () => {
  const { portal, admin, starting, issuedBy } = await openRepeats();
  await setFirmDetails(portal, { isVatRegistered: false });
  const tooLarge = starting({
    nextOn: '2027-02-01',
    lines: [{ desc: 'Large', unitPricePence: 999_999_999 }],
  });
  await admin.call('createRepeatingInvoice', tooLarge);
  for (let count = 0; count < 55; count++)
    await admin.call('createRepeatingInvoice', starting({ nextOn: '2027-02-01' }));
  await setFirmDetails(portal);

  expect(await issuedBy('2027-02-01')).toMatchObject(Array(55).fill({ vatPence: 2500 }));
  expect(await admin.call('getRepeatingInvoice', { params: tooLarge.params })).toMatchObject({
    nextOn: '2027-02-01',
    problem: expect.stringContaining('£9,999,999.99'),
  });
  const first = await admin.call('listRepeatingInvoices', { query: { limit: 50 } });
  const second = await admin.call('listRepeatingInvoices', { query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56);
});
