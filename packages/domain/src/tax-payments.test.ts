import { expect, test } from 'vitest';
import { leftToPayPence, payingAdvice, payingDays, usualPaymentReference } from './tax-payments';

const REFERENCES = { utr: '2234567890', vatNumber: '999999973001', accountsOfficeReference: '123PP00000000' };
const PAYE = {
  rule: 'paye_payment',
  type: 'payroll',
  action: 'pay',
  periodEnd: '2027-04-05',
  dueDate: '2027-04-22',
};

test.each([
  [PAYE, '123PP000000002712'],
  [{ ...PAYE, periodEnd: '2027-05-05' }, '123PP000000002801'],
  [{ ...PAYE, rule: null, periodEnd: null }, '123PP00000000'],
  [{ ...PAYE, rule: 'class_1a' }, null],
  [{ ...PAYE, rule: 'vat_payment', type: 'vat' }, '999999973'],
  [{ ...PAYE, rule: 'corporation_tax_payment', type: 'corporation_tax' }, null],
  [{ ...PAYE, rule: 'pension_contributions', type: 'pension' }, null],
])('the reference for %o is %s', (task, reference) => {
  expect(usualPaymentReference(task, REFERENCES)).toBe(reference);
});

test.each([
  ['personal', '2234567890K'],
  ['sole_trader', '2234567890K'],
  ['limited_company', null],
  ['partnership', null],
])('self assessment under a %s entity has the reference %s', (kind, reference) => {
  const task = { ...PAYE, rule: null, type: 'self_assessment' };
  expect(usualPaymentReference(task, { ...REFERENCES, kind })).toBe(reference);
});

test('the advice follows the ways of paying that are still in time', () => {
  const days = payingDays(PAYE, new Set());
  expect(
    ['2027-04-19', '2027-04-20', '2027-04-21', '2027-04-23'].map((today) => payingAdvice(days, today)),
  ).toEqual([
    'Pay by 20 Apr to be safe',
    'Pay today to be safe',
    'Pay by 22 Apr, by Faster Payments',
    'Pay now: it is late',
  ]);
});

test.each([
  [null, null, null],
  [500, null, 500],
  [500, { amountPence: 500 }, 0],
  [700, { amountPence: 500 }, 200],
  [300, { amountPence: 500 }, 0],
  [null, { amountPence: null }, 0],
  [500, { amountPence: null }, 500],
])('of %s, with %o said to be paid, %s is left', (amountPence, saidPaid, left) => {
  expect(leftToPayPence({ amountPence, saidPaid })).toBe(left);
});
