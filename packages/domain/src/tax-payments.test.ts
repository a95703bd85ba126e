import { expect, test } from 'vitest';
import {
  leftToPayPence,
  payingAdvice,
  payingDays,
  tidyPaymentReference,
  usualPaymentReference,
} from './tax-payments';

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

test('late VAT is not asked of someone whose Direct Debit pays it', () => {
  const days = payingDays({ ...PAYE, rule: 'vat_payment', type: 'vat', dueDate: '2027-02-07' }, new Set());
  expect(['2027-02-08', '2027-02-10', '2027-02-11'].map((today) => payingAdvice(days, today))).toEqual([
    'Pay now: it is late, unless you pay by Direct Debit',
    'Pay now: it is late, unless you pay by Direct Debit',
    'Pay now: it is late, unless HMRC took it by Direct Debit',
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

test.each([
  ['self_assessment', '2234567809K', 'not a valid UTR'],
  ['self_assessment', '223456789K', '10 digits'],
  ['vat', '999999937', 'not a valid VAT number'],
  ['vat', 'GB9999999733', '9 digits'],
  ['payroll', '123PR000000012709', 'not a valid Accounts Office reference'],
  ['cis', '123PR0000000', '13 characters'],
  ['payroll', '123PR00000000279', 'year and month'],
  ['payroll', '123PR000000002790', 'year and month'],
])('for %s, the mistyped reference %s is refused', (type, typed, problem) => {
  expect(tidyPaymentReference(typed, { type }, null).problem).toContain(problem);
});

test.each([
  ['self_assessment', '22345 67890 k', '2234567890K'],
  ['self_assessment', '2234567890', '2234567890K'],
  ['self_assessment', 'XA001234567890', 'XA001234567890'],
  ['vat', 'GB 999 9999 73', '999999973'],
  ['vat', 'xa001234567890', 'XA001234567890'],
  ['payroll', '123pr00000000 2713', '123PR000000002713'],
  ['cis', '123PR00000000', '123PR00000000'],
  ['pension', '999999937', '999999937'],
])('for %s, the reference %s is kept as %s', (type, typed, value) => {
  expect(tidyPaymentReference(typed, { type }, null)).toEqual({ value });
});
