import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPence, hundredthsOf, MAX_PENCE, parsePence, pence, plainPounds } from './money';
import { SEEDED } from './testing/arbitraries';

const anyAmount = fc.integer({ min: -MAX_PENCE, max: MAX_PENCE });

test.each([
  ['£1,234.50', 123_450],
  ['150', 15_000],
  ['19.99', 1999],
  ['1.15', 115],
  ['1,500', 150_000],
  ['1 500.5', 150_050],
  ['1\u00a0500', 150_000],
  [' £ 7. ', 700],
  ['.5', 50],
  ['007', 700],
  ['GBP 20', 2000],
  ['£１２', 1200],
  ['-£20', -2000],
  ['£−20.01', -2001],
  ['-0', 0],
  ['9,999,999.99', MAX_PENCE],
])('“%s” is %i pence', (text, value) => {
  expect(parsePence(text)).toEqual({ value });
});

test.each([
  ['1.005', 'two decimal places'],
  ['1.500', 'two decimal places'],
  ['1,50', 'full stop'],
  ['1.234,50', 'full stop'],
  ['10,000,000', '£9,999,999.99 or less'],
  ['9'.repeat(400), '£9,999,999.99 or less'],
  ...['', '£', '.', '0,500', '1,23,456', '12,3456', '1e3', '50p', '$5', '1.2.3', '--5', '5-', '1 5'].map(
    (text) => [text, 'amount in pounds'],
  ),
])('“%s” is refused', (text, words) => {
  expect(parsePence(text)).toEqual({ problem: expect.stringContaining(words) });
});

test('an amount is written as British English has it, and reads back the same', () => {
  const british = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });
  fc.assert(
    fc.property(anyAmount, (amount) => {
      expect(formatPence(amount)).toBe(british.format(amount / 100));
      expect(parsePence(formatPence(amount)).value).toBe(amount);
      expect(parsePence(plainPounds(amount)).value).toBe(amount);
    }),
    SEEDED,
  );
});

test('a share of an amount is exact to the nearest penny, up to the limits', () => {
  fc.assert(
    fc.property(anyAmount, fc.integer({ min: 0, max: 1_000_000 }), (amount, hundredths) => {
      const rounded = (BigInt(Math.abs(amount)) * BigInt(hundredths) + 50n) / 100n;
      expect(BigInt(hundredthsOf(amount, hundredths))).toBe(amount < 0 ? -rounded : rounded);
    }),
    SEEDED,
  );
  expect([hundredthsOf(10, 5), hundredthsOf(-10, 5), hundredthsOf(9, 5)]).toEqual([1, -1, 0]);
});

test('a fraction is never taken for pence', () => {
  expect(() => pence(19.99)).toThrow('whole number');
});
